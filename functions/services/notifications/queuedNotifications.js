import { readDocument } from '../firestore.js';
import { notifyTenant, readProfile, renderNotificationText } from './notifications.js';

/**
 * Writes an inbox row atomically with the rest of `transaction`. Its push is outstanding until `sendQueuedPush`.
 * Reads the recipient's language outside `transaction`, so the call can follow other writes.
 */
export async function queueNotification(context, transaction, { id, createText, ...row }) {
  const tenant = await readProfile(context, row.tenantId);
  transaction.set(context.firestore.doc(`notifications/${id}`), {
    ...row,
    ...renderNotificationText(tenant, createText),
    createdAt: context.getCurrentTime(),
    readAt: null,
    hasPushFailed: true,
  });
}

/** Idempotent. */
export async function sendQueuedPush(context, notificationId) {
  const row = await readDocument(context.firestore.doc(`notifications/${notificationId}`));
  if (!row) return;
  await notifyTenant(context, { ...row, createText: () => ({ title: row.title, body: row.body }) });
}
