import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { formatInviteLink } from '../../functions/domain/inviteCode.js';
import { createAppDriver } from '../browser/appDriver.js';
import { createCameraArguments } from '../browser/fakeCamera.js';
import { launchBrowser } from '../browser/launch.js';
import { createManagerConsole } from '../manager/console.js';
import { getPreviewUrl, PROFILES } from '../profiles.js';
import { runWithoutTriggers, startEmulators } from '../runner/emulators.js';
import { servePreviewBuild } from '../runner/preview.js';
import { ROOT_DIRECTORY, runCommand } from '../runner/processes.js';
import { seedBuilding } from '../seed/building.js';
import { TEST_INVITES } from '../seed/logins.js';
import { createCapture } from './capture.js';
import * as accountScenes from './scenes/account.js';
import * as autopayScenes from './scenes/autopay.js';
import * as checkoutScenes from './scenes/checkout.js';
import * as documentScenes from './scenes/documents.js';
import * as insuranceScenes from './scenes/insurance.js';
import * as joiningScenes from './scenes/joining.js';
import * as leaseScenes from './scenes/lease.js';
import * as outboxScenes from './scenes/outbox.js';
import * as paymentScenes from './scenes/payments.js';
import * as questionScenes from './scenes/questions.js';
import * as repairHistoryScenes from './scenes/repairHistory.js';
import * as repairScenes from './scenes/repairs.js';
import * as reportEditorScenes from './scenes/reportEditor.js';
import * as reportPromptScenes from './scenes/reportPrompts.js';
import * as requestChangeScenes from './scenes/requestChanges.js';
import * as sentReportScenes from './scenes/sentReports.js';
import * as statementScenes from './scenes/statement.js';
import * as stateScenes from './scenes/states.js';
import * as unreadMessageScenes from './scenes/unreadMessages.js';

// Usage: npm run screenshots [-- <pattern>], where the pattern selects scenes by name.
// Scenes share the seeded building, so the read-only modules run before those that change it.
const SCENES = {
  ...joiningScenes,
  ...stateScenes,
  ...documentScenes,
  ...leaseScenes,
  ...insuranceScenes,
  ...unreadMessageScenes,
  ...statementScenes,
  ...repairScenes,
  ...questionScenes,
  ...repairHistoryScenes,
  ...sentReportScenes,
  ...outboxScenes,
  ...reportEditorScenes,
  ...requestChangeScenes,
  ...paymentScenes,
  ...checkoutScenes,
  ...autopayScenes,
  ...reportPromptScenes,
  ...accountScenes,
};

const profile = PROFILES.tools;
const outputDirectory = join(ROOT_DIRECTORY, 'screenshots');

async function runScene(browser, [name, captureScene], fixtures) {
  const context = await browser.newContext({
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  try {
    const captureState = await createCapture(page, outputDirectory);
    await page.goto(getPreviewUrl(profile));
    await captureScene({ ...fixtures, app: createAppDriver(page), captureState });
  } catch (error) {
    errors.push(error);
    await page.screenshot({ path: join(outputDirectory, `failed-${name}.png`) });
  }
  await context.close();
  console.log(name, errors.length > 0 ? errors : 'done');
  return errors.length === 0;
}

await runCommand(async (addCleanup) => {
  const scenePattern = new RegExp(process.argv[2] ?? '', 'i');
  mkdirSync(outputDirectory, { recursive: true });
  await startEmulators(profile, addCleanup);
  const manager = createManagerConsole(profile);
  const [seed] = await Promise.all([
    runWithoutTriggers(profile, () => seedBuilding(manager)),
    servePreviewBuild(profile, addCleanup),
  ]);
  const browser = await launchBrowser(
    await createCameraArguments(formatInviteLink(TEST_INVITES.used), 'screenshot-camera'),
  );
  addCleanup(() => browser.close());

  const results = [];
  for (const scene of Object.entries(SCENES).filter(([name]) => scenePattern.test(name))) {
    results.push(await runScene(browser, scene, { ...seed, manager, profile, outputDirectory }));
  }
  return results.every(Boolean) ? 0 : 1;
});
