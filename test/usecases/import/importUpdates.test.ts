import { describe, expect, it } from 'vitest';

import {
  createConnectedContext,
  createRecord,
  editProfile,
  editWorkout,
  getNotifications,
  importRecords,
  pauseNextCall,
} from './importHelpers';

describe.each([
  ['the same id', 'a'],
  ['a new id', 'b'],
])('a later version with %s', (_, uuid) => {
  const LATE_FIELDS = {
    activeDurationMin: 24,
    totalEnergyBurned: 112,
    energyKind: 'active',
    bpm: 155,
  };

  it('supplies late values, scored with the stored weight, without a notification', async () => {
    const context = await createConnectedContext();
    const [{ id, createdAt }] = await importRecords(context, [createRecord('a')]);
    await editProfile(context, { weightKg: 64 });
    const updatedAt = (context.services.clock.currentTime = '2027-01-07T13:00:00.000Z');

    expect(await importRecords(context, [createRecord(uuid, LATE_FIELDS)])).toMatchObject([
      {
        id,
        createdAt,
        updatedAt,
        userEditedAt: null,
        durationMin: 24,
        energyKcal: 140,
        weightKg: 70,
        metHours: 2,
        z4Min: 30,
        highIntensity: true,
      },
    ]);
    expect(getNotifications(context)).toHaveLength(1);
  });

  it.each([0, 30])(
    'replaces nothing with absent energy or %i of 31 samples',
    async (sampleCount) => {
      const context = await createConnectedContext();
      const [original] = await importRecords(context, [createRecord('a', LATE_FIELDS)]);
      const record = createRecord(uuid, { activeDurationMin: 24, totalEnergyBurned: 0, bpm: 90 });
      record.heartRateSamples.length = sampleCount;

      expect(await importRecords(context, [record])).toEqual([{ ...original, externalId: uuid }]);
    },
  );

  it.each([
    [{}, 24],
    [{ activeDurationMin: 0 }, 24],
    [{ activeDurationMin: 28 }, 28],
    [{ endDate: '2027-01-07T09:50:00Z' }, 20],
  ])('after 24 active minutes, %o gives %i minutes', async (fields, expected) => {
    const context = await createConnectedContext();
    await importRecords(context, [createRecord('a', { activeDurationMin: 24 })]);
    expect(await importRecords(context, [createRecord(uuid, fields)])).toMatchObject([
      { durationMin: expected, metHours: (3.5 * expected) / 60 },
    ]);
  });

  it('takes a longer duration when the workout had no pauses', async () => {
    const context = await createConnectedContext();
    await importRecords(context, [createRecord('a')]);
    expect(
      await importRecords(context, [createRecord(uuid, { endDate: '2027-01-07T10:15:00Z' })]),
    ).toMatchObject([{ durationMin: 45 }]);
  });

  it.each([
    ['walking', 'yoga'],
    ['cycling', 'walking'],
  ])(
    'after a version 1 walk is first read again as %s, a correction to yoga gives %s',
    async (firstType, expected) => {
      const context = await createConnectedContext();
      const [{ id }] = await importRecords(context, [createRecord('a')]);
      await editWorkout(context, id, { sourceActivityType: null });

      expect(
        await importRecords(context, [createRecord(uuid, { activityType: firstType })]),
      ).toMatchObject([{ activityType: 'walking', sourceActivityType: firstType }]);
      expect(
        await importRecords(context, [createRecord(uuid, { activityType: 'yoga' })]),
      ).toMatchObject([{ activityType: expected }]);
    },
  );

  it.each([
    ['17:00', '16:00:20', 'future-end'],
    ['12:10', '15:00:00', 'future-end'],
    ['12:10', '12:05:00', null],
  ])(
    'at %s, a future end that is changed to %s has the fault %s',
    async (time, endTime, recordFault) => {
      const context = await createConnectedContext();
      const record = createRecord('a', { endTime: '2027-01-07T16:00:00Z', durationMin: 270 });
      await importRecords(context, [record]);
      context.services.clock.currentTime = `2027-01-07T${time}:00Z`;
      const changedRecord = { ...record, uuid, endDate: `2027-01-07T${endTime}Z` };
      expect(await importRecords(context, [changedRecord])).toMatchObject([{ recordFault }]);
    },
  );

  it('replaces active energy with total energy', async () => {
    const context = await createConnectedContext();
    await importRecords(context, [createRecord('a', LATE_FIELDS)]);
    expect(
      await importRecords(context, [createRecord(uuid, { totalEnergyBurned: 175 })]),
    ).toMatchObject([{ energyKcal: 175, activeEnergyKcal: null, met: 6.25 }]);
  });

  it('keeps edits and hidden that the user saves during the query', async () => {
    const context = await createConnectedContext();
    const [{ id }] = await importRecords(context, [createRecord('a')]);
    const edits = {
      activityType: 'yoga',
      metOverride: 10,
      energyChoice: 'ignore',
      countChoice: 'include',
      hidden: true,
      userEditedAt: '2027-01-07T11:00:00.000Z',
    };
    const query = pauseNextCall(context.services.healthSource, 'queryWorkouts');

    const pendingImport = importRecords(context, [createRecord(uuid, LATE_FIELDS)]);
    await query.called;
    await editWorkout(context, id, edits);
    query.resume();

    expect(await pendingImport).toMatchObject([{ id, ...edits, metHours: 4, z4Min: 30 }]);
  });
});

it('takes a start that the source has corrected', async () => {
  const context = await createConnectedContext();
  await importRecords(context, [createRecord('a')]);
  const corrected = createRecord('a', {
    endTime: '2027-01-03T10:00:00Z',
    startDate: '2027-01-03T09:30:00+00:00',
  });
  expect(await importRecords(context, [corrected])).toMatchObject([{ localDate: '2027-01-03' }]);
});
