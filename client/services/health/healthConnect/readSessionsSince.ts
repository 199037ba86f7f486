import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar/dates';

import { hasErrorCode, type ExerciseSession, type HealthConnectLibrary } from './library';
import { readAllPages } from './readAllPages';

/** Bounds the use of the read quota. One invalid session in 12 weeks causes 18 failed reads. */
const MAX_FAILED_READ_COUNT = 200;

/**
 * Returns the sessions that began at or after `sinceMs`. Health Connect rejects a whole read when one
 * stored record fails validation, so a rejected range is bisected down to that record's minute.
 */
export function readSessionsSince(
  library: HealthConnectLibrary,
  sinceMs: number,
  now: Date,
): Promise<ExerciseSession[]> {
  let failedReadCount = 0;

  async function readRange(startMs: number, endMs: number): Promise<ExerciseSession[]> {
    try {
      return await readAllPages(library, 'ExerciseSession', { startMs, endMs });
    } catch (error) {
      failedReadCount += 1;
      const isInvalidRecord = hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR');
      if (!isInvalidRecord || failedReadCount > MAX_FAILED_READ_COUNT) throw error;
      if (endMs - startMs <= MS_PER_MINUTE) return [];
      const middleMs = Math.floor((startMs + endMs) / 2);
      return [...(await readRange(startMs, middleMs)), ...(await readRange(middleMs, endMs))];
    }
  }

  // The extra day admits a watch whose clock is ahead.
  return readRange(sinceMs, now.getTime() + MS_PER_DAY);
}
