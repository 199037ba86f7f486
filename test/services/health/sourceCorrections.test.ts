import { describe, expect, it } from 'vitest';

import { importWorkouts } from '@/usecases/import/importWorkouts';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';
import { excludeRecord } from '@/usecases/workout/excludeRecord';
import { loadRecordQuestions } from '@/usecases/workout/loadRecordQuestions';

import { getTimeDaysAgo, NOW, PLATFORMS, START } from './connectedSources';
import { addMinutes, createSamples } from './fakes/workoutInput';
import { createImportFixture } from './importFixture';
import { editWorkout, listQuestionRecords } from '../../usecases/import/importHelpers';

const RIDE = { id: 'ride', activityType: 'cycling', start: getTimeDaysAgo(1), elapsedMinutes: 90 };

describe.each(PLATFORMS)('corrections in $platform', ({ connectStore }) => {
  it.each([
    [{}, '3.5'],
    [{ activityType: 'cycling' }, '7.0'],
  ])('a run with the edits %j that is corrected to a walk gives %s', async (edits, expected) => {
    const { store, context, listNewRows, importWeekTotal } =
      await createImportFixture(connectStore);
    const workout = { id: 'a', start: START, elapsedMinutes: 60 };
    store.addWorkout(workout);
    expect(await importWeekTotal()).toBe('9.8');
    await editWorkout(context, (await listNewRows())[0].id, edits);
    store.correctWorkout({ ...workout, activityType: 'walking' });
    expect(await importWeekTotal()).toBe(expected);
  });

  it("moves a walk to Sunday's week when its UTC offset is corrected", async () => {
    const { store, importWeekTotal } = await createImportFixture(connectStore);
    const walk = {
      id: 'a',
      activityType: 'walking',
      start: '2027-01-04T01:30:00Z',
      elapsedMinutes: 60,
    };
    store.addWorkout({ ...walk, utcOffset: '+00:00' });
    expect(await importWeekTotal()).toBe('3.5');
    store.correctWorkout({ ...walk, utcOffset: '-06:00' });
    expect([await importWeekTotal('2026-12-28'), await importWeekTotal()]).toEqual(['3.5', '0.0']);
  });

  it('ignores 900 kcal for 40 minutes of strength', async () => {
    const { store, importWeekTotal } = await createImportFixture(connectStore);
    store.addWorkout({
      id: 'a',
      activityType: 'strength',
      start: START,
      elapsedMinutes: 40,
      energyKcal: 900,
    });
    expect(await importWeekTotal()).toBe('3.3');
  });

  it.each([
    ['running', 'long-recording'],
    ['walking', 'future-end'],
  ])(
    'asks about %s that ends in four hours, also after that',
    async (activityType, recordFault) => {
      const { store, clock, context, importWeekTotal } = await createImportFixture(connectStore);
      store.addWorkout({ id: 'a', activityType, start: addMinutes(NOW, -30), elapsedMinutes: 270 });
      for (const time of [NOW, addMinutes(NOW, 300)]) {
        clock.time = time;
        expect(await importWeekTotal()).toBe('0.0');
        expect(await listQuestionRecords(context)).toMatchObject([
          { recordFault, hasFutureEnd: true },
        ]);
      }
    },
  );

  it('asks about 30 elapsed minutes with 25 active seconds', async () => {
    const { store, context, importWeekTotal } = await createImportFixture(connectStore);
    store.addWorkout({ id: 'a', start: START, pausedMinutes: 30 - 25 / 60 });
    expect(await importWeekTotal()).toBe('0.0');
    expect(await listQuestionRecords(context)).toMatchObject([
      { durationMin: expect.closeTo(25 / 60), elapsedMinutes: 30 },
    ]);
  });

  it('takes the heart rate of a trimmed workout, although it has fewer samples', async () => {
    const { store, context, listNewRows } = await createImportFixture(connectStore);
    const walk = { id: 'a', activityType: 'walking', start: START };
    store.addWorkout({ ...walk, elapsedMinutes: 90 });
    store.addHeartRate(createSamples(START, [0, 5, 10], 100));
    store.addHeartRate(createSamples(START, [60, 65, 70, 75], 155));
    await importWorkouts(context);
    expect(await listNewRows()).toMatchObject([{ z4Min: 15, highIntensity: true }]);

    store.correctWorkout({ ...walk, elapsedMinutes: 10 });
    await importWorkouts(context);

    expect(await listNewRows()).toMatchObject([
      { durationMin: 10, avgHr: 100, peakHr: 100, z4Min: 0, highIntensity: false },
    ]);
  });

  it.each([420, 700])(
    'keeps an excluded recording of %i minutes excluded when it is trimmed',
    async (elapsedMinutes) => {
      const { store, context, notifier, listNewRows, importWeekTotal } =
        await createImportFixture(connectStore);
      store.addWorkout({ ...RIDE, elapsedMinutes });
      await importWorkouts(context);
      await excludeRecord(context, (await loadRecordQuestions(context))[0]);
      await notifier.dismissAll();

      store.correctWorkout(RIDE);

      expect(await importWeekTotal()).toBe('0.0');
      expect(await listNewRows()).toMatchObject([{ durationMin: 90, countChoice: 'exclude' }]);
      expect(notifier.notifications).toEqual([]);
    },
  );

  it('keeps a deleted import hidden when it is rewritten 2 seconds later', async () => {
    const { store, context, listNewRows, importWeekTotal } =
      await createImportFixture(connectStore);
    store.addWorkout({ id: 'a', start: START });
    await importWorkouts(context);
    await deleteWorkouts(context, [(await listNewRows())[0].id]);
    store.deleteWorkout('a');
    store.addWorkout({ id: 'b', start: addMinutes(START, 2 / 60) });
    expect(await importWeekTotal()).toBe('0.0');
    expect(await listNewRows()).toMatchObject([{ externalId: 'b', hidden: true }]);
  });

  it('converts the active energy of a third-party watch app', async () => {
    const { store, importWeekTotal } = await createImportFixture(connectStore);
    const walk = {
      activityType: 'walking',
      elapsedMinutes: 50,
      energyKcal: 175,
      energyKind: 'active',
    };
    for (const dayCount of [1, 2, 3]) {
      store.addWorkout({ ...walk, id: `day-${dayCount}`, start: getTimeDaysAgo(dayCount) });
    }
    expect(await importWeekTotal()).toBe('10.0');
  });
});

