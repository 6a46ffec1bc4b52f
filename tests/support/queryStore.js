import { parseRecord } from '../../functions/domain/records';
import { createLocalStore } from '../../src/services/localStore';
import { createQueryStore } from '../../src/stores/queries/queryStore';
import { selectQueryData } from '../../src/stores/queries/selectors';
import { createUserStorage } from '../../src/stores/userStorage';
import { createMemoryStorage } from './memoryStorage';

export const TENANCY_ID = 't1';

/** Starts a query store over `asyncStorage`, with a database whose listeners the test drives. */
export async function openQueryStore({ asyncStorage = createMemoryStorage(), downloadedUrls = [] } = {}) {
  const localStore = createLocalStore(asyncStorage);
  await localStore.load();
  const listeners = new Map();
  const fileUrls = new Set(downloadedUrls);
  const callbacks = { onAccessDenied: jest.fn(), reportError: jest.fn() };
  const database = {
    watchQuery: jest.fn((query, listener) => {
      listeners.set(query.key, { ...listener, query });
      return () => listeners.delete(query.key);
    }),
  };
  let time = 0;
  const store = createQueryStore({
    ...callbacks,
    database,
    storage: createUserStorage(localStore, 'u1', 'cache'),
    downloads: { hasFile: (url) => fileUrls.has(url), removeFile: async (url) => fileUrls.delete(url) },
    getCurrentTime: () => (time += 1),
  });
  store.start();

  /** Delivers a server snapshot to the listener of `query`. */
  function sendSnapshot(query, data) {
    const toRecord = (fields) => parseRecord(query.collectionName, { tenancyId: TENANCY_ID, ...fields });
    listeners.get(query.key).onData(Array.isArray(data) ? data.map(toRecord) : data && toRecord(data));
  }

  /** Watches `query` and delivers its first snapshot. Returns the function that stops watching. */
  function watchWithSnapshot(query, data) {
    const stopWatching = store.watchQuery(query);
    sendSnapshot(query, data);
    return stopWatching;
  }

  const readData = (query, options) => selectQueryData(store.getState(), query, options);

  return {
    ...callbacks,
    store,
    database,
    asyncStorage,
    fileUrls,
    sendSnapshot,
    watchWithSnapshot,
    readData,
    readIds: (query, options) => readData(query, options)?.map(({ id }) => id),
    getListener: (query) => listeners.get(query.key),
    restartStore: () => openQueryStore({ asyncStorage, downloadedUrls: fileUrls }),

    /** Watches `query` for one snapshot, as a screen that is opened and closed does. */
    async visitQuery(query, data) {
      watchWithSnapshot(query, data)();
      await Promise.resolve();
    },
  };
}

/** Returns `count` shared documents, newest first, with the ids `d{count}` down to `d1`. */
export const createDocuments = (count, fields) =>
  Array.from({ length: count }, (value, index) => count - index).map((number) => ({
    id: `d${number}`,
    kind: 'shared',
    fileUrl: `media://d${number}`,
    createdAt: number,
    ...fields,
  }));
