import { upsertSettings } from '@/db/settingsRepository';
import type { Settings } from '@/domain/settings';

import type { AppContext } from './appContext';

export function updateSettings({ storage }: AppContext, changes: Partial<Settings>): Promise<void> {
  return storage.write((orm) => upsertSettings(orm, changes));
}
