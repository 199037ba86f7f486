import type { Orm } from '@/db/database';
import { listNoticesMatchingRecords, upsertNotice } from '@/db/importNoticeRepository';
import { filterSupersededIds, insertSupersededId } from '@/db/supersededRecordRepository';
import {
  insertWorkouts,
  listWorkoutsByExternalIds,
  listWorkoutsMatchingRecords,
  upsertWorkout,
} from '@/db/workoutRepository';
import type { ImportEntry } from '@/domain/import/importEntry';
import { planImport, type ImportRows, type PlanOptions } from '@/domain/import/importPlan';
import { planSourceDeletions } from '@/domain/import/sourceDeletions';
import type { Workout } from '@/domain/workout/workout';

/** Bounds the work of one event-loop task. */
export const RECORDS_PER_TASK = 10;

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the rows, hidden and dismissed included, that can represent one of `entries`. */
export async function findImportRows(
  orm: Orm,
  entries: readonly ImportEntry[],
): Promise<ImportRows> {
  const headers = entries.map(({ value }) => value);
  const externalIds = headers.map(({ externalId }) => externalId);
  return {
    supersededIds: await filterSupersededIds(orm, externalIds),
    workouts: await listWorkoutsMatchingRecords(orm, headers),
    notices: await listNoticesMatchingRecords(orm, headers),
  };
}

/**
 * Returns the new workouts. Matches are read within the caller's transaction, so edits made during
 * the query are kept.
 */
export async function writeEntries(
  orm: Orm,
  entries: readonly ImportEntry[],
  options: PlanOptions,
): Promise<Workout[]> {
  const newWorkouts: Workout[] = [];
  for (const chunk of splitIntoChunks(entries, RECORDS_PER_TASK)) {
    const plan = planImport(chunk, await findImportRows(orm, chunk), options);
    for (const workout of plan.changedWorkouts) await upsertWorkout(orm, workout);
    await insertWorkouts(orm, plan.newWorkouts);
    for (const notice of plan.notices) await upsertNotice(orm, notice);
    for (const externalId of plan.supersededIds) await insertSupersededId(orm, externalId);
    newWorkouts.push(...plan.newWorkouts);
  }
  return newWorkouts;
}

export async function writeSourceDeletions(
  orm: Orm,
  deletedIds: ReadonlySet<string>,
  now: Date,
): Promise<void> {
  if (deletedIds.size === 0) return;
  const deletedWorkouts = await listWorkoutsByExternalIds(orm, [...deletedIds]);
  for (const workout of planSourceDeletions(deletedWorkouts, now))
    await upsertWorkout(orm, workout);
}
