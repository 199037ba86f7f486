import { writeBackupMetadata } from '@/db/copy/backupFormat';
import {
  hasMinimumLength,
  MIN_PASSWORD_LENGTH,
  normalizePassword,
} from '@/domain/backup/backupPassword';
import { getDeviceDate } from '@/domain/calendar/dates';
import type { AppContext } from '@/usecases/appContext';
import { updateSettings } from '@/usecases/profile/updateSettings';

import { deleteBackupFiles } from './deleteBackupFiles';

export interface BackupFile {
  uri: string;
  fileName: string;
  /** UTC ISO timestamp. */
  createdAt: string;
}

/**
 * Writes an encrypted copy of the database to the cache, in place of any earlier one. It stays until
 * the next launch, because the receiving app can read it after the share sheet has closed.
 */
export async function createBackup(context: AppContext, password: string): Promise<BackupFile> {
  if (!hasMinimumLength(password)) {
    throw new RangeError(`password must have at least ${MIN_PASSWORD_LENGTH} characters`);
  }
  const { backupFiles, clock } = context.services;
  const now = clock.getCurrentTime();
  const createdAt = now.toISOString();
  const fileName = `briskweek-backup-${getDeviceDate(now)}.briskweek`;
  const database = await context.storage.getDatabase();
  await backupFiles.deleteFiles();
  try {
    const uri = await database.runWithConnection((connection) =>
      backupFiles.exportDatabase(connection, {
        fileName,
        password: normalizePassword(password),
        writeMetadata: (target) => writeBackupMetadata(target, createdAt),
      }),
    );
    return { uri, fileName, createdAt };
  } catch (error) {
    await deleteBackupFiles(context);
    throw error;
  }
}

/** Call it on the user's confirmation: the share sheet does not report a cancellation. */
export async function recordSentBackup(context: AppContext, file: BackupFile): Promise<void> {
  await updateSettings(context, { lastBackupAt: file.createdAt });
}
