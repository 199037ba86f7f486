import { getActivity, OTHER_KEY } from '@/domain/activity/activities';
import { MET_RANGE } from '@/domain/input/limits';
import type { WeightUnit } from '@/domain/profile/profile';
import { formatWeightConversion } from '@/domain/profile/weight';
import type { CalculationStepKind } from '@/domain/scoring/calculationSteps';
import { MINUTES_PER_HOUR, RESTING_MET } from '@/domain/scoring/met';
import type { CalculationInput } from '@/domain/workout/workout';

interface StepText {
  title: string;
  explanation: string;
}

export function getStepText(
  kind: CalculationStepKind,
  { activityType, weightKg, activeEnergyKcal }: CalculationInput,
  weightUnit: WeightUnit,
): StepText {
  // Appended to the first step that uses the weight.
  const weightNote =
    weightUnit === 'kg' ? '' : ` A weight of ${formatWeightConversion(weightKg, weightUnit)}.`;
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
    case 'energy':
      return {
        title: 'Turn calories into a MET',
        explanation: `The MET is the calories burned for each kg of weight in an hour.${activeEnergyKcal === null ? weightNote : ''}`,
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
