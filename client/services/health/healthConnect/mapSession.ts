import { formatStartAtOffset, MS_PER_MINUTE } from '@/domain/calendar/dates';
import { getLengthMs } from '@/domain/calendar/timeInterval';
import type { HealthRecord } from '@/domain/import/healthRecord';

import { mapHealthConnectType } from './activityTypes';
import type { ExerciseSession } from './library';
import { getActiveMs, parseInterval } from './sessionTime';

/** Returns the record without energy and heart rate, which Health Connect stores separately. */
export function mapSession(session: ExerciseSession): HealthRecord {
  const { metadata, startZoneOffset } = session;
  if (!metadata?.id) throw new TypeError('session.metadata.id is missing');
  const interval = parseInterval(session);
  const formatInstant = (timeMs: number): string =>
    startZoneOffset
      ? formatStartAtOffset(timeMs, Math.round(startZoneOffset.totalSeconds / 60))
      : new Date(timeMs).toISOString();
  const activeMs = getActiveMs(session, interval);
  // Many writers supply no segments, so their absence says nothing about pauses.
  const hasPauses = activeMs < getLengthMs(interval);
  return {
    uuid: metadata.id,
    activityType: mapHealthConnectType(session.exerciseType),
    startDate: formatInstant(interval.startMs),
    endDate: formatInstant(interval.endMs),
    activeDurationMin: hasPauses ? activeMs / MS_PER_MINUTE : undefined,
    totalEnergyBurned: null,
    heartRateSamples: [],
    sourceId: metadata.dataOrigin,
  };
}
