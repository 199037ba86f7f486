import { and, desc, eq, gte } from 'drizzle-orm/sql';

import type { RecentWorkout } from '@/domain/workoutSuggestions';

import type { Orm } from './database';
import { workoutTable } from './schema';

const { source, activityType, durationMin, localDate, hidden, createdAt, start } = workoutTable;

/** Returns the visible workouts from `firstDate` on, the last entered first. */
export async function listRecentWorkouts(orm: Orm, firstDate: string): Promise<RecentWorkout[]> {
  return orm
    .select({ source, activityType, durationMin })
    .from(workoutTable)
    .where(and(gte(localDate, firstDate), eq(hidden, false)))
    .orderBy(desc(createdAt), desc(start));
}

/** Returns the manual workout that was entered last, whatever its date. */
export async function findLastManualWorkout(orm: Orm): Promise<RecentWorkout | null> {
  const [workout] = await orm
    .select({ source, activityType, durationMin })
    .from(workoutTable)
    .where(eq(source, 'manual'))
    .orderBy(desc(createdAt))
    .limit(1);
  return workout ?? null;
}
