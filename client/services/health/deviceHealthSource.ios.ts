import * as healthKit from '@kingstinct/react-native-healthkit';

import type { Clock } from '../clock/types';
import { createHealthKitSource } from './healthKit/healthKitSource';
import type { HealthSource } from './types';

export function createDeviceHealthSource(clock: Clock): HealthSource {
  return createHealthKitSource(healthKit, clock);
}
