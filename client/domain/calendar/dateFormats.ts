import { requireValue } from '@/domain/requireValue';

import { getLocalDate, getYear } from './dates';
import { getDeviceRegion, isRegionIn } from './region';
import { getWeekEndDate } from './weeks';

// Dates use no `Intl`, which in Hermes is a native call for each value. The examples are en-GB.
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_FIRST_REGIONS = 'AS CA CN GU HU JP KP KR LT MH MN MP PH PR TW UM US VI';

let timeFormat: Intl.DateTimeFormat | undefined;

/** Both locales use Latin digits, whatever the device's language. */
function createTimeFormat(): Intl.DateTimeFormat {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return new Intl.DateTimeFormat(hour12 ? 'en-US' : 'en-GB', {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}

/** "18:10". The wall-clock time is formatted as UTC, so the device's time zone does not shift it. */
export function formatTime(start: string): string {
  timeFormat ??= createTimeFormat();
  return timeFormat.format(new Date(`${start.slice(0, 16)}Z`));
}

function isMonthFirst(): boolean {
  return isRegionIn(getDeviceRegion(), MONTH_FIRST_REGIONS);
}

function getDayOfMonth(dateOrStart: string): number {
  return Number(dateOrStart.slice(8, 10));
}

function formatMonth(dateOrStart: string): string {
  const monthIndex = Number(dateOrStart.slice(5, 7)) - 1;
  return requireValue(MONTH_NAMES[monthIndex], `MONTH_NAMES[${monthIndex}]`);
}

/** "4 Jan" */
export function formatDayAndMonth(dateOrStart: string): string {
  const day = getDayOfMonth(dateOrStart);
  const month = formatMonth(dateOrStart);
  return isMonthFirst() ? `${month} ${day}` : `${day} ${month}`;
}

/** "Jan 2027" */
export function formatMonthAndYear(dateOrStart: string): string {
  return `${formatMonth(dateOrStart)} ${getYear(dateOrStart)}`;
}

/** "4 Jan 2027" */
export function formatDate(dateOrStart: string): string {
  return `${formatDayAndMonth(dateOrStart)}${isMonthFirst() ? ',' : ''} ${getYear(dateOrStart)}`;
}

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

/** Gives "4 – 10 Jan" or "28 Dec – 3 Jan", with the year when the week lies outside that of `today`. */
export function formatWeekRange(weekStartDate: string, today: string): string {
  const endDate = getWeekEndDate(weekStartDate);
  const isOtherYear = getYear(endDate) < getYear(today) || getYear(weekStartDate) > getYear(today);
  const sharesMonth = !isMonthFirst() && formatMonth(weekStartDate) === formatMonth(endDate);
  const startText = sharesMonth ? getDayOfMonth(weekStartDate) : formatDayAndMonth(weekStartDate);
  return `${startText} – ${isOtherYear ? formatDate(endDate) : formatDayAndMonth(endDate)}`;
}
