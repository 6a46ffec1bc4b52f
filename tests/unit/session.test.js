import { readFileSync } from 'node:fs';
import { AppError } from '../../functions/domain/errors';
import { SESSION_TRANSITIONS } from '../../src/stores/session/sessionMachine';
import { createSessionStore } from '../../src/stores/session/sessionStore';

const MAYA = { uid: 'maya', email: 'maya@tenant.example' };
const INVITE = { code: 'K7M2QX9P' };

const flushPromises = () => new Promise(setImmediate);

/** Starts a session whose Firebase Auth, server and storage are objects that the test controls. */
function startSession({ storedSession = null, pendingInvite = null, accessState = 'ready' } = {}) {
  const stored = { session: storedSession, pendingInvite, hasCache: true, hasUnsentWork: true };
  const api = {
    getAccessState: jest.fn(async () => ({ state: accessState })),
    getSignOutReason: jest.fn(async () => ({ reason: 'expired' })),
    redeemInvite: jest.fn(async () => ({ tenancyId: 'joined' })),
  };
  const pushService = { unregister: jest.fn(async () => {}) };
  let authListener;
  const session = createSessionStore({
    api,
    reportError() {},
    services: {
      pushService,
      notifications: { dismissAll: async () => {} },
      crashReporter: { setUser() {} },
      authentication: {
        subscribe: (listener) => (authListener = listener),
        signOut: async () => authListener(null),
      },
    },
    storage: {
      getSession: () => stored.session,
      setSession: (value) => (stored.session = value),
      getPendingInvite: () => stored.pendingInvite,
      setPendingInvite: (value) => (stored.pendingInvite = value),
      getRetainedUid: () => stored.retainedUid,
      setRetainedUid: (value) => (stored.retainedUid = value),
      removeCachedData: () => (stored.hasCache = false),
      removeAllData: () => Object.assign(stored, { hasCache: false, hasUnsentWork: false }),
    },
    openTenantStores() {
      const stores = { isStarted: false, push: { unregister() {} } };
      return Object.assign(stores, {
        start: () => (stores.isStarted = true),
        stop: () => (stores.isStarted = false),
      });
    },
  });
  session.start();

  async function emitAuthUser(user) {
    authListener(user);
    await flushPromises();
  }
  return { session, api, pushService, stored, emitAuthUser };
}

async function startSignedInSession(options) {
  const scenario = startSession(options);
  await scenario.emitAuthUser(MAYA);
  return scenario;
}

test('the diagram in the docs has exactly the transitions that are particular to a status', () => {
  const diagramEdges = [
    ...readFileSync('docs/architecture.md', 'utf8').matchAll(/^ {2}(\w+) --> (\w+): (\S+)$/gm),
  ];
  const tableEdges = Object.entries(SESSION_TRANSITIONS).flatMap(([status, transitions]) =>
    Object.entries(transitions).map(([event, nextStatus]) => [status, nextStatus, event]),
  );
  const listParticularEdges = (edges) =>
    edges
      .filter(([, , event]) => !['user-changed', 'signed-out'].includes(event))
      .map((edge) => edge.join(' ').replaceAll('_', '-'))
      .sort();
  expect(listParticularEdges(diagramEdges.map((match) => match.slice(1)))).toEqual(
    listParticularEdges(tableEdges),
  );
});

describe('launch', () => {
  test('with no user it is signed out', async () => {
    const { session, emitAuthUser } = startSession();
    await emitAuthUser(null);
    expect(session.getState().status).toBe('signed-out');
  });

  test('a stored session is ready, and off the network, before Firebase Auth answers', () => {
    const { session } = startSession({ storedSession: { user: MAYA, activeTenancyId: 'home' } });
    expect(session.getState()).toMatchObject({ status: 'ready', tenantStores: { isStarted: false } });
  });

  test('a stored session goes online once Firebase Auth confirms its user', async () => {
    const { session } = await startSignedInSession({ storedSession: { user: MAYA } });
    expect(session.getState().tenantStores.isStarted).toBe(true);
  });

  test('a stored session that Firebase Auth no longer has is expired', async () => {
    const { session, emitAuthUser } = startSession({ storedSession: { user: MAYA } });
    await emitAuthUser(null);
    expect(session.getState()).toMatchObject({ status: 'signed-out', signOutReason: 'expired' });
  });
});

