import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { toCalendarDate } from '../../functions/domain/calendarDate.js';
import { getSettledAmounts } from '../../functions/domain/charges.js';
import { detectMimeType, getMediaPrefix, toMediaPath } from '../../functions/domain/media.js';
import { readDocument } from '../../functions/services/firestore.js';
import { readHome } from '../../functions/services/homes/homes.js';
import { FAKE_WEBHOOK_SIGNATURE, getFakeIntentId } from '../fakes/server/paymentGateway.js';
import { getManagerId } from './recordBuilders.js';

const toRawRecord = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);

/** What a manager, the payment provider and the scheduler do to existing records. */
export function createManagerActions(context) {
  const { auth, firestore, mediaStore, paymentGateway, functions, getCurrentTime, callFunction } = context;

  /** Resolves to the property's manager as a caller, and creates their Auth user if it is missing. */
  async function signInManager({ propertyId }) {
    const uid = getManagerId(propertyId);
    await auth.importUsers([{ uid }]);
    return { uid };
  }

  async function getRequestManager(requestId) {
    const request = await readDocument(firestore.doc(`maintenanceRequests/${requestId}`));
    return signInManager({ propertyId: (await readHome(context, request.tenancyId)).property.id });
  }

  /** Resolves to the webhook's HTTP status. */
  async function sendProviderEvent(body, signature = FAKE_WEBHOOK_SIGNATURE) {
    let status;
    const request = { headers: { 'x-signature': signature }, body };
    await functions.receivePaymentEvent(request, { sendStatus: (code) => (status = code) });
    return status;
  }

  const sendPaymentEvent = (paymentId, signature) =>
    sendProviderEvent({ idempotencyKey: paymentId }, signature);

  return {
    signInManager,
    sendProviderEvent,
    sendPaymentEvent,

    /** Returns the document as stored, unparsed, or null. */
    readRecord: async (path) => toRawRecord(await firestore.doc(path).get()),

    /** Lists the unparsed documents of a collection whose fields equal `fields`. */
    async listRecords(path, fields = {}) {
      const query = Object.entries(fields).reduce(
        (filteredQuery, [name, value]) => filteredQuery.where(name, '==', value),
        firestore.collection(path),
      );
      return (await query.get()).docs.map(toRawRecord);
    },

    updateRecord: (path, fields) => firestore.doc(path).set(fields, { merge: true }),

    async advanceRequest(requestId, status, scheduledFor) {
      await callFunction(await getRequestManager(requestId), 'updateRequestStatus', {
        requestId,
        status,
        scheduledFor,
      });
    },

    async sendMessage(requestId, body, fields = {}) {
      const message = {
        requestId,
        senderRole: 'manager',
        senderId: 'manager',
        body,
        photoUrl: null,
        createdAt: FieldValue.serverTimestamp(),
        readAt: null,
      };
      return (
        await firestore.collection(`maintenanceRequests/${requestId}/messages`).add({ ...message, ...fields })
      ).id;
    },

    async markThreadRead(requestId) {
      await callFunction(await getRequestManager(requestId), 'markThreadRead', { requestId });
    },

    async addCharge({ tenancyId }, fields = {}) {
      const charge = {
        tenancyId,
        kind: 'rent',
        label: 'Rent',
        amountCents: 120_000,
        dueDate: toCalendarDate(getCurrentTime()),
        status: 'open',
      };
      return (await firestore.collection('charges').add({ ...charge, ...fields })).id;
    },

    /** Records a payment made elsewhere, of all that is left unless `amountCents` is given. A negative one reverses. */
    recordPayment(chargeId, { amountCents, paidDate, paidMethod = null } = {}) {
      const reference = firestore.doc(`charges/${chargeId}`);
      return firestore.runTransaction(async (transaction) => {
        const charge = await readDocument(reference, transaction);
        const settledAmounts = getSettledAmounts(charge);
        const owedCents = charge.amountCents + settledAmounts.creditUsedCents;
        const paidCents = amountCents === undefined ? owedCents : settledAmounts.paidCents + amountCents;
        if (paidCents < 0) throw new Error(`amountCents ${amountCents} would make paidCents negative`);
        const unpaidStatus = paidCents > 0 ? 'partially_paid' : 'open';
        const status = paidCents >= owedCents ? 'paid' : unpaidStatus;
        transaction.update(reference, { paidCents, status, paidMethod, paidDate: paidDate ?? null });
      });
    },

    deleteRecord: (path) => firestore.doc(path).delete(),

    async shareDocument({ uid, tenancyId }, { bytes, ...fields }) {
      const mimeType = fields.mimeType ?? detectMimeType(bytes) ?? 'application/octet-stream';
      const { url } = await mediaStore.upload(
        { bytes, mimeType },
        `${getMediaPrefix(uid, 'shared')}${randomUUID()}`,
      );
      const document = {
        tenancyId,
        kind: 'shared',
        fileUrl: url,
        mimeType,
        paymentId: null,
        createdAt: getCurrentTime(),
      };
      return (await firestore.collection('documents').add({ ...document, ...fields })).id;
    },

    /** Overwrites the file at the document's `fileUrl`, and updates its record. */
    async replaceDocumentFile(documentId, { bytes, mimeType }) {
      const reference = firestore.doc(`documents/${documentId}`);
      const document = await readDocument(reference);
      if (document?.kind !== 'shared') throw new Error(`documentId ${documentId} names no shared document`);
      await mediaStore.upload({ bytes, mimeType }, toMediaPath(document.fileUrl));
      await reference.update({ mimeType, updatedAt: getCurrentTime() });
    },

    /** Applies one of `PROVIDER_OUTCOMES` at the provider, and delivers its event. A dispute's names only the intent. */
    async applyPaymentOutcome(paymentId, outcomeName, failureReason) {
      if (!(await paymentGateway.applyOutcome(paymentId, outcomeName, failureReason))) {
        throw new Error(`Payment ${paymentId} is not in a status that allows ${outcomeName}`);
      }
      if (outcomeName === 'dispute') await sendProviderEvent({ intentId: getFakeIntentId(paymentId) });
      else await sendPaymentEvent(paymentId);
    },

    runJob: (jobName, time = getCurrentTime()) =>
      functions[jobName].run({ scheduleTime: new Date(time).toISOString() }),
  };
}
