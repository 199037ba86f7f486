import { endOfDay } from 'date-fns/endOfDay';
import { AppState } from 'react-native';

import type { AppStore } from './appStore';

/** Loads the snapshot now, after each commit, on foreground and at midnight. Returns the cleanup. */
export function synchronizeStore(store: AppStore): () => void {
  const { context, refreshSnapshot } = store.getState();
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshStore(): void {
    const now = context.services.clock.getCurrentTime();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshStore, endOfDay(now).getTime() + 1 - now.getTime());
    void refreshSnapshot();
  }

  refreshStore();
  const unsubscribeStorage = context.storage.subscribe(refreshStore);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') refreshStore();
  });
  return () => {
    clearTimeout(midnightTimer);
    unsubscribeStorage();
    appStateSubscription.remove();
  };
}
