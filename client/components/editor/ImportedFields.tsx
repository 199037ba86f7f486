import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatWorkoutStart } from '@/components/workout/workoutText';
import { formatDecimal } from '@/domain/scoring/rounding';
import { useToday } from '@/store/selectors';

import { OverrideField } from './OverrideField';
import type { FormSectionProps } from './types';

/** Replaces the time, the start and More details for an imported workout. */
export function ImportedFields({
  form,
  evaluation: { workout },
  visibleErrors,
  ...formHandlers
}: FormSectionProps): ReactNode {
  const today = useToday();
  return (
    <>
      <SectionCard title="From your watch" gap="xs">
        <AppText variant="bodyStrong">
          {formatWorkoutStart(workout, today)} · {formatDecimal(workout.durationMin, 1)} min
        </AppText>
        <AppText variant="caption" color="textMuted">
          The time, calories and heart rate stay as they were recorded.
          {workout.metMethod === 'energy' &&
            ' The MET-hours come from the calories, so another activity gives the same result.'}
        </AppText>
      </SectionCard>
      <SectionCard>
        <OverrideField
          value={form.metOverride}
          error={visibleErrors.metOverride}
          {...formHandlers}
        />
      </SectionCard>
    </>
  );
}
