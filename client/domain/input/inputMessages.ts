import type { WeightUnit } from '@/domain/profile/profile';
import type { InputErrorCode } from '@/domain/result';
import { quantizeValue, roundUp } from '@/domain/scoring/rounding';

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
import { KCAL_PER_UNIT, KG_PER_UNIT, type EnergyUnit } from './units';

const ENERGY_NOUNS = { kcal: 'calories', kJ: 'kilojoules' };
const WEIGHT_EXAMPLES = {
  kg: 'in kilograms, such as 70 or 70.5',
  lb: 'in pounds, such as 165',
  st: 'in stones and pounds, such as 11 st 4',
};

function formatRange({ min, max }: NumberRange): string {
  return `between ${min} and ${max}`;
}

/** Returns the widest range of integers inside `range`, in a unit of size `unitSize`. */
function convertRange({ min, max }: NumberRange, unitSize: number): NumberRange {
  return { min: roundUp(min / unitSize), max: Math.floor(quantizeValue(max / unitSize)) };
}

export function getDurationMessage(error: InputErrorCode): string {
  if (error === 'ambiguous') return 'That could mean hours or minutes. Choose what you meant.';
  return error === 'malformed'
    ? 'Enter minutes, such as 45, or a time such as 1h 15 or 32:15.'
    : `Enter a time ${formatRange(DURATION_RANGE_MINUTES)} minutes.`;
}

export function getEnergyMessage(error: InputErrorCode, unit: EnergyUnit = 'kcal'): string {
  const range = convertRange(ENERGY_RANGE_KCAL, KCAL_PER_UNIT[unit]);
  return error === 'malformed'
    ? `Enter ${ENERGY_NOUNS[unit]} as a number, such as 250.`
    : `Enter ${ENERGY_NOUNS[unit]} ${formatRange(range)} ${unit}.`;
}

export function getWeightMessage(error: InputErrorCode, unit: WeightUnit): string {
  if (error === 'ambiguous') {
    return 'The last part could be pounds or part of a stone. Choose what you meant.';
  }
  return error === 'malformed'
    ? `Enter your weight ${WEIGHT_EXAMPLES[unit]}.`
    : `Enter a weight ${formatRange(convertRange(WEIGHT_RANGE_KG, KG_PER_UNIT[unit]))} ${unit}.`;
}

export function getHeartRateMessage(error: InputErrorCode): string {
  return error === 'malformed'
    ? 'Enter a heart rate as a whole number, such as 72.'
    : `Enter a heart rate ${formatRange(HEART_RATE_RANGE_BPM)}.`;
}

export function getMetMessage(error: InputErrorCode): string {
  return error === 'malformed'
    ? 'Enter a MET as a number, such as 3.5.'
    : `Enter a MET ${formatRange(MET_RANGE)}.`;
}

export function getDayCountMessage(error: InputErrorCode): string {
  return error === 'malformed'
    ? 'Enter the days as a whole number, such as 5.'
    : `Enter a whole number of days ${formatRange(DAY_COUNT_RANGE)}.`;
}

export function getBirthYearMessage(error: InputErrorCode, currentYear: number): string {
  return error === 'malformed'
    ? 'Enter only the year you were born, such as 1958.'
    : `Enter a four-digit birth year ${formatRange(getBirthYearRange(currentYear))}.`;
}
