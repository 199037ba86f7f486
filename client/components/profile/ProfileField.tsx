import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import { setProfileText, type ProfileTextField } from '@/domain/profile/profileForm';

import type { ProfileEditor } from './useProfileEditor';

interface ProfileFieldProps extends NumberFieldProps {
  editor: ProfileEditor;
  field: ProfileTextField;
}

export function ProfileField({ editor, field, ...fieldProps }: ProfileFieldProps): ReactNode {
  const { form, setForm, focusRequest, getVisibleError, setErrorVisible } = editor;
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (focusRequest.field === field) inputRef.current?.focus();
  }, [focusRequest, field]);

  return (
    <NumberField
      ref={inputRef}
      keyboardType="number-pad"
      value={form[field]}
      error={getVisibleError(field)}
      onChangeText={(text) => {
        setForm(setProfileText(form, field, text));
        setErrorVisible(field, false);
      }}
      onBlur={() => setErrorVisible(field, true)}
      {...fieldProps}
    />
  );
}
