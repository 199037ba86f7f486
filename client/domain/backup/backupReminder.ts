import { getDeviceDate } from '@/domain/calendar/dates';
import { addCalendarWeeks } from '@/domain/calendar/weeks';

const BACKUP_REMINDER_WEEK_COUNT = 12;

export function hasReminderIntervalElapsed(timestamp: string, today: string): boolean {
  return addCalendarWeeks(getDeviceDate(new Date(timestamp)), BACKUP_REMINDER_WEEK_COUNT) <= today;
}
