import type { Profile } from '@/domain/profile/profile';

import {
  convertHealthRecord,
  parseRecordHeader,
  type HealthRecord,
  type ImportedWorkout,
  type RecordHeader,
} from './healthRecord';

export type ImportEntry =
  { kind: 'workout'; value: ImportedWorkout } | { kind: 'too-long'; value: RecordHeader };

/** Tells the user about a record that exceeds the duration limit. */
export interface ImportNotice extends RecordHeader {
  dismissed: boolean;
  /** End minus start. Null in rows of format version 1. */
  elapsedMinutes?: number | null;
}

/** Returns null for a record that is skipped without a notice. */
export function createImportEntry(
  record: HealthRecord,
  profile: Profile,
  now: Date,
): ImportEntry | null {
  try {
    const workout = convertHealthRecord(record, profile, now);
    if (workout.ok) return { kind: 'workout', value: workout.value };
    const header = workout.error === 'too-long' ? parseRecordHeader(record, now) : null;
    return header?.ok ? { kind: 'too-long', value: header.value } : null;
  } catch {
    // Native code supplies `record`. A field of the wrong type would otherwise fail every import.
    return null;
  }
}
