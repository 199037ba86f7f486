import { formatCount } from '@/domain/plurals';
import { requireValue } from '@/domain/requireValue';
import { formatMetHours, roundHalfUp } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, getWeeklyZone, isRoundedUpToThreshold } from '@/domain/scoring/zones';
import { STARTING_LEVEL_LABEL } from '@/domain/week/chartText';
import type { ClassifiedSummary } from '@/domain/week/history';
import {
  calculateAverage,
  calculateLevelChange,
  isAveraged,
  LEVEL_WEEK_COUNT,
} from '@/domain/week/weekAverage';
import { listExclusionLabels, NO_AVERAGE_LABEL } from '@/domain/week/weekLabels';
import { isTargetReached, TARGET_REACHED_LABEL } from '@/domain/week/weeklyTarget';
import { sumField } from '@/domain/week/weekSummary';

import type { ReportFigure } from './types';

type Weeks = readonly ClassifiedSummary[];

/** The number that fits in one row of the document. */
const MAX_FIGURE_COUNT = 3;
const WEEKLY_UNIT = 'MET-hours a week';

function createTotal(
  totalMetH: number,
  unit: string,
  targetMetH: number | null,
): Pick<ReportFigure, 'value' | 'zone'> {
  return {
    value: {
      text: formatMetHours(totalMetH),
      unit,
      isRoundedUp: isRoundedUpToThreshold(totalMetH, targetMetH),
    },
    zone: getWeeklyZone(totalMetH),
  };
}

/** Gives the means of `weeks`, which must not be empty: "3.5 workouts, 120 minutes". */
function formatVolume(weeks: Weeks): string {
  const workoutCount = roundHalfUp(sumField(weeks, 'workoutCount') / weeks.length, 1);
  const minuteCount = roundHalfUp(sumField(weeks, 'totalMinutes') / weeks.length, 0);
  return `${formatCount(workoutCount, 'workout')}, ${formatCount(minuteCount, 'minute')}`;
}

function formatChange(meanMetH: number, startingLevelMetH: number): string {
  const changeMetH = calculateLevelChange(meanMetH, startingLevelMetH);
  const sign = changeMetH > 0 ? '+' : '−';
  return `${changeMetH === 0 ? '' : sign}${formatMetHours(Math.abs(changeMetH))}`;
}

function createCurrentWeekFigure(week: ClassifiedSummary): ReportFigure {
  return {
    label: 'This week so far',
    ...createTotal(week.totalMetH, 'MET-hours', week.targetMetH),
    details: [formatVolume([week]), listExclusionLabels(week).join(' · ')].filter(Boolean),
  };
}

function createAverageFigure(weeks: Weeks, targetMetH: number | null): ReportFigure {
  const average = calculateAverage(weeks);
  const averageWithBreaks = calculateAverage(weeks, ['averaged', 'break']);
  const breakCount = (averageWithBreaks?.weekCount ?? 0) - (average?.weekCount ?? 0);
  const breakDetails =
    averageWithBreaks && breakCount > 0
      ? [
          `With ${formatCount(breakCount, 'break week')} included: ${formatWeeklyTotal(averageWithBreaks.meanMetH, targetMetH)}`,
        ]
      : [];
  if (!average) {
    return {
      label: NO_AVERAGE_LABEL,
      value: null,
      details: ['No week in this period can be averaged.', ...breakDetails],
    };
  }
  return {
    label: `Average of ${formatCount(average.weekCount, 'completed week')}`,
    ...createTotal(average.meanMetH, WEEKLY_UNIT, targetMetH),
    details: [formatVolume(weeks.filter(isAveraged)), ...breakDetails],
  };
}

function createStartingLevelFigure(
  weeks: Weeks,
  targetMetH: number | null,
  startingLevelMetH: number,
): ReportFigure {
  const levelText = formatMetHours(startingLevelMetH);
  const average = calculateAverage(weeks);
  const latest = calculateAverage(weeks.filter(isAveraged).slice(-LEVEL_WEEK_COUNT));
  if (!average || !latest) {
    return {
      label: STARTING_LEVEL_LABEL,
      value: { text: levelText, unit: WEEKLY_UNIT },
      details: [],
    };
  }
  const details = [`From ${levelText} to ${formatMetHours(average.meanMetH)}`];
  if (latest.weekCount < average.weekCount) {
    details.push(
      `Latest ${latest.weekCount} weeks: ${formatWeeklyTotal(latest.meanMetH, targetMetH)} (${formatChange(latest.meanMetH, startingLevelMetH)})`,
    );
  }
  return {
    label: 'Change from starting level',
    value: { text: formatChange(average.meanMetH, startingLevelMetH), unit: WEEKLY_UNIT },
    details,
  };
}

/** Counts the averaged weeks that had a target. With none, gives the current target. */
function createTargetFigure(
  weeks: Weeks,
  { totalMetH, targetMetH }: ClassifiedSummary,
): ReportFigure | null {
  const targetWeeks = weeks.filter((week) => isAveraged(week) && week.targetMetH !== null);
  if (targetWeeks.length > 0) {
    const reachedWeeks = targetWeeks.filter((week) =>
      isTargetReached(week.totalMetH, week.targetMetH),
    );
    return {
      label: 'Weeks on target',
      value: {
        text: `${reachedWeeks.length} of ${targetWeeks.length}`,
        unit: targetWeeks.length === 1 ? 'week' : 'weeks',
      },
      details: [
        targetMetH === null
          ? 'No target now'
          : `Target now: ${formatCount(targetMetH, 'MET-hour')}`,
      ],
    };
  }
  if (targetMetH === null) return null;
  return {
    label: 'This week’s target',
    value: { text: String(targetMetH), unit: 'MET-hours' },
    details: isTargetReached(totalMetH, targetMetH) ? [TARGET_REACHED_LABEL] : [],
  };
}

/** Lists the figures in order of importance. The table repeats the current week's. */
export function listReportFigures(weeks: Weeks, startingLevelMetH: number | null): ReportFigure[] {
  const currentWeek = requireValue(weeks.at(-1), 'currentWeek');
  const currentWeekFigure = createCurrentWeekFigure(currentWeek);
  const progressFigures = [
    startingLevelMetH === null
      ? null
      : createStartingLevelFigure(weeks, currentWeek.targetMetH, startingLevelMetH),
    createTargetFigure(weeks, currentWeek),
  ].filter((figure) => figure !== null);
  return weeks.length === 1
    ? [currentWeekFigure, ...progressFigures]
    : [
        createAverageFigure(weeks, currentWeek.targetMetH),
        ...progressFigures,
        currentWeekFigure,
      ].slice(0, MAX_FIGURE_COUNT);
}
