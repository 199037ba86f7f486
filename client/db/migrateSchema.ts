import type { SqlConnection } from '@/services/database/types';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export async function readFormatVersion(
  connection: SqlConnection,
  schemaName = 'main',
): Promise<number> {
  const [row] = await connection.executeQuery(`PRAGMA ${schemaName}.user_version`, []);
  return Number(row?.[0]);
}

/** Commits each migration together with its format version. */
export async function migrateSchema(
  connection: SqlConnection,
  fromVersion: number,
  toVersion = MIGRATIONS.length,
): Promise<void> {
  for (const [version, { script, migrateRows }] of MIGRATIONS.slice(0, toVersion).entries()) {
    if (version < fromVersion) continue;
    await runTransaction(connection, async () => {
      await connection.executeScript(script);
      await migrateRows?.(connection);
      await connection.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
