import type { SQLiteDatabase } from 'expo-sqlite';

import { convertLibraryError } from './convertLibraryError';
import type { SqlConnection, SqlValue } from './types';

function throwSqliteError(error: unknown): never {
  throw convertLibraryError(error);
}

export function createExpoSqliteConnection(database: SQLiteDatabase): SqlConnection {
  async function runStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql).catch(throwSqliteError),
    executeQuery: (sql, parameters) => runStatement(sql, parameters).catch(throwSqliteError),
    close: () => database.closeAsync(),
  };
}
