import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { getRestingHeartRateNote } from '@/domain/profile/restingHeartRateNote';
import type { Workout } from '@/domain/workout/workout';
import { HIGH_INTENSITY_LABEL } from '@/domain/workout/workoutLabels';
import { useProfile } from '@/store/selectors';

import { formatIntensityReason, formatZoneMinutes } from './intensityText';

interface IntensityCardProps {
  workout: Workout;
  duplicates: readonly Workout[];
}

export function IntensityCard({ workout, duplicates }: IntensityCardProps): ReactNode {
  const restingRateNote = getRestingHeartRateNote(useProfile());
  const hasSamples = workout.hrSampleCount > 0;
  const hasTypedRate = workout.avgHr !== null || workout.peakHr !== null;
  const isPromoted =
    !workout.highIntensity && duplicates.some(({ highIntensity }) => highIntensity);
  return (
    <SectionCard title="Intensity">
      {hasSamples ? (
        <>
          <ValueRow label="Heart-rate zone 4" value={formatZoneMinutes(workout.z4Min)} />
          <ValueRow label="Heart-rate zone 5" value={formatZoneMinutes(workout.z5Min)} />
        </>
      ) : (
        <ValueRow
          label="Heart-rate zones"
          value={hasTypedRate ? 'Only from a watch' : 'No HR data'}
        />
      )}
      {hasSamples && restingRateNote && (
        <AppText variant="caption" color="textMuted">
          {restingRateNote}
        </AppText>
      )}
      <ValueRow
        label={HIGH_INTENSITY_LABEL}
        value={workout.highIntensity || isPromoted ? 'Yes' : 'No'}
      />
      <AppText variant="caption" color="textMuted">
        {isPromoted
          ? 'Another recording of this workout was high intensity.'
          : formatIntensityReason(workout)}
      </AppText>
    </SectionCard>
  );
}
