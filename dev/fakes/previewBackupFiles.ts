import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { requireValue } from '@/domain/requireValue';
import { BACKUP_SCHEMA, type BackupFiles, type PickedFile } from '@/services/backupFiles/types';
import { convertLibraryError } from '@/services/database/convertLibraryError';
import { createExpoSqliteConnection } from '@/services/database/expoSqliteConnection';
import { SqliteError } from '@/services/database/types';

import { useDeviceState, useOverlayState } from '../deviceState';
import { serializeCurrentDatabase } from './previewStorage';

/** Holds a digest of the password, so that a wrong password is refused as it is on a phone. */
const DIGEST_TABLE = `${BACKUP_SCHEMA}.preview_password`;

const bytesByFileName = new Map<string, Uint8Array>();

function digestPassword(password: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, password);
}

async function attachBytes(bytes: Uint8Array): Promise<SQLiteDatabase> {
  const sourceDatabase = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
  try {
    await sourceDatabase.execAsync('SELECT 1 FROM sqlite_schema');
    const destDatabase = await openDatabaseAsync(':memory:', { useNewConnection: true });
    await destDatabase.execAsync(`ATTACH DATABASE ':memory:' AS ${BACKUP_SCHEMA}`);
    await backupDatabaseAsync({ sourceDatabase, destDatabase, destDatabaseName: BACKUP_SCHEMA });
    return destDatabase;
  } catch (error) {
    throw convertLibraryError(error);
  } finally {
    await sourceDatabase.closeAsync();
  }
}

export function getExportedBytes(fileName: string): Uint8Array {
  return requireValue(bytesByFileName.get(fileName), `fileName=${fileName}`);
}

export function createPickedFile(blob: Blob): PickedFile {
  return {
    byteCount: blob.size,
    async openDatabase(password) {
      const database = await attachBytes(new Uint8Array(await blob.arrayBuffer()));
      const connection = createExpoSqliteConnection(database);
      const rows = await connection
        .executeQuery(`SELECT * FROM ${DIGEST_TABLE}`, [])
        .catch(() => []);
      if (rows[0]?.[0] === (await digestPassword(password))) return connection;
      await connection.close();
      throw new SqliteError('SQLITE_NOTADB', 'password does not match the stored digest');
    },
  };
}

/** Writes plain SQLite files: expo-sqlite on web has no encryption. The URI is the file name. */
export const previewBackupFiles: BackupFiles = {
  async exportDatabase(_connection, { fileName, password, writeMetadata }) {
    const database = await attachBytes(await serializeCurrentDatabase());
    await writeMetadata(createExpoSqliteConnection(database));
    const digest = await digestPassword(password);
    await database.runAsync(`CREATE TABLE ${DIGEST_TABLE} AS SELECT ? AS digest`, digest);
    bytesByFileName.set(fileName, await database.serializeAsync(BACKUP_SCHEMA));
    await database.closeAsync();
    return fileName;
  },
  async shareFile(fileName) {
    if (!useDeviceState.getState().isSharingAvailable) throw new Error('Sharing is unavailable');
    const url = URL.createObjectURL(new Blob([new Uint8Array(getExportedBytes(fileName))]));
    useOverlayState.setState({ sharedBackup: { fileName, url } });
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => resolve(input.files?.[0] ? createPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  deleteFiles: async () => bytesByFileName.clear(),
};
