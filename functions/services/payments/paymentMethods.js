import * as logger from 'firebase-functions/logger';
import { AppError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/schemas.js';
import { createDisabledFields } from '../autopay/autopayFields.js';
import { readDocument, readQuery } from '../firestore.js';
import { hashValue } from '../hashing.js';
import { detachTenantMethods, getDetachmentReference, queueDetachment } from './methodDetachments.js';

export function getPaymentMethodsQuery(firestore, tenantId) {
  return firestore.collection('paymentMethods').where('tenantId', '==', tenantId);
}

export async function readOwnMethod({ firestore }, tenantId, methodId, transaction) {
  const method = await readDocument(firestore.doc(`paymentMethods/${methodId}`), transaction);
  if (method?.tenantId !== tenantId) {
    throw new AppError('method-unavailable', `Method ${methodId} does not belong to tenant ${tenantId}`);
  }
  return method;
}

/** A failure does not fail the call, because retryMethodDetachments repeats the detachment. */
function attemptDetachments(context, tenantId) {
  return detachTenantMethods(context, tenantId).catch((error) =>
    logger.error(`Detaching the methods of tenant ${tenantId} failed`, error),
  );
}

/** The method's details come from the provider, because `funding` decides the surcharge. */
export async function addPaymentMethod(context, caller, { providerRef }) {
  const { firestore, paymentGateway, getCurrentTime } = context;
  const details = await paymentGateway.attachMethod({ providerRef, tenantId: caller.uid });
  if (!details) throw new AppError('method-unavailable', 'The provider refused providerRef');
  const methodId = hashValue(providerRef);
  const isSaved = await firestore.runTransaction(async (transaction) => {
    const methods = await readQuery(getPaymentMethodsQuery(firestore, caller.uid), transaction);
    if (methods.some((method) => method.id === methodId)) return true;
    if (methods.length >= LIMITS.paymentMethodCount) {
      queueDetachment(context, transaction, { tenantId: caller.uid, providerRef });
      return false;
    }
    transaction.delete(getDetachmentReference(firestore, providerRef));
    transaction.create(firestore.doc(`paymentMethods/${methodId}`), {
      ...details,
      expiryMonth: details.expiryMonth ?? null,
      tenantId: caller.uid,
      providerRef,
      isDefault: methods.length === 0,
      createdAt: getCurrentTime(),
    });
    return true;
  });
  if (isSaved) return { methodId };
  await attemptDetachments(context, caller.uid);
  throw new AppError('too-many-methods', `A tenant can save at most ${LIMITS.paymentMethodCount} methods`);
}

export async function setDefaultPaymentMethod(context, caller, { methodId }) {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    await readOwnMethod(context, caller.uid, methodId, transaction);
    for (const method of await readQuery(getPaymentMethodsQuery(firestore, caller.uid), transaction)) {
      transaction.update(firestore.doc(`paymentMethods/${method.id}`), { isDefault: method.id === methodId });
    }
  });
}

/** Removes the method and disables each autopay that uses it, in one transaction. */
export async function removePaymentMethod(context, caller, { methodId }) {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const method = await readOwnMethod(context, caller.uid, methodId, transaction);
    const methods = await readQuery(getPaymentMethodsQuery(firestore, caller.uid), transaction);
    const autopays = await transaction.get(
      firestore.collection('autopays').where('methodId', '==', methodId),
    );
    for (const autopay of autopays.docs) {
      transaction.update(autopay.ref, createDisabledFields('method-removed'));
    }
    const nextDefault = method.isDefault && methods.find(({ id }) => id !== methodId);
    if (nextDefault) {
      transaction.update(firestore.doc(`paymentMethods/${nextDefault.id}`), { isDefault: true });
    }
    transaction.delete(firestore.doc(`paymentMethods/${methodId}`));
    queueDetachment(context, transaction, method);
  });
  await attemptDetachments(context, caller.uid);
}
