import { parseRecordHeader } from '@/domain/import/healthRecord';
import { createHealthConnectSource } from '@/services/health/healthConnect/healthConnectSource';
import { createHealthKitSource } from '@/services/health/healthKit/healthKitSource';

import { createFakeHealthConnect } from './fakes/fakeHealthConnect';
import { createFakeHealthKit } from './fakes/fakeHealthKit';
import { addMinutes } from './fakes/workoutInput';

export const NOW = '2027-01-07T12:00:00.000Z';
export const START = '2027-01-07T09:00:00.000Z';

export function getTimeDaysAgo(dayCount) {
  return addMinutes(NOW, -dayCount * 24 * 60);
}

export function getRecordIds({ records }) {
  return records.map(({ uuid }) => uuid).sort();
}

/** Returns the listed records with their heart rate and energy. */
export async function readDetailedRecords(source, anchor) {
  const query = await source.queryWorkouts(anchor);
  const records = [];
  for (const record of query.records) {
    const heartRateSamples = await query.readHeartRate(record);
    records.push({ ...record, heartRateSamples, ...(await query.readEnergy?.(record)) });
  }
  return records;
}

async function connectSource(store, createSource) {
  const clock = { time: NOW, getCurrentTime: () => new Date(clock.time) };
  const source = createSource(store.library, clock, store.appState);
  await source.requestPermission();
  const readFirstRecord = async () => (await readDetailedRecords(source, null))[0];
  return { store, source, clock, readFirstRecord };
}

export const connectHealthKit = () => connectSource(createFakeHealthKit(), createHealthKitSource);
export const connectHealthConnect = () =>
  connectSource(createFakeHealthConnect(), createHealthConnectSource);

export const PLATFORMS = [
  { platform: 'HealthKit', connectStore: connectHealthKit },
  { platform: 'Health Connect', connectStore: connectHealthConnect },
];

/** Runs `operation` and returns each library call it made, as arguments for `runBeforeCall`. */
export async function traceCalls(store, operation) {
  const earlierCallCount = store.getCallNames().length;
  await operation();
  return store
    .getCallNames()
    .slice(earlierCallCount)
    .map((name, index, names) => ({
      name,
      skipCount: names.slice(0, index).filter((earlierName) => earlierName === name).length,
    }));
}

/** The duration that an import takes from `record`. */
export const getDurationMin = (record) =>
  parseRecordHeader(record, new Date(record.endDate)).value.durationMin;
