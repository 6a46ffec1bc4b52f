import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { AppError } from '../../domain/errors.js';
import { readDocument } from '../firestore.js';
import { notifyTenant } from '../notifications/notifications.js';
import { createRecoveryCodes, createTotpSecret, findTotpStep, hashRecoveryCode } from './oneTimeCodes.js';

const MAX_WRONG_CODES = 5;
const LOCKOUT_MINUTES = 15;

const getSecretReference = (firestore, uid) => firestore.doc(`twoFactorSecrets/${uid}`);

function setEnrollment(firestore, transaction, uid, enrollmentId) {
  transaction.update(firestore.doc(`accounts/${uid}`), { twoFactorEnrollmentId: enrollmentId });
  transaction.update(firestore.doc(`tenants/${uid}`), { twoFactorEnabled: enrollmentId !== null });
}

export async function startTwoFactorSetup({ firestore }, caller) {
  const reference = getSecretReference(firestore, caller.uid);
  const setup = createTotpSecret(caller.token.email);
  await firestore.runTransaction(async (transaction) => {
    if ((await readDocument(reference, transaction))?.enrollmentId) {
      throw new AppError('two-factor-state-changed', 'Two-factor authentication is already enabled');
    }
    transaction.set(reference, { secret: setup.secret, enrollmentId: null });
  });
  return setup;
}

export async function confirmTwoFactorSetup({ firestore, auth, getCurrentTime }, { uid }, { code }) {
  const reference = getSecretReference(firestore, uid);
  const enrollmentId = randomUUID();
  const recoveryCodes = createRecoveryCodes();
  // Signed before the commit: a missing IAM role must not enable 2FA with no way to pass it.
  const customToken = await auth.createCustomToken(uid, { twoFactorEnrollmentId: enrollmentId });
  await firestore.runTransaction(async (transaction) => {
    const state = await readDocument(reference, transaction);
    if (!state || state.enrollmentId) {
      throw new AppError('two-factor-state-changed', 'No setup is in progress');
    }
    const step = findTotpStep({ secret: state.secret, code, now: getCurrentTime() });
    if (step === null) throw new AppError('wrong-code', 'code does not match the secret');
    transaction.update(reference, {
      enrollmentId,
      lastUsedStep: step,
      recoveryCodeHashes: recoveryCodes.map((recoveryCode) => hashRecoveryCode(uid, recoveryCode)),
      wrongCodeCount: 0,
      lockedUntil: null,
    });
    setEnrollment(firestore, transaction, uid, enrollmentId);
  });
  return { customToken, recoveryCodes };
}

/** Returns the fields to store for one attempt, and the `refusal` code unless the attempt succeeded. */
function evaluateCode({ state, uid, code, now }) {
  if (state.lockedUntil?.toDate() > now) {
    return { refusal: 'account-locked', lockedUntil: state.lockedUntil.toDate() };
  }
  const step = findTotpStep({ secret: state.secret, code, now });
  if (step !== null && step <= state.lastUsedStep) return { refusal: 'code-already-used' };
  if (step !== null) return { changes: { lastUsedStep: step, wrongCodeCount: 0 } };

  const recoveryCodeHashes = state.recoveryCodeHashes.filter((hash) => hash !== hashRecoveryCode(uid, code));
  if (recoveryCodeHashes.length < state.recoveryCodeHashes.length) {
    return { changes: { recoveryCodeHashes, wrongCodeCount: 0 } };
  }
  const wrongCodeCount = state.wrongCodeCount + 1;
  if (wrongCodeCount < MAX_WRONG_CODES) {
    return {
      refusal: 'wrong-code',
      attemptsLeft: MAX_WRONG_CODES - wrongCodeCount,
      changes: { wrongCodeCount },
    };
  }
  const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
  return { refusal: 'account-locked', lockedUntil, changes: { wrongCodeCount: 0, lockedUntil } };
}

/**
 * Checks and counts a TOTP or recovery code in one transaction, so parallel attempts cannot exceed the limit.
 * Calls `onAccepted(transaction)` for a correct code and returns the enrollment id.
 */
async function consumeCode(context, { uid }, code, onAccepted) {
  const { firestore } = context;
  const now = context.getCurrentTime();
  const reference = getSecretReference(firestore, uid);
  const result = await firestore.runTransaction(async (transaction) => {
    const state = await readDocument(reference, transaction);
    if (!state?.enrollmentId) {
      throw new AppError('two-factor-state-changed', 'Two-factor authentication is disabled');
    }
    const evaluation = evaluateCode({ state, uid, code, now });
    if (evaluation.changes) transaction.update(reference, evaluation.changes);
    if (!evaluation.refusal) onAccepted?.(transaction);
    return { ...evaluation, enrollmentId: state.enrollmentId };
  });
  const { refusal, lockedUntil, attemptsLeft = null, changes } = result;
  if (changes?.lockedUntil) {
    await notifyTenant(context, {
      id: `lockout-${uid}-${lockedUntil.getTime()}`,
      tenantId: uid,
      kind: 'security',
      title: `Sign-in is locked for ${LOCKOUT_MINUTES} minutes`,
      body: 'Someone entered your password and then five wrong codes. If it wasn’t you, change your password.',
      path: 'account',
    });
  }
  if (!refusal) return result.enrollmentId;
  const lockedForSeconds = lockedUntil ? Math.ceil((lockedUntil - now) / 1000) : null;
  throw new AppError(refusal, `Code refused: ${refusal}`, { attemptsLeft, lockedForSeconds });
}

export async function verifyTwoFactorCode(context, caller, { code }) {
  const twoFactorEnrollmentId = await consumeCode(context, caller, code);
  return { customToken: await context.auth.createCustomToken(caller.uid, { twoFactorEnrollmentId }) };
}

export async function disableTwoFactor(context, caller, { code }) {
  const { firestore } = context;
  await consumeCode(context, caller, code, (transaction) => {
    transaction.delete(getSecretReference(firestore, caller.uid));
    setEnrollment(firestore, transaction, caller.uid, null);
  });
}
