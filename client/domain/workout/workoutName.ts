import { getActivity } from '@/domain/activity/activities';
import { formatDayAndMonth, formatShortWeekday } from '@/domain/calendar/dateFormats';

import type { Workout } from './workout';

/** Gives "Walking on Tue 5 Jan". */
export function formatWorkoutName({
  activityType,
  start,
}: Pick<Workout, 'activityType' | 'start'>): string {
  return `${getActivity(activityType).label} on ${formatShortWeekday(start)} ${formatDayAndMonth(start)}`;
}
