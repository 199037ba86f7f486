import { Database } from '@signalapp/sqlcipher';
import { existsSync, renameSync, rmSync } from 'node:fs';

import { applyDatabaseKey } from '@/services/database/applyDatabaseKey';
import { createExpoSqliteConnection } from '@/services/database/expoSqliteConnection';
import type { DatabaseDriver, SqlConnection } from '@/services/database/types';
import { formatGenerationName } from '@/services/generationName';

import { wrapDatabase } from '../services/fakes/fakeSqlite';

const MEMORY_PATH = ':memory:';
const MAX_GENERATION_COUNT = 5;

export function openUnkeyedConnection(path = MEMORY_PATH): SqlConnection {
  return createExpoSqliteConnection(wrapDatabase(new Database(path)));
}

async function openKeyedConnection(path: string, key: string) {
  const connection = openUnkeyedConnection(path);
  await applyDatabaseKey(connection, key);
  return connection;
}

function deleteFile(path: string) {
  rmSync(path, { force: true });
  rmSync(`${path}-journal`, { force: true });
}

/** Holds one generation, whose data outlasts `close`. */
function createMemoryDriver(): DatabaseDriver {
  let connection;
  return {
    listGenerations: async () => (connection ? [0] : []),
    openDatabase: async () => ({
      ...connection,
      // ROLLBACK fails outside a transaction.
      close: () => connection.executeScript('ROLLBACK').catch(() => undefined),
    }),
    createDatabase: (_key, _generation, initialize) =>
      initialize((connection = openUnkeyedConnection())),
    deleteDatabase: async () => void (connection = undefined),
    openMemoryDatabase: async () => openUnkeyedConnection(),
  };
}

/** A driver for real SQLCipher files. `firstPath` is the file of generation 0, or ':memory:'. */
export function createSqlCipherFileDriver(firstPath: string): DatabaseDriver {
  if (firstPath === MEMORY_PATH) return createMemoryDriver();
  const getPath = (generation = 0) =>
    `${formatGenerationName(firstPath.replace(/\.db$/, ''), generation)}.db`;
  return {
    listGenerations: async () =>
      [...Array(MAX_GENERATION_COUNT).keys()].filter((index) => existsSync(getPath(index))),
    openDatabase: (key, generation) => openKeyedConnection(getPath(generation), key),
    async createDatabase(key, generation, initialize) {
      const temporaryPath = `${getPath(generation)}.tmp`;
      deleteFile(temporaryPath);
      try {
        const connection = await openKeyedConnection(temporaryPath, key);
        const result = await initialize(connection).finally(() => connection.close());
        renameSync(temporaryPath, getPath(generation));
        return result;
      } finally {
        deleteFile(temporaryPath);
      }
    },
    async deleteDatabase(generation) {
      deleteFile(`${getPath(generation)}.tmp`);
      deleteFile(getPath(generation));
    },
    openMemoryDatabase: async () => openUnkeyedConnection(),
  };
}
