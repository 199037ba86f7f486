import { BRISK_WALK_KEY, getActivity, WALKING_KEY } from './activities';
import { calculateMetHours, RESTING_MET, type MetMethod } from './met';
import { roundHalfUp } from './rounding';
import type { CalculationInput } from './workout';

export const EXAMPLE_DURATION_MIN = 30;

const EXAMPLE_MET_OVERRIDE = 5;
const ENERGY_STEP_KCAL = 10;

/** Returns a round active-energy figure that is realistic for a brisk walk at `weightKg`. */
function estimateActiveEnergy(weightKg: number): number {
  const activeMet = getActivity(BRISK_WALK_KEY).met - RESTING_MET;
  const activeKcal = weightKg * calculateMetHours(activeMet, EXAMPLE_DURATION_MIN);
  return roundHalfUp(activeKcal / ENERGY_STEP_KCAL, 0) * ENERGY_STEP_KCAL;
}

/** Returns the same walk once for each MET method. */
export function createWorkedExamples(weightKg: number): Record<MetMethod, CalculationInput> {
  const table = {
    activityType: WALKING_KEY,
    durationMin: EXAMPLE_DURATION_MIN,
    weightKg,
    energyKcal: null,
    activeEnergyKcal: null,
    metOverride: null,
  };
  return {
    override: { ...table, metOverride: EXAMPLE_MET_OVERRIDE },
    energy: { ...table, activeEnergyKcal: estimateActiveEnergy(weightKg) },
    table,
  };
}
