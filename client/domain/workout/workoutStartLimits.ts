import { getYear } from '@/domain/calendar/dates';
import { addCalendarWeeks, isDateInWeek } from '@/domain/calendar/weeks';

export const MAX_START_AGE_YEARS = 5;
export const UNCONFIRMED_START_AGE_WEEKS = 8;

/** Returns the earliest date of a manual start. 29 February gives 1 March. */
export function getEarliestStartDate(today: string): string {
  const monthAndDay = today.slice(4).replace('-02-29', '-03-01');
  return `${getYear(today) - MAX_START_AGE_YEARS}${monthAndDay}`;
}

/**
 * Returns the first of `dates` that the user must confirm: it is over 8 weeks before `today`, and
 * outside the week from which the editor was opened.
 */
export function findDateToConfirm(
  dates: readonly string[],
  initialWeekStartDate: string,
  today: string,
): string | undefined {
  const limitDate = addCalendarWeeks(today, -UNCONFIRMED_START_AGE_WEEKS);
  return dates.find((date) => date < limitDate && !isDateInWeek(date, initialWeekStartDate));
}
