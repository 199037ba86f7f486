import { countCalendarDays } from '@/domain/calendar/dates';
import { DAYS_PER_WEEK } from '@/domain/calendar/weeks';

import type { WeekSummary } from './weekSummary';

/** Consecutive tracked weeks, newest first. Index 0 of the history is the current week. */
export interface HistoryPage {
  startIndex: number;
  weeks: WeekSummary[];
  /** The length of the whole history. */
  trackedWeekCount: number;
}

export const IN_PROGRESS_LABEL = 'In progress';

/** Counts the weeks from that of `firstWorkoutDate` to the current week, both included. */
export function countTrackedWeeks(
  firstWorkoutDate: string | null,
  currentWeekStartDate: string,
): number {
  if (firstWorkoutDate === null) return 0;
  const dayCount = countCalendarDays(firstWorkoutDate, currentWeekStartDate);
  return Math.max(0, Math.ceil(dayCount / DAYS_PER_WEEK) + 1);
}

/** Overwrites or extends `loaded`, which starts at index 0, with the more recently read `page`. */
export function mergeHistoryPage(loaded: HistoryPage | null, page: HistoryPage): HistoryPage {
  const weeks = [...(loaded?.weeks ?? [])];
  if (page.startIndex <= weeks.length)
    weeks.splice(page.startIndex, page.weeks.length, ...page.weeks);
  return { ...page, startIndex: 0, weeks: weeks.slice(0, page.trackedWeekCount) };
}
