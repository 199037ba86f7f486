import type { WeekBreak } from '@/domain/week/weekBreak';

import type { Orm } from './database';
import { memoizeByObject } from './memoizeByObject';
import { weekBreakTable } from './schema';

const getBreaksQuery = memoizeByObject((orm: Orm) =>
  orm.select().from(weekBreakTable).orderBy(weekBreakTable.midweekDate).prepare(),
);

export async function listWeekBreaks(orm: Orm): Promise<WeekBreak[]> {
  return getBreaksQuery(orm).all();
}

export async function upsertWeekBreak(orm: Orm, weekBreak: WeekBreak): Promise<void> {
  await orm
    .insert(weekBreakTable)
    .values(weekBreak)
    .onConflictDoUpdate({ target: weekBreakTable.midweekDate, set: weekBreak });
}
