// The part of expo-sqlite that the driver uses, on real SQLCipher files.
import { Database } from '@signalapp/sqlcipher';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const sqliteState = {
  /** False simulates plain SQLite, which ignores SQLCipher's pragmas. */
  hasSqlCipher: true,
  openConnectionCount: 0,
};

function translateSql(sql: string) {
  return sqliteState.hasSqlCipher ? sql : sql.replace(/^PRAGMA (key|cipher_\w+)/, 'PRAGMA unknown');
}

export async function openDatabaseAsync(name: string, _options: object, directoryUri: string) {
  mkdirSync(fileURLToPath(directoryUri), { recursive: true });
  const database = new Database(join(fileURLToPath(directoryUri), name));
  sqliteState.openConnectionCount += 1;
  return {
    execAsync: async (sql: string) => database.exec(translateSql(sql)),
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
      sqliteState.openConnectionCount -= 1;
    },
  };
}

/** As in the library, it rejects for an open or absent database and leaves the journal. */
export async function deleteDatabaseAsync(name: string, directoryUri: string) {
  if (sqliteState.openConnectionCount > 0) throw new Error('the database is open');
  rmSync(join(fileURLToPath(directoryUri), name));
}
