import { findProfile } from '@/db/profileRepository';
import type { AppContext } from '@/usecases/appContext';
import { deleteBackupFiles } from '@/usecases/backup/deleteBackupFiles';
import { settlePlatformCall } from '@/usecases/platformCall';

/**
 * Deletes earlier PDFs and backup files, and the notifications that an interrupted `deleteAllData`
 * has left. Runs at launch and never rejects: the next launch deletes again.
 */
export async function deleteResidualData(context: AppContext): Promise<void> {
  const { reportExporter, notifier, diagnostics } = context.services;

  async function dismissOrphanedNotifications(): Promise<void> {
    if (!(await context.storage.read(findProfile))) await notifier.dismissAll();
  }

  await Promise.all([
    deleteBackupFiles(context),
    settlePlatformCall(reportExporter.deletePdfs(), 'deletePdfs', diagnostics),
    settlePlatformCall(dismissOrphanedNotifications(), 'dismissNotifications', diagnostics),
  ]);
}
