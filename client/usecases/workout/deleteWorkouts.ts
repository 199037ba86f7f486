import type { Orm } from '@/db/database';
import { upsertDeletedWorkout } from '@/db/deletedWorkoutRepository';
import { deleteEditDrafts } from '@/db/draftRepository';
import { deleteWorkoutRow } from '@/db/workoutRepository';
import type { AppContext } from '@/usecases/appContext';

import { getVisibleWorkout, writeUserEdit, type WorkoutChange } from './writeUserEdit';

export async function deleteManualWorkout(orm: Orm, workoutId: string, now: Date): Promise<void> {
  await deleteWorkoutRow(orm, workoutId);
  await upsertDeletedWorkout(orm, workoutId, now.toISOString());
}

/** Removes manual workouts. Hides imported ones, so that they are never imported again. */
export function deleteWorkouts(
  { services, storage }: AppContext,
  workoutIds: readonly string[],
): Promise<WorkoutChange[]> {
  const now = services.clock.getCurrentTime();
  return storage.write(async (orm) => {
    const changes: WorkoutChange[] = [];
    for (const workoutId of workoutIds) {
      const previousWorkout = await getVisibleWorkout(orm, workoutId);
      if (previousWorkout.source === 'manual') await deleteManualWorkout(orm, workoutId, now);
      else await writeUserEdit(orm, previousWorkout, { hidden: true }, now);
      await deleteEditDrafts(orm, workoutId);
      changes.push({ workoutId, previousWorkout });
    }
    return changes;
  });
}
