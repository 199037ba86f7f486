import type { Profile } from './profile';

/** Returns the sentence that accompanies heart-rate zones, or null when the rate was entered. */
export function getRestingHeartRateNote({
  restingHr,
  restingHrSource,
}: Pick<Profile, 'restingHr' | 'restingHrSource'>): string | null {
  return restingHrSource === 'default' ? `A resting heart rate of ${restingHr} is assumed.` : null;
}
