import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { getHeartRateProfile } from '@/domain/heartRate';
import { formatWeekStart } from '@/domain/weekStartName';
import { formatWeight } from '@/domain/weight';
import { useCurrentYear, useProfile } from '@/store/selectors';

function SummaryRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible wrap spaceBetween gap="none" style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Row>
  );
}

export function ProfileSummaryCard({ onEdit }: { onEdit: () => void }): ReactNode {
  const profile = useProfile();
  const { restingHr, maxHr } = getHeartRateProfile(profile, useCurrentYear());
  return (
    <SectionCard title="Your profile" gap="md">
      <SummaryRow label="Weight" value={formatWeight(profile.weightKg, profile.weightUnit)} />
      <SummaryRow label="Birth year" value={String(profile.birthYear)} />
      <SummaryRow
        label="Resting heart rate"
        value={`${restingHr} ${profile.restingHrSource === 'default' ? '(assumed)' : 'bpm'}`}
      />
      <SummaryRow
        label="Maximum heart rate"
        value={`${maxHr} ${profile.maxHrSource === 'age' ? '(from age)' : 'bpm'}`}
      />
      <SummaryRow label="Week starts on" value={formatWeekStart(profile.weekStart)} />
      <ActionButton
        variant="secondary"
        icon="pencil-outline"
        label="Edit profile"
        onPress={onEdit}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.md } });
