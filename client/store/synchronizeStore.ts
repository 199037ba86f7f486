import { AppState } from 'react-native';

import { addCalendarDays, getDeviceDate, parseDeviceTime } from '@/domain/calendar/dates';
import { refreshDeviceTimeZone } from '@/domain/calendar/timeZone';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import type { AppStore } from './appStore';

/**
 * Loads the snapshot now, after each commit, on foreground and at midnight. Imports now and on
 * foreground. Returns the cleanup.
 */
export function synchronizeStore(store: AppStore): () => void {
  const { context, refreshSnapshot } = store.getState();
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshStore(): Promise<void> {
    const now = context.services.clock.getCurrentTime();
    const midnight = parseDeviceTime(`${addCalendarDays(getDeviceDate(now), 1)}T00:00`);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshStore, midnight.getTime() - now.getTime());
    return refreshSnapshot();
  }

  /** The snapshot loads first, so that the import's queries do not delay Home. */
  async function refreshAndImport(): Promise<void> {
    await refreshStore();
    await importWorkouts(context);
  }

  void refreshAndImport();
  const unsubscribeStorage = context.storage.subscribe(refreshStore);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    refreshDeviceTimeZone();
    void refreshAndImport();
  });
  return () => {
    clearTimeout(midnightTimer);
    unsubscribeStorage();
    appStateSubscription.remove();
  };
}
