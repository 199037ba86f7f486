import type { SdkAvailabilityStatus } from 'react-native-health-connect';

import type { Clock } from '../../clock/types';
import { collectRecords } from '../collectRecords';
import { withStoreTimeout } from '../storeTimeout';
import type { HealthSource } from '../types';
import { hasErrorCode, type HealthConnectLibrary } from './library';
import { mapSession } from './mapSession';
import { getReadableTypes, requestReadAccess, requireReadAccess } from './permissions';
import { canReadDetails, readSessionDetails } from './readSessionDetails';
import { readSessions } from './readSessions';

type SdkStatus = typeof SdkAvailabilityStatus;

const STATUS_UPDATE_REQUIRED: SdkStatus['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'] = 2;
const STATUS_AVAILABLE: SdkStatus['SDK_AVAILABLE'] = 3;

export function createHealthConnectSource(
  library: HealthConnectLibrary,
  clock: Clock,
): HealthSource {
  return {
    displayName: 'Health Connect',
    reportsDenial: true,

    async getAvailability() {
      const status = await withStoreTimeout(library.getSdkStatus());
      if (status === STATUS_AVAILABLE) return 'available';
      return status === STATUS_UPDATE_REQUIRED ? 'update-required' : 'unavailable';
    },

    async requestPermission() {
      await withStoreTimeout(library.initialize());
      return requestReadAccess(library);
    },

    async hasBackgroundAccess() {
      await withStoreTimeout(library.initialize());
      return (await getReadableTypes(library)).has('BackgroundAccessPermission');
    },

    async queryWorkouts(anchor, onProgress) {
      await withStoreTimeout(library.initialize());
      const readableTypes = await requireReadAccess(library);
      try {
        const { sessions, nextAnchor } = await readSessions(
          library,
          anchor,
          clock.getCurrentTime(),
        );
        const records = await collectRecords(sessions, {
          mapWorkout: mapSession,
          readDetails: (session) => readSessionDetails({ library, readableTypes, session }),
          now: clock.getCurrentTime(),
          // Without detail reads all records convert in one task; reports would only add renders.
          onProgress: canReadDetails(readableTypes) ? onProgress : undefined,
        });
        return { records, nextAnchor };
      } catch (error) {
        // A background read without the background permission has the same code as a revocation.
        if (hasErrorCode(error, 'PERMISSION_ERROR')) await requireReadAccess(library);
        throw error;
      }
    },

    // Health Connect has no observer API; the periodic task polls it.
    subscribeBackground: async () => {},
    unsubscribeBackground: async () => {},
  };
}
