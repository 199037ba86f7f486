import { and, count, eq, gt, gte, type SQL } from 'drizzle-orm/sql';

import type { Workout } from '@/domain/workout';

import type { Orm } from './database';
import { workoutTable } from './schema';

async function countVisibleWorkouts(orm: Orm, ...filters: SQL[]): Promise<number> {
  const [row] = await orm
    .select({ workoutCount: count() })
    .from(workoutTable)
    .where(and(eq(workoutTable.hidden, false), ...filters));
  return row?.workoutCount ?? 0;
}

export function countWorkoutsCreatedSince(orm: Orm, timestamp: string): Promise<number> {
  return countVisibleWorkouts(orm, gte(workoutTable.createdAt, timestamp));
}

export function countWorkoutsWithSamplesSince(orm: Orm, date: string): Promise<number> {
  return countVisibleWorkouts(
    orm,
    gte(workoutTable.localDate, date),
    gt(workoutTable.hrSampleCount, 0),
  );
}

/** Includes hidden workouts. Returns the updated rows, whose derived fields are now stale. */
export async function updateWeightOfWorkoutsCreatedSince(
  orm: Orm,
  timestamp: string,
  changes: Pick<Workout, 'weightKg' | 'updatedAt'>,
): Promise<Workout[]> {
  return orm
    .update(workoutTable)
    .set(changes)
    .where(gte(workoutTable.createdAt, timestamp))
    .returning();
}
