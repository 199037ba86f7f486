import { inArray, or, sql, type SQL } from 'drizzle-orm/sql';

import type { RecordHeader } from '@/domain/import/healthRecord';

import type { importNoticeTable, workoutTable } from './schema';

/** Matches the rows of `table` with the id or the start instant of one of `headers`. */
export function createRecordFilter(
  table: typeof workoutTable | typeof importNoticeTable,
  headers: readonly RecordHeader[],
): SQL | undefined {
  const externalIds = headers.map(({ externalId }) => externalId);
  const startSeconds = headers.map(({ start }) => Date.parse(start) / 1000);
  return or(
    inArray(table.externalId, externalIds),
    inArray(sql`unixepoch(${table.start})`, startSeconds),
  );
}
