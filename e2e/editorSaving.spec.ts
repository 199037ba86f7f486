import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/EditorPage';
import { WEEK_OF_18_5 } from './support/sampleWorkouts';

test('marks a new zone, vibrates, and offers Undo after 10 seconds', async ({
  app,
  editor,
  page,
}) => {
  await page.clock.install();
  await app.launchApp();
  await app.controls.addWorkouts(WEEK_OF_18_5);
  const vibrations = await page.evaluateHandle(() => {
    const patterns = [];
    navigator.vibrate = (pattern) => patterns.push(pattern) > 0;
    return patterns;
  });
  await editor.openNewWorkout();
  await expect(editor.result).toContainText('1.8 MET-hours');
  await expect(editor.result).toContainText('from 18.5, Active, to 20.3, Shield');
  await editor.saveWorkout();

  await app.expectHomeWeek('20.3', 'Shield');
  await expect(editor.snackbar).toHaveText(
    'Saved Walking, 1.8 MET-hours. You have reached Shield.',
  );
  expect(await vibrations.jsonValue()).toHaveLength(1);
  await page.clock.fastForward(10_000);
  await app.getButton('Undo').click();
  await app.expectHomeWeek('18.5', 'Active');
});

test('keeps the values after a failed write, and a retry saves once', async ({
  app,
  editor,
  page,
}) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await editor.duration.fill('1h');
  await app.controls.failNextWrite();
  await editor.saveButton.click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(editor.duration).toHaveValue('1h');

  await editor.saveWorkout();
  await app.expectHomeWeek('3.5', 'Baseline');
});

test('makes one workout and leaves no draft after a double tap', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await app.getChip('60 minutes').click();
  await editor.saveButton.dblclick();
  await expect(editor.saveButton).toBeHidden();
  await editor.killApp();

  await app.expectHomeWeek('3.5', 'Baseline');
  await editor.openNewWorkout();
  await expect(app.getScreen()).not.toContainText('unsaved');
});

test(
  'asks before closing, but only with changes',
  { tag: '@accessibility' },
  async ({ app, editor }) => {
    await app.launchApp();
    await editor.openNewWorkout();
    await app.getChip('45 minutes').click();
    await app.getButton('Close').click();
    await expect(app.getButton('Keep editing')).toBeVisible();
    await expectAccessibleScreen(app);
    await app.getButton('Keep editing').click();
    await expect(editor.duration).toHaveValue('45');

    await app.getButton('Close').click();
    await app.getButton('Discard changes').click();
    await editor.openNewWorkout();
    await expect(editor.duration).toHaveValue('30');
    await app.getChip('Yesterday').click();
    await app.getChip('Today').click();
    await app.getButton('Close').click();
    await app.expectHomeWeek('0.0', 'Baseline');
  },
);

test('reopens the editor when a discard is undone', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await app.getChip('45 minutes').click();
  await app.getButton('Close').click();
  await app.getButton('Discard changes').click();
  await expect(editor.snackbar).toHaveText('Unsaved workout discarded: Walking · Today');
  await app.getButton('Undo').click();
  await expect(editor.duration).toHaveValue('45');
});

test('keeps the footer under 30% of the screen at every text size', async ({
  app,
  editor,
  page,
}) => {
  async function expectSmallFooter() {
    for (const [width, height] of [
      [320, 568],
      [360, 640],
      [390, 844],
    ]) {
      await page.setViewportSize({ width, height });
      for (const fontScale of [2, 1.5, 1.3, 1.15, 1]) {
        await app.controls.setFontScale(fontScale);
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await expect
          .poll(async () => {
            const content = await app.getScreen().getByTestId('screen-content').boundingBox();
            return 1 - (content.y + content.height) / height;
          }, `${width} x ${height} at ${fontScale}`)
          .toBeLessThan(0.3);
      }
    }
  }
  await app.launchApp();
  await app.controls.addWorkouts(WEEK_OF_18_5);
  await editor.openNewWorkout();
  await expectSmallFooter();
  await editor.otherDays.click();
  await editor.getDay('2027-01-03').click();
  await editor.getDay('2027-01-04').click();
  await expectSmallFooter();
  await app.controls.failNextWrite();
  await editor.saveButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expectSmallFooter();
});
