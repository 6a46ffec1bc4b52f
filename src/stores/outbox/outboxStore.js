import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../functions/domain/errors';
import { isRefusal } from '../../utils/errors';
import { getBackoffDelayMs } from '../backoff';
import { isUploaded, mayBeOnServer, readStoredItems } from './outboxItems';
import { OUTBOX_KINDS } from './outboxKinds';
import { getFailedDelivery, REFUSAL_CODES } from './outboxSelectors';
import { createOutboxUploads } from './outboxUploads';

/** @typedef {ReturnType<typeof createOutboxStore>} OutboxStore */

/**
 * Sends items of any of `kinds`: persist, upload, write, and delete only after the server confirms. Items of one
 * queue go in order; different queues never wait for each other.
 *
 * `deliveries[itemId]` is `sending`, `waiting` (retries by itself), `upload-failed`, `storage-full`, `failed` (a bug),
 * one of `REFUSAL_CODES` or the error code of a daily limit.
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
  const pendingWrites = new Map();
  const discardingIds = new Set();
  let isStarted = false;

  const findItem = (id) => store.getState().items.find((item) => item.id === id);
  const getQueueId = (item) => kinds[item.kind].getQueueId(item);
  const listQueue = (queueId) => store.getState().items.filter((item) => getQueueId(item) === queueId);
  const setEntry = (field, id, value) =>
    store.setState((state) => ({ [field]: { ...state[field], [id]: value } }));

  const canSend = () => isStarted && isOnline();
  const isSendable = (item) => canSend() && Boolean(item) && !discardingIds.has(item.id);

  async function updateItem(id, getChanges) {
    if (!isStarted || !findItem(id)) return;
    const updatedItem = { ...findItem(id), ...getChanges(findItem(id)) };
    store.setState(({ items }) => ({ items: items.map((item) => (item.id === id ? updatedItem : item)) }));
    await storage.setDurably(id, updatedItem);
  }

  async function removeItem(item) {
    store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
    await storage.remove(item.id);
    await Promise.all(item.attachments.map(userFiles.removeAttachment));
  }

  const setUpload = (id, upload) => setEntry('uploads', id, upload);
  const uploads = createOutboxUploads({
    uid,
    userFiles,
    reportError,
    canSend,
    findItem,
    updateItem,
    setUpload,
  });

  /** Persists `isWriteAttempted` first, so that no later launch takes an item that may have arrived for unsent. */
  async function writeItem(item) {
    try {
      await updateItem(item.id, () => ({ isWriteAttempted: true }));
      await kinds[item.kind].writeItem(item, { api, uid });
    } catch (error) {
      if (isRefusal(error)) await updateItem(item.id, () => ({ isWriteAttempted: mayBeOnServer(item) }));
      throw error;
    }
    // After `stop`, another store may own the storage. It finds the item on the server and removes it.
    if (isStarted) await removeItem(item);
  }

  async function sendItem({ id }) {
    setEntry('deliveries', id, 'sending');
    await uploads.uploadAttachments(findItem(id));
    // The tenant can discard the item, or remove a photo, during any await.
    const item = findItem(id);
    if (!isStarted || !item) return;
    if (!item.attachments.every(isUploaded)) {
      throw new AppError('upload-failed', `Item ${id} has a failed upload`);
    }
    // This read fails fast when the server is unreachable. A write would wait in the SDK's queue instead,
    // where discarding the item could not stop it.
    const isOnServer = await kinds[item.kind].isOnServer(item, { api });
    if (!isSendable(findItem(id))) return;
    if (isOnServer) return removeItem(item);
    const write = writeItem(item);
    pendingWrites.set(id, write);
    await write.finally(() => pendingWrites.delete(id));
  }

  /** An attempt that reached neither the server nor a write leaves an earlier refusal in force. */
  async function updateRefusalCode(item, delivery) {
    if (delivery === 'waiting' && !item.isWriteAttempted) return;
    const refusalCode = REFUSAL_CODES.find((code) => code === delivery);
    if (refusalCode !== item.refusalCode) await updateItem(item.id, () => ({ refusalCode }));
  }

  /** Only a connection failure is retried on a timer. Any other waits for the tenant, a reconnection or a launch. */
  function handleFailure(item, error) {
    reportError(error);
    const delivery = getFailedDelivery(error, isOnline());
    updateRefusalCode(findItem(item.id), delivery).catch(reportError);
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
    while (isSendable(listQueue(queueId)[0])) {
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

  /** Resolves to `sent`, `discarded` if no write of the item can arrive, or `unknown` if the server cannot be asked. */
  async function getDiscardOutcome(id) {
    if (isOnline()) await Promise.allSettled([pendingWrites.get(id)]);
    const item = findItem(id);
    if (!item) return 'sent';
    if (!mayBeOnServer(item)) return 'discarded';
    if (!isOnline()) return 'unknown';
    try {
      return (await kinds[item.kind].isOnServer(item, { api })) ? 'sent' : 'discarded';
    } catch (error) {
      return error.code === 'request-deleted' ? 'discarded' : 'unknown';
    }
  }

  /**
   * Resolves to `discarded`, `sent` or `unknown`. An `unknown` item stays queued unless `removesUnknown`.
   * `includesQueue` also removes the other items of the queue.
   */
  async function discardItem(id, { includesQueue = false, removesUnknown = false } = {}) {
    const item = findItem(id);
    if (!item) return 'sent';
    const queueId = getQueueId(item);
    discardingIds.add(id);
    try {
      const outcome = await getDiscardOutcome(id);
      if (outcome === 'sent' || (outcome === 'unknown' && !removesUnknown)) return outcome;
      const removedItems = includesQueue || queueId === id ? listQueue(queueId) : [item];
      await Promise.all(removedItems.map(removeItem));
      if (outcome === 'discarded') {
        // Offline this fails and leaves an unreferenced file, which account deletion removes.
        item.attachments
          .filter(isUploaded)
          .forEach(({ fileUrl }) => services.mediaStore.remove(fileUrl).catch(() => {}));
      }
      return outcome;
    } finally {
      discardingIds.delete(id);
      sendQueue(queueId);
    }
  }

  return {
    ...store,
    sendQueuedItems,
    discardItem,

    /** Also restarts the failed uploads of an item whose other uploads are still in flight. */
    retryQueue(queueId) {
      listQueue(queueId).forEach(uploads.scheduleMissingUploads);
      return sendQueue(queueId);
    },

    /** Resolves once every queue has had an attempt that began after this call, and no send is in flight. */
    async flushQueues() {
      await waitUntilIdle();
      sendQueuedItems();
      await waitUntilIdle();
    },

    /** Resolves once the item is on disk, before any network call. Rejects with `storage-full` otherwise. */
    async enqueueItem(newItem) {
      const latestTime = store.getState().items.at(-1)?.createdAt ?? 0;
      const createdAt = Math.max(services.getCurrentTime(), latestTime + 1);
      const item = { ...newItem, createdAt, isWriteAttempted: false };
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
      await updateItem(itemId, ({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== attachment.id),
      }));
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
