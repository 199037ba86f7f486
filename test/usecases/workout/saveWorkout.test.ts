import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { upsertProfile } from '@/db/profileRepository';
import { upsertWorkout } from '@/db/workoutRepository';
import { ACTIVITIES } from '@/domain/activity/activities';
import { addCalendarDays } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import { formatWeeklyTotal } from '@/domain/scoring/zones';
import { calculateWeekChange } from '@/domain/week/weekChange';
import { scoreWorkout } from '@/domain/workout/workout';
import { createBlankWorkout, evaluateForm } from '@/domain/workout/workoutEvaluation';
import { getFormDate } from '@/domain/workout/workoutForm';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { loadWorkoutsAroundWeek } from '@/usecases/week/loadWorkoutsAroundWeek';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';
import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';
import { saveWorkout } from '@/usecases/workout/saveWorkout';
import { undoChanges } from '@/usecases/workout/undoChanges';

import { createSaveRequest } from './saveRequest';
import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';
import { setSuiteTimeZone } from '../../support/timeZones';

const START = '2027-01-05T09:00:17+09:00';
const IMPORTED_WALK = { id: 'walk', source: 'health', externalId: 'record', start: START };
const LATE_VALUES = { durationMin: 40, energyKcal: 210, z4Min: 12, hrSampleCount: 40 };

async function deliverLateValues(context) {
  const [row] = await listStoredWorkouts(context);
  await context.storage.write((orm) =>
    upsertWorkout(orm, scoreWorkout({ ...row, ...LATE_VALUES })),
  );
}

setSuiteTimeZone('Europe/London');

