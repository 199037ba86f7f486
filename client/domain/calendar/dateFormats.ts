import { requireValue } from '@/domain/requireValue';

import { getLocalDate, getYear } from './dates';
import { getDeviceRegion, isRegionIn } from './region';
import { getWeekEndDate } from './weeks';

const MONTH_FIRST_REGIONS = 'AS CA CN GU HU JP KP KR LT MH MN MP PH PR TW UM US VI';
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

let dateLocale: string | undefined;

/** Both locales use Latin digits and the Gregorian calendar, whatever the device's language. */
function getDateLocale(): string {
  return (dateLocale ??= isRegionIn(getDeviceRegion(), MONTH_FIRST_REGIONS) ? 'en-US' : 'en-GB');
}

function getTimeLocale(): string {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return hour12 ? 'en-US' : 'en-GB';
}

/**
 * Returns an English formatter for the wall-clock value of a date or a start. The value is
 * formatted as UTC, so the device's current time zone does not shift it.
 */
function createFormatter(
  options: Intl.DateTimeFormatOptions,
  getLocale: () => string = getDateLocale,
): (dateOrStart: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (dateOrStart) => {
    format ??= new Intl.DateTimeFormat(getLocale(), { ...options, timeZone: 'UTC' });
    const time = dateOrStart.slice(11, 19) || '00:00:00';
    return format.format(new Date(`${dateOrStart.slice(0, 10)}T${time}Z`));
  };
}

// The examples are en-GB.
/** "18:10" */
export const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' }, getTimeLocale);
/** "4 Jan" */
export const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
/** "Jan 2027" */
export const formatMonthAndYear = createFormatter({ month: 'short', year: 'numeric' });
/** "4 Jan 2027" */
export const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** Gives "Monday" for 1. */
export function getWeekdayName(dayIndex: number): string {
  return requireValue(WEEKDAY_NAMES[dayIndex], `WEEKDAY_NAMES[${dayIndex}]`);
}

/** "Monday" */
export function formatWeekday(dateOrStart: string): string {
  return getWeekdayName(new Date(getLocalDate(dateOrStart)).getUTCDay());
}

/** "Mon" */
export function formatShortWeekday(dateOrStart: string): string {
  return formatWeekday(dateOrStart).slice(0, 3);
}

/**
 * Gives "4 – 10 Jan" or "28 Dec – 3 Jan", with the year when the week lies outside the year of
 * `today`. Hermes has no `Intl.DateTimeFormat.formatRange`.
 */
export function formatWeekRange(weekStartDate: string, today: string): string {
  const endDate = getWeekEndDate(weekStartDate);
  const isOtherYear = getYear(endDate) < getYear(today) || getYear(weekStartDate) > getYear(today);
  const startText = formatDayAndMonth(weekStartDate);
  const endText = isOtherYear ? formatDate(endDate) : formatDayAndMonth(endDate);
  const isSameMonth = weekStartDate.slice(0, 7) === endDate.slice(0, 7);
  const leadingDay = isSameMonth ? /^\d+\.?(?= )/.exec(startText)?.[0] : undefined;
  return `${leadingDay ?? startText} – ${endText}`;
}
