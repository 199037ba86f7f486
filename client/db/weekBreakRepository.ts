import type { WeekBreak } from '@/domain/week/weekBreak';

import type { Orm } from './database';
import { weekBreakTable } from './schema';
import { selectRows } from './selectRows';

export async function listWeekBreaks(orm: Orm): Promise<WeekBreak[]> {
  return selectRows(orm, weekBreakTable, 'order by midweekDate');
}

export async function upsertWeekBreak(orm: Orm, weekBreak: WeekBreak): Promise<void> {
  await orm
    .insert(weekBreakTable)
    .values(weekBreak)
    .onConflictDoUpdate({ target: weekBreakTable.midweekDate, set: weekBreak });
}
