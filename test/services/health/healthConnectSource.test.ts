import { describe, expect, it } from 'vitest';

import { PermissionDenied, ReadDeferred } from '@/services/health/types';

import {
  connectHealthConnect,
  getDurationMin,
  getRecordIds,
  getTimeDaysAgo,
  START,
  traceCalls,
} from './connectedSources';
import { createNativeError } from './fakes/fakeHealthConnect';
import { addMinutes, createSamples } from './fakes/workoutInput';

function addOldWorkouts(store, ids) {
  ids.forEach((id, index) => store.addWorkout({ id, start: getTimeDaysAgo(10 + index) }));
}

describe('access', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'update-required'],
    [3, 'available'],
  ])('maps SDK status %i to %s', async (sdkStatus, expected) => {
    const { store, source } = await connectHealthConnect();
    store.state.sdkStatus = sdkStatus;
    expect(await source.getAvailability()).toBe(expected);
  });

  it('makes one request, for reading only', async () => {
    const { store } = await connectHealthConnect();
    const expected = [
      'ExerciseSession',
      'HeartRate',
      'TotalCaloriesBurned',
      'ActiveCaloriesBurned',
      'BackgroundAccessPermission',
      'ReadHealthDataHistory',
    ].map((recordType) => ({ accessType: 'read', recordType }));
    expect(store.getCallArguments('requestPermission')).toEqual([[expected]]);
  });

  it.each([
    ['ExerciseSession', 'denied'],
    ['HeartRate', 'granted'],
    ['BackgroundAccessPermission', 'granted'],
  ])('reports a refusal of %s as %s', async (recordType, expected) => {
    const { store, source } = await connectHealthConnect();
    store.state.grantedTypes.clear();
    store.state.refusedTypes.add(recordType);
    expect(await source.requestPermission()).toBe(expected);
  });

  it.each(['initialize', 'readRecords'])(
    'rejects with PermissionDenied after a revocation before %s',
    async (callName) => {
      const { store, source } = await connectHealthConnect();
      store.runBeforeCall(callName, () => store.state.grantedTypes.clear());
      await expect(source.queryWorkouts(null)).rejects.toThrow(PermissionDenied);
    },
  );

  it('initializes the client and shows no prompt in a background process', async () => {
    const { store, source } = await connectHealthConnect();
    Object.assign(store.state, { isInitialized: false, isInBackground: true });
    const names = (await traceCalls(store, () => source.queryWorkouts(null))).map(
      ({ name }) => name,
    );
    expect(names[0]).toBe('initialize');
    expect(names).not.toContain('requestPermission');
  });

  it('defers a background read without the background permission, and uses no quota', async () => {
    const { store, source } = await connectHealthConnect();
    expect(await source.hasBackgroundAccess()).toBe(true);
    store.setAppState('background');
    store.state.grantedTypes.delete('BackgroundAccessPermission');
    expect(await source.hasBackgroundAccess()).toBe(false);
    await expect(source.queryWorkouts(null)).rejects.toThrow(ReadDeferred);
    expect(store.getCallNames()).not.toContain('getChanges');
  });

  it('rejects a quota error without a backfill', async () => {
    const { store, source } = await connectHealthConnect();
    const { nextAnchor } = await source.queryWorkouts(null);
    const quotaError = createNativeError('UNDERLYING_ERROR', 'API call quota exceeded');
    store.failCall('getChanges', quotaError);
    await expect(source.queryWorkouts(nextAnchor)).rejects.toBe(quotaError);
  });
});

