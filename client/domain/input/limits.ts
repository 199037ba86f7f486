import { DAYS_PER_WEEK } from '@/domain/calendar/weeks';
import { quantizeValue } from '@/domain/scoring/rounding';

/** Both bounds are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const DURATION_RANGE_MINUTES: NumberRange = { min: 1, max: 600 };
export const ENERGY_RANGE_KCAL: NumberRange = { min: 0, max: 5000 };
export const HEART_RATE_RANGE_BPM: NumberRange = { min: 30, max: 230 };
export const WEIGHT_RANGE_KG: NumberRange = { min: 25, max: 300 };
export const MET_RANGE: NumberRange = { min: 1.5, max: 18 };
export const DAY_COUNT_RANGE: NumberRange = { min: 1, max: DAYS_PER_WEEK };
export const AGE_RANGE_YEARS: NumberRange = { min: 18, max: 120 };

/** The maximum length of the text in a number field. */
export const MAX_INPUT_LENGTH = 40;

export function isInRange(value: number, range: NumberRange): boolean {
  const quantized = quantizeValue(value);
  return quantized >= range.min && quantized <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}
