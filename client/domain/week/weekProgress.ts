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

export interface ThresholdGap {
  /** The threshold minus the displayed total, so that the two displayed figures add up. */
  displayedMetH: number;
  walkingMinutes: number;
}

export interface NextZoneGap extends ThresholdGap {
  zone: WeeklyZone;
}

export function calculateWalkingMetHours(durationMin: number): number {
  return calculateMetHours(getActivity(WALKING_KEY).met, durationMin);
}

/** Returns the fewest whole minutes of walking that reach `metHours`. */
export function calculateWalkingMinutes(metHours: number): number {
  return calculateRequiredMinutes(metHours, getActivity(WALKING_KEY).met);
}

/** Returns the unrounded weekly total after one more walk of `NEXT_WALK_MINUTES`. */
export function addNextWalk(totalMetH: number): number {
  return totalMetH + calculateWalkingMetHours(NEXT_WALK_MINUTES);
}

/** `totalMetH` must be below `thresholdMetH`. */
export function getThresholdGap(totalMetH: number, thresholdMetH: number): ThresholdGap {
  return {
    displayedMetH: quantizeValue(thresholdMetH - roundHalfUp(totalMetH, 1)),
    walkingMinutes: calculateWalkingMinutes(thresholdMetH - totalMetH),
  };
}

/** Returns the distance to the next zone, or null in the highest zone. */
export function getNextZoneGap(totalMetH: number): NextZoneGap | null {
  const zone = getNextZone(getWeeklyZone(totalMetH));
  return zone && { zone, ...getThresholdGap(totalMetH, ZONE_THRESHOLDS[zone]) };
}
