import { FirestoreMock } from '@firebase-bridge/firestore-admin';
import { TRIGGERS } from '../../functions/handlers/triggers.js';
import { createTriggerQueue, getParams } from '../support/triggerQueue.js';

/**
 * @typedef {object} Database
 * @property {import('firebase-admin/firestore').Firestore} [firestore] Absent for the emulator's.
 * @property {(manager: object) => DatabaseObserver} createObserver
 *
 * @typedef {object} DatabaseObserver
 * @property {() => Promise<object[]>} collectEvents The trigger events since the previous call.
 * @property {(names: string[]) => Promise<object[][]>} readCollections Unparsed documents, oldest first.
 */

// FirestoreMock delays each response and each trigger by this much.
const MOCK_LATENCY_MS = 3;

const waitForMockTriggers = () => new Promise((resolve) => setTimeout(resolve, 2 * MOCK_LATENCY_MS));

function createMemoryObserver(database, firestore) {
  const events = [];
  const collections = new Map();
  const toSnapshot = ({ exists, id, path, updateTime, cloneData }) => ({
    exists,
    id,
    updateTime,
    ref: firestore.doc(path),
    data: cloneData,
  });

  function recordWrite({ doc }) {
    if (!collections.has(doc.parent)) collections.set(doc.parent, new Map());
    const records = collections.get(doc.parent);
    if (doc.exists) records.set(doc.id, { ...doc.data, id: doc.id });
    else records.delete(doc.id);
  }

  database.registerTrigger({ route: '{collectionName}/{id}', callback: recordWrite });
  for (const [name, [route]] of Object.entries(TRIGGERS)) {
    database.registerTrigger({
      route,
      callback({ doc }) {
        const data = { before: toSnapshot(doc.previous), after: toSnapshot(doc) };
        events.push({ name, data, params: getParams(route, doc.path) });
      },
    });
  }

  return {
    async collectEvents() {
      await waitForMockTriggers();
      return events.splice(0);
    },
    async readCollections(names) {
      await waitForMockTriggers();
      return names.map((name) => [...(collections.get(name)?.values() ?? [])]);
    },
  };
}

/**
 * The real Admin SDK over an in-memory server, with one trigger event for each write. Use it inside
 * `runWithFakeTimers`.
 *
 * @returns {Database}
 */
export function createMemoryDatabase() {
  const mock = new FirestoreMock();
  // The functions identify a write by its commit time, so no two may be equal.
  let commitTime = Date.UTC(2027, 0, 1);
  mock.systemTime.custom(() => new Date(commitTime++));
  const controller = mock.createDatabase();
  const firestore = controller.firestore();
  return {
    firestore,
    createObserver: () => createMemoryObserver(controller.database, firestore),
  };
}

/**
 * The Firestore emulator. Its events come from polling, which merges consecutive writes to one document.
 *
 * @returns {Database}
 */
export function createEmulatorDatabase() {
  async function readCollection(firestore, name) {
    const { docs } = await firestore.collection(name).get();
    return docs
      .sort((left, right) => left.createTime.valueOf().localeCompare(right.createTime.valueOf()))
      .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  }

  return {
    createObserver: (manager) => ({
      collectEvents: createTriggerQueue(manager).collectEvents,
      readCollections: (names) => Promise.all(names.map((name) => readCollection(manager.firestore, name))),
    }),
  };
}
