import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { upsertProfile } from '@/db/profileRepository';
import { upsertWorkout } from '@/db/workoutRepository';
import { ACTIVITIES } from '@/domain/activity/activities';
import { addCalendarDays } from '@/domain/calendar/dates';
import { listWeekDates } from '@/domain/calendar/weeks';
import { scoreWorkout } from '@/domain/workout/workout';
import {
  createSavePlan,
  getAffectedWorkoutId,
  listFormWeeks,
} from '@/domain/workout/workoutSavePlan';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { deleteWorkouts } from '@/usecases/workout/deleteWorkouts';
import { loadEntryWeeks } from '@/usecases/workout/loadEntryWeeks';
import { saveWorkout } from '@/usecases/workout/saveWorkout';
import { undoChanges } from '@/usecases/workout/undoChanges';

import { createSaveRequest, failInsertsOnDate } from './saveRequest';
import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';
import { setSuiteTimeZone } from '../../support/timeZones';

const START = '2027-01-05T09:00:17+09:00';
const IMPORTED_WALK = { id: 'walk', source: 'health', externalId: 'record', start: START };
const LONG_RECORDING = { ...IMPORTED_WALK, durationMin: 420 };
const LATE_VALUES = { durationMin: 40, energyKcal: 210, z4Min: 12, hrSampleCount: 40 };

async function deliverLateValues(context) {
  const [row] = await listStoredWorkouts(context);
  await context.storage.write((orm) =>
    upsertWorkout(orm, scoreWorkout({ ...row, ...LATE_VALUES })),
  );
}

/** Makes the calls of `useWorkoutPreview`. */
async function previewSave(context, request) {
  const weeks = await loadEntryWeeks(context, {
    formWeeks: listFormWeeks(request.form, 1),
    affectedWorkoutId: getAffectedWorkoutId(request),
    weekStart: 1,
  });
  return createSavePlan(request, weeks, SAMPLE_PROFILE, context.services.clock.getCurrentTime());
}

/** Returns the totals that Home and the week screens display, by week. */
async function loadWeekTotals(context) {
  const totals = {};
  for (const weekStartDate of ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04']) {
    totals[weekStartDate] = (await loadWeekOverview(context, weekStartDate)).summary.totalMetH;
  }
  return totals;
}

setSuiteTimeZone('Europe/London');

