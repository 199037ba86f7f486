import { withStoreTimeout } from '../storeTimeout';
import { ReadDeferred } from '../types';

/** `errorDatabaseInaccessible`. The library's errors have a message but no code. */
const LOCKED_STORE_PATTERN = /\bCode=6\b/;
export const LOCKED_RETRY_COUNT = 3;
export const LOCKED_RETRY_DELAY_MS = 1_000;

/** HealthKit stays locked briefly after the phone unlocks. The library retries only statistics. */
export async function runQuery<T>(startQuery: () => Promise<T>): Promise<T> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await withStoreTimeout(startQuery());
    } catch (error) {
      if (!LOCKED_STORE_PATTERN.test(String(error))) throw error;
      if (retryCount === LOCKED_RETRY_COUNT) {
        throw new ReadDeferred(`HealthKit is locked after retryCount=${retryCount}`, {
          cause: error,
        });
      }
      await new Promise((resolve) => setTimeout(resolve, LOCKED_RETRY_DELAY_MS));
    }
  }
}
