import { AppState } from 'react-native';

import { addCalendarDays, getDeviceDate, parseDeviceTime } from '@/domain/calendar/dates';
import { refreshDeviceTimeZone } from '@/domain/calendar/timeZone';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { offerNotifications } from '@/usecases/import/notificationChoice';

import type { AppStore } from './appStore';

type ForegroundTrigger = 'launch' | 'foreground';

/**
 * Loads the snapshot now, after each commit, on foreground and at midnight. Imports now and on
 * foreground. Returns the cleanup.
 */
export function synchronizeStore(store: AppStore): () => void {
  const { context, refreshSnapshot } = store.getState();
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  /**
   * The import waits for a loaded snapshot, so that its queries do not delay Home, and so that it
   * follows the retry that opens the storage after a locked keychain.
   */
  let pendingTrigger: ForegroundTrigger | null = 'launch';

  function refreshStore(): void {
    // The first call needs it too: a background launch can precede the mount by days.
    refreshDeviceTimeZone();
    const now = context.services.clock.getCurrentTime();
    const midnight = parseDeviceTime(`${addCalendarDays(getDeviceDate(now), 1)}T00:00`);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshStore, midnight.getTime() - now.getTime());
    void refreshSnapshot();
  }

  async function runImport(trigger: ForegroundTrigger): Promise<void> {
    pendingTrigger = null;
    if (!store.getState().snapshot?.settings.healthImport) return;
    const failure = await importWorkouts(context, trigger);
    // Health access can have been granted in the system settings, after a refusal in the app.
    if (!failure && AppState.currentState !== 'background') await offerNotifications(context);
  }

  const unsubscribeStore = store.subscribe(({ snapshot, failure }, previousState) => {
    const hasLoaded = !failure && snapshot !== previousState.snapshot;
    if (pendingTrigger && hasLoaded) void runImport(pendingTrigger);
  });
  const unsubscribeStorage = context.storage.subscribe(refreshSnapshot);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    pendingTrigger = 'foreground';
    refreshStore();
  });
  refreshStore();
  return () => {
    clearTimeout(midnightTimer);
    unsubscribeStore();
    unsubscribeStorage();
    appStateSubscription.remove();
  };
}
