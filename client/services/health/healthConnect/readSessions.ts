import type { GetChangesResults } from 'react-native-health-connect';

import { MS_PER_DAY } from '@/domain/calendar/dates';
import { getRereadStartMs } from '@/domain/import/detailReads';

import {
  createBackfillScope,
  formatAnchor,
  getListStartMs,
  parseAnchor,
  type QueryScope,
} from '../queryScope';
import { withStoreTimeout } from '../storeTimeout';
import type { DetailReader, QueryOptions, WorkoutQueryResult } from '../types';
import { hasErrorCode, type HealthConnectLibrary } from './library';
import { readSessionsSince, type SessionRange } from './readSessionsSince';
import { getEarliestStartMs } from './sessionTime';

type SessionListing = SessionRange &
  Omit<WorkoutQueryResult, keyof DetailReader | 'records' | 'malformedCount'>;

interface SessionChanges {
  startMsByUpsertedId: Map<string, number>;
  deletedIds: Set<string>;
  nextToken: string;
}

/** The history that is readable without the history permission. */
const DEFAULT_HISTORY_MS = 30 * MS_PER_DAY;

/** The library never reports the history permission, so only an older session proves that access. */
function getCoveredStartMs({ sessions }: SessionRange, listStartMs: number, now: Date): number {
  return Math.min(getEarliestStartMs(sessions, listStartMs), now.getTime() - DEFAULT_HISTORY_MS);
}

/** Without `changesToken`, the library creates one at the present time. */
function readChangesPage(
  library: HealthConnectLibrary,
  changesToken?: string,
): Promise<GetChangesResults> {
  return withStoreTimeout(library.getChanges({ recordTypes: ['ExerciseSession'], changesToken }));
}

/** Returns null when `token` is expired or invalid. */
async function readChanges(
  library: HealthConnectLibrary,
  token: string,
  options: QueryOptions,
): Promise<SessionChanges | null> {
  const changes: SessionChanges = {
    startMsByUpsertedId: new Map(),
    deletedIds: new Set(),
    nextToken: token,
  };
  try {
    let page: GetChangesResults;
    do {
      page = await readChangesPage(library, changes.nextToken);
      if (page.changesTokenExpired) return null;
      for (const { record } of page.upsertionChanges) {
        if (record.recordType === 'ExerciseSession' && record.metadata?.id) {
          changes.startMsByUpsertedId.set(record.metadata.id, Date.parse(record.startTime));
        }
      }
      for (const { recordId } of page.deletionChanges) changes.deletedIds.add(recordId);
      changes.nextToken = page.nextChangesToken;
    } while (page.hasMore);
    return changes;
  } catch (error) {
    // An invalid token has no error code of its own.
    if (!hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR') && !/token/i.test(String(error))) {
      throw error;
    }
    options.onRecoveredError?.('readChanges', error);
    return null;
  }
}

/** A token expires after 30 days, and the last import can be older than the start of a backfill. */
function getBackfillStartMs(scope: QueryScope, now: Date, { lastImportAt }: QueryOptions): number {
  const startMs = Math.min(
    createBackfillScope(now).historyStartMs,
    getRereadStartMs(new Date(lastImportAt ?? now)),
  );
  return Math.max(startMs, scope.historyStartMs);
}

async function readBackfill(
  library: HealthConnectLibrary,
  scope: QueryScope,
  now: Date,
  options: QueryOptions,
): Promise<SessionListing> {
  const listStartMs = getBackfillStartMs(scope, now, options);
  // The token comes first, so that it covers a session written during the read.
  const { nextChangesToken } = await readChangesPage(library);
  const range = await readSessionsSince(library, listStartMs, now);
  return {
    ...range,
    changedIds: new Set(),
    deletedIds: new Set(),
    isBackfill: true,
    coveredStartMs: getCoveredStartMs(range, listStartMs, now),
    nextAnchor: formatAnchor(scope, nextChangesToken),
  };
}

export async function readSessions(
  library: HealthConnectLibrary,
  anchor: string | null,
  now: Date,
  options: QueryOptions,
): Promise<SessionListing> {
  const scope = parseAnchor(anchor, now);
  const changes = scope.cursor === null ? null : await readChanges(library, scope.cursor, options);
  if (!changes) return readBackfill(library, scope, now, options);

  // The library loses the order of upserts and deletions, so the changes only select sessions.
  // Their content, and whether they still exist, come from a read of the store.
  const { startMsByUpsertedId, deletedIds, nextToken } = changes;
  const listStartMs = getListStartMs(now, options, deletedIds.size);
  const earliestStartMs = [...startMsByUpsertedId.values()]
    .filter((startMs) => startMs >= scope.historyStartMs)
    .reduce((earliestMs, startMs) => Math.min(earliestMs, startMs), listStartMs);
  const range = await readSessionsSince(library, earliestStartMs, now);
  const { sessions, invalidCount } = range;
  const existingIds = new Set(sessions.map(({ metadata }) => metadata?.id));
  return {
    sessions: sessions.filter(
      ({ metadata, startTime }) =>
        startMsByUpsertedId.has(metadata?.id ?? '') || Date.parse(startTime) >= listStartMs,
    ),
    invalidCount,
    changedIds: new Set(startMsByUpsertedId.keys()),
    deletedIds: new Set([...deletedIds].filter((id) => !existingIds.has(id))),
    isBackfill: false,
    coveredStartMs: getCoveredStartMs(range, listStartMs, now),
    nextAnchor: formatAnchor(scope, nextToken),
  };
}
