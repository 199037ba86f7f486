import type { TargetChange } from '@/domain/week/weeklyTarget';

import type { Orm } from './database';
import { weeklyTargetTable } from './schema';
import { selectRows } from './selectRows';

export async function listTargetChanges(orm: Orm): Promise<TargetChange[]> {
  return selectRows(orm, weeklyTargetTable, 'order by midweekDate');
}

export async function upsertTargetChange(orm: Orm, change: TargetChange): Promise<void> {
  await orm
    .insert(weeklyTargetTable)
    .values(change)
    .onConflictDoUpdate({ target: weeklyTargetTable.midweekDate, set: change });
}
