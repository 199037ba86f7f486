import { BRISK_WALK_KEY, getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { calculateMetHours, RESTING_MET, type MetMethod } from '@/domain/scoring/met';
import { roundHalfUp } from '@/domain/scoring/rounding';
import type { CalculationInput } from '@/domain/workout/workout';

export const EXAMPLE_DURATION_MINUTES = 30;

const EXAMPLE_MET_OVERRIDE = 5;
const ENERGY_STEP_KCAL = 10;

/** Returns a round active-energy figure that is realistic for a brisk walk at `weightKg`. */
function estimateActiveEnergy(weightKg: number): number {
  const activeMet = getActivity(BRISK_WALK_KEY).met - RESTING_MET;
  const activeKcal = weightKg * calculateMetHours(activeMet, EXAMPLE_DURATION_MINUTES);
  return roundHalfUp(activeKcal / ENERGY_STEP_KCAL, 0) * ENERGY_STEP_KCAL;
}

/** Returns the same walk once for each MET method. */
export function createWorkedExamples(weightKg: number): Record<MetMethod, CalculationInput> {
  const table: CalculationInput = {
    source: 'manual',
    activityType: WALKING_KEY,
    durationMin: EXAMPLE_DURATION_MINUTES,
    weightKg,
    energyKcal: null,
    activeEnergyKcal: null,
    energyChoice: null,
    metOverride: null,
    isVigorous: false,
  };
  return {
    override: { ...table, metOverride: EXAMPLE_MET_OVERRIDE },
    energy: { ...table, activeEnergyKcal: estimateActiveEnergy(weightKg) },
    table,
  };
}
