import type { AppContext } from '@/usecases/appContext';
import { settlePlatformCall } from '@/usecases/platformCall';

/** Never rejects: the files are encrypted, and the next launch deletes them again. */
export async function deleteBackupFiles({ services }: AppContext): Promise<void> {
  const { backupFiles, diagnostics } = services;
  await settlePlatformCall(backupFiles.deleteFiles(), 'deleteBackupFiles', diagnostics);
}
