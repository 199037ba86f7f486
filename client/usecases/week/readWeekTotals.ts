import type { Orm } from '@/db/database';
import { listCountableWorkouts } from '@/db/workoutRepository';
import { classifyWeeks, countWeeks, type Tracking } from '@/domain/week/tracking';
import type { WeekTotal } from '@/domain/week/weekAverage';
import { calculateWeekTotals } from '@/domain/week/weekSummary';

/** `weekStartDates` is in ascending order. */
export async function readWeekTotals(
  orm: Orm,
  tracking: Tracking,
  weekStartDates: readonly string[],
): Promise<WeekTotal[]> {
  const [firstDate, lastDate] = [weekStartDates[0], weekStartDates.at(-1)];
  if (!firstDate || !lastDate) return [];
  const workouts = await listCountableWorkouts(orm, lastDate, countWeeks(firstDate, lastDate));
  return classifyWeeks(tracking, calculateWeekTotals(weekStartDates, workouts));
}
