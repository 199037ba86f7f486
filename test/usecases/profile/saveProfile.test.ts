import { describe, expect, it, vi } from 'vitest';

import { findProfile } from '@/db/profileRepository';
import { getSettings } from '@/db/settingsRepository';
import { insertWorkouts } from '@/db/workoutRepository';
import { getAppContext } from '@/usecases/appContext';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { completeOnboarding } from '@/usecases/profile/completeOnboarding';
import { loadProfileImpact } from '@/usecases/profile/loadProfileImpact';
import { saveProfile } from '@/usecases/profile/saveProfile';

import {
  createSampleRecord,
  createSampleWorkout,
  SAMPLE_PROFILE,
} from '../../../dev/scenarios/sampleData';
import {
  createTemporaryDirectory,
  createTestContext,
  listStoredWorkouts,
} from '../../support/testContext';
import { createTestServices } from '../../support/testServices';
import { createInstrumentedContext } from '../import/importHelpers';

const { weightEnteredAt, onboarded, ...VALUES } = SAMPLE_PROFILE;
const CURRENT_TIMESTAMP = '2027-01-07T12:00:00.000Z';
/** 7.0 MET at 70 kg. */
const RIDE = { start: '2027-01-05T09:00:00+00:00', activityType: 'cycling', energyKcal: 245 };

const loadProfile = (context) => context.storage.read(findProfile);
const createEmptyContext = () => getAppContext(createTestServices(createTemporaryDirectory()));

/** 15 minutes at 155 bpm, which is zone 4 for a heart rate of 60 to 170. */
async function createContextWithImport() {
  const context = await createTestContext();
  await context.services.healthSource.addRecords([
    createSampleRecord({ endTime: '2026-12-01T10:00:00Z', durationMin: 15, bpm: 155 }),
  ]);
  await importWorkouts(context);
  return context;
}

describe('the first profile', () => {
  it('is not onboarded until completeOnboarding', async () => {
    const context = createEmptyContext();
    await saveProfile(context, VALUES);
    const expected = {
      ...VALUES,
      weightEnteredAt: CURRENT_TIMESTAMP,
      trackingStartDate: '2027-01-07',
    };
    expect(await loadProfile(context)).toEqual({ ...expected, onboarded: false });

    await completeOnboarding(context);
    expect(await loadProfile(context)).toEqual({ ...expected, onboarded: true });
  });

  it('starts tracking with the first manual workout that a recovery has kept', async () => {
    const context = await createTestContext({
      workouts: [{ start: '2026-03-02T12:00:00+00:00', createdAt: '2026-03-02T13:00:00.000Z' }],
    });
    await context.storage.write((orm) => orm.run('DELETE FROM profile'));
    await saveProfile(context, VALUES);
    expect((await loadProfile(context)).trackingStartDate).toBe('2026-03-02');
  });

  it('needs no confirmation, also when it is edited before onboarding ends', async () => {
    const context = createEmptyContext();
    expect(await loadProfileImpact(context, VALUES)).toBeNull();
    await saveProfile(context, VALUES);
    expect(
      await loadProfileImpact(context, { ...VALUES, weightKg: 64, maxHr: 160, weekStart: 0 }),
    ).toBeNull();
  });

  it('is required by completeOnboarding', async () => {
    await expect(completeOnboarding(createEmptyContext())).rejects.toThrow(
      'requires a stored profile',
    );
  });
});

