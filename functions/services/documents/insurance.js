import { AppError } from '../../domain/errors.js';
import { findPolicy, getPolicyDocumentId, isRenewalStart } from '../../domain/insurance.js';
import { getInsurancePath, getMediaPrefix, toFileUrl, validateInsuranceFile } from '../../domain/media.js';
import { consumeDailyLimit } from '../accounts/dailyLimits.js';
import { readDocument } from '../firestore.js';
import { findHome, readOwnActiveTenancy, readOwnTenancy } from '../homes/homes.js';
import { getLedgerTimeZone, getZonedDate } from '../timeZone.js';
import { attemptFileRemoval, getFileRemovalReference, queueFileRemoval } from './fileRemovals.js';
import { createTitleFields, readPolicyState, writePolicies } from './policyRecords.js';

/** Runs `applyChange(transaction, state)` with the tenancy's policy state as of the property's current date. */
async function runPolicyTransaction(context, tenancyId, applyChange) {
  const { property } = await findHome(context, tenancyId);
  const today = getZonedDate(context.getCurrentTime(), getLedgerTimeZone(property?.timeZone));
  return context.firestore.runTransaction(async (transaction) =>
    applyChange(transaction, await readPolicyState(context, transaction, { tenancyId, today })),
  );
}

function applyAddition({ current, renewal }, policy, today) {
  if (isRenewalStart(current, policy.startDate, today)) return { current, renewal: policy };
  return { current: { ...policy, remindersSent: [] }, renewal };
}

/** A changed `expiryDate` resets `remindersSent`. */
function applyEdit({ current, renewal }, policy) {
  if (renewal?.documentId === policy.documentId) return { current, renewal: policy };
  if (current?.documentId !== policy.documentId) {
    throw new AppError('policy-replaced', `Policy ${policy.documentId} was replaced or removed`);
  }
  const remindersSent = policy.expiryDate === current.expiryDate ? current.remindersSent : [];
  return { current: { ...policy, remindersSent }, renewal };
}

/** Stores an uploaded file as the current policy or as its renewal. A repeat for one `uploadId` is an edit. */
export async function saveInsurancePolicy(context, caller, { tenancyId, uploadId, ...fields }) {
  const { firestore, mediaStore } = context;
  await readOwnActiveTenancy(context, caller, tenancyId);
  const fileUrl = toFileUrl(getInsurancePath(caller.uid, uploadId));
  const bytes = await mediaStore.read(fileUrl);
  if (!bytes) throw new AppError('file-missing', `No file was uploaded for uploadId ${uploadId}`);
  const mimeType = validateInsuranceFile({ header: bytes, byteCount: bytes.length });
  const policy = { ...fields, documentId: getPolicyDocumentId(caller.uid, uploadId) };
  const documentReference = firestore.doc(`documents/${policy.documentId}`);

  await runPolicyTransaction(context, tenancyId, async (transaction, state) => {
    if (await readDocument(documentReference, transaction)) {
      writePolicies(context, transaction, state, applyEdit(state.policies, policy));
      return;
    }
    if (await readDocument(getFileRemovalReference(firestore, fileUrl), transaction)) {
      throw new AppError('file-missing', `The file of uploadId ${uploadId} is queued for removal`);
    }
    await consumeDailyLimit(context, transaction, { uid: caller.uid, kind: 'policies', id: uploadId });
    transaction.set(documentReference, {
      tenancyId,
      kind: 'insurance',
      ...createTitleFields(policy),
      fileUrl,
      mimeType,
      paymentId: null,
      isArchived: false,
      createdAt: context.getCurrentTime(),
    });
    writePolicies(context, transaction, state, applyAddition(state.policies, policy, state.today));
  });
}

/** Changes the fields of the current policy or the renewal, whichever has `policy.documentId`. */
export async function editInsurancePolicy(context, caller, { tenancyId, ...policy }) {
  await readOwnActiveTenancy(context, caller, tenancyId);
  await runPolicyTransaction(context, tenancyId, (transaction, state) =>
    writePolicies(context, transaction, state, applyEdit(state.policies, policy)),
  );
}

/**
 * Deletes an insurance document, its file and, if it is the current policy or the renewal, that policy.
 * `documentId` names what the tenant saw, so a late repeat cannot remove its replacement.
 */
export async function removeInsurancePolicy(context, caller, { tenancyId, documentId }) {
  await readOwnTenancy(context, caller, tenancyId);
  const documentReference = context.firestore.doc(`documents/${documentId}`);
  const ownFilePrefix = toFileUrl(getMediaPrefix(caller.uid, 'insurance'));

  const fileUrl = await runPolicyTransaction(context, tenancyId, async (transaction, state) => {
    const document = await readDocument(documentReference, transaction);
    if (document && (document.tenancyId !== tenancyId || document.kind !== 'insurance')) {
      throw new AppError('forbidden', `Document ${documentId} is not an insurance file of ${tenancyId}`);
    }
    if (!document && !findPolicy(state.policies, documentId)) return null;
    const omitRemoved = (policy) => (policy?.documentId === documentId ? null : policy);
    const { current, renewal } = state.policies;
    writePolicies(context, transaction, state, {
      current: omitRemoved(current),
      renewal: omitRemoved(renewal),
    });
    transaction.delete(documentReference);
    if (!document?.fileUrl.startsWith(ownFilePrefix)) return null;
    queueFileRemoval(context, transaction, document.fileUrl);
    return document.fileUrl;
  });
  if (fileUrl) await attemptFileRemoval(context, fileUrl);
}
