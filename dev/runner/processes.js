import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import killTree from 'tree-kill';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));

const OFFLINE_ENVIRONMENT = {
  // The Firebase CLI otherwise waits for `npm view firebase-functions` at each start.
  npm_config_offline: 'true',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
};

/** A problem that the developer can fix from its one-line message. */
export class SetupError extends Error {}

export function startProcess(command, commandArguments, { env, ...options } = {}) {
  return spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
}

/** Resolves to the exit code. */
export async function runProcess(...parameters) {
  const [exitCode] = await once(startProcess(...parameters), 'exit');
  return exitCode ?? 1;
}

export async function stopProcessTree(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  await Promise.all([once(child, 'exit'), promisify(killTree)(child.pid, 'SIGKILL')]);
}

/**
 * Runs a command's `runMain(addCleanup)` and exits with the code it returns. Cleanups run in reverse order on
 * every exit, Ctrl-C included.
 */
export async function runCommand(runMain) {
  const cleanups = [];
  const interrupted = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(
      (signal) => new Promise((resolve) => process.on(signal, () => resolve(130))),
    ),
  );
  let exitCode = 1;
  try {
    exitCode = (await Promise.race([runMain((cleanup) => cleanups.unshift(cleanup)), interrupted])) ?? 0;
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  for (const runCleanup of cleanups) await runCleanup();
  process.exit(exitCode);
}
