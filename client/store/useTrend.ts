import { useCallback, useState } from 'react';

import type { Trend, TrendRange } from '@/domain/week/trend';
import type { AppContext } from '@/usecases/appContext';
import { loadTrend } from '@/usecases/week/loadTrend';

import { useToday } from './selectors';
import { useStorageQuery, type QueryState } from './useStorageQuery';

/** `trend` keeps the previous range while the next is read, so that the list below does not move. */
export function useTrend(range: TrendRange): { trend: Trend | null; queryState: QueryState<void> } {
  const today = useToday();
  const [trend, setTrend] = useState<Trend | null>(null);
  const queryState = useStorageQuery(
    useCallback(
      async (context: AppContext) => setTrend(await loadTrend(context, today, range)),
      [today, range],
    ),
  );
  return { trend, queryState };
}
