import { expect, test } from './support/EditorPage';

test('keeps long text readable, and takes at most 40 characters', async ({ app, editor, page }) => {
  await app.launchApp();
  await editor.openNewWorkout();

  for (const text of ['132.25', '1 1/2 hours', '1 hour and 15 minutes']) {
    await editor.duration.fill(text);
    await expect
      .poll(() => editor.duration.evaluate((input) => input.scrollWidth - input.clientWidth))
      .toBe(0);
  }

  const expectedText = 'about one hour and fifteen minutes or so';
  await editor.duration.fill(expectedText);
  await page.keyboard.type('!');
  await app.getButton('5 minutes more').click();
  await expect(editor.duration).toHaveValue(expectedText);
  await expect(app.getScreen()).toContainText(`You typed “${expectedText}”`);
  await expect(app.getScreen().getByRole('alert')).toContainText('such as 45');
});
