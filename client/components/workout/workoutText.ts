import { getActivity } from '@/domain/activity/activities';
import {
  formatDate,
  formatDayAndMonth,
  formatShortWeekday,
  formatTime,
} from '@/domain/calendar/dateFormats';
import { addCalendarDays, getYear } from '@/domain/calendar/dates';
import type { MetMethod } from '@/domain/scoring/met';
import type { Workout } from '@/domain/workout/workout';
import { formatWorkoutName } from '@/domain/workout/workoutName';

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

export function formatOverlapMessage(workout: Workout, { includesDate = false } = {}): string {
  const name = includesDate ? formatWorkoutName(workout) : getActivity(workout.activityType).label;
  return `This overlaps with ${name} at ${formatTime(workout.start)}. Both workouts count.`;
}