describe('paging and changes tokens', () => {
  it.each([null, undefined, ''])(
    'reads all pages and ends at page token %j',
    async (lastPageToken) => {
      const { store, source } = await connectHealthConnect();
      Object.assign(store.state, { pageSize: 2, lastPageToken });
      addOldWorkouts(store, ['a', 'b', 'c', 'd', 'e']);
      expect(getRecordIds(await source.queryWorkouts(null))).toEqual(['a', 'b', 'c', 'd', 'e']);
    },
  );

  it('reads changes while hasMore is true and returns the last token', async () => {
    const { store, source } = await connectHealthConnect();
    store.state.pageSize = 2;
    const { nextAnchor } = await source.queryWorkouts(null);
    addOldWorkouts(store, ['a', 'b', 'c', 'd', 'e']);
    const result = await source.queryWorkouts(nextAnchor);
    expect(getRecordIds(result)).toEqual(['a', 'b', 'c', 'd', 'e']);
    expect(getRecordIds(await source.queryWorkouts(result.nextAnchor))).toEqual([]);
  });

  it('repeats the backfill for an expired token', async () => {
    const { store, source } = await connectHealthConnect();
    addOldWorkouts(store, ['a']);
    const { nextAnchor } = await source.queryWorkouts(null);
    store.expireTokens();
    const result = await source.queryWorkouts(nextAnchor);
    expect(getRecordIds(result)).toEqual(['a']);
    expect(getRecordIds(await source.queryWorkouts(result.nextAnchor))).toEqual([]);
  });

  it('obtains the token before it reads the backfill', async () => {
    const { store, source } = await connectHealthConnect();
    await source.queryWorkouts(null);
    expect(store.getCallNames().slice(-2)).toEqual(['getChanges', 'readRecords']);
  });

  it('returns the final state of sessions that were edited, deleted or added again', async () => {
    const { store, source } = await connectHealthConnect();
    const { nextAnchor } = await source.queryWorkouts(null);
    addOldWorkouts(store, ['edited', 'deleted', 'added-again']);
    store.addWorkout({ id: 'edited', start: getTimeDaysAgo(10), elapsedMinutes: 45 });
    store.deleteWorkout('deleted');
    store.deleteWorkout('added-again');
    store.addWorkout({ id: 'added-again', start: getTimeDaysAgo(12) });
    expect((await source.queryWorkouts(nextAnchor)).records).toMatchObject([
      { uuid: 'added-again' },
      { uuid: 'edited', endDate: addMinutes(getTimeDaysAgo(10), 45) },
    ]);
  });
});

describe('records that fail native validation', () => {
  it('reads the sessions around an invalid one and advances the token past it', async () => {
    const { store, source } = await connectHealthConnect();
    const { nextAnchor } = await source.queryWorkouts(null);
    const start = getTimeDaysAgo(10);
    store.addWorkout({ id: 'a', start: addMinutes(start, -2) });
    store.addWorkout({ id: 'invalid', start, elapsedMinutes: 0 });
    store.addWorkout({ id: 'b', start: addMinutes(start, 2) });
    store.state.invalidRecordIds.add('invalid');
    const result = await source.queryWorkouts(nextAnchor);
    expect(getRecordIds(result)).toEqual(['a', 'b']);
    expect(result.malformedCount).toBe(1);
    expect(getRecordIds(await source.queryWorkouts(result.nextAnchor))).toEqual([]);
  });

  it('rejects after a bounded number of reads when every range fails', async () => {
    const { store, source } = await connectHealthConnect();
    let readCount = 0;
    store.library.readRecords = async () => {
      readCount += 1;
      throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'invalid request');
    };
    await expect(source.queryWorkouts(null)).rejects.toThrow('invalid request');
    expect(readCount).toBe(201);
  });

  it('returns a session without its invalid heart rate', async () => {
    const { store, readFirstRecord } = await connectHealthConnect();
    store.addWorkout({ id: 'a', start: START, energyKcal: 300 });
    store.state.invalidRecordIds.add(store.addHeartRate(createSamples(START, [1, 2], 0)));
    expect(await readFirstRecord()).toMatchObject({ heartRateSamples: [], totalEnergyBurned: 300 });
  });
});

it.each([
  [-60, 1],
  [-61, 2],
  [-24 * 60, 2],
])(
  'finds a heart-rate series that begins at minute %i in %i read(s)',
  async (firstMinute, expectedCount) => {
    const { store, readFirstRecord } = await connectHealthConnect();
    store.addWorkout({ id: 'a', start: START });
    store.addHeartRate(createSamples(START, [firstMinute, 5, 10, 90], 150));
    expect((await readFirstRecord()).heartRateSamples).toEqual(createSamples(START, [5, 10], 150));
    const reads = store.getCallArguments('readRecords').filter(([type]) => type === 'HeartRate');
    expect(reads).toHaveLength(expectedCount);
  },
);

