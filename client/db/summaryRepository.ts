import { eq } from 'drizzle-orm/sql';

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

/** Returns the date of the earliest visible workout, or null when there is none. */
export async function findFirstWorkoutDate(orm: Orm): Promise<string | null> {
  const [workout] = await orm
    .select({ localDate: workoutTable.localDate })
    .from(workoutTable)
    .where(eq(workoutTable.hidden, false))
    .orderBy(workoutTable.localDate)
    .limit(1);
  return workout?.localDate ?? null;
}
