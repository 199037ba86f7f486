import { getOffsetMinutes, MS_PER_MINUTE } from '@/domain/calendar/dates';

/** "1/4/2027, 6:10 PM", or "1/4/2027, 18:10" where the 24-hour setting of iOS overrides en-US. */
const LOCAL_TIME_PATTERN = /^(\d+)\/(\d+)\/(\d{4})\D+(\d+):(\d+)\s*([AP]M)?$/;

/** Returns an empty string when Intl does not know `timeZone`. */
function formatLocalTime(time: Date, timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }).format(time);
  } catch {
    return '';
  }
}

/**
 * Returns the UTC offset in minutes of `timeZone` at `time`, or null for an unknown `timeZone`.
 * It parses formatted text, because `formatToParts` and offset names are unreliable in Hermes on iOS.
 */
export function getTimeZoneOffsetMinutes(timeZone: string, time: Date): number | null {
  // Foundation names a fixed offset "GMT+0100", which Intl rejects.
  if (/^GMT[+-]/.test(timeZone)) return getOffsetMinutes(timeZone);
  const match = LOCAL_TIME_PATTERN.exec(formatLocalTime(time, timeZone));
  if (!match) return null;
  const [, month, day, year, hour, minute, dayPeriod] = match;
  const hourOfDay = dayPeriod
    ? (Number(hour) % 12) + (dayPeriod === 'PM' ? 12 : 0)
    : Number(hour) % 24;
  const localMs = Date.UTC(Number(year), Number(month) - 1, Number(day), hourOfDay, Number(minute));
  return localMs / MS_PER_MINUTE - Math.floor(time.getTime() / MS_PER_MINUTE);
}
