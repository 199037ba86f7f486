import type { SqlConnection } from '@/services/database/types';

import { BACKUP_SCHEMA, type BackupExport } from './types';

async function attachFile(
  connection: SqlConnection,
  path: string,
  password: string,
): Promise<void> {
  // SQLCipher attaches a file without encryption when the key is empty.
  if (password === '') throw new RangeError('password must not be empty');
  await connection.executeQuery(`ATTACH DATABASE ? AS ${BACKUP_SCHEMA} KEY ?`, [path, password]);
}

/** SQLCipher encrypts each page before it is written, so no plaintext reaches the disk. */
export async function exportEncryptedFile(
  connection: SqlConnection,
  path: string,
  { password, writeMetadata }: BackupExport,
): Promise<void> {
  await attachFile(connection, path, password);
  try {
    await connection.executeQuery('SELECT sqlcipher_export(?)', [BACKUP_SCHEMA]);
    await writeMetadata(connection);
  } finally {
    await connection.executeScript(`DETACH DATABASE ${BACKUP_SCHEMA}`);
  }
}

/** Returns `connection` with the file at `path` attached. Closes `connection` after a failure. */
export async function openEncryptedFile(
  connection: SqlConnection,
  path: string,
  password: string,
): Promise<SqlConnection> {
  try {
    await attachFile(connection, path, password);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
