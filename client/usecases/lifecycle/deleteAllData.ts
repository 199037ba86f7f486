import type { AppContext } from '@/usecases/appContext';
import { settlePlatformCall } from '@/usecases/platformCall';

/** Does not wait for a running import: it is cancelled, and it holds the closed database. */
export async function deleteAllData({
  services,
  storage,
  importQueue,
  triggerRegistry,
}: AppContext): Promise<void> {
  await services.reportExporter.deletePdfs();
  await services.backupFiles.deleteFiles();
  await triggerRegistry.unregisterTriggers();
  services.diagnostics.deleteEvents();
  // No await separates these calls, so an import that is not cancelled opens the new database.
  importQueue.cancelImports();
  await storage.destroy();
  await settlePlatformCall(
    services.notifier.dismissAll(),
    'dismissNotifications',
    services.diagnostics,
  );
}
