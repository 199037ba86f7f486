import { expectAccessibleScreen } from './support/accessibility';
import { DEFAULT_TIME } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { createSampleRecord } from '../dev/scenarios/sampleData';

const getWeekRows = (app) => app.getButton(/MET-hours, .* zone/);
const listRowLabels = (app) =>
  getWeekRows(app).evaluateAll((rows) => rows.map((row) => row.ariaLabel));

/** Scrolls to the end of the loaded rows, as often as it takes to render `text`. */
function scrollUntilRendered(page, text) {
  return page.waitForFunction((expectedText) => {
    const list = document.querySelector('[data-testid="history-list"]');
    if (list?.textContent.includes(expectedText)) return true;
    if (list) list.scrollTop = list.scrollHeight;
    return false;
  }, text);
}

test(
  'shows the empty state, then every week since the first workout',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp('empty', '2026-12-20T08:00:00Z');
    await app.controls.setCurrentTime(DEFAULT_TIME);
    await app.openTab('History');
    await expect(app.getScreen()).toContainText('No weeks yet');
    await expectAccessibleScreen(app);

    await app.controls.addWorkouts([
      ...[10, 11, 12, 13, 14, 15].map((hour) => ({
        start: `2026-12-29T${hour}:00:00+00:00`,
        durationMin: 57,
      })),
      { start: '2025-12-30T09:00:00+00:00' },
      { start: '2027-03-02T09:00:00+00:00' },
      { start: '2026-12-20T09:00:00+00:00', activityType: 'cycling', durationMin: 120 },
      { start: '2026-12-20T09:10:00+00:00', activityType: 'cycling', durationMin: 120 },
    ]);
    await scrollUntilRendered(page, '29 Dec – 4 Jan 2026');

    await expect
      .poll(() => listRowLabels(app))
      .toEqual([
        '1 – 7 Mar, 1.8 MET-hours, Baseline zone, 1 workout, After today · Not averaged',
        '4 – 10 Jan, 0.0 MET-hours, Baseline zone, In progress',
        '28 Dec – 3 Jan, just under 20.0 MET-hours, Active zone, 6 workouts',
        '21 – 27 Dec 2026, 0.0 MET-hours, Baseline zone, No workouts',
        '14 – 20 Dec 2026, 28.0 MET-hours, Peak Resilience zone, 2 workouts, Overlap, Partly tracked · Not averaged',
        '29 Dec – 4 Jan 2026, 1.8 MET-hours, Baseline zone, 1 workout, Partly tracked · Not averaged',
      ]);
    await expect(getWeekRows(app).nth(2)).toContainText('just under');
    await expect(app.getScreen()).toContainText('Not tracked: 49 weeks');
    await expect(page.getByTestId('history-trend')).toContainText('Latest 2-week average10.0');
    await expectAccessibleScreen(app);

    await getWeekRows(app).first().click();
    await expect(page.getByTestId('week-total')).toHaveText('1.8');
    await app.getButton('Back').click();
    await app.getButton(/^14 – 20 Dec/).click();
    await expect(page.getByTestId('week-total')).toHaveText('28.0');
    await expect(page.getByTestId('week-zone')).toHaveText('Peak Resilience');
    await expect(page.getByTestId('week-hint')).toHaveCount(0);
    await expectAccessibleScreen(app);
  },
);

test('starts a new row when the week changes', async ({ app }) => {
  await app.launchApp('four-weeks');
  await app.openTab('History');
  await expect(getWeekRows(app)).toHaveCount(4);

  await app.controls.setCurrentTime('2027-01-11T00:01:00Z');

  await expect(getWeekRows(app)).toHaveCount(5);
  await expect(app.getButton(/In progress$/)).toContainText('11 – 17 Jan');
});

test('scrolls to the first week of ten years and returns to it after an edit', async ({
  app,
  page,
}) => {
  await app.launchApp('large');
  await app.openTab('History');
  await scrollUntilRendered(page, '2 – 8 Jan 2017');
  const firstWeek = app.getButton(/^2 – 8 Jan 2017/);
  await firstWeek.scrollIntoViewIfNeeded();
  await expect(firstWeek).toHaveAccessibleName(/ 3\.2 MET-hours/);
  await expect(getWeekRows(app).last()).toContainText('2 – 8 Jan 2017');
  expect(await getWeekRows(app).count()).toBeLessThan(60);

  await firstWeek.click();
  await expect(page.getByTestId('week-total')).toHaveText('3.2');
  // A tap directly after scrolling delivers the last scroll event to the hidden list.
  await page.getByTestId('history-list').dispatchEvent('scroll');
  await app.controls.addWorkouts([{ start: '2017-01-03T09:00:00+00:00', durationMin: 60 }]);
  await expect(page.getByTestId('week-total')).toHaveText('6.7');
  await app.getButton('Back').click();

  await expect(firstWeek).toHaveAccessibleName(/ 6\.7 MET-hours/);
  await expect(firstWeek).toBeInViewport();
});

test('scrolls past months of missing watch data, whose rows are shorter', async ({ app, page }) => {
  await app.launchApp('empty', '2026-08-04T12:00:00Z');
  await app.controls.addHealthRecords([
    createSampleRecord({ endTime: '2026-08-04T10:00:00Z', durationMin: 30 }),
  ]);
  await app.controls.setHealthAccess('denied');
  await app.controls.setCurrentTime(DEFAULT_TIME);
  await app.openTab('History');

  await scrollUntilRendered(page, '3 – 9 Aug 2026');

  await expect(app.getButton(/^3 – 9 Aug 2026, 1\.8 MET-hours/)).toBeVisible();
});

test('shows a change that was made while its week was scrolled out of view', async ({
  app,
  page,
}) => {
  await app.launchApp('empty', '2025-12-01T08:00:00Z');
  await app.controls.setCurrentTime(DEFAULT_TIME);
  await app.controls.addWorkouts([{ start: '2025-12-02T09:00:00+00:00' }]);
  await app.openTab('History');
  await scrollUntilRendered(page, '1 – 7 Dec 2025');

  await app.controls.addWorkouts([{ start: '2026-12-29T09:00:00+00:00', durationMin: 60 }]);
  // Pressing the selected tab scrolls its list to the top.
  await app.openTab('History');

  await expect(app.getButton(/^28 Dec – 3 Jan, 3\.5 MET-hours/)).toBeInViewport();
});
