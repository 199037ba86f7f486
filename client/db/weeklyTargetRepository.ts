import type { TargetChange } from '@/domain/week/weeklyTarget';

import type { Orm } from './database';
import { memoizeByObject } from './memoizeByObject';
import { weeklyTargetTable } from './schema';

const getTargetsQuery = memoizeByObject((orm: Orm) =>
  orm.select().from(weeklyTargetTable).orderBy(weeklyTargetTable.midweekDate).prepare(),
);

export async function listTargetChanges(orm: Orm): Promise<TargetChange[]> {
  return getTargetsQuery(orm).all();
}

export async function upsertTargetChange(orm: Orm, change: TargetChange): Promise<void> {
  await orm
    .insert(weeklyTargetTable)
    .values(change)
    .onConflictDoUpdate({ target: weeklyTargetTable.midweekDate, set: change });
}
