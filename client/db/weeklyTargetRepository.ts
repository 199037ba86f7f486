import type { TargetChange } from '@/domain/week/weeklyTarget';

import type { Orm } from './database';
import { weeklyTargetTable } from './schema';

export async function listTargetChanges(orm: Orm): Promise<TargetChange[]> {
  return orm.select().from(weeklyTargetTable).orderBy(weeklyTargetTable.midweekDate);
}

export async function upsertTargetChange(orm: Orm, change: TargetChange): Promise<void> {
  await orm
    .insert(weeklyTargetTable)
    .values(change)
    .onConflictDoUpdate({ target: weeklyTargetTable.midweekDate, set: change });
}
