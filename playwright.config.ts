import { defineConfig } from '@playwright/test';
import { browserLaunchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/start-backend.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // Real engines on a shared machine are now and then slower than the app's own 8 s timeout.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    serviceWorkers: 'block',
    launchOptions: browserLaunchOptions(),
  },
});
