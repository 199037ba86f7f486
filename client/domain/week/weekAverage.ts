import {
  classifyWeek,
  listTrackedWeekStartDates,
  type ClassifiedWeek,
  type Tracking,
} from './tracking';

/** The number of weeks in the proposed starting level and in the latest average. */
const LEVEL_WEEK_COUNT = 4;

export interface WeekTotal extends ClassifiedWeek {
  /** Unrounded. */
  totalMetH: number;
}

export interface WeekAverage {
  /** Unrounded. */
  meanMetH: number;
  weekCount: number;
}

export function isAveraged({ status }: ClassifiedWeek): boolean {
  return status === 'averaged';
}

/** `weeks` must not be empty. */
export function calculateMean<K extends string>(
  weeks: readonly Record<K, number>[],
  field: K,
): number {
  return weeks.reduce((sum, week) => sum + week[field], 0) / weeks.length;
}

/** Returns the mean of the averaged elements of `weeks`, or null when there is none. */
export function calculateAverage(weeks: readonly WeekTotal[]): WeekAverage | null {
  const averagedWeeks = weeks.filter(isAveraged);
  if (averagedWeeks.length === 0) return null;
  return { meanMetH: calculateMean(averagedWeeks, 'totalMetH'), weekCount: averagedWeeks.length };
}

/** Returns the start dates of up to `LEVEL_WEEK_COUNT` averaged weeks, oldest first. */
export function listLevelWeekStartDates(tracking: Tracking, position: 'first' | 'last'): string[] {
  const trackedDates = listTrackedWeekStartDates(tracking);
  const levelDates: string[] = [];
  for (const date of position === 'first' ? trackedDates : trackedDates.reverse()) {
    if (isAveraged(classifyWeek(tracking, date))) levelDates.push(date);
    if (levelDates.length === LEVEL_WEEK_COUNT) break;
  }
  return levelDates.sort();
}
