import { roundHalfUp } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, getWeeklyZone } from '@/domain/scoring/zones';
import type { WeekSummary } from '@/domain/week/weekSummary';

import { formatCount } from '../plurals';
import type { ReportWeek } from './reportWeeks';
import type { ReportFigure } from './types';

type WeekTotals = Pick<WeekSummary, 'totalMetH' | 'totalMin' | 'workoutCount'>;

function formatTotals(totals: WeekTotals): Pick<ReportFigure, 'total' | 'detail'> {
  const { totalMetH, totalMin, workoutCount } = totals;
  return {
    total: { text: formatWeeklyTotal(totalMetH), zone: getWeeklyZone(totalMetH) },
    detail: `${formatCount(roundHalfUp(workoutCount, 1), 'workout')}, ${formatCount(roundHalfUp(totalMin, 0), 'minute')}`,
  };
}

export function createCurrentWeekFigure(summary: WeekSummary): ReportFigure {
  return { label: 'This week so far', unit: 'MET-hours', ...formatTotals(summary) };
}

/** Averages the unrounded totals. A completed week with nothing logged counts as 0. */
export function createAverageFigure(weeks: readonly ReportWeek[]): ReportFigure {
  const unit = 'MET-hours a week';
  const completed = weeks.flatMap(({ summary, isInProgress }) =>
    summary && !isInProgress ? summary : [],
  );
  if (completed.length === 0) {
    return {
      label: 'No average yet',
      total: null,
      unit,
      detail: 'No tracked week has been completed.',
    };
  }
  function calculateAverage(field: keyof WeekTotals): number {
    return completed.reduce((sum, summary) => sum + summary[field], 0) / completed.length;
  }
  return {
    label: `Average of ${formatCount(completed.length, 'completed week')}`,
    unit,
    ...formatTotals({
      totalMetH: calculateAverage('totalMetH'),
      totalMin: calculateAverage('totalMin'),
      workoutCount: calculateAverage('workoutCount'),
    }),
  };
}
