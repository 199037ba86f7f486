import { getActivity } from '@/domain/activity/activities';
import { formatTime } from '@/domain/calendar/dateFormats';
import { formatDeviceStart } from '@/domain/calendar/dates';
import type { ImportNotice } from '@/domain/import/importEntry';
import { DURATION_RANGE_MINUTES } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import type { Exclusion } from '@/domain/scoring/counting';
import { calculateUnclampedMet, MINUTES_PER_HOUR } from '@/domain/scoring/met';
import { formatMet, formatMetHours, roundHalfUp, roundUp } from '@/domain/scoring/rounding';

import type { RecordQuestion } from './recordQuestion';
import type { Workout } from './workout';

const SECONDS_PER_MINUTE = 60;
const LEFT_RUNNING_CLAUSE = 'so it may have been left running';

/** Gives "90 minutes", "2 hours" or "6 hours 54 minutes". */
function formatHoursAndMinutes(durationMin: number): string {
  const totalMinutes = roundHalfUp(durationMin, 0);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  if (hours < 2) return formatCount(totalMinutes, 'minute');
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return `${hours} hours${minutes > 0 ? ` ${formatCount(minutes, 'minute')}` : ''}`;
}

/** Gives "Running at 17:44", with the source app when it is known. */
export function formatWorkoutWithSource({ activityType, start, sourceName }: Workout): string {
  return `${getActivity(activityType).label} at ${formatTime(start)}${sourceName ? ` from ${sourceName}` : ''}`;
}

/** Says in one sentence why `workout` is not counted. */
export function formatExclusion(workout: Workout, exclusion: Exclusion): string {
  const duration = formatHoursAndMinutes(workout.durationMin);
  switch (exclusion.reason) {
    case 'duplicate':
      return `This recording of ${duration} overlaps ${formatWorkoutWithSource(exclusion.countedWorkout)}, which counts instead with ${formatMetHours(exclusion.countedWorkout.metHours)} MET-hours.`;
    case 'long-recording': {
      const energyMet = workout.metMethod === 'energy' ? calculateUnclampedMet(workout) : null;
      const evidence =
        energyMet === null
          ? `and would add ${formatMetHours(workout.metHours)} MET-hours`
          : `at only ${formatMet(energyMet)} MET`;
      return `This recording lasted ${duration} ${evidence}, ${LEFT_RUNNING_CLAUSE}.`;
    }
    case 'future-end':
      return `This recording of ${duration} arrived at ${formatTime(formatDeviceStart(new Date(workout.createdAt)))}, before it could have ended.`;
    case 'deleted-at-source':
      return `This recording of ${duration} was deleted in ${workout.sourceName ?? 'the app that made it'}.`;
    case 'user-choice':
      return `You chose to leave out this recording of ${duration}.`;
  }
}

function formatNotice({ durationMin, elapsedMinutes }: ImportNotice): string {
  if (durationMin > DURATION_RANGE_MINUTES.max) {
    return `This recording lasted ${formatHoursAndMinutes(durationMin)}, ${LEFT_RUNNING_CLAUSE}.`;
  }
  const activeTime = formatCount(roundUp(durationMin * SECONDS_PER_MINUTE), 'second');
  return `This recording of ${formatHoursAndMinutes(elapsedMinutes ?? durationMin)} was paused for all but ${activeTime}.`;
}

export function formatQuestion({ kind, record }: RecordQuestion): string {
  return kind === 'notice'
    ? formatNotice(record)
    : formatExclusion(record, { reason: record.recordFault ?? 'user-choice' });
}
