import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Workout } from '@/domain/workout/workout';
import { HIGH_INTENSITY_LABEL } from '@/domain/workout/workoutLabels';
import { useProfile } from '@/store/selectors';

import { formatIntensityReason, formatZoneMinutes } from './intensityText';

export function IntensityCard({ workout }: { workout: Workout }): ReactNode {
  const { restingHr, restingHrSource } = useProfile();
  const hasSamples = workout.hrSampleCount > 0;
  return (
    <SectionCard title="Intensity">
      {hasSamples ? (
        <>
          <ValueRow label="Heart-rate zone 4" value={formatZoneMinutes(workout.z4Min)} />
          <ValueRow label="Heart-rate zone 5" value={formatZoneMinutes(workout.z5Min)} />
        </>
      ) : (
        <ValueRow label="Heart-rate zones" value="No HR data" />
      )}
      {hasSamples && restingHrSource === 'default' && (
        <AppText variant="caption" color="textMuted">
          A resting heart rate of {restingHr} is assumed. You can enter yours in Settings.
        </AppText>
      )}
      <ValueRow label={HIGH_INTENSITY_LABEL} value={workout.highIntensity ? 'Yes' : 'No'} />
      <AppText variant="caption" color="textMuted">
        {formatIntensityReason(workout)}
      </AppText>
    </SectionCard>
  );
}
