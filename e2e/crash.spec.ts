import { expect, test } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { AppPage } from './support/AppPage';

// The `app` fixture is not used, because React logs the error that the boundary catches.
test(
  'a render error displays an accessible recovery screen',
  { tag: '@accessibility' },
  async ({ page }) => {
    const app = new AppPage(page);
    await app.launchApp();

    await app.controls.addWorkouts([
      { start: '2027-01-05T09:00:00+00:00', activityType: 'unknown-key', metOverride: 3 },
    ]);

    await expect(app.getButton('Restart Briskweek')).toBeVisible();
    await expectAccessibleScreen(app);
  },
);
