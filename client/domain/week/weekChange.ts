import { getWeeklyZone, type WeeklyZone } from '@/domain/scoring/zones';

import { isTargetReached } from './weeklyTarget';

/** The unrounded totals of a week before and after a save. */
export interface WeekChange {
  weekStartDate: string;
  beforeMetH: number;
  afterMetH: number;
  targetMetH: number | null;
}

/** Returns the week's new zone if the change raises it. */
export function getReachedZone({ beforeMetH, afterMetH }: WeekChange): WeeklyZone | null {
  const zone = getWeeklyZone(afterMetH);
  return afterMetH > beforeMetH && zone !== getWeeklyZone(beforeMetH) ? zone : null;
}

export function isTargetNewlyReached({ beforeMetH, afterMetH, targetMetH }: WeekChange): boolean {
  return isTargetReached(afterMetH, targetMetH) && !isTargetReached(beforeMetH, targetMetH);
}
