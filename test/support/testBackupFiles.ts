import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { exportEncryptedFile, openEncryptedFile } from '@/services/backupFiles/sqlCipherBackup';

import { openUnkeyedConnection } from './sqlCipherFileDriver';

export const getBackupDirectory = (directory: string) => join(directory, 'Backup');

export function createPickedFile(path: string) {
  return {
    byteCount: statSync(path).size,
    openDatabase: (password) => openEncryptedFile(openUnkeyedConnection(), path, password),
  };
}

/** Writes real SQLCipher backups below `directory`. The URI is the path. */
export function createTestBackupFiles(directory: string) {
  const outputDirectory = getBackupDirectory(directory);
  const sharedUris = [];
  return {
    sharedUris,
    async exportDatabase(connection, options) {
      mkdirSync(outputDirectory, { recursive: true });
      const path = join(outputDirectory, options.fileName);
      await exportEncryptedFile(connection, path, options);
      return path;
    },
    shareFile: async (uri) => void sharedUris.push(uri),
    deleteFiles: async () => rmSync(outputDirectory, { recursive: true, force: true }),
  };
}
