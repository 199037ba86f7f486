import { formatDayAndMonth, formatShortWeekday } from '@/domain/calendar/dateFormats';
import {
  formatWeeklyTotal,
  getWeeklyZone,
  SCALE_MAX_MET_H,
  WEEKLY_ZONES,
  ZONE_THRESHOLDS,
} from '@/domain/scoring/zones';

import type { ReportWeek } from './reportWeeks';
import type { ReportChart, ReportData } from './types';

/** Taller bars are cut here, so that one exceptional week leaves the thresholds legible. */
const MAX_SCALE_MET_H = 2 * SCALE_MAX_MET_H;

interface ChartPoint {
  label: string;
  totalMetH: number | null;
  isInProgress: boolean;
}

function createChart(title: string, points: ChartPoint[]): ReportChart {
  const maxMetH = Math.max(SCALE_MAX_MET_H, ...points.map(({ totalMetH }) => totalMetH ?? 0));
  const scaleMetH = Math.min(maxMetH, MAX_SCALE_MET_H);
  const bars = points.map(({ totalMetH, ...point }) => ({
    ...point,
    total:
      totalMetH === null
        ? null
        : {
            text: formatWeeklyTotal(totalMetH),
            zone: getWeeklyZone(totalMetH),
            fraction: Math.min(1, totalMetH / scaleMetH),
          },
  }));
  const values = bars.flatMap(({ label, total }) => (total ? `${label} ${total.text}` : []));
  return {
    title,
    legend: `The outlined bar is still in progress.${maxMetH > scaleMetH ? ` Bars stop at ${scaleMetH}.` : ''}`,
    description: `${title}: ${values.join(', ')}`,
    bars,
    bands: WEEKLY_ZONES.map((zone) => ({
      zone,
      threshold: ZONE_THRESHOLDS[zone],
      fraction: ZONE_THRESHOLDS[zone] / scaleMetH,
    })),
  };
}

export function createWeeksChart(weeks: readonly ReportWeek[]): ReportChart {
  return createChart(
    'MET-hours by week',
    weeks.map(({ weekStartDate, summary, isInProgress }) => ({
      label: formatDayAndMonth(weekStartDate),
      totalMetH: summary?.totalMetH ?? null,
      isInProgress,
    })),
  );
}

/** Plots the running total, because the zone thresholds apply to a week and not to a day. */
export function createDaysChart({ currentWeek, today }: ReportData): ReportChart {
  // After westward travel, a workout's local date can be later than `today`.
  const lastDate = currentWeek.workouts.reduce(
    (latest, { localDate }) => (localDate > latest ? localDate : latest),
    today,
  );
  return createChart(
    'Running total of MET-hours',
    currentWeek.days.map(({ date }) => ({
      label: formatShortWeekday(date),
      totalMetH:
        date > lastDate
          ? null
          : currentWeek.days.reduce((sum, day) => sum + (day.date <= date ? day.totalMetH : 0), 0),
      isInProgress: date === lastDate,
    })),
  );
}
