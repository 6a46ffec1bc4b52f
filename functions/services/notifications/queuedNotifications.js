import { readDocument } from '../firestore.js';
import { notifyTenant, truncatePreview } from './notifications.js';

/** Writes an inbox row atomically with the rest of `transaction`. Its push is outstanding until `sendQueuedPush`. */
export function queueNotification(context, transaction, { id, body, ...row }) {
  transaction.set(context.firestore.doc(`notifications/${id}`), {
    ...row,
    body: truncatePreview(body),
    createdAt: context.getCurrentTime(),
    readAt: null,
    hasPushFailed: true,
  });
}

/** Idempotent. */
export async function sendQueuedPush(context, notificationId) {
  const row = await readDocument(context.firestore.doc(`notifications/${notificationId}`));
  if (row) await notifyTenant(context, row);
}
