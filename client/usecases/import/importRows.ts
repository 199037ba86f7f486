import type { Orm } from '@/db/database';
import { listNoticesMatchingRecords, upsertNotice } from '@/db/importNoticeRepository';
import { filterSupersededIds, insertSupersededId } from '@/db/supersededRecordRepository';
import { insertWorkouts, listWorkoutsMatchingRecords, upsertWorkout } from '@/db/workoutRepository';
import type { RecordHeader } from '@/domain/import/healthRecord';
import type { ImportPlan, ImportRows } from '@/domain/import/importPlan';

/** Returns the rows, hidden and dismissed included, that can represent one of `headers`. */
export async function findImportRows(
  orm: Orm,
  headers: readonly RecordHeader[],
): Promise<ImportRows> {
  const externalIds = headers.map(({ externalId }) => externalId);
  return {
    supersededIds: await filterSupersededIds(orm, externalIds),
    workouts: await listWorkoutsMatchingRecords(orm, headers),
    notices: await listNoticesMatchingRecords(orm, headers),
  };
}

export async function applyImportPlan(orm: Orm, plan: ImportPlan): Promise<void> {
  for (const workout of plan.changedWorkouts) await upsertWorkout(orm, workout);
  await insertWorkouts(orm, plan.newWorkouts);
  for (const notice of plan.notices) await upsertNotice(orm, notice);
  for (const externalId of plan.supersededIds) await insertSupersededId(orm, externalId);
}
