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

export const launchBrowser = (extraArguments) => chromium.launch(getLaunchOptions(extraArguments));
