import { defineConfig } from '@playwright/test';

import { findChromium } from '../browser/support/hosts';

export default defineConfig({
  forbidOnly: true,
  workers: 1,
  timeout: 60_000,
  reporter: 'list',
  outputDir: '../../test-results/hosts',
  use: { offline: true, launchOptions: { executablePath: findChromium() } },
});
