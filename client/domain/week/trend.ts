import { createMonthsChart, createWeeksChart, type TotalsChart } from './totalsChart';
import {
  countWeeks,
  listTrackedWeekStartDates,
  listWeekStartDates,
  type Tracking,
} from './tracking';
import { calculateAverage, type WeekAverage, type WeekTotal } from './weekAverage';

export const TREND_RANGES = ['3-months', '1-year', 'all-time'] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

const RANGE_WEEK_COUNTS = { '3-months': 13, '1-year': 52 };

export interface LatestAverage extends WeekAverage {
  firstWeekStartDate: string;
  lastWeekStartDate: string;
}

export interface Trend {
  chart: TotalsChart;
  /** The same in every range. */
  latestAverage: LatestAverage | null;
  startingLevelMetH: number | null;
}

/** Returns the consecutive weeks from that of the first workout to the current one. */
function listAllWeekStartDates(tracking: Tracking): string[] {
  const { currentWeekStartDate } = tracking;
  const [firstDate = currentWeekStartDate] = listTrackedWeekStartDates(tracking);
  return listWeekStartDates(currentWeekStartDate, countWeeks(firstDate, currentWeekStartDate));
}

export function listRangeWeekStartDates(tracking: Tracking, range: TrendRange): string[] {
  return range === 'all-time'
    ? listAllWeekStartDates(tracking)
    : listWeekStartDates(tracking.currentWeekStartDate, RANGE_WEEK_COUNTS[range]);
}

function calculateLatestAverage(latestWeeks: readonly WeekTotal[]): LatestAverage | null {
  const average = calculateAverage(latestWeeks);
  const [firstWeek, lastWeek] = [latestWeeks[0], latestWeeks.at(-1)];
  if (!average || !firstWeek || !lastWeek) return null;
  return {
    ...average,
    firstWeekStartDate: firstWeek.weekStartDate,
    lastWeekStartDate: lastWeek.weekStartDate,
  };
}

/** `latestWeeks` are the last averaged weeks, which can precede `rangeWeeks`. */
export function createTrend(
  rangeWeeks: readonly WeekTotal[],
  latestWeeks: readonly WeekTotal[],
  startingLevelMetH: number | null,
): Trend {
  const latestAverage = calculateLatestAverage(latestWeeks);
  const referenceMetH = Math.max(latestAverage?.meanMetH ?? 0, startingLevelMetH ?? 0);
  const createChart =
    rangeWeeks.length > RANGE_WEEK_COUNTS['1-year'] ? createMonthsChart : createWeeksChart;
  return { chart: createChart(rangeWeeks, referenceMetH), latestAverage, startingLevelMetH };
}
