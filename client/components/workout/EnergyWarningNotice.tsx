import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { MET_RANGE } from '@/domain/input/limits';
import { formatDisplayedMet } from '@/domain/scoring/calculationSteps';
import { getEnergyWarning, type EnergyWarning } from '@/domain/scoring/met';
import type { EnergyChoice, Workout } from '@/domain/workout/workout';

function getWarningMessage(warning: EnergyWarning, metText: string): string {
  switch (warning) {
    case 'clamped-low':
      return `These calories give less than ${MET_RANGE.min} MET, so the lower limit of ${MET_RANGE.min} is used.`;
    case 'clamped-high':
      return `These calories give more than ${MET_RANGE.max} MET, so the upper limit of ${MET_RANGE.max} is used.`;
    case 'unlikely-low':
      return `These calories give ${metText} MET, which is unusually low for this activity.`;
    case 'unlikely-high':
      return `These calories give ${metText} MET, which is unusually high for this activity.`;
  }
}

interface EnergyWarningNoticeProps {
  workout: Workout;
  onChoose: (energyChoice: EnergyChoice) => void;
}

/** Offers to ignore typed energy that gives a clamped or unlikely MET, and to use it again. */
export function EnergyWarningNotice({ workout, onChoose }: EnergyWarningNoticeProps): ReactNode {
  if (workout.source !== 'manual' || workout.metMethod === 'override') return null;
  if (workout.isEnergyIgnored) {
    return (
      <InlineNotice
        message={`These calories are ignored, so the table’s ${formatDisplayedMet(workout)} MET is used.`}
        actions={[{ label: 'Use the calories', onPress: () => onChoose('use') }]}
      />
    );
  }
  const warning = getEnergyWarning(workout);
  return (
    warning && (
      <InlineNotice
        tone="warning"
        message={getWarningMessage(warning, formatDisplayedMet(workout))}
        actions={[{ label: 'Ignore the calories', onPress: () => onChoose('ignore') }]}
      />
    )
  );
}
