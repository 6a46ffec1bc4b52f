import { createStore } from 'zustand/vanilla';
import { getDownloadKey } from '../../utils/downloadKey';
import { getBackoffDelayMs } from '../backoff';
import { applySnapshot } from './cacheState';
import { readCache, writeCache } from './cacheStorage';
import { selectRetainedState } from './retention';

/**
 * @typedef {object} ListenerState
 * @property {'live' | 'unreachable' | 'failed'} status
 * @property {Error} [error] Set while `status` is `failed`.
 *
 * @typedef {object} QueryState
 * @property {Map<string, object>} records The only copy of each record, by Firestore path.
 * @property {Map<string, import('./cacheState').QueryResult>} results By query key.
 * @property {Record<string, ListenerState | undefined>} listeners By query key, from a listener's first event.
 *
 * @typedef {object} QueryActions
 * @property {(query: import('../../services/queries').Query) => () => void} watchQuery Watches `query` until
 *   the returned function is called. Subscribers share one listener, which has the largest of their limits.
 * @property {() => void} start Starts every listener, or restarts it with the current credentials.
 * @property {() => void} retryFailedQueries Restarts the failed listeners without waiting for their backoff.
 * @property {() => void} stop
 *
 * @typedef {import('zustand').StoreApi<QueryState> & QueryActions} QueryStore
 */

const listDownloadKeys = (record) =>
  [getDownloadKey(record), record.photoUrl, ...(record.photos ?? []).map(getDownloadKey)].filter(Boolean);

/** Returns the files of documents that were removed or given another file. */
function findUnreferencedKeys(previousRecords, records) {
  const collectKeys = (source) => [...source.values()].map(getDownloadKey).filter(Boolean);
  const downloadKeys = new Set(collectKeys(records));
  return collectKeys(previousRecords).filter((downloadKey) => !downloadKeys.has(downloadKey));
}

/** @returns {QueryStore} */
export function createQueryStore({
  database,
  storage,
  downloads,
  getCurrentTime,
  onAccessDenied,
  reportError,
}) {
  const watchers = new Map();
  const store = createStore(() => ({ ...readCache(storage), listeners: {} }));
  let isStarted = false;

  const setListenerState = (key, listenerState, cacheState) =>
    store.setState(({ listeners }) => ({ ...cacheState, listeners: { ...listeners, [key]: listenerState } }));

  /** Writes what fits on disk, and evicts the rest from memory unless a watched query holds it. */
  function persistCache() {
    const { records, results } = store.getState();
    const retained = selectRetainedState(store.getState(), {
      isWatched: (key) => watchers.has(key),
      hasDownload: (record) => listDownloadKeys(record).some(downloads.hasFile),
    });
    writeCache(storage, retained).catch(reportError);
    if (retained.records.size === records.size && retained.results.size === results.size) return;
    const watchedResults = [...results].filter(([key]) => watchers.has(key));
    const watchedRecords = watchedResults
      .flatMap(([, result]) => result.recordPaths)
      .map((recordPath) => [recordPath, records.get(recordPath)]);
    store.setState({
      records: new Map([...retained.records, ...watchedRecords]),
      results: new Map([...retained.results, ...watchedResults]),
    });
  }

  function handleData(watcher, data, rowCount) {
    const { query } = watcher;
    const state = store.getState();
    const liveKeys = [...watchers.keys()].filter((key) => state.listeners[key]?.status === 'live');
    const cacheState = applySnapshot(state, { query, data, rowCount, updatedAt: getCurrentTime(), liveKeys });
    watcher.failureCount = 0;
    setListenerState(query.key, { status: 'live' }, cacheState);
    for (const downloadKey of findUnreferencedKeys(state.records, cacheState.records)) {
      downloads.removeFile(downloadKey).catch(reportError);
    }
    persistCache();
  }

  function handleError(watcher, error) {
    watcher.failureCount += 1;
    watcher.retryTimer = setTimeout(() => startListening(watcher), getBackoffDelayMs(watcher.failureCount));
    setListenerState(watcher.query.key, { status: 'failed', error });
    reportError(error);
    if (error.code === 'permission-denied' && watcher.failureCount === 1) onAccessDenied();
  }

  function stopListening(watcher) {
    clearTimeout(watcher.retryTimer);
    watcher.unsubscribe?.();
    watcher.unsubscribe = undefined;
  }

  function startListening(watcher) {
    stopListening(watcher);
    if (!isStarted) return;
    watcher.unsubscribe = database.watchQuery(watcher.query, {
      onData: (data, rowCount) => handleData(watcher, data, rowCount),
      onUnreachable: () => setListenerState(watcher.query.key, { status: 'unreachable' }),
      onError: (error) => handleError(watcher, error),
    });
  }

  /** Gives the listener the largest limit among its subscribers, or ends it if it has none. */
  function reconcileListener(key) {
    const watcher = watchers.get(key);
    if (!watcher) return;
    const [widestQuery] = [...watcher.subscribedQueries].sort((left, right) => right.limit - left.limit);
    if (!widestQuery) {
      stopListening(watcher);
      watchers.delete(key);
      setListenerState(key, undefined);
    } else if (!watcher.query || widestQuery.limit !== watcher.query.limit) {
      watcher.query = widestQuery;
      startListening(watcher);
    }
  }

  return {
    ...store,

    watchQuery(query) {
      if (!watchers.has(query.key)) watchers.set(query.key, { subscribedQueries: [], failureCount: 0 });
      const { subscribedQueries } = watchers.get(query.key);
      subscribedQueries.push(query);
      reconcileListener(query.key);
      return () => {
        subscribedQueries.splice(subscribedQueries.indexOf(query), 1);
        // A hook that changes its limit subscribes again in the same tick, and needs only one restart.
        Promise.resolve(query.key).then(reconcileListener);
      };
    },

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
