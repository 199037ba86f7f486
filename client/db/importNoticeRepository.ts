import { and, eq, gte } from 'drizzle-orm/sql';

import type { RecordHeader } from '@/domain/import/healthRecord';
import type { ImportNotice } from '@/domain/import/importEntry';

import type { Orm } from './database';
import { createRecordFilter } from './recordFilter';
import { importNoticeTable } from './schema';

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

export async function listActiveNotices(orm: Orm, firstDate: string): Promise<ImportNotice[]> {
  const { dismissed, start } = importNoticeTable;
  return orm
    .select()
    .from(importNoticeTable)
    .where(and(eq(dismissed, false), gte(start, firstDate)));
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
