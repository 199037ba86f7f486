import type { DatabaseDriver, SqlConnection } from '@/services/database/types';
import type { KeyStore } from '@/services/keyStore/types';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export type OpenFailure = 'key-unavailable' | 'unreadable' | 'newer-schema';

export class DatabaseOpenError extends Error {
  override name = 'DatabaseOpenError';
  readonly reason: OpenFailure;

  constructor(reason: OpenFailure, cause?: unknown) {
    super(`Cannot open the database: ${reason}`, { cause });
    this.reason = reason;
  }
}

/** Never replaces a stored key: one wrong answer from `hasDatabase` would lose all data. */
async function resolveKey(keyStore: KeyStore, driver: DatabaseDriver): Promise<string> {
  const key = await keyStore.readKey().catch((error: unknown) => {
    throw new DatabaseOpenError('key-unavailable', error);
  });
  if (key !== null) return key;
  if (await driver.hasDatabase()) throw new DatabaseOpenError('unreadable');
  return keyStore.createKey();
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const rows = await connection.executeQuery('PRAGMA user_version', []).catch((error: unknown) => {
    throw new DatabaseOpenError('unreadable', error);
  });
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > MIGRATIONS.length) throw new DatabaseOpenError('newer-schema');
  for (const [version, { script, migrateRows }] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await runTransaction(connection, async () => {
      await connection.executeScript(script);
      await migrateRows?.(connection);
      await connection.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

/** Returns a keyed connection at the current format version. A failure changes no stored data. */
export async function openConnection(
  keyStore: KeyStore,
  driver: DatabaseDriver,
): Promise<SqlConnection> {
  const connection = await driver.openDatabase(await resolveKey(keyStore, driver));
  try {
    await migrateSchema(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
