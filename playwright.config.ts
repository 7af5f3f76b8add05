import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PreviewOptions } from './e2e/support/fixtures';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_COMMANDS.map(command => path.join(directory, command)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

const screenshotTests = { testMatch: '**/*.screenshots.ts' };

export default defineConfig<PreviewOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/servePreview.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    // Far from Asia/Kolkata, so that a date read in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'light', ...screenshotTests },
    { name: 'dark', ...screenshotTests, use: { colorScheme: 'dark' } },
    {
      name: 'small-telugu',
      ...screenshotTests,
      use: { viewport: { width: 320, height: 568 }, language: 'te' },
    },
    { name: 'large-text', ...screenshotTests, use: { fontScale: 2 } },
    { name: 'bench', testMatch: '**/*.bench.ts', timeout: 0, use: { deviceScaleFactor: 1 } },
  ],
});
