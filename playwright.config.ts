import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.spec.ts', grep: /@accessibility/, timeout: 180_000 },
    { name: 'screenshots', testMatch: 'screenshots.ts', timeout: 300_000 },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000, workers: 1 },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: { command: `sirv dev/dist --host localhost --port ${port} --etag --quiet`, port },
});
