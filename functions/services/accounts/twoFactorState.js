import { AppError } from '../../domain/errors.js';
import { readDocument } from '../firestore.js';

export const getSecretReference = (firestore, uid) => firestore.doc(`twoFactorSecrets/${uid}`);

/** Identifies the caller's session. */
export const getAuthTime = ({ token }) => token.auth_time ?? null;

export const hasPassedCodeStep = (state, { token }) => token.twoFactorEnrollmentId === state.enrollmentId;

export const createSessionToken = ({ auth }, uid, twoFactorEnrollmentId) =>
  auth.createCustomToken(uid, { twoFactorEnrollmentId });

/** Resolves to the `twoFactorSecrets` record, and refuses if two-factor authentication is disabled. */
export async function readEnrollment({ firestore }, uid, transaction) {
  const state = await readDocument(getSecretReference(firestore, uid), transaction);
  if (!state?.enrollmentId) {
    throw new AppError('two-factor-state-changed', 'Two-factor authentication is disabled');
  }
  return state;
}
