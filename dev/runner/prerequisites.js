import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { SetupError } from './processes.js';

export function requireProgram(names, installInstruction) {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupError(`${names[0]} is not on PATH. ${installInstruction}`);
  return path;
}

export async function requireFreePort(port, serviceName) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} (${serviceName}) is in use. Stop the program that holds it and try again.`,
    );
  }
  await once(server.close(), 'close');
}
