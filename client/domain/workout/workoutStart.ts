import {
  formatDeviceStart,
  getDeviceDate,
  getLocalDate,
  isFutureStart,
  MS_PER_MINUTE,
} from '@/domain/calendar/dates';
import { getOverlapMs, type TimeInterval } from '@/domain/calendar/timeInterval';

import { getWorkoutInterval, isOverlapping } from './overlap';
import type { Workout } from './workout';

/** What the user has chosen so far. With both null, the workout ends now. */
export interface StartChoice {
  /** A calendar date, within which the time is automatic. */
  date: string | null;
  /** An exact start. It takes precedence over `date`. */
  start: string | null;
}

/** The length of "2027-01-04T18:10". */
const WALL_CLOCK_LENGTH = 16;

/** Returns the latest whole minute at which a workout can start and still end by `endMs`. */
function subtractDuration(endMs: number, durationMin: number): number {
  return Math.floor(endMs / MS_PER_MINUTE - durationMin) * MS_PER_MINUTE;
}

function isIntersecting(left: TimeInterval, right: TimeInterval): boolean {
  return getOverlapMs(left, right) > 0;
}

/** Returns the calendar date of the start. Other workouts never change it. */
export function resolveStartDate(choice: StartChoice, durationMin: number, now: Date): string {
  if (choice.start !== null) return getLocalDate(choice.start);
  return choice.date ?? getDeviceDate(new Date(subtractDuration(now.getTime(), durationMin)));
}

/**
 * Returns the chosen start, or else one that ends now (at noon on an earlier date), moved earlier
 * within its date until it is clear of the manual workouts in `otherWorkouts`.
 */
export function resolveStart(
  choice: StartChoice,
  durationMin: number,
  otherWorkouts: readonly Pick<Workout, 'source' | 'start' | 'durationMin'>[],
  now: Date,
): string {
  if (choice.start !== null) return choice.start;
  const date = resolveStartDate(choice, durationMin, now);
  const endsNow = choice.date === null || date === getDeviceDate(now);
  const endMs = endsNow ? now.getTime() : Date.parse(`${date}T12:00:00`);
  const earliestMs = Date.parse(`${date}T00:00:00`);
  const latestMs = Math.max(earliestMs, subtractDuration(endMs, durationMin));
  const occupied = otherWorkouts
    .filter(({ source }) => source === 'manual')
    .map(getWorkoutInterval);
  const candidates = occupied
    .map(({ startMs }) => subtractDuration(startMs, durationMin))
    .concat(latestMs, earliestMs)
    .filter((startMs) => startMs >= earliestMs && startMs <= latestMs)
    .sort((left, right) => right - left)
    .map((startMs) => ({ startMs, endMs: startMs + durationMin * MS_PER_MINUTE }));
  const findStart = (hasConflict: typeof isOverlapping): number | undefined =>
    candidates.find((candidate) => !occupied.some((interval) => hasConflict(candidate, interval)))
      ?.startMs;
  return formatDeviceStart(
    new Date(findStart(isIntersecting) ?? findStart(isOverlapping) ?? latestMs),
  );
}

/** Returns the device time whose clock reading, to the minute, is that of `start`. */
export function getWallClockTime(start: string): Date {
  return new Date(`${start.slice(0, WALL_CLOCK_LENGTH)}:00`);
}

/** Sets an exact start. The clock reading of `originalStart` keeps its offset and its seconds. */
export function chooseStartTime(time: Date, originalStart: string | null): StartChoice {
  const start = formatDeviceStart(new Date(subtractDuration(time.getTime(), 0)));
  const isUnchanged = originalStart?.startsWith(start.slice(0, WALL_CLOCK_LENGTH));
  return { date: null, start: isUnchanged ? originalStart : start };
}

/**
 * Moves to `date`. The time of day of `choice.start`, or else of `originalStart`, is kept unless
 * it would be in the future.
 */
export function chooseStartDate(
  choice: StartChoice,
  date: string,
  originalStart: string | null,
  now: Date,
): StartChoice {
  const start = choice.start ?? originalStart;
  const movedStart =
    start &&
    chooseStartTime(getWallClockTime(date + start.slice(date.length)), originalStart).start;
  return { date, start: movedStart && !isFutureStart(movedStart, now) ? movedStart : null };
}
