import type { Orm } from '@/db/database';
import { findWorkout, upsertWorkout } from '@/db/workoutRepository';
import { scoreWorkout, type Workout } from '@/domain/workout/workout';

export interface WorkoutChange {
  workoutId: string;
  /** The row before the change. Null when the change created it. */
  previousWorkout: Workout | null;
}

/** One step of a user's action, as `undoChanges` takes it. */
export type UndoableChange = WorkoutChange | { dismissedNoticeId: string };

export async function getVisibleWorkout(orm: Orm, workoutId: string): Promise<Workout> {
  const workout = await findWorkout(orm, workoutId);
  if (!workout || workout.hidden)
    throw new Error(`workoutId=${workoutId} matches no visible workout`);
  return workout;
}

/** Stores `workout` with `fields`, scored again and marked as edited by the user at `now`. */
export async function writeUserEdit(
  orm: Orm,
  workout: Workout,
  fields: Partial<Workout>,
  now: Date,
): Promise<WorkoutChange> {
  const timestamp = now.toISOString();
  await upsertWorkout(
    orm,
    scoreWorkout({ ...workout, ...fields, updatedAt: timestamp, userEditedAt: timestamp }),
  );
  return { workoutId: workout.id, previousWorkout: workout };
}
