import type { TimeInterval } from '@/domain/calendar/timeInterval';
import { getWorkoutInterval, isOverlapping } from '@/domain/workout/overlap';
import type { Workout } from '@/domain/workout/workout';

import type { RecordFault } from './recordFault';
import { quantizeValue } from './rounding';

/** The fields that decide whether a workout counts. */
export type CountableWorkout = Pick<
  Workout,
  | 'source'
  | 'externalId'
  | 'start'
  | 'durationMin'
  | 'energyKcal'
  | 'isEnergyIgnored'
  | 'recordFault'
  | 'countChoice'
  | 'highIntensity'
> &
  Partial<Pick<Workout, 'hidden'>>;

export type Exclusion<T = Workout> =
  { reason: RecordFault | 'user-choice' } | { reason: 'duplicate'; countedWorkout: T };

interface Candidate<T> extends TimeInterval {
  workout: T;
}

export const ENERGY_RANK_FACTOR = 1.25;

/** An override leaves the rank unchanged, so that typing a MET cannot exclude its own workout. */
function getRank({ durationMin, energyKcal, isEnergyIgnored }: CountableWorkout): number {
  return quantizeValue(
    durationMin * (energyKcal === null || isEnergyIgnored ? 1 : ENERGY_RANK_FACTOR),
  );
}

function compareByPriority(
  left: Candidate<CountableWorkout>,
  right: Candidate<CountableWorkout>,
): number {
  return (
    Number(right.workout.countChoice === 'prefer') -
      Number(left.workout.countChoice === 'prefer') ||
    getRank(right.workout) - getRank(left.workout) ||
    left.startMs - right.startMs ||
    (String(left.workout.externalId) < String(right.workout.externalId) ? -1 : 1)
  );
}

/** Partitions `workouts` so that no two groups share an instant. */
function groupByTime<T extends CountableWorkout>(workouts: readonly T[]): Candidate<T>[][] {
  const candidates = workouts
    .map((workout) => ({ workout, ...getWorkoutInterval(workout) }))
    .sort((left, right) => left.startMs - right.startMs);
  const groups: Candidate<T>[][] = [];
  let groupEndMs = -Infinity;
  for (const candidate of candidates) {
    if (candidate.startMs >= groupEndMs) groups.push([]);
    groups.at(-1)?.push(candidate);
    groupEndMs = Math.max(groupEndMs, candidate.endMs);
  }
  return groups;
}

/** Returns why each excluded element of `workouts` does not count. Hidden workouts take no part. */
export function findExclusions<T extends CountableWorkout>(
  workouts: readonly T[],
): Map<T, Exclusion<T>> {
  const exclusions = new Map<T, Exclusion<T>>();
  const eligibleImports: T[] = [];
  for (const workout of workouts) {
    const { source, hidden, countChoice, recordFault } = workout;
    // An included import excludes no other, even when late energy gives it the higher rank.
    if (source === 'manual' || hidden || countChoice === 'include') continue;
    if (countChoice === 'exclude' || (recordFault && !countChoice)) {
      exclusions.set(workout, { reason: recordFault ?? 'user-choice' });
    } else eligibleImports.push(workout);
  }

  for (const group of groupByTime(eligibleImports)) {
    const counted: Candidate<T>[] = [];
    for (const candidate of group.sort(compareByPriority)) {
      const match = counted.find((other) => isOverlapping(other, candidate));
      if (match) {
        exclusions.set(candidate.workout, { reason: 'duplicate', countedWorkout: match.workout });
      } else counted.push(candidate);
    }
  }
  return exclusions;
}

/**
 * Returns the workouts that add to figures, in their given order. One whose duplicate is
 * high-intensity is returned as high-intensity. Filter by date afterwards: duplicates can lie on
 * both sides of a week boundary.
 */
export function selectCountedWorkouts<T extends CountableWorkout>(workouts: readonly T[]): T[] {
  const exclusions = findExclusions(workouts);
  const promotedWorkouts = new Set<T>();
  exclusions.forEach((exclusion, { highIntensity }) => {
    if (highIntensity && exclusion.reason === 'duplicate')
      promotedWorkouts.add(exclusion.countedWorkout);
  });
  return workouts
    .filter((workout) => !workout.hidden && !exclusions.has(workout))
    .map((workout) =>
      promotedWorkouts.has(workout) ? { ...workout, highIntensity: true } : workout,
    );
}

/** True for an import that is excluded until the user decides about it. */
export function needsAnswer({ recordFault, countChoice, hidden }: CountableWorkout): boolean {
  return (
    !hidden && !countChoice && (recordFault === 'long-recording' || recordFault === 'future-end')
  );
}