describe('weight', () => {
  it('leaves stored workouts alone on a change', async () => {
    const context = await createTestContext({ workouts: [RIDE] });
    const expected = await listStoredWorkouts(context);
    await saveProfile(context, { ...VALUES, weightKg: 64 }, { weight: 'change' });

    expect(await listStoredWorkouts(context)).toEqual(expected);
    expect(await loadProfile(context)).toMatchObject({
      weightKg: 64,
      weightEnteredAt: CURRENT_TIMESTAMP,
      onboarded,
    });
  });

  it('keeps weightEnteredAt when another field changes', async () => {
    const context = await createTestContext();
    await saveProfile(context, { ...VALUES, weightUnit: 'lb', weekStart: 0 });
    expect(await loadProfile(context)).toMatchObject({ weightEnteredAt, weekStart: 0 });
  });

  it('corrects the workouts of the current weight entry, whatever their creation time', async () => {
    const context = await createTestContext({
      workouts: [
        { ...RIDE, start: '2026-11-01T09:00:00+00:00', createdAt: '2001-01-01T00:00:00.000Z' },
        { ...RIDE, weightEnteredAt: '2037-01-01T00:00:00.000Z' },
      ],
    });
    await saveProfile(context, { ...VALUES, weightKg: 98 }, { weight: 'correction' });

    expect(await listStoredWorkouts(context)).toMatchObject([
      { weightKg: 98, met: 5, metHours: 2.5, highIntensity: false, updatedAt: CURRENT_TIMESTAMP },
      { weightKg: 70, met: 7, metHours: 3.5, highIntensity: true },
    ]);
  });

  it.each([
    ['table', { energyKcal: null }, { met: 7, metMethod: 'table' }],
    ['hidden', { hidden: true }, { met: 5, hidden: true }],
    ['active-energy', { activeEnergyKcal: 147 }, { energyKcal: 196, met: 4 }],
    ['overridden', { activeEnergyKcal: 147, metOverride: 8 }, { energyKcal: 196, met: 8 }],
  ])('corrects the %s workout', async (_, fields, expected) => {
    const context = await createTestContext({ workouts: [{ ...RIDE, ...fields }] });
    await saveProfile(context, { ...VALUES, weightKg: 98 }, { weight: 'correction' });
    expect(await listStoredWorkouts(context)).toMatchObject([{ weightKg: 98, ...expected }]);
  });

  it('corrects 200 workouts with as many statements as one', async () => {
    const statementCounts = [];
    for (const workoutCount of [1, 200]) {
      const workouts = Array.from({ length: workoutCount }, (_, index) => ({
        ...RIDE,
        energyKcal: 200 + index,
      }));
      const { context, onStatement } = await createInstrumentedContext({ workouts });
      onStatement.mockClear();
      await saveProfile(context, { ...VALUES, weightKg: 98 }, { weight: 'correction' });
      statementCounts.push(onStatement.mock.calls.length);

      const corrected = await listStoredWorkouts(context);
      expect(corrected.toSorted((left, right) => left.energyKcal - right.energyKcal)).toMatchObject(
        workouts.map(({ energyKcal }) => ({
          energyKcal,
          metHours: expect.closeTo(energyKcal / 98, 12),
          highIntensity: energyKcal >= 294,
        })),
      );
    }
    expect(statementCounts[1]).toBe(statementCounts[0]);
  });

  it('applies repeated corrections back to the last change and no further', async () => {
    const context = await createTestContext({ workouts: [RIDE] });
    await saveProfile(context, { ...VALUES, weightKg: 165 }, { weight: 'change' });
    const laterRide = createSampleWorkout({
      ...RIDE,
      start: '2027-01-08T09:00:00+00:00',
      weightKg: 165,
      weightEnteredAt: CURRENT_TIMESTAMP,
    });
    await context.storage.write((orm) => insertWorkouts(orm, [laterRide]));
    context.services.clock.currentTime = '2027-01-09T12:00:00Z';
    await saveProfile(context, { ...VALUES, weightKg: 89 }, { weight: 'correction' });
    await saveProfile(context, { ...VALUES, weightKg: 98 }, { weight: 'correction' });

    expect(await listStoredWorkouts(context)).toMatchObject([{ met: 7 }, { met: 5 }]);
  });
});

describe('heart rate', () => {
  it('keeps stored zone minutes on a change', async () => {
    const context = await createContextWithImport();
    await saveProfile(context, { ...VALUES, maxHr: 160 }, { heartRate: 'change' });
    await importWorkouts(context);
    expect(await listStoredWorkouts(context)).toMatchObject([{ z4Min: 15, z5Min: 0 }]);
  });

  it('starts an import that recalculates zone minutes on a correction', async () => {
    const context = await createContextWithImport();
    await saveProfile(context, { ...VALUES, maxHr: 160 }, { heartRate: 'correction' });
    await expect
      .poll(() => listStoredWorkouts(context), { timeout: 10_000 })
      .toMatchObject([{ z4Min: 0, z5Min: 15 }]);
  });

  it('does not wait for the health store', async () => {
    const context = await createContextWithImport();
    vi.spyOn(context.services.healthSource, 'queryWorkouts').mockReturnValue(new Promise(() => {}));
    await saveProfile(context, { ...VALUES, maxHr: 160 }, { heartRate: 'correction' });
    expect(await context.storage.read(getSettings)).toMatchObject({ hrCorrectionPending: true });
  });
});

