import { useCallback, useState } from 'react';

import { mergeHistoryPage, type HistoryPage } from '@/domain/week/history';
import { loadHistoryPage } from '@/usecases/week/loadHistoryPage';

import { useToday } from './selectors';
import { useStorageQuery, type QueryState } from './useStorageQuery';

/** More rows than a phone displays below the chart. Displaying the last one reads the next page. */
export const INITIAL_WEEK_COUNT = 5;
/** More rows than any screen displays at once. */
const PAGE_WEEK_COUNT = 16;

interface PagedHistory {
  /** Every week read so far. Null until the first read succeeds. */
  history: HistoryPage | null;
  queryState: QueryState<void>;
  setLastVisibleIndex: (index: number) => void;
}

/**
 * Reads `INITIAL_WEEK_COUNT` weeks at the top of the list, and elsewhere three pages around the last
 * visible week, so the cost of a read does not depend on the length of the history. Other weeks keep
 * their rows, which preserves the scroll offset, and are read again when they scroll into view.
 * The caller must remount when the start date of the current week changes.
 */
export function useHistory(): PagedHistory {
  const today = useToday();
  const [history, setHistory] = useState<HistoryPage | null>(null);
  const [pageIndex, setPageIndex] = useState<number | null>(null);
  const startIndex = Math.max(0, (pageIndex ?? 0) - 1) * PAGE_WEEK_COUNT;
  const endIndex = pageIndex === null ? INITIAL_WEEK_COUNT : (pageIndex + 2) * PAGE_WEEK_COUNT;
  const queryState = useStorageQuery(
    useCallback(
      async (context) => {
        const page = await loadHistoryPage(context, today, startIndex, endIndex);
        setHistory((loaded) => mergeHistoryPage(loaded, page));
      },
      [today, startIndex, endIndex],
    ),
  );
  const setLastVisibleIndex = useCallback(
    (index: number) =>
      setPageIndex(index < INITIAL_WEEK_COUNT - 1 ? null : Math.floor(index / PAGE_WEEK_COUNT)),
    [],
  );
  return { history, queryState, setLastVisibleIndex };
}