describe('saveWorkout', () => {
  it('stores the previewed workout and totals for new workouts, edits and moves', async () => {
    const context = await createTestContext();
    const now = context.services.clock.getCurrentTime();
    const createOptionalText = (numbers) => fc.option(numbers.map(String), { nil: '', freq: 2 });
    const dates = fc
      .integer({ min: -20, max: -1 })
      .map((offset) => addCalendarDays('2027-01-07', offset));
    const fieldChanges = fc.record(
      {
        activityType: fc.constantFrom(...ACTIVITIES.map(({ key }) => key)),
        duration: fc.integer({ min: 10, max: 6000 }).map((tenths) => `${tenths / 10} min`),
        energy: createOptionalText(fc.integer({ min: 0, max: 5000 })),
        energyKind: fc.constantFrom('total', 'active'),
        metOverride: createOptionalText(
          fc.integer({ min: 15, max: 180 }).map((tenths) => tenths / 10),
        ),
      },
      { requiredKeys: [] },
    );
    const startChanges = fc.oneof(
      fc.constantFrom({}, { date: '2027-01-07', start: null }),
      dates.map((date) => ({ date, start: null })),
      dates.map((date) => ({ start: `${date}T23:50:00-08:00` })),
    );
    const readHomeTotal = async () =>
      (await loadSnapshot(context)).value.currentWeek.summary.totalMetH;
    const getHomeShare = (workout) => (workout?.localDate >= '2027-01-04' ? workout.metHours : 0);
    const workoutIds = [];
    const coveredCases = new Set();

    await fc.assert(
      fc.asyncProperty(
        fieldChanges,
        startChanges,
        fc.boolean(),
        fc.nat(),
        async (fields, start, isEdit, index) => {
          const editedId = isEdit ? workoutIds[index % workoutIds.length] : undefined;
          const setup = await loadEditorSetup(context, { workoutId: editedId });
          const { workoutId, storedWorkout } = setup;
          const form = { ...setup.initialForm, ...fields, ...start };
          const weekStartDate = getWeekStartDate(getFormDate(form, now), 1);
          const storedWorkouts = await loadWorkoutsAroundWeek(context, weekStartDate);
          const base = storedWorkout ?? createBlankWorkout(workoutId, SAMPLE_PROFILE, now);
          const { workout } = evaluateForm(form, base, storedWorkouts, now);
          const { afterMetH } = calculateWeekChange(weekStartDate, storedWorkouts, workout);
          const expectedHomeTotal =
            (await readHomeTotal()) - getHomeShare(storedWorkout) + getHomeShare(workout);

          await saveWorkout(context, {
            workoutId,
            form,
            draftId: setup.draftSelection?.draftId ?? null,
          });

          const week = await loadWeekOverview(context, weekStartDate);
          expect(week.workouts.filter(({ id }) => id === workoutId)).toEqual([
            { ...workout, userEditedAt: now.toISOString() },
          ]);
          expect(formatWeeklyTotal(week.summary.totalMetH)).toBe(formatWeeklyTotal(afterMetH));
          expect(await readHomeTotal()).toBeCloseTo(expectedHomeTotal, 8);
          workoutIds.push(workoutId);
          const isMove = getWeekStartDate(base.start, 1) !== weekStartDate;
          coveredCases.add(storedWorkout ? (isMove ? 'move' : 'edit') : 'new');
        },
      ),
      { numRuns: 150 },
    );
    expect(coveredCases).toEqual(new Set(['new', 'edit', 'move']));
  });

  it('writes one row for repeated requests, and Undo of the last removes it', async () => {
    const context = await createTestContext();
    const request = await createSaveRequest(context, {});
    const [first, second] = await Promise.all([
      saveWorkout(context, request),
      saveWorkout(context, request),
    ]);
    expect(await listStoredWorkouts(context)).toEqual([first.workout]);

    await undoChanges(context, [second].flat());
    expect(await listStoredWorkouts(context)).toEqual([]);
  });

  it('keeps the exact value of each untouched field, and the stored weight', async () => {
    const storedFields = {
      start: START,
      durationMin: 7.123456,
      activeEnergyKcal: 33.3333,
      metOverride: 4.56789,
      weightKg: 82,
    };
    const context = await createTestContext({ workouts: [{ id: 'walk', ...storedFields }] });
    await saveWorkout(
      context,
      await createSaveRequest(context, { avgHr: '99' }, { workoutId: 'walk' }),
    );
    expect(await listStoredWorkouts(context)).toMatchObject([{ ...storedFields, avgHr: 99 }]);
  });

  it('rejects an invalid form without naming its values', async () => {
    const context = await createTestContext();
    const request = await createSaveRequest(context, { duration: '601', peakHr: '231' });
    await expect(saveWorkout(context, request)).rejects.toThrow(
      /^form has invalid fields: duration, peakHr$/,
    );
    expect(await listStoredWorkouts(context)).toEqual([]);
  });

  it('changes only the activity and override of an import, and keeps late values', async () => {
    const context = await createTestContext({ workouts: [IMPORTED_WALK] });
    const changes = { activityType: 'yoga', metOverride: '3', duration: '90', energy: '900' };
    const request = await createSaveRequest(context, changes, { workoutId: 'walk' });
    await deliverLateValues(context);
    await saveWorkout(context, request);
    expect(await listStoredWorkouts(context)).toMatchObject([
      { ...LATE_VALUES, activityType: 'yoga', metHours: 2 },
    ]);
  });
});

describe('undoChanges', () => {
  it.each([
    ['deletion', (context) => deleteWorkouts(context, ['walk'])],
    [
      'edit',
      async (context) =>
        saveWorkout(
          context,
          await createSaveRequest(
            context,
            { activityType: 'yoga', metOverride: '3' },
            { workoutId: 'walk' },
          ),
        ),
    ],
  ])('keeps the values imported after the %s', async (_, changeWorkout) => {
    const context = await createTestContext({ workouts: [IMPORTED_WALK] });
    const change = await changeWorkout(context);
    await deliverLateValues(context);
    await undoChanges(context, [change].flat());
    expect(await listStoredWorkouts(context)).toMatchObject([
      { ...LATE_VALUES, activityType: 'walking', metMethod: 'energy', hidden: false },
    ]);
  });

  it('restores a deleted manual workout with its own weight', async () => {
    const context = await createTestContext({
      workouts: [{ id: 'walk', start: START, energyKcal: 140 }],
    });
    const [original] = await listStoredWorkouts(context);
    const change = await deleteWorkouts(context, ['walk']);
    expect(await listStoredWorkouts(context)).toEqual([]);

    await context.storage.write((orm) => upsertProfile(orm, { ...SAMPLE_PROFILE, weightKg: 64 }));
    await undoChanges(context, [change].flat());
    expect(await listStoredWorkouts(context)).toEqual([
      { ...original, updatedAt: '2027-01-07T12:00:00.000Z' },
    ]);
  });
});
