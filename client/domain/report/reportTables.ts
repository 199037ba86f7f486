import { getActivity } from '@/domain/activity/activities';
import {
  formatDayAndMonth,
  formatShortWeekday,
  formatTime,
  formatWeekRange,
} from '@/domain/calendar/dateFormats';
import type { MetMethod } from '@/domain/scoring/met';
import { formatDecimal, formatMet, formatMetHours } from '@/domain/scoring/rounding';
import { isRoundedUpToThreshold, ZONE_LABELS } from '@/domain/scoring/zones';
import { TARGET_LABEL } from '@/domain/week/chartText';
import type { ClassifiedSummary } from '@/domain/week/history';
import { formatProtocolValue, NO_HEART_RATE_LABEL } from '@/domain/week/protocol';
import { hasKnownTotal } from '@/domain/week/weekAverage';
import { listWeekLabelCodes } from '@/domain/week/weekLabels';
import { isTargetReached } from '@/domain/week/weeklyTarget';
import { findOverlappingIds } from '@/domain/workout/overlap';
import { SOURCE_LABELS } from '@/domain/workout/workoutLabels';

import type { AnnotationCode } from './annotations';
import type { ReportData, ReportRow, ReportTable } from './types';

const WEEK_COLUMNS: ReportTable['columns'] = [
  { key: 'workouts', label: 'Workouts', isNumeric: true },
  { key: 'minutes', label: 'Minutes', isNumeric: true },
  { key: 'metHours', label: 'MET-hours', isNumeric: true },
  { key: 'zone', label: 'Zone', isNumeric: false },
];

const TARGET_COLUMNS: ReportTable['columns'] = [
  { key: 'target', label: TARGET_LABEL, isNumeric: false },
];

const PROTOCOL_COLUMNS: ReportTable['columns'] = [
  { key: 'hiSessions', label: 'High-intensity sessions', isNumeric: true },
  { key: 'zoneMinutes', label: 'Minutes in HR zone\u00A04\u00A0/\u00A05', isNumeric: true },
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

function listAnnotations(...candidates: (AnnotationCode | false | undefined)[]): AnnotationCode[] {
  return candidates.flatMap((candidate) => candidate || []);
}

function createWeekCells(week: ClassifiedSummary): ReportRow['cells'] {
  return {
    workouts: String(week.workoutCount),
    minutes: formatDecimal(week.totalMinutes, 0),
    metHours: formatMetHours(week.totalMetH),
    zone: ZONE_LABELS[week.zone],
    target: week.targetMetH?.toString(),
    hiSessions: String(week.hiSessions),
    zoneMinutes: week.hasHeartRateSamples
      ? [week.z4Min, week.z5Min].map(formatProtocolValue).join(' / ')
      : NO_HEART_RATE_LABEL,
  };
}

export function createWeekTable(
  weeks: readonly ClassifiedSummary[],
  includesProtocol: boolean,
): ReportTable {
  return {
    title: weeks.length === 1 ? 'Weekly total' : 'Week by week',
    columns: [
      ...WEEK_COLUMNS,
      ...(weeks.some(({ targetMetH }) => targetMetH !== null) ? TARGET_COLUMNS : []),
      ...(includesProtocol ? PROTOCOL_COLUMNS : []),
    ],
    rows: weeks.map((week) => ({
      key: week.weekStartDate,
      // Omits the year, which `Report.period` gives.
      title: formatWeekRange(week.weekStartDate, week.weekStartDate),
      annotations: listAnnotations(
        ...listWeekLabelCodes(week),
        week.hasOverlap && 'overlap',
        isTargetReached(week.totalMetH, week.targetMetH) && 'target-reached',
      ),
      isRoundedUp: isRoundedUpToThreshold(week.totalMetH, week.targetMetH),
      ...(hasKnownTotal(week) ? { zone: week.zone, cells: createWeekCells(week) } : { cells: {} }),
    })),
  };
}

export function createWorkoutTable(
  { currentWeek: { workouts }, countedWorkouts }: ReportData,
  includesProtocol: boolean,
): ReportTable | null {
  if (workouts.length === 0) return null;
  const countedWorkoutsById = new Map(countedWorkouts.map((workout) => [workout.id, workout]));
  const overlappingIds = findOverlappingIds(countedWorkouts);
  const rows = workouts.map(({ id, start, ...workout }) => {
    const countedWorkout = countedWorkoutsById.get(id);
    return {
      key: id,
      title: getActivity(workout.activityType).label,
      annotations: listAnnotations(
        !countedWorkout && 'not-counted',
        includesProtocol && countedWorkout?.highIntensity && 'high-intensity',
        overlappingIds.has(id) && 'overlap',
      ),
      cells: {
        start: `${formatShortWeekday(start)} ${formatDayAndMonth(start)}, ${formatTime(start)}`,
        source: SOURCE_LABELS[workout.source],
        minutes: formatDecimal(workout.durationMin, 0),
        ...(countedWorkout && {
          met: formatMet(workout.met),
          method: SHORT_METHOD_LABELS[workout.metMethod],
          metHours: formatMetHours(workout.metHours),
        }),
      },
    };
  });
  return {
    title: 'Workouts',
    columns: WORKOUT_COLUMNS,
    rows: rows.reverse(),
  };
}
