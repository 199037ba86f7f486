import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import type { RecordEnergy } from '@/domain/import/healthRecord';
import type { HeartRateSample } from '@/domain/scoring/heartRate';

import { selectHeartRateSeries } from '../heartRateSeries';
import { MAX_LOOKBACK_MS, type DetailRecordReader } from './detailRecordReader';
import type { ExerciseSession } from './library';
import { ENERGY_EDGE_TOLERANCE_MS, sumSessionEnergy } from './sessionEnergy';
import { parseInterval } from './sessionTime';

/** Tried in order until one gives samples. Some apps write a whole day as one series. */
const HEART_RATE_LOOKBACKS_MS = [60 * MS_PER_MINUTE, MAX_LOOKBACK_MS];

/** In order of preference. */
const ENERGY_TYPES = [
  { recordType: 'TotalCaloriesBurned', energyKind: 'total' },
  { recordType: 'ActiveCaloriesBurned', energyKind: 'active' },
] as const;

export async function readHeartRate(
  readDetailRecords: DetailRecordReader,
  session: ExerciseSession,
): Promise<HeartRateSample[]> {
  const interval = parseInterval(session);
  for (const lookbackMs of HEART_RATE_LOOKBACKS_MS) {
    const records = await readDetailRecords(session, 'HeartRate', lookbackMs);
    const samples = records
      .filter(({ endTime }) => Date.parse(endTime) >= interval.startMs)
      .flatMap((record) =>
        record.samples.map(({ time, beatsPerMinute }) => ({
          sourceId: record.metadata?.dataOrigin,
          timeMs: Date.parse(time),
          bpm: beatsPerMinute,
        })),
      );
    const series = selectHeartRateSeries(samples, interval, session.metadata?.dataOrigin);
    if (series.length > 0) return series;
  }
  return [];
}

/** Reads raw records, because the aggregate substitutes a basal estimate where there are none. */
export async function readEnergy(
  readDetailRecords: DetailRecordReader,
  session: ExerciseSession,
): Promise<RecordEnergy | null> {
  const sourceId = session.metadata?.dataOrigin;
  if (!sourceId) return null;
  for (const { recordType, energyKind } of ENERGY_TYPES) {
    const records = await readDetailRecords(session, recordType, ENERGY_EDGE_TOLERANCE_MS, [
      sourceId,
    ]);
    const totalEnergyBurned = sumSessionEnergy(session, records);
    if (totalEnergyBurned !== null) return { totalEnergyBurned, energyKind };
  }
  return null;
}
