import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppContext } from '@/usecases/appContext';
import { createKeyFailureTracker } from '@/usecases/lifecycle/keyFailureTracker';
import { loadSnapshot, type AppSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import type { RecoveryResult } from '@/usecases/lifecycle/recoverData';
import type { StorageFailure } from '@/usecases/lifecycle/storageFailure';

export interface AppState {
  context: AppContext;
  /** Null until the first successful load. Replaced after every commit. */
  snapshot: AppSnapshot | null;
  /** The failure of the latest load. The previous snapshot is kept, so open forms stay mounted. */
  failure: StorageFailure | null;
  /** Can be true without a `failure`, when the corrupt page holds nothing of the snapshot. */
  isStorageCorrupt: boolean;
  /** Set from the end of a recovery until the user has read it. */
  recoveryResult: RecoveryResult | null;
  setRecoveryResult: (result: RecoveryResult | null) => void;
  refreshSnapshot: () => Promise<void>;
  /** Resolves when the load that the latest commit started has ended. */
  waitForSnapshot: () => Promise<void>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(context: AppContext): AppStore {
  const trackKeyFailure = createKeyFailureTracker(context);
  let latestRequestId = 0;
  let latestRefresh = Promise.resolve();

  async function applySnapshot(requestId: number): Promise<void> {
    const result = await loadSnapshot(context);
    const failure = await trackKeyFailure(result.ok ? null : result.error);
    if (requestId !== latestRequestId) return;
    store.setState({
      ...(result.ok && { snapshot: result.value }),
      failure,
      isStorageCorrupt: context.storage.isCorrupt(),
    });
  }

  const store = createStore<AppState>((setState) => ({
    context,
    snapshot: null,
    failure: null,
    isStorageCorrupt: false,
    recoveryResult: null,
    setRecoveryResult: (recoveryResult) => setState({ recoveryResult }),
    refreshSnapshot: () => (latestRefresh = applySnapshot(++latestRequestId)),
    waitForSnapshot: () => latestRefresh,
  }));
  return store;
}
