import type { ReactNode } from 'react';

import { NumberField, type NumberFieldProps } from '@/components/ui/NumberField';
import type { ProfileTextField } from '@/domain/profile/profileForm';
import type { WeightField } from '@/domain/profile/weightForm';

import type { ProfileEditor } from './useProfileEditor';

interface ProfileFieldProps extends NumberFieldProps {
  editor: ProfileEditor;
  field: Exclude<ProfileTextField, WeightField>;
}

export function ProfileField({ editor, field, ...fieldProps }: ProfileFieldProps): ReactNode {
  const { form, setForm, getFieldProps } = editor;
  return (
    <NumberField
      {...getFieldProps(field)}
      keyboardType="number-pad"
      value={form[field]}
      onChangeText={(text) => setForm({ ...form, [field]: text })}
      {...fieldProps}
    />
  );
}
