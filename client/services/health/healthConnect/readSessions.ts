import type { GetChangesResults } from 'react-native-health-connect';

import { createBackfillScope, formatAnchor, parseAnchor } from '../queryScope';
import { withStoreTimeout } from '../storeTimeout';
import { hasErrorCode, type ExerciseSession, type HealthConnectLibrary } from './library';
import { readSessionsSince } from './readSessionsSince';

interface SessionBatch {
  sessions: ExerciseSession[];
  nextAnchor: string;
}

interface SessionChanges {
  upsertedSessions: ExerciseSession[];
  nextToken: string;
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
): Promise<SessionChanges | null> {
  const changes: SessionChanges = { upsertedSessions: [], nextToken: token };
  try {
    let page: GetChangesResults;
    do {
      page = await readChangesPage(library, changes.nextToken);
      if (page.changesTokenExpired) return null;
      for (const { record } of page.upsertionChanges) {
        if (record.recordType === 'ExerciseSession') changes.upsertedSessions.push(record);
      }
      changes.nextToken = page.nextChangesToken;
    } while (page.hasMore);
    return changes;
  } catch (error) {
    // An invalid token has no error code of its own.
    if (hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR') || /token/i.test(String(error)))
      return null;
    throw error;
  }
}

async function readBackfill(library: HealthConnectLibrary, now: Date): Promise<SessionBatch> {
  const scope = createBackfillScope(now);
  // The token comes first, so that it covers a session written during the read.
  const { nextChangesToken } = await readChangesPage(library);
  return {
    sessions: await readSessionsSince(library, scope.historyStartMs, now),
    nextAnchor: formatAnchor(scope, nextChangesToken),
  };
}

export async function readSessions(
  library: HealthConnectLibrary,
  anchor: string | null,
  now: Date,
): Promise<SessionBatch> {
  const scope = parseAnchor(anchor, now);
  const changes = scope.cursor === null ? null : await readChanges(library, scope.cursor);
  if (!changes) return readBackfill(library, now);

  // The library loses the order of upserts and deletions, so the changes only select sessions.
  // Their content, and whether they still exist, come from a read of the store.
  const changedIds = new Set(changes.upsertedSessions.map(({ metadata }) => metadata?.id));
  const earliestStartMs = changes.upsertedSessions
    .map(({ startTime }) => Date.parse(startTime))
    .filter((startMs) => startMs >= scope.historyStartMs)
    .reduce((earliestMs, startMs) => Math.min(earliestMs, startMs), scope.rereadStartMs);
  const sessions = await readSessionsSince(library, earliestStartMs, now);
  return {
    sessions: sessions.filter(
      ({ metadata, startTime }) =>
        changedIds.has(metadata?.id) || Date.parse(startTime) >= scope.rereadStartMs,
    ),
    nextAnchor: formatAnchor(scope, changes.nextToken),
  };
}
