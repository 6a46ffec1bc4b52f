import { isRefusal } from '../../utils/errors';
import { createUserStorage } from '../userStorage';

const PENDING_KEY_NAME = 'idempotency-key';
const CODE_REFUSALS = ['wrong-code', 'code-already-used', 'account-locked'];

/**
 * The code step, and the requests that issue recovery codes. The idempotency key of such a request stays on
 * disk until its codes are on screen, so they can be fetched after a lost response or a restart.
 */
export function createTwoFactorActions({ services, api, session, localStore }) {
  const { authentication, createId } = services;
  const getStorage = () => createUserStorage(localStore, session.getState().user.uid, 'two-factor');
  const getPendingKey = () => new Map(getStorage().list()).get(PENDING_KEY_NAME);

  async function applyResult({ customToken, recoveryCodes }) {
    if (customToken) await authentication.signInWithToken(customToken);
    return recoveryCodes;
  }

  /** Resolves to the recovery codes that were issued to this phone and never shown, or null. */
  async function fetchUnseenCodes() {
    const idempotencyKey = getPendingKey();
    return idempotencyKey ? applyResult(await api.getIssuedRecoveryCodes(idempotencyKey)) : null;
  }

  async function requestRecoveryCodes(sendRequest, code) {
    const idempotencyKey = getPendingKey() ?? createId();
    await getStorage().setDurably(PENDING_KEY_NAME, idempotencyKey);
    try {
      return await applyResult(await sendRequest({ code, idempotencyKey }));
    } catch (error) {
      const recoveryCodes = isRefusal(error) ? null : await fetchUnseenCodes();
      if (!recoveryCodes) throw error;
      return recoveryCodes;
    }
  }

  return {
    fetchUnseenCodes,
    hasPendingRequest: () => Boolean(getPendingKey()),
    markCodesSeen: () => getStorage().remove(PENDING_KEY_NAME),

    async verifyTwoFactorCode(code) {
      try {
        await applyResult(await api.verifyTwoFactorCode(code));
      } catch (error) {
        // Any other refusal means that the account changed during the code step, so the access check decides.
        if (!isRefusal(error) || CODE_REFUSALS.includes(error.code)) throw error;
      }
      await session.requestAccessCheck();
    },

    /** Resolves to the recovery codes. */
    enableTwoFactor: (code) =>
      session.changeCredentials(() => requestRecoveryCodes(api.confirmTwoFactorSetup, code)),

    /** Resolves to the new recovery codes. */
    replaceRecoveryCodes: (code) => requestRecoveryCodes(api.replaceRecoveryCodes, code),
  };
}
