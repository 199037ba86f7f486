import { afterEach, describe, expect, it, vi } from 'vitest';

import { formatMetHours } from '@/domain/scoring/rounding';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { updateSettings } from '@/usecases/profile/updateSettings';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { excludeRecord } from '@/usecases/workout/excludeRecord';

import {
  createConnectedContext,
  createInstrumentedContext,
  createRecord,
  createRecords,
  editProfile,
  editWorkout,
  getNotifications,
  importRecords,
  listQuestionRecords,
  pauseNextCall,
  readSettings,
} from './importHelpers';
import watchFixture from '../../fixtures/health-records.json';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['UTC', '+00:00'],
  ['America/Santiago', '-03:00'],
  ['Asia/Kolkata', '+05:30'],
])('stores the expected weeks of real watch records in %s, once', async (timeZone, offset) => {
  vi.stubEnv('TZ', timeZone);
  const { now, profile, healthRecords, expectedWeeks } = watchFixture;
  const context = await createTestContext({ currentTime: now, profile });
  const records = healthRecords.map(({ record }) => record);

  const workouts = await importRecords(context, records);

  expect(workouts[0].start.slice(19)).toBe(offset);
  for (const expectedWeek of expectedWeeks) {
    const { summary } = await loadWeekOverview(context, expectedWeek.weekStartDate);
    expect({ ...summary, formattedMetHours: formatMetHours(summary.totalMetH) }).toMatchObject(
      expectedWeek,
    );
  }
  context.services.clock.currentTime = '2027-01-08T12:00:00Z';
  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  expect(await importRecords(context, records.toReversed())).toEqual(workouts);
  expect(await listQuestionRecords(context)).toMatchObject([{ externalId: 'forgotten-recording' }]);
  expect(getNotifications(context)).toHaveLength(1);
});

describe('record values', () => {
  it.each([
    [
      'adds resting energy to active energy',
      { totalEnergyBurned: 105, energyKind: 'active' },
      { energyKcal: 140, activeEnergyKcal: 105, met: 4 },
    ],
    [
      'takes total energy as recorded',
      { totalEnergyBurned: 105 },
      { energyKcal: 105, activeEnergyKcal: null, met: 3 },
    ],
    ['excludes pauses', { durationMin: 1147, activeDurationMin: 26 }, { durationMin: 26 }],
    ['ignores an active duration of 0', { activeDurationMin: 0 }, { durationMin: 30 }],
    ['ignores energy of 0', { totalEnergyBurned: 0 }, { energyKcal: null, met: 3.5 }],
    ['ignores negative energy', { totalEnergyBurned: -1 }, { energyKcal: null, met: 3.5 }],
    ['ignores energy above 5000', { totalEnergyBurned: 5001 }, { energyKcal: null, met: 3.5 }],
    ['counts exactly 1 minute', { durationMin: 1 }, { durationMin: 1 }],
    ['counts exactly 600 minutes', { durationMin: 600 }, { durationMin: 600 }],
    ['allows an end 30 minutes ahead', { endTime: '2027-01-07T12:30:00Z' }, { recordFault: null }],
    [
      'stores an unknown type as other',
      { activityType: 'curling' },
      { activityType: 'other', met: 4 },
    ],
  ])('%s', async (_, fields, expected) => {
    const context = await createConnectedContext();
    expect(await importRecords(context, [createRecord('a', fields)])).toMatchObject([expected]);
  });

  it.each([
    { durationMin: 0.9 },
    { endTime: '2027-01-07T12:03:00Z', durationMin: 2 },
    { durationMin: 9.9, activeDurationMin: 0.5 },
    { endTime: '2026-12-24T12:29:00Z', activeDurationMin: 0.5 },
    { activityType: 'breathing' },
    { activityType: 'meditation', durationMin: 700 },
  ])('skips %j without a notice', async (fields) => {
    const context = await createConnectedContext();
    expect(await importRecords(context, [createRecord('a', fields)])).toEqual([]);
    expect(await listQuestionRecords(context)).toEqual([]);
  });
});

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

describe('profile changes', () => {
  // 155 bpm is in zone 4 for a maximum of 170, and in zone 5 for 160.
  const record = createRecord('a', { bpm: 155 });

  async function createChangedContext() {
    const context = await createConnectedContext();
    await importRecords(context, [record]);
    await editProfile(context, { maxHr: 160 });
    return context;
  }

  it('applies a changed heart rate to new workouts only', async () => {
    const context = await createChangedContext();
    const laterRecord = createRecord('b', { bpm: 155, endTime: '2027-01-07T11:00:00Z' });
    expect(await importRecords(context, [record, laterRecord])).toMatchObject([
      { z4Min: 30, z5Min: 0 },
      { z4Min: 0, z5Min: 30 },
    ]);
  });

  it('reads the history again after a correction, once, together with new records', async () => {
    const context = await createChangedContext();
    await updateSettings(context, { hrCorrectionPending: true });

    expect(await importRecords(context, createRecords(1))).toMatchObject([
      { externalId: 'record-0' },
      { z4Min: 0, z5Min: 30 },
    ]);
    expect(await readSettings(context)).toMatchObject({ hrCorrectionPending: false });
  });

  it('applies a second correction that is made while the first is being read', async () => {
    const context = await createChangedContext();
    await updateSettings(context, { hrCorrectionPending: true });
    const query = pauseNextCall(context.services.healthSource, 'queryWorkouts');
    const pendingImport = importWorkouts(context);
    await query.called;
    await editProfile(context, { maxHr: 200 });
    query.resume();
    await pendingImport;

    expect(await readSettings(context)).toMatchObject({ hrCorrectionPending: true });
    expect(await importRecords(context, [])).toMatchObject([{ z4Min: 0, z5Min: 0 }]);
  });

  it('does not recalculate from sparser samples', async () => {
    const context = await createChangedContext();
    await updateSettings(context, { hrCorrectionPending: true });
    const sparseRecord = { ...record, heartRateSamples: record.heartRateSamples.slice(1) };
    expect(await importRecords(context, [sparseRecord])).toMatchObject([{ z4Min: 30, z5Min: 0 }]);
  });

  it('keeps a correction pending that is made during a query, and through a failure', async () => {
    const context = await createChangedContext();
    const { healthSource } = context.services;
    const query = pauseNextCall(healthSource, 'queryWorkouts');
    const pendingImport = importWorkouts(context);
    await query.called;
    await updateSettings(context, { hrCorrectionPending: true });
    query.resume();
    await pendingImport;
    healthSource.setQueryMode('failing');
    await importWorkouts(context);
    healthSource.setQueryMode('normal');

    expect(await importRecords(context, [])).toMatchObject([{ z4Min: 0, z5Min: 30 }]);
  });

  it('uses a weight that is corrected while records are being converted', async () => {
    const { context, onStatement } = await createInstrumentedContext();
    onStatement.mockImplementation((sql) => {
      if (sql === 'select 1') void editProfile(context, { weightKg: 80 });
    });
    const workouts = await importRecords(context, createRecords(60));
    expect(workouts.map(({ weightKg }) => weightKg)).toEqual(Array(60).fill(80));
  });
});
