import { describe, expect, it } from 'vitest';

import {
  createConnectedContext,
  createRecord,
  createRecords,
  editWorkout,
  getNotifications,
  importRecords,
  listQuestionRecords,
} from './importHelpers';
import { listStoredWorkouts } from '../../support/testContext';

describe('identity', () => {
  it('matches a rewritten record whose offset gives another date, and takes that date', async () => {
    const context = await createConnectedContext();
    const [original] = await importRecords(context, [
      createRecord('a', { startDate: '2027-01-06T23:30:00-10:00', activeDurationMin: 30 }),
    ]);

    const workouts = await importRecords(context, [
      createRecord('b', { startDate: '2027-01-07T15:00:00.400+05:30', activeDurationMin: 30 }),
    ]);

    expect(workouts).toEqual([
      { ...original, externalId: 'b', start: '2027-01-07T15:00:00+05:30', localDate: '2027-01-07' },
    ]);
    expect(getNotifications(context)).toHaveLength(1);
  });

  it('keeps workouts with one start apart when their sources differ or are unknown', async () => {
    const context = await createConnectedContext({
      workouts: [{ start: '2027-01-07T09:30:00+00:00' }],
    });
    const records = ['x', 'y', undefined, undefined, '', ''].map((sourceId, index) =>
      createRecord(`id-${index}`, { sourceId }),
    );
    expect(await importRecords(context, records)).toHaveLength(7);
  });

  it('stores 21 workouts for 60 records that span several batches', async () => {
    const context = await createConnectedContext();
    const originals = createRecords(21);
    const records = Array.from({ length: 60 }, (_, index) => ({
      ...originals[index % 21],
      uuid: `copy-${index}`,
    }));
    expect(await importRecords(context, records)).toHaveLength(21);
  });

  it('does not return to a superseded version that the store still holds', async () => {
    const context = await createConnectedContext();
    const original = createRecord('a', { totalEnergyBurned: 100 });
    const rewritten = createRecord('b', { totalEnergyBurned: 140 });
    await importRecords(context, [original]);

    const workouts = await importRecords(context, [rewritten, original]);

    expect(workouts).toMatchObject([{ externalId: 'b', energyKcal: 140 }]);
    expect(await importRecords(context, [original])).toEqual(workouts);
    expect(await importRecords(context, [createRecord('a', { durationMin: 45 })])).toEqual(
      workouts,
    );
  });

  it("adds no row, question or notification for the same records under another phone's ids", async () => {
    const context = await createConnectedContext();
    const records = [...createRecords(3), createRecord('long', { durationMin: 700 })];
    const [{ id }] = await importRecords(context, records);
    await editWorkout(context, id, { hidden: true });
    const workouts = await listStoredWorkouts(context);
    context.services.healthSource.clearRecords();

    const renamedRecords = records.map((record) => ({ ...record, uuid: `new-${record.uuid}` }));

    expect(await importRecords(context, renamedRecords)).toEqual(
      workouts.map((workout) => ({ ...workout, externalId: `new-${workout.externalId}` })),
    );
    expect(await listQuestionRecords(context)).toMatchObject([{ externalId: 'long' }]);
    expect(getNotifications(context)).toHaveLength(workouts.length);
  });

  it.each([
    [true, '09:29:00', 1],
    [true, '09:31:00', 1],
    [true, '09:31:01', 2],
    [false, '09:30:01', 2],
  ])(
    'with hidden=%s, a rewrite from 09:30:00 to %s leaves %i row(s)',
    async (hidden, time, expected) => {
      const context = await createConnectedContext();
      const [{ id }] = await importRecords(context, [createRecord('a')]);
      await editWorkout(context, id, { hidden });
      const rewritten = createRecord('b', { startDate: `2027-01-07T${time}Z` });
      expect(await importRecords(context, [rewritten])).toHaveLength(expected);
    },
  );
});
