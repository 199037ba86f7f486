import { expect, test } from './support/EditorPage';
import { expectStep } from './support/onboarding';
import { waitForTapInterval } from './support/tapPacing';

const TAP_GAP_SECONDS = 0.25;

test.use({ hasTouch: true });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Touches the screen twice at fixed coordinates. The second touch is sent once `nextElement` is
 * visible, so that it lands on the new controls, and its timestamp is independent of CPU load.
 */
async function doubleTap(locator, nextElement, position = {}) {
  await waitForTapInterval(locator);
  await locator.scrollIntoViewIfNeeded();
  const point = { ...(await getCenter(locator)), ...position };
  const session = await locator.page().context().newCDPSession(locator.page());
  async function sendTap(touchPoint, timestamp) {
    const events = { touchStart: [touchPoint], touchEnd: [] };
    for (const [type, touchPoints] of Object.entries(events)) {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    }
  }
  const timestamp = Date.now() / 1000;
  await sendTap(point, timestamp);
  await expect(nextElement).toBeVisible();
  const secondClick = await locator.page().evaluateHandle(() => ({
    targetName: new Promise((resolve) =>
      addEventListener(
        'click',
        ({ target }) => {
          const control = target.closest('[tabindex="0"]');
          resolve(control?.ariaLabel ?? control?.textContent);
        },
        { capture: true, once: true },
      ),
    ),
  }));
  await sendTap({ x: point.x + 3, y: point.y - 2 }, timestamp + TAP_GAP_SECONDS);
  return secondClick.evaluate(({ targetName }) => targetName);
}

test('a double tap on Save presses neither a tab nor Undo', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  expect(await doubleTap(editor.saveButton, editor.snackbar, { x: 340 })).toContain('Settings');
  await app.expectHomeWeek('1.8', 'Baseline');
  const undoCenter = await getCenter(app.getButton('Undo'));
  await editor.openStoredWorkout();
  await app.getChip('60 minutes').click();

  const secondTarget = await doubleTap(editor.saveButton, editor.snackbar, { x: undoCenter.x });

  expect(secondTarget).toBe('Undo');
  await app.getButton('Back').click();
  await app.expectHomeWeek('3.5', 'Baseline');
});

test('a double tap on "Restore it" keeps the draft', async ({ app, editor }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await editor.duration.fill('75');
  await editor.killApp();
  await app.controls.setCurrentTime('2027-01-09T15:00:00Z');
  await editor.openNewWorkout();

  await doubleTap(app.getButton('Restore it'), app.getButton('Start again'));

  await expect(app.getButton('Start again')).toBeVisible();
  await expect(editor.duration).toHaveValue('75');
});

test('a double tap on "Log this workout" does not save it', async ({ app, editor, page }) => {
  await app.launchApp();
  await page.setViewportSize({ width: 390, height: 560 });
  await app.openTab('Settings');
  await app.getButton(/^About/).click();
  const logButton = app.getButton('Log this workout');
  await logButton.evaluate((element) => element.scrollIntoView({ block: 'end' }));

  expect(await doubleTap(logButton, editor.saveButton)).toContain('Save');

  await editor.killApp();
  await app.expectHomeWeek('0.0', 'Baseline');
});

test('a double tap on Next advances one onboarding step', async ({ app, page }) => {
  await app.launchApp(null);
  const secondStep = page.getByRole('img', { name: 'Step 2 of 6' });

  expect(await doubleTap(app.getButton('Next'), secondStep)).toContain('Next');

  await expectStep(app, 2);
  for (const stepNumber of [3, 4]) {
    await app.getButton('Next').press('Enter');
    await expectStep(app, stepNumber);
  }
});

test('a message on Workout Detail neither moves nor exposes Delete', async ({
  app,
  editor,
  page,
}) => {
  await page.clock.install();
  await app.launchApp();
  await page.setViewportSize({ width: 390, height: 480 });
  await editor.openNewWorkout();
  await editor.saveWorkout();
  await editor.rows.click();
  const deleteButton = app.getButton(/^Delete/);
  const dismissButton = app.getButton('Dismiss message');
  const content = app.getScreen().getByTestId('screen-content');
  const moveDeleteUnderMessage = () =>
    deleteButton.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  async function showMessage(durationChip) {
    await app.getButton('Edit').press('Enter');
    await app.getChip(durationChip).press('Space');
    await editor.saveButton.press('Enter');
    await expect(dismissButton).toBeVisible();
  }

  await moveDeleteUnderMessage();
  expect(await doubleTap(dismissButton, deleteButton)).toContain('Delete');

  await showMessage('45 minutes');
  await content.evaluate((element) => (element.scrollTop = element.scrollHeight));
  const expectedCenter = await getCenter(deleteButton);
  await dismissButton.press('Enter');
  await expect(dismissButton).toBeHidden();
  expect(await getCenter(deleteButton)).toEqual(expectedCenter);

  await showMessage('60 minutes');
  await moveDeleteUnderMessage();
  await waitForTapInterval(dismissButton);
  const { x, y } = await getCenter(dismissButton);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 15_000));
  await expect(dismissButton).toBeHidden();
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getButton('Back').click();
  await app.expectHomeWeek('3.5', 'Baseline');
});

test('plus repeats, while a dialog and a switch take one tap', async ({ app, editor, page }) => {
  await app.launchApp();
  await editor.openNewWorkout();
  await doubleTap(app.getButton('5 minutes more'), editor.duration);
  await expect(editor.duration).toHaveValue('40');

  await app.getButton('Close').click();
  await doubleTap(app.getButton('Keep editing'), editor.duration);
  await expect(editor.duration).toHaveValue('40');
  await editor.saveWorkout();

  await app.openTab('Reports');
  const toggle = page.getByRole('switch', { name: /^Include protocol data/ });
  await doubleTap(toggle, toggle);
  await expect(toggle).toBeChecked();
});
