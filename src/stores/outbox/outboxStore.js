import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../functions/domain/errors';
import { getMediaPrefix } from '../../../functions/domain/media';
import { getBackoffDelayMs } from '../backoff';
import { outboxItemSchema, writeOutboxItem } from './outboxItems';

const UPLOAD_ATTEMPT_COUNT = 3;

function readStoredItems(storage) {
  const entries = storage.list();
  const isReadable = ([, value]) => v.is(outboxItemSchema, value);
  return {
    items: entries
      .filter(isReadable)
      .map(([, item]) => item)
      .sort((left, right) => left.createdAt - right.createdAt),
    unreadableIds: entries.filter((entry) => !isReadable(entry)).map(([id]) => id),
  };
}

/**
 * Sends requests and messages: persist, upload, write, and delete only after the server confirms.
 * Items of one request go in order; different requests never wait for each other.
 *
 * `deliveries[itemId]` is `sending`, `waiting` (retries by itself), `upload-failed` or `refused`.
 * `uploads[attachmentId]` is `{ progress }` or `{ errorCode }`.
 */
export function createOutboxStore({ uid, services, storage, userFiles, isOnline, onAccessDenied }) {
  const store = createStore(() => ({ ...readStoredItems(storage), deliveries: {}, uploads: {} }));
  const activeRequestIds = new Set();
  const retries = new Map();
  let isStarted = false;

  const findItem = (id) => store.getState().items.find((item) => item.id === id);
  const findNextItem = (requestId) => store.getState().items.find((item) => item.requestId === requestId);
  const setEntry = (field, id, value) =>
    store.setState((state) => ({ [field]: { ...state[field], [id]: value } }));

  async function updateAttachments(id, getUpdatedAttachments) {
    if (!isStarted || !findItem(id)) return;
    const updatedItem = { ...findItem(id), attachments: getUpdatedAttachments(findItem(id).attachments) };
    store.setState(({ items }) => ({ items: items.map((item) => (item.id === id ? updatedItem : item)) }));
    await storage.setDurably(id, updatedItem);
  }

  async function removeItem(item) {
    store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
    await storage.remove(item.id);
    await Promise.all(item.attachments.map(userFiles.removeAttachment));
  }

  /** Stores the attachment's `fileUrl` on success, and its `errorCode` after the last failed attempt. */
  async function uploadAttachment(itemId, attachment) {
    const path = `${getMediaPrefix(uid, 'photos')}${attachment.id}.jpg`;
    const reportProgress = (progress) => setEntry('uploads', attachment.id, { progress });
    let errorCode;
    for (let attempt = 0; attempt < UPLOAD_ATTEMPT_COUNT && isStarted && isOnline(); attempt += 1) {
      try {
        reportProgress(0);
        const fileUrl = await userFiles.uploadAttachment(attachment, path, reportProgress);
        await updateAttachments(itemId, (all) =>
          all.map((other) => (other.id === attachment.id ? { ...other, fileUrl } : other)),
        );
        setEntry('uploads', attachment.id, undefined);
        return;
      } catch (error) {
        errorCode = error.code ?? 'upload-failed';
      }
    }
    setEntry('uploads', attachment.id, isOnline() ? { errorCode } : undefined);
  }

  async function sendItem({ id, attachments }) {
    setEntry('deliveries', id, 'sending');
    await Promise.all(
      attachments.filter(({ fileUrl }) => !fileUrl).map((attachment) => uploadAttachment(id, attachment)),
    );
    // The tenant may have discarded the item, or removed a photo, during the uploads.
    const item = findItem(id);
    if (!isStarted || !item) return;
    if (item.attachments.some(({ fileUrl }) => !fileUrl)) {
      throw new AppError('upload-failed', `Item ${id} has a failed upload`);
    }
    await writeOutboxItem(services.database, uid, item);
    await removeItem(item);
  }

  function handleFailure({ id, requestId }, error) {
    if (error.code === 'permission-denied') {
      setEntry('deliveries', id, 'refused');
      onAccessDenied();
    } else if (error.code === 'upload-failed' && isOnline()) {
      setEntry('deliveries', id, 'upload-failed');
    } else {
      setEntry('deliveries', id, 'waiting');
      const failureCount = (retries.get(requestId)?.failureCount ?? 0) + 1;
      const timer = setTimeout(() => sendRequestItems(requestId), getBackoffDelayMs(failureCount));
      retries.set(requestId, { failureCount, timer });
    }
  }

  async function sendRequestItems(requestId) {
    if (activeRequestIds.has(requestId)) return;
    activeRequestIds.add(requestId);
    clearTimeout(retries.get(requestId)?.timer);
    while (isStarted && isOnline() && findNextItem(requestId)) {
      const item = findNextItem(requestId);
      try {
        await sendItem(item);
        retries.delete(requestId);
      } catch (error) {
        if (!findItem(item.id)) continue;
        handleFailure(item, error);
        break;
      }
    }
    activeRequestIds.delete(requestId);
  }

  function sendQueuedItems() {
    const requestIds = new Set(store.getState().items.map((item) => item.requestId));
    return Promise.all([...requestIds].map(sendRequestItems));
  }

  async function discardItem(id) {
    const item = findItem(id);
    if (!item) return;
    const discardedItems =
      item.kind === 'request' ? store.getState().items.filter(({ requestId }) => requestId === id) : [item];
    await Promise.all(discardedItems.map(removeItem));
    // Only an item with an unfinished upload is certain not to be on the server, with references to its photos.
    const fileUrls = item.attachments.map(({ fileUrl }) => fileUrl);
    if (!fileUrls.every(Boolean)) {
      Promise.allSettled(fileUrls.filter(Boolean).map(services.mediaStore.remove));
    }
    sendRequestItems(item.requestId);
  }

  return {
    ...store,
    sendQueuedItems,
    retryRequest: sendRequestItems,
    discardItem,

    /** Resolves once the item is on disk, before any network call. Rejects with `storage-full` otherwise. */
    async enqueueItem(newItem) {
      const latestTime = store.getState().items.at(-1)?.createdAt ?? 0;
      const item = { ...newItem, createdAt: Math.max(services.getCurrentTime(), latestTime + 1) };
      await storage.setDurably(item.id, item).catch(async (error) => {
        await storage.remove(item.id);
        throw error;
      });
      store.setState(({ items }) => ({ items: [...items.filter(({ id }) => id !== item.id), item] }));
      sendRequestItems(item.requestId);
    },

    async removeAttachment(itemId, attachment) {
      const item = findItem(itemId);
      if (item.kind === 'message' && !item.fields.body) return discardItem(itemId);
      await updateAttachments(itemId, (all) => all.filter(({ id }) => id !== attachment.id));
      await userFiles.removeAttachment(attachment);
      sendRequestItems(item.requestId);
    },

    async discardUnreadableItems() {
      await Promise.all(store.getState().unreadableIds.map(storage.remove));
      store.setState({ unreadableIds: [] });
    },

    start() {
      isStarted = true;
      return sendQueuedItems();
    },

    stop() {
      isStarted = false;
      retries.forEach(({ timer }) => clearTimeout(timer));
    },
  };
}
