import { getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { calculateMetHours, calculateRequiredMinutes } from '@/domain/scoring/met';
import { quantizeValue, roundHalfUp } from '@/domain/scoring/rounding';
import {
  getNextZone,
  getWeeklyZone,
  ZONE_THRESHOLDS,
  type WeeklyZone,
} from '@/domain/scoring/zones';

export const NEXT_WALK_MINUTES = 30;

export interface NextZoneGap {
  zone: WeeklyZone;
  /** The threshold minus the displayed total, so that the two displayed figures add up. */
  displayedMetH: number;
  walkingMin: number;
}

/** Returns the unrounded weekly total after one more walk of `NEXT_WALK_MINUTES`. */
export function addNextWalk(totalMetH: number): number {
  return totalMetH + calculateMetHours(getActivity(WALKING_KEY).met, NEXT_WALK_MINUTES);
}

/** Returns the distance to the next zone, or null in the highest zone. */
export function getNextZoneGap(totalMetH: number): NextZoneGap | null {
  const zone = getNextZone(getWeeklyZone(totalMetH));
  if (!zone) return null;
  const threshold = ZONE_THRESHOLDS[zone];
  return {
    zone,
    displayedMetH: quantizeValue(threshold - roundHalfUp(totalMetH, 1)),
    walkingMin: calculateRequiredMinutes(threshold - totalMetH, getActivity(WALKING_KEY).met),
  };
}
