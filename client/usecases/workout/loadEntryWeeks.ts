import type { Orm } from '@/db/database';
import { listTargetChanges } from '@/db/weeklyTargetRepository';
import { findWorkout, listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { addWorkoutWeeks, type EntryWeeks } from '@/domain/workout/workoutSavePlan';
import type { AppContext } from '@/usecases/appContext';

export interface EntryWeeksQuery {
  /** The result of `listFormWeeks`. */
  formWeeks: string[];
  /** The result of `getAffectedWorkoutId`. */
  affectedWorkoutId: string | null;
  weekStart: number;
}

/** Reads each week separately, because a workout can be moved by years. */
export async function readEntryWeeks(
  orm: Orm,
  { formWeeks, affectedWorkoutId, weekStart }: EntryWeeksQuery,
): Promise<EntryWeeks> {
  const affectedWorkout = affectedWorkoutId && (await findWorkout(orm, affectedWorkoutId));
  const weekStartDates = affectedWorkout
    ? addWorkoutWeeks(formWeeks, affectedWorkout, weekStart)
    : formWeeks;
  const [targetChanges, ...workoutsByWeek] = await Promise.all([
    listTargetChanges(orm),
    ...weekStartDates.map((weekStartDate) => listWorkoutsAroundWeeks(orm, weekStartDate, 1)),
  ]);
  const workoutsById = new Map(workoutsByWeek.flat().map((workout) => [workout.id, workout]));
  return { weekStartDates, workouts: [...workoutsById.values()], targetChanges };
}

export function loadEntryWeeks(
  { storage }: AppContext,
  query: EntryWeeksQuery,
): Promise<EntryWeeks> {
  return storage.read((orm) => readEntryWeeks(orm, query));
}
