import type { WeightUnit } from '@/domain/profile/profile';
import { createFailure, createSuccess, type InputErrorCode, type Result } from '@/domain/result';
import { quantizeValue } from '@/domain/scoring/rounding';

import { interpretDuration } from './durationText';
import {
  AGE_RANGE_YEARS,
  DAY_COUNT_RANGE,
  DURATION_RANGE_MINUTES,
  ENERGY_RANGE_KCAL,
  HEART_RATE_RANGE_BPM,
  isInRange,
  MAX_INPUT_LENGTH,
  MET_RANGE,
  WEIGHT_RANGE_KG,
  type NumberRange,
} from './limits';
import {
  normalizeText,
  readDecimal,
  readGroupedDecimal,
  type InputReading,
  type Interpretation,
} from './numberText';
import { KCAL_PER_UNIT, type EnergyUnit } from './units';
import { interpretWeight } from './weightText';

export type ParseResult = Result<number, InputErrorCode>;

const ENERGY_QUANTITY = /^(.+?)(?: ?(?:(k?cals?|(?:kilo)?calories?)|(kjs?|kilojoules?))\.?)?$/;
const HEART_RATE_SUFFIX = / ?(bpm|\/min|beats( (a|per) minute)?)\.?$/;
const DAY_SUFFIX = / ?days?( (a|per) week)?$/;
const MET_SUFFIX = / ?mets?\.?$/;

/** Returns the distinct readings in `range`, or none for unambiguous text. */
function listValidReadings(interpretation: Interpretation, range: NumberRange): InputReading[] {
  if (typeof interpretation === 'number') return [];
  return interpretation.filter(
    ({ text, value }, index) =>
      isInRange(value, range) &&
      interpretation.findIndex((reading) => reading.text === text) === index,
  );
}

function parseNumberInRange(
  text: string,
  range: NumberRange,
  interpretText: (normalized: string) => Interpretation,
): ParseResult {
  if (text.length > MAX_INPUT_LENGTH) return createFailure('malformed');
  const normalized = normalizeText(text);
  if (normalized === '') return createFailure('empty');
  const value = interpretText(normalized);
  if (typeof value !== 'number') {
    return createFailure(listValidReadings(value, range).length > 0 ? 'ambiguous' : 'out-of-range');
  }
  if (Number.isNaN(value)) return createFailure('malformed');
  return isInRange(value, range)
    ? createSuccess(quantizeValue(value))
    : createFailure('out-of-range');
}

/** Returns minutes. Also accepts "1:15", "32:15", "0:32:15", "1h 15", "1.5h" and "1 1/2 hours". */
export function parseDuration(text: string): ParseResult {
  return parseNumberInRange(text, DURATION_RANGE_MINUTES, interpretDuration);
}

export function listDurationReadings(text: string): InputReading[] {
  return listValidReadings(interpretDuration(normalizeText(text)), DURATION_RANGE_MINUTES);
}

/** Returns kilocalories. A unit in `text` takes precedence over `unit`. */
export function parseEnergy(text: string, unit: EnergyUnit = 'kcal'): ParseResult {
  return parseNumberInRange(text, ENERGY_RANGE_KCAL, (normalized) => {
    const [, numberText = '', kcalUnit, kjUnit] = ENERGY_QUANTITY.exec(normalized) ?? [];
    return readGroupedDecimal(numberText) * KCAL_PER_UNIT[kcalUnit ? 'kcal' : kjUnit ? 'kJ' : unit];
  });
}

/** Returns kilograms. A unit in `text`, as in "11 st 4", takes precedence over `unit`. */
export function parseWeight(text: string, unit: WeightUnit): ParseResult {
  return parseNumberInRange(text, WEIGHT_RANGE_KG, (normalized) =>
    interpretWeight(normalized, unit),
  );
}

export function listWeightReadings(text: string, unit: WeightUnit): InputReading[] {
  return listValidReadings(interpretWeight(normalizeText(text), unit), WEIGHT_RANGE_KG);
}

export function parseMet(text: string): ParseResult {
  return parseNumberInRange(text, MET_RANGE, (normalized) =>
    readDecimal(normalized.replace(MET_SUFFIX, '')),
  );
}

/** Parses an integer in `range`. `unitSuffix` matches an optional lower-case unit. */
export function parseInteger(
  text: string,
  range: NumberRange,
  unitSuffix: RegExp = /$/,
): ParseResult {
  return parseNumberInRange(text, range, (normalized) => {
    const value = readGroupedDecimal(normalized.replace(unitSuffix, ''));
    return Number.isInteger(value) ? value : NaN;
  });
}

/** Returns whole beats per minute. */
export function parseHeartRate(text: string): ParseResult {
  return parseInteger(text, HEART_RATE_RANGE_BPM, HEART_RATE_SUFFIX);
}

/** Returns whole days per week. */
export function parseDayCount(text: string): ParseResult {
  return parseInteger(text, DAY_COUNT_RANGE, DAY_SUFFIX);
}

export function getBirthYearRange(currentYear: number): NumberRange {
  return { min: currentYear - AGE_RANGE_YEARS.max, max: currentYear - AGE_RANGE_YEARS.min };
}

export function parseBirthYear(text: string, currentYear: number): ParseResult {
  return parseInteger(text, getBirthYearRange(currentYear));
}
