import { sql } from 'drizzle-orm/sql';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { listImportGaps } from '@/db/importGapRepository';
import { upsertSettings } from '@/db/settingsRepository';
import { upsertWorkout } from '@/db/workoutRepository';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import {
  connectHealthConnect,
  connectHealthKit,
  getTimeDaysAgo,
  PLATFORMS,
  START,
  traceCalls,
} from './connectedSources';
import { addMinutes, createSamples } from './fakes/workoutInput';
import { createImportFixture } from './importFixture';
import {
  getImportStatus,
  IDLE_STATUS,
  listQuestionRecords,
  readSettings,
} from '../../usecases/import/importHelpers';

/** The test profile's zone 4 is 148 to 159 bpm. */
const ZONE_4_BPM = 155;

afterEach(() => vi.useRealTimers());

describe.each(PLATFORMS)('importWorkouts from $platform', ({ connectStore }) => {
  it('stores and notifies once for concurrent imports and a repeated page', async () => {
    const { store, context, notifier, listNewRows, readAnchor } =
      await createImportFixture(connectStore);
    const lastImportAnchor = await readAnchor();
    store.addWorkout({ id: 'a', start: START });
    expect(await Promise.all([importWorkouts(context), importWorkouts(context)])).toEqual([
      null,
      null,
    ]);
    await context.storage.write((orm) => upsertSettings(orm, { lastImportAnchor }));
    expect(await importWorkouts(context)).toBeNull();
    const rows = await listNewRows();
    expect(rows).toMatchObject([{ externalId: 'a' }]);
    expect(notifier.notifications).toMatchObject([{ workoutId: rows[0].id }]);
  });

  it.each([undefined, 0])('uses the activity table for energy %s', async (energyKcal) => {
    const { store, context, listNewRows } = await createImportFixture(connectStore);
    store.addWorkout({ id: 'a', start: START, energyKcal });
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([{ energyKcal: null, metMethod: 'table', met: 9.8 }]);
  });

  it('counts 40 minutes of 60 with a 20-minute pause', async () => {
    const { store, context, listNewRows } = await createImportFixture(connectStore);
    store.addWorkout({
      id: 'a',
      start: START,
      elapsedMinutes: 60,
      pausedMinutes: 20,
      energyKcal: 420,
    });
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([
      { durationMin: 40, metMethod: 'energy', met: expect.closeTo(9) },
    ]);
  });

  it('adds late heart rate without another notification', async () => {
    const { store, context, notifier, listNewRows } = await createImportFixture(connectStore);
    store.addWorkout({ id: 'a', start: START });
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([{ z4Min: 0, avgHr: null }]);
    store.addHeartRate(createSamples(START, [15, -5, 0, 10, 5, 35], ZONE_4_BPM));
    store.addHeartRate(createSamples(START, [1, 6, 11], 90), 'com.example.ring');
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([{ z4Min: 15, z5Min: 0, avgHr: ZONE_4_BPM }]);
    expect(notifier.notifications).toHaveLength(1);
  });

  it('keeps one hidden row when the source rewrites a hidden workout', async () => {
    const { store, context, notifier, listNewRows } = await createImportFixture(connectStore);
    store.addWorkout({ id: 'a', start: START });
    await importWorkouts(context);
    const [row] = await listNewRows();
    await context.storage.write((orm) => upsertWorkout(orm, { ...row, hidden: true }));
    store.deleteWorkout('a');
    store.addWorkout({ id: 'b', start: START });
    expect(await importWorkouts(context)).toBeNull();
    expect(await listNewRows()).toMatchObject([{ id: row.id, hidden: true }]);
    expect(notifier.notifications).toHaveLength(1);
  });

  it('keeps the anchor when any store call fails, and imports at the retry', async () => {
    const { store, context, listNewRows, readAnchor } = await createImportFixture(connectStore);
    store.addWorkout({ id: 'traced', start: getTimeDaysAgo(4) });
    const calls = await traceCalls(store, () => importWorkouts(context));
    expect(calls.length).toBeGreaterThanOrEqual(4);
    for (const [index, { name, skipCount }] of calls.entries()) {
      const anchor = await readAnchor();
      store.addWorkout({ id: `retried-${index}`, start: getTimeDaysAgo(5 + index) });
      store.failCall(name, new Error('read failed'), skipCount);
      expect(await importWorkouts(context), name).toBe('query-error');
      expect(await readAnchor(), name).toBe(anchor);
      await importWorkouts(context);
      expect(await listNewRows(), name).toHaveLength(index + 2);
    }
  });

  it('keeps the anchor when a write fails, and imports at the retry', async () => {
    const { store, context, notifier, listNewRows, readAnchor } =
      await createImportFixture(connectStore);
    const runStatement = (statement) => context.storage.write(async (orm) => orm.run(statement));
    const anchor = await readAnchor();
    store.addWorkout({ id: 'a', start: getTimeDaysAgo(5) });
    await runStatement(
      sql`CREATE TRIGGER fail_insert BEFORE INSERT ON workouts BEGIN SELECT RAISE(ABORT, 'write failed'); END`,
    );
    expect(await importWorkouts(context)).toBe('storage-error');
    expect(await readAnchor()).toBe(anchor);
    expect(notifier.notifications).toEqual([]);
    await runStatement(sql`DROP TRIGGER fail_insert`);
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([{ externalId: 'a' }]);
  });

  it('records an anchor that the store rejects, and succeeds with a backfill', async () => {
    const { context } = await createImportFixture(connectStore);
    await context.storage.write((orm) => upsertSettings(orm, { lastImportAnchor: '123:AAAA' }));
    await importWorkouts(context);
    expect(context.services.diagnostics.listEvents().slice(1)).toMatchObject([
      { errorCode: expect.any(String) },
      { operation: 'importWorkouts', errorCode: null },
    ]);
  });

  it('reads no details of a forgotten recording', async () => {
    const { store, context } = await createImportFixture(connectStore);
    const emptyImportCalls = await traceCalls(store, () => importWorkouts(context));
    store.addWorkout({ id: 'a', start: getTimeDaysAgo(10), elapsedMinutes: 5760 });
    expect(await traceCalls(store, () => importWorkouts(context))).toEqual(emptyImportCalls);
    expect(await listQuestionRecords(context)).toMatchObject([{ elapsedMinutes: 5760 }]);
  });

  it('skips a workout that ends before it starts', async () => {
    const { store, context, listNewRows } = await createImportFixture(connectStore);
    store.addWorkout({ id: 'reversed', start: addMinutes(START, -60), elapsedMinutes: -120 });
    store.addWorkout({ id: 'a', start: START });
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([{ externalId: 'a' }]);
  });
});

