import { addCalendarWeeks, getWeekEndDate, listWeekDates } from '@/domain/calendar/weeks';
import { getWeeklyZone, type WeeklyZone } from '@/domain/scoring/zones';
import { findOverlappingIds } from '@/domain/workout/overlap';
import type { Workout } from '@/domain/workout/workout';

/** The fields of a workout that a week summary reads. Callers pass no hidden workouts. */
export type SummaryWorkout = Pick<
  Workout,
  'id' | 'start' | 'localDate' | 'durationMin' | 'metHours' | 'highIntensity' | 'z4Min' | 'z5Min'
>;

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
  hasOverlap: boolean;
}

export interface WeekOverview {
  summary: WeekSummary;
  previousSummary: WeekSummary;
  days: { date: string; totalMetH: number }[];
  /** Newest first. */
  workouts: Workout[];
  overlappingIds: ReadonlySet<string>;
}

function sumField<K extends string>(workouts: readonly Record<K, number>[], field: K): number {
  return workouts.reduce((sum, workout) => sum + workout[field], 0);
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

/** Summarizes one week. Elements of `workouts` outside the week count only for overlap. */
export function summarizeWeek(
  weekStartDate: string,
  workouts: readonly SummaryWorkout[],
  overlappingIds: ReadonlySet<string> = findOverlappingIds(workouts),
): WeekSummary {
  const weekWorkouts = filterByWeek(workouts, weekStartDate);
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
    hasOverlap: weekWorkouts.some(({ id }) => overlappingIds.has(id)),
  };
}

/** Summarizes the `weekCount` weeks that end with `lastWeekStartDate`, newest first. */
export function summarizeWeeks(
  lastWeekStartDate: string,
  weekCount: number,
  workouts: readonly SummaryWorkout[],
): WeekSummary[] {
  const overlappingIds = findOverlappingIds(workouts);
  return Array.from({ length: weekCount }, (_, index) =>
    summarizeWeek(addCalendarWeeks(lastWeekStartDate, -index), workouts, overlappingIds),
  );
}

/** `workouts` must cover the week and the week before it. */
export function createWeekOverview(
  weekStartDate: string,
  workouts: readonly Workout[],
): WeekOverview {
  const overlappingIds = findOverlappingIds(workouts);
  const weekWorkouts = filterByWeek(workouts, weekStartDate);
  return {
    summary: summarizeWeek(weekStartDate, workouts, overlappingIds),
    previousSummary: summarizeWeek(addCalendarWeeks(weekStartDate, -1), workouts, overlappingIds),
    days: listWeekDates(weekStartDate).map((date) => ({
      date,
      totalMetH: sumMetHours(weekWorkouts.filter(({ localDate }) => localDate === date)),
    })),
    workouts: weekWorkouts.sort((left, right) => Date.parse(right.start) - Date.parse(left.start)),
    overlappingIds,
  };
}
