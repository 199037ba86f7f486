import type { HealthRecord } from '@/domain/import/healthRecord';
import type { HeartRateSample } from '@/domain/scoring/heartRate';

import { selectHeartRateSeries } from '../heartRateSeries';
import { HEART_RATE_TYPE, NO_LIMIT, type HealthKitLibrary } from './library';
import { runQuery } from './runQuery';

/** Queries by time, because a source need not associate its samples with the workout. */
export async function readHeartRate(
  library: HealthKitLibrary,
  record: HealthRecord,
): Promise<HeartRateSample[]> {
  const startDate = new Date(record.startDate);
  const endDate = new Date(record.endDate);
  const samples = await runQuery(() =>
    library.queryQuantitySamples(HEART_RATE_TYPE, {
      limit: NO_LIMIT,
      unit: 'count/min',
      filter: { date: { startDate, endDate } },
    }),
  );
  return selectHeartRateSeries(
    samples.map((sample) => ({
      sourceId: sample.sourceRevision.source.bundleIdentifier,
      timeMs: sample.startDate.getTime(),
      bpm: sample.quantity,
    })),
    { startMs: startDate.getTime(), endMs: endDate.getTime() },
    record.sourceId,
  );
}
