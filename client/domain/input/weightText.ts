import { LB_PER_STONE, type WeightUnit } from '@/domain/profile/profile';
import { formatDecimal } from '@/domain/scoring/rounding';

import { readDecimal, readFraction, type InputReading, type Interpretation } from './numberText';
import { KG_PER_UNIT } from './units';

const KG_UNIT = ' ?(?:kgs?|kilos?|kilogram(?:me)?s?)\\.?';
const LB_UNIT = ' ?(?:lbs?|pounds?)\\.?';
const STONE_UNIT = ' ?(?:stones?|st)\\.?';

const QUANTITY = new RegExp(`^(.+?)(?:(${KG_UNIT})|(${LB_UNIT})|(${STONE_UNIT}))?$`);
const STONES_AND_POUNDS = new RegExp(`^(\\d+)${STONE_UNIT},? ?(?:and )?(\\d.*?)(?:${LB_UNIT})?$`);
/** "11 4" or "11:4", as a scale displays it. */
const UNITLESS_STONES_AND_POUNDS = new RegExp(`^(\\d+)(?: ?[:-] ?| )(\\d(?!/).*?)(?:${LB_UNIT})?$`);
/** The digits after the separator can be pounds or a fraction of a stone. */
const POUND_LIKE_DECIMAL = /^(\d+)[.,](0?[1-9]|1[0-3])$/;

function convertStonesToKg(stones: number, pounds: number): number {
  return pounds < LB_PER_STONE ? stones * KG_PER_UNIT.st + pounds * KG_PER_UNIT.lb : NaN;
}

function createReading(stones: number, pounds: number): InputReading {
  const text = `${stones} st ${formatDecimal(pounds, 1)} lb`;
  return { label: text, text, value: convertStonesToKg(stones, pounds) };
}

function readAmount(text: string): number {
  return readFraction(text) || readDecimal(text);
}

/** Returns kilograms. `text` is normalized, and a unit in it takes precedence over `defaultUnit`. */
export function interpretWeight(text: string, defaultUnit: WeightUnit): Interpretation {
  const [, stones, pounds] =
    STONES_AND_POUNDS.exec(text) ??
    (defaultUnit === 'st' ? UNITLESS_STONES_AND_POUNDS.exec(text) : null) ??
    [];
  if (pounds) return convertStonesToKg(Number(stones), readAmount(pounds));

  const [, numberText = '', kgUnit, lbUnit, stoneUnit] = QUANTITY.exec(text) ?? [];
  const unit = kgUnit ? 'kg' : lbUnit ? 'lb' : stoneUnit ? 'st' : defaultUnit;
  const amount = readAmount(numberText);
  const [, integerPart, fractionDigits] = POUND_LIKE_DECIMAL.exec(numberText) ?? [];
  const isHalfStone = stoneUnit && fractionDigits === '5';
  if (unit !== 'st' || !fractionDigits || isHalfStone) return amount * KG_PER_UNIT[unit];
  return [Number(fractionDigits), (amount % 1) * LB_PER_STONE].map((poundCount) =>
    createReading(Number(integerPart), poundCount),
  );
}
