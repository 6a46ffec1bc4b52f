import { createStore } from 'zustand/vanilla';
import { isDailyLimitCode } from '../../../functions/domain/dailyLimits';
import { AppError } from '../../../functions/domain/errors';
import { getMediaPrefix } from '../../../functions/domain/media';
import { isConnectionFailure, isRefusal } from '../../utils/errors';
import { getBackoffDelayMs } from '../backoff';
import { readStoredItems } from './outboxItems';
import { OUTBOX_KINDS } from './outboxKinds';

const UPLOAD_ATTEMPT_COUNT = 3;

/** @typedef {ReturnType<typeof createOutboxStore>} OutboxStore */

/**
 * Sends items of any of `kinds`: persist, upload, write, and delete only after the server confirms. Items of one
 * queue go in order; different queues never wait for each other.
 *
 * `deliveries[itemId]` is `sending`, `waiting` (retries by itself), `upload-failed`, `refused`, `failed` (a bug)
 * or the error code of a daily limit.
 * `uploads[attachmentId]` is `{ progress }` or `{ errorCode }`.
 */
export function createOutboxStore({
  uid,
  services,
  api,
  reportError,
  storage,
  userFiles,
  isOnline,
  kinds = OUTBOX_KINDS,
}) {
  const store = createStore(() => ({ ...readStoredItems(storage, kinds), deliveries: {}, uploads: {} }));
  const activeQueueIds = new Set();
  const idleCallbacks = [];
  const retries = new Map();
  let isStarted = false;

  const findItem = (id) => store.getState().items.find((item) => item.id === id);
  const getQueueId = (item) => kinds[item.kind].getQueueId(item);
  const listQueue = (queueId) => store.getState().items.filter((item) => getQueueId(item) === queueId);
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
        reportError(error);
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
    await kinds[item.kind].writeItem(item, { api, uid });
    // After `stop`, another store may own the storage. It finds the item on the server and removes it.
    if (isStarted) await removeItem(item);
  }

  function getFailedDelivery(error) {
    if (error.code === 'upload-failed') return isOnline() ? 'upload-failed' : 'waiting';
    if (isConnectionFailure(error)) return 'waiting';
    if (isDailyLimitCode(error.code)) return error.code;
    return isRefusal(error) ? 'refused' : 'failed';
  }

  /** Only a connection failure is retried on a timer. Any other waits for the tenant, a reconnection or a launch. */
  function handleFailure(item, error) {
    reportError(error);
    const delivery = getFailedDelivery(error);
    setEntry('deliveries', item.id, delivery);
    if (delivery !== 'waiting' || !isStarted) return;
    const queueId = getQueueId(item);
    const failureCount = (retries.get(queueId)?.failureCount ?? 0) + 1;
    const timer = setTimeout(() => sendQueue(queueId), getBackoffDelayMs(failureCount));
    retries.set(queueId, { failureCount, timer });
  }

  async function sendQueue(queueId) {
    if (activeQueueIds.has(queueId)) return;
    activeQueueIds.add(queueId);
    clearTimeout(retries.get(queueId)?.timer);
    while (isStarted && isOnline() && listQueue(queueId).length > 0) {
      const [item] = listQueue(queueId);
      try {
        await sendItem(item);
        retries.delete(queueId);
      } catch (error) {
        if (!findItem(item.id)) continue;
        handleFailure(item, error);
        break;
      }
    }
    activeQueueIds.delete(queueId);
    if (activeQueueIds.size === 0) idleCallbacks.splice(0).forEach((callback) => callback());
  }

  async function waitUntilIdle() {
    if (activeQueueIds.size > 0) await new Promise((resolve) => idleCallbacks.push(resolve));
  }

  function sendQueuedItems() {
    const queueIds = new Set(store.getState().items.map(getQueueId));
    return Promise.all([...queueIds].map(sendQueue));
  }

  async function discardItem(id) {
    const item = findItem(id);
    if (!item) return;
    const discardedItems = getQueueId(item) === id ? listQueue(id) : [item];
    await Promise.all(discardedItems.map(removeItem));
    // Only an item with an unfinished upload is certain not to be on the server, with references to its photos.
    const fileUrls = item.attachments.map(({ fileUrl }) => fileUrl);
    if (!fileUrls.every(Boolean)) {
      // Offline this fails and leaves an unreferenced file, which account deletion removes.
      fileUrls.filter(Boolean).forEach((fileUrl) => services.mediaStore.remove(fileUrl).catch(() => {}));
    }
    sendQueue(getQueueId(item));
  }

  return {
    ...store,
    sendQueuedItems,
    retryQueue: sendQueue,
    discardItem,

    /** Resolves once every queue has had an attempt that began after this call, and no send is in flight. */
    async flushQueues() {
      await waitUntilIdle();
      sendQueuedItems();
      await waitUntilIdle();
    },

    /** Resolves once the item is on disk, before any network call. Rejects with `storage-full` otherwise. */
    async enqueueItem(newItem) {
      const latestTime = store.getState().items.at(-1)?.createdAt ?? 0;
      const item = { ...newItem, createdAt: Math.max(services.getCurrentTime(), latestTime + 1) };
      await storage.setDurably(item.id, item).catch(async (error) => {
        await storage.remove(item.id);
        throw error;
      });
      store.setState(({ items }) => ({ items: [...items.filter(({ id }) => id !== item.id), item] }));
      sendQueue(getQueueId(item));
    },

    async removeAttachment(itemId, attachment) {
      const item = findItem(itemId);
      if (item.attachments.length === 1 && kinds[item.kind].needsAttachment(item)) return discardItem(itemId);
      await updateAttachments(itemId, (all) => all.filter(({ id }) => id !== attachment.id));
      await userFiles.removeAttachment(attachment);
      sendQueue(getQueueId(item));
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
