import { isTimestamp } from '@/domain/backup/fieldRules';
import type { Backup, BackupFailure } from '@/domain/backup/userData';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { BACKUP_SCHEMA } from '@/services/backupFiles/types';
import type { DatabaseDriver, SqlConnection } from '@/services/database/types';

import { copyValidRows, createRowReader } from './copyValidRows';
import { readFormatVersion } from '../migrateSchema';
import { MIGRATIONS } from '../migrations';

/** Its presence identifies a Briskweek backup. */
const METADATA_TABLE = 'briskweek_backup';

/** `sqlcipher_export` does not copy `user_version`. */
export async function writeBackupMetadata(
  connection: SqlConnection,
  createdAt: string,
): Promise<void> {
  const tableName = `${BACKUP_SCHEMA}.${METADATA_TABLE}`;
  await connection.executeScript(`PRAGMA ${BACKUP_SCHEMA}.user_version = ${MIGRATIONS.length}`);
  await connection.executeScript(`CREATE TABLE ${tableName} (createdAt text NOT NULL)`);
  await connection.executeQuery(`INSERT INTO ${tableName} VALUES (?)`, [createdAt]);
}

/** A view, a virtual table or a generated column would run the file's own SQL when it is read. */
async function hasBackupSchema(connection: SqlConnection): Promise<boolean> {
  async function hasObject(condition: string): Promise<boolean> {
    const sql = `SELECT 1 FROM ${BACKUP_SCHEMA}.sqlite_schema AS object WHERE ${condition} LIMIT 1`;
    return (await connection.executeQuery(sql, [])).length > 0;
  }

  const hiddenColumns = `SELECT 1 FROM pragma_table_xinfo(object.name) WHERE hidden`;
  return (
    (await hasObject(`name = '${METADATA_TABLE}'`)) &&
    !(await hasObject('coalesce(rootpage, 0) = 0')) &&
    !(await hasObject(`EXISTS (${hiddenColumns})`))
  );
}

/** Reads the backup that is attached to `connection`. A missing table or corrupt page rejects. */
export async function readAttachedBackup(
  connection: SqlConnection,
  driver: DatabaseDriver,
): Promise<Result<Backup, BackupFailure>> {
  const formatVersion = await readFormatVersion(connection, BACKUP_SCHEMA);
  if (formatVersion < 1 || !(await hasBackupSchema(connection))) return createFailure('foreign');
  if (formatVersion > MIGRATIONS.length) return createFailure('newer-format');

  const readRows = createRowReader(connection);
  const createdAt = String((await readRows(METADATA_TABLE, 'createdAt'))[0]?.[0]);
  const { userData, invalidRowCount } = await copyValidRows(driver, formatVersion, readRows);
  return invalidRowCount === 0 && userData.profile?.onboarded && isTimestamp(createdAt)
    ? createSuccess({ ...userData, createdAt })
    : createFailure('corrupt');
}
