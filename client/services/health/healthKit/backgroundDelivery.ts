import type { UpdateFrequency } from '@kingstinct/react-native-healthkit';

import { createTaskQueue } from '../../taskQueue';
import { withStoreTimeout } from '../storeTimeout';
import type { HealthSource } from '../types';
import { WORKOUT_TYPE, type HealthKitLibrary } from './library';

const FREQUENCY_IMMEDIATE: UpdateFrequency.immediate = 1;

class ObserverError extends Error {
  override name = 'ObserverError';
}

export function createBackgroundDelivery(
  library: HealthKitLibrary,
): Pick<HealthSource, 'subscribeBackground' | 'unsubscribeBackground'> {
  let subscription: { remove(): unknown } | null = null;
  // The native calls run concurrently, so overlapping operations could finish in either order.
  const enqueueTask = createTaskQueue();

  function removeSubscription(): void {
    subscription?.remove();
    subscription = null;
  }

  return {
    subscribeBackground: (onChange) =>
      enqueueTask(async () => {
        // The library holds one callback per type. Removal and configuration both delete it.
        removeSubscription();
        await withStoreTimeout(
          library.configureBackgroundTypes([WORKOUT_TYPE], FREQUENCY_IMMEDIATE),
        );
        subscription = library.subscribeToChanges(
          WORKOUT_TYPE,
          ({ errorMessage }) =>
            void onChange(errorMessage ? new ObserverError(errorMessage) : undefined),
        );
      }),

    unsubscribeBackground: () =>
      enqueueTask(async () => {
        removeSubscription();
        // The first call stops the observers; without the second, iOS still wakes the app.
        await withStoreTimeout(library.clearBackgroundTypes());
        await withStoreTimeout(library.disableAllBackgroundDelivery());
      }),
  };
}
