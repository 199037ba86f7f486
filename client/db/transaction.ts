import type { SqlConnection } from '@/services/database/types';

export async function runTransaction<T>(
  connection: SqlConnection,
  operation: () => Promise<T>,
): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
