import { formatDate, formatDayAndMonth, formatMonthAndYear } from '@/domain/calendar/dateFormats';
import { getMidweekDate } from '@/domain/calendar/weeks';
import { roundUp } from '@/domain/scoring/rounding';
import { WEEKLY_ZONES, ZONE_THRESHOLDS, type WeeklyZone } from '@/domain/scoring/zones';

import { calculateAverage, hasKnownTotal, isAveraged, type WeekTotal } from './weekAverage';

export interface ChartBar {
  /** The first date of the day, of the week, or of the month's first week. */
  date: string;
  label: string;
  /** Null for an interval without data, which has no bar. */
  totalMetH: number | null;
  targetMetH: number | null;
  /** True for a day in progress, and for a week that is not averaged. */
  isOutlined: boolean;
  hasBreak: boolean;
}

export interface GridLine {
  valueMetH: number;
  /** The zone that starts at this line. */
  zone?: WeeklyZone;
}

type ChartInterval = 'day' | 'week' | 'month';

export interface TotalsChart {
  interval: ChartInterval;
  title: string;
  bars: ChartBar[];
  /** The value at the top of the plot. */
  scaleMetH: number;
  /** Lowest first. */
  gridLines: GridLine[];
}

/** A horizontal line over the bars from `startIndex` up to, but excluding, `endIndex`. */
export interface LineSegment {
  valueMetH: number;
  startIndex: number;
  endIndex: number;
}

const CHART_TITLES: Record<ChartInterval, string> = {
  day: 'Running total of MET-hours',
  week: 'MET-hours by week',
  month: 'Monthly averages, MET-hours a week',
};

/** A bar above this value and twice the median is clipped, so that the others stay legible. */
const MIN_CLIPPED_MET_H = 50;
const SCALE_STEP_MET_H = 5;
/** The height of a grid label, as a fraction of the plot. */
const GRID_LABEL_FRACTION = 0.125;
/** A chart of more weeks has the year in its labels. */
const MAX_YEARLESS_WEEK_COUNT = 26;

function calculateScale(bars: readonly ChartBar[], referenceMetH: number): number {
  const totals = bars
    .flatMap(({ totalMetH }) => totalMetH || [])
    .sort((left, right) => left - right);
  const medianMetH = totals[Math.floor((totals.length - 1) / 2)] ?? 0;
  const highestMetH = Math.max(
    Math.min(totals.at(-1) ?? 0, Math.max(MIN_CLIPPED_MET_H, 2 * medianMetH)),
    referenceMetH,
    ...bars.map(({ targetMetH }) => targetMetH ?? 0),
  );
  return (
    Object.values(ZONE_THRESHOLDS).find((threshold) => threshold > highestMetH) ??
    roundUp(highestMetH / SCALE_STEP_MET_H) * SCALE_STEP_MET_H
  );
}

/** Lists the zone thresholds and `scaleMetH`, except one whose label would overlap the one below. */
function listGridLines(scaleMetH: number): GridLine[] {
  const zoneLines = WEEKLY_ZONES.map((zone) => ({ zone, valueMetH: ZONE_THRESHOLDS[zone] }));
  const gridLines: GridLine[] = [];
  for (const line of [...zoneLines, { valueMetH: scaleMetH }]) {
    const distanceMetH = line.valueMetH - (gridLines.at(-1)?.valueMetH ?? -Infinity);
    if (line.valueMetH <= scaleMetH && distanceMetH >= GRID_LABEL_FRACTION * scaleMetH)
      gridLines.push(line);
  }
  return gridLines;
}

/** The scale includes every target and `referenceMetH`. */
export function createTotalsChart(
  interval: ChartInterval,
  bars: ChartBar[],
  referenceMetH = 0,
): TotalsChart {
  const scaleMetH = calculateScale(bars, referenceMetH);
  return {
    interval,
    title: CHART_TITLES[interval],
    bars,
    scaleMetH,
    gridLines: listGridLines(scaleMetH),
  };
}

/** Returns the height of `valueMetH` in the plot, from 0 to 1. */
export function getPlotFraction({ scaleMetH }: TotalsChart, valueMetH: number): number {
  return Math.min(1, valueMetH / scaleMetH);
}

export function createWeeksChart(weeks: readonly WeekTotal[], referenceMetH?: number): TotalsChart {
  const formatLabel = weeks.length > MAX_YEARLESS_WEEK_COUNT ? formatDate : formatDayAndMonth;
  const bars = weeks.map((week) => ({
    date: week.weekStartDate,
    label: formatLabel(week.weekStartDate),
    totalMetH: hasKnownTotal(week) ? week.totalMetH : null,
    targetMetH: week.targetMetH,
    isOutlined: !isAveraged(week),
    hasBreak: week.breakReason !== null,
  }));
  return createTotalsChart('week', bars, referenceMetH);
}

/** `weeks` is in ascending order. A week belongs to the month of its fourth day. */
export function createMonthsChart(
  weeks: readonly WeekTotal[],
  referenceMetH?: number,
): TotalsChart {
  const weeksByMonth = new Map<string, [WeekTotal, ...WeekTotal[]]>();
  for (const week of weeks) {
    const monthDate = `${getMidweekDate(week.weekStartDate).slice(0, 7)}-01`;
    const monthWeeks = weeksByMonth.get(monthDate);
    if (monthWeeks) monthWeeks.push(week);
    else weeksByMonth.set(monthDate, [week]);
  }
  const bars = Array.from(weeksByMonth, ([monthDate, monthWeeks]) => ({
    date: monthWeeks[0].weekStartDate,
    label: formatMonthAndYear(monthDate),
    totalMetH: calculateAverage(monthWeeks)?.meanMetH ?? null,
    targetMetH: monthWeeks.at(-1)?.targetMetH ?? null,
    isOutlined: false,
    hasBreak: monthWeeks.some(({ breakReason }) => breakReason !== null),
  }));
  return createTotalsChart('month', bars, referenceMetH);
}

/** Merges adjacent bars that have the same target. */
export function listTargetSegments({ bars }: TotalsChart): LineSegment[] {
  return bars.flatMap(({ targetMetH }, startIndex) => {
    if (targetMetH === null || bars[startIndex - 1]?.targetMetH === targetMetH) return [];
    let endIndex = startIndex + 1;
    while (bars[endIndex]?.targetMetH === targetMetH) endIndex++;
    return { valueMetH: targetMetH, startIndex, endIndex };
  });
}
