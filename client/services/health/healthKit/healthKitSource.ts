import type { Clock } from '../../clock/types';
import type { HealthSource } from '../types';
import { assertAccessRequested, requestReadAccess } from './authorization';
import { createBackgroundDelivery } from './backgroundDelivery';
import type { HealthKitLibrary } from './library';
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

    async queryWorkouts(anchor, options = {}) {
      await assertAccessRequested(library);
      return {
        ...(await readWorkouts(library, anchor, clock.getCurrentTime(), options)),
        readHeartRate: (record) => readHeartRate(library, record),
      };
    },

    ...createBackgroundDelivery(library),
  };
}