describe('importWorkouts from HealthKit only', () => {
  it('defers the import on a locked phone, opens no gap, and imports after the unlock', async () => {
    const { store, context, listNewRows } = await createImportFixture(connectHealthKit);
    store.addWorkout({ id: 'a', start: getTimeDaysAgo(5) });
    store.state.isLocked = true;
    vi.useFakeTimers();
    const lockedImport = importWorkouts(context);
    await vi.advanceTimersByTimeAsync(5_000);
    expect(await lockedImport).toBe('deferred');
    expect(getImportStatus(context)).toEqual(IDLE_STATUS);
    expect(await readSettings(context)).toMatchObject({ importFailingSince: null });
    expect(await context.storage.read(listImportGaps)).toEqual([]);
    store.state.isLocked = false;
    expect(await importWorkouts(context)).toBeNull();
    expect(await listNewRows()).toMatchObject([{ externalId: 'a' }]);
  });

  it("converts an Apple Watch's active energy and keeps the workout's local date", async () => {
    const { store, context, listNewRows } = await createImportFixture(connectHealthKit);
    store.addWorkout(
      { id: 'a', start: '2027-01-04T02:00:00Z', energyKcal: 245, sourceId: 'com.apple.health.1' },
      { metadata: { HKTimeZone: 'America/Los_Angeles' } },
    );
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([
      { localDate: '2027-01-03', activeEnergyKcal: 245, energyKcal: 280, met: 8 },
    ]);
  });
});

