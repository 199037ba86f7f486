import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { upsertImportGap } from '@/db/importGapRepository';
import { addCalendarDays } from '@/domain/calendar/dates';
import { addCalendarWeeks, getWeekStartDate, listWeekDates } from '@/domain/calendar/weeks';
import { getOutlineLabel } from '@/domain/week/chartText';
import { classifyWeeks } from '@/domain/week/tracking';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { loadHistoryPage } from '@/usecases/week/loadHistoryPage';
import { loadInitialAverage } from '@/usecases/week/loadInitialAverage';
import { readTracking } from '@/usecases/week/readTracking';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';
import { setWeeklyTarget } from '@/usecases/week/setWeeklyTarget';

import { createTestContext } from '../../support/testContext';
import { createRecord, importRecords } from '../import/importHelpers';
import { buildStoredReport, createWorkout } from '../report/reportHelpers';

const TODAY = '2027-01-07';

const listAnnotations = (report) => report.weekTable.rows.map((row) => row.annotations.join());

describe('the average of a report', () => {
  it('excludes a first week that began on its last day', async () => {
    const context = await createTestContext({
      currentTime: '2027-01-11T12:00:00Z',
      profile: { trackingStartDate: '2026-12-27' },
      workouts: Array.from({ length: 16 }, (_, index) =>
        createWorkout(addCalendarDays('2026-12-27', index), null),
      ),
    });
    const report = await buildStoredReport(context);

    expect(listAnnotations(report)).toEqual(['partly-tracked', '', '', 'in-progress']);
    expect(getOutlineLabel(report.chart)).toBe('Not averaged');
    expect(report.figures[0]).toMatchObject({
      label: 'Average of 2 completed weeks',
      value: { text: '24.5' },
      zone: 'Shield',
    });
  });

  it('is unchanged by a workout dated a year too early', async () => {
    const context = await createTestContext({
      profile: { trackingStartDate: '2026-12-28' },
      workouts: [
        createWorkout('2025-12-30', null),
        createWorkout('2026-12-29', null, { durationMin: 360 }),
      ],
    });
    const report = await buildStoredReport(context);

    expect(listAnnotations(report)).toEqual(['not-tracked', 'not-tracked', '', 'in-progress']);
    expect(report.figures[0].value.text).toBe('21.0');
    expect(await loadInitialAverage(context)).toEqual({ meanMetH: 21, weekCount: 1 });
  });

  it('excludes two weeks without health access, until an import covers them', async () => {
    const context = await createTestContext({ currentTime: '2026-12-21T12:00:00Z' });
    const { clock, healthSource } = context.services;
    await importRecords(context, [
      createRecord('a', { endTime: '2026-12-14T12:00:00Z', durationMin: 180 }),
    ]);
    healthSource.access = 'denied';
    clock.currentTime = `${TODAY}T12:00:00Z`;
    await importWorkouts(context);

    const report = await buildStoredReport(context);
    expect(listAnnotations(report)).toEqual([
      '',
      'watch-data-missing',
      'watch-data-missing',
      'in-progress,watch-data-missing',
    ]);
    expect(report.weekTable.rows[1].cells).toEqual({});
    expect(report.importGapWeekCount).toBe(3);
    expect(report.figures[0]).toMatchObject({
      label: 'Average of 1 completed week',
      value: { text: '10.5' },
    });
    expect(report.figures[1]).toMatchObject({
      label: 'This week so far',
      details: ['0 workouts, 0 minutes', 'Watch data missing'],
    });

    healthSource.access = 'granted';
    await importWorkouts(context);

    const restoredReport = await buildStoredReport(context);
    expect(restoredReport.importGapWeekCount).toBe(0);
    expect(restoredReport.figures[0].value.text).toBe('3.5');
  });

  it('excludes breaks, keeps their totals, and also gives the average with them', async () => {
    const context = await createTestContext({
      currentTime: '2026-12-14T12:00:00Z',
      settings: { startingLevelMetH: 3.66 },
      workouts: [createWorkout('2026-12-15', 14.44), createWorkout('2026-12-22', 1)],
    });
    await setWeeklyTarget(context, 14);
    context.services.clock.currentTime = `${TODAY}T12:00:00Z`;
    await setWeekBreak(context, '2026-12-21', 'hospital');
    await setWeekBreak(context, '2026-12-28', 'unwell');
    const report = await buildStoredReport(context);

    expect(listAnnotations(report)).toEqual([
      'target-reached',
      'hospital',
      'unwell',
      'in-progress',
    ]);
    expect(report.weekTable.rows[1].cells).toMatchObject({ metHours: '1.0', zone: 'Baseline' });
    expect(report.figures).toMatchObject([
      {
        value: { text: '14.4' },
        details: ['1 workout, 60 minutes', 'With 2 break weeks included: 5.1'],
      },
      {
        label: 'Change from starting level',
        value: { text: '+10.7' },
        details: ['From 3.7 to 14.4'],
      },
      { label: 'Weeks on target', value: { text: '1 of 1' } },
    ]);
  });

  it('says "just under" for each average that displays as the target', async () => {
    const context = await createTestContext({
      settings: { startingLevelMetH: 4 },
      workouts: Array.from({ length: 6 }, (_, index) =>
        createWorkout(addCalendarWeeks('2026-12-29', -index), 13.96),
      ),
    });
    await setWeeklyTarget(context, 14);
    await setWeekBreak(context, '2026-12-21', 'away');

    expect((await buildStoredReport(context, { weekCount: 7 })).figures).toMatchObject([
      {
        value: { text: '14.0', isRoundedUp: true },
        details: ['1 workout, 60 minutes', 'With 1 break week included: just under 14.0'],
      },
      { details: ['From 4.0 to 14.0', 'Latest 4 weeks: just under 14.0 (+10.0)'] },
      { label: 'This week’s target' },
    ]);
  });
});

