import { describe, expect, it } from 'vitest';

import { excludeRecord } from '@/usecases/workout/excludeRecord';

import {
  createConnectedContext,
  createRecord,
  getNotifications,
  importRecords,
  listQuestionRecords,
} from './importHelpers';

it.each([
  [{ durationMin: 10 }, 10],
  [{ endTime: '2026-12-24T12:30:00Z' }, 30],
])('gives a notice for under 1 active minute of %j', async (fields, elapsedMinutes) => {
  const context = await createConnectedContext();
  await importRecords(context, [createRecord('a', { activeDurationMin: 0.9, ...fields })]);
  expect(await listQuestionRecords(context)).toMatchObject([{ durationMin: 0.9, elapsedMinutes }]);
});

describe('a record over 600 minutes', () => {
  const longRecord = createRecord('a', { durationMin: 601 });

  it('gives one notice, which stays dismissed when the record is read again or rewritten', async () => {
    const context = await createConnectedContext();
    expect(await importRecords(context, [longRecord, { ...longRecord, uuid: 'b' }])).toEqual([]);
    expect(await listQuestionRecords(context)).toMatchObject([
      { externalId: 'a', durationMin: 601 },
    ]);

    await excludeRecord(context, { kind: 'notice', id: 'a' });
    await importRecords(context, [longRecord, { ...longRecord, uuid: 'c' }]);

    expect(await listQuestionRecords(context)).toEqual([]);
    expect(getNotifications(context)).toEqual([]);
  });

  it('is counted, and loses its notice, when the source shortens it', async () => {
    const context = await createConnectedContext();
    await importRecords(context, [longRecord]);
    expect(await importRecords(context, [{ ...longRecord, activeDurationMin: 40 }])).toMatchObject([
      { durationMin: 40 },
    ]);
    expect(await listQuestionRecords(context)).toEqual([]);
  });

  it('leaves a counted earlier version unchanged', async () => {
    const context = await createConnectedContext();
    const workouts = await importRecords(context, [{ ...longRecord, activeDurationMin: 40 }]);
    expect(await importRecords(context, [longRecord])).toEqual(workouts);
    expect(await listQuestionRecords(context)).toEqual([]);
  });
});
