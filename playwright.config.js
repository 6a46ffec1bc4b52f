import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_VIEWPORT } from './dev/browser/launch.js';
import { getPreviewUrl, PROFILES } from './dev/profiles.js';
import { IS_WEBKIT_EXCLUDED } from './tests/support/webview/webKitDriver.js';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'chromium', testDir: 'tests/webview', use: { engineName: 'chromium' } },
    ...(IS_WEBKIT_EXCLUDED
      ? []
      : [{ name: 'webkit', testDir: 'tests/webview', use: { engineName: 'webkit' } }]),
  ],
  outputDir: '.local/playwright',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { baseURL: getPreviewUrl(PROFILES.test), viewport: PHONE_VIEWPORT, launchOptions: getLaunchOptions() },
});
