import { getHeartRateProfile, type HeartRateFields } from '@/domain/scoring/heartRate';

/** A change applies to later workouts only. A correction also applies to stored ones. */
export type EditKind = 'change' | 'correction';

/** An absent kind means a change. */
export interface EditKinds {
  weight?: EditKind;
  heartRate?: EditKind;
}

export interface HeartRateChange {
  field: 'restingHr' | 'maxHr' | 'birthYear';
  previous: number;
  next: number;
}

/** Returns the edits that move the zones. The birth year is one when the maximum is age-based. */
export function listHeartRateChanges(
  stored: HeartRateFields,
  edited: HeartRateFields,
  currentYear: number,
): HeartRateChange[] {
  const previous = { ...stored, ...getHeartRateProfile(stored, currentYear) };
  const next = { ...edited, ...getHeartRateProfile(edited, currentYear) };
  const isAgeBased = stored.maxHrSource === 'age' && edited.maxHrSource === 'age';
  return (['restingHr', isAgeBased ? 'birthYear' : 'maxHr'] as const)
    .filter((field) => previous[field] !== next[field])
    .map((field) => ({ field, previous: previous[field], next: next[field] }));
}
