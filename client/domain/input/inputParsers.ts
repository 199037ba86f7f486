import { KG_PER_LB, type WeightUnit } from '@/domain/profile/profile';
import { createFailure, createSuccess, type InputErrorCode, type Result } from '@/domain/result';
import { MINUTES_PER_HOUR } from '@/domain/scoring/met';
import { quantizeValue } from '@/domain/scoring/rounding';

import {
  AGE_RANGE_YEARS,
  DAY_COUNT_RANGE,
  DURATION_RANGE_MINUTES,
  ENERGY_RANGE_KCAL,
  HEART_RATE_RANGE_BPM,
  isInRange,
  MET_RANGE,
  WEIGHT_RANGE_KG,
  type NumberRange,
} from './limits';

export type ParseResult = Result<number, InputErrorCode>;

const MINUTE_SUFFIX = / ?(m|mins?|minutes?)\.?$/;
const ENERGY_SUFFIX = / ?(k?cals?|(kilo)?calories?)\.?$/;
const KG_SUFFIX = / ?(kgs?|kilos?|kilograms?)\.?$/;
const LB_SUFFIX = / ?(lbs?|pounds?)\.?$/;
const HEART_RATE_SUFFIX = / ?(bpm|beats( (a|per) minute)?)\.?$/;
const DAY_SUFFIX = / ?days?( (a|per) week)?$/;
const MET_SUFFIX = / ?mets?\.?$/;

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200", "1.200" or "1 200", with an optional fraction after a different separator. */
const GROUPED_DECIMAL = /^([1-9]\d{0,2})([., ])(\d{3})((?!\2)[.,]\d*)?$/;
const COLON_DURATION = /^(\d+) ?: ?([0-5]\d)(?: ?(?:h|hrs?|hours?))?$/;
const HOURS_AND_MINUTES = /^(\d+) ?(?:h|hrs?|hours?)[.,]? ?(?:and )?([0-5]?\d)$/;
const DECIMAL_HOURS = /^([\d.,]+) ?(?:h|hrs?|hours?)\.?$/;
/** The fraction of "1.30h" can be minutes or hundredths. ".00", ".25" and ".50" are hundredths. */
const MINUTE_LIKE_FRACTION = /[.,](?!00|25|50)[0-5]\d$/;
/** A unitless decimal below this value can be hours or minutes. */
const AMBIGUOUS_DURATION_LIMIT = 10;

/** Converts full-width and Arabic-Indic characters to ASCII, folds case and collapses whitespace. */
function normalizeText(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - 0xfee0),
    )
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/[\s\u066C]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns NaN unless all of `text` is an unsigned decimal. */
function readDecimal(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function readGroupedDecimal(text: string): number {
  return readDecimal(text.replace(GROUPED_DECIMAL, '$1$3$4'));
}

function readInteger(text: string): number {
  const value = readGroupedDecimal(text);
  return Number.isInteger(value) ? value : NaN;
}

/** `readValue` receives normalized text and returns NaN when it is malformed. */
function parseNumberInRange(
  text: string,
  range: NumberRange,
  readValue: (normalized: string) => number | 'ambiguous',
): ParseResult {
  const normalized = normalizeText(text);
  if (normalized === '') return createFailure('empty');
  const value = readValue(normalized);
  if (value === 'ambiguous') return createFailure(value);
  if (Number.isNaN(value)) return createFailure('malformed');
  return isInRange(value, range)
    ? createSuccess(quantizeValue(value))
    : createFailure('out-of-range');
}

function readDuration(text: string): number | 'ambiguous' {
  const unitless = text.replace(MINUTE_SUFFIX, '');
  const parts = COLON_DURATION.exec(text) ?? HOURS_AND_MINUTES.exec(unitless);
  if (parts) return Number(parts[1]) * MINUTES_PER_HOUR + Number(parts[2]);
  const hours = DECIMAL_HOURS.exec(text)?.[1];
  if (hours)
    return MINUTE_LIKE_FRACTION.test(hours) ? 'ambiguous' : readDecimal(hours) * MINUTES_PER_HOUR;
  const minutes = readGroupedDecimal(unitless);
  const isUnitlessDecimal = unitless === text && /[.,]\d/.test(text);
  return isUnitlessDecimal && minutes < AMBIGUOUS_DURATION_LIMIT ? 'ambiguous' : minutes;
}

/** Returns minutes. Also accepts "1:15", "1h 15" and "1.5h". */
export function parseDuration(text: string): ParseResult {
  return parseNumberInRange(text, DURATION_RANGE_MINUTES, readDuration);
}

/** Returns kilocalories. */
export function parseEnergy(text: string): ParseResult {
  return parseNumberInRange(text, ENERGY_RANGE_KCAL, (normalized) =>
    readGroupedDecimal(normalized.replace(ENERGY_SUFFIX, '')),
  );
}

/** Returns kilograms. A unit in `text` takes precedence over `unit`. */
export function parseWeight(text: string, unit: WeightUnit): ParseResult {
  return parseNumberInRange(text, WEIGHT_RANGE_KG, (normalized) => {
    const isPounds = LB_SUFFIX.test(normalized) || (unit === 'lb' && !KG_SUFFIX.test(normalized));
    return isPounds
      ? readDecimal(normalized.replace(LB_SUFFIX, '')) * KG_PER_LB
      : readDecimal(normalized.replace(KG_SUFFIX, ''));
  });
}

export function parseMet(text: string): ParseResult {
  return parseNumberInRange(text, MET_RANGE, (normalized) =>
    readDecimal(normalized.replace(MET_SUFFIX, '')),
  );
}

/** Parses an integer in `range`. `unitSuffix` matches an optional lower-case unit. */
function parseInteger(text: string, range: NumberRange, unitSuffix: RegExp = /$/): ParseResult {
  return parseNumberInRange(text, range, (normalized) =>
    readInteger(normalized.replace(unitSuffix, '')),
  );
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
