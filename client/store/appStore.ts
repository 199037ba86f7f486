import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppContext } from '@/usecases/appContext';
import {
  loadSnapshot,
  type AppSnapshot,
  type StorageFailure,
} from '@/usecases/lifecycle/loadSnapshot';

export interface AppState {
  context: AppContext;
  /** Null until the first successful load. Replaced after every commit. */
  snapshot: AppSnapshot | null;
  /** The failure of the latest load. The previous snapshot is kept, so open forms stay mounted. */
  failure: StorageFailure | null;
  refreshSnapshot: () => Promise<void>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(context: AppContext): AppStore {
  let latestRequestId = 0;
  return createStore<AppState>((setState) => ({
    context,
    snapshot: null,
    failure: null,
    async refreshSnapshot() {
      const requestId = ++latestRequestId;
      const result = await loadSnapshot(context);
      if (requestId !== latestRequestId) return;
      setState(result.ok ? { snapshot: result.value, failure: null } : { failure: result.error });
    },
  }));
}