describe.each(PLATFORMS)('deletions in $platform', ({ connectStore }) => {
  it('stops counting a deleted ride, and counts its later rewrite without a notification', async () => {
    const { store, notifier, listNewRows, importWeekTotal } =
      await createImportFixture(connectStore);
    store.addWorkout(RIDE);
    expect(await importWeekTotal()).toBe('10.5');

    store.deleteWorkout(RIDE.id);
    expect(await importWeekTotal()).toBe('0.0');
    expect(await listNewRows()).toMatchObject([
      { recordFault: 'deleted-at-source', userEditedAt: null },
    ]);

    store.addWorkout({ ...RIDE, id: 'rewritten' });
    expect(await importWeekTotal()).toBe('10.5');
    expect(notifier.notifications).toHaveLength(1);
  });

  it('counts a ride until the last of its versions is deleted', async () => {
    const { store, importWeekTotal } = await createImportFixture(connectStore);
    const totals = [];
    for (const id of ['first', 'second']) {
      store.addWorkout({ ...RIDE, id, start: getTimeDaysAgo(7) });
      totals.push(await importWeekTotal('2026-12-28'));
    }
    for (const id of ['second', 'first']) {
      store.deleteWorkout(id);
      totals.push(await importWeekTotal('2026-12-28'));
    }
    expect(totals).toEqual(['10.5', '10.5', '10.5', '0.0']);
  });

  it.each([
    { deletedAges: [14, 14.01], rewrittenAges: [], expectedCount: 1 },
    { deletedAges: [1, 2, 3, 4, 5], rewrittenAges: [], expectedCount: 5 },
    { deletedAges: [1, 2, 3, 4, 5, 6], rewrittenAges: [], expectedCount: 0 },
    { deletedAges: [1, 21, 22, 23, 24, 25], rewrittenAges: [], expectedCount: 0 },
    {
      deletedAges: [1],
      rewrittenAges: Array.from({ length: 60 }, (_, index) => 2 + index / 5),
      expectedCount: 1,
    },
  ])(
    'excludes $expectedCount of the workouts deleted at ages $deletedAges',
    async ({ deletedAges, rewrittenAges, expectedCount }) => {
      const { store, context, listNewRows } = await createImportFixture(connectStore);
      const createInput = (ageDays) => ({ id: `age-${ageDays}`, start: getTimeDaysAgo(ageDays) });
      for (const ageDays of [...deletedAges, ...rewrittenAges])
        store.addWorkout(createInput(ageDays));
      await importWorkouts(context);

      for (const ageDays of [...deletedAges, ...rewrittenAges])
        store.deleteWorkout(`age-${ageDays}`);
      for (const ageDays of rewrittenAges)
        store.addWorkout({ ...createInput(ageDays), id: `new-${ageDays}` });
      await importWorkouts(context);

      const rows = await listNewRows();
      expect(rows).toHaveLength(deletedAges.length + rewrittenAges.length);
      expect(rows.filter(({ isDeletedAtSource }) => isDeletedAtSource)).toHaveLength(expectedCount);
    },
  );
});
