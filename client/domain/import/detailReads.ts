import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import type { Workout } from '@/domain/workout/workout';

import type { HealthRecord } from './healthRecord';

/** Every import reads the details of this period again, because watches deliver values late. */
const REREAD_HOURS = 72;
/** A repeated read leaves no progress to resume from, so all of them must fit in one read quota. */
const MAX_REREAD_COUNT = 50;

/** A listed record to import, and the values that need store calls. */
export interface DetailRead {
  record: HealthRecord;
  needsHeartRate: boolean;
  needsEnergy: boolean;
}

/** A listed record whose row already has the listed values. */
export interface StoredRecord extends Pick<Workout, 'hrSampleCount' | 'energyKcal'> {
  record: HealthRecord;
}

export interface RereadOptions {
  /** Also reads the values that a row lacks. */
  isUserCheck: boolean;
  /** Also reads the heart rate of each row that has some. */
  isHeartRateCorrection: boolean;
}

export function getRereadStartMs(now: Date): number {
  return now.getTime() - REREAD_HOURS * 60 * MS_PER_MINUTE;
}

/** `storedRecords` is ordered newest first. */
export function selectRereads(
  storedRecords: readonly StoredRecord[],
  changedIds: ReadonlySet<string>,
  now: Date,
  { isUserCheck, isHeartRateCorrection }: RereadOptions,
): DetailRead[] {
  const rereadStartMs = getRereadStartMs(now);
  const staleRecords = new Set(
    storedRecords
      .map(({ record }) => record)
      .filter(
        ({ uuid, startDate }) => changedIds.has(uuid) || Date.parse(startDate) >= rereadStartMs,
      )
      .slice(0, MAX_REREAD_COUNT),
  );
  return storedRecords
    .map(({ record, hrSampleCount, energyKcal }) => ({
      record,
      needsHeartRate:
        staleRecords.has(record) || (hrSampleCount === 0 ? isUserCheck : isHeartRateCorrection),
      needsEnergy: staleRecords.has(record) || (energyKcal === null && isUserCheck),
    }))
    .filter(({ needsHeartRate, needsEnergy }) => needsHeartRate || needsEnergy);
}
