// The part of expo-sqlite that the driver uses, on real SQLCipher files.
import { Database } from '@signalapp/sqlcipher';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const openDatabases = new Set<Database>();
let isDiskFull = false;

export const sqliteState = {
  /** False simulates plain SQLite, which ignores SQLCipher's pragmas. */
  hasSqlCipher: true,
  get openConnectionCount() {
    return openDatabases.size;
  },
};

/** While `isFull`, each commit rolls back and fails, as it does with SQLITE_FULL. */
export function setDiskFull(isFull: boolean) {
  isDiskFull = isFull;
}

/** Releases the connections, as the end of a process does. */
export function closeDatabases() {
  openDatabases.forEach((database) => database.close());
  openDatabases.clear();
}

function translateSql(sql: string) {
  return sqliteState.hasSqlCipher ? sql : sql.replace(/^PRAGMA (key|cipher_\w+)/, 'PRAGMA unknown');
}

export async function openDatabaseAsync(name: string, _options: object, directoryUri: string) {
  mkdirSync(fileURLToPath(directoryUri), { recursive: true });
  const database = new Database(join(fileURLToPath(directoryUri), name));
  openDatabases.add(database);
  return {
    async execAsync(sql: string) {
      if (isDiskFull && sql === 'COMMIT') {
        database.exec('ROLLBACK');
        throw new Error('database or disk is full');
      }
      database.exec(translateSql(sql));
    },
    async prepareAsync(sql: string) {
      const statement = database.prepare(translateSql(sql));
      return {
        async executeForRawResultAsync(parameters) {
          const rows = statement.all(parameters).map((row) => Object.values(row));
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.close(),
      };
    },
    async closeAsync() {
      database.close();
      openDatabases.delete(database);
    },
  };
}

/** As in the library, it rejects for an open or absent database and leaves the journal. */
export async function deleteDatabaseAsync(name: string, directoryUri: string) {
  if (sqliteState.openConnectionCount > 0) throw new Error('the database is open');
  rmSync(join(fileURLToPath(directoryUri), name));
}
