import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './support/findChromiumPath';

export default defineConfig({
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screens', testDir: 'screens' },
  ],
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 360, height: 780 },
    actionTimeout: 20_000,
    // On another calendar day than India for half of each day. The app must show India's dates.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // Playwright itself disables background networking, component updates, sync and first run.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
