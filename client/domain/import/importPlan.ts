import type { Workout } from '@/domain/workout/workout';

import type { ImportEntry, ImportNotice, WorkoutEntry } from './importEntry';
import { mergeWorkout } from './importMerge';
import { findMatchingRows } from './recordIdentity';

export interface ImportRows {
  workouts: Workout[];
  notices: ImportNotice[];
  /** A store can keep every version of a rewritten record, and returns them in any order. */
  supersededIds: string[];
}

/** The rows to write. All lists are empty when the entries change nothing. */
export interface ImportPlan {
  newWorkouts: Workout[];
  changedWorkouts: Workout[];
  notices: ImportNotice[];
  supersededIds: string[];
}

export interface PlanOptions {
  isHeartRateCorrection: boolean;
  /** The ids whose deletion the current query reports. */
  deletedIds: ReadonlySet<string>;
  /** UTC ISO timestamp for `createdAt` and `updatedAt`. */
  timestamp: string;
  createId: () => string;
}

function hasEqualFields<T extends object>(left: T, right: T | undefined): boolean {
  return (Object.keys(left) as (keyof T)[]).every((key) => left[key] === right?.[key]);
}

/** Applies `entries` in order. `stored` must hold every row that matches one of them. */
export function planImport(
  entries: readonly ImportEntry[],
  stored: ImportRows,
  { isHeartRateCorrection, deletedIds, timestamp, createId }: PlanOptions,
): ImportPlan {
  const storedWorkouts = new Map(stored.workouts.map((workout) => [workout.id, workout]));
  const storedNotices = new Map(stored.notices.map((notice) => [notice.externalId, notice]));
  const workouts = new Map(storedWorkouts);
  const notices = new Map(storedNotices);
  const supersededIds = new Set(stored.supersededIds);

  /** An earlier version that the store still holds becomes current when the later one is deleted. */
  function isSupersededBy({ externalId, isDeletedAtSource }: Workout, incomingId: string): boolean {
    const isDeleted = isDeletedAtSource || deletedIds.has(externalId ?? '');
    return supersededIds.has(incomingId) && externalId !== incomingId && !isDeleted;
  }

  function applyWorkout(entry: WorkoutEntry): void {
    const incoming = entry.value;
    const [match] = findMatchingRows(workouts.values(), incoming);
    if (match) {
      const isSuperseded = isSupersededBy(match, incoming.externalId);
      const merged = mergeWorkout(match, entry, { isHeartRateCorrection, isSuperseded });
      if (match.externalId && match.externalId !== merged.externalId) {
        supersededIds.add(match.externalId);
      }
      workouts.set(match.id, merged);
    } else if (!supersededIds.has(incoming.externalId)) {
      // The source has corrected a duration that was outside the limits. The user's answer to its
      // notice is kept, because they can have added the same workout by hand.
      const matchingNotices = findMatchingRows(notices.values(), incoming);
      const countChoice = matchingNotices.some(({ dismissed }) => dismissed) ? 'exclude' : null;
      const id = createId();
      workouts.set(id, {
        ...incoming,
        id,
        countChoice,
        createdAt: timestamp,
        updatedAt: timestamp,
      });
      for (const notice of matchingNotices) {
        notices.set(notice.externalId, { ...notice, dismissed: true });
      }
    }
  }

  function applyNotice(notice: ImportNotice): void {
    const isKnown =
      supersededIds.has(notice.externalId) ||
      findMatchingRows([...workouts.values(), ...notices.values()], notice).length > 0;
    if (!isKnown) notices.set(notice.externalId, notice);
  }

  for (const entry of entries) {
    if (entry.kind === 'workout') applyWorkout(entry);
    else applyNotice(entry.value);
  }

  const modifiedWorkouts = [...workouts.values()].filter(
    (workout) => !hasEqualFields(workout, storedWorkouts.get(workout.id)),
  );
  return {
    newWorkouts: modifiedWorkouts.filter(({ id }) => !storedWorkouts.has(id)),
    changedWorkouts: modifiedWorkouts
      .filter(({ id }) => storedWorkouts.has(id))
      .map((workout) => ({ ...workout, updatedAt: timestamp })),
    notices: [...notices.values()].filter(
      (notice) => !hasEqualFields(notice, storedNotices.get(notice.externalId)),
    ),
    supersededIds: [...supersededIds].filter((id) => !stored.supersededIds.includes(id)),
  };
}
