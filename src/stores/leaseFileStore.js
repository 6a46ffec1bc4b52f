import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import { getDocumentQuery, getTenanciesQuery } from '../services/queries';
import { getDownloadKey } from '../utils/downloadKey';
import { selectLeaseDocument, selectQueryData } from './queries/selectors';

/** Keeps the lease document of each of the tenant's homes on the phone. `savedKeys` lists their download keys. */
export function createLeaseFileStore({ uid, queries, pinnedFiles, reportError }) {
  const store = createStore(() => ({ savedKeys: [] }));
  const stopFunctionsByKey = new Map();
  let controller;
  let unsubscribe;
  let target = null;
  let pendingSync = Promise.resolve();

  function watchDocuments(documentQueries) {
    for (const [key, stopWatching] of stopFunctionsByKey) {
      if (documentQueries.some((query) => query.key === key)) continue;
      stopFunctionsByKey.delete(key);
      stopWatching();
    }
    for (const query of documentQueries) {
      if (!stopFunctionsByKey.has(query.key)) stopFunctionsByKey.set(query.key, queries.watchQuery(query));
    }
  }

  async function updateSavedKeys(downloadKeys) {
    const uris = await Promise.all(downloadKeys.map(pinnedFiles.getUri));
    store.setState({ savedKeys: downloadKeys.filter((key, index) => uris[index]) });
  }

  async function applyTarget() {
    if (!target) return;
    const { downloadKeys, isComplete } = target;
    // A record that has not loaded may still name a pinned file.
    if (isComplete) await pinnedFiles.removeFilesExcept(downloadKeys);
    await updateSavedKeys(downloadKeys);
    for (const key of downloadKeys) await pinnedFiles.pinFile(key, controller.signal).catch(reportError);
    await updateSavedKeys(downloadKeys);
  }

  /** Runs are sequential, so that a cleanup never deletes another run's partial file. */
  function syncFiles() {
    pendingSync = pendingSync.then(applyTarget).catch(reportError);
  }

  function handleQueryState(state) {
    const tenancies = selectQueryData(state, getTenanciesQuery(uid));
    if (!tenancies) return;
    watchDocuments(
      tenancies.map(({ leaseDocumentId }) => getDocumentQuery('documents', leaseDocumentId)).filter(Boolean),
    );
    const documents = tenancies.map((tenancy) => selectLeaseDocument(state, tenancy));
    const nextTarget = {
      downloadKeys: documents.filter((document) => document?.fileUrl).map(getDownloadKey),
      isComplete: !documents.includes(undefined),
    };
    if (dequal(nextTarget, target)) return;
    target = nextTarget;
    syncFiles();
  }

  return {
    ...store,
    syncFiles,

    start() {
      unsubscribe?.();
      controller = new AbortController();
      unsubscribe = queries.subscribe(handleQueryState);
      handleQueryState(queries.getState());
    },

    stop() {
      controller?.abort();
      unsubscribe?.();
      target = null;
      watchDocuments([]);
    },
  };
}
