import { WriteBatch } from 'firebase-admin/firestore';
import { createBackend } from './backend';
import { createFaultInjector } from './faults';

const { commit } = WriteBatch.prototype;

afterEach(() => {
  WriteBatch.prototype.commit = commit;
});

/** A backend in which every provider call, Auth deletion and Firestore write is a step that can be interrupted. */
export function createFaultyBackend() {
  const faults = createFaultInjector();
  const wrapProviders = (providers) =>
    Object.fromEntries(
      Object.entries(providers).map(([name, provider]) => [name, faults.wrapObject(provider)]),
    );
  const backend = createBackend({ wrapProviders });
  backend.firestore.runTransaction = faults.wrapFunction(backend.firestore.runTransaction);
  backend.auth.deleteUser = faults.wrapFunction(backend.auth.deleteUser);
  // A single-document write commits a batch of one.
  WriteBatch.prototype.commit = faults.wrapFunction(commit);
  return { ...backend, faults };
}
