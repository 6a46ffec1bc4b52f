import { availableParallelism } from 'node:os';
import { findChromium } from '../dev/browser/launch.js';
import { getWorkerProfile, PROFILES } from '../dev/profiles.js';
import { startEmulators } from '../dev/runner/emulators.js';
import { servePreviewBuild } from '../dev/runner/preview.js';
import { runCommand, runProcess } from '../dev/runner/processes.js';
import { findWebKitDriver, IS_WEBKIT_EXCLUDED } from './support/webview/webKitDriver.js';

// Usage: npm test [-- <Jest arguments>]. With arguments, only Jest runs.

const MAX_WORKER_COUNT = 4;
const workerCount = Number(
  process.env.TEST_WORKER_COUNT ?? Math.min(MAX_WORKER_COUNT, Math.ceil(availableParallelism() * 0.75)),
);

await runCommand(async (addCleanup) => {
  const jestArguments = process.argv.slice(2);
  const includesBrowser = jestArguments.length === 0;
  if (includesBrowser) findChromium();
  if (includesBrowser && !IS_WEBKIT_EXCLUDED) findWebKitDriver();
  const profiles = Array.from({ length: workerCount }, (value, index) => getWorkerProfile(index + 1));
  // The first starts alone, because the Firebase CLI downloads its Firestore emulator on first use.
  await startEmulators(profiles[0], addCleanup);
  await Promise.all(profiles.slice(1).map((profile) => startEmulators(profile, addCleanup)));

  // A zone west of UTC exposes code that confuses an instant with a calendar date.
  const jestExitCode = await runProcess('npx', ['jest', `--maxWorkers=${workerCount}`, ...jestArguments], {
    env: { TZ: 'America/Chicago' },
  });
  if (jestExitCode !== 0 || !includesBrowser) return jestExitCode;

  await servePreviewBuild(PROFILES.test, addCleanup);
  const playwrightExitCode = await runProcess('npx', ['playwright', 'test']);
  if (IS_WEBKIT_EXCLUDED) console.warn('WEBKIT_DRIVER=none: the WebKit tests were left out.');
  return playwrightExitCode;
});