describe('session times', () => {
  it.each([
    [{ id: '+05:30', totalSeconds: 19_800 }, '2027-01-07T14:30:00+05:30'],
    [{ id: 'Z', totalSeconds: 0 }, '2027-01-07T09:00:00+00:00'],
    [null, '2027-01-07T09:00:00.123Z'],
  ])('formats the start for offset %j as %s', async (startZoneOffset, expected) => {
    const { store, readFirstRecord } = await connectHealthConnect();
    store.addWorkout({ id: 'a', start: '2027-01-07T09:00:00.123456789Z' }, { startZoneOffset });
    const record = await readFirstRecord();
    expect([record.startDate, getDurationMin(record)]).toEqual([expected, 30]);
  });

  it('subtracts every pause segment and no rest segment', async () => {
    const { store, readFirstRecord } = await connectHealthConnect();
    const segments = [39, 44, 39].map((segmentType, index) => ({
      segmentType,
      startTime: addMinutes(START, 10 * index),
      endTime: addMinutes(START, 10 * index + 4),
    }));
    store.addWorkout({ id: 'a', start: START }, { segments });
    expect((await readFirstRecord()).activeDurationMin).toBe(22);
  });
});

describe('energy of a 30-minute session', () => {
  const createEnergy = (offsetMinutes, elapsedMinutes, energyKcal, fields = {}) => ({
    start: addMinutes(START, offsetMinutes),
    elapsedMinutes,
    energyKcal,
    ...fields,
  });
  const createMinuteRecords = (offsetMinutes, length) =>
    Array.from({ length }, (_, index) => createEnergy(offsetMinutes + index, 1, 10));
  const activeEnergy = createEnergy(0, 30, 250, { recordType: 'ActiveCaloriesBurned' });

  it.each([
    ['total before active energy', [activeEnergy, createEnergy(0, 30, 300)], 300, 'total'],
    ['active energy without a total', [activeEnergy], 250, 'active'],
    ['active energy when the total is 0', [activeEnergy, createEnergy(0, 30, 0)], 250, 'active'],
    ['per-minute records, prorated at the edges', createMinuteRecords(-5.5, 40), 300, 'total'],
    [
      'a total and its parts once',
      [...createMinuteRecords(0, 30), createEnergy(0, 30, 300)],
      300,
      'total',
    ],
    ['records that cover 90%', createMinuteRecords(0, 27), 270, 'total'],
  ])('counts %s', async (_, energyRecords, totalEnergyBurned, energyKind) => {
    const { store, readFirstRecord } = await connectHealthConnect();
    store.addWorkout({ id: 'a', start: START });
    energyRecords.forEach(store.addEnergy);
    expect(await readFirstRecord()).toMatchObject({ totalEnergyBurned, energyKind });
  });

  it.each([
    ['another data source', [createEnergy(0, 30, 300, { sourceId: 'com.example.phone' })]],
    ['an hourly total', [createEnergy(0, 60, 340)]],
    ['records that cover less than 90%', createMinuteRecords(0, 26)],
  ])('ignores %s', async (_, energyRecords) => {
    const { store, readFirstRecord } = await connectHealthConnect();
    store.addWorkout({ id: 'a', start: START });
    energyRecords.forEach(store.addEnergy);
    expect((await readFirstRecord()).totalEnergyBurned).toBeNull();
  });

  it.each([
    ['omits per-minute records within a pause', createMinuteRecords(0, 30), 200],
    ['keeps all of a session total that spans a pause', [createEnergy(0, 30, 210)], 210],
  ])('%s', async (_, energyRecords, expected) => {
    const { store, readFirstRecord } = await connectHealthConnect();
    store.addWorkout({ id: 'a', start: START, pausedMinutes: 10 });
    energyRecords.forEach(store.addEnergy);
    expect((await readFirstRecord()).totalEnergyBurned).toBe(expected);
  });
});
