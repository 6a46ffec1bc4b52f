import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import { getTenanciesQuery } from '../services/queries';
import { getBackoffDelayMs } from './backoff';
import { createQueryCache } from './queryCache';

/** Keeps the identity of unchanged records, so that memoized rows do not render again. */
function reuseUnchanged(previous, next) {
  if (dequal(previous, next)) return previous;
  if (!Array.isArray(previous) || !Array.isArray(next)) return next;
  const previousById = new Map(previous.map((record) => [record.id, record]));
  return next.map((record) =>
    dequal(previousById.get(record.id), record) ? previousById.get(record.id) : record,
  );
}

/** The tenancies query is watched for the whole session, so its listener stands for the connection. */
export const isServerUnreachable = ({ entries }, uid) =>
  entries[getTenanciesQuery(uid).key]?.status === 'unreachable';

/** Returns a query's data, or undefined. A document that was never opened is served from any list that has it. */
export function selectQueryData(entries, query) {
  const data = entries[query.key]?.data;
  if (data || !query.documentId) return data;
  if (entries[query.key]?.status === 'live') return data;
  const lists = Object.values(entries).filter(
    (entry) => entry.collectionName === query.collectionName && Array.isArray(entry.data),
  );
  return lists.flatMap((entry) => entry.data).find((record) => record.id === query.documentId) ?? data;
}

/**
 * Shares one listener per query and caches its result. An entry's `status` is `live`, `unreachable` or
 * `failed` while it is watched. Only a server snapshot replaces `data`.
 */
export function createQueryStore({ database, storage, getCurrentTime, onAccessDenied }) {
  const watchers = new Map();
  const cache = createQueryCache({ storage, isKeyInUse: (key) => watchers.has(key) });
  const store = createStore(() => ({ entries: cache.readEntries() }));
  let isStarted = false;

  function updateEntry(key, changes) {
    store.setState(({ entries }) => ({ entries: { ...entries, [key]: { ...entries[key], ...changes } } }));
  }

  function stopListening(watcher) {
    clearTimeout(watcher.retryTimer);
    watcher.unsubscribe?.();
  }

  function startListening(watcher) {
    stopListening(watcher);
    if (!isStarted) return;
    const { key, collectionName, limit } = watcher.query;
    watcher.unsubscribe = database.watchQuery(watcher.query, {
      onData(nextData) {
        watcher.failureCount = 0;
        const data = reuseUnchanged(store.getState().entries[key]?.data, nextData);
        const entry = { collectionName, data, updatedAt: getCurrentTime() };
        updateEntry(key, { ...entry, limit, status: 'live' });
        cache.writeEntry(key, entry);
      },
      onUnreachable: () => updateEntry(key, { status: 'unreachable' }),
      onError(error) {
        watcher.failureCount += 1;
        watcher.retryTimer = setTimeout(
          () => startListening(watcher),
          getBackoffDelayMs(watcher.failureCount),
        );
        updateEntry(key, { status: 'failed' });
        if (error.code === 'permission-denied' && watcher.failureCount === 1) onAccessDenied();
      },
    });
  }

  return {
    ...store,

    /** Watches `query` until the returned function is called. A larger `limit` widens the shared listener. */
    watchQuery(query) {
      const watcher = watchers.get(query.key) ?? { subscriberCount: 0, failureCount: 0 };
      watchers.set(query.key, watcher);
      watcher.subscriberCount += 1;
      if (!watcher.query || query.limit > watcher.query.limit) {
        watcher.query = query;
        startListening(watcher);
      }
      return () => {
        watcher.subscriberCount -= 1;
        if (watcher.subscriberCount > 0) return;
        stopListening(watcher);
        watchers.delete(query.key);
        updateEntry(query.key, { status: undefined });
      };
    },

    /** Starts every listener, or restarts it with the current credentials. */
    start() {
      isStarted = true;
      watchers.forEach(startListening);
    },

    retryFailedQueries() {
      [...watchers.values()].filter((watcher) => watcher.failureCount > 0).forEach(startListening);
    },

    stop() {
      isStarted = false;
      watchers.forEach(stopListening);
    },
  };
}
