import type { ExerciseSegmentType } from 'react-native-health-connect';

import { getOverlapMs, type TimeInterval } from '@/domain/calendar/timeInterval';

import type { ExerciseSession } from './library';

/** Rest between sets is another segment type and counts as exercise. */
const PAUSE_SEGMENT_TYPE: typeof ExerciseSegmentType.PAUSE = 39;

export function parseInterval(record: { startTime: string; endTime: string }): TimeInterval {
  return { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}

/** Ignores starts that are invalid or before `sinceMs`. Returns Infinity when none remains. */
export function getEarliestStartMs(sessions: readonly ExerciseSession[], sinceMs = 0): number {
  return sessions
    .map(({ startTime }) => Date.parse(startTime))
    .filter((startMs) => startMs >= sinceMs)
    .reduce((earliestMs, startMs) => Math.min(earliestMs, startMs), Infinity);
}

/**
 * Returns the unpaused time of `session` within `interval`. Health Connect accepts only segments
 * that lie within their session and do not overlap.
 */
export function getActiveMs(session: ExerciseSession, interval: TimeInterval): number {
  return (session.segments ?? [])
    .filter(({ segmentType }) => segmentType === PAUSE_SEGMENT_TYPE)
    .reduce(
      (activeMs, pause) => activeMs - getOverlapMs(interval, parseInterval(pause)),
      getOverlapMs(interval, parseInterval(session)),
    );
}
