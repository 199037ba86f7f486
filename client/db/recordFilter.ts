import { between, inArray, or, sql, type SQL } from 'drizzle-orm/sql';

import type { RecordHeader } from '@/domain/import/healthRecord';
import { HIDDEN_START_TOLERANCE_SECONDS } from '@/domain/import/recordIdentity';

import type { importNoticeTable, workoutTable } from './schema';

/** Matches every row of `table` that `findMatchingRows` can return for one of `headers`. */
export function createRecordFilter(
  table: typeof workoutTable | typeof importNoticeTable,
  headers: readonly RecordHeader[],
): SQL | undefined {
  const externalIds = headers.map(({ externalId }) => externalId);
  const startFilters = headers.map(({ start }) => {
    const startSeconds = Date.parse(start) / 1000;
    return between(
      sql`unixepoch(${table.start})`,
      startSeconds - HIDDEN_START_TOLERANCE_SECONDS,
      startSeconds + HIDDEN_START_TOLERANCE_SECONDS,
    );
  });
  return or(inArray(table.externalId, externalIds), ...startFilters);
}
