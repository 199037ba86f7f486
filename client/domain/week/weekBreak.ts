import { getMidweekDate, isDateInWeek } from '@/domain/calendar/weeks';

export const BREAK_REASONS = ['unwell', 'hospital', 'away'] as const;
export type BreakReason = (typeof BREAK_REASONS)[number];

export const BREAK_LABELS: Record<BreakReason, string> = {
  unwell: 'Unwell',
  hospital: 'In hospital',
  away: 'Away',
};

/** Applies to the week that contains `midweekDate`. */
export interface WeekBreak {
  midweekDate: string;
  /** Null for a removed break, which a restored backup must not add again. */
  reason: BreakReason | null;
  userEditedAt: string;
}

function filterBreaksByWeek(breaks: readonly WeekBreak[], weekStartDate: string): WeekBreak[] {
  return breaks.filter(
    ({ midweekDate, reason }) => reason && isDateInWeek(midweekDate, weekStartDate),
  );
}

export function getBreakReason(
  breaks: readonly WeekBreak[],
  weekStartDate: string,
): BreakReason | null {
  return filterBreaksByWeek(breaks, weekStartDate).at(-1)?.reason ?? null;
}

/**
 * Returns the rows to upsert so that the week of `weekStartDate` has `edit.reason`. After
 * `weekStart` has changed, the week can hold breaks on dates other than its fourth day.
 */
export function createBreakChanges(
  storedBreaks: readonly WeekBreak[],
  weekStartDate: string,
  edit: Omit<WeekBreak, 'midweekDate'>,
): WeekBreak[] {
  const storedDates = filterBreaksByWeek(storedBreaks, weekStartDate).map(
    ({ midweekDate }) => midweekDate,
  );
  const dates = new Set([getMidweekDate(weekStartDate), ...storedDates]);
  return [...dates].map((midweekDate) => ({ midweekDate, ...edit }));
}
