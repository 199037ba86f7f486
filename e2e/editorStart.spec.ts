import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';

test('puts a walk logged at 00:10 on Monday into the previous week', async ({ app, editor }) => {
  await app.launchApp('empty', '2027-01-04T00:10:00Z');
  await editor.openNewWorkout();
  await expect(app.getChip('Yesterday')).toBeChecked();
  await app.getChip('Yesterday').click();
  await expect(editor.startButton).toContainText('23:40');
  await expect(app.getScreen()).toContainText('This counts towards the week of 28 Dec – 3 Jan.');

  await editor.saveWorkout();

  await expect(editor.snackbar).toHaveText('Saved Walking, 1.8 MET-hours. Last week is now 1.8.');
  await app.expectHomeWeek('0.0', 'Baseline');
});

test('refuses a future start and keeps a picked time', async ({ app, editor, page }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await editor.pickStart('2027-01-07T19:00');
  await editor.saveButton.click();
  await expect(page.getByRole('alert')).toContainText('The start cannot be in the future.');
  await expect(editor.startButton).toBeFocused();

  await editor.pickStart('2027-01-05T10:15');
  await app.getChip('60 minutes').click();
  await expect(editor.startButton).toContainText('Tue 5 Jan at 10:15');
  await expect(app.getChip('Today')).not.toBeChecked();
  await editor.saveWorkout();
  await expect(editor.rows).toHaveText([/Tue 10:15 · 60/]);
});

test('keeps the offset of an edited workout and replaces its value', async ({ app, editor }) => {
  await app.launchApp();
  // This instant is a Sunday of the previous week in the device's time zone.
  await app.controls.addWorkouts([
    { start: '2027-01-04T06:00:00+09:00' },
    { start: '2027-01-03T21:00:00+00:00', activityType: 'yoga' },
  ]);
  await editor.openStoredWorkout();
  await expect(editor.result).toContainText('This week stays at 1.8 in Baseline');
  await editor.startButton.click();
  await app.getButton('Done').click();
  await app.getChip('60 minutes').click();
  await expect(editor.result).toContainText('This week goes from 1.8 to 3.5 in Baseline');
  await editor.saveWorkout();

  await expect(app.getScreen()).toContainText(/Mon 4 Jan at 0?6:00/);
  await expect(app.getScreen()).toContainText('This overlaps with Yoga at 21:00.');
});

test('keeps a Sunday evening entry on Sunday when it is saved on Monday', async ({
  app,
  editor,
}) => {
  await app.launchApp('empty', '2027-01-10T20:00:00Z');
  await editor.openNewWorkout();
  await app.getChip('60 minutes').click();
  await app.controls.setCurrentTime('2027-01-11T08:00:00Z');
  await expect(app.getChip('Yesterday')).toBeChecked();
  await expect(editor.startButton).toContainText('Yesterday at 19:00');
  await editor.saveWorkout();
  await expect(editor.snackbar).toContainText('Last week is now 3.5.');
  await app.expectHomeWeek('0.0', 'Baseline');
});

test(
  'refuses a move to 1958, and shows both weeks and asks before a move of months',
  { tag: '@accessibility' },
  async ({ app, editor, page }) => {
    await app.launchApp();
    await app.controls.addWorkouts([{ start: '2027-01-05T09:00:00+00:00' }]);
    await editor.openStoredWorkout();
    await editor.pickStart('1958-01-05T09:00');
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toContainText('cannot be more than 5 years ago');

    await editor.pickStart('2026-10-06T09:00');
    await expect(editor.result).toContainText(
      'The week of 5 – 11 Oct 2026 goes from 0.0 to 1.8 in BaselineThis week goes from 1.8 to 0.0',
    );
    await editor.saveButton.click();
    await expect(page.getByText('Tuesday 6 Oct 2026 is more than 8 weeks ago.')).toBeVisible();
    await expectAccessibleScreen(app);
    await app.getButton('Yes, save it').click();
    await expect(editor.snackbar).toHaveText(
      'Saved Walking, 1.8 MET-hours. This week is now 0.0. The week of 5 – 11 Oct 2026 is now 1.8.',
    );
  },
);
