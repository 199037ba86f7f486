import { isDateInWeek } from '@/domain/calendar/weeks';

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

export function getBreakReason(
  breaks: readonly WeekBreak[],
  weekStartDate: string,
): BreakReason | null {
  return (
    breaks.findLast(({ midweekDate, reason }) => reason && isDateInWeek(midweekDate, weekStartDate))
      ?.reason ?? null
  );
}
