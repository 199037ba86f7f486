import { isRegionIn, type Region } from '@/domain/calendar/region';
import { KG_PER_LB, LB_PER_STONE, type WeightUnit } from '@/domain/profile/profile';

export const ENERGY_UNITS = ['kcal', 'kJ'] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

const KJ_PER_KCAL = 4.184;
export const KCAL_PER_UNIT = { kcal: 1, kJ: 1 / KJ_PER_KCAL };

export const KG_PER_UNIT = { kg: 1, lb: KG_PER_LB, st: LB_PER_STONE * KG_PER_LB };

/** Where people state their weight in pounds. British and Irish clinics weigh in kilograms. */
const POUND_REGIONS = 'AS CA GU LR MP PR UM US VI';

export function getDefaultWeightUnit(region: Region): WeightUnit {
  return isRegionIn(region, POUND_REGIONS) ? 'lb' : 'kg';
}
