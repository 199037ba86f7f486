import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { renderReportHtml } from '@/domain/report/html/renderReportHtml';
import { getClippingNote, getOutlineLabel } from '@/domain/week/chartText';
import { createReport } from '@/usecases/report/createReport';

import { buildStoredReport, createWorkout } from './reportHelpers';
import { createTestContext } from '../../support/testContext';
import { getDatabasePath } from '../../support/testServices';

async function loadReport(workouts, { profile = {}, ...options } = {}) {
  return buildStoredReport(await createTestContext({ workouts, profile }), options);
}

const listBarTotals = (report) => report.chart.bars.map(({ totalMetH }) => totalMetH);
const listTerms = (report) => report.notes.map(({ term }) => term);

describe('buildReport', () => {
  it('averages empty weeks, but neither untracked weeks nor the current week', async () => {
    const report = await loadReport([
      createWorkout('2026-12-27', 18),
      createWorkout('2027-01-05', 5),
    ]);

    expect(report.weekTable.rows).toMatchObject([
      { key: '2026-12-14', annotations: ['not-tracked'] },
      {
        key: '2026-12-21',
        annotations: [],
        cells: { metHours: '18.0', zone: 'Active', minutes: '60' },
      },
      { key: '2026-12-28', annotations: [], cells: { metHours: '0.0', zone: 'Baseline' } },
      { key: '2027-01-04', annotations: ['in-progress'], cells: { metHours: '5.0' } },
    ]);
    expect(report.weekTable.rows[0].cells).toEqual({});
    expect(listBarTotals(report)).toEqual([null, 18, 0, 5]);
    expect(getOutlineLabel(report.chart)).toBe('In progress');
    expect(report.figures[0]).toMatchObject({
      label: 'Average of 2 completed weeks',
      value: { text: '9.0' },
      zone: 'Active',
      details: ['0.5 workouts, 30 minutes'],
    });
    expect(listTerms(report)).toEqual([
      'Not averaged',
      'Zones',
      'CHALLENGE colon cancer trial',
      'Method',
    ]);
  });

  it('treats an empty period after an earlier workout as tracked', async () => {
    const report = await loadReport([createWorkout('2025-01-01', 5)], { weekCount: 12 });

    expect(report.isEmpty).toBe(true);
    expect(report.figures[0]).toMatchObject({
      label: 'Average of 11 completed weeks',
      value: { text: '0.0' },
    });
  });

  it('has no average without a completed week', async () => {
    const report = await loadReport([createWorkout('2027-01-05', 5)]);
    expect(report.figures[0]).toMatchObject({ label: 'No average yet', value: null });
  });

  it('says "just under" in the row, the chart and the average', async () => {
    const report = await loadReport([createWorkout('2026-12-29', 8.96)]);

    expect(report.weekTable.rows[2]).toMatchObject({
      isRoundedUp: true,
      cells: { metHours: '9.0', zone: 'Baseline' },
    });
    expect(renderReportHtml(report, '')).toContain('<small>just under</small> 9.0');
    expect(report.figures[0]).toMatchObject({
      value: { text: '9.0', isRoundedUp: true },
      zone: 'Baseline',
    });
    expect(renderReportHtml(report, '')).toContain('just under <strong>9.0</strong>');
    expect(renderReportHtml(report, '')).toMatch(/>9\.0<\/text>.*?>just under<\/text>/s);
  });

  it('marks and explains an overlap, and counts both workouts', async () => {
    const report = await loadReport([
      createWorkout('2026-12-29', 5),
      createWorkout('2026-12-29', 6),
    ]);

    expect(report.weekTable.rows[2]).toMatchObject({
      annotations: ['overlap'],
      cells: { metHours: '11.0' },
    });
    expect(listTerms(report)).toContain('Overlap');
  });

  it('ends the running total at the weekly total after westward travel', async () => {
    const report = await loadReport(
      [
        createWorkout('2027-01-06', 4),
        createWorkout('2027-01-08', 5, { start: '2027-01-08T00:30:00+13:00' }),
      ],
      { weekCount: 1 },
    );
    expect(listBarTotals(report)).toEqual([0, 0, 4, 4, 9, null, null]);
  });

  it('states the trial’s goal and limits, and the meaning of Baseline', async () => {
    const html = renderReportHtml(await loadReport([]), '');

    expect(html).toContain(
      'goal was 10 above each person’s starting level; 20 and 27 were upper limits, not goals',
    );
    expect(html).toContain('so totals can be higher than the trial’s');
    expect(html).toContain('Baseline is the lowest zone, not the person’s starting level.');
  });

  it('lists an excluded workout without figures, and no overlap for its duplicate', async () => {
    const importedRun = { source: 'health', activityType: 'running' };
    const report = await loadReport(
      [
        createWorkout('2027-01-05', null, { ...importedRun, externalId: 'a' }),
        createWorkout('2027-01-05', null, {
          ...importedRun,
          externalId: 'b',
          start: '2027-01-05T09:01:00+00:00',
        }),
        createWorkout('2027-01-06', null, { ...importedRun, externalId: 'c', durationMin: 400 }),
      ],
      { weekCount: 1, includesProtocol: true },
    );

    expect(
      report.workoutTable.rows.map(({ annotations, cells }) => [annotations, cells.metHours]),
    ).toEqual([
      [['high-intensity'], '9.8'],
      [['not-counted'], undefined],
      [['not-counted'], undefined],
    ]);
    expect(report.figures[0]).toMatchObject({
      value: { text: '9.8' },
      details: ['1 workout, 60 minutes'],
    });
    expect(report.activitySummary.facts[0].text).toBe('Running 60\u00A0min');
    expect(listTerms(report)).toContain('Not counted');
    expect(listTerms(report)).not.toContain('Overlap');
  });

  it('gives the three main activities, the active days and the share logged by hand', async () => {
    const { activitySummary } = await loadReport([
      createWorkout('2026-12-13', 9, { activityType: 'running', durationMin: 300 }),
      createWorkout('2026-12-14', 3),
      createWorkout('2026-12-14', 3, { start: '2026-12-14T15:00:00+00:00' }),
      createWorkout('2026-12-22', 6, { activityType: 'cycling', source: 'health' }),
      createWorkout('2026-12-23', 4, { activityType: 'yoga', durationMin: 15 }),
      createWorkout('2026-12-29', 4, { activityType: 'swimming', durationMin: 30 }),
      createWorkout('2027-01-05', 5),
    ]);

    expect(activitySummary.facts.map(({ text }) => text)).toEqual([
      'Walking 180\u00A0min; Cycling 60\u00A0min; Swimming 30\u00A0min',
      '1.3 a week, on average',
      '70% of MET-hours (5 of 6 workouts)',
    ]);
  });

  it('lists the workouts of one week in time order and charts their running total', async () => {
    const report = await loadReport(
      [
        createWorkout('2027-01-06', null, {
          activityType: 'cycling',
          durationMin: 30,
          energyKcal: 245,
        }),
        createWorkout('2027-01-04', null),
        createWorkout('2027-01-05', 9, { hidden: true }),
        createWorkout('2027-01-03', 9),
      ],
      { weekCount: 1 },
    );

    expect(report.workoutTable.rows).toMatchObject([
      { title: 'Walking', cells: { met: '3.5', method: 'Table', metHours: '3.5' } },
      { title: 'Cycling', cells: { met: '7.0', method: 'Calories', metHours: '3.5' } },
    ]);
    expect(listBarTotals(report)).toEqual([3.5, 3.5, 7, 7, null, null, null]);
    expect(report.figures).toMatchObject([{ label: 'This week so far', value: { text: '7.0' } }]);
  });

  it.each([
    ['clips one exceptional week', [10, 12, 180], 50, 'Bars stop at 50.'],
    ['does not clip weeks that are all high', [70, 80, 90], 90, null],
    ['ends the scale of low weeks at the next threshold', [2, 3, 4], 9, null],
  ])('%s', async (_, totals, expectedScale, expectedNote) => {
    const dates = ['2026-12-22', '2026-12-29', '2027-01-05'];
    const report = await loadReport(dates.map((date, index) => createWorkout(date, totals[index])));

    expect(listBarTotals(report)).toEqual([null, ...totals]);
    expect(report.chart.scaleMetH).toBe(expectedScale);
    expect(getClippingNote(report.chart)).toBe(expectedNote);
  });

  it('prints "no HR data" for a week without samples, and 0 for one below zone 4', async () => {
    const { weekTable } = await loadReport(
      [createWorkout('2026-12-29', 4), createWorkout('2027-01-05', 4, { hrSampleCount: 60 })],
      { weekCount: 2, includesProtocol: true },
    );
    expect(weekTable.rows).toMatchObject([
      { cells: { zoneMinutes: 'no HR data' } },
      { cells: { zoneMinutes: '0 / 0' } },
    ]);
  });

  it('includes protocol data only on request', async () => {
    const workouts = [createWorkout('2027-01-05', 4, { z4Min: 15, z5Min: 3, hrSampleCount: 60 })];
    const included = await loadReport(workouts, { weekCount: 1, includesProtocol: true });
    const excluded = await loadReport(workouts, { weekCount: 1 });

    expect(included.weekTable.rows[0].cells).toMatchObject({
      hiSessions: '1',
      zoneMinutes: '15 / 3',
    });
    expect(renderReportHtml(included, '')).toContain(
      'resting 60 and maximum 170: zone 4 from 148 bpm (80%), zone 5 from 159 bpm (90%)',
    );
    expect(renderReportHtml(excluded, '')).not.toMatch(/high.intensity|HR zone|bpm/i);
  });

  it('says when the heart rates are assumed, with the age of the current year', async () => {
    const report = await loadReport([], {
      includesProtocol: true,
      profile: { restingHr: 70, restingHrSource: 'default', maxHrSource: 'age' },
    });
    expect(report.notes.at(-1).text).toMatch(
      /resting 70 and maximum 153 \(estimated from age\).* 70 is assumed/,
    );
  });

  it.each([0, 13, 2.5])('rejects weekCount %d', async (weekCount) => {
    await expect(loadReport([], { weekCount })).rejects.toThrow(RangeError);
  });
});

