import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';

test.describe('more details', () => {
  test(
    'explains energy that replaces the table, is unlikely or is clamped',
    { tag: '@accessibility' },
    async ({ app, editor }) => {
      await app.launchApp();
      await editor.openNewWorkout();
      await editor.detailsToggle.click();
      await app.getField('Calories').fill('140');
      await expect(app.getScreen()).toContainText('give 4.0 MET, which replaces the table’s 3.5');
      await expect(editor.result).toContainText('From calories and weight');
      await expect(app.getChip('Total calories')).toBeChecked();
      await app.getChip('Active calories').click();
      await expect(editor.result).toContainText('5.0 MET × 30 min');

      await app.getField('Calories').fill('280');
      await expect(app.getScreen()).toContainText('give 9.0 MET, which is unusually high');
      await app.getField('Calories').fill('1,200 kcal');
      await expect(app.getScreen()).toContainText('the upper limit of 18 is used');
      await expectAccessibleScreen(app);

      await app.getButton('Why this number?').click();
      await expect(app.getScreen()).toContainText('= 1235 kcal');
      await app.getButton('Back').click();
      await expect(app.getField('Calories')).toHaveValue('1,200 kcal');

      await app.getButton('Use the table’s 3.5 MET').click();
      await expect(editor.result).toContainText('3.5 MET × 30 min ÷ 60From your own MET');
      await app.getField('Your own MET').fill('');
      await editor.saveWorkout();
      await app.expectHomeWeek('9.0', 'Active');

      await editor.openNewWorkout();
      await expect(editor.result).toContainText('3.5 MET × 30 min ÷ 60From the activity table');
    },
  );

  test('reports an overlap and still saves', async ({ app, editor }) => {
    await app.launchApp();
    await app.controls.addWorkouts([{ start: '2027-01-07T10:00:00+00:00' }]);
    await editor.openNewWorkout();
    await editor.pickStart('2027-01-07T10:10');
    await expect(app.getScreen()).toContainText(
      'This overlaps with Walking at 10:00. Both workouts count.',
    );
    await editor.saveWorkout();
    await app.expectHomeWeek('3.5', 'Baseline');
  });
});

test.describe('validation', () => {
  test('explains 1.30 without saving, and saves 1:15 as 4.4', async ({ app, editor, page }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.duration.fill('1.30');
    await expect(editor.result).toHaveText('Check the minutes to see your result.');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await editor.saveButton.click();
    await expect(page.getByRole('alert')).toContainText('That could mean hours or minutes.');
    await expect(editor.duration).toBeFocused();

    await editor.duration.fill('1:15');
    await editor.saveWorkout();
    await app.expectHomeWeek('4.4', 'Baseline');
    await expect(editor.rows).toHaveCount(1);
  });

  test('shows errors on blur, and Save opens the first invalid field', async ({
    app,
    editor,
    page,
  }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await editor.detailsToggle.click();
    await app.getField('Calories').fill('5001');
    await app.getField('Your own MET').fill('19');
    await app.getField('Average heart rate').fill('150');
    await app.getField('Peak heart rate').fill('140');
    await expect(page.getByRole('alert')).toHaveText([
      'Enter calories between 0 and 5000 kcal.',
      'Average heart rate cannot be higher than peak heart rate.',
      'Enter a MET between 1.5 and 18.',
    ]);

    await app.getField('Calories').fill('');
    await editor.detailsToggle.click();
    await editor.saveButton.click();
    await expect(app.getField('Average heart rate')).toBeFocused();
    await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
  });
});
