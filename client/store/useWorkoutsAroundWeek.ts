import { useCallback } from 'react';

import type { Workout } from '@/domain/workout/workout';
import type { AppContext } from '@/usecases/appContext';
import { loadWorkoutsAroundWeek } from '@/usecases/week/loadWorkoutsAroundWeek';

import { useCurrentWeek } from './selectors';
import { useStorageQuery } from './useStorageQuery';

/** Returns null while the week is unavailable. The snapshot covers the current week until then. */
export function useWorkoutsAroundWeek(weekStartDate: string): Workout[] | null {
  const currentWeek = useCurrentWeek();
  const state = useStorageQuery(
    useCallback(
      (context: AppContext) => loadWorkoutsAroundWeek(context, weekStartDate),
      [weekStartDate],
    ),
  );
  if (state.status === 'ready') return state.data;
  return weekStartDate === currentWeek.summary.weekStartDate ? currentWeek.workouts : null;
}
