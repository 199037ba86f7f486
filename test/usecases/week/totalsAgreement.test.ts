import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import { findExclusions } from '@/domain/scoring/counting';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatTotalWithZone } from '@/domain/scoring/zones';
import { createSavePlan } from '@/domain/workout/workoutSavePlan';
import { loadHistoryPage } from '@/usecases/week/loadHistoryPage';
import { loadTrend } from '@/usecases/week/loadTrend';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';
import { loadEditorSetup } from '@/usecases/workout/loadEditorSetup';
import { loadEntryWeeks } from '@/usecases/workout/loadEntryWeeks';

import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { listStoredWorkouts } from '../../support/testContext';
import {
  createConnectedContext,
  createRecord,
  editWorkout,
  getNotifications,
  importRecords,
} from '../import/importHelpers';
import { buildStoredReport, createWorkout } from '../report/reportHelpers';

const TODAY = '2027-01-07';

/** Starts cluster around three midnights, so that duplicates also cross week boundaries. */
const entryArbitrary = fc.record({
  date: fc.constantFrom('2026-12-28', '2027-01-03', '2027-01-04'),
  offsetMinutes: fc.integer({ min: -60, max: 60 }),
  activityType: fc.constantFrom('walking', 'running', 'cycling', 'strength'),
  durationMin: fc.constantFrom(10, 31, 57, 62, 200, 414),
  totalEnergyBurned: fc.constantFrom(null, 0.4, 150, 420, 900),
  countChoice: fc.constantFrom(null, null, null, 'prefer', 'include', 'exclude'),
});

async function loadHomeTotal(context, weekStartDate) {
  return (await loadWeekOverview(context, weekStartDate)).summary.totalMetH;
}

async function loadPreviewChange(context, weekStartDate, weekStart) {
  const prefill = { date: weekStartDate, activityType: 'walking', durationMin: 60 };
  const { workoutId, initialForm } = await loadEditorSetup(context, { prefill });
  const weeks = await loadEntryWeeks(context, {
    formWeeks: [weekStartDate],
    affectedWorkoutId: null,
    weekStart,
  });
  const entry = { workoutId, originalWorkout: null, form: initialForm };
  const now = context.services.clock.getCurrentTime();
  return createSavePlan(entry, weeks, { ...SAMPLE_PROFILE, weekStart }, now).weekChanges[0];
}

async function expectEqualTotals(context, weekStart) {
  const { weeks } = await loadHistoryPage(context, TODAY, 0, 12);
  const { chart } = await loadTrend(context, TODAY, 'all-time');
  const report = await buildStoredReport(context);
  for (const { weekStartDate, totalMetH } of weeks) {
    const expected = await loadHomeTotal(context, weekStartDate);
    const findBar = ({ bars }) => bars.find(({ date }) => date === weekStartDate);
    const { beforeMetH, afterMetH } = await loadPreviewChange(context, weekStartDate, weekStart);
    expect([
      totalMetH,
      findBar(chart).totalMetH,
      findBar(report.chart).totalMetH,
      beforeMetH,
      afterMetH - 3.5,
    ]).toEqual(Array(5).fill(expect.closeTo(expected, 9)));
    expect(report.weekTable.rows.find(({ key }) => key === weekStartDate).cells.metHours).toBe(
      formatMetHours(expected),
    );
  }

  const { workoutTable } = await buildStoredReport(context, { weekCount: 1 });
  const excludedRows = workoutTable.rows.filter((row) => row.annotations.includes('not-counted'));
  const { excludedIds } = await loadWeekOverview(context, weeks[0].weekStartDate);
  expect(new Set(excludedRows.map(({ key }) => key))).toEqual(excludedIds);
}

it('gives Home, History, its chart, the editor, the notification and the report one total', async () => {
  const observedCases = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 4, maxLength: 9 }),
      fc.constantFrom(0, 1),
      async (entries, weekStart) => {
        const context = await createConnectedContext({
          profile: { weekStart },
          workouts: [createWorkout('2027-01-04', null, { start: '2027-01-04T00:00:00+00:00' })],
        });
        for (const [index, { date, offsetMinutes, countChoice, ...fields }] of entries.entries()) {
          const endTime = new Date(
            Date.parse(date) + (offsetMinutes + fields.durationMin) * MS_PER_MINUTE,
          ).toISOString();
          const record = createRecord(`record-${index}`, {
            ...fields,
            endTime,
            sourceId: `app-${index}`,
          });
          const workout = (await importRecords(context, [record])).find(
            ({ externalId }) => externalId === record.uuid,
          );
          for (const { body } of getNotifications(context).splice(0)) {
            observedCases.add('notification');
            const expected = await loadHomeTotal(
              context,
              getWeekStartDate(workout.start, weekStart),
            );
            expect(body).toContain(`: ${formatTotalWithZone(expected)}.`);
          }
          if (workout.isEnergyIgnored) observedCases.add('faulty-energy');
          if (countChoice) await editWorkout(context, workout.id, { countChoice });
        }
        findExclusions(await listStoredWorkouts(context)).forEach(({ reason }) =>
          observedCases.add(reason),
        );

        await expectEqualTotals(context, weekStart);
      },
    ),
    { numRuns: 25 },
  );

  expect(observedCases).toEqual(
    new Set(['notification', 'faulty-energy', 'duplicate', 'long-recording', 'user-choice']),
  );
});