describe('classifyWeeks', () => {
  const WEEK = '2026-12-14';
  const imported = { source: 'health' };

  it.each([
    ['not-tracked', 'it ends before the first workout', '2026-11-02', [['2026-12-21']]],
    ['not-tracked', 'it is empty and ends before tracking began', '2026-12-21', [['2026-11-03']]],
    ['not-tracked', 'its only workout is hidden', '2026-11-02', [['2026-12-15', { hidden: true }]]],
    ['partly-tracked', 'tracking began on its second day', '2026-12-15', [['2026-12-15']]],
    ['partly-tracked', 'the first import is on its second day', TODAY, [['2026-12-15', imported]]],
    ['averaged', 'tracking began on its first day', '2026-12-14', [['2026-12-20']]],
    ['averaged', 'it has a workout on its first day', '2026-12-20', [['2026-12-14']]],
    ['averaged', 'it follows a week with a workout', TODAY, [['2026-12-09'], ['2026-12-16']]],
    ['averaged', 'it is empty and follows the first import', TODAY, [['2026-11-03', imported]]],
  ])('gives %s when %s', async (expected, _, trackingStartDate, entries) => {
    const context = await createTestContext({
      profile: { trackingStartDate },
      workouts: entries.map(([date, fields]) => createWorkout(date, 4, fields)),
    });
    const tracking = await context.storage.read((orm) => readTracking(orm, TODAY));
    expect(classifyWeeks(tracking, [{ weekStartDate: WEEK }])[0].status).toBe(expected);
  });

  it('keeps the label of each week that an ended gap touches', async () => {
    const context = await createTestContext({
      workouts: [createWorkout('2026-11-02', 4), createWorkout('2026-12-15', 4)],
    });
    await context.storage.write((orm) =>
      upsertImportGap(orm, { startDate: '2026-12-20', endDate: '2026-12-21' }),
    );
    const report = await buildStoredReport(context, { weekCount: 5 });

    expect(listAnnotations(report)).toEqual([
      '',
      'watch-data-missing',
      'watch-data-missing',
      '',
      'in-progress',
    ]);
    expect(report.weekTable.rows[1].cells.metHours).toBe('4.0');
  });

  it('agrees in History with the rules applied to every workout', async () => {
    const dateArbitrary = fc.nat(70).map((dayCount) => addCalendarDays(TODAY, -dayCount));
    const entryArbitrary = fc.record({
      date: dateArbitrary,
      source: fc.constantFrom('manual', 'manual', 'health'),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, { minLength: 1, maxLength: 5 }),
        dateArbitrary,
        fc.nat(6),
        async (entries, trackingStartDate, weekStart) => {
          const dates = entries.map(({ date }) => date).sort();
          const importDates = entries.flatMap(({ date, source }) =>
            source === 'health' ? date : [],
          );
          const [firstTrackedDate] = [trackingStartDate, ...importDates].sort();
          function isUntracked(week) {
            const days = listWeekDates(week);
            return (
              !days.some((day) => dates.includes(day)) &&
              (days[6] < dates[0] || days[6] < firstTrackedDate)
            );
          }
          const isPartlyTracked = (week) =>
            isUntracked(addCalendarWeeks(week, -1)) &&
            !dates.includes(week) &&
            week < firstTrackedDate;
          const expected = Array.from({ length: 12 }, (_, index) =>
            addCalendarWeeks(getWeekStartDate(TODAY, weekStart), -index - 1),
          )
            .filter((week) => !isUntracked(week))
            .map((week) => ({
              weekStartDate: week,
              status: isPartlyTracked(week) ? 'partly-tracked' : 'averaged',
            }));

          const context = await createTestContext({
            profile: { trackingStartDate, weekStart },
            workouts: entries.map(({ date, source }) => createWorkout(date, 4, { source })),
          });

          expect((await loadHistoryPage(context, TODAY, 1, 20)).weeks).toMatchObject(expected);
        },
      ),
      { numRuns: 50 },
    );
  });
});

describe('loadInitialAverage', () => {
  it('averages the first four averaged weeks, an empty one included', async () => {
    const context = await createTestContext({
      profile: { trackingStartDate: '2026-11-04' },
      workouts: [17, 2, 16, 4, null, 6, 15].flatMap((metHours, index) =>
        metHours ? createWorkout(addCalendarWeeks('2026-11-04', index), metHours) : [],
      ),
    });
    await setWeekBreak(context, '2026-11-16', 'away');
    expect(await loadInitialAverage(context)).toEqual({ meanMetH: 3, weekCount: 4 });
  });

  it('returns null without an averaged week', async () => {
    const context = await createTestContext({ workouts: [createWorkout(TODAY, 4)] });
    expect(await loadInitialAverage(context)).toBeNull();
  });
});
