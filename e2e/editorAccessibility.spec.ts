import { expect, test } from './support/EditorPage';

test('logs a workout by keyboard alone', async ({ app, editor, page }) => {
  async function focusByTab(locator) {
    await expect(locator).toBeVisible();
    for (let pressCount = 0; pressCount < 40; pressCount++) {
      if (await locator.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(locator).toBeFocused();
  }
  async function pressByKeyboard(locator) {
    await focusByTab(locator);
    await page.keyboard.press('Enter');
  }

  await app.launchApp();
  await pressByKeyboard(page.getByTestId('home-add'));
  await pressByKeyboard(app.getButton('All activities'));
  await focusByTab(app.getField('Search activities'));
  await page.keyboard.type('hiit');
  await pressByKeyboard(app.getButton(/^Interval training/));
  await pressByKeyboard(app.getChip('60 minutes'));
  await pressByKeyboard(editor.saveButton);
  await app.expectHomeWeek('7.0', 'Baseline');
  await pressByKeyboard(editor.rows);
  await pressByKeyboard(app.getButton('Delete workout'));
  await app.expectHomeWeek('0.0', 'Baseline');
});

test('has room for the focused field and Save above a keyboard at 200% text', async ({
  app,
  editor,
  page,
}) => {
  await app.launchApp();
  await app.controls.setFontScale(2);
  await editor.openNewWorkout();
  await editor.detailsToggle.click();
  // The height that remains of 568 pt between the status bar and an iOS keyboard.
  await page.setViewportSize({ width: 320, height: 290 });

  for (const field of [app.getField('Your own MET'), editor.duration]) {
    await field.click();
    await field.fill('6');
    await expect(app.getButton('Close')).not.toBeInViewport();
    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(editor.saveButton).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByText('0.6 MET-hours').last()).toBeInViewport({ ratio: 1 });
});
