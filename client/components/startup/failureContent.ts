import type { IconName } from '@/components/ui/AppIcon';
import type { StorageFailure } from '@/usecases/lifecycle/storageFailure';

interface FailureContent {
  icon: IconName;
  title: string;
  advice: string;
}

const UNREADABLE_HEADING = {
  icon: 'database-alert-outline',
  title: 'Your data cannot be opened',
} as const;

export const FAILURE_CONTENT: Record<StorageFailure, FailureContent> = {
  'storage-error': {
    icon: 'harddisk',
    title: 'Storage is not available',
    advice:
      'Your phone may be out of space. Free some space or restart your phone, then try again.',
  },
  'key-unavailable': {
    icon: 'lock-outline',
    title: 'Your data is locked for now',
    advice:
      'Your phone did not hand over the key that protects your workouts. Unlock or restart your phone, then try again.',
  },
  'key-store-broken': {
    icon: 'lock-outline',
    title: 'Your data is still locked',
    advice:
      'Your phone has refused the key to your workouts several times. Restart your phone first. If that does not help, you can restore a backup or start again.',
  },
  'newer-schema': {
    icon: 'update',
    title: 'Please update Briskweek',
    advice:
      'Your workouts were saved by a newer version of the app. Install the latest version to open them.',
  },
  'key-missing': {
    ...UNREADABLE_HEADING,
    advice:
      'The key that protects your workouts is not on this phone. This can happen after a move to a new phone.',
  },
  unreadable: {
    ...UNREADABLE_HEADING,
    advice: 'The file that holds your workouts is damaged, or its key does not fit.',
  },
  'empty-file': {
    ...UNREADABLE_HEADING,
    advice: 'The file that held your workouts is now empty. A fault on the phone can cause this.',
  },
  corrupt: {
    icon: 'database-alert-outline',
    title: 'Some of your data is damaged',
    advice:
      'Usually most workouts can still be read. Briskweek can copy them to a new file, and keeps the old one.',
  },
};

/** Appends the advice for a temporary failure to `outcome`, a sentence that names the action. */
export function formatStorageError(outcome: string): string {
  return `${outcome} ${FAILURE_CONTENT['storage-error'].advice}`;
}
