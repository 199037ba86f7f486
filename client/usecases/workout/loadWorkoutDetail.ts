import { findWorkout, listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { findExclusions, type Exclusion } from '@/domain/scoring/counting';
import { listOverlappingWorkouts } from '@/domain/workout/overlap';
import type { Workout } from '@/domain/workout/workout';
import type { AppContext } from '@/usecases/appContext';

export interface WorkoutDetail {
  workout: Workout;
  /** Null when the workout counts. */
  exclusion: Exclusion | null;
  /** The imports that are excluded because they overlap this counted import. */
  duplicates: Workout[];
  /** A workout that overlaps this one while both count. */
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
    const otherWorkouts = (await listWorkoutsAroundWeeks(orm, workout.localDate, 1)).filter(
      ({ id }) => id !== workoutId,
    );
    const exclusions = findExclusions([workout, ...otherWorkouts]);
    const exclusion = exclusions.get(workout) ?? null;
    const overlappingWorkouts = exclusion ? [] : listOverlappingWorkouts(workout, otherWorkouts);
    return {
      workout,
      exclusion,
      duplicates: overlappingWorkouts.filter(
        (other) => workout.source === 'health' && exclusions.get(other)?.reason === 'duplicate',
      ),
      overlappingWorkout: overlappingWorkouts.find((other) => !exclusions.has(other)),
    };
  });
}
