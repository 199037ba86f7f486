import { and, count, eq, gt, gte, isNotNull, isNull, sql, type SQL } from 'drizzle-orm/sql';

import { scoreWorkout, type Workout } from '@/domain/workout';

import type { Orm } from './database';
import { workoutTable } from './schema';

const WEIGHT_DEPENDENT_FIELDS: (keyof Workout)[] = [
  'energyKcal',
  'met',
  'metHours',
  'highIntensity',
];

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

/** Includes hidden workouts. Writes each row once, in three statements for any number of rows. */
export async function correctWeightOfWorkoutsCreatedSince(
  orm: Orm,
  timestamp: string,
  changes: Pick<Workout, 'weightKg' | 'updatedAt'>,
): Promise<void> {
  const createdFilter = gte(workoutTable.createdAt, timestamp);
  // Weight affects a score only through energy.
  await orm
    .update(workoutTable)
    .set(changes)
    .where(and(createdFilter, isNull(workoutTable.energyKcal)));
  const workouts = await orm
    .select()
    .from(workoutTable)
    .where(and(createdFilter, isNotNull(workoutTable.energyKcal)));
  const scoresJson = JSON.stringify(
    workouts.map((workout) => scoreWorkout({ ...workout, ...changes })),
    ['id', ...WEIGHT_DEPENDENT_FIELDS],
  );
  const scores = WEIGHT_DEPENDENT_FIELDS.map((field) => [field, sql`score.value ->> ${field}`]);
  await orm
    .update(workoutTable)
    .set({ ...changes, ...Object.fromEntries(scores) })
    .from(sql`json_each(${scoresJson}) as score`)
    .where(eq(workoutTable.id, sql`score.value ->> 'id'`));
}
