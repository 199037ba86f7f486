import { MET_RANGE } from '@/domain/input/limits';
import {
  ENERGY_FAULT_LIMITS,
  getEnergyFault,
  type EnergyFault,
} from '@/domain/scoring/energyFault';
import type { CalculationInput } from '@/domain/workout/workout';

const FAULT_DESCRIPTIONS: Record<EnergyFault, string> = {
  'above-limit': `Over ${MET_RANGE.max} MET is too high for a workout`,
  'near-zero': `Under ${ENERGY_FAULT_LIMITS.nearZeroMet} MET is less than sitting still`,
  'resting-only': `Under ${MET_RANGE.min} MET is too low for a walk or a run`,
  'high-for-walking': `Over ${ENERGY_FAULT_LIMITS.walkingMaxMet} MET is too high for a walk with no high heart rate recorded`,
};

/** Returns the sentence that explains why the energy of a scored workout is ignored. */
export function getIgnoredEnergyReason(input: CalculationInput): string {
  const fault = input.energyChoice === null ? getEnergyFault(input) : null;
  return fault
    ? `${FAULT_DESCRIPTIONS[fault]}, so the calories are likely to be wrong.`
    : 'You chose to ignore these calories.';
}
