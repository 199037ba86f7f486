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
  totalMinutes: number;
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

/** Returns the `totalMetH` of each week's summary, in one pass over `workouts`. */
export function calculateWeekTotals(
  weekStartDates: readonly string[],
  workouts: readonly TotalWorkout[],
): Pick<WeekSummary, 'weekStartDate' | 'totalMetH'>[] {
  const referenceMs = Date.parse(weekStartDates[0] ?? '');
  const getWeekIndex = (date: string): number =>
    Math.floor((Date.parse(date) - referenceMs) / MS_PER_WEEK);
  const totalsByIndex = new Map<number, number>();
  for (const { localDate, metHours } of selectCountedWorkouts(workouts)) {
    const weekIndex = getWeekIndex(localDate);
    totalsByIndex.set(weekIndex, (totalsByIndex.get(weekIndex) ?? 0) + metHours);
  }
  return weekStartDates.map((weekStartDate) => ({
    weekStartDate,
    totalMetH: totalsByIndex.get(getWeekIndex(weekStartDate)) ?? 0,
  }));
}

function createWeekSummarizer(
  countedWorkouts: readonly SummaryWorkout[],
): (weekStartDate: string) => WeekSummary {
  const overlappingIds = findOverlappingIds(countedWorkouts);
  return (weekStartDate) => {
    const weekWorkouts = filterByWeek(countedWorkouts, weekStartDate);
    const totalMetH = sumMetHours(weekWorkouts);
    return {
      weekStartDate,
      totalMetH,
      zone: getWeeklyZone(totalMetH),
      workoutCount: weekWorkouts.length,
      totalMinutes: sumField(weekWorkouts, 'durationMin'),
      hiSessions: weekWorkouts.filter((workout) => workout.highIntensity).length,
      z4Min: sumField(weekWorkouts, 'z4Min'),
      z5Min: sumField(weekWorkouts, 'z5Min'),
      hasHeartRateSamples: weekWorkouts.some(({ hrSampleCount }) => hrSampleCount > 0),
      hasOverlap: weekWorkouts.some(({ id }) => overlappingIds.has(id)),
    };
  };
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
  return weekStartDates.map(createWeekSummarizer(selectCountedWorkouts(workouts)));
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
