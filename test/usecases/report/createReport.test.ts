import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { buildReport } from '@/domain/report/buildReport';
import { renderReportHtml } from '@/domain/report/html/renderReportHtml';
import { parseReportName } from '@/domain/report/reportName';
import { deleteResidualData } from '@/usecases/lifecycle/deleteResidualData';
import { createReport } from '@/usecases/report/createReport';
import { loadReportData } from '@/usecases/report/loadReportData';

import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { createTestContext } from '../../support/testContext';
import { getDatabasePath } from '../../support/testServices';

/** A one-hour workout, so that `metHours` equals the MET. */
function createWorkout(date, metHours, fields = {}) {
  return { start: `${date}T09:00:00+00:00`, durationMin: 60, metOverride: metHours, ...fields };
}

async function loadReport(
  workouts,
  { weekCount = 4, includesProtocol = false, profile = {} } = {},
) {
  const context = await createTestContext({ workouts });
  const data = await loadReportData(context, { ...SAMPLE_PROFILE, ...profile }, '2027-01-07');
  return buildReport(data, { weekCount, includesProtocol });
}

const listTerms = (report) => report.notes.map(({ term }) => term);

describe('buildReport', () => {
  it('averages empty weeks, but neither untracked weeks nor the current week', async () => {
    const report = await loadReport([
      createWorkout('2026-12-27', 18),
      createWorkout('2027-01-05', 5),
    ]);

    expect(report.weekTable.rows).toMatchObject([
      { key: '2026-12-14', marks: ['Not tracked'], cells: null },
      { key: '2026-12-21', marks: [], cells: { metHours: '18.0', zone: 'Active', minutes: '60' } },
      { key: '2026-12-28', marks: [], cells: { metHours: '0.0', zone: 'Baseline' } },
      { key: '2027-01-04', marks: ['In progress'], cells: { metHours: '5.0' } },
    ]);
    expect(report.chart.bars.map(({ total }) => total?.text)).toEqual([
      undefined,
      '18.0',
      '0.0',
      '5.0',
    ]);
    expect(report.figures[0]).toMatchObject({
      label: 'Average of 2 completed weeks',
      total: { text: '9.0', zone: 'Active' },
      detail: '0.5 workouts, 30 minutes',
    });
    expect(listTerms(report)).toEqual(['Zones', 'Method', 'Not tracked']);
  });

  it('treats an empty period after an earlier workout as tracked', async () => {
    const report = await loadReport([createWorkout('2025-01-01', 5)], { weekCount: 12 });

    expect(report.isEmpty).toBe(true);
    expect(report.figures[0]).toMatchObject({
      label: 'Average of 11 completed weeks',
      total: { text: '0.0' },
    });
  });

  it('has no average without a completed week', async () => {
    const report = await loadReport([createWorkout('2027-01-05', 5)]);
    expect(report.figures[0]).toMatchObject({ label: 'No average yet', total: null });
  });

  it('says "just under" in the row, the chart and the average', async () => {
    const report = await loadReport([createWorkout('2026-12-29', 8.96)]);

    const expected = { text: 'just under 9.0', zone: 'Baseline' };
    expect(report.weekTable.rows[2].cells).toMatchObject({
      metHours: expected.text,
      zone: expected.zone,
    });
    expect(report.chart.bars[2].total).toMatchObject(expected);
    expect(report.figures[0].total).toEqual(expected);
  });

  it('marks and explains an overlap, and counts both workouts', async () => {
    const report = await loadReport([
      createWorkout('2026-12-29', 5),
      createWorkout('2026-12-29', 6),
    ]);

    expect(report.weekTable.rows[2]).toMatchObject({
      marks: ['Overlap'],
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
    expect(report.chart.bars.flatMap(({ total }) => total?.text ?? [])).toEqual([
      '0.0',
      '0.0',
      '4.0',
      '4.0',
      '9.0',
    ]);
  });

  it('gives the trial’s first goal beside its later range', async () => {
    const [zonesNote] = (await loadReport([])).notes;
    expect(zonesNote.text).toContain('first goal was 10 above each person’s starting level');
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
    expect(report.chart.bars.map(({ total }) => total?.text ?? null)).toEqual([
      '3.5',
      '3.5',
      '7.0',
      '7.0',
      null,
      null,
      null,
    ]);
    expect(report.figures).toMatchObject([{ label: 'This week so far', total: { text: '7.0' } }]);
  });

  it('cuts an exceptional bar, keeps its value and says so', async () => {
    const { chart } = await loadReport([createWorkout('2027-01-05', 18, { durationMin: 600 })]);

    expect(chart.bars[3].total).toMatchObject({ text: '180.0', fraction: 1 });
    expect(chart.legend).toContain('Bars stop at 70.');
  });

  it('includes protocol data only on request', async () => {
    const workouts = [createWorkout('2027-01-05', 4, { z4Min: 15, z5Min: 3 })];
    const included = await loadReport(workouts, { weekCount: 1, includesProtocol: true });
    const excluded = await loadReport(workouts, { weekCount: 1 });

    expect(included.weekTable.rows[0].cells).toMatchObject({
      hiSessions: '1',
      z4Min: '15',
      z5Min: '3',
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
    expect(report.notes.at(-1).text).toContain(
      'resting 70 (assumed) and maximum 153 (estimated from age)',
    );
  });

  it.each([0, 13, 2.5])('rejects weekCount %d', async (weekCount) => {
    await expect(loadReport([], { weekCount })).rejects.toThrow(RangeError);
  });
});

describe('parseReportName', () => {
  it.each([
    ['   ', ''],
    [' Ann\n\tO’Brien\u0000 ', 'Ann O’Brien'],
    ['𠮷'.repeat(80), '𠮷'.repeat(80)],
    ['e\u0301'.repeat(80), 'é'.repeat(80)],
  ])('accepts case %#', (text, expected) => {
    expect(parseReportName(text)).toEqual({ ok: true, value: expected });
  });

  it('refuses 81 characters', () => {
    expect(parseReportName('a'.repeat(81))).toEqual({
      ok: false,
      error: 'Enter a name of up to 80 characters. This one has 81.',
    });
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

describe('deleteResidualData', () => {
  it('deletes every PDF', async () => {
    const context = await createTestContext();
    const { services } = context;
    await services.reportExporter.createPdf('earlier', 'earlier.pdf');

    await deleteResidualData(context);

    expect(services.reportExporter.htmlByUri.size).toBe(0);
  });

  it('resolves when the deletion fails', async () => {
    const reportExporter = { deletePdfs: () => Promise.reject(new Error('Simulated failure')) };
    const context = await createTestContext({ services: { reportExporter } });
    await expect(deleteResidualData(context)).resolves.toBeUndefined();
  });
});
