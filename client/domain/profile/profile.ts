/** 'st' is stones and pounds. */
export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const KG_PER_LB = 0.45359237;
export const LB_PER_STONE = 14;

export interface Profile {
  weightKg: number;
  /** The unit in which the weight is entered and displayed. */
  weightUnit: WeightUnit;
  /** UTC ISO timestamp that identifies this weight entry. It is compared only for equality. */
  weightEnteredAt: string;
  birthYear: number;
  restingHr: number;
  restingHrSource: 'entered' | 'default';
  /** Read through `getHeartRateProfile`: an age-based value follows the current year. */
  maxHr: number;
  maxHrSource: 'entered' | 'age';
  /** 0 is Sunday. */
  weekStart: number;
  disclaimerAcceptedAt: string;
  onboarded: boolean;
  /** The device's calendar date at the first onboarding. */
  trackingStartDate: string;
}
