import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';

const PASSWORD = `it's "mine" 🚶`;

async function chooseFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose the file').click();
  await (await fileChooser).setFiles(file);
}

test(
  'a backup brings the history to a new phone',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.launchApp();
    await app.controls.addWorkouts([
      { start: '2026-09-01T09:00:00+01:00' },
      { start: '2027-01-05T09:00:00+00:00', durationMin: 60 },
    ]);
    await app.controls.setWeeklyTarget(10);
    await expect(page.getByTestId('home-notices')).toContainText('No recent backup');
    await app.getButton('Save a backup').click();
    await page.getByLabel('Choose a password').fill('short');
    await app.getButton('Make the backup').click();
    await expect(page.getByRole('alert')).toHaveText([
      'Use at least 8 characters.',
      'The two passwords are not the same.',
    ]);
    await expectAccessibleScreen(app);
    await page.getByLabel('Choose a password').fill(PASSWORD);
    await page.getByLabel('Type it again').fill(PASSWORD);
    await app.getButton('Make the backup').click();
    await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText('not encrypted');
    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Download the file' }).click();
    await app.getButton('Close share sheet').click();
    await expectAccessibleScreen(app);
    await app.getButton('I have sent it').press('Enter');
    await app.expectHomeWeek('3.5', 'Baseline');
    await expect(page.getByTestId('home-notices')).toBeHidden();

    await app.controls.resetApp();
    await app.getButton('Restore a backup').click();
    await chooseFile(app, {
      name: 'report.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF'),
    });
    await expect(page.getByRole('alert')).toContainText('not a Briskweek backup');
    await expectAccessibleScreen(app);
    await chooseFile(app, await (await download).path());
    await page.getByLabel('Backup password').fill('another password');
    await app.getButton('Open the backup').click();
    await expect(page.getByRole('alert')).toContainText('That password does not open this file');
    await expectAccessibleScreen(app);
    await page.getByLabel('Backup password').fill(PASSWORD);
    await page.keyboard.press('Enter');
    await expect(app.getScreen()).toContainText(/Backup of 7 Jan 2027\s*Workouts 2/);
    await expectAccessibleScreen(app);
    await app.getButton('Restore this backup').click();

    await app.expectHomeWeek('3.5', 'Baseline');
    await expect(page.getByTestId('home-target')).toContainText('6.5');
    await expect(page.getByRole('status')).toHaveText('Backup restored. 2 workouts added.');
    await app.openTab('Settings');
    await expect(app.getScreen()).toContainText('Last backup: 7 Jan 2027');
  },
);

test('a restore from Settings keeps the newer workouts and adds none twice', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.controls.addWorkouts([{ start: '2027-01-05T09:00:00+00:00', durationMin: 60 }]);
  const base64 = await app.controls.createBackup(PASSWORD);
  await app.controls.loadScenario('empty');
  await app.controls.addWorkouts([{ start: '2027-01-06T09:00:00+00:00', durationMin: 60 }]);
  await app.controls.restoreBackup(base64, PASSWORD);
  await app.expectHomeWeek('7.0', 'Baseline');

  await app.openTab('Settings');
  await app.getButton(/^Restore a backup/).click();
  await chooseFile(app, {
    name: 'backup',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(base64, 'base64'),
  });
  await page.getByLabel('Backup password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await app.getButton('Restore this backup').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('status')).toHaveText('Backup restored. No workouts were missing.');
});

test('a dismissed reminder returns 12 weeks later', async ({ app, page }) => {
  await app.launchApp();
  await app.controls.addWorkouts([{ start: '2026-09-01T09:00:00+01:00' }]);
  await app.getButton('Not now').click();
  await expect(page.getByTestId('home-notices')).toBeHidden();
  await app.controls.setCurrentTime('2027-04-01T12:00:00Z');
  await expect(page.getByTestId('home-notices')).toContainText('No recent backup');
});
