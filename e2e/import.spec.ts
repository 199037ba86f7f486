import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { advanceToStep, openHealthAccessStep, openProfileStep } from './support/onboarding';
import { createSampleRecord } from '../dev/scenarios/sampleData';

const createWalk = (fields = {}) =>
  createSampleRecord({ endTime: '2027-01-07T10:00:00Z', durationMin: 60, ...fields });
const getNotifications = (page) =>
  page.getByRole('region', { name: 'System notifications' }).getByRole('article');

test(
  'connects from the empty state, displays progress and sends one summary',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.controls.updateSettings({ healthImport: false });
    await app.controls.addHealthRecords(
      Array.from({ length: 40 }, (_, index) =>
        createWalk({ endTime: new Date(Date.UTC(2027, 0, 7 - index, 10)).toISOString() }),
      ),
    );
    await app.controls.setHealthAvailability('update-required');
    await app.getButton('Connect your watch').click();
    await expect(page.getByRole('alert')).toContainText('Install or update Health Connect');
    await expect(page.getByRole('alert')).toBeInViewport();
    await expect(app.getButton('Open Play Store')).toBeVisible();

    await app.controls.setHealthAvailability('available');
    await app.controls.setHealthQueryMode('paused');
    await app.getButton('Connect your watch').click();
    const progress = page.getByRole('progressbar', { name: 'Reading your workouts' });
    await expect(progress).toContainText('20 of 40');
    await expect(progress).toBeInViewport();
    await app.expectHomeWeek('0.0', 'Baseline');
    await expectAccessibleScreen(app);

    await app.controls.setHealthQueryMode('normal');
    await app.expectHomeWeek('14.0', 'Active');
    await expect(progress).toBeHidden();
    await expect(getNotifications(page)).toHaveText([/^40 workouts imported This week: 14.0 /]);

    await app.openTab('History');
    await app.getButton(/^40 workouts imported/).click();
    await app.expectHomeWeek('14.0', 'Active');
  },
);

test(
  'offers the system settings while access is denied, and imports on return',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.controls.setHealthAccess('denied');
    await app.restartApp();
    await expect(app.getScreen()).toContainText('Briskweek is not allowed to read your workouts');
    await app.controls.addHealthRecords([createWalk()]);
    await expect(page.getByTestId('home-add')).toBeInViewport();
    await expectAccessibleScreen(app);

    await app.getButton('Open settings').click();
    await page.getByRole('dialog', { name: 'System settings' }).getByRole('checkbox').check();
    await app.getButton('Return to Briskweek').click();

    await app.expectHomeWeek('3.5', 'Baseline');
    await expect(app.getButton('Open settings')).toBeHidden();
  },
);

test('offers the Play Store while Health Connect is missing, and turns import off', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.controls.setHealthAvailability('update-required');
  await app.controls.enterForeground();
  await expect(app.getButton('Open Play Store')).toBeInViewport();
  await expect(page.getByTestId('home-add')).toBeInViewport({ ratio: 1 });

  await app.getButton('Turn off import').click();

  await expect(app.getButton('Connect your watch')).toBeVisible();
  await expect(app.getButton(/Open settings|Check now/)).toHaveCount(0);
});

test(
  'uses neutral words while a store that hides denial delivers nothing',
  { tag: '@accessibility' },
  async ({ app }) => {
    await app.launchApp();
    await app.controls.setHealthDenialReported(false);
    await app.controls.setHealthAccess('denied');
    await app.controls.addHealthRecords([createWalk()]);
    await expect(app.getScreen()).toContainText(
      'No workouts have arrived from Health Connect yet.',
    );
    await expect(app.getButton('Open settings')).toBeVisible();

    await app.controls.setHealthAccess('granted');

    await app.expectHomeWeek('3.5', 'Baseline');
    await expect(app.getButton('Open settings')).toBeHidden();

    await app.controls.setCurrentTime('2027-01-21T19:00:00Z');
    await expect(app.getScreen()).toContainText('in the last 14 days');
    await expectAccessibleScreen(app);
    await app.getButton('Dismiss').click();
    await expect(app.getScreen()).not.toContainText('in the last 14 days');
    await app.openTab('Reports');
    await expect(app.getScreen()).toContainText('in the last 14 days');
  },
);

