import type { HealthSource } from './types';
import type { Clock } from '../clock/types';

/** Implemented by deviceHealthSource.ios.ts and deviceHealthSource.android.ts. */
export function createDeviceHealthSource(clock: Clock): HealthSource;
