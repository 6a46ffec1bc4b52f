import { formatMessageBody, formatMessageEvent } from '../../domain/messageEvents.js';
import { t } from '../../domain/translation.js';
import { countCreation } from '../accounts/dailyLimits.js';
import { readDocument } from '../firestore.js';
import { findHome, findTenancy, readTenancy } from '../homes/homes.js';
import { requireRecord } from '../invalidRecords.js';
import { notifyTenancy, truncatePreview } from '../notifications/notifications.js';
import { getZonedDateTime } from '../timeZone.js';

const REPAIR_SENTENCES = {
  acknowledged: () => t('Your manager has received your request.'),
  in_progress: () => t('Work has started.'),
  resolved: () => t('Your manager marked this as fixed.'),
  cancelled: () => t('This request was cancelled.'),
};

const QUESTION_SENTENCES = {
  acknowledged: () => t('Your manager has received your question.'),
  in_progress: () => t('Your manager is looking into your question.'),
  resolved: () => t('Your manager closed your question. You can still reply.'),
  cancelled: () => t('This question was withdrawn.'),
};

/** Returns a message's id in the daily limit's log. `messageId` is unique only within its request. */
export const getMessageCreationId = (requestId, messageId) => `${requestId}/${messageId}`;

/** Returns the field that moves `updatedAt` to `time`, unless a later event has already been handled. */
const createUpdateTimeField = (request, time) => time.toMillis() > request.updatedAt && { updatedAt: time };

async function countRequest(context, request) {
  const tenancy = await findTenancy(context, request.tenancyId);
  await countCreation(context, tenancy?.tenantId, 'requests', request);
}

/** Counts a new request. Adds one system message and one notification for a status change or a rescheduled visit. */
export async function handleRequestChange(context, { before, after, id, time }) {
  if (!before) return countRequest(context, after);
  const visitMillis = after.status === 'scheduled' ? after.scheduledFor : null;
  const hasStatusChanged = before.status !== after.status;
  if (!hasStatusChanged && (!visitMillis || visitMillis === before.scheduledFor)) return;

  const { firestore } = context;
  const { tenancy, property } = await findHome(context, after.tenancyId);
  requireRecord(tenancy, `tenancies/${after.tenancyId}`);
  const visitTime = getZonedDateTime(visitMillis, property?.timeZone);
  // If a console books a visit for a question, its entry states the time as a repair's does.
  const event = hasStatusChanged
    ? {
        type: 'status-changed',
        status: after.status,
        isQuestion: after.isQuestion && !visitMillis,
        visitTime,
      }
    : { type: 'visit-rescheduled', visitTime };
  const reference = firestore.doc(`maintenanceRequests/${after.id}`);
  await firestore.runTransaction(async (transaction) => {
    const request = requireRecord(await readDocument(reference, transaction), reference.path);
    transaction.set(reference.collection('messages').doc(`status-${id}`), {
      requestId: after.id,
      senderRole: 'system',
      senderId: 'system',
      event,
      body: formatMessageEvent(event),
      photoUrl: null,
      createdAt: time,
      readAt: null,
    });
    const changes = {
      ...createUpdateTimeField(request, time),
      ...(hasStatusChanged && after.status && { statusTimes: { [after.status]: time } }),
    };
    transaction.set(reference, changes, { merge: true });
  });
  await notifyTenancy(context, tenancy, {
    id: `status-${after.id}-${id}`,
    kind: 'repairs',
    createText: () => ({
      title: after.title,
      body:
        (after.isQuestion ? QUESTION_SENTENCES : REPAIR_SENTENCES)[after.status]?.() ??
        `${formatMessageEvent(event)}.`,
    }),
    path: `requests/${after.id}`,
    createdAt: time,
    readAt: after.status === 'cancelled' && after.isCancelledByTenant ? time : null,
  });
}

/** Updates the request's preview for a new message, then counts a tenant's message or announces a manager's. */
export async function handleMessageChange(context, { before, after, params, time }) {
  if (before || after.senderRole === 'system') return;
  const { firestore } = context;
  const reference = firestore.doc(`maintenanceRequests/${params.requestId}`);
  const event = after.body ? after.event : { type: 'photo-sent' };
  const formatPreview = () => truncatePreview(formatMessageBody({ event, body: after.body }));
  const request = await firestore.runTransaction(async (transaction) => {
    const current = requireRecord(await readDocument(reference, transaction), reference.path);
    if (!current.lastMessage || time.toMillis() >= current.lastMessage.createdAt) {
      transaction.update(reference, {
        lastMessage: { senderRole: after.senderRole, event, body: formatPreview(), createdAt: time },
        ...createUpdateTimeField(current, time),
      });
    }
    return current;
  });
  const tenancy = await readTenancy(context, request.tenancyId);
  if (after.senderRole === 'tenant') {
    const message = { id: getMessageCreationId(request.id, after.id), createdAt: after.createdAt };
    return countCreation(context, tenancy.tenantId, 'messages', message);
  }
  await notifyTenancy(context, tenancy, {
    id: `message-${request.id}-${after.id}`,
    kind: 'messages',
    createText: () => ({
      title: request.title,
      body: t('Manager: {{message}}', { message: formatPreview() }),
    }),
    path: `requests/${request.id}`,
    createdAt: time,
  });
}
