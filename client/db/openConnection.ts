import { hasSqliteCode, type DatabaseDriver, type SqlConnection } from '@/services/database/types';
import type { KeyStore } from '@/services/keyStore/types';

import { isCorruptionError } from './corruption';
import { migrateSchema, readFormatVersion } from './migrateSchema';
import { MIGRATIONS } from './migrations';

const BUSY_TIMEOUT_MS = 3_000;

/** 'unreadable' is a wrong key or a corrupt first page, which SQLCipher cannot distinguish. */
export type OpenFailure =
  'key-unavailable' | 'key-missing' | 'unreadable' | 'empty-file' | 'corrupt' | 'newer-schema';

export class DatabaseOpenError extends Error {
  override name = 'DatabaseOpenError';
  readonly code: OpenFailure;

  constructor(code: OpenFailure, cause?: unknown) {
    super(`Cannot open the database: ${code}`, { cause });
    this.code = code;
  }
}

export interface StorageServices {
  keyStore: KeyStore;
  databaseDriver: DatabaseDriver;
}

export async function findCurrentGeneration(driver: DatabaseDriver): Promise<number> {
  return Math.max(0, ...(await driver.listGenerations()));
}

function throwKeyUnavailable(error: unknown): never {
  throw new DatabaseOpenError('key-unavailable', error);
}

/** Creates a file at the current format version. It exists only once `populate` has resolved. */
export async function createGeneration<T>(
  { keyStore, databaseDriver }: StorageServices,
  generation: number,
  populate: (connection: SqlConnection) => Promise<T>,
): Promise<T> {
  // A stored key is never replaced: one wrong result of `listGenerations` would lose all data.
  const key =
    (await keyStore.readKey(generation).catch(throwKeyUnavailable)) ??
    (await keyStore.createKey(generation).catch(throwKeyUnavailable));
  return databaseDriver.createDatabase(key, generation, async (connection) => {
    await migrateSchema(connection, 0);
    return populate(connection);
  });
}

/** Returns a keyed connection that has not read the file yet. */
export async function openGeneration(
  { keyStore, databaseDriver }: StorageServices,
  generation: number,
): Promise<SqlConnection> {
  const key = await keyStore.readKey(generation).catch(throwKeyUnavailable);
  if (key === null) throw new DatabaseOpenError('key-missing');
  return databaseDriver.openDatabase(key, generation);
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  await connection.executeScript(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  const formatVersion = await readFormatVersion(connection).catch((error: unknown) => {
    throw hasSqliteCode(error, 'SQLITE_NOTADB')
      ? new DatabaseOpenError('unreadable', error)
      : error;
  });
  // A file gets its name after its first migration, so version 0 means that it was truncated.
  if (formatVersion === 0) throw new DatabaseOpenError('empty-file');
  if (formatVersion > MIGRATIONS.length) throw new DatabaseOpenError('newer-schema');
  await migrateSchema(connection, formatVersion);
}

/** Returns a keyed connection at the current format version. A failure changes no stored data. */
export async function openConnection(services: StorageServices): Promise<SqlConnection> {
  const generations = await services.databaseDriver.listGenerations();
  if (generations.length === 0) await createGeneration(services, 0, async () => undefined);
  const connection = await openGeneration(services, Math.max(0, ...generations));
  try {
    await prepareConnection(connection);
    return connection;
  } catch (error) {
    const isCorrupt = await isCorruptionError(error, connection);
    await connection.close();
    throw isCorrupt ? new DatabaseOpenError('corrupt', error) : error;
  }
}
