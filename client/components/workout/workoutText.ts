import { getActivity } from '@/domain/activity/activities';
import {
  formatDate,
  formatDayAndMonth,
  formatShortWeekday,
  formatTime,
  formatWeekRange,
} from '@/domain/calendar/dateFormats';
import { addCalendarDays, getYear } from '@/domain/calendar/dates';
import { isDateInWeek } from '@/domain/calendar/weeks';
import type { MetMethod } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, ZONE_LABELS } from '@/domain/scoring/zones';
import { getReachedZone } from '@/domain/week/weekChange';
import type { Workout } from '@/domain/workout/workout';
import type { SaveResult } from '@/usecases/workout/saveWorkout';

export const METHOD_LABELS: Record<MetMethod, string> = {
  table: 'From the activity table',
  energy: 'From calories and weight',
  override: 'From your own MET',
};

/** Gives "Mon 4 Jan", with the year when it is not that of `today`. */
function formatCalendarDay(date: string, today: string): string {
  const formatDay = getYear(date) === getYear(today) ? formatDayAndMonth : formatDate;
  return `${formatShortWeekday(date)} ${formatDay(date)}`;
}

/** Gives "Today", "Yesterday" or "Mon 4 Jan". */
export function formatRelativeDay(date: string, today: string): string {
  if (date === today) return 'Today';
  return date === addCalendarDays(today, -1) ? 'Yesterday' : formatCalendarDay(date, today);
}

export function formatWorkoutStart({ localDate, start }: Workout, today: string): string {
  return `${formatRelativeDay(localDate, today)} at ${formatTime(start)}`;
}

/** Gives "This week" or "The week of 28 Dec – 3 Jan". */
export function formatWeekSubject(weekStartDate: string, today: string): string {
  return isDateInWeek(today, weekStartDate)
    ? 'This week'
    : `The week of ${formatWeekRange(weekStartDate, today)}`;
}

export function formatSaveMessage({ workout, weekChange }: SaveResult, today: string): string {
  const savedText = `Saved ${formatMetHours(workout.metHours)} MET-hours.`;
  const reachedZone = getReachedZone(weekChange);
  if (reachedZone && isDateInWeek(today, weekChange.weekStartDate)) {
    return `${savedText} You have reached ${ZONE_LABELS[reachedZone]}.`;
  }
  const week = formatWeekSubject(weekChange.weekStartDate, today);
  const zoneText = reachedZone ? ` and reaches ${ZONE_LABELS[reachedZone]}` : '';
  return `${savedText} ${week} is now ${formatWeeklyTotal(weekChange.afterMetH)}${zoneText}.`;
}

export function formatOverlapMessage({ activityType, start }: Workout): string {
  return `This overlaps with ${getActivity(activityType).label} at ${formatTime(start)}. Both workouts count.`;
}
