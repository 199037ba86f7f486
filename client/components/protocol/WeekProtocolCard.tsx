import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { getRestingHeartRateNote } from '@/domain/profile/restingHeartRateNote';
import { formatZoneMinutes } from '@/domain/week/protocol';
import type { WeekSummary } from '@/domain/week/weekSummary';
import { useProfile } from '@/store/selectors';

/** Omits the protocol's targets, because their past values are not stored. */
export function WeekProtocolCard({ summary }: { summary: WeekSummary }): ReactNode {
  const { hiSessions, z4Min, z5Min, hasHeartRateSamples } = summary;
  const restingNote = getRestingHeartRateNote(useProfile());
  return (
    <SectionCard title="Hard exercise">
      <ValueRow label="High-intensity sessions" value={String(hiSessions)} />
      <ValueRow label="Heart-rate zone 4" value={formatZoneMinutes(z4Min, hasHeartRateSamples)} />
      <ValueRow label="Heart-rate zone 5" value={formatZoneMinutes(z5Min, hasHeartRateSamples)} />
      {hasHeartRateSamples && restingNote && (
        <AppText variant="caption" color="textMuted">
          {restingNote}
        </AppText>
      )}
    </SectionCard>
  );
}
