import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../domain/errors.js';
import { formatMessageEvent } from '../../domain/messageEvents.js';
import { CLOSED_REQUEST_STATUSES, getVisitTime } from '../../domain/requests.js';
import { consumeDailyLimit } from '../accounts/dailyLimits.js';
import { readDocument } from '../firestore.js';
import { findHome, readOwnActiveTenancy } from '../homes/homes.js';
import { getZonedDateTime } from '../timeZone.js';
import { getMessageCreationId } from './requestEvents.js';

/**
 * Applies a change to the caller's open repair, once per `changeId`. `planChange(request, property)` returns the
 * `fields` to update and the `event` of the thread entry, or null if the request needs no update.
 *
 * The entry is a tenant message, so it counts towards the daily limit, and its trigger sets `lastMessage`.
 */
async function applyChange(context, caller, { requestId, changeId }, planChange) {
  const { firestore } = context;
  const reference = firestore.doc(`maintenanceRequests/${requestId}`);
  const messageReference = reference.collection('messages').doc(`change-${changeId}`);
  const tenancy = await readOwnActiveTenancy(context, caller, (await readDocument(reference))?.tenancyId);
  const { property } = await findHome(context, tenancy.id);

  await firestore.runTransaction(async (transaction) => {
    const request = await readDocument(reference, transaction);
    if (await readDocument(messageReference, transaction)) return;
    if (!request) throw new AppError('forbidden', `Request ${requestId} does not exist`);
    if (request.isQuestion) throw new AppError('invalid-input', `Request ${requestId} is a question`);
    if (CLOSED_REQUEST_STATUSES.includes(request.status)) {
      throw new AppError('request-closed', `Request ${requestId} has the status ${request.status}`);
    }
    const change = planChange(request, property);
    if (!change) return;

    const id = getMessageCreationId(requestId, messageReference.id);
    await consumeDailyLimit(context, transaction, { uid: caller.uid, kind: 'messages', id });
    transaction.update(reference, change.fields);
    transaction.create(messageReference, {
      requestId,
      senderRole: 'tenant',
      senderId: caller.uid,
      event: change.event,
      body: formatMessageEvent(change.event),
      photoUrl: null,
      createdAt: FieldValue.serverTimestamp(),
      readAt: null,
    });
  });
}

/** Updates only the fields in `changes`, so concurrent changes to other fields are kept. */
export function changeRequest(context, caller, { changes, ...ids }) {
  return applyChange(context, caller, ids, (request) => {
    const changedEntries = Object.entries(changes).filter(([name, value]) => value !== request[name]);
    if (changedEntries.length === 0) return null;
    return {
      fields: changes,
      event: { type: 'request-changed', changes: Object.fromEntries(changedEntries) },
    };
  });
}

/** Records that the tenant cannot attend the visit at `scheduledFor`. The status and the visit time stay. */
export function declineVisit(context, caller, { scheduledFor, availableTimes, ...ids }) {
  return applyChange(context, caller, ids, (request, property) => {
    if (getVisitTime(request) !== scheduledFor) {
      throw new AppError('visit-changed', `Request ${request.id} has no visit at ${scheduledFor}`);
    }
    const visitTime = getZonedDateTime(scheduledFor, property?.timeZone);
    return {
      fields: { declinedVisit: { scheduledFor: new Date(scheduledFor), availableTimes } },
      event: { type: 'visit-declined', visitTime, availableTimes },
    };
  });
}
