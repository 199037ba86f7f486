import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { getWeekdayName } from '@/domain/calendar/dateFormats';
import { getRestingHeartRateNote } from '@/domain/profile/restingHeartRateNote';
import { formatWeight } from '@/domain/profile/weight';
import { getHeartRateProfile } from '@/domain/scoring/heartRate';
import { useCurrentYear, useProfile } from '@/store/selectors';

export function ProfileSummaryCard({ onEdit }: { onEdit: () => void }): ReactNode {
  const profile = useProfile();
  const { restingHr, maxHr } = getHeartRateProfile(profile, useCurrentYear());
  const restingNote = getRestingHeartRateNote(profile);
  return (
    <SectionCard title="Your profile" gap="md">
      <ValueRow label="Weight" value={formatWeight(profile.weightKg, profile.weightUnit)} />
      <ValueRow label="Birth year" value={String(profile.birthYear)} />
      <Column gap="none">
        <ValueRow label="Resting heart rate" value={restingNote ? 'Not set' : `${restingHr} bpm`} />
        {restingNote !== null && (
          <AppText variant="caption" color="textMuted">
            {restingNote}
          </AppText>
        )}
      </Column>
      <ValueRow
        label="Maximum heart rate"
        value={`${maxHr} ${profile.maxHrSource === 'age' ? '(from age)' : 'bpm'}`}
      />
      <ValueRow label="Week starts on" value={getWeekdayName(profile.weekStart)} />
      <ActionButton
        variant="secondary"
        icon="pencil-outline"
        label="Edit profile"
        onPress={onEdit}
      />
    </SectionCard>
  );
}
