import { and, between, desc, eq, inArray, ne, notExists, or, sql, type SQL } from 'drizzle-orm/sql';

import type { RecordHeader } from '@/domain/healthRecord';
import type { ImportNotice } from '@/domain/importEntry';
import type { ImportPlan, ImportRows } from '@/domain/importPlan';

import type { Orm } from './database';
import { importNoticeTable, supersededRecordTable, workoutTable } from './schema';
import { insertWorkouts, upsertWorkout } from './workoutRepository';

/** Returns the rows, hidden and dismissed included, with the id or start instant of a header. */
export async function findImportRows(
  orm: Orm,
  headers: readonly RecordHeader[],
): Promise<ImportRows> {
  const externalIds = headers.map(({ externalId }) => externalId);
  const startSeconds = headers.map(({ start }) => Date.parse(start) / 1000);
  const createFilter = (table: typeof workoutTable | typeof importNoticeTable): SQL | undefined =>
    or(
      inArray(table.externalId, externalIds),
      inArray(sql`unixepoch(${table.start})`, startSeconds),
    );

  const supersededRecords = await orm
    .select()
    .from(supersededRecordTable)
    .where(inArray(supersededRecordTable.externalId, externalIds));
  return {
    workouts: await orm.select().from(workoutTable).where(createFilter(workoutTable)),
    notices: await orm.select().from(importNoticeTable).where(createFilter(importNoticeTable)),
    supersededIds: supersededRecords.map(({ externalId }) => externalId),
  };
}

export async function applyImportPlan(orm: Orm, plan: ImportPlan): Promise<void> {
  for (const workout of plan.changedWorkouts) await upsertWorkout(orm, workout);
  await insertWorkouts(orm, plan.newWorkouts);
  for (const notice of plan.notices) {
    await orm
      .insert(importNoticeTable)
      .values(notice)
      .onConflictDoUpdate({ target: importNoticeTable.externalId, set: notice });
  }
  for (const externalId of plan.supersededIds) {
    await orm.insert(supersededRecordTable).values({ externalId }).onConflictDoNothing();
  }
}

/** Newest first. Omits a notice while a manual workout starts within a minute of its record. */
export async function listActiveNotices(orm: Orm): Promise<ImportNotice[]> {
  const noticeSeconds = sql`unixepoch(${importNoticeTable.start})`;
  const manualReplacements = orm
    .select({ id: workoutTable.id })
    .from(workoutTable)
    .where(
      and(
        // An equality would select the source index instead of the start index.
        ne(workoutTable.source, 'health'),
        between(
          sql`unixepoch(${workoutTable.start})`,
          sql`${noticeSeconds} - 60`,
          sql`${noticeSeconds} + 60`,
        ),
      ),
    );
  return orm
    .select()
    .from(importNoticeTable)
    .where(and(eq(importNoticeTable.dismissed, false), notExists(manualReplacements)))
    .orderBy(desc(importNoticeTable.start));
}

export async function markNoticeDismissed(orm: Orm, externalId: string): Promise<void> {
  await orm
    .update(importNoticeTable)
    .set({ dismissed: true })
    .where(eq(importNoticeTable.externalId, externalId));
}

/** True once the health store has delivered a workout, even a hidden or an uncounted one. */
export async function hasImportedRecord(orm: Orm): Promise<boolean> {
  const rows = await orm
    .select({ start: workoutTable.start })
    .from(workoutTable)
    .where(eq(workoutTable.source, 'health'))
    .unionAll(orm.select({ start: importNoticeTable.start }).from(importNoticeTable))
    .limit(1);
  return rows.length > 0;
}