describe('saveWorkout', () => {
  it('stores the previewed workouts and totals, or nothing when a write fails', async () => {
    const context = await createTestContext({ workouts: [{ start: START }] });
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
    const daySelections = fc
      .integer({ min: -20, max: -6 })
      .map((offset) => addCalendarDays('2027-01-07', offset))
      .chain((firstDate) =>
        fc
          .subarray(listWeekDates(firstDate), { minLength: 2 })
          .map((selectedDates) => ({ firstDate, selectedDates })),
      );
    const coveredCases = new Set();

    await fc.assert(
      fc.asyncProperty(
        fieldChanges,
        startChanges,
        daySelections,
        fc.constantFrom('new', 'days', 'edit'),
        fc.nat(),
        async (fields, start, otherDays, kind, index) => {
          const rowsBefore = await listStoredWorkouts(context);
          const totalsBefore = await loadWeekTotals(context);
          const request = await createSaveRequest(
            context,
            { ...fields, ...start, ...(kind === 'days' && { otherDays }) },
            kind === 'edit' ? { workoutId: rowsBefore[index % rowsBefore.length].id } : {},
          );
          const { workouts, weekChanges } = await previewSave(context, request);
          if (kind === 'days') {
            expect(workouts.map(({ localDate }) => localDate)).toEqual(otherDays.selectedDates);
            const removeFault = await failInsertsOnDate(
              context,
              workouts[index % workouts.length].localDate,
            );
            await expect(saveWorkout(context, request)).rejects.toThrow('disk full');
            expect(await listStoredWorkouts(context)).toEqual(rowsBefore);
            await removeFault();
          }

          const { changes } = await saveWorkout(context, request);

          const rows = await listStoredWorkouts(context);
          expect(rows).toHaveLength(rowsBefore.length + (kind === 'edit' ? 0 : workouts.length));
          expect(changes.map(({ workoutId }) => rows.find(({ id }) => id === workoutId))).toEqual(
            workouts.map((workout) => ({
              ...workout,
              id: expect.any(String),
              updatedAt: now.toISOString(),
              userEditedAt: now.toISOString(),
            })),
          );
          for (const [date, totalMetH] of Object.entries(await loadWeekTotals(context))) {
            const change = weekChanges.find(({ weekStartDate }) => weekStartDate === date);
            expect(totalsBefore[date]).toBeCloseTo(change?.beforeMetH ?? totalMetH, 8);
            if (change) expect(totalMetH).toBeCloseTo(change.afterMetH, 8);
          }
          coveredCases.add(`${kind} in ${weekChanges.length}`);
          if (kind === 'days') {
            await undoChanges(context, changes);
            expect(await listStoredWorkouts(context)).toEqual(rowsBefore);
          }
        },
      ),
      { numRuns: 150 },
    );
    expect(coveredCases).toEqual(
      new Set(['new in 1', 'days in 1', 'days in 2', 'edit in 1', 'edit in 2']),
    );
  });

  it('adds no row for a repeated request', async () => {
    const context = await createTestContext();
    const otherDays = { firstDate: '2027-01-01', selectedDates: ['2027-01-02', '2027-01-05'] };
    const request = await createSaveRequest(context, { otherDays });
    await Promise.allSettled([saveWorkout(context, request), saveWorkout(context, request)]);
    expect(await listStoredWorkouts(context)).toHaveLength(2);
  });

  it.each([
    ['manual', { duration: '45' }, { durationMin: 45 }],
    ['health', { activityType: 'yoga' }, { activityType: 'yoga' }],
  ])(
    'writes only the changed fields of a %s workout',
    async (source, otherChanges, expectedFields) => {
      const context = await createTestContext({ workouts: [{ id: 'walk', source, start: START }] });
      const request = await createSaveRequest(context, { metOverride: '3' }, { workoutId: 'walk' });
      await saveWorkout(
        context,
        await createSaveRequest(context, otherChanges, { workoutId: 'walk' }),
      );
      await saveWorkout(context, request);
      expect(await listStoredWorkouts(context)).toMatchObject([
        { ...expectedFields, metOverride: 3 },
      ]);
    },
  );

  it.each(['manual', 'health'])('refuses an edit of a deleted %s workout', async (source) => {
    const context = await createTestContext({ workouts: [{ id: 'walk', source, start: START }] });
    const request = await createSaveRequest(context, { metOverride: '3' }, { workoutId: 'walk' });
    await deleteWorkouts(context, ['walk']);
    await expect(saveWorkout(context, request)).rejects.toThrow('workoutId=walk');
  });

  it.each([
    ['stays uncounted', {}, { activityType: 'golf' }, false, 0, 0],
    ['becomes counted', {}, { metOverride: '2' }, true, 0, 14],
    ['becomes uncounted', { metOverride: 2 }, { metOverride: '' }, false, 14, 0],
  ])(
    'reports a long recording that %s',
    async (_, fields, changes, isCounted, beforeMetH, afterMetH) => {
      const context = await createTestContext({ workouts: [{ ...LONG_RECORDING, ...fields }] });
      const request = await createSaveRequest(context, changes, { workoutId: 'walk' });
      expect((await saveWorkout(context, request)).plan).toMatchObject({
        isCounted,
        weekChanges: [{ beforeMetH, afterMetH }],
      });
    },
  );

  it('reports an overlap only with a counted workout', async () => {
    const context = await createTestContext({ workouts: [LONG_RECORDING] });
    const request = await createSaveRequest(context, { start: START });
    expect((await saveWorkout(context, request)).plan.overlappingWorkout).toBeUndefined();
    const preview = await previewSave(context, await createSaveRequest(context, { start: START }));
    expect(preview.overlappingWorkout.id).toBe(request.workoutId);
  });

  it('excludes the replaced record from any start, and one Undo reverts both', async () => {
    const context = await createTestContext({
      workouts: [{ ...LONG_RECORDING, countChoice: 'prefer' }],
    });
    const prefill = { start: START, replacedRecord: { kind: 'workout', id: 'walk' } };
    const request = await createSaveRequest(
      context,
      { start: null, date: '2026-12-15' },
      { prefill },
    );
    const { plan, changes } = await saveWorkout(context, request);
    expect(plan.weekChanges).toMatchObject([
      { afterMetH: 1.75 },
      { beforeMetH: 24.5, afterMetH: 0 },
    ]);
    expect(await listStoredWorkouts(context)).toMatchObject([
      { source: 'manual' },
      { countChoice: 'exclude' },
    ]);

    await undoChanges(context, changes);
    expect(await listStoredWorkouts(context)).toMatchObject([{ countChoice: 'prefer' }]);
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
      /^form of workoutId=\S+ has invalid fields: duration, peakHr$/,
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
      async (context) => {
        const changes = { activityType: 'yoga', metOverride: '3' };
        const request = await createSaveRequest(context, changes, { workoutId: 'walk' });
        return (await saveWorkout(context, request)).changes;
      },
    ],
  ])('keeps the values imported after the %s', async (_, changeWorkout) => {
    const context = await createTestContext({ workouts: [IMPORTED_WALK] });
    const changes = await changeWorkout(context);
    await deliverLateValues(context);
    await undoChanges(context, changes);
    expect(await listStoredWorkouts(context)).toMatchObject([
      { ...LATE_VALUES, activityType: 'walking', metMethod: 'energy', hidden: false },
    ]);
  });

  it('restores a deleted manual workout with its own weight', async () => {
    const context = await createTestContext({
      workouts: [{ id: 'walk', start: START, energyKcal: 140 }],
    });
    const [original] = await listStoredWorkouts(context);
    const changes = await deleteWorkouts(context, ['walk']);
    expect(await listStoredWorkouts(context)).toEqual([]);

    await context.storage.write((orm) => upsertProfile(orm, { ...SAMPLE_PROFILE, weightKg: 64 }));
    await undoChanges(context, changes);
    expect(await listStoredWorkouts(context)).toEqual([
      {
        ...original,
        updatedAt: '2027-01-07T12:00:00.000Z',
        userEditedAt: '2027-01-07T12:00:00.000Z',
      },
    ]);
  });
});
