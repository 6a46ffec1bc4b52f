import { addMinutes } from 'date-fns/addMinutes';
import { AppError } from '../../domain/errors.js';
import { t } from '../../domain/translation.js';
import { findTotpStep, hashRecoveryCode } from './oneTimeCodes.js';
import { sendSecurityAlert } from './sessions.js';
import { getAuthTime, getSecretReference, hasPassedCodeStep, readEnrollment } from './twoFactorState.js';

const MAX_WRONG_CODES = 5;
const LOCKOUT_MINUTES = 15;

/** Returns the fields that record the use of recovery code `code`, or null if it is not valid. */
function evaluateRecoveryCode(state, caller, code) {
  const hash = hashRecoveryCode(caller.uid, code);
  const authTime = getAuthTime(caller);
  // The session that used the last code may repeat it: after a lost response there is no other to try.
  if (state.lastRecoveryCode?.hash === hash && state.lastRecoveryCode.authTime === authTime) return {};
  if (!state.recoveryCodeHashes.includes(hash)) return null;
  const recoveryCodeHashes = state.recoveryCodeHashes.filter((storedHash) => storedHash !== hash);
  return { recoveryCodeHashes, lastRecoveryCode: recoveryCodeHashes.length ? null : { hash, authTime } };
}

/** Returns the fields to store for one attempt, and the `refusal` code unless the attempt succeeded. */
function evaluateCode({ state, caller, code, now }) {
  if (state.lockedUntil?.toDate() > now) {
    return { refusal: 'account-locked', lockedUntil: state.lockedUntil.toDate() };
  }
  const step = findTotpStep({ secret: state.secret, code, now });
  if (step !== null && step <= state.lastUsedStep) return { refusal: 'code-already-used' };
  const changes = step === null ? evaluateRecoveryCode(state, caller, code) : { lastUsedStep: step };
  if (changes) return { changes: { ...changes, wrongCodeCount: 0 } };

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

function sendLockoutAlert(context, caller, { state, lockedUntil }) {
  return sendSecurityAlert(context, caller.uid, {
    id: `lockout-${caller.uid}-${lockedUntil.getTime()}`,
    createText: () => ({
      title: t('Sign-in is locked for {{minutes}} minutes', { minutes: LOCKOUT_MINUTES }),
      body: hasPassedCodeStep(state, caller)
        ? t(
            'Five wrong codes were entered on a phone that is already signed in. If it wasn’t you, sign out other phones.',
          )
        : t(
            'Someone entered your password and then five wrong codes. If it wasn’t you, change your password.',
          ),
    }),
  });
}

/**
 * Checks and counts a TOTP or recovery code in one transaction, so parallel attempts cannot exceed the limit.
 * Calls `onAccepted(transaction, state)` for a correct code, or without checking `code` if `isExempt(state)`.
 * Resolves to the `twoFactorSecrets` record as it was read, and the `changes` that the code caused.
 */
export async function consumeCode(context, caller, { code, isExempt, onAccepted }) {
  const now = context.getCurrentTime();
  const result = await context.firestore.runTransaction(async (transaction) => {
    const state = await readEnrollment(context, caller.uid, transaction);
    const evaluation = isExempt?.(state) ? {} : evaluateCode({ state, caller, code, now });
    if (evaluation.changes) {
      transaction.update(getSecretReference(context.firestore, caller.uid), evaluation.changes);
    }
    if (!evaluation.refusal) onAccepted?.(transaction, state);
    return { ...evaluation, state };
  });
  const { refusal, lockedUntil, attemptsLeft = null, state, changes } = result;
  if (!refusal) return { state, changes };
  if (changes?.lockedUntil) await sendLockoutAlert(context, caller, result);
  const lockedForSeconds = lockedUntil ? Math.ceil((lockedUntil - now) / 1000) : null;
  throw new AppError(refusal, `Code refused: ${refusal}`, { attemptsLeft, lockedForSeconds });
}
