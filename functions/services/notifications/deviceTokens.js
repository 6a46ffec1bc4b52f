import { AppError } from '../../domain/errors.js';
import {
  getCredentialChanges,
  hasPassedTwoFactor,
  isSessionValid,
  readCredentials,
} from '../accounts/sessionValidity.js';
import { readDocument, readQuery } from '../firestore.js';
import { hashValue } from '../hashing.js';

export const MAX_DEVICE_TOKENS = 20;

export const getDeviceTokenReference = (firestore, token) =>
  firestore.doc(`deviceTokens/${hashValue(token)}`);

export function getDeviceTokensQuery(firestore, tenantId) {
  return firestore.collection('deviceTokens').where('tenantId', '==', tenantId);
}

/**
 * Deletes the tokens of ended sessions and of other two-factor enrollments, and returns the remaining records.
 * It reads Firebase Auth too, because a password reset must stop pushes before the next callable.
 */
export async function pruneDeviceTokens(context, tenantId) {
  const { firestore } = context;
  const query = getDeviceTokensQuery(firestore, tenantId);
  if ((await readQuery(query.limit(1))).length === 0) return [];
  const credentials = await readCredentials(context, tenantId);
  if (!credentials) return [];
  return firestore.runTransaction(async (transaction) => {
    const storedAccount = await readDocument(firestore.doc(`accounts/${tenantId}`), transaction);
    const account = { ...storedAccount, ...getCredentialChanges(storedAccount, credentials) };
    // A token of release 1.0.1 has no `authTime`, so its registration time stands for it.
    const isValid = (device) =>
      isSessionValid(account, device.authTime ?? device.updatedAt.seconds) &&
      hasPassedTwoFactor(account, device);
    const devices = await readQuery(query, transaction);
    for (const device of devices) {
      if (!isValid(device)) transaction.delete(getDeviceTokenReference(firestore, device.token));
    }
    return devices.filter(isValid);
  });
}

/**
 * The token is the document key, so registering it takes it from any earlier owner. Above MAX_DEVICE_TOKENS,
 * the least recently registered tokens are deleted.
 */
export async function registerDeviceToken(
  { firestore, pushService, getCurrentTime },
  caller,
  { token, platform },
) {
  await pushService.register({ token, platform });
  await firestore.runTransaction(async (transaction) => {
    const account = await readDocument(firestore.doc(`accounts/${caller.uid}`), transaction);
    if (account.status !== 'active') {
      throw new AppError('access-denied', `Account status is ${account.status}`);
    }
    const excessDevices = (await readQuery(getDeviceTokensQuery(firestore, caller.uid), transaction))
      .filter((device) => device.token !== token)
      .sort((left, right) => right.updatedAt.toMillis() - left.updatedAt.toMillis())
      .slice(MAX_DEVICE_TOKENS - 1);
    for (const device of excessDevices) transaction.delete(getDeviceTokenReference(firestore, device.token));
    transaction.set(getDeviceTokenReference(firestore, token), {
      tenantId: caller.uid,
      token,
      platform,
      authTime: caller.token.auth_time,
      twoFactorEnrollmentId: caller.token.twoFactorEnrollmentId ?? null,
      updatedAt: getCurrentTime(),
    });
  });
}

export async function unregisterDeviceToken({ firestore }, caller, { token }) {
  const reference = getDeviceTokenReference(firestore, token);
  await firestore.runTransaction(async (transaction) => {
    if ((await readDocument(reference, transaction))?.tenantId === caller.uid) transaction.delete(reference);
  });
}
