import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';

import { EditorField } from './EditorField';
import { EnergyFields } from './EnergyFields';
import { OverrideField } from './OverrideField';
import type { FormSectionProps } from './types';

const HEART_RATE_FIELDS = [
  { field: 'avgHr', label: 'Average heart rate' },
  { field: 'peakHr', label: 'Peak heart rate' },
] as const;

interface MoreDetailsCardProps extends FormSectionProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function MoreDetailsCard({
  isExpanded,
  onToggle,
  ...sectionProps
}: MoreDetailsCardProps): ReactNode {
  const { form, visibleErrors, controller, updateForm } = sectionProps;
  return (
    <SectionCard gap="md" style={styles.card}>
      <ListRow
        ref={(element) => controller.registerField('detailsToggle', element)}
        title="More details"
        subtitle="Calories, heart rate, your own MET"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <Column gap="lg" style={styles.fields}>
          <EnergyFields {...sectionProps} />
          {HEART_RATE_FIELDS.map(({ field, label }) => (
            <EditorField
              key={field}
              field={field}
              label={label}
              unit="bpm"
              keyboardType="number-pad"
              value={form[field]}
              error={visibleErrors[field]}
              controller={controller}
              updateForm={updateForm}
            />
          ))}
          <OverrideField
            value={form.metOverride}
            error={visibleErrors.metOverride}
            controller={controller}
            updateForm={updateForm}
          />
        </Column>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  fields: { paddingBottom: SPACING.sm },
});
