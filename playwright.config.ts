import { defineConfig } from '@playwright/test';
import { CHROMIUM_FOR_TESTS, PHONE } from './dev/chromium';

const APP_URL = 'http://127.0.0.1:8099';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.build/e2e-results',
  fullyParallel: true,
  // One more than the cores, since a test often waits for the app's own timers.
  workers: 3,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: APP_URL,
    launchOptions: CHROMIUM_FOR_TESTS,
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
  },
  webServer: { command: 'tsx test/e2e/support/serve.ts', url: APP_URL },
});
