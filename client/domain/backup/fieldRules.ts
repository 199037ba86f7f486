// One invalid row rejects a backup, so each rule accepts whatever any version of the app can store.
import { isActivityKey } from '@/domain/activity/activities';
import { getLocalDate } from '@/domain/calendar/dates';
import { DAYS_PER_WEEK } from '@/domain/calendar/weeks';
import {
  DURATION_RANGE_MINUTES,
  ENERGY_RANGE_KCAL,
  HEART_RATE_RANGE_BPM,
  isInRange,
  MET_RANGE,
  WEIGHT_RANGE_KG,
  type NumberRange,
} from '@/domain/input/limits';
import type { Profile } from '@/domain/profile/profile';
import { calculateMetHours, convertActiveEnergy } from '@/domain/scoring/met';
import { quantizeValue } from '@/domain/scoring/rounding';
import { PROTOCOL_TARGET_RANGES } from '@/domain/week/protocol';
import { TARGET_RANGE_MET_H } from '@/domain/week/weeklyTarget';
import type { Workout } from '@/domain/workout/workout';

const DATE_PATTERN = /^(19[6-9]|2[01]\d)\d-\d\d-\d\d$/;
const TIME_SUFFIX_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?(Z|[+-]\d\d:\d\d)$/;
const NON_NEGATIVE_RANGE: NumberRange = { min: 0, max: Number.MAX_SAFE_INTEGER };

const RANGES_BY_FIELD: Record<string, NumberRange> = {
  ...PROTOCOL_TARGET_RANGES,
  weightKg: WEIGHT_RANGE_KG,
  birthYear: { min: 1850, max: 2199 },
  weekStart: { min: 0, max: DAYS_PER_WEEK - 1 },
  restingHr: HEART_RATE_RANGE_BPM,
  maxHr: HEART_RATE_RANGE_BPM,
  avgHr: HEART_RATE_RANGE_BPM,
  peakHr: HEART_RATE_RANGE_BPM,
  met: MET_RANGE,
  metOverride: MET_RANGE,
  activeEnergyKcal: ENERGY_RANGE_KCAL,
  energyKcal: {
    min: 0,
    max: convertActiveEnergy(
      ENERGY_RANGE_KCAL.max,
      WEIGHT_RANGE_KG.max,
      DURATION_RANGE_MINUTES.max,
    ),
  },
};

function isDate(text: string): boolean {
  return DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(-2));
}

export function isTimestamp(text: string): boolean {
  const date = getLocalDate(text);
  return (
    isDate(date) && TIME_SUFFIX_PATTERN.test(text.slice(date.length)) && !isNaN(Date.parse(text))
  );
}

export function isValidNumber(fieldName: string, value: number): boolean {
  return isInRange(value, RANGES_BY_FIELD[fieldName] ?? NON_NEGATIVE_RANGE);
}

/** The suffix of `fieldName` gives the format of its text. */
export function isValidText(fieldName: string, text: string): boolean {
  if (/(^start|At|Since)$/.test(fieldName)) return isTimestamp(text);
  if (fieldName.endsWith('Date')) return isDate(text);
  if (/activityType$/i.test(fieldName)) return isActivityKey(text);
  return text !== '' || !/id$/i.test(fieldName);
}

export function isConsistentProfile({ restingHr, maxHr }: Profile): boolean {
  return restingHr < maxHr;
}

export function isConsistentTarget({ metHours }: { metHours: number | null }): boolean {
  return metHours === null || isInRange(metHours, TARGET_RANGE_MET_H);
}

/** The stored MET stands, because an earlier version can have had another activity table. */
export function isConsistentWorkout(workout: Workout): boolean {
  return (
    isInRange(workout.durationMin, DURATION_RANGE_MINUTES) &&
    (workout.source === 'manual') === (workout.externalId === null) &&
    workout.localDate === getLocalDate(workout.start) &&
    quantizeValue(workout.metHours - calculateMetHours(workout.met, workout.durationMin)) === 0
  );
}
