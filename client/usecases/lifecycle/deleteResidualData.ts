import { findProfile } from '@/db/profileRepository';
import type { AppContext } from '@/usecases/appContext';
import { settlePlatformCall } from '@/usecases/platformCall';

/**
 * Deletes earlier PDFs, and the notifications that an interrupted `deleteAllData` has left. Runs at
 * launch and never rejects: the next launch deletes again.
 */
export async function deleteResidualData({ services, storage }: AppContext): Promise<void> {
  const { reportExporter, notifier, diagnostics } = services;

  async function dismissOrphanedNotifications(): Promise<void> {
    if (!(await storage.read(findProfile))) await notifier.dismissAll();
  }

  await Promise.all([
    settlePlatformCall(reportExporter.deletePdfs(), 'deletePdfs', diagnostics),
    settlePlatformCall(dismissOrphanedNotifications(), 'dismissNotifications', diagnostics),
  ]);
}
