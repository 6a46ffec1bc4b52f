import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { createManagerConsole } from '../manager/console.js';
import { getPreviewUrl, LOOPBACK_HOST, PROFILES } from '../profiles.js';
import { describeSeed, seedBuilding } from '../seed/building.js';
import { runWithoutTriggers, startEmulators } from './emulators.js';
import { copyScannerDecoder } from './preview.js';
import { runCommand, startProcess, stopProcessTree } from './processes.js';

await runCommand(async (addCleanup) => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const profile = PROFILES.dev;

  console.log('Starting the Firebase emulators…');
  await startEmulators(profile, addCleanup, { host: isLan ? '0.0.0.0' : LOOPBACK_HOST });
  await runWithoutTriggers(profile, () => seedBuilding(createManagerConsole(profile)));
  console.log(
    `\n${describeSeed()}\n\nBrowser preview: ${getPreviewUrl(profile)}\nAct as the manager: npm run manager -- --help\n`,
  );

  copyScannerDecoder();
  const metroArguments = [
    'expo',
    'start',
    'dev',
    '--go',
    isLan ? '--lan' : '--localhost',
    '--port',
    String(profile.ports.preview),
  ];
  // Headless mode skips a DevTools download, but also hides the QR code that a phone needs.
  const metro = startProcess('npx', metroArguments, {
    env: isLan ? {} : { EXPO_UNSTABLE_HEADLESS: '1' },
  });
  addCleanup(() => stopProcessTree(metro));
  const [exitCode] = await once(metro, 'exit');
  return exitCode;
});
