import { formatDecimal } from '@/domain/scoring/rounding';

import { KG_PER_LB, type WeightUnit } from './profile';

/** Gives the number alone, to one decimal digit: (70, 'lb') gives "154.3". */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return formatDecimal(unit === 'lb' ? weightKg / KG_PER_LB : weightKg, 1);
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatWeightValue(weightKg, unit)}\u00A0${unit}`;
}

/** Gives "165 lb is 74.8 kg", with `unit` first. */
export function formatWeightConversion(weightKg: number, unit: WeightUnit): string {
  const otherUnit = unit === 'kg' ? 'lb' : 'kg';
  return `${formatWeight(weightKg, unit)} is ${formatWeight(weightKg, otherUnit)}`;
}
