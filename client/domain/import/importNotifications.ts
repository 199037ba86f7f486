import { getActivity } from '@/domain/activity/activities';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { isDateInWeek } from '@/domain/calendar/weeks';
import { formatCount } from '@/domain/plurals';
import { findExclusions, needsAnswer } from '@/domain/scoring/counting';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatTotalWithZone } from '@/domain/scoring/zones';
import { isTargetReached, TARGET_REACHED_LABEL } from '@/domain/week/weeklyTarget';
import type { SummaryWorkout } from '@/domain/week/weekSummary';
import type { Workout } from '@/domain/workout/workout';

interface NotificationText {
  title: string;
  body: string;
}

export interface NotifiedWeek {
  weekStartDate: string;
  totalMetH: number;
  targetMetH: number | null;
}

/** Restored access or a new watch app can deliver as many workouts as a backfill. */
const MAX_NOTIFICATIONS_PER_IMPORT = 10;

/** A single workout always has its own notification, which is more detailed than a summary. */
export function shouldSummarizeImport(workoutCount: number, isBackfill: boolean): boolean {
  return workoutCount > (isBackfill ? 1 : MAX_NOTIFICATIONS_PER_IMPORT);
}

/**
 * Returns the elements of `workouts` with one of `newIds`, once for each group of duplicates. A group
 * with an earlier member has been notified already, whichever member counts now. Omits those that the
 * user has excluded.
 */
export function selectWorkoutsToNotify<T extends SummaryWorkout>(
  workouts: readonly T[],
  newIds: ReadonlySet<string>,
): T[] {
  const duplicates = new Set<T>();
  findExclusions(workouts).forEach((exclusion, workout) => {
    if (exclusion.reason !== 'duplicate') return;
    duplicates.add(newIds.has(workout.id) ? workout : exclusion.countedWorkout);
  });
  return workouts.filter(
    (workout) =>
      newIds.has(workout.id) && !duplicates.has(workout) && workout.countChoice !== 'exclude',
  );
}

function formatWeekLine(
  { weekStartDate, totalMetH, targetMetH }: NotifiedWeek,
  today: string,
): string {
  const weekName = isDateInWeek(today, weekStartDate)
    ? 'This week'
    : `Week of ${formatWeekRange(weekStartDate, today)}`;
  const line = `${weekName}: ${formatTotalWithZone(totalMetH, targetMetH)}.`;
  return isTargetReached(totalMetH, targetMetH) ? `${line} ${TARGET_REACHED_LABEL}.` : line;
}

export function formatWorkoutNotification(
  workout: Workout,
  week: NotifiedWeek,
  today: string,
): NotificationText {
  const { label } = getActivity(workout.activityType);
  const weekLine = formatWeekLine(week, today);
  return needsAnswer(workout)
    ? {
        title: `${label}: a workout to check`,
        body: `Its length may be wrong, so it is not counted yet. ${weekLine}`,
      }
    : { title: `${label}: ${formatMetHours(workout.metHours)} MET-hours`, body: weekLine };
}

export function formatSummaryNotification(
  workouts: readonly SummaryWorkout[],
  week: NotifiedWeek,
  today: string,
): NotificationText {
  const questionCount = workouts.filter(needsAnswer).length;
  const questionLine =
    questionCount > 0 ? ` ${formatCount(questionCount, 'workout')} to check.` : '';
  return {
    title: `${formatCount(workouts.length, 'workout')} imported`,
    body: formatWeekLine(week, today) + questionLine,
  };
}
