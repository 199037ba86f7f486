import { addCalendarWeeks } from '@/domain/calendar/weeks';
import type { WeekSummary } from '@/domain/week/weekSummary';

import type { ReportData } from './types';

export interface ReportWeek {
  weekStartDate: string;
  /** Null for a week before the first workout. */
  summary: WeekSummary | null;
  isInProgress: boolean;
}

/** Returns the `weekCount` weeks that end with the current week, oldest first. */
export function listReportWeeks(
  { currentWeek, completedWeeks }: ReportData,
  weekCount: number,
): ReportWeek[] {
  const summaries = [currentWeek.summary, ...completedWeeks];
  return Array.from({ length: weekCount }, (_, index) => ({
    weekStartDate: addCalendarWeeks(currentWeek.summary.weekStartDate, -index),
    summary: summaries[index] ?? null,
    isInProgress: index === 0,
  })).reverse();
}
