import { clampToRange, DURATION_RANGE_MIN } from './limits';

const DURATION_STEP_MIN = 5;

export const DURATION_STEP_LABELS = {
  decreaseLabel: `${DURATION_STEP_MIN} minutes less`,
  increaseLabel: `${DURATION_STEP_MIN} minutes more`,
};

/** Returns the duration after one press of minus or plus. */
export function stepDurationMinutes(durationMin: number, direction: -1 | 1): number {
  // The minimum counts as 0, so that plus leads from 1 back to a multiple of the step.
  const originMin = durationMin === DURATION_RANGE_MIN.min ? 0 : durationMin;
  return clampToRange(originMin + direction * DURATION_STEP_MIN, DURATION_RANGE_MIN);
}
