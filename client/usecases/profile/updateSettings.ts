import { upsertSettings } from '@/db/settingsRepository';
import type { Settings } from '@/domain/profile/settings';
import type { AppContext } from '@/usecases/appContext';

export function updateSettings({ storage }: AppContext, changes: Partial<Settings>): Promise<void> {
  return storage.write((orm) => upsertSettings(orm, changes));
}
