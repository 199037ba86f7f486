import { useCallback } from 'react';

import type { Workout } from '@/domain/workout';
import type { AppContext } from '@/usecases/appContext';
import { loadNearbyWorkouts } from '@/usecases/loadNearbyWorkouts';

import { useCurrentWeek } from './selectors';
import { useStorageQuery } from './useStorageQuery';

/** Returns null while the week is unavailable. The snapshot covers the current week until then. */
export function useNearbyWorkouts(weekStartDate: string): Workout[] | null {
  const currentWeek = useCurrentWeek();
  const state = useStorageQuery(
    useCallback(
      (context: AppContext) => loadNearbyWorkouts(context, weekStartDate),
      [weekStartDate],
    ),
  );
  if (state.status === 'ready') return state.data;
  return weekStartDate === currentWeek.summary.weekStartDate ? currentWeek.workouts : null;
}
