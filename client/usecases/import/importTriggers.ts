import { getSettings } from '@/db/settingsRepository';
import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import { refreshDeviceTimeZone } from '@/domain/calendar/timeZone';
import { withTimeout } from '@/services/timeout';
import type { AppServices } from '@/services/types';
import { getAppContext, type AppContext } from '@/usecases/appContext';

import { importWorkouts } from './importWorkouts';

/** Android schedules the next task only after this one settles, and stops a job at 10 minutes. */
const BACKGROUND_IMPORT_TIMEOUT_MS = 5 * MS_PER_MINUTE;

/** Resolves false after a fault; never rejects. */
async function runBackgroundImport(
  context: AppContext,
  trigger: 'health-store' | 'periodic-task',
): Promise<boolean> {
  try {
    refreshDeviceTimeZone();
    const pendingImport = importWorkouts(context, trigger);
    const failure = await withTimeout(pendingImport, BACKGROUND_IMPORT_TIMEOUT_MS);
    return failure === null || failure === 'deferred';
  } catch (error) {
    context.services.diagnostics.recordEvent({ operation: 'runBackgroundImport', trigger, error });
    return false;
  }
}

/** Makes the background triggers match `settings.healthImport`. Unreadable storage changes nothing. */
export async function synchronizeImportTriggers(context: AppContext): Promise<void> {
  const { services, storage, triggerRegistry } = context;
  try {
    const { healthImport } = await storage.read(getSettings);
    if (!healthImport) return await triggerRegistry.unregisterTriggers();
    await triggerRegistry.registerTriggers(async (error) => {
      const trigger = 'health-store';
      if (error) services.diagnostics.recordEvent({ operation: 'observeStore', trigger, error });
      else await runBackgroundImport(context, trigger);
    });
  } catch (error) {
    services.diagnostics.recordEvent({ operation: 'synchronizeImportTriggers', error });
  }
}

/**
 * Call once, during evaluation of the entry module: a background launch mounts no React tree.
 * `synchronizeStore` starts the imports at launch and on foreground.
 */
export function startImportTriggers(services: AppServices): void {
  const context = getAppContext(services);
  services.backgroundScheduler.defineTask(() => runBackgroundImport(context, 'periodic-task'));
  context.storage.subscribe(() => void synchronizeImportTriggers(context));
  void synchronizeImportTriggers(context);
}
