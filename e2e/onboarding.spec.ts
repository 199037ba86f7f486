import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  advanceToStep,
  expectStep,
  openHealthAccessStep,
  openProfileStep,
} from './support/onboarding';
import { createSampleRecord } from '../dev/scenarios/sampleData';

/** 7.0 MET and 3.5 MET-hours at 70 kg. */
const RIDE_RECORD = createSampleRecord({
  endTime: '2027-01-05T10:00:00Z',
  durationMin: 30,
  activityType: 'cycling',
  totalEnergyBurned: 245,
});

function getNotificationAccess(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('briskweek-preview-device')).notificationAccess,
  );
}

/** Resolves to the scroll offset of the visible screen when its next scroll ends. */
function waitForScrollEnd(app) {
  return app
    .getScreen()
    .getByTestId('screen-content')
    .evaluate(
      (viewport) =>
        new Promise((resolve) =>
          viewport.addEventListener('scrollend', () => resolve(viewport.scrollTop)),
        ),
    );
}

async function openReplay(app) {
  await app.openTab('Settings');
  await app.getButton(/^Repeat the introduction/).click();
  await expectStep(app, 1);
}

test(
  'every step is accessible, and a weight and a birth year are enough',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp(null);
    await expect(app.getScreen()).toContainText('28%');
    await expectAccessibleScreen(app);

    await advanceToStep(app, 2);
    await expect(page.getByTestId('sample-total')).toHaveText('0.0');
    await app.getButton('Play a sample week').click();
    await expect(page.getByTestId('sample-total')).toHaveText('21.3');
    await expect(page.getByTestId('sample-bar').last()).toHaveCSS(
      'transform',
      'matrix(1, 0, 0, 1, 0, 0)',
    );
    const [baseline, active, shield] = ['rgb(87, 97, 109)', 'rgb(31, 99, 181)', 'rgb(13, 112, 86)'];
    expect(
      await page
        .getByTestId('sample-bar')
        .evaluateAll((bars) => bars.map((bar) => getComputedStyle(bar).backgroundColor)),
    ).toEqual([baseline, baseline, active, active, shield]);
    await expectAccessibleScreen(app);

    await advanceToStep(app, 3);
    await expect(app.getScreen()).toContainText('Nothing leaves this phone unless you send it');
    await expectAccessibleScreen(app);

    await advanceToStep(app, 4);
    await app.getButton('Next').click();
    await expect(page.getByRole('alert')).toHaveText('Tick the box to continue.');
    await expectAccessibleScreen(app);
    await app.getScreen().getByRole('checkbox').check();

    await advanceToStep(app, 5);
    await app.getField('Weight').fill('70');
    await app.getField('Birth year').fill('1960');
    await expectAccessibleScreen(app);

    await advanceToStep(app, 6);
    await expectAccessibleScreen(app);
    await app.getButton('Skip for now').click();

    await app.expectHomeWeek('0.0', 'Baseline');
    expect(await getNotificationAccess(page)).toBe('undetermined');
    await app.restartApp();
    await app.openTab('Settings');
    await expect(app.getScreen()).toContainText('A resting heart rate of 70 is assumed.');
    await expect(app.getScreen()).toContainText('153 (from age)');
    await app.controls.setCurrentTime('2028-01-07T12:00:00Z');
    await expect(app.getScreen()).toContainText('152 (from age)');
  },
);

test('a small phone shows the caveat, the playing gauge and the whole disclaimer', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchApp(null);
  for (const text of [/^Welcome/, /^37%/, /They cannot predict yours/]) {
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
  }

  await advanceToStep(app, 2);
  const scrollEnd = waitForScrollEnd(app);
  await app.getButton('Play a sample week').click();
  expect(await page.getByTestId('sample-total').textContent()).toBe('21.3');
  await scrollEnd;
  await expect(page.getByTestId('sample-bar').last()).toBeInViewport();
  await expect(page.getByRole('img', { name: /^Weekly gauge/ })).toBeInViewport({ ratio: 1 });

  for (const stepNumber of [3, 4]) await advanceToStep(app, stepNumber);
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(app.getScreen().getByRole('checkbox')).toBeInViewport({ ratio: 1 });
});

test('at large text, Next pages through every warning before it asks for the tick', async ({
  app,
  page,
}) => {
  await app.launchApp(null);
  for (const stepNumber of [2, 3, 4]) await advanceToStep(app, stepNumber);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.controls.setFontScale(2);
  const checkbox = app.getScreen().getByRole('checkbox');
  await expect(checkbox).not.toBeInViewport();
  const viewport = app.getScreen().getByTestId('screen-content');
  const { clientHeight, scrollHeight } = await viewport.evaluate(
    ({ clientHeight, scrollHeight }) => ({ clientHeight, scrollHeight }),
  );

  for (let offset = 0; offset + clientHeight < scrollHeight - 24;) {
    const [nextOffset] = await Promise.all([waitForScrollEnd(app), app.getButton('Next').click()]);
    // One line of body text is 48 pt high.
    expect(nextOffset - offset).toBeLessThanOrEqual(clientHeight - 48);
    await expect(page.getByRole('alert')).toHaveCount(0);
    offset = nextOffset;
  }

  await app.getButton('Next').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(checkbox).toBeInViewport();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a weight is in pounds and the week starts on Sunday', async ({ app }) => {
    await app.launchApp(null);
    await openProfileStep(app);
    await app.getField('Weight').fill('165');

    await expect(app.getScreen()).toContainText('165 lb is 74.8 kg');
    await expect(app.getChip('Sunday')).toBeChecked();
  });
});