test(
  'reports a day of failures on Home, with details that are shared only on request',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.controls.setHealthQueryMode('failing');
    await app.controls.setCurrentTime('2027-01-08T10:15:00Z');
    await expect(app.getScreen()).toContainText('The latest check did not finish.');
    await expect(page.getByTestId('home-notices')).toBeHidden();

    await app.controls.setCurrentTime('2027-01-09T10:20:00Z');
    await expect(page.getByText('Every check since 8 Jan has failed')).toBeInViewport();
    await expectAccessibleScreen(app);

    await app.getButton('Technical details').click();
    const events = page.getByTestId('diagnostic-event');
    await expect(events.first()).toHaveText(/^9 Jan 2027, 10:20importWorkouts · foregroundError/);
    await expect(app.getScreen()).toContainText(/Version \d+\.\d+\.\d+/);
    await expectAccessibleScreen(app);
    expect(await app.controls.getSharedReportHtml()).toBeNull();

    await app.restartApp();
    await app.openTab('Settings');
    await app.getButton(/^Technical details/).click();
    await expect(app.getScreen()).toContainText('Background access Allowed');
    await app.getButton('Share details').click();
    await expect
      .poll(app.controls.getSharedReportHtml)
      .toMatch(/Background access: Allowed.*2027-01-09T10:20\S+ importWorkouts · \w+: Error/s);
  },
);

test(
  'says in Settings when workouts arrive only in the foreground',
  { tag: '@accessibility' },
  async ({ app }) => {
    await app.launchApp();
    await app.openTab('Settings');
    await app.controls.setHealthBackgroundAccess('denied');
    await expect(app.getScreen()).toContainText('Workouts arrive when you open Briskweek.');
    await expect(app.getButton('Open settings')).toBeVisible();
    await expectAccessibleScreen(app);

    await app.controls.setHealthBackgroundAccess('granted');
    await expect(app.getButton('Open settings')).toBeHidden();
  },
);

test(
  'explains a missing store in onboarding, and asks for notifications after a late grant',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp(null);
    await openHealthAccessStep(app);
    await app.controls.setHealthAvailability('update-required');
    await app.getButton('Connect').click();
    await expect(app.getButton('Open Play Store')).toBeInViewport();
    await expectAccessibleScreen(app);

    await page.setViewportSize({ width: 320, height: 568 });
    await app.controls.setFontScale(2);
    await expect(page.getByRole('alert')).toBeInViewport();
    const contentBox = await app.getScreen().getByTestId('screen-content').boundingBox();
    expect(contentBox.height).toBeGreaterThan(568 / 2);

    await app.controls.setHealthAvailability('available');
    await app.controls.setHealthAccess('denied');
    await expect(page.getByRole('alert')).toBeHidden();
    await app.getButton('Connect').click();
    await expect(app.getScreen()).toContainText('not allowed to read your workouts');
    await app.openTab('Settings');
    const notificationSwitch = page.getByRole('switch', { name: /^Notifications/ });
    await expect(notificationSwitch).not.toBeChecked();

    await app.controls.setHealthAccess('granted');
    await expect(notificationSwitch).toBeChecked();
  },
);

test('promises no workouts in the repeated introduction while access is denied', async ({
  app,
}) => {
  await app.launchApp();
  await app.controls.setHealthAccess('denied');
  await app.openTab('Settings');
  await app.getButton(/^Repeat the introduction/).click();
  await openProfileStep(app);
  await advanceToStep(app, 6);

  await expect(app.getScreen()).toContainText('not allowed to read your workouts');
  await expect(app.getScreen()).not.toContainText(/Import is on|Workouts arrive|A note after/);

  await app.controls.setHealthAccess('granted');
  await expect(app.getScreen()).toContainText('Workouts arrive by themselves');
});

