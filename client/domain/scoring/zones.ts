import { formatMetHours, isAtLeast, roundHalfUp } from './rounding';

export const WEEKLY_ZONES = ['Baseline', 'Active', 'Shield', 'Peak'] as const;
export type WeeklyZone = (typeof WEEKLY_ZONES)[number];

/** Inclusive lower bound of each zone, in MET-hours per week. */
export const ZONE_THRESHOLDS: Record<WeeklyZone, number> = {
  Baseline: 0,
  Active: 9,
  Shield: 20,
  Peak: 27,
};

export const ZONE_LABELS: Record<WeeklyZone, string> = {
  Baseline: 'Baseline',
  Active: 'Active',
  Shield: 'Shield',
  Peak: 'Peak Resilience',
};

/** Upper end of the gauge and of bar scales, in MET-hours. */
export const SCALE_MAX_MET_H = 35;

/** Returns the zone for an unrounded weekly total. */
export function getWeeklyZone(totalMetH: number): WeeklyZone {
  return WEEKLY_ZONES.findLast((zone) => isAtLeast(totalMetH, ZONE_THRESHOLDS[zone])) ?? 'Baseline';
}

export function getNextZone(zone: WeeklyZone): WeeklyZone | null {
  return WEEKLY_ZONES[WEEKLY_ZONES.indexOf(zone) + 1] ?? null;
}

/** Returns the zone's interval on the scale from 0 to `SCALE_MAX_MET_H`. */
export function getZoneInterval(zone: WeeklyZone): { start: number; end: number } {
  const nextZone = getNextZone(zone);
  return {
    start: ZONE_THRESHOLDS[zone],
    end: nextZone ? ZONE_THRESHOLDS[nextZone] : SCALE_MAX_MET_H,
  };
}

/** Gives "below 9", "9 to below 20" or "27 or more". */
export function formatZoneRange(zone: WeeklyZone): string {
  const { start, end } = getZoneInterval(zone);
  if (!getNextZone(zone)) return `${start} or more`;
  return start === 0 ? `below ${end}` : `${start} to below ${end}`;
}

/** Gives "Baseline below 9" and likewise for each higher zone. */
export function listZoneRanges(): string[] {
  return WEEKLY_ZONES.map((zone) => `${ZONE_LABELS[zone]} ${formatZoneRange(zone)}`);
}

/** True when `totalMetH` displays as a threshold or target that it has not reached, as 19.95 does. */
export function isRoundedUpToThreshold(
  totalMetH: number,
  targetMetH: number | null = null,
): boolean {
  const displayedMetH = roundHalfUp(totalMetH, 1);
  return [...Object.values(ZONE_THRESHOLDS), targetMetH].some(
    (threshold) =>
      threshold !== null && isAtLeast(displayedMetH, threshold) && !isAtLeast(totalMetH, threshold),
  );
}

export const ROUNDED_UP_PREFIX = 'just under';

/** Formats a total that is displayed with its zone: "18.5" or "just under 20.0". */
export function formatWeeklyTotal(totalMetH: number, targetMetH: number | null = null): string {
  const total = formatMetHours(totalMetH);
  return isRoundedUpToThreshold(totalMetH, targetMetH) ? `${ROUNDED_UP_PREFIX} ${total}` : total;
}

/** Gives "18.5 MET-hours, Active zone". */
export function formatTotalWithZone(totalMetH: number, targetMetH: number | null = null): string {
  return `${formatWeeklyTotal(totalMetH, targetMetH)} MET-hours, ${ZONE_LABELS[getWeeklyZone(totalMetH)]} zone`;
}
