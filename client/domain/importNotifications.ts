import { getActivity } from './activities';
import { formatWeekRange } from './dateFormats';
import { formatCount } from './plurals';
import { formatMetHours } from './rounding';
import { isDateInWeek } from './weeks';
import type { WeekSummary } from './weekSummary';
import type { Workout } from './workout';
import { formatTotalWithZone } from './zones';

interface NotificationText {
  title: string;
  body: string;
}

/** Restored access or a new watch app can deliver as many workouts as a backfill. */
const MAX_NOTIFICATIONS_PER_IMPORT = 10;

/** A single workout always has its own notification, which says more than a summary. */
export function shouldSummarizeImport(workoutCount: number, isBackfill: boolean): boolean {
  return workoutCount > (isBackfill ? 1 : MAX_NOTIFICATIONS_PER_IMPORT);
}

function formatWeekLine({ weekStartDate, totalMetH }: WeekSummary, today: string): string {
  const weekName = isDateInWeek(today, weekStartDate)
    ? 'This week'
    : `Week of ${formatWeekRange(weekStartDate, today)}`;
  return `${weekName}: ${formatTotalWithZone(totalMetH)}.`;
}

export function formatWorkoutNotification(
  workout: Workout,
  week: WeekSummary,
  today: string,
): NotificationText {
  return {
    title: `${getActivity(workout.activityType).label}: ${formatMetHours(workout.metHours)} MET-hours`,
    body: formatWeekLine(week, today),
  };
}

export function formatSummaryNotification(
  workoutCount: number,
  week: WeekSummary,
  today: string,
): NotificationText {
  return {
    title: `${formatCount(workoutCount, 'workout')} imported`,
    body: formatWeekLine(week, today),
  };
}
