import { getOffsetMinutes } from '@/domain/calendar/dates';
import { createOffsetReader } from '@/domain/calendar/timeZone';

/** Creating a reader is slow, and one query converts all of its workouts in one event-loop task. */
const readersByTimeZone = new Map<string, ReturnType<typeof createOffsetReader>>();

/** Returns the UTC offset in minutes of `timeZone` at `time`, or null for an unknown `timeZone`. */
export function getTimeZoneOffsetMinutes(timeZone: string, time: Date): number | null {
  // Foundation names a fixed offset "GMT+0100", which Intl rejects.
  if (/^GMT[+-]/.test(timeZone)) return getOffsetMinutes(timeZone);
  try {
    const readOffset = readersByTimeZone.get(timeZone) ?? createOffsetReader(timeZone);
    readersByTimeZone.set(timeZone, readOffset);
    return readOffset(time);
  } catch {
    return null;
  }
}
