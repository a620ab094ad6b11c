import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE_IN_LONDON } from './test/e2e/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE_IN_LONDON, actionTimeout: 15_000, screenshot: 'only-on-failure', launchOptions },
});
