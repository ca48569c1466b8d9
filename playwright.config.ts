import { defineConfig } from '@playwright/test';

import { ORIGINS, PHONE } from './test/browser/support/hosts';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Taps and double taps are timed, and a busy CI machine can stretch them. Retries are reported.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, baseURL: ORIGINS.app, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
