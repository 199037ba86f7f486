import { Database } from '@signalapp/sqlcipher';
import { existsSync, rmSync } from 'node:fs';

import { applyDatabaseKey } from '@/services/database/applyDatabaseKey';
import type { DatabaseDriver, SqlConnection } from '@/services/database/types';

export function openUnkeyedConnection(path: string): SqlConnection {
  const database = new Database(path);
  return {
    executeScript: async (sql) => database.exec(sql),
    async executeQuery(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        return statement.all(parameters).map(Object.values);
      } finally {
        statement.close();
      }
    },
    close: async () => database.close(),
  };
}

/** A driver for a real SQLCipher file, keyed by the app's own `applyDatabaseKey`. */
export function createSqlCipherFileDriver(path: string): DatabaseDriver {
  return {
    hasDatabase: async () => existsSync(path),
    async openDatabase(key) {
      const connection = openUnkeyedConnection(path);
      await applyDatabaseKey(connection, key);
      return connection;
    },
    async deleteDatabase() {
      rmSync(path, { force: true });
      rmSync(`${path}-journal`, { force: true });
    },
  };
}
