export type WeightUnit = 'kg' | 'lb';

export const KG_PER_LB = 0.45359237;

export interface Profile {
  weightKg: number;
  /** The unit in which the weight is entered and displayed. */
  weightUnit: WeightUnit;
  /** UTC ISO timestamp. A weight correction applies to workouts created at or after it. */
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
