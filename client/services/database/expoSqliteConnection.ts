import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './types';

export function createExpoSqliteConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
