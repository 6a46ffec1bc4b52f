import { getRequestStatusLabel } from '../../domain/requests.js';
import { readDocument } from '../firestore.js';
import { readHome } from '../homes/homes.js';
import { notifyTenancy, truncatePreview } from '../notifications/notifications.js';
import { formatZonedVisitTime } from '../timeZone.js';

const STATUS_SENTENCES = {
  acknowledged: 'Your manager has received your request.',
  in_progress: 'Work has started.',
  resolved: 'Your manager marked this as fixed.',
  cancelled: 'This request was cancelled.',
};

const getVisitMillis = (request) => request.scheduledFor?.toMillis?.() ?? null;

const isLater = (time, storedTime) => !storedTime?.toMillis || time.toMillis() > storedTime.toMillis();

/** Adds one system message and one notification for a status change or a rescheduled visit. */
export async function handleRequestChange(context, { before, after, id, time }) {
  if (!before) return;
  const visitMillis = after.status === 'scheduled' ? getVisitMillis(after) : null;
  const hasStatusChanged = before.status !== after.status;
  if (!hasStatusChanged && (!visitMillis || visitMillis === getVisitMillis(before))) return;

  const { firestore } = context;
  const { tenancy, property } = await readHome(context, after.tenancyId);
  const label = hasStatusChanged ? getRequestStatusLabel(after.status) : 'Rescheduled';
  const body = visitMillis ? `${label} for ${formatZonedVisitTime(visitMillis, property.timeZone)}` : label;
  const reference = firestore.doc(`maintenanceRequests/${after.id}`);
  await firestore.runTransaction(async (transaction) => {
    const request = await readDocument(reference, transaction);
    transaction.set(reference.collection('messages').doc(`status-${id}`), {
      requestId: after.id,
      senderRole: 'system',
      senderId: 'system',
      body,
      photoUrl: null,
      createdAt: time,
      readAt: null,
    });
    transaction.update(reference, {
      updatedAt: isLater(time, request.updatedAt) ? time : request.updatedAt,
      ...(hasStatusChanged && { statusTimes: { ...request.statusTimes, [after.status]: time } }),
    });
  });
  await notifyTenancy(context, tenancy, {
    id: `status-${after.id}-${id}`,
    kind: 'repairs',
    title: after.title,
    body: STATUS_SENTENCES[after.status] ?? `${body}.`,
    path: `requests/${after.id}`,
    createdAt: time,
  });
}

/** Updates the request's preview for a new message, and notifies the tenant of a manager's message. */
export async function handleMessageChange(context, { before, after, params, time }) {
  if (before || after.senderRole === 'system') return;
  const { firestore } = context;
  const reference = firestore.doc(`maintenanceRequests/${params.requestId}`);
  const preview = truncatePreview(String(after.body || 'Sent a photo'));
  const request = await firestore.runTransaction(async (transaction) => {
    const current = await readDocument(reference, transaction);
    if (current && isLater(time, current.lastMessage?.createdAt)) {
      transaction.update(reference, {
        lastMessage: { senderRole: after.senderRole ?? 'manager', body: preview, createdAt: time },
        updatedAt: isLater(time, current.updatedAt) ? time : current.updatedAt,
      });
    }
    return current;
  });
  if (!request || after.senderRole === 'tenant') return;
  await notifyTenancy(context, await readDocument(firestore.doc(`tenancies/${request.tenancyId}`)), {
    id: `message-${request.id}-${after.id}`,
    kind: 'messages',
    title: request.title,
    body: `Manager: ${preview}`,
    path: `requests/${request.id}`,
    createdAt: time,
  });
}
