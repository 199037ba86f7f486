import { formatWeekday } from './dateFormats';
import { getWeekStartDate } from './weeks';

/** Arbitrary: only the weekday of its week's first date is used. */
const REFERENCE_DATE = '2000-01-01';

/** Gives "Monday" for 1. */
export function formatWeekStart(weekStart: number): string {
  return formatWeekday(getWeekStartDate(REFERENCE_DATE, weekStart));
}
