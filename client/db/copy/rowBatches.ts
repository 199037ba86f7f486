import type { SqlConnection, SqlValue } from '@/services/database/types';

/** Keeps a statement below SQLite's limit of 32,766 parameters, and each JavaScript task short. */
export const BATCH_ROW_COUNT = 256;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
    rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}

/** Builds its own SQL, because Drizzle takes longer to build such a statement than SQLite to run it. */
export async function insertRows(
  connection: SqlConnection,
  tableName: string,
  columnList: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    const placeholders = batch.map((values) => `(${values.map(() => '?').join()})`).join();
    const sql = `INSERT INTO ${tableName} (${columnList}) VALUES ${placeholders}`;
    await connection.executeQuery(sql, batch.flat());
  }
}
