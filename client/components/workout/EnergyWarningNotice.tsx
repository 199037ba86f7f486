import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { getActivity } from '@/domain/activity/activities';
import { MET_RANGE } from '@/domain/input/limits';
import { getEnergyWarning, type EnergyWarning } from '@/domain/scoring/met';
import { formatMet } from '@/domain/scoring/rounding';
import type { Workout } from '@/domain/workout/workout';

function getWarningMessage(warning: EnergyWarning, { met }: Workout): string {
  switch (warning) {
    case 'clamped-low':
      return `These calories give less than ${MET_RANGE.min} MET, so the lower limit of ${MET_RANGE.min} is used.`;
    case 'clamped-high':
      return `These calories give more than ${MET_RANGE.max} MET, so the upper limit of ${MET_RANGE.max} is used.`;
    case 'unlikely-low':
      return `These calories give ${formatMet(met)} MET, which is unusually low for this activity.`;
    case 'unlikely-high':
      return `These calories give ${formatMet(met)} MET, which is unusually high for this activity.`;
  }
}

interface EnergyWarningNoticeProps {
  workout: Workout;
  /** Receives the table's MET as the text of the override field. */
  onOverride: (metText: string) => void;
}

/** Explains a clamped or unlikely result of the energy method, and offers the table value. */
export function EnergyWarningNotice({ workout, onOverride }: EnergyWarningNoticeProps): ReactNode {
  const warning = getEnergyWarning(workout);
  if (!warning) return null;
  const metText = formatMet(getActivity(workout.activityType).met);
  return (
    <InlineNotice
      tone="warning"
      message={getWarningMessage(warning, workout)}
      actions={[{ label: `Use the table’s ${metText} MET`, onPress: () => onOverride(metText) }]}
    />
  );
}
