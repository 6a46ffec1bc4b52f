import { chromium } from '@playwright/test';
import { findChromium } from '../runner/preview.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const getLaunchOptions = (extraArguments = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    ...extraArguments,
  ],
});

/** Playwright's own Ctrl-C handler would exit the process before the caller has stopped the emulators. */
export const launchBrowser = (extraArguments) =>
  chromium.launch({ ...getLaunchOptions(extraArguments), handleSIGINT: false });
