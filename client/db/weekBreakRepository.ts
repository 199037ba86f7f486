import type { WeekBreak } from '@/domain/week/weekBreak';

import type { Orm } from './database';
import { weekBreakTable } from './schema';

export async function listWeekBreaks(orm: Orm): Promise<WeekBreak[]> {
  return orm.select().from(weekBreakTable).orderBy(weekBreakTable.midweekDate);
}

export async function upsertWeekBreak(orm: Orm, weekBreak: WeekBreak): Promise<void> {
  await orm
    .insert(weekBreakTable)
    .values(weekBreak)
    .onConflictDoUpdate({ target: weekBreakTable.midweekDate, set: weekBreak });
}
