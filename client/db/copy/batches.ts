/** Keeps a statement below SQLite's limit of 32,766 parameters, and each JavaScript task short. */
export const BATCH_ROW_COUNT = 256;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
    rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}
