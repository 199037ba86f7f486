import { formatDate } from '@/domain/calendar/dateFormats';
import { getWeekEndDate } from '@/domain/calendar/weeks';

import type { ClassifiedWeek, WeekStatus } from './tracking';
import { BREAK_LABELS, type BreakReason } from './weekBreak';

export type WeekLabelCode = Exclude<WeekStatus, 'averaged' | 'break'> | BreakReason;

export const WEEK_LABELS: Record<WeekLabelCode, string> = {
  future: 'After today',
  'in-progress': 'In progress',
  'not-tracked': 'Not tracked',
  'partly-tracked': 'Partly tracked',
  'watch-data-missing': 'Watch data missing',
  ...BREAK_LABELS,
};

export const NOT_AVERAGED_LABEL = 'Not averaged';
export const NO_AVERAGE_LABEL = 'No average yet';

/** Returns every reason why `week` is not averaged, which is none for an averaged week. */
export function listWeekLabelCodes({
  status,
  breakReason,
  hasImportGap,
}: ClassifiedWeek): WeekLabelCode[] {
  if (status === 'not-tracked') return [status];
  const codes: WeekLabelCode[] = [];
  if (status === 'future' || status === 'in-progress' || status === 'partly-tracked')
    codes.push(status);
  if (breakReason) codes.push(breakReason);
  if (hasImportGap) codes.push('watch-data-missing');
  return codes;
}

/** Returns the labels of `listWeekLabelCodes`, except that of 'in-progress'. */
export function listExclusionLabels(week: ClassifiedWeek): string[] {
  return listWeekLabelCodes(week).flatMap((code) =>
    code === 'in-progress' ? [] : WEEK_LABELS[code],
  );
}

/** Gives "14 Dec 2026 – 10 Jan 2027". */
export function formatWeekSpan(firstWeekStartDate: string, lastWeekStartDate: string): string {
  return `${formatDate(firstWeekStartDate)} – ${formatDate(getWeekEndDate(lastWeekStartDate))}`;
}
