import type { SqlConnection } from '@/services/database/types';

export interface MonitoredConnection extends SqlConnection {
  /** The errors of the failed statements, oldest first. */
  errors: readonly unknown[];
}

/** Records failed statements. `close` waits for pending statements and rejects later ones. */
export function monitorConnection(connection: SqlConnection): MonitoredConnection {
  const errors: unknown[] = [];
  const pendingResults = new Set<Promise<unknown>>();
  let isClosed = false;

  async function runStatement<T>(execute: () => Promise<T>): Promise<T> {
    if (isClosed) throw new Error('The connection is closed');
    const result = execute();
    pendingResults.add(result);
    try {
      return await result;
    } catch (error) {
      errors.push(error);
      throw error;
    } finally {
      pendingResults.delete(result);
    }
  }

  return {
    errors,
    executeScript: (sql) => runStatement(() => connection.executeScript(sql)),
    executeQuery: (sql, parameters) => runStatement(() => connection.executeQuery(sql, parameters)),
    async close() {
      isClosed = true;
      // expo-sqlite frees every statement of a connection that it closes, even a running one.
      await Promise.allSettled([...pendingResults]);
      await connection.close();
    },
  };
}
