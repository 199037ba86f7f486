import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { AppContext } from '@/usecases/appContext';

import { useAppContext } from './selectors';

type QueryFunction<T> = (context: AppContext) => Promise<T>;

export type QueryState<T> =
  { status: 'loading' } | { status: 'error'; retry: () => void } | { status: 'ready'; data: T };

/**
 * Runs `query` when the screen gains focus and after each commit while it has focus. `query` must
 * be referentially stable; a new function returns the state to 'loading'.
 */
export function useStorageQuery<T>(query: QueryFunction<T>): QueryState<T> {
  const context = useAppContext();
  const [result, setResult] = useState<{ query: QueryFunction<T>; state: QueryState<T> }>();

  useFocusEffect(
    useCallback(() => {
      let latestRequestId = 0;
      async function runQuery(): Promise<void> {
        const requestId = ++latestRequestId;
        const state = await query(context).then(
          (data): QueryState<T> => ({ status: 'ready', data }),
          (error: unknown): QueryState<T> => {
            context.services.diagnostics.recordEvent({ operation: 'readStorage', error });
            return { status: 'error', retry: runQuery };
          },
        );
        if (requestId === latestRequestId) setResult({ query, state });
      }
      void runQuery();
      const unsubscribe = context.storage.subscribe(runQuery);
      return () => {
        latestRequestId++;
        unsubscribe();
      };
    }, [context, query]),
  );

  return result?.query === query ? result.state : { status: 'loading' };
}
