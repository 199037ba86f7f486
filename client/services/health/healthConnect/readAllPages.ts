import type { RecordResult, RecordType } from 'react-native-health-connect';

import type { TimeInterval } from '@/domain/calendar/timeInterval';

import { withStoreTimeout } from '../storeTimeout';
import type { HealthConnectLibrary } from './library';

/** Returns the records whose start is at or after `startMs` and before `endMs`. */
export async function readAllPages<Type extends RecordType>(
  library: HealthConnectLibrary,
  recordType: Type,
  { startMs, endMs }: TimeInterval,
  dataOriginFilter?: string[],
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await withStoreTimeout(
      library.readRecords(recordType, { timeRangeFilter, dataOriginFilter, pageToken }),
    );
    records.push(...page.records);
    // The last token is null, or an empty string up to Android 13.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}
