import { useEffect, useMemo, useState } from 'react';

import {
  createPrefetchedSetup,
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
  const request = useMemo(
    () => ({ workoutId, prefill, draftId, isAboveEditor }),
    [workoutId, prefill, draftId, isAboveEditor],
  );
  const [prefetchResult] = useState(() => ({
    request,
    data: createPrefetchedSetup(context, request),
  }));
  const [state, setState] = useState<QueryState<EditorSetup>>(
    prefetchResult.data ? { status: 'ready', data: prefetchResult.data } : { status: 'loading' },
  );
  useEffect(() => {
    function loadSetup(): void {
      loadEditorSetup(context, request).then(
        (data) => setState({ status: 'ready', data }),
        (error: unknown) => {
          context.services.diagnostics.recordEvent({ operation: 'loadEditorSetup', error });
          setState({ status: 'error', retry: loadSetup });
        },
      );
    }
    if (!prefetchResult.data || prefetchResult.request !== request) loadSetup();
  }, [context, request, prefetchResult]);
  return state;
}
