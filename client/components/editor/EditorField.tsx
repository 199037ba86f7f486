import { memo, useCallback, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import type { TextFieldName } from '@/domain/workout/workoutForm';

import type { RegisterField } from './useFieldFocus';

/** Referentially stable, so that a keystroke renders only its own field. */
export interface FieldHandlers {
  registerField: RegisterField;
  changeText: (field: TextFieldName, text: string) => void;
  revealErrors: () => void;
}

interface EditorFieldProps extends NumberFieldProps, FieldHandlers {
  field: TextFieldName;
}

export const EditorField = memo(function EditorField({
  field,
  registerField,
  changeText,
  revealErrors,
  ...fieldProps
}: EditorFieldProps): ReactNode {
  const attachInput = useCallback(
    (input: TextInput | null) => registerField(field, input),
    [registerField, field],
  );
  return (
    <NumberField
      ref={attachInput}
      onChangeText={(text) => changeText(field, text)}
      onBlur={revealErrors}
      {...fieldProps}
    />
  );
});
