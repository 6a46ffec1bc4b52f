import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { createManagerConsole } from '../manager/console.js';
import { getPreviewUrl, LOOPBACK_HOST, PROFILES } from '../profiles.js';
import { describeSeed, seedBuilding } from '../seed/building.js';
import { runWithoutTriggers, startEmulators } from './emulators.js';
import { getMetroCommand } from './metro.js';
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
  const { metroArguments, env } = getMetroCommand({ isLan, port: profile.ports.preview });
  const metro = startProcess('npx', metroArguments, { env });
  addCleanup(() => stopProcessTree(metro));
  const [exitCode] = await once(metro, 'exit');
  return exitCode;
});
