import { formatShortWeekday } from '@/domain/calendar/dateFormats';
import { createTotalsChart, type TotalsChart } from '@/domain/week/totalsChart';

import type { ReportData } from './types';

/** Plots the running total, because the zone thresholds apply to a week and not to a day. */
export function createDaysChart({ currentWeek, weeks, today }: ReportData): TotalsChart {
  // After westward travel, a workout's local date can be later than `today`.
  const lastDate = currentWeek.workouts.reduce(
    (latest, { localDate }) => (localDate > latest ? localDate : latest),
    today,
  );
  return createTotalsChart(
    'day',
    currentWeek.days.map(({ date }) => ({
      date,
      label: formatShortWeekday(date),
      totalMetH:
        date > lastDate
          ? null
          : currentWeek.days.reduce((sum, day) => sum + (day.date <= date ? day.totalMetH : 0), 0),
      targetMetH: weeks.at(-1)?.targetMetH ?? null,
      isOutlined: date === lastDate,
      hasBreak: false,
    })),
  );
}
