import { deleteWorkoutRow, findWorkout, upsertWorkout } from '@/db/workoutRepository';
import type { AppContext } from '@/usecases/appContext';

import type { WorkoutChange } from './undoWorkoutChange';

/** Removes a manual workout. Hides an imported one, so that it is never imported again. */
export function deleteWorkout(
  { services, storage }: AppContext,
  workoutId: string,
): Promise<WorkoutChange> {
  const updatedAt = services.clock.getCurrentTime().toISOString();
  return storage.write(async (orm) => {
    const previousWorkout = await findWorkout(orm, workoutId);
    if (!previousWorkout || previousWorkout.hidden)
      throw new Error('workoutId matches no visible workout');
    if (previousWorkout.source === 'manual') await deleteWorkoutRow(orm, workoutId);
    else await upsertWorkout(orm, { ...previousWorkout, hidden: true, updatedAt });
    return { workoutId, previousWorkout };
  });
}
