import { eq, min } from 'drizzle-orm/sql';

import type { SummaryWorkout } from '@/domain/weekSummary';

import type { Orm } from './database';
import { workoutTable } from './schema';
import { createWeeksFilter } from './workoutRepository';

export async function listSummaryWorkouts(
  orm: Orm,
  lastWeekStartDate: string,
  weekCount: number,
): Promise<SummaryWorkout[]> {
  const { id, start, localDate, durationMin, metHours, highIntensity, z4Min, z5Min } = workoutTable;
  return orm
    .select({ id, start, localDate, durationMin, metHours, highIntensity, z4Min, z5Min })
    .from(workoutTable)
    .where(createWeeksFilter(lastWeekStartDate, weekCount));
}

/**
 * Returns the date of the earliest visible workout, or null when there is none. `min` is an index
 * lookup; `ORDER BY` with a bound `LIMIT` scans the table in expo-sqlite's web build.
 */
export async function findFirstWorkoutDate(orm: Orm): Promise<string | null> {
  const [row] = await orm
    .select({ firstDate: min(workoutTable.localDate) })
    .from(workoutTable)
    .where(eq(workoutTable.hidden, false));
  return row?.firstDate ?? null;
}
