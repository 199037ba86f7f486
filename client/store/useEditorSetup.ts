import { useEffect, useState } from 'react';

import type { WorkoutPrefill } from '@/domain/workout/workoutForm';
import { loadEditorSetup, type EditorSetup } from '@/usecases/workout/loadEditorSetup';

import { useAppContext } from './selectors';
import type { QueryState } from './useStorageQuery';

/** Loads once, unlike `useStorageQuery`: a later commit or failed read must not reset the form. */
export function useEditorSetup(
  workoutId?: string,
  prefill?: WorkoutPrefill,
): QueryState<EditorSetup> {
  const context = useAppContext();
  const [state, setState] = useState<QueryState<EditorSetup>>({ status: 'loading' });
  useEffect(() => {
    function loadSetup(): void {
      loadEditorSetup(context, { workoutId, prefill }).then(
        (data) => setState({ status: 'ready', data }),
        () => setState({ status: 'error', retry: loadSetup }),
      );
    }
    loadSetup();
  }, [context, workoutId, prefill]);
  return state;
}
