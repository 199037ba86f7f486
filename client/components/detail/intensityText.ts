import {
  getHighIntensityReason,
  HIGH_INTENSITY_MET,
  HIGH_INTENSITY_ZONE_MINUTES,
  isHighIntensity,
} from '@/domain/scoring/met';
import { roundHalfUp } from '@/domain/scoring/rounding';
import { ROUNDED_UP_PREFIX } from '@/domain/scoring/zones';
import type { Workout } from '@/domain/workout/workout';

function roundZoneMinutes(minutes: number): number {
  return roundHalfUp(minutes, 1);
}

export function formatZoneMinutes(minutes: number): string {
  return `${roundZoneMinutes(minutes)} min`;
}

/** Says "just under" when the displayed zone minutes reach the threshold and the exact ones do not. */
export function formatIntensityReason({ met, z4Min, z5Min }: Workout): string {
  const reason = getHighIntensityReason({ met, z4Min, z5Min });
  if (reason === 'met') return `Its MET is ${HIGH_INTENSITY_MET} or more.`;
  if (reason === 'heart-rate') {
    return `It has ${HIGH_INTENSITY_ZONE_MINUTES} minutes or more in heart-rate zones 4 and 5.`;
  }
  const displayed = { met, z4Min: roundZoneMinutes(z4Min), z5Min: roundZoneMinutes(z5Min) };
  const qualifier = isHighIntensity(displayed) ? ROUNDED_UP_PREFIX : 'under';
  return `Its MET is below ${HIGH_INTENSITY_MET}, with ${qualifier} ${HIGH_INTENSITY_ZONE_MINUTES} minutes recorded in heart-rate zones 4 and 5.`;
}
