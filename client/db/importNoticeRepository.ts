import { and, between, desc, eq, ne, notExists, sql } from 'drizzle-orm/sql';

import type { RecordHeader } from '@/domain/import/healthRecord';
import type { ImportNotice } from '@/domain/import/importEntry';

import type { Orm } from './database';
import { createRecordFilter } from './recordFilter';
import { importNoticeTable, workoutTable } from './schema';

/** Includes dismissed notices. */
export async function listNoticesMatchingRecords(
  orm: Orm,
  headers: readonly RecordHeader[],
): Promise<ImportNotice[]> {
  return orm.select().from(importNoticeTable).where(createRecordFilter(importNoticeTable, headers));
}

export async function upsertNotice(orm: Orm, notice: ImportNotice): Promise<void> {
  await orm
    .insert(importNoticeTable)
    .values(notice)
    .onConflictDoUpdate({ target: importNoticeTable.externalId, set: notice });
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

export async function setNoticeDismissed(
  orm: Orm,
  externalId: string,
  dismissed: boolean,
): Promise<void> {
  await orm
    .update(importNoticeTable)
    .set({ dismissed })
    .where(eq(importNoticeTable.externalId, externalId));
}

/** Includes dismissed notices. */
export async function hasNotice(orm: Orm): Promise<boolean> {
  return (await orm.select().from(importNoticeTable).limit(1)).length > 0;
}
