import {
  addCalendarWeeks,
  getWeekEndDate,
  listWeekDates,
  MS_PER_WEEK,
} from '@/domain/calendar/weeks';
import { selectCountedWorkouts, type CountableWorkout } from '@/domain/scoring/counting';
import { getWeeklyZone, type WeeklyZone } from '@/domain/scoring/zones';
import { findOverlappingIds } from '@/domain/workout/overlap';
import type { Workout } from '@/domain/workout/workout';

/** The fields of a workout that a weekly total reads. */
export type TotalWorkout = CountableWorkout & Pick<Workout, 'localDate' | 'metHours'>;

/** The fields of a workout that a week summary reads. */
export type SummaryWorkout = TotalWorkout &
  Pick<Workout, 'id' | 'activityType' | 'z4Min' | 'z5Min' | 'hrSampleCount'>;

/** The figures of a week's counted workouts. */
export interface WeekSummary {
  weekStartDate: string;
  /** Unrounded. */
  totalMetH: number;
  zone: WeeklyZone;
  workoutCount: number;
  totalMin: number;
  hiSessions: number;
  z4Min: number;
  z5Min: number;
  hasHeartRateSamples: boolean;
  /** True when two workouts overlap and both count. */
  hasOverlap: boolean;
}

export interface WeekOverview {
  summary: WeekSummary;
  previousSummary: WeekSummary;
  days: { date: string; totalMetH: number }[];
  /** Newest first, excluded ones included. */
  workouts: Workout[];
  excludedIds: ReadonlySet<string>;
  overlappingIds: ReadonlySet<string>;
}

export function sumField<K extends string>(
  records: readonly Record<K, number>[],
  field: K,
): number {
  return records.reduce((sum, record) => sum + record[field], 0);
}

export function sumMetHours(workouts: readonly Pick<Workout, 'metHours'>[]): number {
  return sumField(workouts, 'metHours');
}

export function filterByWeek<T extends Pick<Workout, 'localDate'>>(
  workouts: readonly T[],
  weekStartDate: string,
): T[] {
  const endDate = getWeekEndDate(weekStartDate);
  return workouts.filter(({ localDate }) => localDate >= weekStartDate && localDate <= endDate);
}

/** Groups `workouts` in one pass, and drops those outside the weeks of `weekStartDates`. */
function groupByWeek<T extends Pick<Workout, 'localDate'>>(
  weekStartDates: readonly string[],
  workouts: readonly T[],
): { weekStartDate: string; weekWorkouts: T[] }[] {
  const referenceMs = Date.parse(weekStartDates[0] ?? '');
  const getWeekIndex = (date: string): number =>
    Math.floor((Date.parse(date) - referenceMs) / MS_PER_WEEK);
  const groups = weekStartDates.map((weekStartDate) => ({
    weekStartDate,
    weekWorkouts: [] as T[],
  }));
  const groupsByIndex = new Map(groups.map((group) => [getWeekIndex(group.weekStartDate), group]));
  for (const workout of workouts) {
    groupsByIndex.get(getWeekIndex(workout.localDate))?.weekWorkouts.push(workout);
  }
  return groups;
}

/** Returns the `totalMetH` of each week's summary, without the cost of its other figures. */
export function calculateWeekTotals(
  weekStartDates: readonly string[],
  workouts: readonly TotalWorkout[],
): Pick<WeekSummary, 'weekStartDate' | 'totalMetH'>[] {
  return groupByWeek(weekStartDates, selectCountedWorkouts(workouts)).map(
    ({ weekStartDate, weekWorkouts }) => ({ weekStartDate, totalMetH: sumMetHours(weekWorkouts) }),
  );
}

function createSummary(
  weekStartDate: string,
  weekWorkouts: readonly SummaryWorkout[],
  overlappingIds: ReadonlySet<string>,
): WeekSummary {
  const totalMetH = sumMetHours(weekWorkouts);
  return {
    weekStartDate,
    totalMetH,
    zone: getWeeklyZone(totalMetH),
    workoutCount: weekWorkouts.length,
    totalMin: sumField(weekWorkouts, 'durationMin'),
    hiSessions: weekWorkouts.filter((workout) => workout.highIntensity).length,
    z4Min: sumField(weekWorkouts, 'z4Min'),
    z5Min: sumField(weekWorkouts, 'z5Min'),
    hasHeartRateSamples: weekWorkouts.some(({ hrSampleCount }) => hrSampleCount > 0),
    hasOverlap: weekWorkouts.some(({ id }) => overlappingIds.has(id)),
  };
}

function createWeekSummarizer(
  countedWorkouts: readonly SummaryWorkout[],
): (weekStartDate: string) => WeekSummary {
  const overlappingIds = findOverlappingIds(countedWorkouts);
  return (weekStartDate) =>
    createSummary(weekStartDate, filterByWeek(countedWorkouts, weekStartDate), overlappingIds);
}

/** Summarizes one week. Elements of `workouts` outside the week matter only when they overlap. */
export function summarizeWeek(
  weekStartDate: string,
  workouts: readonly SummaryWorkout[],
): WeekSummary {
  return createWeekSummarizer(selectCountedWorkouts(workouts))(weekStartDate);
}

export function summarizeWeeks(
  weekStartDates: readonly string[],
  workouts: readonly SummaryWorkout[],
): WeekSummary[] {
  const countedWorkouts = selectCountedWorkouts(workouts);
  const overlappingIds = findOverlappingIds(countedWorkouts);
  return groupByWeek(weekStartDates, countedWorkouts).map(({ weekStartDate, weekWorkouts }) =>
    createSummary(weekStartDate, weekWorkouts, overlappingIds),
  );
}

/** `workouts` must cover the week and the week before it, and hold no hidden workout. */
export function createWeekOverview(
  weekStartDate: string,
  workouts: readonly Workout[],
): WeekOverview {
  const countedWorkouts = selectCountedWorkouts(workouts);
  const getSummary = createWeekSummarizer(countedWorkouts);
  const weekWorkouts = filterByWeek(workouts, weekStartDate);
  const excludedIds = new Set(weekWorkouts.map(({ id }) => id));
  countedWorkouts.forEach(({ id }) => excludedIds.delete(id));
  return {
    summary: getSummary(weekStartDate),
    previousSummary: getSummary(addCalendarWeeks(weekStartDate, -1)),
    days: listWeekDates(weekStartDate).map((date) => ({
      date,
      totalMetH: sumMetHours(countedWorkouts.filter(({ localDate }) => localDate === date)),
    })),
    workouts: weekWorkouts.sort((left, right) => Date.parse(right.start) - Date.parse(left.start)),
    excludedIds,
    overlappingIds: findOverlappingIds(workouts),
  };
}
