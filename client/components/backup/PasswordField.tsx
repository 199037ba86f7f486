import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';

export function PasswordField({
  isVisible,
  ...fieldProps
}: TextFieldProps & { isVisible: boolean }): ReactNode {
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      spellCheck={false}
      {...fieldProps}
    />
  );
}

interface PasswordToggleProps {
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
}

export function PasswordToggle({ isVisible, onChange }: PasswordToggleProps): ReactNode {
  return <ToggleRow title="Show the password" isOn={isVisible} onChange={onChange} />;
}
