import { getActivity } from '@/domain/activity/activities';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { isDateInWeek } from '@/domain/calendar/weeks';
import { formatCount } from '@/domain/plurals';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatTotalWithZone } from '@/domain/scoring/zones';
import type { WeekSummary } from '@/domain/week/weekSummary';
import type { Workout } from '@/domain/workout/workout';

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
