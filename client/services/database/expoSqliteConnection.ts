import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import { convertLibraryError } from './convertLibraryError';
import type { SqlConnection, SqlValue } from './types';

function throwSqliteError(error: unknown): never {
  throw convertLibraryError(error);
}

/** More than the distinct queries of Home and the editor. */
const MAX_IDLE_STATEMENT_COUNT = 32;

export function createExpoSqliteConnection(database: SQLiteDatabase): SqlConnection {
  /** Prepared queries that are not running, least recently used first. Reuse saves two native calls. */
  const idleStatements = new Map<string, SQLiteStatement>();

  async function finalizeIdleStatements(remainingCount: number): Promise<void> {
    for (const [sql, statement] of idleStatements) {
      if (idleStatements.size <= remainingCount) return;
      idleStatements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const idleStatement = idleStatements.get(sql);
    idleStatements.delete(sql);
    const statement = idleStatement ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      const rows = await result.getAllAsync();
      // Other statements would keep their parameters, which can be a password or a whole batch.
      if (sql.startsWith('select "') && !idleStatements.has(sql))
        idleStatements.set(sql, statement);
      return rows;
    } finally {
      if (idleStatements.get(sql) === statement)
        await finalizeIdleStatements(MAX_IDLE_STATEMENT_COUNT);
      else await statement.finalizeAsync();
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql).catch(throwSqliteError),
    executeQuery: (sql, parameters) => runStatement(sql, parameters).catch(throwSqliteError),
    close: () => finalizeIdleStatements(0).finally(() => database.closeAsync()),
  };
}
