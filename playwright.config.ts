import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // At this width the preview renders the app directly, without its desktop frame.
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
});
