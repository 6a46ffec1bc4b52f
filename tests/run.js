import { findChromium } from '../dev/browser/launch.js';
import { PROFILES } from '../dev/profiles.js';
import { startEmulators } from '../dev/runner/emulators.js';
import { servePreviewBuild } from '../dev/runner/preview.js';
import { runCommand, runProcess } from '../dev/runner/processes.js';

// Usage: npm test [-- <Jest arguments>]. With arguments, only Jest runs.

await runCommand(async (addCleanup) => {
  const jestArguments = process.argv.slice(2);
  const includesBrowser = jestArguments.length === 0;
  if (includesBrowser) findChromium();
  await startEmulators(PROFILES.test, addCleanup);

  // A zone west of UTC exposes code that confuses an instant with a calendar date.
  const jestExitCode = await runProcess('npx', ['jest', ...jestArguments], {
    env: { TZ: 'America/Chicago' },
  });
  if (jestExitCode !== 0 || !includesBrowser) return jestExitCode;

  await servePreviewBuild(PROFILES.test, addCleanup);
  return runProcess('npx', ['playwright', 'test']);
});
