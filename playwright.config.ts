import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.E2E_PORT ?? 4173);
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

const DISABLED_FEATURES = [
  // These start extra renderers for each browser context, a third of a test's CPU time.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own list, which includes these.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.spec.ts', grep: /@accessibility/, timeout: 180_000 },
    { name: 'screenshots', testMatch: 'screenshots.ts', timeout: 300_000 },
    {
      name: 'benchmark',
      testMatch: '*.benchmark.ts',
      timeout: 900_000,
      workers: 1,
      use: { launchOptions: { executablePath } },
    },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath,
      args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`],
    },
  },
  webServer: { command: `sirv dev/dist --host localhost --port ${port} --etag --quiet`, port },
});
