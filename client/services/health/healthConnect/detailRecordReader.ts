import type { RecordResult, RecordType } from 'react-native-health-connect';

import { MS_PER_DAY } from '@/domain/calendar/dates';

import { withStoreTimeout } from '../storeTimeout';
import type { QueryOptions } from '../types';
import { hasErrorCode, type ExerciseSession, type HealthConnectLibrary } from './library';
import type { ReadableTypes } from './permissions';
import { readAllPages } from './readAllPages';
import { getEarliestStartMs, parseInterval } from './sessionTime';

/** The time filter tests a record's start, so the range opens `lookbackMs` before `session`. */
export type DetailRecordReader = <Type extends RecordType>(
  session: ExerciseSession,
  recordType: Type,
  lookbackMs: number,
  dataOriginFilter?: string[],
) => Promise<RecordResult<Type>[]>;

export const MAX_LOOKBACK_MS = MS_PER_DAY;
const EMPTY_READS_BEFORE_CHECK = 10;

/**
 * A phone without a watch has hundreds of sessions and no details, whose empty reads would exhaust
 * the quota. After `EMPTY_READS_BEFORE_CHECK` of them, one read tests a filter for all `sessions`.
 */
export function createDetailRecordReader(
  library: HealthConnectLibrary,
  readableTypes: ReadableTypes,
  sessions: readonly ExerciseSession[],
  { onRecoveredError }: QueryOptions,
): DetailRecordReader {
  const emptyReadCounts = new Map<string, number>();
  const emptyFilterKeys = new Set<string>();

  async function hasRecords(recordType: RecordType, dataOriginFilter?: string[]): Promise<boolean> {
    const startTime = new Date(getEarliestStartMs(sessions) - MAX_LOOKBACK_MS).toISOString();
    const timeRangeFilter = { operator: 'after', startTime } as const;
    const { records } = await withStoreTimeout(
      library.readRecords(recordType, { timeRangeFilter, dataOriginFilter, pageSize: 1 }),
    );
    return records.length > 0;
  }

  return async (session, recordType, lookbackMs, dataOriginFilter) => {
    const filterKey = JSON.stringify([recordType, dataOriginFilter]);
    if (!readableTypes.has(recordType) || emptyFilterKeys.has(filterKey)) return [];
    const { startMs, endMs } = parseInterval(session);
    try {
      const range = { startMs: startMs - lookbackMs, endMs };
      const records = await readAllPages(library, recordType, range, dataOriginFilter);
      if (records.length > 0) return records;
      const emptyReadCount = (emptyReadCounts.get(filterKey) ?? 0) + 1;
      emptyReadCounts.set(filterKey, emptyReadCount);
      if (
        emptyReadCount === EMPTY_READS_BEFORE_CHECK &&
        !(await hasRecords(recordType, dataOriginFilter))
      ) {
        emptyFilterKeys.add(filterKey);
      }
    } catch (error) {
      // A stored record that fails validation fails at every retry, and would block all imports.
      if (!hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR')) throw error;
      onRecoveredError?.(`read${recordType}`, error);
    }
    return [];
  };
}
