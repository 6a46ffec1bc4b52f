import { v5 as deriveUuid } from 'uuid';
import { AppError } from '../../functions/domain/errors';
import { toMediaPath } from '../../functions/domain/media';
import { getFileUrl } from '../utils/downloadKey';

export const MAX_DOWNLOAD_BYTES = 200 * 1024 * 1024;
export const STALL_TIMEOUT_MS = 20_000;
// The record of each download stays in the record cache, which is bounded too.
const MAX_DOWNLOAD_COUNT = 400;
const USE_ORDER_KEY = 'use-order';

export const getLegacyDownloadDirectory = (uid) => `users/${uid}/cache`;

/**
 * Keeps one user's downloads in the cache directory, and evicts the least recently used beyond
 * `MAX_DOWNLOAD_BYTES`. The directory says which files exist, and `storage` only the order of their use.
 * A `downloadKey` is a file's URL, or the result of `getDownloadKey`.
 */
export function createDownloads({ files, mediaStore, storage, uid, reportError }) {
  const directory = `users/${uid}/downloads`;
  const toName = (baseName) => `${directory}/${baseName}`;
  const baseNamesByKey = new Map();
  const transfers = new Map();
  const [, storedOrder] = storage.list().find(([key]) => key === USE_ORDER_KEY) ?? [];
  // From the least recently used. The sizes are 0 until `loadIndex` has listed the directory.
  let byteCounts = new Map(Array.isArray(storedOrder) ? storedOrder.map((baseName) => [baseName, 0]) : []);
  let isStopped = false;

  /** Memoizes the hash, because the record cache asks about every file after each snapshot. */
  function getBaseName(downloadKey) {
    if (!baseNamesByKey.has(downloadKey)) {
      baseNamesByKey.set(downloadKey, deriveUuid(downloadKey, deriveUuid.URL));
    }
    return baseNamesByKey.get(downloadKey);
  }

  /** Release 1.0.1 kept its downloads in the document directory, under the same base names. */
  async function migrateLegacyDownloads() {
    const legacyDirectory = getLegacyDownloadDirectory(uid);
    for (const { baseName } of await files.documents.listFiles(legacyDirectory)) {
      await files.cache.move(
        await files.documents.getUri(`${legacyDirectory}/${baseName}`),
        toName(baseName),
      );
    }
    await files.documents.removeDirectory(legacyDirectory);
  }

  async function loadIndex() {
    await migrateLegacyDownloads().catch(reportError);
    const useOrder = [...byteCounts.keys()];
    const storedFiles = await files.cache.listFiles(directory);
    storedFiles.sort((left, right) => useOrder.indexOf(left.baseName) - useOrder.indexOf(right.baseName));
    byteCounts = new Map(storedFiles.map(({ baseName, byteCount }) => [baseName, byteCount]));
    await evictFiles();
  }

  function deleteFile(baseName) {
    byteCounts.delete(baseName);
    return files.cache.remove(toName(baseName));
  }

  /** The most recently used file always stays, since a screen is about to read it. */
  async function evictFiles() {
    const isOverLimit = () =>
      byteCounts.size > MAX_DOWNLOAD_COUNT ||
      [...byteCounts.values()].reduce((total, byteCount) => total + byteCount, 0) > MAX_DOWNLOAD_BYTES;
    while (byteCounts.size > 1 && isOverLimit()) await deleteFile(byteCounts.keys().next().value);
  }

  /** Makes the file the most recently used, and resolves to its URI. */
  async function recordUse(baseName) {
    const uri = await files.cache.getUri(toName(baseName));
    const byteCount = byteCounts.get(baseName) ?? (await files.inspect(uri)).byteCount;
    byteCounts.delete(baseName);
    byteCounts.set(baseName, byteCount);
    await evictFiles();
    // If a full disk refuses the order, the next launch only evicts in a less accurate one.
    if (!isStopped) storage.set(USE_ORDER_KEY, [...byteCounts.keys()]).catch(() => {});
    return uri;
  }

  /** Aborts with `timeout` when no byte has arrived for `STALL_TIMEOUT_MS`, however long the whole takes. */
  async function downloadFile(downloadKey, transfer) {
    const { signal } = transfer.controller;
    let stallTimer;

    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => transfer.abort(new AppError('timeout', `No data in ${STALL_TIMEOUT_MS} ms`)),
        STALL_TIMEOUT_MS,
      );
    }

    function onProgress({ bytesWritten, totalBytes }) {
      restartStallTimer();
      if (totalBytes > 0) {
        transfer.progressListeners.forEach((listener) => listener(bytesWritten / totalBytes));
      }
    }

    restartStallTimer();
    try {
      const url = await mediaStore.getUrl(toMediaPath(getFileUrl(downloadKey)));
      await files.cache.download(url, toName(getBaseName(downloadKey)), { signal, onProgress });
    } catch (error) {
      throw ['provider-not-configured', 'storage-full'].includes(error.code)
        ? error
        : new AppError('download-failed', error.message);
    } finally {
      clearTimeout(stallTimer);
    }
  }

  async function resolveLocalUri(downloadKey, transfer) {
    await indexLoaded;
    const baseName = getBaseName(downloadKey);
    if (!(await files.cache.getUri(toName(baseName)))) {
      byteCounts.delete(baseName);
      await downloadFile(downloadKey, transfer);
    }
    return recordUse(baseName);
  }

  /** `abort` rejects the transfer at once, since `mediaStore.getUrl` takes no signal. */
  function startTransfer(downloadKey) {
    const transfer = { controller: new AbortController(), progressListeners: [] };
    transfer.promise = new Promise((resolve, reject) => {
      transfer.abort = (error) => {
        reject(error);
        transfer.controller.abort();
      };
      resolveLocalUri(downloadKey, transfer).then(resolve, reject);
    }).finally(() => transfers.delete(downloadKey));
    return transfer;
  }

  const cancelTransfer = (transfer) => transfer?.abort(new AppError('download-failed', 'Transfer cancelled'));
  const indexLoaded = loadIndex().catch(reportError);

  return {
    hasFile: (downloadKey) => byteCounts.has(getBaseName(downloadKey)),

    /** Resolves to a local URI, downloading the file only if it is not on the phone. `onProgress` gets 0 to 1. */
    getLocalUri(downloadKey, onProgress) {
      if (!transfers.has(downloadKey)) transfers.set(downloadKey, startTransfer(downloadKey));
      const transfer = transfers.get(downloadKey);
      if (onProgress) transfer.progressListeners.push(onProgress);
      return transfer.promise;
    },

    /** Stores a copy of `sourceUri` as the download of `downloadKey`. */
    async addFile(downloadKey, sourceUri) {
      await indexLoaded;
      if (isStopped) return;
      const baseName = getBaseName(downloadKey);
      try {
        await files.cache.copy(sourceUri, toName(baseName));
        await recordUse(baseName);
      } catch (error) {
        // The file can be downloaded later, so a full disk must not fail its upload.
        if (error.code !== 'storage-full') throw error;
        await deleteFile(baseName);
      }
    },

    async removeFile(downloadKey) {
      cancelTransfer(transfers.get(downloadKey));
      await indexLoaded;
      await deleteFile(getBaseName(downloadKey));
    },

    /** Cancels every transfer, so that none leaves a file behind after sign-out. */
    stop() {
      isStopped = true;
      transfers.forEach(cancelTransfer);
    },
  };
}
