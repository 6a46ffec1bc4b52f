import { chromium } from '@playwright/test';
import { requireProgram } from '../runner/prerequisites.js';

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

export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  return requireProgram(names, 'Install Chromium, or set CHROMIUM_PATH.');
}
