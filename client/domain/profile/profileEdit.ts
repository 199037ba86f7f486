import { getHeartRateProfile, type HeartRateFields } from '@/domain/scoring/heartRate';

/** A change applies to later workouts only. A correction also applies to stored ones. */
export type EditKind = 'change' | 'correction';

/** An absent kind means a change. */
export interface EditKinds {
  weight?: EditKind;
  heartRate?: EditKind;
}

/** Compares the effective rates, so a new birth year counts when the maximum is age-based. */
export function hasHeartRateChanged(
  stored: HeartRateFields,
  edited: HeartRateFields,
  currentYear: number,
): boolean {
  const previous = getHeartRateProfile(stored, currentYear);
  const next = getHeartRateProfile(edited, currentYear);
  return previous.restingHr !== next.restingHr || previous.maxHr !== next.maxHr;
}
