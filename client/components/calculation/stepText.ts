import { getActivity, OTHER_KEY } from '@/domain/activity/activities';
import { MET_RANGE } from '@/domain/input/limits';
import type { WeightUnit } from '@/domain/profile/profile';
import { formatWeight } from '@/domain/profile/weight';
import { getDisplayedOperands } from '@/domain/scoring/calculationOperands';
import type { CalculationStepKind } from '@/domain/scoring/calculationSteps';
import { MINUTES_PER_HOUR, RESTING_MET } from '@/domain/scoring/met';
import type { CalculationInput } from '@/domain/workout/workout';

import { getIgnoredEnergyReason } from './ignoredEnergyText';

interface StepText {
  title: string;
  explanation: string;
}

export function getStepText(
  kind: CalculationStepKind,
  input: CalculationInput,
  weightUnit: WeightUnit,
): StepText {
  const { activityType, weightKg, activeEnergyKcal } = input;
  // Appended to the first step that uses the weight.
  const weightNote =
    weightUnit === 'kg' || (activeEnergyKcal !== null && kind !== 'total-energy')
      ? ''
      : ` A weight of ${formatWeight(weightKg, weightUnit)} is ${getDisplayedOperands(input).weightKg}\u00A0kg.`;
  switch (kind) {
    case 'override':
      return {
        title: 'Take your own MET',
        explanation: 'A MET that you set comes before calories and the table.',
      };
    case 'table':
      return {
        title: 'Look up the MET',
        explanation:
          activityType === OTHER_KEY
            ? 'This is the app’s own value for an activity that is not in the table.'
            : `This is the table’s value for “${getActivity(activityType).label}”.`,
      };
    case 'total-energy':
      return {
        title: 'Find the total calories',
        explanation: `Active calories leave out what you burn at rest. That is ${RESTING_MET} kcal an hour for each kg you weigh, so add it back.${weightNote}`,
      };
    case 'energy-met':
      return {
        title: 'Check the MET',
        explanation: `The MET is the calories burned in an hour for each kg. It must be from ${MET_RANGE.min} to ${MET_RANGE.max}.${weightNote}`,
      };
    case 'ignored-energy':
      return {
        title: 'Ignore the calories',
        explanation: `${getIgnoredEnergyReason(input)}${weightNote}`,
      };
    case 'energy-met-hours':
      return {
        title: 'Divide the calories by your weight',
        explanation: `One MET-hour burns ${RESTING_MET} kcal for each kg. This is the same as MET × hours, with no rounding on the way.`,
      };
    case 'clamped-low':
      return {
        title: 'Raise it to the lower limit',
        explanation: `A MET from calories never counts as less than ${MET_RANGE.min}.`,
      };
    case 'clamped-high':
      return {
        title: 'Lower it to the upper limit',
        explanation: `A MET from calories never counts as more than ${MET_RANGE.max}.`,
      };
    case 'met-hours':
      return {
        title: 'Multiply by the time',
        explanation: `Dividing by ${MINUTES_PER_HOUR} turns minutes into hours.`,
      };
  }
}
