import { createStore } from 'zustand/vanilla';
import { isRefusal } from '../../utils/errors';
import { unregisterDevice } from '../pushStore';
import { getNextStatus } from './sessionMachine';

/**
 * @typedef {'requested' | 'interrupted' | 'expired' | 'deleted' | 'other-phone' | 'password-changed' | 'email-changed'} SignOutReason
 *
 * @typedef {object} SessionState
 * @property {import('./sessionMachine').SessionStatus} status
 * @property {?{uid: string, email: string}} user
 * @property {?import('../tenantStores').TenantStores} tenantStores Exists only while `status` is `ready`.
 * @property {?string} activeTenancyId
 * @property {?Error} checkError Why `status` is `check-failed`.
 * @property {?Error} joinError Why the invite that was accepted before sign-in was refused.
 * @property {?SignOutReason} signOutReason
 *
 * @typedef {ReturnType<typeof createSessionStore>} SessionStore
 */

const ADMITTED_STATUSES = ['ready', 'needs-code', 'needs-invite'];

const EMPTY_SESSION = {
  user: null,
  activeTenancyId: null,
  checkError: null,
  joinError: null,
  signOutReason: null,
};

/** Tracks who is signed in and what they may open. Its status changes only through `applyEvent`. */
export function createSessionStore({ services, api, reportError, storage, openTenantStores }) {
  const { authentication, crashReporter } = services;
  const store = createStore(() => ({ ...EMPTY_SESSION, status: 'loading', tenantStores: null }));
  const { getState, setState } = store;
  let isAuthRestored = false;
  let isChangingCredentials = false;
  let accessCheck = null;

  /** Returns false, and changes nothing, if `event` does not apply in the current status. */
  function applyEvent(event, changes = {}) {
    const status = getNextStatus(getState().status, event);
    if (!status) return false;
    const { user, tenantStores: previousStores } = { ...getState(), ...changes };
    previousStores?.stop();
    const tenantStores = status === 'ready' ? openTenantStores(user.uid) : null;
    setState({ ...changes, status, tenantStores });
    if (isAuthRestored) tenantStores?.start();
    return true;
  }

  function selectTenancy(activeTenancyId) {
    if (getState().status !== 'ready') return;
    setState({ activeTenancyId });
    storage.setSession({ user: getState().user, activeTenancyId });
  }

  /** `requested` and `deleted` remove unsent work. Every other reason keeps it for this uid. */
  async function signOut(reason = 'requested') {
    const { user, status, tenantStores } = getState();
    tenantStores?.stop();
    await (tenantStores ? tenantStores.push.unregister() : unregisterDevice(services));
    if (!applyEvent('signed-out', { ...EMPTY_SESSION, signOutReason: reason })) return;
    // Someone who has only the password, and stops at the code step, must not be able to erase unsent work.
    const isUnsentWorkRemoved = reason === 'deleted' || (reason === 'requested' && status === 'ready');
    await Promise.all([
      storage.setSession(null),
      storage.setPendingInvite(null),
      isUnsentWorkRemoved ? storage.removeAllData(user.uid) : storage.removeCachedData(user.uid),
      !isUnsentWorkRemoved && storage.setRetainedUid(user.uid),
      authentication.signOut().catch(reportError),
    ]);
  }

  /** Asks about the user whose unsent work was kept, and removes it if they were deleted. Resolves to their reason. */
  async function checkRetainedUser() {
    const uid = storage.getRetainedUid();
    if (!uid) return 'expired';
    const { reason } = await api.getSignOutReason(uid).catch(() => ({ reason: 'expired' }));
    if (reason !== 'deleted') return reason;
    await storage.removeAllData(uid);
    await storage.setRetainedUid(null);
    if (getState().status === 'signed-out') setState({ signOutReason: reason });
    return reason;
  }

  /** Signs out a user whose token Firebase Auth no longer accepts, then asks the server for the cause. */
  async function signOutRevokedUser() {
    await signOut('interrupted');
    const reason = await checkRetainedUser();
    if (getState().signOutReason === 'interrupted') setState({ signOutReason: reason });
  }

  /** An offline sign-out leaves the push token valid, and an account can be deleted after its phone was signed out. */
  const completeSignOut = () => Promise.all([unregisterDevice(services), checkRetainedUser()]);

  /** Resolves to the joined tenancy's id, or null. An unknown outcome keeps the invite for the next attempt. */
  async function redeemPendingInvite() {
    const invite = storage.getPendingInvite();
    if (!invite) return null;
    let tenancyId = null;
    try {
      ({ tenancyId } = await api.redeemInvite(invite));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      setState({ joinError: error });
    }
    await storage.setPendingInvite(null);
    return tenancyId;
  }

  /** Asks the server what the user may open. Runs on each entry to `checking`. */
  async function checkAccess() {
    const { user } = getState();
    const isSuperseded = () => getState().user !== user;
    try {
      const { state, reason } = await api.getAccessState();
      if (isSuperseded()) return;
      if (state === 'closed') return await signOut('deleted');
      if (state === 'ended') return await signOut(reason);
      if (state === 'needs-code') return void applyEvent('code-required');
      const tenancyId = await redeemPendingInvite();
      if (isSuperseded()) return;
      applyEvent(state === 'ready' || tenancyId ? 'access-granted' : 'invite-required');
      selectTenancy(tenancyId ?? getState().activeTenancyId);
    } catch (error) {
      reportError(error);
      if (isSuperseded()) return;
      if (error.code === 'not-signed-in') await signOutRevokedUser();
      else applyEvent('check-failed', { checkError: error });
    }
  }

  async function requestAccessCheck() {
    if (applyEvent('check-requested', { checkError: null })) await checkAccess();
  }

  /** `state` is `unknown` if the server could not be asked. */
  function fetchAccess() {
    return api
      .getAccessState()
      .catch((error) => ({ state: error.code === 'not-signed-in' ? 'revoked' : 'unknown' }));
  }

  async function endSessionUnlessAllowed({ user, status, tenantStores }) {
    const { state, reason } = await fetchAccess();
    if (getState().user !== user || getState().tenantStores !== tenantStores) return;
    if (state === 'revoked') return signOutRevokedUser();
    if (state === 'closed') return signOut('deleted');
    if (state === 'ended') return signOut(reason);
    if (status !== 'ready' || state === 'ready' || state === 'unknown') return;
    if (state === 'needs-invite') return signOut('expired');
    applyEvent('code-required');
    await Promise.all([storage.setSession(null), storage.removeCachedData(user.uid)]);
  }

  /** A deleted record or a new enrollment also causes a refusal, so the server is asked once before signing out. */
  function handleRefusal() {
    if (!ADMITTED_STATUSES.includes(getState().status) || accessCheck || isChangingCredentials) return;
    accessCheck = endSessionUnlessAllowed(getState()).finally(() => (accessCheck = null));
  }

  function handleAuthUser(authUser) {
    const { user, tenantStores } = getState();
    const wasAuthRestored = isAuthRestored;
    isAuthRestored = true;
    crashReporter.setUser(authUser?.uid);
    if (authUser && authUser.uid !== user?.uid) {
      applyEvent('user-changed', { ...EMPTY_SESSION, user: authUser });
      if (storage.getRetainedUid() === authUser.uid) storage.setRetainedUid(null);
      checkAccess();
    } else if (authUser) {
      if (!wasAuthRestored) tenantStores?.start();
    } else if (!user) {
      if (applyEvent('signed-out')) completeSignOut();
    } else if (!isChangingCredentials) {
      signOutRevokedUser();
    }
  }

  /** Runs `applyChange` while refusals are expected, then restarts the listeners with the new token. */
  async function changeCredentials(applyChange) {
    await accessCheck;
    isChangingCredentials = true;
    try {
      return await applyChange();
    } finally {
      isChangingCredentials = false;
      getState().tenantStores?.start();
      handleRefusal();
    }
  }

  /** `invite` is stored first, so that a launch after a dropped connection finishes joining. */
  async function signInWithInvite(submitCredentials, credentials, invite) {
    await storage.setPendingInvite(invite);
    await submitCredentials(credentials);
  }

  return {
    ...store,
    selectTenancy,
    signOut,
    requestAccessCheck,
    handleRefusal,
    changeCredentials,
    signIn: (credentials, invite) => signInWithInvite(authentication.signIn, credentials, invite),
    createAccount: (credentials, invite) =>
      signInWithInvite(authentication.createAccount, credentials, invite),

    /** Resolves to the tenancy's id. A first home opens at once; the caller decides whether to open a later one. */
    async joinHome(invite) {
      const { user } = getState();
      const { tenancyId } = await api.redeemInvite(invite);
      if (getState().user === user && applyEvent('access-granted', { joinError: null })) {
        selectTenancy(tenancyId);
      }
      return tenancyId;
    },

    /** Returns the pending invite's refusal and clears it, so that it is shown once. */
    takeJoinError() {
      const { joinError } = getState();
      setState({ joinError: null });
      return joinError;
    },

    /** Opens a returning tenant's stored session without waiting for Firebase Auth. Returns the stop function. */
    start() {
      const storedSession = storage.getSession();
      if (storedSession) {
        crashReporter.setUser(storedSession.user.uid);
        applyEvent('session-restored', storedSession);
      }
      const unsubscribe = authentication.subscribe(handleAuthUser);
      return () => {
        unsubscribe();
        getState().tenantStores?.stop();
      };
    },

    retryPendingOperations() {
      const { status, tenantStores } = getState();
      if (status === 'signed-out') return completeSignOut();
      // An emailed link can have changed the password or email, which the rules learn of only through a callable.
      if (isAuthRestored) handleRefusal();
      return status === 'check-failed' ? requestAccessCheck() : tenantStores?.retryPendingOperations();
    },
  };
}
