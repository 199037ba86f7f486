import { parseRecordHeader, type HealthRecord } from '@/domain/import/healthRecord';
import { DURATION_RANGE_MINUTES, isInRange } from '@/domain/input/limits';

import type { QueryProgress } from './types';

/** The fields that need further store calls. */
export type RecordDetails = Partial<
  Pick<HealthRecord, 'heartRateSamples' | 'totalEnergyBurned' | 'energyKind'>
>;

interface CollectOptions<StoreWorkout> {
  /** May throw for a malformed `workout`. */
  mapWorkout(workout: StoreWorkout): HealthRecord;
  readDetails(workout: StoreWorkout): Promise<RecordDetails>;
  now: Date;
  onProgress?(progress: QueryProgress): void;
}

function tryMapWorkout<StoreWorkout>(
  workout: StoreWorkout,
  mapWorkout: (workout: StoreWorkout) => HealthRecord,
): HealthRecord | null {
  try {
    return mapWorkout(workout);
  } catch {
    return null;
  }
}

/** Details of other records are not read: days of samples could time out at every import. */
function isCountable(record: HealthRecord, now: Date): boolean {
  const header = parseRecordHeader(record, now);
  return header.ok && isInRange(header.value.durationMin, DURATION_RANGE_MINUTES);
}

/**
 * Converts `workouts` in sequence and omits those that cannot be mapped. A rejection of
 * `readDetails` rejects the whole call, so the caller's anchor does not pass an incomplete record.
 *
 * The store calls of `readDetails` yield to the event loop between records. A timer must not be
 * used for that: Android suspends timers when the user leaves the app.
 */
export async function collectRecords<StoreWorkout>(
  workouts: readonly StoreWorkout[],
  { mapWorkout, readDetails, now, onProgress }: CollectOptions<StoreWorkout>,
): Promise<HealthRecord[]> {
  const records: HealthRecord[] = [];
  for (const [index, workout] of workouts.entries()) {
    const record = tryMapWorkout(workout, mapWorkout);
    if (record) {
      const details = isCountable(record, now) ? await readDetails(workout) : {};
      records.push({ ...record, ...details });
    }
    onProgress?.({ completedCount: index + 1, totalCount: workouts.length });
  }
  return records;
}
