import type { RecordResult, RecordType } from 'react-native-health-connect';

import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import type { HeartRateSample } from '@/domain/scoring/heartRate';

import type { RecordDetails } from '../collectRecords';
import { selectHeartRateSeries } from '../heartRateSeries';
import { hasErrorCode, type ExerciseSession, type HealthConnectLibrary } from './library';
import type { ReadableTypes } from './permissions';
import { readAllPages } from './readAllPages';
import { ENERGY_EDGE_TOLERANCE_MS, sumSessionEnergy } from './sessionEnergy';
import { parseInterval } from './sessionTime';

interface DetailQuery {
  library: HealthConnectLibrary;
  readableTypes: ReadableTypes;
  session: ExerciseSession;
}

/** A series that began this long before a session is still found. */
const HEART_RATE_LOOKBACK_MS = 60 * MS_PER_MINUTE;

/** In order of preference. */
const ENERGY_TYPES = [
  { recordType: 'TotalCaloriesBurned', energyKind: 'total' },
  { recordType: 'ActiveCaloriesBurned', energyKind: 'active' },
] as const;

/** The time filter tests a record's start, so the range opens `lookbackMs` before the session. */
async function readDetailRecords<Type extends RecordType>(
  { library, readableTypes, session }: DetailQuery,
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
    if (hasErrorCode(error, 'ARGUMENT_VALIDATION_ERROR')) return [];
    throw error;
  }
}

async function readHeartRate(query: DetailQuery): Promise<HeartRateSample[]> {
  const records = await readDetailRecords(query, 'HeartRate', HEART_RATE_LOOKBACK_MS);
  return selectHeartRateSeries(
    records.flatMap(({ samples, metadata }) =>
      samples.map(({ time, beatsPerMinute }) => ({
        sourceId: metadata?.dataOrigin,
        timeMs: Date.parse(time),
        bpm: beatsPerMinute,
      })),
    ),
    parseInterval(query.session),
    query.session.metadata?.dataOrigin,
  );
}

/** Reads raw records, because the aggregate substitutes a basal estimate where there are none. */
async function readEnergy(query: DetailQuery): Promise<RecordDetails> {
  const origin = query.session.metadata?.dataOrigin;
  if (!origin) return {};
  for (const { recordType, energyKind } of ENERGY_TYPES) {
    const records = await readDetailRecords(query, recordType, ENERGY_EDGE_TOLERANCE_MS, [origin]);
    const totalEnergyBurned = sumSessionEnergy(query.session, records);
    if (totalEnergyBurned !== null) return { totalEnergyBurned, energyKind };
  }
  return {};
}

export function canReadDetails(readableTypes: ReadableTypes): boolean {
  return (
    readableTypes.has('HeartRate') ||
    ENERGY_TYPES.some(({ recordType }) => readableTypes.has(recordType))
  );
}

export async function readSessionDetails(query: DetailQuery): Promise<RecordDetails> {
  return { heartRateSamples: await readHeartRate(query), ...(await readEnergy(query)) };
}
