import { formatStartAtOffset, MS_PER_MINUTE } from '@/domain/dates';
import type { HealthRecord } from '@/domain/healthRecord';
import { mapHealthConnectType } from './activityTypes';
import type { ExerciseSession } from './library';
import { getActiveMs, parseInterval } from './sessionTime';

/** Returns the record without energy and heart rate, which Health Connect stores separately. */
export function mapSession(session: ExerciseSession): HealthRecord {
  const { metadata, startZoneOffset } = session;
  if (!metadata?.id) throw new TypeError('session.metadata.id is missing');
  const interval = parseInterval(session);
  return {
    uuid: metadata.id,
    activityType: mapHealthConnectType(session.exerciseType),
    startDate: startZoneOffset
      ? formatStartAtOffset(interval.startMs, Math.round(startZoneOffset.totalSeconds / 60))
      : new Date(interval.startMs).toISOString(),
    endDate: new Date(interval.endMs).toISOString(),
    activeDurationMin: getActiveMs(session, interval) / MS_PER_MINUTE,
    totalEnergyBurned: null,
    heartRateSamples: [],
    sourceId: metadata.dataOrigin,
  };
}
