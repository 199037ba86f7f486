import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import type { WeightUnit } from '@/domain/profile/profile';
import {
  isWeightReinterpreted,
  parseFormWeight,
  setWeightUnit,
} from '@/domain/profile/profileForm';
import { formatWeight, formatWeightConversion } from '@/domain/profile/weight';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ProfileField } from './ProfileField';
import type { ProfileEditor } from './useProfileEditor';

const WEIGHT_UNITS: WeightUnit[] = ['kg', 'lb'];

export function WeightCard({ editor }: { editor: ProfileEditor }): ReactNode {
  const { form, setForm, stored } = editor;
  const weight = parseFormWeight(form, stored);
  const unitNotice =
    weight.ok && isWeightReinterpreted(form)
      ? `The number you typed now means ${formatWeight(weight.value, form.weightUnit)}.`
      : null;
  useAnnouncement(unitNotice);

  return (
    <SectionCard
      title="Weight"
      accessory={
        <Row role="radiogroup" aria-label="Unit">
          {WEIGHT_UNITS.map((unit) => (
            <ChoiceChip
              key={unit}
              label={unit}
              isSelected={unit === form.weightUnit}
              onPress={() => setForm(setWeightUnit(form, unit, stored))}
            />
          ))}
        </Row>
      }
    >
      <ProfileField
        isLabelHidden
        editor={editor}
        field="weight"
        label="Weight"
        unit={form.weightUnit}
        keyboardType="decimal-pad"
        hint={
          weight.ok
            ? `${formatWeightConversion(weight.value, form.weightUnit)}.`
            : 'Used to turn calories into MET-hours.'
        }
      />
      {unitNotice !== null && (
        <AppText aria-live="polite" variant="captionStrong" color="accentText">
          {unitNotice}
        </AppText>
      )}
    </SectionCard>
  );
}
