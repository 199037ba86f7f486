import { countWeeks, type ClassifiedWeek } from './tracking';
import { filterByWeek, type SummaryWorkout, type WeekSummary } from './weekSummary';

export type ClassifiedSummary = WeekSummary & ClassifiedWeek;

export interface HistoryWeek extends ClassifiedSummary {
  /** The length of the run of untracked weeks between this week and the previous listed one. */
  precedingUntrackedCount: number;
  /** Unlike `workoutCount`, includes excluded workouts. */
  hasWorkout: boolean;
}

/** Both arrays are ordered newest first. */
export interface HistoryPage {
  /** Every week that History lists. */
  weekStartDates: string[];
  /** The weeks that have been read. */
  weeks: HistoryWeek[];
}

export function createHistoryWeek(
  week: ClassifiedSummary,
  previousWeekStartDate: string | undefined,
  workouts: readonly SummaryWorkout[],
): HistoryWeek {
  return {
    ...week,
    hasWorkout: week.workoutCount > 0 || filterByWeek(workouts, week.weekStartDate).length > 0,
    precedingUntrackedCount:
      previousWeekStartDate && week.status !== 'future'
        ? countWeeks(previousWeekStartDate, week.weekStartDate) - 2
        : 0,
  };
}

/** Adds to the more recently read `page` the other weeks of `loaded` that are still listed. */
export function mergeHistoryPage(loaded: HistoryPage | null, page: HistoryPage): HistoryPage {
  const weeksByDate = new Map(
    [...(loaded?.weeks ?? []), ...page.weeks].map((week) => [week.weekStartDate, week]),
  );
  return { ...page, weeks: page.weekStartDates.flatMap((date) => weeksByDate.get(date) ?? []) };
}
