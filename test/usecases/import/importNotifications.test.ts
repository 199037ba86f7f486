import { expect, it, vi } from 'vitest';

import { upsertTargetChange } from '@/db/weeklyTargetRepository';
import { connectHealthSource, disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import {
  createConnectedContext,
  createRecord,
  createRecords,
  getImportStatus,
  getNotifications,
  IDLE_STATUS,
  importRecords,
} from './importHelpers';
import { createTestContext } from '../../support/testContext';

const listTitles = (context) => getNotifications(context).map(({ title }) => title);

it("states the workout's MET-hours, the week's visible total and the zone", async () => {
  const start = '2027-01-05T09:00:00+00:00';
  const context = await createConnectedContext({
    workouts: [
      { start, durationMin: 120, metOverride: 9.25 },
      { start, hidden: true },
    ],
  });

  const workouts = await importRecords(context, [createRecord('a')]);

  expect(getNotifications(context)).toEqual([
    {
      title: 'Walking: 1.8 MET-hours',
      body: 'This week: 20.3 MET-hours, Shield zone.',
      workoutId: workouts.at(-1).id,
    },
  ]);
});

it('names an earlier week, and says when its total is just under a threshold', async () => {
  const context = await createConnectedContext();
  await importRecords(context, [
    createRecord('a', { endTime: '2026-12-30T12:00:00Z', durationMin: 342 }),
  ]);
  expect(getNotifications(context)[0].body).toMatch(
    /^Week of .*28.* – .*3.*: just under 20\.0 MET-hours, Active zone\.$/,
  );
});

it.each([
  [30, 'This week: 1.8 MET-hours, Baseline zone.'],
  [34, 'This week: just under 2.0 MET-hours, Baseline zone.'],
  [35, 'This week: 2.0 MET-hours, Baseline zone. Target reached.'],
])('compares a %i-minute walk with a target of 2', async (durationMin, body) => {
  const context = await createConnectedContext();
  await context.storage.write((orm) =>
    upsertTargetChange(orm, {
      midweekDate: '2027-01-07',
      metHours: 2,
      userEditedAt: '2027-01-04T09:00:00.000Z',
    }),
  );
  await importRecords(context, [createRecord('a', { durationMin })]);
  expect(getNotifications(context)).toMatchObject([{ body }]);
});

it.each([29, 31])(
  'sends nothing for a %i-minute duplicate of a stored workout',
  async (durationMin) => {
    const context = await createConnectedContext();
    await importRecords(context, [createRecord('a')]);
    const duplicate = createRecord('b', { durationMin, sourceId: 'example.phone' });
    expect(await importRecords(context, [duplicate])).toHaveLength(2);
    expect(getNotifications(context)).toHaveLength(1);
  },
);

it('notifies the counted one of two new duplicates on both sides of a week boundary', async () => {
  const context = await createConnectedContext();
  const endTime = '2027-01-04T00:40:00Z';
  await importRecords(context, [
    createRecord('a', { endTime, startDate: '2027-01-04T00:10:00+00:00' }),
    createRecord('b', { endTime, startDate: '2027-01-03T23:40:00+00:00' }),
  ]);
  expect(listTitles(context)).toEqual(['Walking: 3.5 MET-hours']);
});

it('says that a workout needs an answer, alone and in a summary', async () => {
  const context = await createTestContext();
  const endTime = '2027-01-05T10:00:00Z';
  await importRecords(context, [
    ...createRecords(1),
    createRecord('a', { endTime, durationMin: 400 }),
  ]);
  const workouts = await importRecords(context, [createRecord('b', { durationMin: 400 })]);

  expect(getNotifications(context)).toEqual([
    {
      title: '2 workouts imported',
      body: 'This week: 1.8 MET-hours, Baseline zone. 1 workout to check.',
      workoutId: null,
    },
    {
      title: 'Walking: a workout to check',
      body: 'Its length may be wrong, so it is not counted yet. This week: 1.8 MET-hours, Baseline zone.',
      workoutId: workouts.at(-1).id,
    },
  ]);
});

it('sends one summary for the backfill, then one notification for each new workout', async () => {
  const context = await createTestContext();
  const records = createRecords(5);

  await importRecords(context, records.slice(0, 3));
  expect(getNotifications(context)).toEqual([
    {
      title: '3 workouts imported',
      body: 'This week: 5.3 MET-hours, Baseline zone.',
      workoutId: null,
    },
  ]);

  await importRecords(context, records);
  expect(listTitles(context).slice(1)).toEqual(Array(2).fill('Walking: 1.8 MET-hours'));
});

it('summarizes the backfill that follows a hidden denial', async () => {
  const context = await createTestContext();
  Object.assign(context.services.healthSource, { reportsDenial: false, access: 'denied' });
  await importRecords(context, createRecords(3));

  context.services.healthSource.access = 'granted';
  await importWorkouts(context);

  expect(listTitles(context)).toEqual(['3 workouts imported']);
});

it('summarizes the workouts that were recorded while import was off', async () => {
  const context = await createConnectedContext();
  await disconnectHealthSource(context);
  expect(await importRecords(context, createRecords(2))).toEqual([]);

  await connectHealthSource(context);
  await importWorkouts(context);

  expect(listTitles(context)).toEqual(['2 workouts imported']);
});

it.each([
  [10, 10],
  [11, 1],
])(
  'sends, for %i workouts in a later import, %i notification(s)',
  async (workoutCount, expectedCount) => {
    const context = await createConnectedContext();
    await importRecords(context, createRecords(workoutCount));
    expect(getNotifications(context)).toHaveLength(expectedCount);
  },
);

it.each([
  [false, 'granted'],
  [true, 'denied'],
  [true, 'undetermined'],
])('sends nothing with notify=%s and access %s', async (notify, access) => {
  const context = await createConnectedContext({ settings: { notify } });
  context.services.notifier.access = access;
  expect(await importRecords(context, [createRecord('a')])).toHaveLength(1);
  expect(getNotifications(context)).toEqual([]);
});

it('keeps the import and the other notifications when one notification fails', async () => {
  const context = await createConnectedContext();
  vi.spyOn(context.services.notifier, 'sendNotification').mockRejectedValueOnce(
    new Error('Injected fault'),
  );

  expect(await importRecords(context, createRecords(2))).toHaveLength(2);

  expect(getNotifications(context)).toHaveLength(1);
  expect(getImportStatus(context)).toEqual(IDLE_STATUS);
});
