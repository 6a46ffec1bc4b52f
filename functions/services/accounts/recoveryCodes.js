import { t } from '../../domain/translation.js';
import { readDocument } from '../firestore.js';
import { hashValue } from '../hashing.js';
import { consumeCode } from './codeAttempts.js';
import { deriveRecoveryCodes, hashRecoveryCode } from './oneTimeCodes.js';
import { sendSecurityAlert } from './sessions.js';
import {
  createSessionToken,
  getAuthTime,
  getSecretReference,
  hasPassedCodeStep,
  readEnrollment,
} from './twoFactorState.js';

const isCurrentKey = (state, idempotencyKey) => state.recoveryRequest?.keyHash === hashValue(idempotencyKey);

/** With no recovery code left, sessions as recent as the one that used the last may have no code to give. */
function canReplaceWithoutCode({ recoveryCodeHashes, lastRecoveryCode }, caller) {
  return recoveryCodeHashes.length === 0 && getAuthTime(caller) >= (lastRecoveryCode?.authTime ?? 0);
}

/** Returns the `twoFactorSecrets` fields that make the codes of `idempotencyKey` the only valid ones. */
export function buildRecoveryFields(secret, caller, idempotencyKey) {
  const codes = deriveRecoveryCodes(secret, idempotencyKey);
  return {
    recoveryCodeHashes: codes.map((code) => hashRecoveryCode(caller.uid, code)),
    recoveryRequest: { keyHash: hashValue(idempotencyKey), authTime: getAuthTime(caller) },
    lastRecoveryCode: null,
  };
}

export async function getRecoveryCodeStatus(context, caller) {
  const state = await readEnrollment(context, caller.uid);
  return {
    remainingCount: state.recoveryCodeHashes.length,
    isCodeRequired: !canReplaceWithoutCode(state, caller),
  };
}

/** Idempotent for one `idempotencyKey`. */
export async function replaceRecoveryCodes(context, caller, { idempotencyKey, code }) {
  const reference = getSecretReference(context.firestore, caller.uid);
  const { state: previousState } = await consumeCode(context, caller, {
    code,
    isExempt: (state) => isCurrentKey(state, idempotencyKey) || canReplaceWithoutCode(state, caller),
    onAccepted(transaction, state) {
      if (isCurrentKey(state, idempotencyKey)) return;
      transaction.update(reference, buildRecoveryFields(state.secret, caller, idempotencyKey));
    },
  });
  await sendSecurityAlert(context, caller.uid, {
    id: `recovery-codes-${hashValue(`${caller.uid}:${idempotencyKey}`)}`,
    createText: () => ({
      title: t('New recovery codes were made'),
      body: t(
        'Your earlier codes no longer work. If it wasn’t you, change your password and make new codes.',
      ),
    }),
  });
  return { recoveryCodes: deriveRecoveryCodes(previousState.secret, idempotencyKey) };
}

/**
 * Repeats the result of the `confirmTwoFactorSetup` or `replaceRecoveryCodes` call that carried `idempotencyKey`.
 * A token without the two-factor claim must belong to the session that made that call, and gets the claim.
 */
export async function getIssuedRecoveryCodes(context, caller, { idempotencyKey }) {
  const noResult = { recoveryCodes: null, customToken: null };
  const state = await readDocument(getSecretReference(context.firestore, caller.uid));
  if (!state || !isCurrentKey(state, idempotencyKey)) return noResult;
  const recoveryCodes = deriveRecoveryCodes(state.secret, idempotencyKey);
  if (hasPassedCodeStep(state, caller)) return { recoveryCodes, customToken: null };
  if (state.recoveryRequest.authTime !== getAuthTime(caller)) return noResult;
  return { recoveryCodes, customToken: await createSessionToken(context, caller.uid, state.enrollmentId) };
}
