import { getMidweekDate, getWeekEndDate } from '@/domain/calendar/weeks';
import { isAtLeast } from '@/domain/scoring/rounding';
import { SCALE_MAX_MET_H } from '@/domain/scoring/zones';

/** Sets the target from the week that contains `midweekDate` until the next change. */
export interface TargetChange {
  midweekDate: string;
  /** Null removes the target. */
  metHours: number | null;
  userEditedAt: string;
}

export const TARGET_RANGE_MET_H = { min: 1, max: SCALE_MAX_MET_H };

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

/**
 * Returns the rows to upsert so that `edit` applies from the week of `weekStartDate` on. A stored
 * change can lie ahead after `weekStart` or the clock has changed. It is overwritten, not deleted,
 * so that a restored backup does not add it again.
 */
export function createTargetChanges(
  storedChanges: readonly TargetChange[],
  weekStartDate: string,
  edit: Omit<TargetChange, 'midweekDate'>,
): TargetChange[] {
  const { min, max } = TARGET_RANGE_MET_H;
  if (edit.metHours !== null && !(edit.metHours >= min && edit.metHours <= max)) {
    throw new RangeError(`metHours must be null or a number from ${min} to ${max}`);
  }
  const firstDate = getMidweekDate(weekStartDate);
  const laterDates = storedChanges
    .map(({ midweekDate }) => midweekDate)
    .filter((date) => date > firstDate);
  return [firstDate, ...laterDates].map((midweekDate) => ({ midweekDate, ...edit }));
}
