import type { ReactNode } from 'react';

import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import type { ProfileTextField } from '@/domain/profile/profileForm';
import type { WeightField } from '@/domain/profile/weightForm';
import { bindField } from '@/hooks/useFormFields';

import type { ProfileEditor } from './useProfileEditor';

interface ProfileFieldProps extends NumberFieldProps {
  editor: ProfileEditor;
  field: Exclude<ProfileTextField, WeightField>;
}

export function ProfileField({ editor, field, ...fieldProps }: ProfileFieldProps): ReactNode {
  const { form, setForm, fields } = editor;
  return (
    <NumberField
      {...bindField(fields.controller, field, (text) => setForm({ ...form, [field]: text }))}
      keyboardType="number-pad"
      value={form[field]}
      error={fields.visibleErrors[field]}
      {...fieldProps}
    />
  );
}
