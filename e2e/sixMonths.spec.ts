import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { readReportPdf, shareReport } from './support/reportPdf';

// Expected figures use integer arithmetic and no module of the app.

/** Minutes of walking in 26 completed weeks from Monday 6 July 2026, and in the current week. */
const WEEKLY_MINUTES = [
  50, 60, 66, 76, 100, 120, 140, 130, 150, 160, 170, 180, 190, 200, 204, 210, 220, 20, 0, 90, 150,
  206, 236, 244, 250, 258, 80,
];
const WEEK_INDEXES = [...WEEKLY_MINUTES.keys()];
const HOSPITAL_INDEXES = [17, 18];
const TARGETS_BY_INDEX = { 4: 8, 14: 12 };

const getDate = (weekIndex, dayIndex = 0) =>
  new Date(Date.UTC(2026, 6, 6 + 7 * weekIndex + dayIndex)).toISOString().slice(0, 10);
const sumMinutes = (indexes) => indexes.reduce((sum, index) => sum + WEEKLY_MINUTES[index], 0);
/** Walking is 3.5 MET. Returns tenths of a MET-hour, rounded half up. */
const getMeanTenths = (indexes) =>
  Math.floor((sumMinutes(indexes) * 35 + 30 * indexes.length) / (60 * indexes.length));
const formatTenths = (tenths) => (tenths / 10).toFixed(1);
const formatMean = (indexes) => formatTenths(getMeanTenths(indexes));
const formatChange = (indexes) =>
  formatTenths(getMeanTenths(indexes) - getMeanTenths([0, 1, 2, 3]));
const isAtLeast = (index, metHours) => WEEKLY_MINUTES[index] * 35 >= metHours * 600;
const getZone = (index) => (isAtLeast(index, 9) ? 'Active' : 'Baseline');
const getTarget = (index) => TARGETS_BY_INDEX[index] ?? (index > 0 ? getTarget(index - 1) : null);
const isOnTarget = (index) => getTarget(index) !== null && isAtLeast(index, getTarget(index));

/** Moves to the Thursday of week `index`, records the week in two walks, and checks Home. */
async function recordWeek(app, index) {
  await app.controls.setCurrentTime(`${getDate(index, 3)}T18:00:00Z`);
  if (index === 4) {
    await app.getButton('Set a weekly target').click();
    await app.getButton(`Use ${formatMean([0, 1, 2, 3])} as my starting level`).click();
    await app.getButton('Back').click();
  }
  if (index in TARGETS_BY_INDEX) await app.controls.setWeeklyTarget(TARGETS_BY_INDEX[index]);
  if (HOSPITAL_INDEXES.includes(index)) await app.controls.setWeekBreak(getDate(index), 'hospital');
  const durationMin = WEEKLY_MINUTES[index] / 2;
  await app.controls.addWorkouts(
    (durationMin ? [0, 2] : []).map((dayIndex) => ({
      start: `${getDate(index, dayIndex)}T09:00:00+00:00`,
      durationMin,
    })),
  );

  await app.expectHomeWeek(formatMean([index]), getZone(index));
  await expect(app.getScreen().getByText('Target reached')).toHaveCount(Number(isOnTarget(index)));
}

test(
  'six months give the same figures on Home, in History and in the PDF',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp('empty', `${getDate(0)}T08:00:00Z`);
    for (const index of WEEK_INDEXES) await recordWeek(app, index);
    const completedIndexes = WEEK_INDEXES.slice(-12, -1);
    const averagedIndexes = completedIndexes.filter((index) => !HOSPITAL_INDEXES.includes(index));
    const latestIndexes = averagedIndexes.slice(-4);

    await app.openTab('History');
    const trend = page.getByTestId('history-trend');
    await expect(trend).toContainText(
      `Latest 4-week average${formatMean(latestIndexes)} MET-hours`,
    );
    await expect(trend).toContainText(
      `${formatChange(latestIndexes)} more than your starting level of 3.7`,
    );
    for (const [rowIndex, index] of completedIndexes.toReversed().entries()) {
      const row = app.getButton(/MET-hours, .* zone/).nth(rowIndex + 1);
      await row.evaluate((element) => element.scrollIntoView());
      const label = await row.getAttribute('aria-label');
      expect(label).toContain(`, ${formatMean([index])} MET-hours, ${getZone(index)} zone`);
      expect(label.includes('Target reached')).toBe(isOnTarget(index));
      expect(label.includes('In hospital')).toBe(HOSPITAL_INDEXES.includes(index));
    }
    await app.getChip('All time').click();
    await expect(trend.getByRole('img', { name: 'MET-hours by week' })).toHaveAccessibleName(
      new RegExp(
        `First: ${formatMean([0])}, 6 Jul 2026.* Latest: ${formatMean([25])}, 28 Dec 2026. Target: 12. Breaks: 2 Nov 2026, 9 Nov 2026.`,
      ),
    );
    await expectAccessibleScreen(app);

    await app.openTab('Reports');
    await app.getChip('12 weeks').click();
    await page.getByRole('switch', { name: 'Include monthly averages', checked: false }).click();
    await shareReport(app);
    await expectAccessibleScreen(app);

    const { text, pageCount } = await readReportPdf(app);
    const monthlyMeans = ['07', '08', '09', '10', '11', '12'].map((month) =>
      formatMean(
        WEEK_INDEXES.filter(
          (index) =>
            getDate(index, 3).startsWith(`2026-${month}`) && !HOSPITAL_INDEXES.includes(index),
        ),
      ),
    );
    expect(pageCount).toBe(1);
    for (const expected of [
      `Average of 9 completed weeks ${formatMean(averagedIndexes)} MET-hours a week`,
      `With 2 break weeks included: ${formatMean(completedIndexes)}`,
      `Change from starting level +${formatChange(averagedIndexes)}`,
      `Latest 4 weeks: ${formatMean(latestIndexes)} (+${formatChange(latestIndexes)})`,
      `Weeks on target ${averagedIndexes.filter(isOnTarget).length} of 9`,
      `Walking ${sumMinutes(WEEK_INDEXES.slice(-12))} min Active days: 2 a week`,
      'Logged by hand: 100%',
      `${monthlyMeans.join(' ')} Jul 2026 Aug 2026`,
      'Nov 2026 Dec 2026',
      '2 – 8 Nov In hospital',
      ...completedIndexes.map(
        (index) =>
          ` ${WEEKLY_MINUTES[index]} ${formatMean([index])} ${getZone(index)} 12${isOnTarget(index) ? ' ✓' : ''}`,
      ),
    ]) {
      expect(text).toContain(expected);
    }
  },
);
