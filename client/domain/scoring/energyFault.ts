import { RUNNING_KEY, WALKING_KEY } from '@/domain/activity/activities';
import { MET_RANGE } from '@/domain/input/limits';
import type { CalculationInput } from '@/domain/workout/workout';

import { calculateUnclampedMet } from './met';
import { isAbove, isBelow } from './rounding';

export type EnergyFault = 'above-limit' | 'near-zero' | 'resting-only' | 'high-for-walking';

export const ENERGY_FAULT_LIMITS = {
  nearZeroMet: 0.5,
  restingOnlyMaxMinutes: 90,
  walkingMaxMet: 7,
} as const;

/** Returns why an import's energy is implausible, or null. `energyKcal` must be total energy. */
export function getEnergyFault(workout: CalculationInput): EnergyFault | null {
  const met = workout.source === 'health' ? calculateUnclampedMet(workout) : null;
  if (met === null) return null;
  if (isAbove(met, MET_RANGE.max)) return 'above-limit';
  // The remaining faults were observed only in sources that record total energy.
  if (workout.activeEnergyKcal !== null) return null;

  const { nearZeroMet, restingOnlyMaxMinutes, walkingMaxMet } = ENERGY_FAULT_LIMITS;
  if (isBelow(met, nearZeroMet)) return 'near-zero';
  const isWalking = workout.activityType === WALKING_KEY;
  if (
    (isWalking || workout.activityType === RUNNING_KEY) &&
    isBelow(met, MET_RANGE.min) &&
    !isAbove(workout.durationMin, restingOnlyMaxMinutes)
  ) {
    return 'resting-only';
  }
  return isWalking && !workout.isVigorous && isAbove(met, walkingMaxMet)
    ? 'high-for-walking'
    : null;
}
