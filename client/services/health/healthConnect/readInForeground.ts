import type { AppState } from 'react-native';

import { ReadDeferred } from '../types';

export type AppStateSource = Pick<AppState, 'currentState' | 'addEventListener'>;

/**
 * Rejects with `ReadDeferred` unless the app stays in the foreground throughout `startRead`. Without
 * background access, early Android 14 answers a background read with no records instead of an error.
 */
export async function readInForeground<T>(
  appState: AppStateSource,
  startRead: () => Promise<T>,
): Promise<T> {
  let hasLeftForeground = appState.currentState === 'background';

  function assertForeground(): void {
    if (hasLeftForeground) throw new ReadDeferred('BackgroundAccessPermission is not granted');
  }

  assertForeground();
  const subscription = appState.addEventListener('change', (state) => {
    hasLeftForeground ||= state === 'background';
  });
  return startRead().finally(() => {
    subscription.remove();
    assertForeground();
  });
}
