import { AppState } from 'react-native';

import { addCalendarDays, getDeviceDate, parseDeviceTime } from '@/domain/calendar/dates';
import { refreshDeviceTimeZone } from '@/domain/calendar/timeZone';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { offerNotifications } from '@/usecases/import/notificationChoice';

import type { AppStore } from './appStore';

type ForegroundTrigger = 'launch' | 'foreground';

/** Applies in a browser. React Native ignores it, and runs the callback once its queue is empty. */
const LAUNCH_IDLE_TIMEOUT_MS = 2000;

/**
 * Loads the snapshot now, after each commit, on foreground and at midnight. Imports after the
 * first load and on foreground. Returns the cleanup.
 */
export function synchronizeStore(store: AppStore): () => void {
  const { context, refreshSnapshot } = store.getState();
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  let idleHandle: number | undefined;
  /**
   * The import waits for a loaded snapshot, so that its queries do not delay Home, and so that it
   * follows the retry that opens the storage after a locked keychain.
   */
  let pendingTrigger: ForegroundTrigger | null = 'launch';

  /** Reads the time zone, schedules the refresh at midnight, and returns today's date. */
  function refreshCalendar(): string {
    refreshDeviceTimeZone();
    const now = context.services.clock.getCurrentTime();
    const today = getDeviceDate(now);
    const midnight = parseDeviceTime(`${addCalendarDays(today, 1)}T00:00`);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshStore, midnight.getTime() - now.getTime());
    return today;
  }

  function refreshStore(): void {
    refreshCalendar();
    void refreshSnapshot();
  }

  async function runImport(trigger: ForegroundTrigger): Promise<void> {
    if (!store.getState().snapshot?.settings.healthImport) return;
    const failure = await importWorkouts(context, trigger);
    // Health access can have been granted in the system settings, after a refusal in the app.
    if (!failure && AppState.currentState !== 'background') await offerNotifications(context);
  }

  /**
   * Runs after the first render, because the first use of `Intl` is slow. The time zone of `Date` is
   * stale only when a background launch has preceded the mount.
   */
  function completeLaunch(): void {
    if (refreshCalendar() !== store.getState().snapshot?.today) void refreshSnapshot();
    void runImport('launch');
  }

  const unsubscribeStore = store.subscribe(({ snapshot, failure }, previousState) => {
    if (!pendingTrigger || failure || snapshot === previousState.snapshot) return;
    if (pendingTrigger === 'foreground') void runImport(pendingTrigger);
    else idleHandle = requestIdleCallback(completeLaunch, { timeout: LAUNCH_IDLE_TIMEOUT_MS });
    pendingTrigger = null;
  });
  const unsubscribeStorage = context.storage.subscribe(refreshSnapshot);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    pendingTrigger = 'foreground';
    refreshStore();
  });
  void refreshSnapshot();
  return () => {
    if (idleHandle !== undefined) cancelIdleCallback(idleHandle);
    clearTimeout(midnightTimer);
    unsubscribeStore();
    unsubscribeStorage();
    appStateSubscription.remove();
  };
}
