import {
  addCalendarDays,
  formatDeviceStart,
  formatStartAtOffset,
  getDeviceDate,
  getLocalDate,
  getOffsetMinutes,
  isFutureStart,
  MS_PER_MINUTE,
  parseDeviceTime,
} from '@/domain/calendar/dates';
import { getOverlapMs, type TimeInterval } from '@/domain/calendar/timeInterval';
import { getDeviceOffsetMinutes } from '@/domain/calendar/timeZone';
import { DAYS_PER_WEEK } from '@/domain/calendar/weeks';

import { getWorkoutInterval, isOverlapping } from './overlap';
import type { Workout } from './workout';

/** Seven consecutive days. A save stores one workout on each selected day. */
export interface DaySelection {
  firstDate: string;
  /** In ascending order. */
  selectedDates: string[];
}

/** The user's choices so far. Without any, the workout ends at `enteredAt`. */
export interface StartChoice {
  /** When the entry began, with the UTC offset of that time. Neither the clock nor travel moves it. */
  enteredAt: string;
  /** A calendar date, within which the time is automatic. */
  date: string | null;
  /** An exact start. It takes precedence over `date`. */
  start: string | null;
  /** Takes precedence over `date`, and keeps only the time of day of `start`. */
  otherDays: DaySelection | null;
}

type TimedWorkout = Pick<Workout, 'source' | 'start' | 'durationMin'>;

/** The length of "2027-01-04T18:10". */
const WALL_CLOCK_LENGTH = 16;
/** The length of "+01:00". */
const OFFSET_LENGTH = 6;

/** Returns the latest whole minute at which a workout can start and still end by `endMs`. */
function subtractDuration(endMs: number, durationMin: number): number {
  return Math.floor(endMs / MS_PER_MINUTE - durationMin) * MS_PER_MINUTE;
}

function isIntersecting(left: TimeInterval, right: TimeInterval): boolean {
  return getOverlapMs(left, right) > 0;
}

/** Returns the UTC offset of `timestamp` in minutes if the device's zone has another at that time. */
function getForeignOffset(timestamp: string): number | null {
  const offsetMinutes = getOffsetMinutes(timestamp);
  return offsetMinutes === getDeviceOffsetMinutes(new Date(timestamp)) ? null : offsetMinutes;
}

/** Returns the start of a workout that ends at `enteredAt`, in the time zone of the entry. */
function getDefaultStart({ enteredAt }: StartChoice, durationMin: number): string {
  const startMs = subtractDuration(Date.parse(enteredAt), durationMin);
  const offsetMinutes = getForeignOffset(enteredAt) ?? getDeviceOffsetMinutes(new Date(startMs));
  return formatStartAtOffset(startMs, offsetMinutes);
}

/** Returns the calendar date of the start, ignoring `otherDays`. Other workouts never change it. */
export function resolveStartDate(choice: StartChoice, durationMin: number): string {
  return getLocalDate(choice.start ?? choice.date ?? getDefaultStart(choice, durationMin));
}

/**
 * Returns the chosen start, or else an automatic one. That ends at `enteredAt` on the date of the
 * entry, at `now` on today's date, and otherwise at noon.
 */
export function resolveStart(
  choice: StartChoice,
  durationMin: number,
  otherWorkouts: readonly TimedWorkout[],
  now: Date,
): string {
  if (choice.start !== null) return choice.start;
  const defaultStart = getDefaultStart(choice, durationMin);
  const defaultDate = getLocalDate(defaultStart);
  const date = choice.date ?? defaultDate;
  if (date === defaultDate && getForeignOffset(choice.enteredAt) !== null) return defaultStart;

  const entryTime = new Date(Math.min(Date.parse(choice.enteredAt), now.getTime()));
  const isEntryDate = date === defaultDate || date === getDeviceDate(entryTime);
  if (!isEntryDate && date !== getDeviceDate(now)) {
    return findFreeStart(date, parseDeviceTime(`${date}T12:00`), durationMin, otherWorkouts);
  }
  // An import that has just ended may be the same workout, so its overlap must be reported.
  const manualWorkouts = otherWorkouts.filter(({ source }) => source === 'manual');
  return findFreeStart(date, isEntryDate ? entryTime : now, durationMin, manualWorkouts);
}