describe('importWorkouts from Health Connect only', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'update-required'],
  ])('fails for SDK status %i with %s', async (sdkStatus, expected) => {
    const { store, context } = await createImportFixture(connectHealthConnect);
    store.state.sdkStatus = sdkStatus;
    expect(await importWorkouts(context)).toBe(expected);
  });

  it.each([true, false])(
    'loses nothing when the app leaves the foreground at any read, with isBackgroundReadEmpty=%s',
    async (isBackgroundReadEmpty) => {
      const { store, context, listNewRows } = await createImportFixture(connectHealthConnect);
      store.state.isBackgroundReadEmpty = isBackgroundReadEmpty;
      store.state.grantedTypes.delete('BackgroundAccessPermission');
      function addDetailedWorkout(dayCount) {
        const start = getTimeDaysAgo(dayCount);
        store.addWorkout({ id: `day-${dayCount}`, start, energyKcal: 300 });
        store.addHeartRate(createSamples(start, [0, 5], ZONE_4_BPM));
      }
      addDetailedWorkout(4);
      const calls = await traceCalls(store, () => importWorkouts(context));

      for (const [index, { name, skipCount }] of calls.entries()) {
        addDetailedWorkout(5 + index);
        store.runBeforeCall(name, () => store.setAppState('background'), skipCount);
        expect(await importWorkouts(context), name).toBe('deferred');
        store.setAppState('active');
        await importWorkouts(context);
        expect(await listNewRows(), name).toMatchObject(
          Array(index + 2).fill({ energyKcal: 300, z4Min: 5 }),
        );
      }
    },
  );

  it('records invalid heart rate once per import', async () => {
    const { store, context } = await createImportFixture(connectHealthConnect);
    for (const start of [START, getTimeDaysAgo(1)]) {
      store.addWorkout({ id: start, start });
      store.state.invalidRecordIds.add(store.addHeartRate(createSamples(start, [1, 2], 0)));
    }
    await importWorkouts(context);
    expect(context.services.diagnostics.listEvents().slice(1)).toMatchObject([
      {
        operation: 'readHeartRate',
        errorCode: expect.stringContaining('ARGUMENT_VALIDATION_ERROR'),
      },
      { operation: 'importWorkouts', errorCode: null },
    ]);
  });

  it('keeps the part of a gap that is not known to be readable', async () => {
    const { store, clock, context } = await createImportFixture(connectHealthConnect);
    const readGaps = () => context.storage.read(listImportGaps);
    store.state.grantedTypes.delete('ExerciseSession');
    store.addWorkout({ id: 'a', start: '2027-02-20T09:00:00Z' });
    clock.time = '2027-05-07T12:00:00Z';
    await importWorkouts(context);

    store.expireTokens();
    store.state.grantedTypes.add('ExerciseSession');
    store.setHistoryLimit('2027-04-07T12:00:00Z');
    await importWorkouts(context);
    await importWorkouts(context);
    expect(await readGaps()).toEqual([{ startDate: '2027-01-07', endDate: '2027-04-07' }]);

    store.setHistoryLimit(null);
    await importWorkouts(context, 'user');
    expect(await readGaps()).toEqual([{ startDate: '2027-01-07', endDate: '2027-02-20' }]);
  });

  it('imports without energy or heart rate when only sessions are granted', async () => {
    const { store, context, listNewRows } = await createImportFixture(connectHealthConnect);
    store.state.grantedTypes = new Set(['ExerciseSession']);
    store.addWorkout({ id: 'a', start: START, energyKcal: 300 });
    store.addHeartRate(createSamples(START, [0, 5], ZONE_4_BPM));
    expect(await importWorkouts(context)).toBeNull();
    expect(await listNewRows()).toMatchObject([{ energyKcal: null, avgHr: null, met: 9.8 }]);
  });

  it('uses the activity table when total energy is only a basal estimate', async () => {
    const { store, context, listNewRows } = await createImportFixture(connectHealthConnect);
    store.addWorkout({ id: 'a', start: START });
    store.addEnergy({ start: START, elapsedMinutes: 30, energyKcal: 32.6, sourceId: '_platform' });
    store.addEnergy({ start: START, elapsedMinutes: 1440, energyKcal: 1564.5 });
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([{ energyKcal: null, metMethod: 'table', met: 9.8 }]);
  });
});

it('keeps the pauses of a Health Connect session that is rewritten without segments', async () => {
  const { store, context, listNewRows } = await createImportFixture(connectHealthConnect);
  store.addWorkout({ id: 'a', start: START, elapsedMinutes: 60, pausedMinutes: 20 });
  await importWorkouts(context);
  store.addWorkout({ id: 'a', start: START, elapsedMinutes: 60 });
  await importWorkouts(context);
  expect(await listNewRows()).toMatchObject([{ durationMin: 40 }]);
});
