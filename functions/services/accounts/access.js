import { readDocument } from '../firestore.js';
import { reconcileCredentials } from './sessions.js';
import {
  createSessionFields,
  hasPassedTwoFactor,
  isSessionValid,
  readCredentials,
} from './sessionValidity.js';

/** Returns the account, reconciled with Firebase Auth's user record. `account` is null before the first invite. */
async function readAccount(context, uid) {
  const [storedAccount, credentials] = await Promise.all([
    readDocument(context.firestore.doc(`accounts/${uid}`)),
    readCredentials(context, uid),
  ]);
  const account =
    storedAccount && credentials && storedAccount.status === 'active'
      ? await reconcileCredentials(context, storedAccount, credentials)
      : storedAccount;
  return {
    account,
    credentials,
    isClosed: !credentials || (account !== null && account.status !== 'active'),
  };
}

/**
 * `state` is `closed`, `ended`, `needs-invite`, `needs-code` or `ready`, and `reason` says why a session is
 * `ended`. firestore.rules admits exactly the `ready` state.
 */
export async function readAccess(context, { uid, token }) {
  const { account, credentials, isClosed } = await readAccount(context, uid);
  if (isClosed) return { state: 'closed' };
  if (!isSessionValid(account ?? createSessionFields(credentials), token.auth_time)) {
    return { state: 'ended', reason: account?.sessionsEndedBy ?? 'expired' };
  }
  if (!account) return { state: 'needs-invite', credentials };
  return { state: hasPassedTwoFactor(account, token) ? 'ready' : 'needs-code', credentials };
}

export function getAccessState(context, { access: { state, reason } }) {
  return reason ? { state, reason } : { state };
}

/** Answers a phone that has no token left, because Firebase Auth refused to refresh it. */
export async function getSignOutReason(context, caller, { uid }) {
  const { account, isClosed } = await readAccount(context, uid);
  return { reason: isClosed ? 'deleted' : (account?.sessionsEndedBy ?? 'expired') };
}
