import { expect, test } from './support/EditorPage';
import { createSampleRecord } from '../dev/scenarios/sampleData';

const SWIM_RECORD = createSampleRecord({
  activityType: 'swimming',
  endTime: '2027-01-07T10:00:00Z',
  durationMin: 30,
});
const tapNotification = (page) =>
  page
    .getByRole('region', { name: 'System notifications' })
    .getByRole('button', { name: /Swimming/ })
    .click();

test.beforeEach(({ app }) => app.launchApp());

test('offers an unchanged workout again after its write failed', async ({ app, editor, page }) => {
  await editor.openNewWorkout();
  await app.controls.failNextWrite();
  await editor.saveButton.click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await editor.killApp();

  await app.getButton('Finish it').click();
  await editor.saveWorkout();
  await app.expectHomeWeek('1.8', 'Baseline');
});

test('restores the changes of an edit after a restart', async ({ app, editor }) => {
  await app.controls.addWorkouts([{ start: '2027-01-05T09:00:00+00:00' }]);
  await editor.openStoredWorkout();
  await app.getChip('60 minutes').click();
  await editor.killApp();

  await editor.openStoredWorkout();
  await expect(app.getScreen()).toContainText('Your unsaved changes are restored.');
  await editor.saveWorkout();
  await expect(editor.snackbar).toHaveText('Saved Walking, 3.5 MET-hours. This week is now 3.5.');
});

test('saves from a second editor and returns to the entry of the first', async ({
  app,
  editor,
  page,
}) => {
  await editor.openNewWorkout();
  await app.getChip('60 minutes').click();
  await app.controls.addHealthRecords([SWIM_RECORD]);
  await tapNotification(page);
  await app.getButton('Log again').click();
  await expect(app.getChip('Swimming')).toBeChecked();
  await expect(app.getScreen()).not.toContainText('unsaved');
  await app.getButton('Save workout').click();

  await expect(editor.snackbar).toHaveText('Saved Swimming, 3.0 MET-hours. This week is now 6.0.');
  await expect(editor.duration).toHaveValue('60');
  await editor.saveWorkout();
  await app.expectHomeWeek('9.5', 'Active');
});

test('saves above a changed profile and keeps its changes', async ({ app, editor, page }) => {
  await app.openTab('Settings');
  await app.getButton('Edit profile').click();
  await app.getField('Weight').fill('66');
  await app.controls.addHealthRecords([SWIM_RECORD]);
  await tapNotification(page);
  await app.getButton('Log again').click();
  await editor.saveWorkout();
  await expect(page.getByTestId('week-total')).toHaveText('6.0');

  await app.getButton('Back').click();
  await app.getButton('Back').click();
  await expect(app.getField('Weight')).toHaveValue('66');
});

test('refuses to save an import that was deleted during its edit', async ({
  app,
  editor,
  page,
}) => {
  await app.controls.addHealthRecords([SWIM_RECORD]);
  await editor.openStoredWorkout();
  await app.getField('Your own MET').fill('8');
  await tapNotification(page);
  await expect(app.getButton('Log again')).toBeVisible();
  await app.getButton('Delete workout').click();

  await expect(editor.result).toContainText('This workout has been deleted');
  await editor.saveButton.click();
  await expect(page.getByRole('alert')).toContainText(
    'could not be saved, because it has been deleted',
  );
  await app.getButton('Close').click();
  await editor.killApp();
  await app.expectHomeWeek('0.0', 'Baseline');
});

test('can be closed while its read waits', async ({ app, page }) => {
  // The database runs in a worker, which receives no further statement, so the write never ends.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
    void window.devControls.addWorkouts([]);
  });
  await app.getButton('Add workout').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.getButton('Close').click();
  await app.expectHomeWeek('0.0', 'Baseline');
});
