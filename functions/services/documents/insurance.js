import { AppError } from '../../domain/errors.js';
import { getInsurancePath, toFileUrl, validateInsuranceFile } from '../../domain/media.js';
import { consumeDailyLimit } from '../accounts/dailyLimits.js';
import { readDocument } from '../firestore.js';
import { readOwnActiveTenancy, readOwnTenancy } from '../homes/homes.js';

/** Makes an uploaded file the current policy and archives the previous one. Idempotent per `uploadId`. */
export async function saveInsurancePolicy(context, caller, { uploadId, ...fields }) {
  const { firestore, mediaStore } = context;
  const { tenancyId } = fields;
  await readOwnActiveTenancy(context, caller, tenancyId);
  const fileUrl = toFileUrl(getInsurancePath(caller.uid, uploadId));
  const bytes = await mediaStore.read(fileUrl);
  if (!bytes) throw new AppError('file-missing', `No file was uploaded for uploadId ${uploadId}`);
  const mimeType = validateInsuranceFile({ header: bytes, byteCount: bytes.length });

  // The tenancy id is the policy's key, so concurrent uploads cannot leave two current policies.
  const policyReference = firestore.doc(`insurancePolicies/${tenancyId}`);
  const documentReference = firestore.doc(`documents/insurance-${caller.uid}-${uploadId}`);
  await firestore.runTransaction(async (transaction) => {
    const previousPolicy = await readDocument(policyReference, transaction);
    const existingDocument = await readDocument(documentReference, transaction);
    if (existingDocument?.isArchived) return;
    if (!existingDocument) {
      await consumeDailyLimit(context, transaction, { uid: caller.uid, kind: 'policies', id: uploadId });
    }
    if (previousPolicy && !existingDocument) {
      transaction.update(firestore.doc(`documents/${previousPolicy.documentId}`), { isArchived: true });
    }
    const now = context.getCurrentTime();
    const title = `${fields.insurer} policy ${fields.policyNumber}`;
    transaction.set(documentReference, {
      tenancyId,
      kind: 'insurance',
      title,
      fileUrl,
      mimeType,
      paymentId: null,
      isArchived: false,
      createdAt: now,
    });
    const remindersSent = existingDocument ? (previousPolicy?.remindersSent ?? []) : [];
    transaction.set(policyReference, {
      ...fields,
      documentId: documentReference.id,
      remindersSent,
      nextReminderAt: now,
    });
  });
}

/** `documentId` names the policy that the tenant saw, so a late repeat cannot remove its replacement. */
export async function removeInsurancePolicy(context, caller, { tenancyId, documentId }) {
  const { firestore, mediaStore } = context;
  await readOwnTenancy(context, caller, tenancyId);
  const policyReference = firestore.doc(`insurancePolicies/${tenancyId}`);
  const documentReference = firestore.doc(`documents/${documentId}`);
  const removedDocument = await firestore.runTransaction(async (transaction) => {
    if ((await readDocument(policyReference, transaction))?.documentId !== documentId) return null;
    const document = await readDocument(documentReference, transaction);
    transaction.delete(policyReference).delete(documentReference);
    return document;
  });
  if (removedDocument) await mediaStore.remove(removedDocument.fileUrl);
}
