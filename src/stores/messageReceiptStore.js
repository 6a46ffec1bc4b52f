import { MAX_READ_MESSAGE_IDS } from '../../functions/domain/requests';
import { isRefusal } from '../utils/errors';

const getKey = (requestId, messageId) => `${requestId}/${messageId}`;

/** Holds the messages that the tenant has read on this phone. Each stays in `storage` until the server has answered. */
export function createMessageReceiptStore({ api, storage, reportError, isOnline }) {
  const unsentReceipts = new Map(storage.list());
  const readKeys = new Set(unsentReceipts.keys());

  async function sendBatch(requestId, entries) {
    const messageIds = entries.map(([, { messageId }]) => messageId);
    try {
      await api.markThreadRead(requestId, messageIds);
    } catch (error) {
      if (!isRefusal(error)) return entries.forEach(([key, receipt]) => unsentReceipts.set(key, receipt));
    }
    await Promise.all(entries.map(([key]) => storage.remove(key).catch(reportError)));
  }

  /** Sends the receipts that are not in flight. Never rejects. */
  async function sendReceipts() {
    if (!isOnline()) return;
    const entries = [...unsentReceipts];
    unsentReceipts.clear();
    const batches = [];
    for (const requestId of new Set(entries.map(([, receipt]) => receipt.requestId))) {
      const requestEntries = entries.filter(([, receipt]) => receipt.requestId === requestId);
      while (requestEntries.length > 0) {
        batches.push(sendBatch(requestId, requestEntries.splice(0, MAX_READ_MESSAGE_IDS)));
      }
    }
    await Promise.all(batches);
  }

  const isRead = (requestId, messageId) => readKeys.has(getKey(requestId, messageId));

  return {
    isRead,
    sendReceipts,

    markRead(requestId, messageIds) {
      for (const messageId of messageIds.filter((id) => !isRead(requestId, id))) {
        const key = getKey(requestId, messageId);
        const receipt = { requestId, messageId };
        readKeys.add(key);
        unsentReceipts.set(key, receipt);
        storage.set(key, receipt).catch(reportError);
      }
      sendReceipts();
    },
  };
}
