import { getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { formatDate } from '@/domain/calendar/dateFormats';
import { addCalendarWeeks, getWeekEndDate } from '@/domain/calendar/weeks';
import { PRODUCT_DISCLAIMER } from '@/domain/education/disclaimers';
import { isInRange, type NumberRange } from '@/domain/input/limits';
import { calculateMetHours, MINUTES_PER_HOUR, RESTING_MET } from '@/domain/scoring/met';
import { formatMetHours } from '@/domain/scoring/rounding';

import { formatCount } from '../plurals';
import { createDaysChart, createWeeksChart } from './reportChart';
import { createAverageFigure, createCurrentWeekFigure } from './reportFigures';
import { listReportNotes } from './reportNotes';
import { createWeekTable, createWorkoutTable } from './reportTables';
import { listReportWeeks } from './reportWeeks';
import type { Report, ReportData, ReportOptions } from './types';

export const REPORT_WEEK_RANGE: NumberRange = { min: 1, max: 12 };

const WALKING_HOUR_MET_H = calculateMetHours(getActivity(WALKING_KEY).met, MINUTES_PER_HOUR);
const UNIT_DEFINITION = `MET-hours are exercise intensity in metabolic equivalents (MET; sitting still is ${RESTING_MET}) multiplied by time in hours, so an hour of walking is ${formatMetHours(WALKING_HOUR_MET_H)} MET-hours.`;
const DISCLAIMER = `${PRODUCT_DISCLAIMER} Consult a clinician before changing exercise.`;

export function buildReport(
  data: ReportData,
  { weekCount, includesProtocol }: ReportOptions,
): Report {
  if (!Number.isInteger(weekCount) || !isInRange(weekCount, REPORT_WEEK_RANGE)) {
    throw new RangeError(
      `weekCount must be an integer in REPORT_WEEK_RANGE, received ${weekCount}`,
    );
  }
  const { today, currentWeek } = data;
  const { weekStartDate } = currentWeek.summary;
  const firstDate = addCalendarWeeks(weekStartDate, 1 - weekCount);
  const weeks = listReportWeeks(data, weekCount);
  const isSingleWeek = weekCount === 1;
  return {
    title: 'Exercise report',
    period: `${formatDate(firstDate)} – ${formatDate(getWeekEndDate(weekStartDate))} (${formatCount(weekCount, 'week')})`,
    origin: `Made on ${formatDate(today)} with Briskweek`,
    fileName: `exercise-report-${today}.pdf`,
    isEmpty: weeks.every(({ summary }) => !summary?.workoutCount),
    unitDefinition: UNIT_DEFINITION,
    figures: [
      ...(isSingleWeek ? [] : [createAverageFigure(weeks)]),
      createCurrentWeekFigure(currentWeek.summary),
    ],
    chart: isSingleWeek ? createDaysChart(data) : createWeeksChart(weeks),
    weekTable: createWeekTable(weeks, today, includesProtocol),
    workoutTable: isSingleWeek ? createWorkoutTable(currentWeek, includesProtocol) : null,
    notes: listReportNotes(data, weeks, includesProtocol),
    disclaimer: DISCLAIMER,
  };
}
