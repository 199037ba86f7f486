/**
 * A "date" is a calendar date string, "2027-01-04". A "start" is an ISO timestamp with the UTC
 * offset in force where the workout happened, "2027-01-04T18:10:00+01:00".
 */

import { getDeviceOffsetMinutes } from './timeZone';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Formats the instant `timeMs` as a start, to the second, at `offsetMinutes` east of UTC. */
export function formatStartAtOffset(timeMs: number, offsetMinutes: number): string {
  const localTime = new Date(timeMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${localTime}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** Formats `time` as a start, with the device's UTC offset at that instant. */
export function formatDeviceStart(time: Date): string {
  return formatStartAtOffset(time.getTime(), getDeviceOffsetMinutes(time));
}

/**
 * Returns the instant at which the device's clock reads `wallClockTime`, "2027-01-04T18:10". A
 * repeated or skipped reading takes the offset from before the change, as in `new Date`.
 */
export function parseDeviceTime(wallClockTime: string): Date {
  const utcMs = Date.parse(`${wallClockTime}Z`);
  const applyOffset = (offsetMinutes: number): Date =>
    new Date(utcMs - offsetMinutes * MS_PER_MINUTE);
  const previousOffset = getDeviceOffsetMinutes(new Date(utcMs - MS_PER_DAY));
  const nextOffset = getDeviceOffsetMinutes(new Date(utcMs + MS_PER_DAY));
  const validOffset = [previousOffset, nextOffset].find(
    (offset) => getDeviceOffsetMinutes(applyOffset(offset)) === offset,
  );
  return applyOffset(validOffset ?? previousOffset);
}

/** Returns the numeric UTC offset of `timestamp` in minutes, or null when it has none or "Z". */
export function getOffsetMinutes(timestamp: string): number | null {
  const match = /T.*([+-])(\d{2}):?(\d{2})$/.exec(timestamp);
  if (!match) return null;
  return (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3]));
}

/** Returns the calendar date at the location of `start`. */
export function getLocalDate(start: string): string {
  return start.slice(0, 10);
}

/** Returns the calendar date of `time` in the device's time zone. */
export function getDeviceDate(time: Date): string {
  return getLocalDate(formatDeviceStart(time));
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Calendar arithmetic runs in UTC, where every day has 24 hours. */
export function addCalendarDays(date: string, dayCount: number): string {
  return getLocalDate(new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString());
}

export function countCalendarDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

export function isFutureStart(start: string, now: Date): boolean {
  return Date.parse(start) > now.getTime();
}
