import { getWeeklyZone, type WeeklyZone } from '@/domain/scoring/zones';
import type { Workout } from '@/domain/workout/workout';

import { summarizeWeek } from './weekSummary';

/** The unrounded totals of a week before and after a workout is saved into it. */
export interface WeekChange {
  weekStartDate: string;
  beforeMetH: number;
  afterMetH: number;
}

/** `workout` replaces the element of `storedWorkouts` that has its id. */
export function calculateWeekChange(
  weekStartDate: string,
  storedWorkouts: readonly Workout[],
  workout: Workout,
): WeekChange {
  const savedWorkouts = [...storedWorkouts.filter(({ id }) => id !== workout.id), workout];
  return {
    weekStartDate,
    beforeMetH: summarizeWeek(weekStartDate, storedWorkouts).totalMetH,
    afterMetH: summarizeWeek(weekStartDate, savedWorkouts).totalMetH,
  };
}

/** Returns the week's new zone if the change raises it. */
export function getReachedZone({ beforeMetH, afterMetH }: WeekChange): WeeklyZone | null {
  const zone = getWeeklyZone(afterMetH);
  return afterMetH > beforeMetH && zone !== getWeeklyZone(beforeMetH) ? zone : null;
}
