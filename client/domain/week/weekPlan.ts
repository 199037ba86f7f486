import { addCalendarWeeks } from '@/domain/calendar/weeks';

import { getBreakReason, type BreakReason, type WeekBreak } from './weekBreak';
import { getWeekTarget, type TargetChange } from './weeklyTarget';
import type { WeekOverview } from './weekSummary';

/** The target and the break of a week and of its neighbours. */
export interface WeekPlan {
  targetMetH: number | null;
  previousTargetMetH: number | null;
  /** For the current week it differs from `targetMetH` only after `weekStart` has changed. */
  nextTargetMetH: number | null;
  breakReason: BreakReason | null;
  previousBreakReason: BreakReason | null;
}

export type PlannedWeek = WeekOverview & WeekPlan;

export function getWeekPlan(
  weekStartDate: string,
  changes: readonly TargetChange[],
  breaks: readonly WeekBreak[],
): WeekPlan {
  const previousStartDate = addCalendarWeeks(weekStartDate, -1);
  return {
    targetMetH: getWeekTarget(changes, weekStartDate),
    previousTargetMetH: getWeekTarget(changes, previousStartDate),
    nextTargetMetH: getWeekTarget(changes, addCalendarWeeks(weekStartDate, 1)),
    breakReason: getBreakReason(breaks, weekStartDate),
    previousBreakReason: getBreakReason(breaks, previousStartDate),
  };
}
