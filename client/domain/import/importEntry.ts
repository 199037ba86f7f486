import { getOffsetMinutes, MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar/dates';
import type { Profile } from '@/domain/profile/profile';
import { createFailure, createSuccess, type RecordErrorCode, type Result } from '@/domain/result';

import {
  convertHealthRecord,
  parseRecordHeader,
  type HealthRecord,
  type ImportedWorkout,
  type RecordHeader,
} from './healthRecord';

/** Tells the user about a record whose duration is outside the limits of a workout. */
export interface ImportNotice extends RecordHeader {
  dismissed: boolean;
  /** End minus start. Null in rows of format version 1. */
  elapsedMinutes?: number | null;
}

export interface WorkoutEntry {
  kind: 'workout';
  value: ImportedWorkout;
  /** False when `value.start` has the device's UTC offset because the record has none. */
  hasOwnOffset: boolean;
  /** End minus start. */
  elapsedMinutes: number;
}

export type ImportEntry = WorkoutEntry | { kind: 'notice'; value: ImportNotice };

/** A record that is too short has a notice only within both limits. Others are accidental starts. */
const SHORT_RECORD_NOTICE_LIMITS = { minElapsedMinutes: 10, maxAgeDays: 14 } as const;

function convertRecord(
  record: HealthRecord,
  profile: Profile,
  now: Date,
): Result<ImportEntry, RecordErrorCode> {
  const workout = convertHealthRecord(record, profile, now);
  const startMs = Date.parse(record.startDate);
  const elapsedMinutes = (Date.parse(record.endDate) - startMs) / MS_PER_MINUTE;
  if (workout.ok) {
    const hasOwnOffset = getOffsetMinutes(record.startDate) !== null;
    return createSuccess({ kind: 'workout', value: workout.value, hasOwnOffset, elapsedMinutes });
  }
  const header = parseRecordHeader(record, now);
  if (!header.ok) return header;

  const ageDays = (now.getTime() - startMs) / MS_PER_DAY;
  const { minElapsedMinutes, maxAgeDays } = SHORT_RECORD_NOTICE_LIMITS;
  return workout.error === 'too-long' ||
    (elapsedMinutes >= minElapsedMinutes && ageDays <= maxAgeDays)
    ? createSuccess({
        kind: 'notice',
        value: { ...header.value, elapsedMinutes, dismissed: false },
      })
    : workout;
}

/** Fails for a record that is skipped without a notice. */
export function createImportEntry(
  record: HealthRecord,
  profile: Profile,
  now: Date,
): Result<ImportEntry, RecordErrorCode> {
  try {
    return convertRecord(record, profile, now);
  } catch {
    // Native code supplies `record`. A field of the wrong type would otherwise fail every import.
    return createFailure('malformed');
  }
}
