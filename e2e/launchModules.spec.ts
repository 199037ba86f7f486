import { expect, test } from './support/fixtures';

/** Each marker is a string literal that occurs only in its library. */
const DEFERRED_LIBRARY_MARKERS = ['onKeyboardMoveReanimated', 'MiniSearch: '];

test('launch evaluates neither the keyboard nor the search library', async ({ app, page }) => {
  await app.launchApp('four-weeks');
  await page.coverage.startJSCoverage();
  await app.restartApp();
  await expect(page.getByTestId('home-total')).toBeVisible();
  const scripts = await page.coverage.stopJSCoverage();

  function isModuleEvaluated(marker) {
    const { source, functions } = scripts.findLast((script) => script.source.includes(marker));
    const offset = source.indexOf(marker);
    // The range at offset 0 is the script itself; the next enclosing one is the module's factory.
    return functions.some(
      ({ ranges: [{ startOffset, endOffset, count }] }) =>
        startOffset > 0 && startOffset < offset && offset < endOffset && count > 0,
    );
  }

  expect(isModuleEvaluated('useSetSnackbar requires')).toBe(true);
  expect(DEFERRED_LIBRARY_MARKERS.filter(isModuleEvaluated)).toEqual([]);
});
