import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import which from 'which';
import { SetupError } from './processes.js';

const PORT_RELEASE_TIMEOUT_MS = 10_000;
const PORT_POLL_INTERVAL_MS = 50;

export function requireProgram(names, installInstruction) {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupError(`${names[0]} is not on PATH. ${installInstruction}`);
  return path;
}

async function isPortFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function requireFreePort(port, serviceName) {
  if (await isPortFree(port)) return;
  throw new SetupError(
    `Port ${port} (${serviceName}) is in use. Stop the program that holds it and try again.`,
  );
}

export async function waitForFreePort(port) {
  const signal = AbortSignal.timeout(PORT_RELEASE_TIMEOUT_MS);
  while (!(await isPortFree(port))) await setTimeout(PORT_POLL_INTERVAL_MS, null, { signal });
}
