import { expect, it } from 'vitest';

import { findProfile } from '@/db/profileRepository';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { correctPastWeight, loadPastWeights } from '@/usecases/profile/pastWeights';
import { saveProfile } from '@/usecases/profile/saveProfile';

import { createSampleRecord, SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';

/** 3.5 MET-hours at 70 kg. */
function createRide(date, weightKg, weightEnteredAt, fields = {}) {
  const start = `${date}T09:00:00+00:00`;
  return { start, activityType: 'cycling', energyKcal: 245, weightKg, weightEnteredAt, ...fields };
}

const RIDES = [
  createRide('2026-03-01', 80, null),
  createRide('2026-04-01', 165, null),
  createRide('2026-05-01', 165, '2037-01-01T00:00:00.000Z'),
  createRide('2026-06-01', 165, '2037-01-01T00:00:00.000Z'),
  createRide('2026-07-01', 165, '2037-01-01T00:00:00.000Z', { hidden: true }),
  createRide('2026-08-01', 70, SAMPLE_PROFILE.weightEnteredAt),
];

it('lists each past weight with its visible workouts, the most recently used first', async () => {
  expect(await loadPastWeights(await createTestContext({ workouts: RIDES }))).toMatchObject([
    { weightKg: 165, workoutCount: 2, firstDate: '2026-05-01', lastDate: '2026-06-01' },
    { weightKg: 165, workoutCount: 1, firstDate: '2026-04-01', lastDate: '2026-04-01' },
    { weightKg: 80, workoutCount: 1 },
  ]);
});

it.each([
  ['an entry made with the clock ten years ahead', 0, [80, 165, 98, 98, 98, 70]],
  ['a weight of format version 1, which has no entry time', 1, [80, 98, 165, 165, 165, 70]],
])('corrects only the workouts of %s', async (_, entryIndex, expectedWeights) => {
  const context = await createTestContext({ workouts: RIDES });
  await correctPastWeight(context, (await loadPastWeights(context))[entryIndex], 98);

  expect(await listStoredWorkouts(context)).toMatchObject(
    expectedWeights.map((weightKg) => ({ weightKg, metHours: expect.closeTo(245 / weightKg, 9) })),
  );
  expect(await context.storage.read(findProfile)).toEqual(SAMPLE_PROFILE);
});

it('reapplies the counting rules to imports after a mistyped weight was saved as a change', async () => {
  const context = await createTestContext({ profile: { weightKg: 165 } });
  await context.services.healthSource.addRecords([
    createSampleRecord({
      endTime: '2027-01-04T10:00:00Z',
      activityType: 'walking',
      durationMin: 60,
      totalEnergyBurned: 225,
    }),
    createSampleRecord({
      endTime: '2027-01-05T15:00:00Z',
      activityType: 'golf',
      durationMin: 240,
      totalEnergyBurned: 900,
    }),
  ]);
  await importWorkouts(context);
  await saveProfile(context, { ...SAMPLE_PROFILE, weightKg: 75 }, { weight: 'change' });
  expect(await listStoredWorkouts(context)).toMatchObject([
    { isEnergyIgnored: true, metMethod: 'table' },
    { recordFault: 'long-recording' },
  ]);

  await correctPastWeight(context, (await loadPastWeights(context))[0], 75);

  const userEditedAt = context.services.clock.getCurrentTime().toISOString();
  expect(await listStoredWorkouts(context)).toMatchObject([
    { isEnergyIgnored: false, metMethod: 'energy', metHours: 3, userEditedAt },
    { recordFault: null, metHours: 12, userEditedAt },
  ]);
});
