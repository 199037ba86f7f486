import { KG_PER_LB, type WeightUnit } from '@/domain/profile/profile';
import type { InputErrorCode } from '@/domain/result';

import { getBirthYearRange } from './inputParsers';
import {
  DAY_COUNT_RANGE,
  DURATION_RANGE_MINUTES,
  ENERGY_RANGE_KCAL,
  HEART_RATE_RANGE_BPM,
  MET_RANGE,
  WEIGHT_RANGE_KG,
  type NumberRange,
} from './limits';

function formatRange({ min, max }: NumberRange): string {
  return `between ${min} and ${max}`;
}

export const ENERGY_MESSAGE = `Enter calories ${formatRange(ENERGY_RANGE_KCAL)} kcal.`;
export const HEART_RATE_MESSAGE = `Enter a heart rate ${formatRange(HEART_RATE_RANGE_BPM)}, as a whole number.`;
export const DAY_COUNT_MESSAGE = `Enter a whole number of days ${formatRange(DAY_COUNT_RANGE)}.`;
export const MET_MESSAGE = `Enter a MET ${formatRange(MET_RANGE)}.`;

export function getDurationMessage(error: InputErrorCode): string {
  return error === 'ambiguous'
    ? 'That could mean hours or minutes. Enter minutes, such as 90, or hours and minutes, such as 1:30.'
    : `Enter a time ${formatRange(DURATION_RANGE_MINUTES)} minutes.`;
}

export function getWeightMessage(unit: WeightUnit): string {
  const kgPerUnit = unit === 'lb' ? KG_PER_LB : 1;
  const range = {
    min: Math.ceil(WEIGHT_RANGE_KG.min / kgPerUnit),
    max: Math.floor(WEIGHT_RANGE_KG.max / kgPerUnit),
  };
  return `Enter a weight ${formatRange(range)} ${unit}.`;
}

export function getBirthYearMessage(currentYear: number): string {
  return `Enter a four-digit birth year ${formatRange(getBirthYearRange(currentYear))}.`;
}
