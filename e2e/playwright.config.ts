import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../out/e2e-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 800, height: 876 },
    timezoneId: 'America/Denver',
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Machines without a GPU draw the map in software, where endless animations use a whole core.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath, args: ['--disable-quic', '--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    {
      name: 'screenshots',
      testDir: './screenshots',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
