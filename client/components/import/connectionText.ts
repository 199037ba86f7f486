import type { ConnectOutcome } from '@/usecases/import/connectHealthSource';

type ConnectFailure = Exclude<ConnectOutcome, 'connected'> | 'error';

/** `storeName` is `healthSource.displayName`. */
export function getConnectFailureMessage(failure: ConnectFailure, storeName: string): string {
  return {
    denied: `Briskweek is not allowed to read your workouts from ${storeName}. You can still add them by hand.`,
    unavailable: `${storeName} is not available on this phone. You can still add workouts by hand.`,
    'update-required': `Install or update ${storeName} in your phone’s app store, then try again.`,
    error: `Briskweek could not connect to ${storeName} just now. Please try again.`,
  }[failure];
}
