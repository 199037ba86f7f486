import { afterEach, describe, expect, it, vi } from 'vitest';

import { LOCKED_RETRY_COUNT, LOCKED_RETRY_DELAY_MS } from '@/services/health/healthKit/runQuery';
import { STORE_TIMEOUT_MS } from '@/services/health/storeTimeout';
import { PermissionDenied, ReadDeferred } from '@/services/health/types';
import { TimeoutError } from '@/services/timeout';

import {
  connectHealthKit,
  getRecordIds,
  getTimeDaysAgo,
  readDetailedRecords,
  START,
} from './connectedSources';

const createChangeCallback = () => vi.fn(async () => {});

afterEach(() => vi.useRealTimers());

describe('access', () => {
  it.each([
    [true, 'available'],
    [false, 'unavailable'],
  ])('maps availability %s to %s', async (isAvailable, expected) => {
    const { store, source } = await connectHealthKit();
    store.state.isAvailable = isAvailable;
    expect(await source.getAvailability()).toBe(expected);
  });

  it('makes one request, for reading only', async () => {
    const { store } = await connectHealthKit();
    const toRead = [
      'HKWorkoutTypeIdentifier',
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierActiveEnergyBurned',
    ];
    expect(store.getCallArguments('requestAuthorization')).toEqual([[{ toRead }]]);
  });

  it('runs no query before access was requested', async () => {
    const { store, source } = await connectHealthKit();
    store.state.isRequested = false;
    await expect(source.queryWorkouts(null)).rejects.toThrow(PermissionDenied);
    expect(store.getCallNames().filter((name) => name.startsWith('query'))).toEqual([]);
  });

  it('treats an unknown request status as a temporary failure', async () => {
    const { store, source } = await connectHealthKit();
    store.library.getRequestStatusForAuthorization = async () => 0;
    await expect(source.queryWorkouts(null)).rejects.toMatchObject({ name: 'Error' });
  });

  it('does not advance the anchor during a refusal, before or after the first import', async () => {
    const { store, source } = await connectHealthKit();
    let anchor = null;
    for (const id of ['first', 'second']) {
      store.state.isReadAllowed = false;
      store.addWorkout({ id, start: getTimeDaysAgo(10) });
      expect(await source.queryWorkouts(anchor)).toMatchObject({ records: [], nextAnchor: anchor });
      store.state.isReadAllowed = true;
      const result = await source.queryWorkouts(anchor);
      expect(getRecordIds(result)).toEqual([id]);
      anchor = result.nextAnchor;
    }
  });
});

describe('queries', () => {
  it('omits the anchor key for a null anchor', async () => {
    const { store, source } = await connectHealthKit();
    await source.queryWorkouts(null);
    const [[options]] = store.getCallArguments('queryWorkoutSamplesWithAnchor');
    expect(options).not.toHaveProperty('anchor');
  });

  it.each([
    ['com.apple.health.5A1B', 'active'],
    ['com.applesauce.run', 'total'],
  ])('takes the energy of source %s as %s', async (sourceId, energyKind) => {
    const { store, readFirstRecord } = await connectHealthKit();
    store.addWorkout({ id: 'a', start: START, energyKcal: 200, sourceId });
    expect(await readFirstRecord()).toMatchObject({ energyKind, sourceName: 'Example Watch' });
  });

  it.each([
    ['America/New_York', '2027-01-07T04:00:00-05:00'],
    ['Europe/London', '2027-01-07T09:00:00+00:00'],
    ['Invalid/Zone', START],
    [42, START],
  ])('formats the start for HKTimeZone %s as %s', async (HKTimeZone, expected) => {
    const { store, readFirstRecord } = await connectHealthKit();
    store.addWorkout({ id: 'a', start: START }, { metadata: { HKTimeZone } });
    expect((await readFirstRecord()).startDate).toBe(expected);
  });

  it('maps indoor cycling to the exercise bike', async () => {
    const { store, readFirstRecord } = await connectHealthKit();
    store.addWorkout(
      { id: 'a', start: START },
      { workoutActivityType: 13, metadata: { HKIndoorWorkout: true } },
    );
    expect((await readFirstRecord()).activityType).toBe('exercise_bike');
  });

  it('disposes of every proxy, also when the second query fails', async () => {
    const { store, source } = await connectHealthKit();
    store.addWorkout({ id: 'a', start: START });
    const { nextAnchor } = await source.queryWorkouts(null);
    store.addWorkout({ id: 'b', start: getTimeDaysAgo(1) });
    await source.queryWorkouts(nextAnchor);
    store.failCall('queryWorkoutSamples', new Error('read failed'));
    await expect(source.queryWorkouts(nextAnchor)).rejects.toThrow('read failed');
    expect(store.state.openProxyCount).toBe(0);
  });
});

