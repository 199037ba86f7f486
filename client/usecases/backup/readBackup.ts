import { readAttachedBackup } from '@/db/copy/backupFormat';
import { hasMinimumLength, normalizePassword } from '@/domain/backup/backupPassword';
import type { Backup, BackupFailure } from '@/domain/backup/userData';
import { createFailure, type Result } from '@/domain/result';
import type { PickedFile } from '@/services/backupFiles/types';
import { hasSqliteCode, type SqlConnection } from '@/services/database/types';
import type { AppContext } from '@/usecases/appContext';

export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;
const PAGE_BYTE_COUNT = 4096;

/** Returns the failure that the size of `file` proves, which needs no password. */
export function findSizeFailure({ byteCount }: PickedFile): BackupFailure | null {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) return 'too-large';
  return byteCount === 0 || byteCount % PAGE_BYTE_COUNT !== 0 ? 'foreign' : null;
}

/** Decrypts, migrates and validates `file` without opening the app's database. */
export async function readBackup(
  { services }: AppContext,
  file: PickedFile,
  password: string,
): Promise<Result<Backup, BackupFailure>> {
  const sizeFailure = findSizeFailure(file);
  if (sizeFailure) return createFailure(sizeFailure);
  if (!hasMinimumLength(password)) return createFailure('wrong-password');
  let connection: SqlConnection | undefined;
  try {
    connection = await file.openDatabase(normalizePassword(password));
    return await readAttachedBackup(connection, services.databaseDriver);
  } catch (error) {
    if (hasSqliteCode(error, 'SQLITE_IOERR', 'SQLITE_CANTOPEN', 'SQLITE_FULL')) throw error;
    services.diagnostics.recordEvent({ operation: 'readBackup', trigger: 'user', error });
    const isKeyRejected = !connection && hasSqliteCode(error, 'SQLITE_NOTADB');
    return createFailure(isKeyRejected ? 'wrong-password' : 'corrupt');
  } finally {
    await connection?.close();
  }
}
