import { useCallback } from 'react';

import {
  getAffectedWorkoutId,
  listFormWeeks,
  type EntryWeeks,
  type WorkoutEntry,
} from '@/domain/workout/workoutSavePlan';
import type { AppContext } from '@/usecases/appContext';
import { loadEntryWeeks } from '@/usecases/workout/loadEntryWeeks';

import { useProfile } from './selectors';
import { useStorageQuery } from './useStorageQuery';

/** Returns null while the weeks are unavailable. */
export function useEntryWeeks(entry: WorkoutEntry): EntryWeeks | null {
  const { weekStart } = useProfile();
  // The dependencies are primitives, so that a keystroke does not repeat the query.
  const weeksKey = listFormWeeks(entry.form, weekStart).join();
  const affectedWorkoutId = getAffectedWorkoutId(entry);
  const state = useStorageQuery(
    useCallback(
      (context: AppContext) =>
        loadEntryWeeks(context, { formWeeks: weeksKey.split(','), affectedWorkoutId, weekStart }),
      [weeksKey, affectedWorkoutId, weekStart],
    ),
  );
  return state.status === 'ready' ? state.data : null;
}
