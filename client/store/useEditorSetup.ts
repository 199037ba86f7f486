import { useEffect, useState } from 'react';

import {
  loadEditorSetup,
  type EditorRequest,
  type EditorSetup,
} from '@/usecases/workout/loadEditorSetup';

import { useAppContext } from './selectors';
import type { QueryState } from './useStorageQuery';

/** Loads once, unlike `useStorageQuery`: a later commit or failed read must not reset the form. */
export function useEditorSetup({
  workoutId,
  prefill,
  draftId,
  isAboveEditor,
}: EditorRequest): QueryState<EditorSetup> {
  const context = useAppContext();
  const [state, setState] = useState<QueryState<EditorSetup>>({ status: 'loading' });
  useEffect(() => {
    function loadSetup(): void {
      loadEditorSetup(context, { workoutId, prefill, draftId, isAboveEditor }).then(
        (data) => setState({ status: 'ready', data }),
        (error: unknown) => {
          context.services.diagnostics.recordEvent({ operation: 'loadEditorSetup', error });
          setState({ status: 'error', retry: loadSetup });
        },
      );
    }
    loadSetup();
  }, [context, workoutId, prefill, draftId, isAboveEditor]);
  return state;
}
