import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectStep, openProfileStep } from './support/onboarding';
import { createSampleRecord } from '../dev/scenarios/sampleData';

/** 3.5 MET-hours at 70 kg and 2.5 at 98 kg. */
const RIDE = { start: '2027-01-05T09:00:00+00:00', activityType: 'cycling', energyKcal: 245 };

async function openProfileEditor(app, workouts = []) {
  await app.controls.addWorkouts(workouts);
  await app.openTab('Settings');
  await app.getButton('Edit profile').click();
}

test.beforeEach(({ app }) => app.launchApp());

test(
  'a changed weight needs an answer, alters no past total and can be corrected later',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await openProfileEditor(app, [RIDE]);
    await expectAccessibleScreen(app);
    await app.getField('Weight').fill('98');
    await app.getButton('Save profile').click();
    await expect(page.getByRole('dialog')).toContainText(
      'Your weight goes from 70 kg to 98 kg. The app used 70 kg for 1 workout on 5 Jan 2027.',
    );
    await app.getButton('Confirm and save').click();
    await expect(page.getByRole('alert')).toContainText('Choose an answer');
    await app.getChip(/^My weight has changed/).click();
    await app.getButton('Confirm and save').click();

    await expect(app.getScreen().getByRole('status')).toHaveText('Profile saved.');
    await expect(app.getScreen()).toContainText('98 kg');
    await expectAccessibleScreen(app);
    await app.openTab('Home');
    await app.expectHomeWeek('3.5', 'Baseline');

    await openProfileEditor(app);
    await app.getButton(/^70\skg .* 1 workout on 5 Jan 2027/).click();
    const dialog = page.getByRole('dialog');
    await app.getButton('Correct weight').click();
    await expect(dialog.getByRole('alert')).toContainText('between 25 and 300 kg');
    await dialog.getByRole('textbox').fill('49');
    await app.controls.failNextWrite();
    await app.getButton('Correct weight').click();
    await expect(dialog.getByRole('alert')).toContainText('could not be saved');
    await expectAccessibleScreen(app);
    await app.getButton('Correct weight').click();

    await expect(app.getButton(/^49\skg/)).toBeVisible();
    await expect(app.getField('Weight')).toHaveValue('98');
    await expectAccessibleScreen(app);
    await app.getButton('Back').click();
    await app.openTab('Home');
    await app.expectHomeWeek('5.0', 'Baseline');
  },
);

test('a corrected weight repairs past totals, also after a failed save', async ({ app, page }) => {
  await openProfileEditor(app, [RIDE]);
  await app.getField('Weight').fill('98');
  await app.getButton('Save profile').click();
  await app.getChip(/^The old weight was wrong/).click();
  await app.controls.failNextWrite();
  await app.getButton('Confirm and save').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await app.getButton('Confirm and save').click();

  await app.openTab('Home');
  await app.expectHomeWeek('2.5', 'Baseline');
});

test(
  'weight and heart rate are answered separately',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.controls.setNotificationAccess('denied');
    await app.controls.addHealthRecords([
      createSampleRecord({
        endTime: '2027-01-05T10:00:00Z',
        durationMin: 30,
        totalEnergyBurned: 140,
        bpm: 140,
      }),
    ]);
    await openProfileEditor(app);
    await expect(app.getScreen()).toContainText(
      'A change applies to workouts imported from now on.',
    );
    await app.getField('Weight').fill('98');
    await app.getField('Maximum heart rate').fill('');
    await app.getChip('Sunday').click();
    await app.getButton('Save profile').click();
    await app.getChip(/^My weight has changed/).click();
    await expect(page.getByRole('dialog')).toContainText(
      /maximum heart rate goes from 170 to 153.* 1 workout in/,
    );
    await app.getChip(/^The old maximum heart rate was wrong/).click();
    await expectAccessibleScreen(app);
    await app.getButton('Confirm and save').click();

    await page.getByRole('switch', { name: /protocol/ }).click();
    await app.openTab('Protocol');
    await expect(app.getScreen()).toContainText(/30\s*of 20/);
    await app.openTab('Home');
    await app.expectHomeWeek('2.0', 'Baseline');
  },
);

test('a new unit converts the stored weight and asks nothing', async ({ app }) => {
  await openProfileEditor(app, [RIDE]);
  await app.getChip('lb').click();
  await expect(app.getField('Weight')).toHaveValue('154.3');
  await app.getButton('Save profile').click();

  await expect(app.getButton('Edit profile')).toBeVisible();
  await expect(app.getScreen()).toContainText('154.3 lb');
});

test('stones and pounds need only digits', { tag: '@accessibility' }, async ({ app }) => {
  await openProfileEditor(app);
  await app.getChip('stone').click();
  await app.getField('Weight in stones').fill('11');
  await app.getField('And pounds').fill('4');
  await expect(app.getScreen()).toContainText('11 st 4 lb is 71.7 kg');
  await expectAccessibleScreen(app);
  await app.getButton('Save profile').click();

  await expect(app.getButton('Edit profile')).toBeVisible();
  await expect(app.getScreen()).toContainText('11 st 4 lb');
});

test('a new week start warns, then regroups the workouts', async ({ app, page }) => {
  await openProfileEditor(app, [
    RIDE,
    { start: '2027-01-03T09:00:00+00:00', durationMin: 120 },
    { start: '2027-01-02T09:00:00+00:00', durationMin: 24 },
  ]);
  await app.getChip('Sunday').click();
  await app.getButton('Save profile').click();
  await expect(page.getByRole('dialog')).toContainText('start on Sunday, past weeks too');
  await app.getButton('Confirm and save').click();

  await app.openTab('Home');
  await app.expectHomeWeek('10.5', 'Active');
  await app.openTab('History');
  await expect(app.getScreen().getByRole('button', { name: /MET-hours/ })).toHaveText([
    /3 – 9 Jan.*10\.5/,
    /27 Dec – 2 Jan.*1\.4/,
  ]);
});

test(
  'leaving the form asks only when it has changes',
  { tag: '@accessibility' },
  async ({ app }) => {
    await openProfileEditor(app);
    await app.getButton('Back').click();
    await app.getButton('Edit profile').click();
    await app.getField('Resting heart rate').fill('55');
    await app.getButton('Back').click();
    await expectAccessibleScreen(app);
    await app.getButton('Keep editing').click();
    await expect(app.getField('Resting heart rate')).toHaveValue('55');

    await app.getButton('Back').click();
    await app.getButton('Discard changes').click();

    await expect(app.getScreen()).toContainText('60 bpm');
  },
);

test('deleting all data needs the word and returns to an empty onboarding', async ({
  app,
  page,
}) => {
  await app.openTab('Settings');
  await app.getButton('Delete all data').click();
  await app.getField('Type DELETE').fill('delet');
  await app.getButton('Delete everything').click();
  await expect(page.getByRole('alert')).toHaveText('Type the word DELETE first.');
  await app.getField('Type DELETE').fill(' Delete ');
  await app.getButton('Delete everything').click();

  await expectStep(app, 1);
  await expect(app.getButton('Close')).toHaveCount(0);
  await openProfileStep(app);
  await expect(app.getField('Weight')).toHaveValue('');
});
