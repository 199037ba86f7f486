import { isActivityKey, OTHER_KEY } from '@/domain/activity/activities';
import {
  formatDeviceStart,
  formatStartAtOffset,
  getDeviceDate,
  getOffsetMinutes,
  getYear,
  isFutureStart,
  MS_PER_MINUTE,
} from '@/domain/calendar/dates';
import { DURATION_RANGE_MINUTES, ENERGY_RANGE_KCAL, isInRange } from '@/domain/input/limits';
import type { Profile } from '@/domain/profile/profile';
import { createFailure, createSuccess, type RecordErrorCode, type Result } from '@/domain/result';
import {
  getHeartRateProfile,
  isVigorousHeartRate,
  summarizeHeartRate,
  type HeartRateFields,
  type HeartRateSample,
} from '@/domain/scoring/heartRate';
import type { EnergyKind } from '@/domain/scoring/met';
import { isAbove } from '@/domain/scoring/rounding';
import { INITIAL_WORKOUT_STATE, scoreWorkout, type Workout } from '@/domain/workout/workout';

/** A workout as a health store reports it. */
export interface HealthRecord {
  uuid: string;
  /** An activity key, or one of `NON_EXERCISE_TYPES`. Any other value counts as `other`. */
  activityType: string;
  /** ISO timestamp. A numeric offset is kept; "Z" means that the offset is unknown. */
  startDate: string;
  endDate: string;
  /** Kilocalories of `energyKind`. */
  totalEnergyBurned: number | null;
  heartRateSamples: HeartRateSample[];
  /** Duration without pauses. */
  activeDurationMin?: number;
  /** Defaults to 'total'. */
  energyKind?: EnergyKind;
  sourceId?: string;
  sourceName?: string;
}

export type RecordEnergy = Pick<HealthRecord, 'totalEnergyBurned' | 'energyKind'>;

export type ImportedWorkout = Omit<Workout, 'id' | 'createdAt' | 'updatedAt'> & {
  externalId: string;
};

/** The identity and extent of a record, whether or not its duration can be counted. */
export type RecordHeader = Pick<
  ImportedWorkout,
  'externalId' | 'sourceId' | 'activityType' | 'start' | 'durationMin'
>;

export const NON_EXERCISE_TYPES: readonly string[] = ['breathing', 'meditation'];

/** Allows for clock skew between a watch and the phone. */
export const FUTURE_END_TOLERANCE_MINUTES = 30;

export function parseRecordHeader(
  record: HealthRecord,
  now: Date,
): Result<RecordHeader, RecordErrorCode> {
  if (typeof record?.uuid !== 'string' || record.uuid === '') return createFailure('malformed');
  const startMs = Date.parse(record.startDate);
  const endMs = Date.parse(record.endDate);
  // Both comparisons are false for NaN.
  if (!(startMs > 0 && endMs >= startMs)) return createFailure('malformed');
  if (NON_EXERCISE_TYPES.includes(record.activityType)) return createFailure('not-exercise');
  if (isFutureStart(record.startDate, now)) return createFailure('future');
  const offsetMinutes = getOffsetMinutes(record.startDate);
  return createSuccess({
    externalId: record.uuid,
    sourceId: parseOptionalText(record.sourceId),
    activityType: isActivityKey(record.activityType) ? record.activityType : OTHER_KEY,
    start:
      offsetMinutes === null
        ? formatDeviceStart(new Date(startMs))
        : formatStartAtOffset(startMs, offsetMinutes),
    durationMin: isPositiveNumber(record.activeDurationMin)
      ? record.activeDurationMin
      : (endMs - startMs) / MS_PER_MINUTE,
  });
}

function isPositiveNumber(value: unknown): value is number {
  return typeof value === 'number' && Number.isFinite(value) && value > 0;
}

function parseOptionalText(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

export function convertHealthRecord(
  record: HealthRecord,
  profile: HeartRateFields & Pick<Profile, 'weightKg' | 'weightEnteredAt'>,
  now: Date,
): Result<ImportedWorkout, RecordErrorCode> {
  const header = parseRecordHeader(record, now);
  if (!header.ok) return header;
  const { durationMin } = header.value;
  if (!isInRange(durationMin, DURATION_RANGE_MINUTES)) {
    return createFailure(durationMin < DURATION_RANGE_MINUTES.min ? 'too-short' : 'too-long');
  }
  // Sources write 0 for unknown energy.
  const recordedKcal = record.totalEnergyBurned;
  const energyKcal =
    isPositiveNumber(recordedKcal) && isInRange(recordedKcal, ENERGY_RANGE_KCAL)
      ? recordedKcal
      : null;
  const interval = { startMs: Date.parse(record.startDate), endMs: Date.parse(record.endDate) };
  const heartRateProfile = getHeartRateProfile(profile, getYear(getDeviceDate(now)));
  const heartRate = summarizeHeartRate(
    Array.isArray(record.heartRateSamples) ? record.heartRateSamples : [],
    heartRateProfile,
    interval,
  );
  const minutesSinceStart = (now.getTime() - interval.startMs) / MS_PER_MINUTE;
  return createSuccess(
    scoreWorkout({
      ...INITIAL_WORKOUT_STATE,
      ...header.value,
      ...heartRate,
      isVigorous: isVigorousHeartRate(heartRate.avgHr, heartRateProfile),
      hasFutureEnd: isAbove(durationMin - minutesSinceStart, FUTURE_END_TOLERANCE_MINUTES),
      sourceActivityType: header.value.activityType,
      source: 'health' as const,
      sourceName: parseOptionalText(record.sourceName),
      energyKcal,
      activeEnergyKcal: record.energyKind === 'active' ? energyKcal : null,
      weightKg: profile.weightKg,
      weightEnteredAt: profile.weightEnteredAt,
      hasActiveDuration: isPositiveNumber(record.activeDurationMin),
    }),
  );
}
