import type { SdkAvailabilityStatus } from 'react-native-health-connect';

import { withStoreTimeout } from '../storeTimeout';
import { StoreUnavailable, type HealthAvailability } from '../types';
import type { HealthConnectLibrary } from './library';

type SdkStatus = typeof SdkAvailabilityStatus;

const STATUS_UPDATE_REQUIRED: SdkStatus['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'] = 2;
const STATUS_AVAILABLE: SdkStatus['SDK_AVAILABLE'] = 3;

export async function getAvailability(library: HealthConnectLibrary): Promise<HealthAvailability> {
  const status = await withStoreTimeout(library.getSdkStatus());
  if (status === STATUS_AVAILABLE) return 'available';
  return status === STATUS_UPDATE_REQUIRED ? 'update-required' : 'unavailable';
}

/** Must precede every other call of a process. Its error code does not identify a missing store. */
export async function initializeClient(library: HealthConnectLibrary): Promise<void> {
  try {
    await withStoreTimeout(library.initialize());
  } catch (error) {
    const availability = await getAvailability(library);
    throw availability === 'available' ? error : new StoreUnavailable(availability, error);
  }
}
