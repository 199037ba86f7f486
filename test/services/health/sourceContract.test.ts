import { afterEach, describe, expect, it, vi } from 'vitest';

import { STORE_TIMEOUT_MS } from '@/services/health/storeTimeout';
import { TimeoutError } from '@/services/timeout';

import {
  getDurationMin,
  getRecordIds,
  getTimeDaysAgo,
  PLATFORMS,
  readDetailedRecords,
  START,
  traceCalls,
} from './connectedSources';
import { addMinutes, createSamples, DEFAULT_SOURCE_ID } from './fakes/workoutInput';

afterEach(() => vi.useRealTimers());

describe.each(PLATFORMS)('$platform source', ({ connectStore }) => {
  describe('records', () => {
    it('maps the type, times, energy and source', async () => {
      const { store, readFirstRecord } = await connectStore();
      store.addWorkout({ id: 'a', start: START, energyKcal: 320 });
      expect(await readFirstRecord()).toMatchObject({
        uuid: 'a',
        activityType: 'running',
        startDate: START,
        endDate: '2027-01-07T09:30:00.000Z',
        totalEnergyBurned: 320,
        energyKind: 'total',
        heartRateSamples: [],
        sourceId: DEFAULT_SOURCE_ID,
      });
      expect(getDurationMin(await readFirstRecord())).toBe(30);
    });

    it.each([undefined, 0])('reports energy %s as null', async (energyKcal) => {
      const { store, readFirstRecord } = await connectStore();
      store.addWorkout({ id: 'a', start: START, energyKcal });
      expect((await readFirstRecord()).totalEnergyBurned).toBeNull();
    });

    it("returns the workout source's heart rate, sorted and clipped", async () => {
      const { store, readFirstRecord } = await connectStore();
      store.addWorkout({ id: 'a', start: START });
      store.addHeartRate(createSamples(START, [20, -5, 0, 35], 150));
      store.addHeartRate(createSamples(START, [10], 150));
      store.addHeartRate(createSamples(START, [1, 2, 3, 4, 5], 90), 'com.example.ring');
      expect((await readFirstRecord()).heartRateSamples).toEqual(
        createSamples(START, [0, 10, 20], 150),
      );
    });

    it('returns the densest heart rate when the workout source has none in the workout', async () => {
      const { store, readFirstRecord } = await connectStore();
      store.addWorkout({ id: 'a', start: START });
      store.addHeartRate(createSamples(START, [-2], 70));
      store.addHeartRate(createSamples(START, [-4, -3, -2, 5], 90), 'com.example.ring');
      store.addHeartRate(createSamples(START, [1, 2], 140), 'com.example.strap');
      expect((await readFirstRecord()).heartRateSamples).toEqual(createSamples(START, [1, 2], 140));
    });

    it('omits a malformed record and continues, in this query and the next', async () => {
      const { store, source } = await connectStore();
      store.addWorkout({ id: 'a', start: getTimeDaysAgo(9) });
      store.addWorkout({ id: 'malformed', start: getTimeDaysAgo(2) }, { metadata: undefined });
      store.addWorkout({ id: 'b', start: getTimeDaysAgo(1) });
      const backfill = await source.queryWorkouts(null);
      expect(getRecordIds(backfill)).toEqual(['a', 'b']);
      expect(backfill.malformedCount).toBe(1);
      store.addWorkout({ id: 'c', start: START });
      expect(getRecordIds(await source.queryWorkouts(backfill.nextAnchor))).toEqual(['b', 'c']);
    });
  });

  describe('anchors', () => {
    it.each([null, '', 'corrupt', '123:', '123:%%%', '123:AAAA'])(
      'reads the last 12 weeks for anchor %j',
      async (anchor) => {
        const { store, source } = await connectStore();
        store.addWorkout({ id: 'outside', start: addMinutes(getTimeDaysAgo(84), -1) });
        store.addWorkout({ id: 'inside', start: getTimeDaysAgo(84) });
        const backfill = await source.queryWorkouts(anchor);
        expect(getRecordIds(backfill)).toEqual(['inside']);
        expect(getRecordIds(await source.queryWorkouts(backfill.nextAnchor))).toEqual([]);
      },
    );

    it('returns new records and those of the last 72 hours, each once', async () => {
      const { store, source } = await connectStore();
      store.addWorkout({ id: 'known-old', start: addMinutes(getTimeDaysAgo(3), -1) });
      store.addWorkout({ id: 'known-recent', start: getTimeDaysAgo(3) });
      const { nextAnchor } = await source.queryWorkouts(null);
      store.addWorkout({ id: 'new-old', start: getTimeDaysAgo(20) });
      store.addWorkout({ id: 'new-recent', start: START });
      expect(getRecordIds(await source.queryWorkouts(nextAnchor))).toEqual([
        'known-recent',
        'new-old',
        'new-recent',
      ]);
    });

    it('lists 12 weeks for a reconciliation, and identifies the changed records', async () => {
      const { store, source } = await connectStore();
      store.addWorkout({ id: 'known', start: getTimeDaysAgo(80) });
      const { nextAnchor } = await source.queryWorkouts(null);
      store.addWorkout({ id: 'new', start: getTimeDaysAgo(20) });
      const result = await source.queryWorkouts(nextAnchor, { isReconciliation: true });
      expect(getRecordIds(result)).toEqual(['known', 'new']);
      expect(result).toMatchObject({ changedIds: new Set(['new']), isBackfill: false });
    });

    it('reports a deletion once', async () => {
      const { store, source } = await connectStore();
      store.addWorkout({ id: 'a', start: START });
      const { nextAnchor } = await source.queryWorkouts(null);
      store.deleteWorkout('a');
      const result = await source.queryWorkouts(nextAnchor);
      expect(result.deletedIds).toEqual(new Set(['a']));
      expect((await source.queryWorkouts(result.nextAnchor)).deletedIds).toEqual(new Set());
    });

    it('keeps the history start of the backfill in later queries', async () => {
      const { store, source, clock } = await connectStore();
      store.addWorkout({ id: 'first', start: START });
      const { nextAnchor } = await source.queryWorkouts(null);
      store.addWorkout({ id: 'before-history', start: getTimeDaysAgo(400) });
      store.addWorkout({ id: 'within-history', start: getTimeDaysAgo(80) });
      clock.time = getTimeDaysAgo(-20);
      expect(getRecordIds(await source.queryWorkouts(nextAnchor))).toEqual(['within-history']);
    });

    it('accepts an anchor written while the clock was a year ahead', async () => {
      const { store, source, clock } = await connectStore();
      clock.time = getTimeDaysAgo(-365);
      store.addWorkout({ id: 'misdated', start: getTimeDaysAgo(-364) });
      const { nextAnchor } = await source.queryWorkouts(null);
      clock.time = getTimeDaysAgo(0);
      store.addWorkout({ id: 'a', start: getTimeDaysAgo(5) });
      expect(getRecordIds(await source.queryWorkouts(nextAnchor))).toContain('a');
    });
  });

  describe('scheduling', () => {
    it('finishes while timers are suspended', async () => {
      const { store, source } = await connectStore();
      store.addWorkout({ id: 'a', start: START });
      vi.useFakeTimers();
      expect(await readDetailedRecords(source, null)).toMatchObject([{ uuid: 'a' }]);
    });

    it.each(['backfill', 'incremental'])('times out at each call of a %s query', async (kind) => {
      const { store, source } = await connectStore();
      store.addWorkout({ id: 'a', start: START });
      const anchor = kind === 'backfill' ? null : (await source.queryWorkouts(null)).nextAnchor;
      const calls = await traceCalls(store, () => readDetailedRecords(source, anchor));
      expect(calls.length).toBeGreaterThanOrEqual(kind === 'backfill' ? 3 : 4);
      vi.useFakeTimers();
      for (const { name, skipCount } of calls) {
        store.runBeforeCall(name, () => new Promise(() => {}), skipCount);
        const onRejected = vi.fn();
        readDetailedRecords(source, anchor).catch(onRejected);
        await vi.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
        expect(onRejected, name).toHaveBeenCalledWith(expect.any(TimeoutError));
      }
    });

    it('has no timeout on the permission prompt', async () => {
      const { store, source } = await connectStore();
      const promptMs = 10 * STORE_TIMEOUT_MS;
      vi.useFakeTimers();
      for (const name of ['requestAuthorization', 'requestPermission']) {
        store.runBeforeCall(name, () => new Promise((resolve) => setTimeout(resolve, promptMs)));
      }
      const access = source.requestPermission();
      await vi.advanceTimersByTimeAsync(promptMs);
      expect(await access).toBe(source.reportsDenial ? 'granted' : 'unknown');
    });
  });
});
