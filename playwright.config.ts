import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, screenSizes } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 6),
  reporter: 'dot',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions,
    viewport: screenSizes.phone,
    locale: 'en-GB',
    timezoneId: 'Asia/Ulaanbaatar',
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
