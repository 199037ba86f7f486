import { isNull } from 'drizzle-orm/sql';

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
