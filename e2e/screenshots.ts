import { forEachDisplayMode } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/screenStates';

/** Longer than the gauge and sample-week animations. */
const ANIMATION_DELAY_MS = 1000;

test('captures every screen in every display mode', async ({ app, page }) => {
  await app.launchApp(null);
  let screenIndex = 0;
  await visitEveryScreen(app, async (screenName) => {
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const fileName = `${String(++screenIndex).padStart(2, '0')}-${screenName}.png`;
    await forEachDisplayMode(app, (modeName) =>
      page.screenshot({ path: `screenshots/${modeName}/${fileName}` }),
    );
  });
});
