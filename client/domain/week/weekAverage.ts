import { quantizeValue, roundHalfUp } from '@/domain/scoring/rounding';

import {
  classifyWeek,
  listTrackedWeekStartDates,
  type ClassifiedWeek,
  type Tracking,
  type WeekStatus,
} from './tracking';
import { sumField } from './weekSummary';

/** The number of weeks in the proposed starting level and in the latest average. */
export const LEVEL_WEEK_COUNT = 4;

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

/** False when a total of 0 would stand for missing data. */
export function hasKnownTotal({ status, totalMetH }: WeekTotal): boolean {
  return status !== 'not-tracked' && (status !== 'watch-data-missing' || totalMetH > 0);
}

/** Returns the mean of the weeks that have one of `statuses`, or null when there is none. */
export function calculateAverage(
  weeks: readonly WeekTotal[],
  statuses: readonly WeekStatus[] = ['averaged'],
): WeekAverage | null {
  const includedWeeks = weeks.filter(({ status }) => statuses.includes(status));
  const weekCount = includedWeeks.length;
  return weekCount === 0
    ? null
    : { meanMetH: sumField(includedWeeks, 'totalMetH') / weekCount, weekCount };
}

/** Subtracts the displayed values, so that the three displayed figures add up. */
export function calculateLevelChange(meanMetH: number, startingLevelMetH: number): number {
  return quantizeValue(roundHalfUp(meanMetH, 1) - roundHalfUp(startingLevelMetH, 1));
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
