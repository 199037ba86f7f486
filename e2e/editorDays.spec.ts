import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';

test(
  'saves days of two weeks together, or none of them',
  { tag: '@accessibility' },
  async ({ app, editor, page }) => {
    await app.launchApp();
    await app.controls.addWorkouts([
      { start: '2027-01-05T11:30:00+00:00' },
      { start: '2027-01-04T09:00:00+00:00', activityType: 'yoga' },
    ]);
    await app.controls.setWeeklyTarget(6);
    await editor.openNewWorkout();
    await editor.otherDays.click();
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(7);
    await expect(page.getByRole('checkbox', { name: 'Walking already logged' })).toHaveText([
      'Tue5 Jan',
    ]);
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toHaveText('Choose at least one day.');

    for (const day of [5, 3, 4]) await editor.getDay(`2027-01-0${day}`).click();
    await expect(editor.saveButton).toContainText('Save 3 workouts');
    await expect(editor.result).toContainText(
      'Last week goes from 0.0 to 1.8 in BaselineThis week goes from 3.0 to 6.5',
    );
    await expect(editor.result).toBeInViewport({ ratio: 1 });
    await app.getButton(/Change the time$/).click();
    await page.getByLabel('Time', { exact: true }).fill('09:10');
    await app.getButton('Done').click();
    await expect(app.getScreen()).toContainText(/3 days at 0?9:10/);
    await expect(app.getScreen()).toContainText(/overlaps with Yoga on Mon 4 Jan at 0?9:00/);
    await expectAccessibleScreen(app);

    await app.controls.failNextWrite();
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toContainText('None of these workouts could be saved');
    await editor.saveWorkout();
    await expect(editor.snackbar).toHaveText(
      'Saved Walking on 3 days. You have reached your target. Last week is now 1.8.',
    );
    await app.expectHomeWeek('6.5', 'Baseline');
  },
);

test('offers the days of an old week that it was opened from, and asks nothing', async ({
  app,
  editor,
  page,
}) => {
  await app.launchApp('empty', '2026-11-03T18:00:00Z');
  await app.controls.addWorkouts([{ start: '2026-11-03T09:00:00+00:00' }]);
  await app.controls.setCurrentTime('2027-01-07T18:40:00Z');
  await app.openTab('History');
  await app.getButton(/^28 Dec/).hover();
  await page.mouse.wheel(0, 1000);
  await app.getButton(/^2 – 8 Nov/).click();
  await editor.openNewWorkout();
  await expect(editor.startButton).toContainText('Sun 8 Nov 2026 at 11:30');
  await editor.otherDays.click();
  await editor.getDay('2026-11-02').click();
  await editor.getDay('2026-11-08').click();
  await editor.saveWorkout();
  await expect(page.getByTestId('week-total')).toHaveText('5.3');
});