describe('renderReportHtml', () => {
  it('has the same tags for every name and references no resource', async () => {
    const report = await loadReport([createWorkout('2027-01-05', 5)], { weekCount: 1 });
    const listTags = (name) =>
      renderReportHtml(report, name)
        .match(/<[^>]*>/g)
        .join('');
    const expectedTags = listTags('Ann');

    fc.assert(fc.property(fc.string({ minLength: 1 }), (name) => listTags(name) === expectedTags));
    expect(renderReportHtml(report, '&lt; $&')).toContain('&amp;lt; $&amp;');
    expect(renderReportHtml(report, '')).not.toMatch(/src=|href=|url\(|@import|<script|https?:/);
  });
});

describe('createReport', () => {
  it('replaces earlier PDFs and keeps the name out of the file name and the database', async () => {
    const context = await createTestContext();
    const { reportExporter } = context.services;
    await reportExporter.createPdf('earlier', 'earlier.pdf');
    const databaseBytes = readFileSync(getDatabasePath(context.directory));

    const uri = await createReport(context, await loadReport([]), 'Ann Example');

    expect([...reportExporter.htmlByUri.keys()]).toEqual(['exercise-report-2027-01-07.pdf']);
    expect(reportExporter.htmlByUri.get(uri).match(/Ann Example/g)).toHaveLength(1);
    expect(readFileSync(getDatabasePath(context.directory)).equals(databaseBytes)).toBe(true);
  });
});
