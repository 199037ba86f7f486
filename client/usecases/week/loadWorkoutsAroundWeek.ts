import { listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import type { Workout } from '@/domain/workout/workout';
import type { AppContext } from '@/usecases/appContext';

/** Returns the visible workouts of one week and of two days on each side of it. */
export function loadWorkoutsAroundWeek(
  { storage }: AppContext,
  weekStartDate: string,
): Promise<Workout[]> {
  return storage.read((orm) => listWorkoutsAroundWeeks(orm, weekStartDate, 1));
}
