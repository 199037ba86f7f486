import type { ReactNode } from 'react';

import { SectionCard } from '@/components/ui/SectionCard';

import type { ProfileEditor } from './useProfileEditor';
import { WeightFields, WeightUnitChoice } from './WeightFields';

export function WeightCard({ editor }: { editor: ProfileEditor }): ReactNode {
  const { form, setForm, fields } = editor;
  return (
    <SectionCard title="Weight" accessory={<WeightUnitChoice form={form} onChange={setForm} />}>
      <WeightFields form={form} onChange={setForm} fields={fields} />
    </SectionCard>
  );
}
