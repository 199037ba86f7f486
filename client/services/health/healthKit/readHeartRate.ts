import type { WorkoutSampleTyped } from '@kingstinct/react-native-healthkit';

import type { HeartRateSample } from '@/domain/scoring/heartRate';

import { selectHeartRateSeries } from '../heartRateSeries';
import { withStoreTimeout } from '../storeTimeout';
import { HEART_RATE_TYPE, NO_LIMIT, type HealthKitLibrary } from './library';

/** Queries by time, because a source need not associate its samples with the workout. */
export async function readHeartRate(
  library: HealthKitLibrary,
  { startDate, endDate, sourceRevision }: WorkoutSampleTyped,
): Promise<HeartRateSample[]> {
  const samples = await withStoreTimeout(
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
    sourceRevision.source.bundleIdentifier,
  );
}