test.each([
  ['deleted', false],
  ['password-changed', true],
])('a user whom Firebase Auth dropped as %s keeps unsent work: %s', async (reason, hasUnsentWork) => {
  const { session, api, stored, emitAuthUser } = startSession({ storedSession: { user: MAYA } });
  api.getSignOutReason.mockResolvedValue({ reason });
  await emitAuthUser(null);
  expect([session.getState().signOutReason, stored.hasUnsentWork]).toEqual([reason, hasUnsentWork]);
});

describe('signing in', () => {
  test.each([
    ['ready', 'ready'],
    ['needs-invite', 'needs-invite'],
    ['needs-code', 'needs-code'],
    ['closed', 'signed-out'],
  ])('the access state %s leads to %s', async (accessState, expected) => {
    expect((await startSignedInSession({ accessState })).session.getState().status).toBe(expected);
  });

  test('a pending invite opens its home', async () => {
    const { session } = await startSignedInSession({ accessState: 'needs-invite', pendingInvite: INVITE });
    expect(session.getState()).toMatchObject({ status: 'ready', activeTenancyId: 'joined' });
  });

  test('a pending invite waits behind the code step', async () => {
    const { stored } = await startSignedInSession({ accessState: 'needs-code', pendingInvite: INVITE });
    expect(stored.pendingInvite).toBe(INVITE);
  });

  test.each([
    ['a connection failure', new AppError('unavailable'), INVITE],
    ['a bug', new TypeError('undefined is not a function'), INVITE],
    ['a refusal', new AppError('expired'), null],
  ])('after %s in redemption the pending invite is as expected', async (name, error, expected) => {
    const { api, stored, emitAuthUser } = startSession({ pendingInvite: INVITE });
    api.redeemInvite.mockRejectedValueOnce(error);
    await emitAuthUser(MAYA);
    expect(stored.pendingInvite).toBe(expected);
  });

  test('a failed check succeeds on retry', async () => {
    const { session, api, emitAuthUser } = startSession();
    api.getAccessState.mockRejectedValueOnce(new AppError('unavailable'));
    await emitAuthUser(MAYA);
    expect(session.getState().status).toBe('check-failed');
    await session.retryPendingOperations();
    expect(session.getState().status).toBe('ready');
  });

  test('an answer that arrives after sign-out is ignored', async () => {
    const { session, api, emitAuthUser } = startSession();
    let resolveCheck;
    api.getAccessState.mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
    await emitAuthUser(MAYA);
    await session.signOut('interrupted');
    resolveCheck({ state: 'ready' });
    await flushPromises();
    expect(session.getState().status).toBe('signed-out');
  });
});

describe('a permission refusal', () => {
  async function refuseAccess(getAccessState) {
    const scenario = await startSignedInSession();
    scenario.api.getAccessState.mockImplementation(getAccessState);
    scenario.session.handleRefusal();
    await flushPromises();
    return scenario;
  }

  test.each([
    ['closed', 'signed-out'],
    ['needs-invite', 'signed-out'],
    ['needs-code', 'needs-code'],
    ['ready', 'ready'],
  ])('with the access state %s leads to %s', async (state, expected) => {
    expect((await refuseAccess(async () => ({ state }))).session.getState().status).toBe(expected);
  });

  test('signs nobody out while the server cannot be asked', async () => {
    const { session } = await refuseAccess(() => Promise.reject(new AppError('unavailable')));
    expect(session.getState().status).toBe('ready');
  });

  test('that signs the user out removes the cache and keeps unsent work', async () => {
    const { stored } = await refuseAccess(() => Promise.reject(new AppError('not-signed-in')));
    expect(stored).toMatchObject({ session: null, hasCache: false, hasUnsentWork: true });
  });
});

describe('signing out', () => {
  test('from the code step invalidates the push token', async () => {
    const { session, pushService } = await startSignedInSession({ accessState: 'needs-code' });
    await session.signOut();
    expect(pushService.unregister).toHaveBeenCalledTimes(1);
  });

  test('stops the tenant’s stores', async () => {
    const { session } = await startSignedInSession();
    const { tenantStores } = session.getState();
    await session.signOut();
    expect(tenantStores.isStarted).toBe(false);
  });

  test.each([
    ['ready', false],
    ['needs-code', true],
  ])('from %s leaves unsent work: %s', async (accessState, expected) => {
    const { session, stored } = await startSignedInSession({ accessState });
    await session.signOut();
    expect(stored.hasUnsentWork).toBe(expected);
  });
});
