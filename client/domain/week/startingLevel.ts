import { TRIAL } from '@/domain/education/trial';
import { parseInteger, type ParseResult } from '@/domain/input/inputParsers';
import { clampToRange, type NumberRange } from '@/domain/input/limits';
import { quantizeValue, roundHalfUp, roundUp } from '@/domain/scoring/rounding';

import { TARGET_RANGE_MET_H } from './weeklyTarget';

export const WEEKLY_WALKING_RANGE_MINUTES: NumberRange = { min: 0, max: 3000 };

const MINUTE_SUFFIX = / ?(m|mins?|minutes?)\.?( (a|per) week)?$/;

export interface TrialGoal {
  metHours: number;
  /** True when the top of the trial's range applies in place of the full increase. */
  isCapped: boolean;
}

/** Returns whole minutes of walking per week. */
export function parseWeeklyWalking(text: string): ParseResult {
  return parseInteger(text, WEEKLY_WALKING_RANGE_MINUTES, MINUTE_SUFFIX);
}

/** Adds the trial's increase to the displayed level. Returns null from the top of its range up. */
export function getTrialGoal(levelMetH: number): TrialGoal | null {
  const displayedMetH = roundHalfUp(levelMetH, 1);
  const limitMetH = TRIAL.laterWeeklyMetH.max;
  if (displayedMetH >= limitMetH) return null;
  const sumMetH = quantizeValue(displayedMetH + TRIAL.addedWeeklyMetH);
  return { metHours: Math.min(sumMetH, limitMetH), isCapped: sumMetH > limitMetH };
}

/** The first value of the target control is the user's own level: the app proposes no increase. */
export function getInitialTarget(levelMetH: number | null): number {
  return clampToRange(roundUp(levelMetH ?? 0), TARGET_RANGE_MET_H);
}
