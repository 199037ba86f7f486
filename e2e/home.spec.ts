import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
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
    await expect(
      page.getByRole('img', { name: 'Monday 3.5, Tuesday 7.0, Wednesday 0.0, Thursday 8.0' }),
    ).toBeVisible();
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

test('moves to the new week at midnight', async ({ app }) => {
  await app.launchApp();
  await app.controls.addWorkouts(WEEK_OF_18_5);
  await app.expectHomeWeek('18.5', 'Active');

  await app.controls.setCurrentTime('2027-01-10T23:59:58Z');

  await app.expectHomeWeek('0.0', 'Baseline');
  await expect(app.getScreen()).toContainText('11 – 17 Jan');
  await expect(app.getScreen()).toContainText('Last week 18.5');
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
    /Baseline3 workouts.*5\.1/,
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