test('errors appear on leaving a field, and Next focuses the first invalid one', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp(null);
  await openProfileStep(app);
  await app.getField('Birth year').fill('60');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.getField('Maximum heart rate').fill('65');
  await expect(page.getByRole('alert')).toHaveText([/birth year between 1907 and 2009/]);

  await app.getButton('Next').click();

  await expect(page.getByRole('alert')).toHaveText([
    /weight between 25 and 300 kg/,
    /birth year/,
    /above your assumed resting rate of 70/,
  ]);
  await expect(app.getField('Weight')).toBeFocused();
  await expect(page.getByRole('alert').first()).toBeInViewport();
});

test('Back keeps the acceptance and a weight typed before its unit', async ({ app }) => {
  await app.launchApp(null);
  await openProfileStep(app);
  await app.getField('Weight').fill('165');
  await expect(app.getScreen()).toContainText('165 kg is 363.8 lb');
  await app.getChip('lb').click();
  await expect(app.getScreen()).toContainText('The number you typed now means 165 lb.');
  await app.getChip('Sunday').click();

  for (const stepNumber of [4, 3]) {
    await app.getButton('Back').click();
    await expectStep(app, stepNumber);
  }
  for (const stepNumber of [4, 5]) await advanceToStep(app, stepNumber);

  await expect(app.getField('Weight')).toHaveValue('165');
  await expect(app.getScreen()).toContainText('165 lb is 74.8 kg');
  await expect(app.getChip('Sunday')).toBeChecked();
});

test('a restart on the last step keeps the profile, and a denial still leads to Home', async ({
  app,
  page,
}) => {
  await app.launchApp(null);
  await openHealthAccessStep(app, '81,5');
  await app.restartApp();
  await openProfileStep(app);
  await expect(app.getField('Weight')).toHaveValue('81.5');
  await advanceToStep(app, 6);

  await app.controls.setHealthAccess('denied');
  await app.getButton('Connect').click();

  await app.expectHomeWeek('0.0', 'Baseline');
  await expect(app.getButton('Open settings')).toBeVisible();
  expect(await getNotificationAccess(page)).toBe('undetermined');
});

test('an unavailable health store is explained and can be skipped', async ({ app, page }) => {
  await app.launchApp(null);
  await app.controls.setHealthAvailability('unavailable');
  await openHealthAccessStep(app);
  await app.getButton('Connect').click();
  await expect(page.getByRole('alert')).toContainText('not available on this phone');

  await app.getButton('Skip for now').click();

  await app.expectHomeWeek('0.0', 'Baseline');
});

test('connecting imports with the typed weight, and a re-run can correct it', async ({
  app,
  page,
}) => {
  await app.launchApp(null);
  await app.controls.addHealthRecords([RIDE_RECORD]);
  await openHealthAccessStep(app, '140');
  expect(await getNotificationAccess(page)).toBe('undetermined');
  await app.getButton('Connect').click();
  await app.expectHomeWeek('1.8', 'Baseline');
  expect(await getNotificationAccess(page)).toBe('granted');

  await openReplay(app);
  await openProfileStep(app);
  await expect(app.getField('Weight')).toHaveValue('140');
  await expect(app.getField('Resting heart rate')).toHaveValue('');
  await app.getField('Weight').fill('70');
  await app.getChip('Sunday').click();
  await app.getButton('Next').click();
  await expect(page.getByRole('dialog')).toContainText('Every week will start on Sunday');
  await app.getChip(/^The old weight was wrong/).click();
  await app.getButton('Confirm and save').click();
  await app.getButton('Finish').click();

  await app.openTab('Home');
  await app.expectHomeWeek('3.5', 'Baseline');
});

test('a re-run can be closed without changing the profile or the workouts', async ({ app }) => {
  await app.launchApp();
  await app.controls.addWorkouts([{ start: '2027-01-05T09:00:00+00:00', durationMin: 60 }]);
  await openReplay(app);
  await advanceToStep(app, 2);
  await app.getButton('Close').click();

  await openReplay(app);
  await openProfileStep(app);
  await app.getField('Weight').fill('90');
  await app.getButton('Close').click();
  await app.getButton('Discard changes').click();

  await expect(app.getButton('Edit profile')).toBeVisible();
  await expect(app.getScreen()).toContainText('70 kg');
  await app.openTab('Home');
  await app.expectHomeWeek('3.5', 'Baseline');
});
