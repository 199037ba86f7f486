import { getWeekEndDate } from '@/domain/calendar/weeks';
import { isAtLeast } from '@/domain/scoring/rounding';

/** Sets the target from the week that contains `midweekDate` until the next change. */
export interface TargetChange {
  midweekDate: string;
  /** Null removes the target. */
  metHours: number | null;
  userEditedAt: string;
}

export const TARGET_REACHED_LABEL = 'Target reached';

/** `changes` is ordered by date. */
export function getWeekTarget(
  changes: readonly TargetChange[],
  weekStartDate: string,
): number | null {
  const endDate = getWeekEndDate(weekStartDate);
  return changes.findLast(({ midweekDate }) => midweekDate <= endDate)?.metHours ?? null;
}

export function isTargetReached(totalMetH: number, targetMetH: number | null): boolean {
  return targetMetH !== null && isAtLeast(totalMetH, targetMetH);
}
