import { FieldValue } from 'firebase-admin/firestore';
import {
  getDeviceTokenReference,
  MAX_DEVICE_TOKENS,
} from '../../functions/services/notifications/deviceTokens';
import { createBackend, getRefusalCode } from '../support/backend';
import { deleteAccount } from '../support/personalData';
import { startSession, waitForNextSecond } from '../support/sessions';

const NEW_EMAIL = 'new@tenant.example';

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend();
  tenant = await backend.createTenant();
});

const getAccess = (caller) => backend.callFunction(caller, 'getAccessState');
const listAlertTitles = async (user = tenant) =>
  (await backend.readInbox(user, /was changed/)).map(({ title }) => title);
const listDeviceTokens = async () => (await backend.listRecords('deviceTokens')).map(({ token }) => token);

async function updateAuthUser(changes, { uid } = tenant) {
  await waitForNextSecond();
  await backend.auth.updateUser(uid, changes);
}

async function countMessagePushes(deviceToken) {
  await backend.sendMessage(await backend.addRequest(tenant), 'The plumber is on the way');
  await backend.deliverTriggers();
  return (await backend.pushService.listPushes(deviceToken)).filter(({ body }) => /plumber/.test(body))
    .length;
}

describe.each([
  ['password-changed', { password: 'another password' }, 'Your password was changed'],
  ['email-changed', { email: NEW_EMAIL }, 'Your email was changed'],
])('%s', (reason, changes, alertTitle) => {
  test('ends an older session, and admits a newer one', async () => {
    const session = await startSession(tenant);
    await updateAuthUser(changes);
    expect([await getAccess(session), await getAccess(tenant)]).toEqual([
      { state: 'ended', reason },
      { state: 'ready' },
    ]);
  });

  test('sends one alert, also for parallel calls', async () => {
    await updateAuthUser(changes);
    await Promise.all([getAccess(tenant), getAccess(tenant)]);
    expect(await listAlertTitles()).toEqual([alertTitle]);
  });

  test('stops pushes before any callable runs', async () => {
    const deviceToken = await backend.registerDevice(tenant);
    await updateAuthUser(changes);
    expect(await countMessagePushes(deviceToken)).toBe(0);
  });

  test('pushes its alert to the session that it ends', async () => {
    const deviceToken = await backend.registerDevice(tenant);
    await updateAuthUser(changes);
    await getAccess(tenant);
    expect(await backend.pushService.listPushes(deviceToken)).toMatchObject([{ title: alertTitle }]);
  });

  test('is reported to a phone that has no token', async () => {
    await updateAuthUser(changes);
    expect(await backend.callFunction(null, 'getSignOutReason', { uid: tenant.uid })).toEqual({ reason });
  });
});

test('the profile follows a changed email', async () => {
  await updateAuthUser({ email: NEW_EMAIL });
  await getAccess(tenant);
  expect((await backend.readRecord(`tenants/${tenant.uid}`)).email).toBe(NEW_EMAIL);
});

test('a password change ends the session that an earlier revocation kept', async () => {
  const session = await startSession(tenant);
  await backend.callFunction(session, 'signOutOtherPhones');
  await updateAuthUser({ password: 'another password' });
  expect((await getAccess(session)).state).toBe('ended');
});

test('a password change before joining ends older sessions and sends no alert', async () => {
  const user = await backend.createUser();
  const session = await startSession(user);
  await updateAuthUser({ password: 'another password' }, user);
  expect((await getAccess(session)).state).toBe('ended');
  await backend.createTenant({ user });
  expect((await getAccess(session)).state).toBe('ended');
  expect(await listAlertTitles(user)).toEqual([]);
});

test('a deletion is reported to a phone that has no token', async () => {
  await deleteAccount(backend, tenant);
  expect(await backend.callFunction(null, 'getSignOutReason', { uid: tenant.uid })).toEqual({
    reason: 'deleted',
  });
});

describe('an account from 1.0.1', () => {
  let deviceToken;

  beforeEach(async () => {
    deviceToken = await backend.registerDevice(tenant);
    await getDeviceTokenReference(backend.firestore, deviceToken).update({
      authTime: FieldValue.delete(),
      updatedAt: FieldValue.serverTimestamp(),
    });
    await backend.updateRecord(`accounts/${tenant.uid}`, {
      credentials: FieldValue.delete(),
      sessionsValidAfter: FieldValue.delete(),
    });
  });

  test('gets no alert for a password change that precedes its first call', async () => {
    await updateAuthUser({ password: 'another password' });
    await getAccess(tenant);
    expect(await listAlertTitles()).toEqual([]);
  });

  test('keeps its pushes after its first call', async () => {
    await getAccess(tenant);
    expect(await countMessagePushes(deviceToken)).toBe(1);
  });

  test('loses its device tokens at its first revocation', async () => {
    await waitForNextSecond();
    await backend.callFunction(tenant, 'signOutOtherPhones');
    expect(await listDeviceTokens()).toEqual([]);
  });
});

describe('device tokens', () => {
  test('signing out other phones keeps only the caller’s', async () => {
    await backend.registerDevice(tenant, 'other');
    const session = await startSession(tenant);
    await backend.registerDevice(session, 'own');
    await waitForNextSecond();
    await backend.callFunction(session, 'signOutOtherPhones');
    expect(await listDeviceTokens()).toEqual(['own']);
  });

  test('turning two-factor authentication off does not revive one from before the enrollment', async () => {
    const deviceToken = await backend.registerDevice(tenant);
    const { token, recoveryCodes } = await backend.enableTwoFactor(tenant);
    await backend.callFunction({ ...tenant, token }, 'disableTwoFactor', { code: recoveryCodes[0] });
    expect(await countMessagePushes(deviceToken)).toBe(0);
  });

  test('above the limit the oldest is deleted', async () => {
    const tokens = Array.from({ length: MAX_DEVICE_TOKENS + 1 }, (value, index) => `token-${index}`);
    for (const [index, token] of tokens.entries()) {
      backend.setTime(Date.UTC(2027, 2, 1, 0, index));
      await backend.registerDevice(tenant, token);
    }
    expect((await listDeviceTokens()).sort()).toEqual(tokens.slice(1).sort());
  });
});

describe('a tenant with two-factor authentication who manages another property', () => {
  let verifiedCaller;
  let neighbourRequestId;

  const updateStatus = (caller, requestId, status) =>
    getRefusalCode(backend.callFunction(caller, 'updateRequestStatus', { requestId, status }));

  beforeEach(async () => {
    const neighbour = await backend.createTenant();
    neighbourRequestId = await backend.addRequest(neighbour);
    await backend.updateRecord(`managers/${tenant.uid}`, { propertyIds: [neighbour.propertyId] });
    verifiedCaller = { ...tenant, token: (await backend.enableTwoFactor(tenant)).token };
  });

  test('needs the code to resolve a request there', async () => {
    expect(await updateStatus(tenant, neighbourRequestId, 'resolved')).toBe('access-denied');
    expect(await updateStatus(verifiedCaller, neighbourRequestId, 'resolved')).toBe('accepted');
  });

  test('can cancel their own request, but not resolve it', async () => {
    const requestId = await backend.addRequest(tenant);
    expect(await updateStatus(verifiedCaller, requestId, 'resolved')).toBe('invalid-transition');
    expect(await updateStatus(verifiedCaller, requestId, 'cancelled')).toBe('accepted');
  });
});
