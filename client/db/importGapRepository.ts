import { gt, isNull } from 'drizzle-orm/sql';

import type { ImportGap } from '@/domain/import/importGap';

import type { Orm } from './database';
import { importGapTable } from './schema';

export async function listImportGaps(orm: Orm): Promise<ImportGap[]> {
  return orm.select().from(importGapTable).orderBy(importGapTable.startDate);
}

export async function upsertImportGap(orm: Orm, gap: ImportGap): Promise<void> {
  await orm
    .insert(importGapTable)
    .values(gap)
    .onConflictDoUpdate({ target: importGapTable.startDate, set: gap });
}

export async function endOpenImportGap(orm: Orm, endDate: string): Promise<void> {
  await orm.update(importGapTable).set({ endDate }).where(isNull(importGapTable.endDate));
}

/** Removes the dates after `lastDate` from every ended gap. */
export async function truncateImportGaps(orm: Orm, lastDate: string): Promise<void> {
  const { startDate, endDate } = importGapTable;
  await orm.delete(importGapTable).where(gt(startDate, lastDate));
  await orm.update(importGapTable).set({ endDate: lastDate }).where(gt(endDate, lastDate));
}
