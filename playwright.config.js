// Browser tests run on the production build in dist/demo, in the system's Chromium.
import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT, buildLaunchOptions } from './test/e2e/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    launchOptions: buildLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
