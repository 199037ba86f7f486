import type { WorkoutSampleTyped } from '@kingstinct/react-native-healthkit';

import { formatStartAtOffset } from '@/domain/calendar/dates';
import type { HealthRecord } from '@/domain/import/healthRecord';

import { mapHealthKitType } from './activityTypes';
import { getTimeZoneOffsetMinutes } from './timeZoneOffset';

/** HealthKit defines workout energy as active energy, but some other apps write the total. */
const ACTIVE_ENERGY_SOURCE_PREFIX = 'com.apple.';

function formatStartDate(start: Date, timeZone: string | undefined): string {
  const offsetMin = timeZone ? getTimeZoneOffsetMinutes(timeZone, start) : null;
  return offsetMin === null ? start.toISOString() : formatStartAtOffset(start.getTime(), offsetMin);
}

/** Returns the record without heart rate, which HealthKit stores separately. */
export function mapWorkout(workout: WorkoutSampleTyped): HealthRecord {
  const { HKTimeZone: timeZone, HKIndoorWorkout: isIndoor } = workout.metadata;
  const { bundleIdentifier, name } = workout.sourceRevision.source;
  return {
    uuid: workout.uuid,
    activityType: mapHealthKitType(workout.workoutActivityType, Boolean(isIndoor)),
    startDate: formatStartDate(workout.startDate, timeZone),
    endDate: workout.endDate.toISOString(),
    // `duration` is in seconds and excludes pauses.
    activeDurationMin: workout.duration.quantity / 60,
    totalEnergyBurned: workout.totalEnergyBurned?.quantity || null,
    energyKind: bundleIdentifier.startsWith(ACTIVE_ENERGY_SOURCE_PREFIX) ? 'active' : 'total',
    heartRateSamples: [],
    sourceId: bundleIdentifier,
    sourceName: name,
  };
}
