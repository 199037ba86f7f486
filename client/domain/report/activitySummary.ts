import { getActivity } from '@/domain/activity/activities';
import { formatCount } from '@/domain/plurals';
import { formatDecimal } from '@/domain/scoring/rounding';
import type { ClassifiedSummary } from '@/domain/week/history';
import { isAveraged } from '@/domain/week/weekAverage';
import { filterByWeek, sumMetHours, type SummaryWorkout } from '@/domain/week/weekSummary';

import type { Report, ReportNote } from './types';

const MAIN_ACTIVITY_COUNT = 3;

function filterByWeeks(
  workouts: readonly SummaryWorkout[],
  weeks: readonly ClassifiedSummary[],
): SummaryWorkout[] {
  return weeks.flatMap(({ weekStartDate }) => filterByWeek(workouts, weekStartDate));
}

function createActivitiesFact(workouts: readonly SummaryWorkout[]): ReportNote {
  const minutesByActivity = new Map<string, number>();
  for (const { activityType, durationMin } of workouts) {
    minutesByActivity.set(activityType, (minutesByActivity.get(activityType) ?? 0) + durationMin);
  }
  const mainActivities = [...minutesByActivity]
    .sort(([, leftMinutes], [, rightMinutes]) => rightMinutes - leftMinutes)
    .slice(0, MAIN_ACTIVITY_COUNT);
  return {
    term: 'Main activities',
    text: mainActivities
      .map(([key, minutes]) => `${getActivity(key).label} ${formatDecimal(minutes, 0)}\u00A0min`)
      .join('; '),
  };
}

/** Gives the mean of the averaged weeks or, with none, the count of the whole period. */
function createActiveDaysFact(
  weeks: readonly ClassifiedSummary[],
  workouts: readonly SummaryWorkout[],
): ReportNote {
  const countDays = (selectedWeeks: readonly ClassifiedSummary[]): number =>
    new Set(filterByWeeks(workouts, selectedWeeks).map(({ localDate }) => localDate)).size;
  const averagedWeeks = weeks.filter(isAveraged);
  return {
    term: 'Active days',
    text:
      averagedWeeks.length === 0
        ? `${countDays(weeks)} so far`
        : `${formatDecimal(countDays(averagedWeeks) / averagedWeeks.length, 1)} a week, on average`,
  };
}

function createManualShareFact(workouts: readonly SummaryWorkout[]): ReportNote {
  const manualWorkouts = workouts.filter(({ source }) => source === 'manual');
  const percent = formatDecimal((sumMetHours(manualWorkouts) / sumMetHours(workouts)) * 100, 0);
  return {
    term: 'Logged by hand',
    text: `${percent}% of MET-hours (${manualWorkouts.length} of ${formatCount(workouts.length, 'workout')})`,
  };
}

export function createActivitySummary(
  weeks: readonly ClassifiedSummary[],
  countedWorkouts: readonly SummaryWorkout[],
): Report['activitySummary'] {
  const workouts = filterByWeeks(countedWorkouts, weeks);
  if (workouts.length === 0) return null;
  return {
    title: 'Exercise in this period',
    facts: [
      createActivitiesFact(workouts),
      createActiveDaysFact(weeks, workouts),
      createManualShareFact(workouts),
    ],
  };
}
