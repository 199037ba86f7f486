import { deleteWorkoutRow, findWorkout, upsertWorkout } from '@/db/workoutRepository';
import { scoreWorkout, type Workout } from '@/domain/workout/workout';
import type { AppContext } from '@/usecases/appContext';

export interface WorkoutChange {
  workoutId: string;
  /** The row before the change. Null when the change created it. */
  previousWorkout: Workout | null;
}

/** Reverts only what the user can change: an import or a weight correction may have run since. */
function revertUserFields(current: Workout, previous: Workout): Workout {
  if (current.source === 'manual') return { ...previous, weightKg: current.weightKg };
  const { activityType, metOverride, hidden } = previous;
  return { ...current, activityType, metOverride, hidden };
}

/** Reverts the result of `saveWorkout` or `deleteWorkout`. */
export function undoWorkoutChange(
  { services, storage }: AppContext,
  { workoutId, previousWorkout }: WorkoutChange,
): Promise<void> {
  const updatedAt = services.clock.getCurrentTime().toISOString();
  return storage.write(async (orm) => {
    if (!previousWorkout) return deleteWorkoutRow(orm, workoutId);
    const currentWorkout = (await findWorkout(orm, workoutId)) ?? previousWorkout;
    return upsertWorkout(
      orm,
      scoreWorkout({ ...revertUserFields(currentWorkout, previousWorkout), updatedAt }),
    );
  });
}
