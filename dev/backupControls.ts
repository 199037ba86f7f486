import { getAppContext } from '@/usecases/appContext';
import { createBackup, recordSentBackup } from '@/usecases/backup/createBackup';
import { readBackup } from '@/usecases/backup/readBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';

import { createPickedFile, getExportedBytes } from './fakes/previewBackupFiles';
import { previewServices } from './previewServices';

export interface BackupControls {
  /** Returns the file as base64, and opens no share sheet. */
  createBackup(password: string): Promise<string>;
  /** Rejects with the failure code when the file is refused. */
  restoreBackup(base64: string, password: string): Promise<void>;
}

const context = getAppContext(previewServices);

export const backupControls: BackupControls = {
  async createBackup(password) {
    const file = await createBackup(context, password);
    await recordSentBackup(context, file);
    return btoa(
      Array.from(getExportedBytes(file.uri), (byte) => String.fromCharCode(byte)).join(''),
    );
  },
  async restoreBackup(base64, password) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const result = await readBackup(context, createPickedFile(new Blob([bytes])), password);
    if (!result.ok) throw new Error(`readBackup failed: ${result.error}`);
    await restoreBackup(context, result.value);
  },
};
