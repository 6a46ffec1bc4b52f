import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_VIEWPORT } from './dev/browser/launch.js';
import { getPreviewUrl, PROFILES } from './dev/profiles.js';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: '.local/playwright',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { baseURL: getPreviewUrl(PROFILES.test), viewport: PHONE_VIEWPORT, launchOptions: getLaunchOptions() },
});
