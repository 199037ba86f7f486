import { expectAccessibleScreen, forEachDisplayMode } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createSampleRecord } from '../dev/scenarios/sampleData';
import watchFixture from '../test/fixtures/health-records.json';

const WEEK_OF_18_5 = [
  { start: '2027-01-04T09:00:00+00:00', activityType: 'walking', durationMin: 60 },
  { start: '2027-01-05T17:05:00+00:00', activityType: 'cycling', durationMin: 60 },
  { start: '2027-01-07T07:40:00+00:00', activityType: 'swimming', durationMin: 80 },
];

test(
  'shows the total, the next walk, the gap and the days of the current week',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.controls.addWorkouts([
      ...WEEK_OF_18_5,
      { start: '2027-01-03T23:50:00+00:00', durationMin: 120 },
    ]);

    await app.expectHomeWeek('18.5', 'Active');
    await expect(page.getByTestId('home-hint')).toHaveText(
      'One more 30-minute walk makes 20.3 and reaches Shield.',
    );
    await expect(app.getScreen()).toContainText(
      'Shield is 1.5 MET-hours away, or 26 minutes of walking.',
    );
    await expect(app.getScreen()).toContainText('4 – 10 Jan');
    await expect(app.getScreen()).toContainText('Last week 7.0');
    await expect(page.getByRole('group', { name: 'MET-hours by day' })).toMatchAriaSnapshot(`
      - button "Monday 3.5 MET-hours. Add a workout"
      - button "Tuesday 7.0 MET-hours. Add a workout"
      - button "Wednesday 0.0 MET-hours. Add a workout"
      - button "Today 8.0 MET-hours. Add a workout"
      - img "Friday 0.0 MET-hours"
    `);
    await expect(app.getButton(/MET-hours, By hand$/)).toHaveText([
      /Swimming/,
      /Cycling/,
      /Walking/,
    ]);
    await expectAccessibleScreen(app);
  },
);

test('says "just under" for a total that rounds up to a threshold', async ({ app, page }) => {
  await app.launchApp();
  await app.controls.addWorkouts(
    [10, 11, 12, 13, 14, 15].map((hour) => ({
      start: `2027-01-05T${hour}:00:00+00:00`,
      durationMin: 57,
    })),
  );

  await app.expectHomeWeek('20.0', 'Active');
  await expect(
    page.getByRole('img', { name: 'just under 20.0 MET-hours, Active zone' }),
  ).toContainText('just under');
  await expect(app.getScreen()).toContainText(
    'less than 0.1 MET-hours away, or 1 minute of walking',
  );
});

test('marks both overlapping workouts and counts both', async ({ app }) => {
  await app.launchApp();
  await app.controls.addWorkouts(
    ['09:00', '09:10', '11:00'].map((time) => ({ start: `2027-01-05T${time}:00+00:00` })),
  );

  await app.expectHomeWeek('5.3', 'Baseline');
  await expect(app.getScreen().getByText('Overlap')).toHaveCount(2);
});

test('keeps the row of a duplicate, marked as not counted, and names both apps', async ({
  app,
}) => {
  await app.launchApp();
  const endTime = '2027-01-05T10:00:00Z';
  await app.controls.addHealthRecords([
    createSampleRecord({ endTime, durationMin: 60 }),
    createSampleRecord({
      endTime,
      durationMin: 50,
      sourceId: 'example.map',
      sourceName: 'Map app',
    }),
  ]);

  await app.expectHomeWeek('3.5', 'Baseline');
  await expect(app.getButton(/3.5 MET-hours, Watch, Sample watch, Overlap$/)).toContainText(
    'Sample watch',
  );
  await expect(app.getButton(/Map app, Overlap, Not counted$/)).toContainText(
    /Map app.*Not counted/,
  );
});

test('reaches the oldest row of a long week, also after leaving Home', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Settings');
  await app.controls.addWorkouts(
    Array.from({ length: 36 }, (_, index) => ({
      start: `2027-01-0${4 + (index % 3)}T${10 + Math.floor(index / 3)}:00:00+00:00`,
    })),
  );
  await app.openTab('Home');
  const oldestRow = app.getButton(/^Walking, Mon 10:00/);

  await oldestRow.click();
  await app.getButton('Back').click();

  await expect(oldestRow).toBeInViewport();
});

test('opens the editor on the day of a tapped bar', async ({ app, page }) => {
  await app.launchApp();

  await app.getButton(/^Tuesday 0.0/).click();
  await page.getByTestId('editor-save').click();

  await expect(app.getButton(/^Tuesday 1.8/)).toBeVisible();
  await expect(app.getScreen()).not.toContainText('Last week');
});

test('offers to add a workout only on dates of the last five years', async ({ app, page }) => {
  await app.launchApp();
  await app.controls.addWorkouts(
    ['2021-12-28', '2022-01-04'].map((date) => ({ start: `${date}T09:00:00+00:00` })),
  );
  await app.openTab('History');

  await app.getButton(/^3 – 9 Jan 2022/).click();
  await expect(app.getButton(/Add/)).toHaveText([/Add workout/, 'Fri', 'Sat', 'Sun']);
  await app.getButton('Back').click();

  await app.getButton(/^27 Dec.* 2 Jan 2022/).click();
  await expect(page.getByTestId('week-total')).toHaveText('1.8');
  await expect(app.getButton(/Add/)).toHaveCount(0);
  await expect(app.getScreen()).not.toContainText('Tap a day');
});

