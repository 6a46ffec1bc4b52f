import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { test as baseTest } from '@playwright/test';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import killTree from 'tree-kill';
import { launchBrowser, PHONE_VIEWPORT } from '../../../dev/browser/launch.js';
import { startProcess } from '../../../dev/runner/processes.js';
import { findWebKitDriver } from './webKitDriver.js';

const LOOPBACK_HOST = '127.0.0.1';
const DRIVER_START_TIMEOUT_MS = 30_000;

async function runWithChromium(runTests) {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
  await runTests({
    openUrl: (url) => page.goto(url),
    runScript: (script, argument) => page.evaluate(script, argument),
  });
  await browser.close();
}

/** Playwright drives only its own patched WebKit, so the system's WebKit is driven through WebDriver. */
async function runWithWebKit(runTests) {
  const [command, ...commandArguments] = findWebKitDriver();
  const port = await findFreePort(LOOPBACK_HOST);
  const driverUrl = `http://${LOOPBACK_HOST}:${port}`;
  const driverProcess = startProcess(command, [...commandArguments, `--port=${port}`]);
  try {
    await waitForServer(driverUrl, DRIVER_START_TIMEOUT_MS);
    const driver = WebDriver.createSession(new Executor(new HttpClient(driverUrl)), new Capabilities());
    await runTests({
      openUrl: (url) => driver.get(url),
      runScript: (script, argument) => driver.executeScript(script, argument),
    });
    await driver.quit();
  } finally {
    // SIGTERM lets Xvfb remove its lock file.
    await promisify(killTree)(driverProcess.pid, 'SIGTERM');
  }
}

const ENGINE_RUNNERS = { chromium: runWithChromium, webkit: runWithWebKit };

/** Adds `webView`, with `loadHtml(html)` and `runScript(script, argument)`, in the project's engine. */
export const test = baseTest.extend({
  engineName: ['chromium', { option: true, scope: 'worker' }],
  engine: [({ engineName }, runTests) => ENGINE_RUNNERS[engineName](runTests), { scope: 'worker' }],

  async webView({ engine }, runTest) {
    let currentHtml;
    const server = createServer((request, response) =>
      response.setHeader('Content-Type', 'text/html').end(currentHtml),
    );
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    await runTest({
      runScript: engine.runScript,
      loadHtml(html) {
        currentHtml = html;
        return engine.openUrl(`http://${LOOPBACK_HOST}:${server.address().port}/`);
      },
    });
    server.close();
    server.closeAllConnections();
  },
});
