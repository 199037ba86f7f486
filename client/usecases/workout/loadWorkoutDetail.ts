import { findWorkout, listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { findOverlappingWorkout } from '@/domain/workout/overlap';
import type { Workout } from '@/domain/workout/workout';
import type { AppContext } from '@/usecases/appContext';

export interface WorkoutDetail {
  workout: Workout;
  overlappingWorkout: Workout | undefined;
}

/** Returns null for a deleted or hidden workout. */
export function loadWorkoutDetail(
  { storage }: AppContext,
  workoutId: string,
): Promise<WorkoutDetail | null> {
  return storage.read(async (orm) => {
    const workout = await findWorkout(orm, workoutId);
    if (!workout || workout.hidden) return null;
    const storedWorkouts = await listWorkoutsAroundWeeks(orm, workout.localDate, 1);
    return { workout, overlappingWorkout: findOverlappingWorkout(workout, storedWorkouts) };
  });
}
