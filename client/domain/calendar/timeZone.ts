/** "1/4/2027, 6:10 PM", or "1/4/2027, 18:10" where the 24-hour setting of iOS overrides en-US. */
const LOCAL_TIME_PATTERN = /^(\d+)\/(\d+)\/(\d{4})\D+(\d+):(\d+)\s*([AP]M)?$/;
/** A larger result means that the text has another calendar or field order. */
const MAX_OFFSET_MINUTES = 18 * 60;

/** Returns the UTC offset at `time` in minutes, or null when the platform's format is unknown. */
type OffsetReader = (time: Date) => number | null;

/**
 * `timeZone` defaults to the device's zone at the time of this call; an unknown one throws. The
 * reader parses text, because `formatToParts` and offset names are unreliable in Hermes on iOS.
 */
export function createOffsetReader(timeZone?: string): OffsetReader {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (time) => {
    const match = LOCAL_TIME_PATTERN.exec(format.format(time));
    if (!match) return null;
    const [, month, day, year, hour, minute, dayPeriod] = match;
    const hourOfDay = dayPeriod
      ? (Number(hour) % 12) + (dayPeriod === 'PM' ? 12 : 0)
      : Number(hour) % 24;
    const localTime = new Date(time);
    localTime.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
    localTime.setUTCHours(hourOfDay, Number(minute));
    const offsetMinutes = (localTime.getTime() - time.getTime()) / 60_000;
    return Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES ? offsetMinutes : null;
  };
}

/** Null until the first refresh, while `Date` is still correct. */
let readDeviceOffset: OffsetReader | null = null;
/** Each read is a native call in Hermes, and each render of the editor repeats a dozen. */
const deviceOffsetsByTimeMs = new Map<number, number>();
const MAX_CACHED_OFFSET_COUNT = 100;

/**
 * Call it whenever the process resumes. Hermes keeps the time zone of its launch for every
 * local-time method of `Date`, but a new `Intl.DateTimeFormat` takes the current one.
 */
export function refreshDeviceTimeZone(): void {
  readDeviceOffset = createOffsetReader();
  deviceOffsetsByTimeMs.clear();
}

/** Returns the device's UTC offset at `time`, in minutes east of UTC. */
export function getDeviceOffsetMinutes(time: Date): number {
  const offsetMinutes =
    deviceOffsetsByTimeMs.get(time.getTime()) ?? readDeviceOffset?.(time) ?? null;
  if (offsetMinutes === null) return -Math.round(time.getTimezoneOffset());
  if (deviceOffsetsByTimeMs.size >= MAX_CACHED_OFFSET_COUNT) deviceOffsetsByTimeMs.clear();
  deviceOffsetsByTimeMs.set(time.getTime(), offsetMinutes);
  return offsetMinutes;
}
