import { useCallback, useState } from 'react';

import { mergeHistoryPage, type HistoryPage } from '@/domain/week/history';
import { loadHistoryPage } from '@/usecases/week/loadHistoryPage';

import { useToday } from './selectors';
import { useStorageQuery, type QueryState } from './useStorageQuery';

/** More rows than any screen displays at once. */
const PAGE_WEEK_COUNT = 16;

interface PagedHistory {
  /** Every week read so far. Null until the first read succeeds. */
  history: HistoryPage | null;
  queryState: QueryState<void>;
  setFirstVisibleIndex: (index: number) => void;
}

/**
 * Reads `initialWeekCount` weeks at the top of the list, and elsewhere three pages from the first
 * visible week, so the cost of a read does not depend on the length of the history. Other weeks keep
 * their rows, which preserves the scroll offset, and are read again when they scroll into view.
 * The caller must remount when the start date of the current week changes.
 */
export function useHistory(initialWeekCount: number): PagedHistory {
  const today = useToday();
  const [history, setHistory] = useState<HistoryPage | null>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const startIndex = Math.max(0, pageIndex - 1) * PAGE_WEEK_COUNT;
  const endIndex = pageIndex === 0 ? initialWeekCount : (pageIndex + 2) * PAGE_WEEK_COUNT;
  const queryState = useStorageQuery(
    useCallback(
      async (context) => {
        const page = await loadHistoryPage(context, today, startIndex, endIndex);
        setHistory((loaded) => mergeHistoryPage(loaded, page));
      },
      [today, startIndex, endIndex],
    ),
  );
  const setFirstVisibleIndex = useCallback(
    (index: number) => setPageIndex(Math.ceil(index / PAGE_WEEK_COUNT)),
    [],
  );
  return { history, queryState, setFirstVisibleIndex };
}
