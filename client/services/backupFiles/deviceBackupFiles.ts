import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openMemoryDatabase } from '@/services/database/openMemoryDatabase';

import { exportEncryptedFile, openEncryptedFile } from './sqlCipherBackup';
import type { BackupFiles } from './types';

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'Backup');
}

function prepareFile(fileName: string): File {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function getFilePath({ uri }: File): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const deviceBackupFiles: BackupFiles = {
  async exportDatabase(connection, options) {
    const file = prepareFile(options.fileName);
    await exportEncryptedFile(connection, getFilePath(file), options);
    return file.uri;
  },
  shareFile: (uri) =>
    shareAsync(uri, { mimeType: 'application/octet-stream', dialogTitle: 'Save your backup' }),
  async pickFile(maxByteCount) {
    // No filter by type: mail and cloud apps give an unknown extension different types.
    const { result: source } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!source) return null;
    const copy = prepareFile('picked.db');
    const reportedByteCount = source.size;
    // iOS returns a temporary copy. Android returns the original, whose size can be unknown.
    if (Platform.OS === 'ios') await source.move(copy, { overwrite: true });
    else if (reportedByteCount <= maxByteCount) await source.copy(copy, { overwrite: true });
    return {
      byteCount: reportedByteCount > maxByteCount ? reportedByteCount : copy.size,
      openDatabase: async (password) =>
        openEncryptedFile(await openMemoryDatabase(), getFilePath(copy), password),
    };
  },
  async deleteFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
