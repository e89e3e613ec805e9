import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not Europe/Rome, so that any use of the phone's time zone shows.
    timezoneId: 'America/New_York',
    // Chromium treats an intercepted page as public, and the server listens on loopback.
    permissions: ['local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
  ],
});
