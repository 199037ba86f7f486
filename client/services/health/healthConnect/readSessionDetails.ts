import type { RecordResult, RecordType } from 'react-native-health-connect';

import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/calendar/dates';
import type { RecordEnergy } from '@/domain/import/healthRecord';
import type { HeartRateSample } from '@/domain/scoring/heartRate';

import { selectHeartRateSeries } from '../heartRateSeries';
import type { QueryOptions } from '../types';
import { hasErrorCode, type ExerciseSession, type HealthConnectLibrary } from './library';
import type { ReadableTypes } from './permissions';
import { readAllPages } from './readAllPages';
import { ENERGY_EDGE_TOLERANCE_MS, sumSessionEnergy } from './sessionEnergy';
import { parseInterval } from './sessionTime';

export interface DetailQuery extends Pick<QueryOptions, 'onRecoveredError'> {
  library: HealthConnectLibrary;
  readableTypes: ReadableTypes;
  session: ExerciseSession;
}

/** Tried in order until one gives samples. Some apps write a whole day as one series. */
const HEART_RATE_LOOKBACKS_MS = [60 * MS_PER_MINUTE, MS_PER_DAY];

/** In order of preference. */
const ENERGY_TYPES = [
  { recordType: 'TotalCaloriesBurned', energyKind: 'total' },
  { recordType: 'ActiveCaloriesBurned', energyKind: 'active' },
] as const;

/** The time filter tests a record's start, so the range opens `lookbackMs` before the session. */
async function readDetailRecords<Type extends RecordType>(
  { library, readableTypes, session, onRecoveredError }: DetailQuery,
  recordType: Type,
  lookbackMs: number,
  dataOriginFilter?: string[],
): Promise<RecordResult<Type>[]> {
  if (!readableTypes.has(recordType)) return [];
  const { startMs, endMs } = parseInterval(session);
  try {
    const range = { startMs: startMs - lookbackMs, endMs };
    return await readAllPages(library, recordType, range, dataOriginFilter);
  } catch (error) {
    // A stored record that fails validation fails at every retry, and would block all imports.
    if (!hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR')) throw error;
    onRecoveredError?.(`read${recordType}`, error);
    return [];
  }
}

export async function readHeartRate(query: DetailQuery): Promise<HeartRateSample[]> {
  const interval = parseInterval(query.session);
  for (const lookbackMs of HEART_RATE_LOOKBACKS_MS) {
    const records = await readDetailRecords(query, 'HeartRate', lookbackMs);
    const samples = records
      .filter(({ endTime }) => Date.parse(endTime) >= interval.startMs)
      .flatMap((record) =>
        record.samples.map(({ time, beatsPerMinute }) => ({
          sourceId: record.metadata?.dataOrigin,
          timeMs: Date.parse(time),
          bpm: beatsPerMinute,
        })),
      );
    const series = selectHeartRateSeries(samples, interval, query.session.metadata?.dataOrigin);
    if (series.length > 0) return series;
  }
  return [];
}

/** Reads raw records, because the aggregate substitutes a basal estimate where there are none. */
export async function readEnergy(query: DetailQuery): Promise<RecordEnergy | null> {
  const sourceId = query.session.metadata?.dataOrigin;
  if (!sourceId) return null;
  for (const { recordType, energyKind } of ENERGY_TYPES) {
    const records = await readDetailRecords(query, recordType, ENERGY_EDGE_TOLERANCE_MS, [
      sourceId,
    ]);
    const totalEnergyBurned = sumSessionEnergy(query.session, records);
    if (totalEnergyBurned !== null) return { totalEnergyBurned, energyKind };
  }
  return null;
}
