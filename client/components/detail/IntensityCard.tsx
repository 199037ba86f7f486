import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { getHighIntensityReason, HIGH_INTENSITY_MET, HIGH_INTENSITY_ZONE_MIN } from '@/domain/met';
import { formatDecimal } from '@/domain/rounding';
import type { Workout } from '@/domain/workout';
import { useProfile } from '@/store/selectors';

import { DetailRow } from './DetailRow';

const REASON_TEXTS = {
  met: `Its MET is ${HIGH_INTENSITY_MET} or more.`,
  'heart-rate': `It has ${HIGH_INTENSITY_ZONE_MIN} minutes or more in heart-rate zones 4 and 5.`,
  none: `Its MET is below ${HIGH_INTENSITY_MET}, with under ${HIGH_INTENSITY_ZONE_MIN} minutes recorded in heart-rate zones 4 and 5.`,
};

export function IntensityCard({ workout }: { workout: Workout }): ReactNode {
  const { restingHr, restingHrSource } = useProfile();
  const hasSamples = workout.hrSampleCount > 0;
  return (
    <SectionCard title="Intensity">
      {hasSamples ? (
        <>
          <DetailRow label="Heart-rate zone 4" value={`${formatDecimal(workout.z4Min, 1)} min`} />
          <DetailRow label="Heart-rate zone 5" value={`${formatDecimal(workout.z5Min, 1)} min`} />
        </>
      ) : (
        <DetailRow label="Heart-rate zones" value="No HR data" />
      )}
      {hasSamples && restingHrSource === 'default' && (
        <AppText variant="caption" color="textMuted">
          A resting heart rate of {restingHr} is assumed. You can enter yours in Settings.
        </AppText>
      )}
      <DetailRow label="High intensity" value={workout.highIntensity ? 'Yes' : 'No'} />
      <AppText variant="caption" color="textMuted">
        {REASON_TEXTS[getHighIntensityReason(workout) ?? 'none']}
      </AppText>
    </SectionCard>
  );
}
