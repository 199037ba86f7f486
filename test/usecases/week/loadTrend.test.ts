import { describe, expect, it } from 'vitest';

import { upsertImportGap } from '@/db/importGapRepository';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import { describeChart } from '@/domain/week/chartText';
import { listTargetSegments } from '@/domain/week/totalsChart';
import { loadMonthsChart } from '@/usecases/report/loadMonthsChart';
import { loadTrend } from '@/usecases/week/loadTrend';
import { setWeekBreak } from '@/usecases/week/setWeekBreak';
import { setWeeklyTarget } from '@/usecases/week/setWeeklyTarget';

import { createTestContext } from '../../support/testContext';
import { buildStoredReport, createWorkout } from '../report/reportHelpers';

const TODAY = '2027-01-07';

/** Week `index` of `weekCount` has a total of `index + 1`. The last is the current week. */
function createRisingContext(weekCount) {
  return createTestContext({
    workouts: Array.from({ length: weekCount }, (_, index) =>
      createWorkout(addCalendarWeeks('2027-01-05', index + 1 - weekCount), index + 1),
    ),
  });
}

describe('loadTrend', () => {
  it.each([
    ['3-months', 60, 'week', 13],
    ['1-year', 60, 'week', 52],
    ['all-time', 52, 'week', 52],
    ['all-time', 53, 'month', 13],
  ])(
    'charts %s of %i weeks by %s',
    async (range, weekCount, expectedInterval, expectedBarCount) => {
      const { chart, latestAverage } = await loadTrend(
        await createRisingContext(weekCount),
        TODAY,
        range,
      );

      expect(chart.interval).toBe(expectedInterval);
      expect(chart.bars).toHaveLength(expectedBarCount);
      expect(latestAverage).toMatchObject({ meanMetH: weekCount - 2.5, weekCount: 4 });
    },
  );

  it('averages a month over its averaged weeks, assigned by their fourth day', async () => {
    const context = await createRisingContext(60);
    await setWeekBreak(context, '2026-12-28', 'hospital');

    const { chart } = await loadTrend(context, TODAY, 'all-time');

    expect(chart.bars.slice(-2)).toMatchObject([
      { date: '2026-11-30', label: 'Dec 2026', totalMetH: (55 + 56 + 57 + 58) / 4, hasBreak: true },
      { label: 'Jan 2027', totalMetH: null },
    ]);
  });

  it('takes the latest average from before the range when the range has none', async () => {
    const context = await createRisingContext(20);
    await context.storage.write((orm) =>
      upsertImportGap(orm, { startDate: '2026-10-05', endDate: null }),
    );

    const { chart, latestAverage } = await loadTrend(context, TODAY, '3-months');

    expect(chart.bars).toHaveLength(13);
    expect(latestAverage).toEqual({
      meanMetH: 4.5,
      weekCount: 4,
      firstWeekStartDate: '2026-09-07',
      lastWeekStartDate: '2026-09-28',
    });
  });

  it('draws the target that each week had, and speaks the totals, target and breaks', async () => {
    const context = await createRisingContext(5);
    for (const [date, targetMetH] of [
      ['2026-12-15', 6],
      [TODAY, 22],
    ]) {
      context.services.clock.currentTime = `${date}T12:00:00Z`;
      await setWeeklyTarget(context, targetMetH);
    }
    await setWeekBreak(context, '2026-12-28', 'away');

    const { chart } = await loadTrend(context, TODAY, 'all-time');

    const labels = chart.bars.map(({ label }) => label);
    expect(chart.scaleMetH).toBe(27);
    expect(listTargetSegments(chart)).toEqual([
      { valueMetH: 6, startIndex: 1, endIndex: 4 },
      { valueMetH: 22, startIndex: 4, endIndex: 5 },
    ]);
    expect(describeChart(chart)).toBe(
      `MET-hours by week, ${labels[0]} to ${labels[4]}. First: 1.0, ${labels[0]}. Highest: 3.0, ${labels[2]}. Latest: 3.0, ${labels[2]}. Target: 22. Breaks: ${labels[3]}.`,
    );
  });
});

describe('loadMonthsChart', () => {
  it('is part of a report only when an averaged week precedes the period', async () => {
    const context = await createRisingContext(10);
    const monthsChart = await loadMonthsChart(context, TODAY);

    expect(monthsChart.bars).toMatchObject([
      { label: 'Nov 2026', totalMetH: 2.5 },
      { label: 'Dec 2026', totalMetH: 7 },
    ]);
    expect(await buildStoredReport(context, { weekCount: 9, monthsChart })).toMatchObject({
      hasOlderWeeks: true,
      monthsChart,
    });
    expect(await buildStoredReport(context, { weekCount: 10, monthsChart })).toMatchObject({
      hasOlderWeeks: false,
      monthsChart: null,
    });
  });
});
