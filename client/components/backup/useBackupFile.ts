import { useEffect, useState } from 'react';

import type { Backup, BackupFailure } from '@/domain/backup/userData';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import type { PickedFile } from '@/services/backupFiles/types';
import { useAppContext } from '@/store/selectors';
import { deleteBackupFiles } from '@/usecases/backup/deleteBackupFiles';
import { findSizeFailure, MAX_BACKUP_BYTE_COUNT, readBackup } from '@/usecases/backup/readBackup';

export type BackupFileState =
  | { step: 'file'; failure?: BackupFailure }
  | { step: 'password'; file: PickedFile; rejectedPassword?: string }
  | { step: 'contents'; backup: Backup };

interface BackupFileFlow {
  state: BackupFileState;
  picking: AsyncAction<[]>;
  reading: AsyncAction<[file: PickedFile, password: string]>;
}

/** Picks and decrypts a backup file, and deletes its copy at unmount. Changes no stored data. */
export function useBackupFile(): BackupFileFlow {
  const context = useAppContext();
  const [state, setState] = useState<BackupFileState>({ step: 'file' });
  const hasPickedFile = state.step !== 'file' || state.failure !== undefined;
  useEffect(() => {
    if (hasPickedFile) return () => void deleteBackupFiles(context);
  }, [context, hasPickedFile]);

  const picking = useAsyncAction('pickBackupFile', async () => {
    const file = await context.services.backupFiles.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (!file) return;
    const failure = findSizeFailure(file);
    setState(failure ? { step: 'file', failure } : { step: 'password', file });
  });
  const reading = useAsyncAction('readBackup', async (file: PickedFile, password: string) => {
    const result = await readBackup(context, file, password);
    if (result.ok) setState({ step: 'contents', backup: result.value });
    else if (result.error !== 'wrong-password') setState({ step: 'file', failure: result.error });
    else setState({ step: 'password', file, rejectedPassword: password });
  });
  return { state, picking, reading };
}
