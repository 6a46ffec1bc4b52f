import { createStore } from 'zustand/vanilla';
import { createUserFiles } from '../../services/userFiles';
import { createTenantStores } from '../tenantStores';
import { removeCachedQueries, removeUserValues } from '../userStorage';

const SESSION_KEY = 'session';
const PENDING_INVITE_KEY = 'pending-invite';

const SIGNED_OUT_STATE = {
  status: 'signed-out',
  user: null,
  tenantStores: null,
  activeTenancyId: null,
  joinError: null,
};

/**
 * Tracks who is signed in and what they may open. `status` is `loading`, `signed-out`, `checking`,
 * `check-failed`, `needs-invite`, `needs-code` or `ready`; `tenantStores` exists only when it is `ready`.
 */
export function createSessionStore({ services, localStore, isOnline }) {
  const { authentication, callFunction, crashReporter } = services;
  const store = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'loading', signOutReason: null }));
  const { getState, setState } = store;
  let isAuthRestored = false;
  let isChangingCredentials = false;
  let accessCheck = null;

  // A full disk must not block signing in: without the stored value the next launch asks the server.
  const persistValue = (key, value) =>
    (value ? localStore.set(key, value) : localStore.remove(key)).catch(crashReporter.reportError);

  function selectTenancy(activeTenancyId) {
    setState({ activeTenancyId });
    persistValue(SESSION_KEY, { user: getState().user, activeTenancyId });
  }

  function openTenantSession(user, activeTenancyId) {
    const tenantStores = createTenantStores({
      uid: user.uid,
      services,
      localStore,
      isOnline,
      onAccessDenied: recheckAccess,
    });
    setState({ status: 'ready', user, tenantStores, activeTenancyId });
    return tenantStores;
  }

  /** Moves to `nextState` and removes cached data. Unsent work stays for this uid unless `shouldWipe`. */
  async function closeTenantSession(nextState, { shouldWipe = false } = {}) {
    const { user, tenantStores } = getState();
    tenantStores?.stop();
    setState({ ...nextState, tenantStores: null });
    await persistValue(SESSION_KEY, null);
    if (!user) return;
    const userFiles = createUserFiles(services, user.uid);
    await (shouldWipe ? removeUserValues : removeCachedQueries)(localStore, user.uid);
    await (shouldWipe ? userFiles.removeAll() : userFiles.removeCache());
  }

  /** `reason` is `requested`, `deleted`, `expired` or `interrupted`. The last two keep unsent work for this uid. */
  async function signOut(reason = 'requested') {
    const { tenantStores, status } = getState();
    tenantStores?.stop();
    await tenantStores?.push.unregister();
    // Someone who has only the password, and stops at the code step, must not be able to erase unsent work.
    const shouldWipe = reason === 'deleted' || (reason === 'requested' && status === 'ready');
    const cleanup = closeTenantSession({ ...SIGNED_OUT_STATE, signOutReason: reason }, { shouldWipe });
    await Promise.all([cleanup, persistValue(PENDING_INVITE_KEY, null), authentication.signOut()]);
  }

  /** Redeems the invite that was stored before sign-in. An unknown outcome keeps it for the next attempt. */
  async function redeemPendingInvite() {
    const invite = localStore.get(PENDING_INVITE_KEY);
    if (!invite) return null;
    let tenancyId = null;
    try {
      ({ tenancyId } = await callFunction('redeemInvite', invite));
    } catch (error) {
      if (error.code === 'outcome-unknown') throw error;
      setState({ joinError: error });
    }
    await persistValue(PENDING_INVITE_KEY, null);
    return tenancyId;
  }

  async function resolveAccess() {
    const { user } = getState();
    const isSuperseded = () => getState().user !== user || getState().status !== 'checking';
    setState({ status: 'checking' });
    try {
      const { state } = await callFunction('getAccessState');
      if (isSuperseded()) return;
      if (state === 'closed') return await signOut('deleted');
      const tenancyId = state === 'needs-code' ? null : await redeemPendingInvite();
      if (isSuperseded()) return;
      if (state !== 'ready' && !tenancyId) return setState({ status: state });
      openTenantSession(user, tenancyId).start();
      selectTenancy(tenancyId);
    } catch {
      if (!isSuperseded()) setState({ status: 'check-failed' });
    }
  }

  /** A refusal is also what a repeated draft or a new enrollment causes, so the server is asked once first. */
  function recheckAccess() {
    if (accessCheck || isChangingCredentials) return;
    const { tenantStores } = getState();
    const applyState = async ({ state }) => {
      if (state === 'ready' || getState().tenantStores !== tenantStores) return;
      if (state === 'needs-code') await closeTenantSession({ status: 'needs-code' });
      else await signOut('expired');
    };
    accessCheck = callFunction('getAccessState')
      .then(applyState, (error) => error.code === 'not-signed-in' && applyState({ state: 'closed' }))
      .finally(() => (accessCheck = null));
  }

  function handleAuthUser(authUser) {
    const { user, status, tenantStores } = getState();
    const isFirstEvent = !isAuthRestored;
    isAuthRestored = true;
    crashReporter.setUser(authUser?.uid);
    if (!authUser) {
      if (user && !isChangingCredentials) signOut('expired');
      else if (status === 'loading') setState(SIGNED_OUT_STATE);
    } else if (authUser.uid !== user?.uid) {
      tenantStores?.stop();
      setState({ ...SIGNED_OUT_STATE, status: 'checking', user: authUser, signOutReason: null });
      resolveAccess();
    } else if (isFirstEvent) {
      tenantStores.start();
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
      if (getState().tenantStores) recheckAccess();
    }
  }

  /** `invite` is stored first, so that a launch after a dropped connection finishes joining. */
  async function signInWithInvite(submitCredentials, credentials, invite) {
    await persistValue(PENDING_INVITE_KEY, invite);
    await submitCredentials(credentials);
  }

  return {
    ...store,
    selectTenancy,
    signOut,
    resolveAccess,
    changeCredentials,
    signIn: (credentials, invite) => signInWithInvite(authentication.signIn, credentials, invite),
    createAccount: (credentials, invite) =>
      signInWithInvite(authentication.createAccount, credentials, invite),

    async joinHome(invite) {
      const { tenancyId } = await callFunction('redeemInvite', invite);
      setState({ joinError: null });
      if (!getState().tenantStores) openTenantSession(getState().user, tenancyId).start();
      selectTenancy(tenancyId);
    },

    /** Opens a returning tenant's session from the phone, without waiting for Firebase Auth. */
    start() {
      const storedSession = localStore.get(SESSION_KEY);
      if (typeof storedSession?.user?.uid === 'string') {
        openTenantSession(storedSession.user, storedSession.activeTenancyId);
      }
      const unsubscribe = authentication.subscribe(handleAuthUser);
      return () => {
        unsubscribe();
        getState().tenantStores?.stop();
      };
    },

    retryPendingOperations: () =>
      getState().status === 'check-failed'
        ? resolveAccess()
        : getState().tenantStores?.retryPendingOperations(),
  };
}
