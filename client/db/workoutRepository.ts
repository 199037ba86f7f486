import { and, between, eq, type SQL } from 'drizzle-orm/sql';

import { addCalendarDays } from '@/domain/dates';
import { addCalendarWeeks } from '@/domain/weeks';
import type { Workout } from '@/domain/workout';

import type { Orm } from './database';
import { workoutTable } from './schema';

/**
 * Matches the visible workouts of the `weekCount` weeks that end with `lastWeekStartDate`, and of
 * one day on each side, because an overlap can cross a week boundary.
 */
export function createWeeksFilter(lastWeekStartDate: string, weekCount: number): SQL | undefined {
  const firstDate = addCalendarDays(addCalendarWeeks(lastWeekStartDate, 1 - weekCount), -1);
  const lastDate = addCalendarWeeks(lastWeekStartDate, 1);
  return and(between(workoutTable.localDate, firstDate, lastDate), eq(workoutTable.hidden, false));
}

export async function listWorkoutsAroundWeeks(
  orm: Orm,
  lastWeekStartDate: string,
  weekCount: number,
): Promise<Workout[]> {
  return orm.select().from(workoutTable).where(createWeeksFilter(lastWeekStartDate, weekCount));
}

/** Also finds a hidden workout. */
export async function findWorkout(orm: Orm, id: string): Promise<Workout | null> {
  const [workout] = await orm.select().from(workoutTable).where(eq(workoutTable.id, id));
  return workout ?? null;
}

/** Runs one statement, so `workouts` is limited to about 1,000 by SQLite's parameter limit. */
export async function insertWorkouts(orm: Orm, workouts: Workout[]): Promise<void> {
  if (workouts.length > 0) await orm.insert(workoutTable).values(workouts);
}

export async function upsertWorkout(orm: Orm, workout: Workout): Promise<void> {
  await orm
    .insert(workoutTable)
    .values(workout)
    .onConflictDoUpdate({ target: workoutTable.id, set: workout });
}

export async function deleteWorkoutRow(orm: Orm, id: string): Promise<void> {
  await orm.delete(workoutTable).where(eq(workoutTable.id, id));
}
