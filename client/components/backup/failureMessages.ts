import type { BackupFailure } from '@/domain/backup/userData';
import { MAX_BACKUP_MEGABYTES } from '@/usecases/backup/readBackup';

export const BACKUP_FAILURE_MESSAGES: Record<BackupFailure, string> = {
  'too-large': `That file is over ${MAX_BACKUP_MEGABYTES} MB, so it is not a Briskweek backup. Choose another file.`,
  foreign:
    'That file is not a Briskweek backup, or part of it is missing. Download it again, or choose another file.',
  'wrong-password':
    'That password does not open this file. Check the capital letters, and that the file is a Briskweek backup.',
  corrupt:
    'That backup is damaged or incomplete, so nothing was restored. Download it again, or choose another backup.',
  'newer-format':
    'That backup was made by a newer version of Briskweek. Update the app, then try again.',
};
