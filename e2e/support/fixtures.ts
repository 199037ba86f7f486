import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Provides `app`, and fails a test on any uncaught exception or console error. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && errors.push(`${message.text()} (${message.location().url})`),
    );
    await runTest(new AppPage(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
