import { getActivity } from '@/domain/activity/activities';
import {
  formatDayAndMonth,
  formatShortWeekday,
  formatTime,
  formatWeekRange,
} from '@/domain/calendar/dateFormats';
import type { MetMethod } from '@/domain/scoring/met';
import { formatDecimal, formatMet, formatMetHours } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, ZONE_LABELS } from '@/domain/scoring/zones';
import { IN_PROGRESS_LABEL } from '@/domain/week/history';
import { formatProtocolValue } from '@/domain/week/protocol';
import type { WeekOverview, WeekSummary } from '@/domain/week/weekSummary';
import { HIGH_INTENSITY_LABEL, OVERLAP_LABEL, SOURCE_LABELS } from '@/domain/workout/workoutLabels';

import type { ReportWeek } from './reportWeeks';
import type { ReportRow, ReportTable } from './types';

export const NOT_TRACKED_LABEL = 'Not tracked';

const WEEK_COLUMNS: ReportTable['columns'] = [
  { key: 'workouts', label: 'Workouts', isNumeric: true },
  { key: 'minutes', label: 'Minutes', isNumeric: true },
  { key: 'metHours', label: 'MET-hours', isNumeric: true },
  { key: 'zone', label: 'Zone', isNumeric: false },
];

const PROTOCOL_COLUMNS: ReportTable['columns'] = [
  { key: 'hiSessions', label: 'High-intensity sessions', isNumeric: true },
  { key: 'z4Min', label: 'HR zone 4 minutes', isNumeric: true },
  { key: 'z5Min', label: 'HR zone 5 minutes', isNumeric: true },
];

const WORKOUT_COLUMNS: ReportTable['columns'] = [
  { key: 'start', label: 'Started', isNumeric: false },
  { key: 'source', label: 'Source', isNumeric: false },
  { key: 'minutes', label: 'Minutes', isNumeric: true },
  { key: 'met', label: 'MET', isNumeric: true },
  { key: 'method', label: 'MET from', isNumeric: false },
  { key: 'metHours', label: 'MET-hours', isNumeric: true },
];

const SHORT_METHOD_LABELS: Record<MetMethod, string> = {
  table: 'Table',
  energy: 'Calories',
  override: 'Own value',
};

function listMarks(conditionsByLabel: Record<string, boolean | undefined>): string[] {
  return Object.keys(conditionsByLabel).filter((label) => conditionsByLabel[label]);
}

function createWeekCells(summary: WeekSummary): ReportRow['cells'] {
  return {
    workouts: String(summary.workoutCount),
    minutes: formatDecimal(summary.totalMin, 0),
    metHours: formatWeeklyTotal(summary.totalMetH),
    zone: ZONE_LABELS[summary.zone],
    hiSessions: String(summary.hiSessions),
    z4Min: formatProtocolValue(summary.z4Min),
    z5Min: formatProtocolValue(summary.z5Min),
  };
}

export function createWeekTable(
  weeks: readonly ReportWeek[],
  today: string,
  includesProtocol: boolean,
): ReportTable {
  return {
    title: weeks.length === 1 ? 'Weekly total' : 'Week by week',
    rowTitleLabel: 'Week',
    columns: includesProtocol ? [...WEEK_COLUMNS, ...PROTOCOL_COLUMNS] : WEEK_COLUMNS,
    rows: weeks.map(({ weekStartDate, summary, isInProgress }) => ({
      key: weekStartDate,
      title: formatWeekRange(weekStartDate, today),
      marks: listMarks({
        [NOT_TRACKED_LABEL]: !summary,
        [IN_PROGRESS_LABEL]: isInProgress,
        [OVERLAP_LABEL]: summary?.hasOverlap,
      }),
      zone: summary?.zone,
      cells: summary && createWeekCells(summary),
    })),
  };
}

export function createWorkoutTable(
  { workouts, overlappingIds }: WeekOverview,
  includesProtocol: boolean,
): ReportTable | null {
  if (workouts.length === 0) return null;
  return {
    title: 'Workouts',
    rowTitleLabel: 'Activity',
    columns: WORKOUT_COLUMNS,
    rows: workouts
      .map(({ id, start, ...workout }) => ({
        key: id,
        title: getActivity(workout.activityType).label,
        marks: listMarks({
          [HIGH_INTENSITY_LABEL]: includesProtocol && workout.highIntensity,
          [OVERLAP_LABEL]: overlappingIds.has(id),
        }),
        cells: {
          start: `${formatShortWeekday(start)} ${formatDayAndMonth(start)}, ${formatTime(start)}`,
          source: SOURCE_LABELS[workout.source],
          minutes: formatDecimal(workout.durationMin, 0),
          met: formatMet(workout.met),
          method: SHORT_METHOD_LABELS[workout.metMethod],
          metHours: formatMetHours(workout.metHours),
        },
      }))
      .reverse(),
  };
}
