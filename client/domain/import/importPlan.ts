import type { Workout } from '@/domain/workout/workout';

import type { ImportedWorkout, RecordHeader } from './healthRecord';
import type { ImportEntry, ImportNotice } from './importEntry';
import { mergeWorkout } from './importMerge';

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
  /** UTC ISO timestamp for `createdAt` and `updatedAt`. */
  timestamp: string;
  createId: () => string;
}

type RecordIdentity = Pick<Workout, 'externalId' | 'sourceId' | 'start'>;

/** Returns the rows that represent `header`: first by id, then by source and start instant. */
function findMatches<T extends RecordIdentity>(rows: Map<string, T>, header: RecordHeader): T[] {
  const candidates = [...rows.values()];
  const startMs = Date.parse(header.start);
  return [
    ...candidates.filter(({ externalId }) => externalId === header.externalId),
    ...candidates.filter(
      ({ sourceId, start }) =>
        sourceId !== null && sourceId === header.sourceId && Date.parse(start) === startMs,
    ),
  ];
}

function hasEqualFields<T extends object>(left: T, right: T | undefined): boolean {
  return (Object.keys(left) as (keyof T)[]).every((key) => left[key] === right?.[key]);
}

/** Applies `entries` in order. `stored` must hold every row that matches one of them. */
export function planImport(
  entries: readonly ImportEntry[],
  stored: ImportRows,
  { isHeartRateCorrection, timestamp, createId }: PlanOptions,
): ImportPlan {
  const storedWorkouts = new Map(stored.workouts.map((workout) => [workout.id, workout]));
  const storedNotices = new Map(stored.notices.map((notice) => [notice.externalId, notice]));
  const workouts = new Map(storedWorkouts);
  const notices = new Map(storedNotices);
  const supersededIds = new Set(stored.supersededIds);

  function applyWorkout(incoming: ImportedWorkout): void {
    const isSuperseded = supersededIds.has(incoming.externalId);
    const [match] = findMatches(workouts, incoming);
    if (match) {
      const merged = mergeWorkout(match, incoming, { isHeartRateCorrection, isSuperseded });
      if (match.externalId && match.externalId !== merged.externalId) {
        supersededIds.add(match.externalId);
      }
      workouts.set(match.id, merged);
    } else if (!isSuperseded) {
      const id = createId();
      workouts.set(id, { ...incoming, id, createdAt: timestamp, updatedAt: timestamp });
      // The source has shortened a recording that was too long.
      for (const notice of findMatches(notices, incoming)) {
        notices.set(notice.externalId, { ...notice, dismissed: true });
      }
    }
  }

  function applyNotice(header: RecordHeader): void {
    const { externalId } = header;
    const isCounted = supersededIds.has(externalId) || findMatches(workouts, header).length > 0;
    if (isCounted || notices.has(externalId)) return;
    // A rewritten record is stored as dismissed, so that only its first notice is displayed.
    notices.set(externalId, { ...header, dismissed: findMatches(notices, header).length > 0 });
  }

  for (const entry of entries) {
    if (entry.kind === 'workout') applyWorkout(entry.value);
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
