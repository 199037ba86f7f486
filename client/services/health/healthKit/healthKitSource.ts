import type { Clock } from '../../clock/types';
import { collectRecords } from '../collectRecords';
import type { HealthSource } from '../types';
import { assertAccessRequested, requestReadAccess } from './authorization';
import { createBackgroundDelivery } from './backgroundDelivery';
import type { HealthKitLibrary } from './library';
import { mapWorkout } from './mapWorkout';
import { readHeartRate } from './readHeartRate';
import { readWorkouts } from './readWorkouts';

export function createHealthKitSource(library: HealthKitLibrary, clock: Clock): HealthSource {
  return {
    displayName: 'Apple Health',
    reportsDenial: false,
    getAvailability: async () => (library.isHealthDataAvailable() ? 'available' : 'unavailable'),
    requestPermission: () => requestReadAccess(library),
    // HealthKit has no separate permission for background reads.
    hasBackgroundAccess: async () => true,

    async queryWorkouts(anchor, onProgress) {
      await assertAccessRequested(library);
      const { proxies, nextAnchor } = await readWorkouts(library, anchor, clock.getCurrentTime());
      try {
        const workoutsByUuid = new Map(proxies.map((proxy) => [proxy.uuid, proxy]));
        const records = await collectRecords([...workoutsByUuid.values()], {
          mapWorkout,
          readDetails: async (workout) => ({
            heartRateSamples: await readHeartRate(library, workout),
          }),
          now: clock.getCurrentTime(),
          onProgress,
        });
        return { records, nextAnchor };
      } finally {
        for (const proxy of proxies) proxy.dispose();
      }
    },

    ...createBackgroundDelivery(library),
  };
}
