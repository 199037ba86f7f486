import type { AppContext } from '@/usecases/appContext';

import type { StorageFailure } from './storageFailure';

/** Android's Keystore throws the same errors for temporary and for permanent faults. */
const BROKEN_KEY_STORE_LAUNCH_COUNT = 3;

/** Takes the failure of a snapshot load, or null, and returns the failure to display. */
type KeyFailureTracker = (failure: StorageFailure | null) => Promise<StorageFailure | null>;

/** Create one tracker per foreground launch. Retries within that launch count once. */
export function createKeyFailureTracker({ services }: AppContext): KeyFailureTracker {
  const { keyStore, diagnostics } = services;
  let failedLaunchCount: Promise<number> | undefined;
  let hasKeyStoreAnswered = false;

  async function updateLaunchCount(hasFailed: boolean): Promise<number> {
    try {
      const storedCount = await keyStore.readFailedLaunchCount();
      const launchCount = hasFailed ? storedCount + 1 : 0;
      if (launchCount !== storedCount) await keyStore.writeFailedLaunchCount(launchCount);
      return launchCount;
    } catch (error) {
      diagnostics.recordEvent({ operation: 'updateLaunchCount', trigger: 'launch', error });
      return 0;
    }
  }

  return async (failure) => {
    if (failure === 'key-unavailable') {
      failedLaunchCount ??= updateLaunchCount(true);
      const isBroken = (await failedLaunchCount) >= BROKEN_KEY_STORE_LAUNCH_COUNT;
      return isBroken ? 'key-store-broken' : failure;
    }
    if (!hasKeyStoreAnswered) failedLaunchCount = updateLaunchCount(false);
    hasKeyStoreAnswered = true;
    return failure;
  };
}