test('keeps the last successful check through failures, and retries with Check now', async ({
  app,
}) => {
  await app.launchApp();
  await expect(app.getScreen()).toContainText('Last checked today at 18:40');
  await app.controls.setHealthQueryMode('failing');
  await app.controls.setCurrentTime('2027-01-08T10:15:00Z');
  await expect(app.getScreen()).toContainText('The latest check did not finish.');
  await app.controls.addHealthRecords([createWalk()]);
  await expect(app.getButton('Open settings')).toBeHidden();

  await app.controls.setHealthQueryMode('normal');
  await app.controls.failNextWrite();
  await app.getButton('Check now').click();
  await expect(app.getScreen()).toContainText('The latest check could not be saved.');
  await expect(app.getScreen()).toContainText('Last checked 7 Jan at 18:40');

  await app.getButton('Check now').click();
  await app.expectHomeWeek('3.5', 'Baseline');
  await expect(app.getScreen()).toContainText('Last checked today at 10:15');
  await expect(app.getScreen()).toContainText('Check finished');
  await expect(app.getScreen()).not.toContainText('The latest check');
});

test('opens a tapped notification above an open editor, which keeps its input', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.getByTestId('home-add').click();
  await page.getByTestId('editor-duration').fill('47');
  await app.controls.addHealthRecords([createWalk({ activityType: 'swimming' })]);

  await app.getButton('Swimming: 6.0 MET-hours This week: 6.0 MET-hours, Baseline zone.').click();
  await expect(app.getScreen()).toContainText('Sample watch');
  await app.getButton('Back').click();

  await expect(page.getByTestId('editor-duration')).toBeVisible();
  await expect(page.getByTestId('editor-duration')).toHaveValue('47');
});

test('turns import and the protocol on and off in Settings', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Settings');
  const importSwitch = page.getByRole('switch', { name: /^Import workouts/ });
  const protocolSwitch = page.getByRole('switch', { name: /^Visceral fat protocol/ });

  await importSwitch.click();
  await expect(importSwitch).not.toBeChecked();
  await app.controls.addHealthRecords([createWalk()]);
  await app.controls.setHealthAvailability('unavailable');
  await importSwitch.click();
  await expect(page.getByRole('alert')).toContainText('Health Connect is not available');
  await expect(importSwitch).not.toBeChecked();
  await expect(getNotifications(page)).toHaveCount(0);

  await app.controls.setHealthAvailability('available');
  await importSwitch.click();
  await expect(importSwitch).toBeChecked();
  await expect(getNotifications(page)).toHaveCount(1);

  await protocolSwitch.click();
  await expect(page.getByRole('tab', { name: 'Protocol' })).toBeVisible();
  await protocolSwitch.click();
  await expect(page.getByRole('tab', { name: 'Protocol' })).toBeHidden();
});

test(
  'displays notifications as off, with the reason, while the phone denies them',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.openTab('Settings');
    const notificationSwitch = page.getByRole('switch', { name: /^Notifications/ });
    await expect(notificationSwitch).toBeChecked();

    await notificationSwitch.click();
    await app.controls.setNotificationAccess('denied');
    await expect(app.getScreen()).toContainText('your phone does not allow them');
    await expectAccessibleScreen(app);
    await expect(notificationSwitch).not.toBeChecked();

    await app.getButton('Open phone settings').click();
    await page.getByRole('dialog', { name: 'System settings' }).getByRole('checkbox').check();
    await app.getButton('Return to Briskweek').click();
    await expect(notificationSwitch).toBeChecked();

    await notificationSwitch.click();
    await expect(notificationSwitch).not.toBeChecked();
    await app.controls.addHealthRecords([createWalk()]);
    await expect(getNotifications(page)).toHaveCount(0);
  },
);
