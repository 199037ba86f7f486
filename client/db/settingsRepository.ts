import { DEFAULT_SETTINGS, type Settings } from '@/domain/profile/settings';

import type { Orm } from './database';
import { settingsTable, SINGLETON_ID } from './schema';
import { selectRows } from './selectRows';

export async function getSettings(orm: Orm): Promise<Settings> {
  const [row] = await selectRows(orm, settingsTable);
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...settings } = row;
  return settings;
}

export async function upsertSettings(orm: Orm, changes: Partial<Settings>): Promise<void> {
  await orm
    .insert(settingsTable)
    .values({ ...DEFAULT_SETTINGS, ...changes, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: settingsTable.id, set: changes });
}
