import { countCalendarDays } from '@/domain/calendar/dates';
import {
  addCalendarWeeks,
  DAYS_PER_WEEK,
  getWeekEndDate,
  getWeekStartDate,
} from '@/domain/calendar/weeks';
import type { ImportGap } from '@/domain/import/importGap';
import type { Workout } from '@/domain/workout/workout';

import { getBreakReason, type BreakReason, type WeekBreak } from './weekBreak';
import { getWeekTarget, type TargetChange } from './weeklyTarget';

/** Every status but 'averaged' is a reason to exclude the week from averages. */
export type WeekStatus =
  | 'future'
  | 'in-progress'
  | 'not-tracked'
  | 'partly-tracked'
  | 'watch-data-missing'
  | 'break'
  | 'averaged';

export type WorkoutDate = Pick<Workout, 'localDate' | 'source'>;

interface StoredTracking {
  currentWeekStartDate: string;
  weekStart: number;
  trackingStartDate: string;
  firstWorkoutDate: string | null;
  /** The dates with a workout before `trackingStartDate` or after the current week. */
  outlyingDates: WorkoutDate[];
  importGaps: ImportGap[];
  breaks: WeekBreak[];
  targetChanges: TargetChange[];
}

/** Classifies any week without its workouts. */
export interface Tracking extends StoredTracking {
  /** `trackingStartDate`, or the date of the first imported workout if that is earlier. */
  firstTrackedDate: string;
  /** The weeks of `outlyingDates`. */
  outlyingWeekStartDates: ReadonlySet<string>;
}

export interface ClassifiedWeek {
  weekStartDate: string;
  status: WeekStatus;
  /** Set whatever the status, as is `hasImportGap`: the current week can be a break. */
  breakReason: BreakReason | null;
  hasImportGap: boolean;
  targetMetH: number | null;
}

export function createTracking(stored: StoredTracking): Tracking {
  const { outlyingDates, trackingStartDate, weekStart } = stored;
  return {
    ...stored,
    firstTrackedDate: outlyingDates.reduce(
      (earliest, { localDate, source }) =>
        source === 'health' && localDate < earliest ? localDate : earliest,
      trackingStartDate,
    ),
    outlyingWeekStartDates: new Set(
      outlyingDates.map(({ localDate }) => getWeekStartDate(localDate, weekStart)),
    ),
  };
}

function isUntracked(tracking: Tracking, weekStartDate: string): boolean {
  const { firstWorkoutDate, firstTrackedDate, outlyingWeekStartDates } = tracking;
  const endDate = getWeekEndDate(weekStartDate);
  return (
    firstWorkoutDate === null ||
    endDate < firstWorkoutDate ||
    (endDate < firstTrackedDate && !outlyingWeekStartDates.has(weekStartDate))
  );
}

function isPartlyTracked(tracking: Tracking, weekStartDate: string): boolean {
  return (
    weekStartDate < tracking.firstTrackedDate &&
    isUntracked(tracking, addCalendarWeeks(weekStartDate, -1)) &&
    !tracking.outlyingDates.some(({ localDate }) => localDate === weekStartDate)
  );
}

function getWeekStatus(tracking: Tracking, week: Omit<ClassifiedWeek, 'status'>): WeekStatus {
  const { weekStartDate } = week;
  if (weekStartDate > tracking.currentWeekStartDate) return 'future';
  if (weekStartDate === tracking.currentWeekStartDate) return 'in-progress';
  if (isUntracked(tracking, weekStartDate)) return 'not-tracked';
  if (isPartlyTracked(tracking, weekStartDate)) return 'partly-tracked';
  if (week.hasImportGap) return 'watch-data-missing';
  return week.breakReason ? 'break' : 'averaged';
}

export function classifyWeek(tracking: Tracking, weekStartDate: string): ClassifiedWeek {
  const weekEndDate = getWeekEndDate(weekStartDate);
  const week = {
    weekStartDate,
    breakReason: getBreakReason(tracking.breaks, weekStartDate),
    hasImportGap: tracking.importGaps.some(
      ({ startDate, endDate }) =>
        startDate <= weekEndDate && weekStartDate <= (endDate ?? tracking.currentWeekStartDate),
    ),
    targetMetH: getWeekTarget(tracking.targetChanges, weekStartDate),
  };
  return { ...week, status: getWeekStatus(tracking, week) };
}

export function classifyWeeks<T extends Pick<ClassifiedWeek, 'weekStartDate'>>(
  tracking: Tracking,
  weeks: readonly T[],
): (T & ClassifiedWeek)[] {
  return weeks.map((week) => ({ ...week, ...classifyWeek(tracking, week.weekStartDate) }));
}

/** Counts both weeks. The result is 0 or negative when the last precedes the first. */
export function countWeeks(firstWeekStartDate: string, lastWeekStartDate: string): number {
  return countCalendarDays(firstWeekStartDate, lastWeekStartDate) / DAYS_PER_WEEK + 1;
}

/** Returns the start dates of the `weekCount` weeks that end with `lastWeekStartDate`. */
export function listWeekStartDates(lastWeekStartDate: string, weekCount: number): string[] {
  return Array.from({ length: weekCount }, (_, index) =>
    addCalendarWeeks(lastWeekStartDate, index + 1 - weekCount),
  );
}

/**
 * Returns the start dates, oldest first, of the current week, each earlier week that is not
 * 'not-tracked' and each later week that has a workout. Empty when there is no workout.
 */
export function listTrackedWeekStartDates(tracking: Tracking): string[] {
  const { firstWorkoutDate, firstTrackedDate, currentWeekStartDate, weekStart } = tracking;
  if (firstWorkoutDate === null) return [];
  const firstDate = getWeekStartDate(
    firstWorkoutDate > firstTrackedDate ? firstWorkoutDate : firstTrackedDate,
    weekStart,
  );
  const consecutiveDates = listWeekStartDates(
    currentWeekStartDate,
    countWeeks(firstDate, currentWeekStartDate),
  );
  return [
    ...new Set([...tracking.outlyingWeekStartDates, ...consecutiveDates, currentWeekStartDate]),
  ].sort();
}
