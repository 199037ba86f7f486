import { describe, expect, it } from 'vitest';

import { connectHealthSource, disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import {
  connectHealthConnect,
  getTimeDaysAgo,
  NOW,
  PLATFORMS,
  traceCalls,
} from './connectedSources';
import { createSamples } from './fakes/workoutInput';
import { createAdapterFixture, createImportFixture } from './importFixture';

/** Adds workouts with energy and heart rate, evenly spaced over the last 80 days. */
function addHistory(store, workoutCount) {
  // With a daily total in Health Connect, each session takes three reads.
  store.addEnergy?.({ start: getTimeDaysAgo(2), elapsedMinutes: 1440, energyKcal: 2000 });
  for (let index = 0; index < workoutCount; index++) {
    const start = getTimeDaysAgo(((index + 0.5) * 80) / workoutCount);
    store.addWorkout({ id: `workout-${index}`, start, energyKcal: 300, energyKind: 'active' });
    store.addHeartRate(createSamples(start, [1, 5], 150));
  }
}

const RECONCILIATION_TRIGGERS = {
  '"Check now"': ({ context }) => importWorkouts(context, 'user'),
  async reconnection({ context }) {
    await disconnectHealthSource(context);
    await connectHealthSource(context);
    await importWorkouts(context);
  },
  'the next day'({ context, clock }) {
    clock.time = getTimeDaysAgo(-1);
    return importWorkouts(context, 'periodic-task');
  },
};

describe.each(PLATFORMS)('reconciliation with $platform', ({ connectStore }) => {
  it.each(Object.entries(RECONCILIATION_TRIGGERS))(
    'reads widened history at %s',
    async (_, runTrigger) => {
      const fixture = await createAdapterFixture(connectStore);
      const { store, context, notifier, listNewRows } = fixture;
      addHistory(store, 80);
      store.setHistoryLimit(getTimeDaysAgo(30));
      await importWorkouts(context);

      store.setHistoryLimit(null);
      await runTrigger(fixture);

      expect(await listNewRows()).toMatchObject(
        Array(80).fill({ activeEnergyKcal: 300, avgHr: 150 }),
      );
      expect(notifier.notifications.map(({ title }) => title)).toEqual([
        '30 workouts imported',
        '50 workouts imported',
      ]);
    },
  );

  it('reads energy and heart rate that are granted a week late at "Check now"', async () => {
    const { store, clock, context, listNewRows } = await createAdapterFixture(connectStore);
    addHistory(store, 4);
    store.setDetailAccess(false);
    await importWorkouts(context);
    clock.time = getTimeDaysAgo(-7);
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject(Array(4).fill({ energyKcal: null, avgHr: null }));

    store.setDetailAccess(true);
    await importWorkouts(context, 'user');

    expect(await listNewRows()).toMatchObject(Array(4).fill({ activeEnergyKcal: 300, avgHr: 150 }));
  });

  describe.each([
    ['first', createAdapterFixture],
    ['later', createImportFixture],
  ])('after a %s import', (_, createFixture) => {
    it.each([7, -3653])(
      'with the clock %i days back, reads everything once it is corrected',
      async (dayCount) => {
        const { store, clock, context, listNewRows } = await createFixture(connectStore);
        addHistory(store, 20);
        clock.time = getTimeDaysAgo(dayCount);
        expect(await importWorkouts(context)).toBeNull();

        clock.time = NOW;
        await importWorkouts(context);

        expect(await listNewRows()).toMatchObject(
          Array(20).fill({ recordFault: null, avgHr: 150 }),
        );
      },
    );
  });

  it('reads every workout since the last import after six months without one', async () => {
    const { store, clock, context, listNewRows } = await createImportFixture(connectStore);
    for (const dayCount of [100, 1, -10, -170])
      store.addWorkout({ id: String(dayCount), start: getTimeDaysAgo(dayCount) });
    clock.time = getTimeDaysAgo(-180);
    store.expireTokens?.();

    await importWorkouts(context);

    expect((await listNewRows()).map(({ externalId }) => externalId)).toEqual(['1', '-10', '-170']);
  });

  it('makes no additional store call for a daily reconciliation with nothing new', async () => {
    const { store, clock, context } = await createAdapterFixture(connectStore);
    addHistory(store, 8);
    for (const id of ['superseded', 'without-details'])
      store.addWorkout({ id, start: getTimeDaysAgo(20) });
    store.addWorkout({ id: 'too-long', start: getTimeDaysAgo(21), elapsedMinutes: 700 });
    store.addWorkout({ id: 'too-short', start: getTimeDaysAgo(22), elapsedMinutes: 0.5 });
    await importWorkouts(context);
    const normalCalls = await traceCalls(store, () => importWorkouts(context));

    clock.time = getTimeDaysAgo(-1);

    expect(await traceCalls(store, () => importWorkouts(context))).toEqual(normalCalls);
  });

  it('resumes an interrupted backfill with the newest workouts stored, and summarizes it once', async () => {
    const { store, context, notifier, listNewRows, readAnchor } =
      await createAdapterFixture(connectStore);
    addHistory(store, 80);
    store.failCall('queryQuantitySamples', new Error('read failed'), 60);
    // One read lists the sessions, and one tests whether any total energy exists.
    store.failCall('readRecords', new Error('read failed'), 2 + 3 * 60);

    expect(await importWorkouts(context)).toBe('query-error');
    const committedRows = await listNewRows();
    expect([committedRows.length, await readAnchor()]).toEqual([60, null]);
    expect(await importWorkouts(context)).toBeNull();

    expect((await listNewRows()).slice(20)).toEqual(committedRows);
    expect(notifier.notifications).toMatchObject([{ title: '60 workouts imported' }]);
  });
});

describe('420 Health Connect sessions with a quota of 1,000 reads', () => {
  async function importWithQuota({ store, context }, runCount) {
    const failures = [];
    for (let index = 0; index < runCount; index++) {
      store.state.readQuota = 1000;
      failures.push(await importWorkouts(context));
    }
    return failures;
  }

  it.each([
    ['a backfill', createAdapterFixture],
    ['changes', createImportFixture],
  ])(
    'finish in two runs as %s, and in one when the source writes them again',
    async (_, createFixture) => {
      const fixture = await createFixture(connectHealthConnect);
      addHistory(fixture.store, 420);
      expect(await importWithQuota(fixture, 2)).toEqual(['query-error', null]);

      addHistory(fixture.store, 420);
      expect(await importWithQuota(fixture, 1)).toEqual([null]);
      expect(await fixture.listNewRows()).toMatchObject(
        Array(420).fill({ activeEnergyKcal: 300, avgHr: 150 }),
      );
    },
  );

  it('finish "Check now" without details, and receive those added to the oldest', async () => {
    const { store, context, listNewRows } = await createAdapterFixture(connectHealthConnect);
    for (let index = 1; index <= 420; index++)
      store.addWorkout({ id: `workout-${index}`, start: getTimeDaysAgo(index / 6) });
    store.state.readQuota = 1000;
    expect(await importWorkouts(context)).toBeNull();
    expect(await importWorkouts(context, 'user')).toBeNull();

    store.addHeartRate(createSamples(getTimeDaysAgo(70), [-24 * 60, 1, 5], 150));
    expect(await importWorkouts(context, 'user')).toBeNull();
    expect((await listNewRows())[0]).toMatchObject({ externalId: 'workout-420', avgHr: 150 });
  });
});