it('rolls back the profile and the workouts when the last statement fails', async () => {
  const context = await createTestContext({ workouts: [RIDE] });
  const expected = await listStoredWorkouts(context);
  await context.storage.write((orm) =>
    orm.run(
      "CREATE TRIGGER fail_update BEFORE UPDATE ON settings BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    ),
  );

  await expect(
    saveProfile(
      context,
      { ...VALUES, weightKg: 98, maxHr: 160 },
      { weight: 'correction', heartRate: 'correction' },
    ),
  ).rejects.toThrow('disk full');
  expect(await loadProfile(context)).toEqual(SAMPLE_PROFILE);
  expect(await listStoredWorkouts(context)).toEqual(expected);
});

describe('loadProfileImpact', () => {
  const sampledRide = { ...RIDE, source: 'health', hrSampleCount: 31 };
  const ageBased = { maxHr: 160, maxHrSource: 'age' };

  it.each([
    ['a new weight', { workouts: [RIDE] }, { weightKg: 64 }, ['weight']],
    [
      'a new weight with only hidden workouts',
      { workouts: [{ ...RIDE, hidden: true }] },
      { weightKg: 64 },
      [],
    ],
    [
      'a weight that no workout used',
      { workouts: [RIDE], profile: { weightEnteredAt: CURRENT_TIMESTAMP } },
      { weightKg: 64 },
      [],
    ],
    ['a new unit', { workouts: [RIDE] }, { weightUnit: 'lb' }, []],
    ['a new resting rate', { workouts: [sampledRide] }, { restingHr: 55 }, ['heartRate']],
    ['a new resting rate without samples', { workouts: [RIDE] }, { restingHr: 55 }, []],
    [
      'samples older than 12 weeks',
      { workouts: [{ ...sampledRide, start: '2026-10-14T09:00:00+01:00' }] },
      { restingHr: 55 },
      [],
    ],
    [
      'a new birth year with an entered maximum',
      { workouts: [sampledRide] },
      { birthYear: 1950 },
      [],
    ],
    [
      'a new birth year with an age-based maximum',
      { workouts: [sampledRide], profile: ageBased },
      { ...ageBased, birthYear: 1950 },
      ['heartRate'],
    ],
    [
      'an age-based maximum stored in an earlier year',
      { workouts: [sampledRide], profile: ageBased },
      { ...ageBased, maxHr: 153 },
      [],
    ],
    ['a new week start', {}, { weekStart: 0 }, ['isWeekStartChanged']],
  ])('lists the confirmations for %s', async (_, state, changes, expected) => {
    const impact = await loadProfileImpact(await createTestContext(state), {
      ...VALUES,
      ...changes,
    });
    expect(Object.keys(impact ?? {}).filter((key) => impact[key])).toEqual(expected);
  });

  it('names the old values, the edited fields and the affected workouts', async () => {
    const context = await createTestContext({
      workouts: [sampledRide, { ...RIDE, start: '2026-11-01T09:00:00+00:00' }],
      profile: ageBased,
    });
    const values = { ...VALUES, ...ageBased, weightKg: 64, birthYear: 1950, restingHr: 55 };

    expect(await loadProfileImpact(context, values)).toMatchObject({
      weight: {
        previous: { weightKg: 70 },
        next: { weightKg: 64 },
        usage: { workoutCount: 2, firstDate: '2026-11-01', lastDate: '2027-01-05' },
      },
      heartRate: {
        changes: [
          { field: 'restingHr', previous: 60, next: 55 },
          { field: 'birthYear', previous: SAMPLE_PROFILE.birthYear, next: 1950 },
        ],
        workoutCount: 1,
      },
    });
  });
});
