import { readDocument } from '../firestore.js';
import { hashValue } from '../hashing.js';

export const getDeviceTokenReference = (firestore, token) =>
  firestore.doc(`deviceTokens/${hashValue(token)}`);

export function getDeviceTokensQuery(firestore, tenantId) {
  return firestore.collection('deviceTokens').where('tenantId', '==', tenantId);
}

/** The token is the document key, so registering it takes it from any earlier owner. */
export async function registerDeviceToken(
  { firestore, pushService, getCurrentTime },
  caller,
  { token, platform },
) {
  await pushService.register({ token, platform });
  await getDeviceTokenReference(firestore, token).set({
    tenantId: caller.uid,
    token,
    platform,
    twoFactorEnrollmentId: caller.token.twoFactorEnrollmentId ?? null,
    updatedAt: getCurrentTime(),
  });
}

export async function unregisterDeviceToken({ firestore }, caller, { token }) {
  const reference = getDeviceTokenReference(firestore, token);
  await firestore.runTransaction(async (transaction) => {
    if ((await readDocument(reference, transaction))?.tenantId === caller.uid) transaction.delete(reference);
  });
}
