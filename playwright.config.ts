import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './dev/chromium';

const APP_URL = 'http://127.0.0.1:8099';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.build/e2e-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, baseURL: APP_URL, launchOptions: CHROMIUM, screenshot: 'only-on-failure', actionTimeout: 20_000 },
  webServer: { command: 'tsx test/e2e/support/serve.ts', url: APP_URL },
});
