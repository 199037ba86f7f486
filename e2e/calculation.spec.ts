import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { createSampleRecord } from '../dev/scenarios/sampleData';

test.beforeEach(({ app }) => app.launchApp());

test(
  'explains an unsaved workout and loses nothing typed',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await page.getByTestId('home-add').click();
    await page.getByTestId('editor-duration').fill('1:15');
    await app.getButton(/^More details/).click();
    await app.getField('Calories').fill('2,450');
    await app.getButton('Why this number?').click();

    await expect(page.getByRole('listitem')).toContainText([
      '2450 kcal ÷ 70 kg ÷ 75 min × 60 = 28.0 MET',
      'Lower it to the upper limit',
      '18.0 MET × 75 min ÷ 60 = 22.5 MET-hours',
    ]);
    await expectAccessibleScreen(app);

    await app.getButton(/^More about calories/).click();
    await expect(page.getByRole('heading', { name: 'Next: calories' })).toBeFocused();
    await expect(page.getByRole('heading', { name: 'Next: calories' })).toBeInViewport();
    await expect(app.getButton('Log this workout')).toHaveCount(0);
    await app.getButton('Back to your workout').click();

    await expect(app.getField('Duration in minutes')).toHaveValue('1:15');
    await expect(app.getField('Calories')).toHaveValue('2,450');
  },
);

test('explains a saved workout with its own weight, and returns to its edit', async ({
  app,
  page,
}) => {
  await app.controls.addWorkouts([
    { start: '2027-01-05T09:00:00+00:00', durationMin: 45, activeEnergyKcal: 180, weightKg: 80 },
  ]);
  await app.getButton(/^Walking.*MET-hours/).click();
  await app.getButton('Why this number?').click();
  await expect(page.getByRole('heading', { name: 'Why this number?' })).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([
    '80 kg × 45 min ÷ 60 + 180 kcal = 240 kcal',
    '240 kcal ÷ 80 kg ÷ 45 min × 60 = 4.0 MET',
    '240 kcal ÷ 80 kg = 3.0 MET-hours',
  ]);

  await app.getButton('Back').click();
  await app.getButton('Edit').click();
  await app.getField('Your own MET').fill('4,25');
  await app.getButton('Why this number?').click();
  await app.getButton(/^More about your own MET/).click();
  await expect(page.getByRole('heading', { name: 'First: your own MET' })).toBeFocused();
  await app.getButton('Back to your workout').click();

  await expect(page.getByRole('heading', { name: 'Edit workout' })).toBeVisible();
  await expect(app.getField('Your own MET')).toHaveValue('4,25');
});

test(
  'explains faulty imported calories with their own figures',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await app.controls.setNotificationAccess('denied');
    await app.controls.addHealthRecords([
      createSampleRecord({
        endTime: '2027-01-05T10:00:00Z',
        activityType: 'strength',
        durationMin: 40,
        totalEnergyBurned: 900,
      }),
    ]);
    await app.getButton(/^Strength.*MET-hours/).click();
    await app.getButton('Why this number?').click();

    await expect(app.getScreen()).toContainText(
      '900 total calories would make it 19.3 MET. They are ignored',
    );
    await expect(page.getByRole('listitem')).toContainText([
      '900 kcal ÷ 70 kg ÷ 40 min × 60 = 19.3 MET',
      'Look up the MET',
      '5.0 MET × 40 min ÷ 60 = 3.3 MET-hours',
    ]);
    await expect(page.getByRole('listitem').first()).toContainText('Over 18 MET is too high');
    await expectAccessibleScreen(app);
    await app.getButton(/^When calories are ignored/).click();
    await expect(page.getByRole('heading', { name: 'Calories that are ignored' })).toBeInViewport();
  },
);
