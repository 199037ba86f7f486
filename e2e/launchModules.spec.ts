import { expect, test } from './support/EditorPage';

/** Each marker is a string literal that occurs only in its library. */
const KEYBOARD_LIBRARY_MARKER = 'onKeyboardMoveReanimated';
const DEFERRED_LIBRARY_MARKERS = [KEYBOARD_LIBRARY_MARKER, 'MiniSearch: '];

/** Runs in the page. Idle time after Home has rendered is not part of launch. */
function suspendIdleTasksOnHome() {
  const { requestIdleCallback } = window;
  window.requestIdleCallback = (task) =>
    requestIdleCallback((deadline) => {
      if (!document.querySelector('[data-testid=home-total]')) task(deadline);
    });
}

function isModuleEvaluated(scripts, marker) {
  const { source, functions } = scripts.findLast((script) => script.source.includes(marker));
  const offset = source.indexOf(marker);
  // The range at offset 0 is the script itself; the next enclosing one is the module's factory.
  return functions.some(
    ({ ranges: [{ startOffset, endOffset, count }] }) =>
      startOffset > 0 && startOffset < offset && offset < endOffset && count > 0,
  );
}

const listEvaluatedMarkers = (scripts) =>
  DEFERRED_LIBRARY_MARKERS.filter((marker) => isModuleEvaluated(scripts, marker));

test('launch evaluates neither the keyboard nor the search library', async ({ app, page }) => {
  await app.launchApp('four-weeks');
  await page.addInitScript(suspendIdleTasksOnHome);
  await page.coverage.startJSCoverage();
  await app.restartApp();
  await expect(page.getByTestId('home-total')).toBeVisible();
  const scripts = await page.coverage.stopJSCoverage();

  expect(isModuleEvaluated(scripts, 'useSetSnackbar requires')).toBe(true);
  expect(listEvaluatedMarkers(scripts)).toEqual([]);
});

test('launch creates no date formatter before Home has rendered', async ({ app, editor, page }) => {
  await app.launchApp('four-weeks');
  await page.addInitScript(() => {
    window.homeStates = [];
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(DateTimeFormat, args) {
        window.homeStates.push(
          document.querySelector('[data-testid=home-total]') ? 'rendered' : 'absent',
        );
        return new DateTimeFormat(...args);
      },
    });
  });
  await app.restartApp();
  await expect(editor.rows.first()).toBeVisible();

  expect(await page.evaluate(() => window.homeStates[0])).toBe('rendered');
});

test('an idle Home prepares the editor, which then opens without a read', async ({
  app,
  editor,
  page,
}) => {
  await app.launchApp();
  await page.coverage.startJSCoverage();
  await app.restartApp();
  await app.controls.addWorkouts([{ start: '2027-01-06T09:00:00+00:00', durationMin: 47 }]);
  await expect(editor.rows).toHaveCount(1);
  await page.evaluate(() => requestIdleCallback(() => (window.hasIdled = true)));
  await page.waitForFunction(() => window.hasIdled);
  // A backup only reads, and is queued behind the read of the idle task.
  await app.controls.createBackup('a long password');
  expect(listEvaluatedMarkers(await page.coverage.stopJSCoverage())).toEqual([
    KEYBOARD_LIBRARY_MARKER,
  ]);

  await page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
  await editor.openNewWorkout();

  await expect(editor.duration).toHaveValue('47');
});
