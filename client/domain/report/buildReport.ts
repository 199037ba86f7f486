import { getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { formatDate } from '@/domain/calendar/dateFormats';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import { PRODUCT_DISCLAIMER } from '@/domain/education/disclaimers';
import { isInRange, type NumberRange } from '@/domain/input/limits';
import { calculateMetHours, MINUTES_PER_HOUR, RESTING_MET } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';
import { ZONE_LABELS } from '@/domain/scoring/zones';
import { createWeeksChart } from '@/domain/week/totalsChart';
import { formatWeekSpan } from '@/domain/week/weekLabels';

import { formatCount } from '../plurals';
import { createActivitySummary } from './activitySummary';
import { createDaysChart } from './daysChart';
import { listReportFigures } from './reportFigures';
import { listReportNotes } from './reportNotes';
import { createWeekTable, createWorkoutTable } from './reportTables';
import type { Report, ReportData, ReportOptions } from './types';

export const REPORT_WEEK_RANGE: NumberRange = { min: 1, max: 12 };

const WALKING_HOUR_MET_H = calculateMetHours(getActivity(WALKING_KEY).met, MINUTES_PER_HOUR);
const UNIT_DEFINITION = `MET-hours are intensity in metabolic equivalents (MET; rest is ${RESTING_MET}) × hours: an hour of walking is ${formatMetHours(WALKING_HOUR_MET_H)}.`;
const BASELINE_DEFINITION = `${ZONE_LABELS.Baseline} is the lowest zone, not the person’s starting level.`;
const DISCLAIMER = `${PRODUCT_DISCLAIMER} Consult a clinician before changing exercise.`;

export function buildReport(
  data: ReportData,
  { weekCount, includesProtocol, monthsChart = null }: ReportOptions,
): Report {
  if (!Number.isInteger(weekCount) || !isInRange(weekCount, REPORT_WEEK_RANGE)) {
    throw new RangeError(
      `weekCount must be an integer from ${REPORT_WEEK_RANGE.min} to ${REPORT_WEEK_RANGE.max}, received ${weekCount}`,
    );
  }
  const { today, firstAveragedWeekStartDate } = data;
  const lastDate = data.currentWeek.summary.weekStartDate;
  const firstDate = addCalendarWeeks(lastDate, 1 - weekCount);
  const weeks = data.weeks.slice(-weekCount);
  const isSingleWeek = weekCount === 1;
  const hasOlderWeeks =
    firstAveragedWeekStartDate !== null && firstAveragedWeekStartDate < firstDate;
  const weekTable = createWeekTable(weeks, includesProtocol);
  const workoutTable = isSingleWeek ? createWorkoutTable(data, includesProtocol) : null;
  return {
    title: 'Exercise report',
    period: `${formatWeekSpan(firstDate, lastDate)} (${formatCount(weekCount, 'week')})`,
    creationLine: `Made on ${formatDate(today)} with Briskweek`,
    fileName: `exercise-report-${today}.pdf`,
    isEmpty: weeks.every(({ workoutCount }) => workoutCount === 0),
    importGapWeekCount: weeks.filter(({ hasImportGap }) => hasImportGap).length,
    hasOlderWeeks,
    figures: listReportFigures(weeks, data.startingLevelMetH),
    figureDefinitions: `${UNIT_DEFINITION} ${BASELINE_DEFINITION}`,
    chart: isSingleWeek ? createDaysChart(data) : createWeeksChart(weeks),
    activitySummary: createActivitySummary(weeks, data.countedWorkouts),
    monthsChart: hasOlderWeeks ? monthsChart : null,
    weekTable,
    workoutTable,
    notes: listReportNotes(
      data,
      weeks,
      [...weekTable.rows, ...(workoutTable?.rows ?? [])],
      includesProtocol,
    ),
    disclaimer: DISCLAIMER,
  };
}
