import type { HealthRecord } from '@/domain/import/healthRecord';

import type { WorkoutQueryResult } from './types';

/** Omits and counts the elements of `workouts` for which `mapWorkout` throws. */
export function mapRecords<StoreWorkout>(
  workouts: readonly StoreWorkout[],
  mapWorkout: (workout: StoreWorkout) => HealthRecord,
): Pick<WorkoutQueryResult, 'records' | 'malformedCount'> {
  const records = workouts.flatMap((workout) => {
    try {
      return [mapWorkout(workout)];
    } catch {
      return [];
    }
  });
  return { records, malformedCount: workouts.length - records.length };
}
