import { AppState } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import type { Clock } from '../clock/types';
import { createHealthConnectSource } from './healthConnect/healthConnectSource';
import type { HealthSource } from './types';

export function createDeviceHealthSource(clock: Clock): HealthSource {
  return createHealthConnectSource(healthConnect, clock, AppState);
}
