import { getSettings } from '@/db/settingsRepository';
import type { AppServices } from '@/services/types';
import { getAppContext, type AppContext } from '@/usecases/appContext';

import { importWorkouts } from './importWorkouts';

/** Makes the background triggers match `settings.healthImport`. Unreadable storage changes nothing. */
export async function synchronizeImportTriggers(context: AppContext): Promise<void> {
  const { storage, triggerRegistry } = context;
  const settings = await storage.read(getSettings).catch(() => null);
  if (!settings) return;
  await (settings.healthImport
    ? triggerRegistry.registerTriggers(async () => void (await importWorkouts(context)))
    : triggerRegistry.unregisterTriggers());
}

/**
 * Call once, during evaluation of the entry module: a background launch mounts no React tree.
 * `synchronizeStore` starts the imports at launch and on foreground.
 */
export function startImportTriggers(services: AppServices): void {
  const context = getAppContext(services);
  services.backgroundScheduler.defineTask(async () => {
    const failure = await importWorkouts(context);
    if (failure) throw new Error(`importWorkouts failed: ${failure}`);
  });
  context.storage.subscribe(() => void synchronizeImportTriggers(context));
  void synchronizeImportTriggers(context);
}
