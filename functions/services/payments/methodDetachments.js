import { processDueRecords, processQuery } from '../firestore.js';
import { hashValue } from '../hashing.js';

export const getDetachmentReference = (firestore, providerRef) =>
  firestore.doc(`methodDetachments/${hashValue(providerRef)}`);

/** Records that the provider still holds a method that the tenant no longer has. `writer` is a transaction or batch. */
export function queueDetachment({ firestore, getCurrentTime }, writer, { tenantId, providerRef }) {
  writer.set(getDetachmentReference(firestore, providerRef), {
    tenantId,
    providerRef,
    nextDetachAt: getCurrentTime(),
  });
}

async function detachMethod({ firestore, paymentGateway }, { providerRef }) {
  await paymentGateway.detachMethod(providerRef);
  await getDetachmentReference(firestore, providerRef).delete();
}

export function detachTenantMethods(context, tenantId) {
  const query = context.firestore.collection('methodDetachments').where('tenantId', '==', tenantId);
  return processQuery(query, (detachment) => detachMethod(context, detachment));
}

export function retryMethodDetachments(context) {
  return processDueRecords(
    context,
    { collectionName: 'methodDetachments', fieldName: 'nextDetachAt' },
    (detachment) => detachMethod(context, detachment),
  );
}
