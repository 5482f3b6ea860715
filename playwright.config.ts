import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/server/chromium';

const port = process.env.PORT ?? '8090';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: process.env.SAMPLES_DIRECTORY ? 'test/samples' : 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
  },
  webServer: {
    command: 'npm run serve:web',
    url: baseURL,
    env: { PORT: port },
    // An explicit PORT selects a server that is already running, such as `npm run dev`.
    reuseExistingServer: Boolean(process.env.PORT),
  },
});
