import {
  addCalendarDays,
  formatDeviceStart,
  getDeviceDate,
  getLocalDate,
  isFutureStart,
  MS_PER_MINUTE,
  parseDeviceTime,
} from '@/domain/calendar/dates';
import { getOverlapMs, type TimeInterval } from '@/domain/calendar/timeInterval';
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
  /** UTC ISO timestamp at which the entry began. The start does not move with the clock after it. */
  enteredAt: string;
  /** A calendar date, within which the time is automatic. */
  date: string | null;
  /** An exact start. It takes precedence over `date`. */
  start: string | null;
  /** Takes precedence over `date`, and keeps only the time of day of `start`. */
  otherDays: DaySelection | null;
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

function getDefaultDate({ enteredAt }: StartChoice, durationMin: number): string {
  return getDeviceDate(new Date(subtractDuration(Date.parse(enteredAt), durationMin)));
}

/** Returns the calendar date of the start, ignoring `otherDays`. Other workouts never change it. */
export function resolveStartDate(choice: StartChoice, durationMin: number): string {
  if (choice.start !== null) return getLocalDate(choice.start);
  return choice.date ?? getDefaultDate(choice, durationMin);
}

/** Returns `enteredAt` on the date of the entry, `now` on today's date, and otherwise noon. */
function getAutomaticEnd(choice: StartChoice, date: string, durationMin: number, now: Date): Date {
  const entryTime = new Date(Math.min(Date.parse(choice.enteredAt), now.getTime()));
  if ([getDeviceDate(entryTime), getDefaultDate(choice, durationMin)].includes(date)) {
    return entryTime;
  }
  return date === getDeviceDate(now) ? now : parseDeviceTime(`${date}T12:00`);
}

/**
 * Returns the chosen start, or else an automatic one, moved earlier within its date until it does
 * not overlap the manual workouts in `otherWorkouts`.
 */
export function resolveStart(
  choice: StartChoice,
  durationMin: number,
  otherWorkouts: readonly Pick<Workout, 'source' | 'start' | 'durationMin'>[],
  now: Date,
): string {
  if (choice.start !== null) return choice.start;
  const date = resolveStartDate(choice, durationMin);
  const endMs = getAutomaticEnd(choice, date, durationMin, now).getTime();
  const earliestMs = parseDeviceTime(`${date}T00:00`).getTime();
  const latestMs = Math.max(earliestMs, subtractDuration(endMs, durationMin));
  const occupiedIntervals = otherWorkouts
    .filter(({ source }) => source === 'manual')
    .map(getWorkoutInterval);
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

/** Returns `time` as a start. The clock reading of `originalStart` keeps its offset and seconds. */
export function createExactStart(time: Date, originalStart: string | null): string {
  const start = formatDeviceStart(new Date(subtractDuration(time.getTime(), 0)));
  return originalStart?.startsWith(start.slice(0, WALL_CLOCK_LENGTH)) ? originalStart : start;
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
