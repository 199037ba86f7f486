import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';

test.beforeEach(async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await app.getChip('Cycling').click();
  await editor.duration.fill('1:15');
  await editor.killApp();
});

test('restores a draft from today and can undo starting again', async ({ app, editor }) => {
  await editor.openNewWorkout();
  await expect(app.getScreen()).toContainText('Your unsaved workout is restored: Cycling · Today');
  await expect(editor.duration).toHaveValue('1:15');

  await app.getButton('5 minutes more').click();
  await app.getButton('Start again').click();
  await expect(editor.result).toContainText('3.5 MET × 30 min');
  await app.getButton('Undo').click();
  await expect(editor.duration).toHaveValue('80');
  await app.getButton('Start again').click();
  await app.getButton('Close').click();
  await app.expectHomeWeek('0.0', 'Baseline');
  await expect(app.getButton('Finish it')).toBeHidden();
  await editor.openNewWorkout();
  await expect(app.getScreen()).not.toContainText('unsaved');
});

test('only offers an older draft, which keeps its start', async ({ app, editor }) => {
  await app.controls.setCurrentTime('2027-01-09T15:00:00Z');
  await editor.openNewWorkout();
  await expect(app.getScreen()).toContainText(
    'You also have an unsaved workout: Cycling · Thu 7 Jan',
  );
  await app.getButton('Discard it').click();
  await app.getButton('Undo').click();
  await editor.saveWorkout();

  await editor.openNewWorkout();
  await app.getChip('Yoga').click();
  await app.getButton('Restore it').click();
  await app.getButton('Discard changes').click();
  await expect(editor.snackbar).toHaveText('Unsaved workout discarded: Yoga · Today');
  await app.getButton('Undo').click();
  await expect(app.getChip('Yoga')).toBeChecked();
  await app.getButton('Save workout').click();
  await expect(app.getChip('Cycling')).toBeChecked();
  await editor.saveWorkout();
  await expect(editor.rows).toHaveText([
    /WalkingToday 14:30 · 30/,
    /YogaToday 14:00 · 30/,
    /CyclingThu 17:25 · 75/,
  ]);
  await editor.openNewWorkout();
  await expect(app.getScreen()).not.toContainText('unsaved');
});

test('keeps both the prefill and the draft', async ({ app, editor }) => {
  await app.controls.addWorkouts([{ start: '2027-01-05T09:00:00+00:00', activityType: 'yoga' }]);
  await editor.rows.click();
  await app.getButton('Log again').click();
  await app.getChip('60 minutes').click();
  await editor.saveWorkout();
  await app.expectHomeWeek('3.8', 'Baseline');

  await editor.openNewWorkout();
  await expect(editor.result).toContainText('7.0 MET × 75 min');
});

test(
  'says on Home that a workout is unsaved, and keeps its time',
  { tag: '@accessibility' },
  async ({ app, editor, page }) => {
    const notices = page.getByTestId('home-notices');
    await app.controls.setCurrentTime('2027-01-08T09:00:00Z');
    await expect(notices).toContainText('Unsaved workoutCycling · Yesterday');
    await expectAccessibleScreen(app);
    await app.getButton('Discard it').click();
    await expect(notices).toBeHidden();
    await app.getButton('Undo').click();

    await app.getButton('Finish it').click();
    await editor.saveWorkout();
    await expect(editor.rows).toHaveText([/CyclingThu 17:25 · 75/]);
    await expect(notices).toBeHidden();
  },
);