test(
  'collapses several notices below Add, and keeps the access banner in the viewport',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp('four-weeks');
    await app.controls.updateSettings({ notify: false });
    const addButton = page.getByTestId('home-add');
    const initialBox = await addButton.boundingBox();

    await app.controls.addHealthRecords([
      createSampleRecord({ endTime: '2027-01-05T20:00:00Z', durationMin: 700 }),
    ]);
    await expect(app.getButton('1 workout to check')).toBeVisible();
    await app.controls.setWeekBreak('2026-12-28', 'unwell');

    const toggle = page.getByTestId('home-notices-toggle');
    await expect(toggle).toContainText('2 things to look at');
    await expect(toggle).toBeInViewport();
    await expect(app.getButton('1 workout to check')).toBeHidden();
    expect(await addButton.boundingBox()).toEqual(initialBox);
    await forEachDisplayMode(app, () => expect(addButton).toBeInViewport({ ratio: 1 }));

    await app.controls.setHealthAccess('denied');
    await expect(app.getButton('Open settings')).toBeInViewport({ ratio: 1 });
    await expect(addButton).toBeInViewport({ ratio: 1 });
    await expect(toggle).toBeInViewport();
    await forEachDisplayMode(app, () =>
      expect(app.getScreen().getByText('Briskweek is not allowed')).toBeInViewport({ ratio: 1 }),
    );

    await toggle.click();
    await expect(app.getButton('1 workout to check')).toBeVisible();
    await expectAccessibleScreen(app);
  },
);

test(
  'displays a past empty week and a week after today',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp('empty', '2026-12-21T12:00:00Z');
    await app.controls.setCurrentTime('2027-01-07T12:00:00Z');
    await app.controls.addWorkouts([
      { start: '2026-12-21T09:00:00+00:00' },
      { start: '2027-01-19T09:00:00+00:00' },
    ]);
    await app.openTab('History');

    await app.getButton(/^28 Dec – 3 Jan/).click();
    await expect(app.getScreen()).toContainText('No workouts were logged that week');
    await app.getButton('Back').click();

    await app.getButton(/^18 – 24 Jan/).click();
    await expect(page.getByTestId('week-total')).toHaveText('1.8');
    await expect(app.getScreen()).toContainText('This week is after today’s date');
    await expect(app.getButton(/Add|break/)).toHaveCount(0);
    await expect(app.getButton(/^Walking, Tue/)).toBeVisible();
    await expectAccessibleScreen(app);
  },
);

test('moves to the new week at midnight', async ({ app }) => {
  await app.launchApp();
  await app.controls.addWorkouts(WEEK_OF_18_5);
  await app.expectHomeWeek('18.5', 'Active');

  const renderedTexts = await app.getScreen().evaluateHandle((screen) => {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(screen.textContent));
    observer.observe(screen, { subtree: true, childList: true });
    return texts;
  });

  await app.controls.setCurrentTime('2027-01-10T23:59:58Z');

  await app.expectHomeWeek('0.0', 'Baseline');
  // Only the current week has the hint, so no frame displayed the ended week as a past one.
  for (const text of await renderedTexts.jsonValue()) expect(text).toContain('One more');
  await expect(app.getScreen()).toContainText('11 – 17 Jan');
  await expect(app.getScreen()).toContainText('Last week: 3 workouts, 200 minutes, 18.5 MET-hours');
  await expect(app.getScreen().getByText('Last week')).toHaveCount(1);
});

test('keeps imported watch records through a repeated import and a restart', async ({ app }) => {
  await app.launchApp('watch-records', watchFixture.now);
  await app.expectHomeWeek('10.3', 'Active');

  await app.controls.addHealthRecords(watchFixture.healthRecords.map(({ record }) => record));
  await app.restartApp();

  await app.expectHomeWeek('10.3', 'Active');
  await expect(app.getScreen()).toContainText('Last week 5.1');
  await expect(app.getButton(/MET-hours, Watch$/)).toHaveCount(2);
  await app.openTab('History');
  await expect(app.getButton(/MET-hours, \w+ zone/)).toHaveText([
    /Active.*10\.3/,
    /Baseline2 workouts.*5\.1/,
    /Shield4 workouts20\.2/,
  ]);
});

/** Returns the number of distinct marker positions drawn while the total rises to 18.5. */
async function countMarkerPositions(app) {
  await app.launchApp();
  await app.controls.addWorkouts([WEEK_OF_18_5[0]]);
  await app.expectHomeWeek('3.5', 'Baseline');
  const [positionCount] = await Promise.all([
    app.page.getByRole('img', { name: 'Weekly gauge' }).evaluate(async (gauge) => {
      const paths = new Set();
      const getMarker = () => [...gauge.querySelectorAll('path')].at(-1);
      // 18.5 is just beyond the middle of the scale.
      while (getMarker().getBBox().x < gauge.querySelector('svg').clientWidth / 2) {
        paths.add(getMarker().getAttribute('d'));
        await new Promise(requestAnimationFrame);
      }
      return paths.size;
    }),
    app.controls.addWorkouts(WEEK_OF_18_5.slice(1)),
  ]);
  return positionCount;
}

test('animates the gauge to a new total', async ({ app }) => {
  expect(await countMarkerPositions(app)).toBeGreaterThan(2);
});

test('moves the gauge without intermediate frames under reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await countMarkerPositions(app)).toBeLessThanOrEqual(2);
});
