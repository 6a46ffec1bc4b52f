import { randomUUID } from 'node:crypto';
import { AppError } from '../../domain/errors.js';
import { t } from '../../domain/translation.js';
import { readDocument } from '../firestore.js';
import { consumeCode } from './codeAttempts.js';
import { createTotpSecret, deriveRecoveryCodes, findTotpStep, getTotpUri } from './oneTimeCodes.js';
import { buildRecoveryFields } from './recoveryCodes.js';
import { endOtherSessions, sendSecurityAlert } from './sessions.js';
import { createSessionToken, getAuthTime, getSecretReference } from './twoFactorState.js';

function setEnrollment(context, transaction, caller, enrollmentId) {
  const { firestore } = context;
  transaction.update(firestore.doc(`accounts/${caller.uid}`), { twoFactorEnrollmentId: enrollmentId });
  transaction.update(firestore.doc(`tenants/${caller.uid}`), { twoFactorEnabled: enrollmentId !== null });
  endOtherSessions(context, transaction, caller);
}

/**
 * One session keeps its unconfirmed secret. Another session gets a new one, so that someone who knew the
 * password earlier cannot know the secret that the tenant enrolls.
 */
export async function startTwoFactorSetup({ firestore }, caller) {
  const reference = getSecretReference(firestore, caller.uid);
  const setupAuthTime = getAuthTime(caller);
  const { secret, isSecretReplaced } = await firestore.runTransaction(async (transaction) => {
    const state = await readDocument(reference, transaction);
    if (state?.enrollmentId) {
      throw new AppError('two-factor-state-changed', 'Two-factor authentication is already enabled');
    }
    if (state?.setupAuthTime === setupAuthTime) return state;
    const setup = { secret: createTotpSecret(), isSecretReplaced: state !== null };
    transaction.set(reference, { ...setup, setupAuthTime, enrollmentId: null });
    return setup;
  });
  return { secret, uri: getTotpUri(secret, caller.token.email), isSecretReplaced };
}

export async function confirmTwoFactorSetup(context, caller, { code, idempotencyKey }) {
  const { firestore, getCurrentTime } = context;
  const reference = getSecretReference(firestore, caller.uid);
  const enrollmentId = randomUUID();
  // Signed before the commit: a missing IAM role must not enable 2FA with no way to pass it.
  const customToken = await createSessionToken(context, caller.uid, enrollmentId);
  const secret = await firestore.runTransaction(async (transaction) => {
    const state = await readDocument(reference, transaction);
    if (!state || state.enrollmentId) {
      throw new AppError('two-factor-state-changed', 'No setup is in progress');
    }
    const step = findTotpStep({ secret: state.secret, code, now: getCurrentTime() });
    if (step === null) throw new AppError('wrong-code', 'code does not match the secret');
    transaction.set(reference, {
      secret: state.secret,
      enrollmentId,
      lastUsedStep: step,
      wrongCodeCount: 0,
      lockedUntil: null,
      ...buildRecoveryFields(state.secret, caller, idempotencyKey),
    });
    setEnrollment(context, transaction, caller, enrollmentId);
    return state.secret;
  });
  await sendSecurityAlert(context, caller.uid, {
    id: `two-factor-on-${enrollmentId}`,
    createText: () => ({
      title: t('Two-factor authentication was turned on'),
      body: t(
        'Signing in now needs a code, and other phones were signed out. If it wasn’t you, tell your manager.',
      ),
    }),
  });
  return { customToken, recoveryCodes: deriveRecoveryCodes(secret, idempotencyKey) };
}

export async function verifyTwoFactorCode(context, caller, { code }) {
  const { state, changes } = await consumeCode(context, caller, { code });
  if (changes.lastRecoveryCode) {
    await sendSecurityAlert(context, caller.uid, {
      id: `last-recovery-code-${randomUUID()}`,
      createText: () => ({
        title: t('Your last recovery code was used'),
        body: t('Make new ones in Account, under Two-factor authentication, before you sign out.'),
      }),
    });
  }
  return { customToken: await createSessionToken(context, caller.uid, state.enrollmentId) };
}

export async function disableTwoFactor(context, caller, { code }) {
  const { state } = await consumeCode(context, caller, {
    code,
    onAccepted(transaction) {
      transaction.delete(getSecretReference(context.firestore, caller.uid));
      setEnrollment(context, transaction, caller, null);
    },
  });
  await sendSecurityAlert(context, caller.uid, {
    id: `two-factor-off-${state.enrollmentId}`,
    createText: () => ({
      title: t('Two-factor authentication was turned off'),
      body: t(
        'Signing in now needs only your password, and other phones were signed out. If it wasn’t you, change your password.',
      ),
    }),
  });
}
