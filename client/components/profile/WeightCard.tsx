import type { ReactNode } from 'react';

import { SectionCard } from '@/components/ui/SectionCard';

import type { ProfileEditor } from './useProfileEditor';
import { WeightFields, WeightUnitChoice } from './WeightFields';

export function WeightCard({ editor }: { editor: ProfileEditor }): ReactNode {
  const { form, setForm, stored, fields } = editor;
  const formProps = { form, storedKg: stored?.weightKg ?? null, onChange: setForm };
  return (
    <SectionCard title="Weight" accessory={<WeightUnitChoice {...formProps} />}>
      <WeightFields {...formProps} fields={fields} />
    </SectionCard>
  );
}
