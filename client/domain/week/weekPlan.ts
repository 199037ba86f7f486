import { addCalendarWeeks, isDateInWeek } from '@/domain/calendar/weeks';
import { getEarliestStartDate } from '@/domain/workout/workoutStartLimits';

import { getBreakReason, type BreakReason, type WeekBreak } from './weekBreak';
import { getWeekTarget, TARGET_RANGE_MET_H, type TargetChange } from './weeklyTarget';
import type { WeekOverview } from './weekSummary';

/** The target and the break of a week and of the adjacent weeks. */
export interface WeekPlan {
  targetMetH: number | null;
  previousTargetMetH: number | null;
  /** For the current week it differs from `targetMetH` only after `weekStart` has changed. */
  nextTargetMetH: number | null;
  breakReason: BreakReason | null;
  previousBreakReason: BreakReason | null;
}

export type PlannedWeek = WeekOverview & WeekPlan;

/** A week can be 'future' and have workouts when the phone's clock is, or was, wrong. */
export type WeekTense = 'past' | 'current' | 'future';

export function getWeekTense(weekStartDate: string, today: string): WeekTense {
  if (isDateInWeek(today, weekStartDate)) return 'current';
  return weekStartDate < today ? 'past' : 'future';
}

/** True when the editor accepts a manual start on `date`. */
export function canAddWorkoutOnDate(date: string, today: string): boolean {
  return date >= getEarliestStartDate(today) && date <= today;
}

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

/** Returns the previous week's reason when it is medical and this week is not a break itself. */
export function getEndedMedicalBreak(plan: WeekPlan): Exclude<BreakReason, 'away'> | null {
  return plan.breakReason || plan.previousBreakReason === 'away' ? null : plan.previousBreakReason;
}

/** False at the lowest target, and once the user has chosen another target in this week. */
export function shouldOfferLowerTarget({ targetMetH, previousTargetMetH }: WeekPlan): boolean {
  return (
    targetMetH !== null && targetMetH > TARGET_RANGE_MET_H.min && targetMetH === previousTargetMetH
  );
}
