import { clampToRange, DURATION_RANGE_MINUTES } from './limits';

const DURATION_STEP_MINUTES = 5;

export const DURATION_STEP_LABELS = {
  decreaseLabel: `${DURATION_STEP_MINUTES} minutes less`,
  increaseLabel: `${DURATION_STEP_MINUTES} minutes more`,
};

/** Returns the duration after one press of minus or plus. */
export function stepDurationMinutes(durationMin: number, direction: -1 | 1): number {
  // The minimum counts as 0, so that plus leads from 1 back to a multiple of the step.
  const originMin = durationMin === DURATION_RANGE_MINUTES.min ? 0 : durationMin;
  return clampToRange(originMin + direction * DURATION_STEP_MINUTES, DURATION_RANGE_MINUTES);
}
