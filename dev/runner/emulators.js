import { createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { getMediaDirectory } from '../fakes/server/providers.js';
import { LOOPBACK_HOST } from '../profiles.js';
import { requireFreePort, requireProgram, waitForFreePort } from './prerequisites.js';
import { ROOT_DIRECTORY, SetupError, startProcess, stopProcessTree } from './processes.js';

/** The CLI reads hosts and ports only from a file, which must sit above the sources that it names. */
function writeConfig({ name, ports }, host) {
  const getAddress = (service, serviceHost = LOOPBACK_HOST) => ({ host: serviceHost, port: ports[service] });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators: {
      auth: getAddress('auth', host),
      firestore: { ...getAddress('firestore', host), websocketPort: ports.websocket },
      functions: getAddress('functions', host),
      ...Object.fromEntries(
        ['hub', 'logging', 'eventarc', 'tasks'].map((service) => [service, getAddress(service)]),
      ),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const fileName = `firebase.${name}.local.json`;
  writeFileSync(join(ROOT_DIRECTORY, fileName), JSON.stringify(config));
  return fileName;
}

/** Starts empty emulators and resolves once they accept requests. Their output goes to `.local/`. */
export async function startEmulators(profile, addCleanup, { host = LOOPBACK_HOST } = {}) {
  requireProgram(['java'], 'Install Java 17 or later for the Firestore emulator.');
  const firebasePath = requireProgram(
    ['firebase'],
    'Install the Firebase CLI: npm install --global firebase-tools@14',
  );
  for (const [service, port] of Object.entries(profile.ports)) await requireFreePort(port, service);

  rmSync(getMediaDirectory(profile.projectId), { recursive: true, force: true });
  mkdirSync(join(ROOT_DIRECTORY, '.local'), { recursive: true });
  const logPath = join('.local', `emulators-${profile.name}.log`);
  const log = createWriteStream(join(ROOT_DIRECTORY, logPath));
  const commandArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    profile.projectId,
    '--config',
    writeConfig(profile, host),
  ];
  // Detached, so that Ctrl-C reaches only this process, which then stops the whole tree.
  const child = startProcess(firebasePath, commandArguments, {
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  });
  addCleanup(async () => {
    await stopProcessTree(child);
    // The Firestore emulator's JVM holds its ports for a moment after the CLI has exited.
    await Promise.all([profile.ports.firestore, profile.ports.websocket].map(waitForFreePort));
  });
  child.stdout.pipe(log);
  child.stderr.pipe(log);

  await new Promise((resolve, reject) => {
    const rejectStartup = () =>
      reject(new SetupError(`The Firebase emulators did not start. See ${logPath}.`));
    child.on('exit', rejectStartup);
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) rejectStartup();
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

/** Runs `writeRecords` with Firestore triggers off, so that seeded history sends no notifications. */
export async function runWithoutTriggers({ ports }, writeRecords) {
  const callHub = (action) =>
    fetch(`http://${LOOPBACK_HOST}:${ports.hub}/functions/${action}`, { method: 'PUT' });
  await callHub('disableBackgroundTriggers');
  try {
    return await writeRecords();
  } finally {
    await callHub('enableBackgroundTriggers');
  }
}