/** Returns the latest start on `date` that ends by `endTime` and, if possible, avoids `workouts`. */
function findFreeStart(
  date: string,
  endTime: Date,
  durationMin: number,
  workouts: readonly TimedWorkout[],
): string {
  const earliestMs = parseDeviceTime(`${date}T00:00`).getTime();
  const latestMs = Math.max(earliestMs, subtractDuration(endTime.getTime(), durationMin));
  const occupiedIntervals = workouts.map(getWorkoutInterval);
  const candidates = occupiedIntervals
    .map(({ startMs }) => subtractDuration(startMs, durationMin))
    .concat(latestMs, earliestMs)
    .filter((startMs) => startMs >= earliestMs && startMs <= latestMs)
    .sort((left, right) => right - left)
    .map((startMs) => ({ startMs, endMs: startMs + durationMin * MS_PER_MINUTE }));
  const findStart = (hasConflict: typeof isOverlapping): number | undefined =>
    candidates.find(
      (candidate) => !occupiedIntervals.some((interval) => hasConflict(candidate, interval)),
    )?.startMs;
  return formatDeviceStart(
    new Date(findStart(isIntersecting) ?? findStart(isOverlapping) ?? latestMs),
  );
}

/** Returns the device time whose clock reading, to the minute, is that of `start`. */
export function getWallClockTime(start: string): Date {
  return parseDeviceTime(start.slice(0, WALL_CLOCK_LENGTH));
}

/**
 * Returns the clock reading of `time` as a start. On the date of `originalStart` it keeps the time
 * zone in which that workout happened, and an unchanged reading also keeps its seconds.
 */
export function createExactStart(time: Date, originalStart: string | null): string {
  const start = formatDeviceStart(new Date(subtractDuration(time.getTime(), 0)));
  if (!originalStart?.startsWith(getLocalDate(start))) return start;
  const wallClockTime = start.slice(0, WALL_CLOCK_LENGTH);
  if (originalStart.startsWith(wallClockTime)) return originalStart;
  return getForeignOffset(originalStart) === null
    ? start
    : `${wallClockTime}:00${originalStart.slice(-OFFSET_LENGTH)}`;
}

/**
 * Moves to the single `date`. The time of day of `choice.start`, or else of `originalStart`, is
 * kept unless it would be in the future.
 */
export function chooseStartDate<T extends StartChoice>(
  choice: T,
  date: string,
  originalStart: string | null,
  now: Date,
): T {
  const start = choice.start ?? originalStart;
  const movedStart =
    start && createExactStart(getWallClockTime(date + start.slice(date.length)), originalStart);
  return {
    ...choice,
    date,
    start: movedStart && !isFutureStart(movedStart, now) ? movedStart : null,
    otherDays: null,
  };
}

/** Returns one choice for each workout that a save stores, in date order. */
export function listDailyChoices(choice: StartChoice, now: Date): StartChoice[] {
  return (
    choice.otherDays?.selectedDates.map((date) => chooseStartDate(choice, date, null, now)) ?? [
      choice,
    ]
  );
}

/** Offers the week of `weekStartDate` if it has ended, and otherwise the last seven days. */
export function createDaySelection(weekStartDate: string, today: string): DaySelection {
  const recentFirstDate = addCalendarDays(today, 1 - DAYS_PER_WEEK);
  return {
    firstDate: weekStartDate < recentFirstDate ? weekStartDate : recentFirstDate,
    selectedDates: [],
  };
}

export function toggleDate({ firstDate, selectedDates }: DaySelection, date: string): DaySelection {
  return {
    firstDate,
    selectedDates: selectedDates.includes(date)
      ? selectedDates.filter((selectedDate) => selectedDate !== date)
      : [...selectedDates, date].sort(),
  };
}
