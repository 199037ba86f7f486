import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import { getLengthMs, getOverlapMs, type TimeInterval } from '@/domain/calendar/timeInterval';

import type { Workout } from './workout';

type TimedWorkout = Pick<Workout, 'start' | 'durationMin'>;

export function getWorkoutInterval({ start, durationMin }: TimedWorkout): TimeInterval {
  const startMs = Date.parse(start);
  return { startMs, endMs: startMs + Math.round(durationMin * MS_PER_MINUTE) };
}

/** True when the intervals share more than 50% of the shorter one. */
export function isOverlapping(left: TimeInterval, right: TimeInterval): boolean {
  return getOverlapMs(left, right) * 2 > Math.min(getLengthMs(left), getLengthMs(right));
}

/** Returns the ids of all workouts that overlap another. */
export function findOverlappingIds(
  workouts: readonly (TimedWorkout & { id: string })[],
): Set<string> {
  const intervals = workouts
    .map((workout) => ({ id: workout.id, ...getWorkoutInterval(workout) }))
    .sort((left, right) => left.startMs - right.startMs);
  const overlappingIds = new Set<string>();
  let openIntervals: typeof intervals = [];
  for (const interval of intervals) {
    openIntervals = openIntervals.filter(({ endMs }) => endMs > interval.startMs);
    for (const earlier of openIntervals) {
      if (isOverlapping(earlier, interval)) overlappingIds.add(earlier.id).add(interval.id);
    }
    openIntervals.push(interval);
  }
  return overlappingIds;
}

/** Returns those of `workouts`, other than `workout` itself, that overlap it. */
export function listOverlappingWorkouts(workout: Workout, workouts: readonly Workout[]): Workout[] {
  const interval = getWorkoutInterval(workout);
  return workouts.filter(
    (other) => other.id !== workout.id && isOverlapping(interval, getWorkoutInterval(other)),
  );
}

export function findOverlappingWorkout(
  workout: Workout,
  workouts: readonly Workout[],
): Workout | undefined {
  return listOverlappingWorkouts(workout, workouts)[0];
}