describe.each(['queryWorkoutSamplesWithAnchor', 'queryWorkoutSamples', 'queryQuantitySamples'])(
  'a store that is locked at %s',
  (callName) => {
    const RETRY_PERIOD_MS = LOCKED_RETRY_COUNT * LOCKED_RETRY_DELAY_MS;

    async function startLockedRead() {
      const { store, source } = await connectHealthKit();
      store.addWorkout({ id: 'a', start: START });
      const { nextAnchor } = await source.queryWorkouts(null);
      vi.useFakeTimers();
      store.runBeforeCall(callName, () => (store.state.isLocked = true));
      return { store, result: readDetailedRecords(source, nextAnchor).catch((error) => error) };
    }

    it('is read when it unlocks before the last retry', async () => {
      const { store, result } = await startLockedRead();
      await vi.advanceTimersByTimeAsync(RETRY_PERIOD_MS - 1);
      store.state.isLocked = false;
      await vi.advanceTimersByTimeAsync(1);
      expect(await result).toMatchObject([{ uuid: 'a' }]);
    });

    it('defers the read when it stays locked', async () => {
      const { result } = await startLockedRead();
      await vi.advanceTimersByTimeAsync(RETRY_PERIOD_MS);
      expect(await result).toBeInstanceOf(ReadDeferred);
    });
  },
);

describe('background delivery', () => {
  it('configures immediate delivery of workouts and calls back for a new one', async () => {
    const { store, source } = await connectHealthKit();
    const onChange = createChangeCallback();
    await source.subscribeBackground(onChange);
    store.addWorkout({ id: 'a', start: START });
    expect(store.getCallArguments('configureBackgroundTypes')).toEqual([
      [['HKWorkoutTypeIdentifier'], 1],
    ]);
    expect(onChange).toHaveBeenCalledOnce();
  });

  it('subscribes again after a configuration has deleted the callback', async () => {
    const { store, source } = await connectHealthKit();
    const [firstCallback, secondCallback] = [createChangeCallback(), createChangeCallback()];
    await source.subscribeBackground(firstCallback);
    await store.library.configureBackgroundTypes(['HKWorkoutTypeIdentifier'], 1);
    store.addWorkout({ id: 'queued', start: getTimeDaysAgo(1) });
    await source.subscribeBackground(secondCallback);
    expect(secondCallback).toHaveBeenCalledOnce();
    store.addWorkout({ id: 'delivered', start: START });
    expect(secondCallback).toHaveBeenCalledTimes(2);
    expect(firstCallback).not.toHaveBeenCalled();
  });

  it('ends disabled when unsubscribed during a slow subscription', async () => {
    const { store, source } = await connectHealthKit();
    const onChange = createChangeCallback();
    store.runBeforeCall('configureBackgroundTypes', () => new Promise(setImmediate));
    await Promise.all([source.subscribeBackground(onChange), source.unsubscribeBackground()]);
    store.addWorkout({ id: 'a', start: START });
    expect(onChange).not.toHaveBeenCalled();
    expect(store.state).toMatchObject({ isObserverConfigured: false, isDeliveryEnabled: false });
  });

  it.each([
    ['configureBackgroundTypes', 'subscribeBackground'],
    ['clearBackgroundTypes', 'unsubscribeBackground'],
    ['disableAllBackgroundDelivery', 'unsubscribeBackground'],
  ])('times out in %s and can subscribe afterwards', async (callName, methodName) => {
    const { store, source } = await connectHealthKit();
    const onChange = createChangeCallback();
    vi.useFakeTimers();
    store.runBeforeCall(callName, () => new Promise(() => {}));
    const rejection = source[methodName](onChange).catch((error) => error);
    await vi.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    expect(await rejection).toBeInstanceOf(TimeoutError);
    await source.subscribeBackground(onChange);
    store.addWorkout({ id: 'a', start: START });
    expect(onChange).toHaveBeenCalledOnce();
  });
});
