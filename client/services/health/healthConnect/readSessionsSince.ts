import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar/dates';

import { hasErrorCode, type ExerciseSession, type HealthConnectLibrary } from './library';
import { readAllPages } from './readAllPages';

export interface SessionRange {
  sessions: ExerciseSession[];
  /** The number of omitted minutes, each of which holds a session that fails validation. */
  invalidCount: number;
}

/** Bounds the use of the read quota. One invalid session causes about 21 failed reads. */
const MAX_FAILED_READ_COUNT = 200;
/** Future sessions are listed so that diagnostics count them: they indicate a wrong clock. */
const FUTURE_RANGE_MS = 365 * MS_PER_DAY;

/**
 * Returns the sessions that began at or after `sinceMs`. Health Connect rejects a whole read when one
 * stored record fails validation, so a rejected range is bisected down to that record's minute.
 */
export async function readSessionsSince(
  library: HealthConnectLibrary,
  sinceMs: number,
  now: Date,
): Promise<SessionRange> {
  let failedReadCount = 0;
  let invalidCount = 0;

  async function readRange(startMs: number, endMs: number): Promise<ExerciseSession[]> {
    try {
      return await readAllPages(library, 'ExerciseSession', { startMs, endMs });
    } catch (error) {
      failedReadCount += 1;
      const isInvalidRecord = hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR');
      if (!isInvalidRecord || failedReadCount > MAX_FAILED_READ_COUNT) throw error;
      if (endMs - startMs <= MS_PER_MINUTE) {
        invalidCount += 1;
        return [];
      }
      const middleMs = Math.floor((startMs + endMs) / 2);
      return [...(await readRange(startMs, middleMs)), ...(await readRange(middleMs, endMs))];
    }
  }

  const sessions = await readRange(sinceMs, now.getTime() + FUTURE_RANGE_MS);
  return { sessions, invalidCount };
}
