import { SILENCE_DAY_COUNT } from '@/usecases/import/healthAccess';
import type { ImportFailure } from '@/usecases/import/importQueue';

/** Why no workout can arrive until the user acts. 'unconfirmed' is a denial that may not be one. */
export type AccessProblem = 'denied' | 'unavailable' | 'update-required' | 'unconfirmed';

/** 'error' is a failed attempt to connect. */
export type AccessCondition = AccessProblem | 'silent' | 'foreground-only' | 'error';

const CHECK_ACCESS_TEXT = 'If you expected some, check that Briskweek is allowed to read them.';

/** `storeName` is `healthSource.displayName`. */
export function getAccessMessage(condition: AccessCondition, storeName: string): string {
  return {
    denied: `Briskweek is not allowed to read your workouts from ${storeName}. You can still add them by hand.`,
    unavailable: `${storeName} is not available on this phone. You can still add workouts by hand.`,
    'update-required': `Install or update ${storeName} to import your workouts.`,
    unconfirmed: `No workouts have arrived from ${storeName} yet. ${CHECK_ACCESS_TEXT}`,
    silent: `No workouts have arrived from ${storeName} in the last ${SILENCE_DAY_COUNT} days. ${CHECK_ACCESS_TEXT}`,
    'foreground-only': `Workouts arrive when you open Briskweek. To get them sooner, allow background access in ${storeName}, if your phone offers it.`,
    error: `Briskweek could not connect to ${storeName} just now. Please try again.`,
  }[condition];
}

export function getCheckResultMessage(failure: ImportFailure | null, storeName: string): string {
  switch (failure) {
    case null:
      return 'Check finished';
    case 'denied':
      return 'Checks will start again when you allow access.';
    case 'unavailable':
    case 'update-required':
      return `Checks will start again when ${storeName} is ready.`;
    case 'deferred':
    case 'query-error':
      return 'The latest check did not finish. Nothing is lost, and Briskweek will try again.';
    case 'storage-error':
      return 'The latest check could not be saved. Your phone may be short of space. Briskweek will try again.';
  }
}
