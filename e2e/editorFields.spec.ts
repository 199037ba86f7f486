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

      await app.getButton('Ignore the calories').click();
      await expect(editor.result).toContainText('3.5 MET × 30 min ÷ 60From the activity table');
      await app.getChip('Cycling').click();
      await expect(editor.result).toContainText('7.0 MET × 30 min ÷ 60From the activity table');
      await app.getChip('Walking').click();
      await app.getButton('Use the calories').click();
      await editor.saveWorkout();
      await app.expectHomeWeek('9.0', 'Active');

      await editor.openNewWorkout();
      await expect(editor.result).toContainText('3.5 MET × 30 min ÷ 60From the activity table');
    },
  );

  test('gives the MET of the result in the energy notice, and reads kJ', async ({
    app,
    editor,
  }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await app.getChip('Cycling').click();
    await editor.detailsToggle.click();
    await app.getField('Calories').fill('209');
    await expect(editor.result).toContainText('5.97 MET');
    await expect(app.getScreen()).toContainText('give 5.97 MET, which replaces the table’s 7.0');
    await app.getField('Calories').fill('245');
    await expect(app.getScreen()).toContainText('give 7.0 MET, the same as the table.');

    await app.getField('Calories').fill('520 kJ');
    await expect(editor.result).toContainText('1.8 MET-hours');
    await app.getField('Calories').fill('520');
    await app.getChip('kJ').click();
    await app.getButton('Why this number?').click();
    await expect(app.getScreen()).toContainText('124.3 kcal');
  });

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
  test(
    'offers each reading of 10:00, which plus does not replace',
    { tag: '@accessibility' },
    async ({ app, editor, page }) => {
      await app.launchApp();
      await editor.openNewWorkout();
      for (const [text, expectedText] of [
        ['32:15', '× 32.25 min'],
        ['45:00', '× 45 min'],
        ['5:30', 'Check the minutes'],
        ['0:32:15', '× 32.25 min'],
        ['1 1/2 hours', '× 90 min'],
      ]) {
        await editor.duration.fill(text);
        await expect(editor.result).toContainText(expectedText);
      }
      await editor.duration.fill('10:00');
      await expect(editor.result).toHaveText('Check the minutes to see your result.');
      await expect(page.getByRole('alert')).toHaveCount(0);
      await editor.saveButton.click();
      await expect(page.getByRole('alert')).toBeVisible();
      await expect(editor.duration).toBeFocused();
      await app.getButton('5 minutes more').click();
      await expect(editor.duration).toHaveValue('10:00');
      await expect(app.getButton('10 hours')).toBeVisible();
      await expectAccessibleScreen(app);

      await app.getButton('10 minutes').click();
      await editor.saveWorkout();
      await app.expectHomeWeek('0.6', 'Baseline');
      await expect(editor.rows).toHaveCount(1);
    },
  );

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
