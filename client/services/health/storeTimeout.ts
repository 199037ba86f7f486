import { withTimeout } from '../timeout';

/** Below the 25 seconds that a HealthKit background delivery lasts. */
export const STORE_TIMEOUT_MS = 20_000;

export function withStoreTimeout<T>(storeCall: Promise<T>): Promise<T> {
  return withTimeout(storeCall, STORE_TIMEOUT_MS);
}
