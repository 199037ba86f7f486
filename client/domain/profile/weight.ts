import { formatDecimal, roundHalfUp } from '@/domain/scoring/rounding';

import { KG_PER_LB, LB_PER_STONE, type WeightUnit } from './profile';

/** Gives the numbers alone, to one decimal digit: (70, 'lb') ["154.3"], (70, 'st') ["11", "0.3"]. */
export function formatWeightParts(
  weightKg: number,
  unit: WeightUnit,
): [value: string, remainingPounds?: string] {
  if (unit === 'kg') return [formatDecimal(weightKg, 1)];
  const pounds = roundHalfUp(weightKg / KG_PER_LB, 1);
  return unit === 'lb'
    ? [String(pounds)]
    : [String(Math.floor(pounds / LB_PER_STONE)), formatDecimal(pounds % LB_PER_STONE, 1)];
}

/** Gives "70 kg", "165 lb" or "11 st 4 lb". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  const [value, remainingPounds = '0'] = formatWeightParts(weightKg, unit);
  const text = `${value}\u00A0${unit}`;
  return remainingPounds === '0' ? text : `${text} ${remainingPounds}\u00A0lb`;
}

/** Formats in pounds when `unit` is 'kg', and in kilograms otherwise. */
export function formatAlternateWeight(weightKg: number, unit: WeightUnit): string {
  return formatWeight(weightKg, unit === 'kg' ? 'lb' : 'kg');
}

/** Gives "165 lb is 74.8 kg", with `unit` first. */
export function formatWeightConversion(weightKg: number, unit: WeightUnit): string {
  return `${formatWeight(weightKg, unit)} is ${formatAlternateWeight(weightKg, unit)}`;
}
