import type { WorkoutSampleTyped } from '@kingstinct/react-native-healthkit';

import { formatStartAtOffset } from '@/domain/calendar/dates';
import type { HealthRecord } from '@/domain/import/healthRecord';
import type { EnergyKind } from '@/domain/scoring/met';

import { mapHealthKitType } from './activityTypes';
import { getTimeZoneOffsetMinutes } from './timeZoneOffset';

/** HealthKit defines workout energy as active energy, but some phone apps write the total. */
function getEnergyKind({ source, productType }: WorkoutSampleTyped['sourceRevision']): EnergyKind {
  return source.bundleIdentifier.startsWith('com.apple.') || productType?.startsWith('Watch')
    ? 'active'
    : 'total';
}

function formatStartDate(start: Date, timeZone: string | undefined): string {
  const offsetMinutes = timeZone ? getTimeZoneOffsetMinutes(timeZone, start) : null;
  return offsetMinutes === null
    ? start.toISOString()
    : formatStartAtOffset(start.getTime(), offsetMinutes);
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
    energyKind: getEnergyKind(workout.sourceRevision),
    heartRateSamples: [],
    sourceId: bundleIdentifier,
    sourceName: name,
  };
}
