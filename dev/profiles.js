import { FUNCTIONS_REGION } from '../functions/domain/region.js';

function createProfile(name, portOffset) {
  const ports = {
    firestore: 8080,
    preview: 8081,
    auth: 9099,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    websocket: 9150,
    eventarc: 9299,
    tasks: 9499,
  };
  return {
    name,
    // The Firebase CLI never contacts the network for a `demo-` project.
    projectId: `demo-porchlight-${name}`,
    ports: Object.fromEntries(Object.entries(ports).map(([service, port]) => [service, port + portOffset])),
  };
}

/** Each command has its own project and ports, so tests and tools can run beside `npm run dev`. */
export const PROFILES = {
  dev: createProfile('dev', 0),
  test: createProfile('test', 10_000),
  tools: createProfile('tools', 20_000),
};

/**
 * Each Jest worker has its own emulators, which it empties between test files: the Firestore emulator runs every
 * listener's query again on each write, so a shared one slows down with each test. `workerId` starts at 1.
 */
export function getWorkerProfile(workerId) {
  const workerIndex = Number(workerId) - 1;
  return workerIndex === 0 ? PROFILES.test : createProfile(`test-${workerId}`, 10_000 + 10 * workerIndex);
}

export const LOOPBACK_HOST = '127.0.0.1';

export function getFunctionUrl({ projectId, ports }, functionName, host = LOOPBACK_HOST) {
  return `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/${functionName}`;
}

export const getPreviewUrl = ({ ports }) => `http://localhost:${ports.preview}`;
