import { memo, type ReactNode } from 'react';

import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import { setFieldText, type TextFieldName } from '@/domain/workout/workoutForm';
import { bindField } from '@/hooks/useFormFields';

import type { FormHandlers } from './types';

interface EditorFieldProps extends NumberFieldProps, FormHandlers {
  field: TextFieldName;
}

export const EditorField = memo(function EditorField({
  field,
  controller,
  updateForm,
  ...fieldProps
}: EditorFieldProps): ReactNode {
  const changeText = (text: string): void => updateForm((form) => setFieldText(form, field, text));
  return <NumberField {...bindField(controller, field, changeText)} {...fieldProps} />;
});
