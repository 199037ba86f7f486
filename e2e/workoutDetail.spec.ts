import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';
import { createSampleRecord } from '../dev/scenarios/sampleData';

const MANUAL_RIDE = {
  start: '2027-01-05T17:05:00+00:00',
  activityType: 'cycling',
  durationMin: 45,
  energyKcal: 420,
  avgHr: 120,
  peakHr: 140,
};
const WATCH_WALK = createSampleRecord({
  endTime: '2027-01-07T10:30:00Z',
  durationMin: 30,
  bpm: 155,
  totalEnergyBurned: 105,
  energyKind: 'active',
});

async function expectScreenTexts(app, texts: string[]) {
  for (const text of texts) await expect(app.getScreen()).toContainText(text);
}

test('shows a manual workout, and Log again copies only activity and duration', async ({
  app,
  editor,
}) => {
  await app.launchApp();
  await app.controls.addWorkouts([MANUAL_RIDE]);
  await app.openTab('History');
  await app.getButton(/6\.0 MET-hours, Baseline zone/).click();
  await editor.rows.click();
  await expectScreenTexts(app, [
    'Tue 5 Jan at 17:05',
    'Source By hand',
    'Time 45 min',
    'Total calories 420 kcal',
    'Average heart rate 120 bpm',
    'Peak heart rate 140 bpm',
    'From calories and weight',
    'Heart-rate zones Only from a watch',
    '× 60 = 8.0 MET',
    '420 kcal ÷ 70 kg = 6.0 MET-hours',
    'High intensity YesIts MET is 6 or more.',
  ]);

  await app.getButton('Log again').click();
  await editor.saveWorkout();
  await app.expectHomeWeek('11.3', 'Active');
  await editor.rows.first().click();
  await expectScreenTexts(app, ['Today at 17:55', '7.0 MET × 45 min', 'No HR data']);
  await expect(app.getScreen()).not.toContainText(/kcal|bpm/);
});

test('saves nothing on a double tap of Log again', async ({ app, editor, page }) => {
  await app.launchApp();
  await app.controls.addWorkouts([MANUAL_RIDE]);
  await editor.rows.click();
  await app.getButton('Log again').click();
  await expect(editor.saveButton).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();

  await editor.killApp();
  await app.expectHomeWeek('6.0', 'Baseline');
});

test(
  'shows an import and edits only its activity and override',
  { tag: '@accessibility' },
  async ({ app, editor, page }) => {
    await app.launchApp();
    await app.controls.updateSettings({ notify: false });
    await app.controls.addHealthRecords([WATCH_WALK]);
    await editor.rows.click();
    await expectScreenTexts(app, [
      'Imported from Sample watch',
      'Active calories 105 kcal',
      'Total calories 140 kcal',
      'Heart-rate zone 4 30 min',
      'Heart-rate zone 5 0 min',
      'High intensity YesIt has 10 minutes or more in heart-rate zones 4 and 5.',
    ]);
    await expectAccessibleScreen(app);

    await app.getButton('Edit').click();
    await expect(page.getByRole('textbox')).toHaveAccessibleName('Your own MET');
    await expect(editor.startButton).toHaveCount(0);
    await expectAccessibleScreen(app);
    await app.getChip('Brisk walk').click();
    await expectScreenTexts(app, ['another activity gives the same result', '4.0 MET × 30 min']);
    await app.getField('Your own MET').fill('4,5');
    await app.controls.addHealthRecords([{ ...WATCH_WALK, endDate: '2027-01-07T10:40:00Z' }]);
    await expect(editor.result).toContainText('4.5 MET × 40 min');
    await editor.saveWorkout();
    await expectScreenTexts(app, ['Brisk walk', '4.5 MET × 40 min ÷ 60 = 3.0 MET-hours']);
  },
);

test('displays no figure that contradicts the high-intensity flag', async ({ app, editor }) => {
  await app.launchApp();
  await app.controls.addWorkouts([
    { start: MANUAL_RIDE.start, energyKcal: 209, z4Min: 5, z5Min: 4.96, hrSampleCount: 100 },
  ]);
  await editor.rows.click();
  await expectScreenTexts(app, [
    '= 5.97 MET',
    'Heart-rate zone 5 5 min',
    'High intensity NoIts MET is below 6, with just under 10 minutes',
  ]);
});

test('offers the table value for an unlikely result', async ({ app, editor }) => {
  await app.launchApp();
  await app.controls.addWorkouts([{ start: MANUAL_RIDE.start, energyKcal: 315 }]);
  await editor.rows.click();
  await app.getButton('Ignore the calories').click();
  await expectScreenTexts(app, ['From the activity table', '= 1.8 MET-hours']);

  await app.getButton('Undo').click();
  await expectScreenTexts(app, ['give 9.0 MET, which is unusually high', '= 4.5 MET-hours']);
});

test('reports a failed Delete and a failed Undo, and retries both', async ({
  app,
  editor,
  page,
}) => {
  await app.launchApp();
  await app.controls.addWorkouts([MANUAL_RIDE]);
  await editor.openStoredWorkout();
  await app.getChip('Yoga').click();
  await app.controls.failNextWrite();
  await app.getButton('Delete workout').click();
  await expect(page.getByRole('alert')).toContainText('could not be deleted');
  await app.getButton('Delete workout').click();
  await app.expectHomeWeek('0.0', 'Baseline');

  await app.controls.failNextWrite();
  await app.getButton('Undo').click();
  await expect(editor.snackbar).toHaveText('That could not be undone.');
  await app.getButton('Try again').click();
  await app.expectHomeWeek('6.0', 'Baseline');
  await expect(editor.rows).toHaveText([/Cycling/]);
});

test('hides a deleted import from later imports', async ({ app, editor }) => {
  await app.launchApp();
  await app.controls.addHealthRecords([WATCH_WALK]);
  await editor.rows.click();
  await app.getButton('Delete workout').click();
  await expect(editor.snackbar).toHaveText('Deleted Walking on Thu 7 Jan.');

  const laterRecord = createSampleRecord({ endTime: '2027-01-07T15:00:00Z', durationMin: 60 });
  await app.controls.addHealthRecords([WATCH_WALK, laterRecord]);
  await app.expectHomeWeek('3.5', 'Baseline');
});

test('says that a workout is removed when its save is undone', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await editor.saveWorkout();
  await editor.rows.click();
  await expect(app.getButton('Edit')).toBeVisible();
  await app.getButton('Undo').click();
  await expect(app.getScreen()).toContainText('This workout has been removed.');
});

test('keeps the message about one workout off the screen of another', async ({ app, editor }) => {
  await app.launchApp();
  await app.controls.addWorkouts([MANUAL_RIDE]);
  await editor.openNewWorkout();
  await editor.saveWorkout();
  await app.getButton(/^Cycling, Tue/).click();
  await expect(app.getButton('Edit')).toBeVisible();
  await expect(app.getButton('Undo')).toHaveCount(0);
  await app.getButton('Back').click();
  await expect(app.getButton('Undo')).toBeVisible();
});
