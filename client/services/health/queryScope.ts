import { MS_PER_WEEK } from '@/domain/calendar/weeks';
import { getRereadStartMs } from '@/domain/import/detailReads';

import { BACKFILL_WEEK_COUNT, type QueryOptions } from './types';

/** The part of the store that one query reads. */
export interface QueryScope {
  /** The store's own anchor or changes token. Null selects a backfill. */
  cursor: string | null;
  /**
   * Workouts that began earlier are not read. It is stored in the anchor: a moving limit would lose
   * workouts after a long absence, and without one a watch app could add years of history as new.
   */
  historyStartMs: number;
}

export function createBackfillScope(now: Date): QueryScope {
  return { cursor: null, historyStartMs: now.getTime() - BACKFILL_WEEK_COUNT * MS_PER_WEEK };
}

/** Workouts that began at or after the result are listed even when unchanged. */
export function getListStartMs(
  now: Date,
  { isReconciliation }: QueryOptions,
  deletionCount: number,
): number {
  return isReconciliation || deletionCount > 0
    ? createBackfillScope(now).historyStartMs
    : getRereadStartMs(now);
}

export function formatAnchor(scope: QueryScope, cursor: string): string {
  return `${scope.historyStartMs}:${cursor}`;
}

/** Returns a backfill scope unless `anchor` is a result of `formatAnchor`. */
export function parseAnchor(anchor: string | null, now: Date): QueryScope {
  const backfillScope = createBackfillScope(now);
  const [, historyStartText, cursor] = /^(\d+):(.+)$/s.exec(anchor ?? '') ?? [];
  if (cursor === undefined) return backfillScope;
  // The minimum corrects an anchor that was written while the device clock was ahead.
  const historyStartMs = Math.min(Number(historyStartText), backfillScope.historyStartMs);
  return { cursor, historyStartMs };
}
