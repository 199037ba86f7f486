import type { AuthorizationRequestStatus } from '@kingstinct/react-native-healthkit';

import { withStoreTimeout } from '../storeTimeout';
import { PermissionDenied, type HealthAccess } from '../types';
import {
  ACTIVE_ENERGY_TYPE,
  HEART_RATE_TYPE,
  WORKOUT_TYPE,
  type HealthKitLibrary,
} from './library';

const READ_REQUEST = { toRead: [WORKOUT_TYPE, HEART_RATE_TYPE, ACTIVE_ENERGY_TYPE] } as const;
const STATUS_NOT_REQUESTED: AuthorizationRequestStatus.shouldRequest = 1;
const STATUS_REQUESTED: AuthorizationRequestStatus.unnecessary = 2;

export async function requestReadAccess(library: HealthKitLibrary): Promise<HealthAccess> {
  // Resolves true after a refusal too.
  await library.requestAuthorization(READ_REQUEST);
  return 'unknown';
}

/** Must precede every query: the library can crash on a type that was never requested. */
export async function assertAccessRequested(library: HealthKitLibrary): Promise<void> {
  const status = await withStoreTimeout(library.getRequestStatusForAuthorization(READ_REQUEST));
  if (status === STATUS_NOT_REQUESTED) {
    throw new PermissionDenied('HealthKit read authorization has not been requested');
  }
  if (status !== STATUS_REQUESTED) {
    throw new Error(`HealthKit authorization request status is ${status}`);
  }
}
