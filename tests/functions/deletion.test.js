import { TEST_BANK_ACCOUNT } from '../../dev/fakes/testCards';
import { createBackend, getRefusalCode } from '../support/backend';
import { createTenantWithAllRecords, deleteAccount, listPersonalData } from '../support/personalData';

let backend;

beforeEach(() => {
  backend = createBackend();
});

describe('after deletion', () => {
  let tenant;

  beforeEach(async () => {
    tenant = await createTenantWithAllRecords(backend);
    await deleteAccount(backend, tenant);
  });

  test('no personal data is left', async () => {
    expect(await listPersonalData(backend, tenant)).toEqual([]);
  });

  test('a message keeps its text without its sender', async () => {
    expect(await backend.listRecords(`maintenanceRequests/${tenant.requestId}/messages`)).toMatchObject([
      { body: 'Hello', senderId: 'deleted' },
    ]);
  });

  test('a processing payment still settles and gets its receipt', async () => {
    await backend.applyPaymentOutcome(tenant.paymentId, 'settle');
    await backend.deliverTriggers();
    expect(await backend.listRecords('documents')).toMatchObject([
      { kind: 'receipt', paymentId: tenant.paymentId },
    ]);
  });

  test('the receipt of a payment that settles after a repeated run names the payer', async () => {
    await backend.runJob('finishAccountDeletions');
    await backend.applyPaymentOutcome(tenant.paymentId, 'settle');
    await backend.deliverTriggers();
    const [{ fileUrl }] = await backend.listRecords('documents');
    expect(Buffer.from(await backend.mediaStore.read(fileUrl)).toString()).toContain('Maya Ortiz');
  });

  test('a file that is uploaded with a still valid token is removed by the final run', async () => {
    await backend.runJobAt('finishAccountDeletions', '2027-02-20T15:45Z');
    await backend.mediaStore.upload(
      { bytes: Buffer.from('photo') },
      `tenants/${tenant.uid}/photos/photo.jpg`,
    );
    await backend.runJobAt('finishAccountDeletions', '2027-02-20T16:15Z');
    expect(await listPersonalData(backend, tenant)).toEqual([]);
  });

  test('the final run leaves nothing scheduled', async () => {
    await backend.runJobAt('finishAccountDeletions', '2027-02-20T16:15Z');
    const account = await backend.firestore.doc(`accounts/${tenant.uid}`).get();
    expect(account.data()).toEqual({ status: 'deleted' });
  });

  test('later events add nothing to the inbox', async () => {
    await backend.addCharge(tenant);
    expect(await backend.readInbox(tenant)).toEqual([]);
  });
});

test('deletion reaches a tenancy that the manager has reset', async () => {
  const tenant = await createTenantWithAllRecords(backend);
  await backend.updateRecord(`tenancies/${tenant.tenancyId}`, { tenantId: null, status: 'invited' });
  await deleteAccount(backend, tenant);
  expect(await backend.listRecords('insurancePolicies')).toEqual([]);
});

test('deletion anonymizes more messages than one batch holds', async () => {
  const tenant = await backend.createTenant();
  const requestId = await backend.addRequest(tenant);
  const sendMessage = () =>
    backend.sendMessage(requestId, 'Hello', { senderRole: 'tenant', senderId: tenant.uid });
  await Promise.all(Array.from({ length: 201 }, sendMessage));
  await deleteAccount(backend, tenant);
  expect(
    await backend.listRecords(`maintenanceRequests/${requestId}/messages`, { senderId: 'deleted' }),
  ).toHaveLength(201);
});

test('the token of a deleted user who had no home cannot redeem an invite', async () => {
  const user = await backend.createUser();
  await deleteAccount(backend, user);
  const { code } = await backend.createInvite();
  expect(await getRefusalCode(backend.callFunction(user, 'redeemInvite', { code, fullName: 'Maya' }))).toBe(
    'access-denied',
  );
});

describe('with a provider call that a test intercepts', () => {
  let tenant;
  let interceptors;

  const rejectCall = () => Promise.reject(new Error('Provider is unavailable'));

  beforeEach(async () => {
    interceptors = {};
    const wrapMethod = ([name, callProvider]) => [
      name,
      async (...parameters) => {
        await interceptors[name]?.();
        return callProvider(...parameters);
      },
    ];
    const wrapProvider = ([name, provider]) => [
      name,
      Object.fromEntries(Object.entries(provider).map(wrapMethod)),
    ];
    backend = createBackend({
      wrapProviders: (providers) => Object.fromEntries(Object.entries(providers).map(wrapProvider)),
    });
    tenant = await createTenantWithAllRecords(backend);
  });

  describe.each([
    ['detachMethod', ['providerMethod']],
    ['removeAll', ['photo', 'policyFile', 'reportPhoto']],
  ])('while %s fails', (methodName, expectedData) => {
    beforeEach(async () => {
      interceptors[methodName] = rejectCall;
      await deleteAccount(backend, tenant);
    });

    test('only that provider’s data remains', async () => {
      expect(await listPersonalData(backend, tenant)).toEqual(expectedData);
    });

    test('the first run after the outage removes the rest', async () => {
      await expect(backend.runJobAt('finishAccountDeletions', '2027-03-20T15:00Z')).rejects.toThrow();
      interceptors = {};
      await backend.runJobAt('finishAccountDeletions', '2027-04-20T15:00Z');
      expect(await listPersonalData(backend, tenant)).toEqual([]);
    });
  });

  test.each([
    ['retryMethodDetachments', () => backend.runJob('retryMethodDetachments')],
    ['account deletion', () => deleteAccount(backend, tenant)],
  ])('a method that was removed during an outage is detached by %s', async (name, retryDetachment) => {
    interceptors.detachMethod = rejectCall;
    await backend.callFunction(tenant, 'removePaymentMethod', { methodId: tenant.methodId });
    interceptors = {};
    await retryDetachment();
    expect(await listPersonalData(backend, tenant)).not.toContain('providerMethod');
  });

  test.each([
    ['payment method', 'attachMethod', () => backend.addPaymentMethod(tenant, TEST_BANK_ACCOUNT)],
    ['device token', 'register', () => backend.registerDevice(tenant)],
  ])('a %s from a call that is in flight during deletion is removed', async (name, methodName, startCall) => {
    interceptors[methodName] = () => deleteAccount(backend, tenant);
    await Promise.allSettled([startCall()]);
    await backend.runJobAt('finishAccountDeletions', '2027-02-20T15:15Z');
    expect(await listPersonalData(backend, tenant)).toEqual([]);
  });
});

describe('an unused invite to the tenant’s address', () => {
  const EXPIRED_INVITE_TIME = new Date('2026-01-01');

  async function readEmailAfterDeletion(user, { code }) {
    await deleteAccount(backend, user);
    return (await backend.readRecord(`invites/${code}`)).email;
  }

  test.each(['createTenant', 'createUser'])('loses the email if it has expired (%s)', async (builderName) => {
    const user = await backend[builderName]();
    const invite = await backend.createInvite({ email: user.email, invitedAt: EXPIRED_INVITE_TIME });
    expect(await readEmailAfterDeletion(user, invite)).toBe('');
  });

  test('loses an earlier address if it is for one of their tenancies', async () => {
    const tenant = await backend.createTenant();
    const invite = await backend.createInvite({ invitedAt: EXPIRED_INVITE_TIME });
    await backend.updateRecord(`invites/${invite.code}`, { tenancyId: tenant.tenancyId });
    expect(await readEmailAfterDeletion(tenant, invite)).toBe('');
  });

  test('is unchanged if it is still valid for another home', async () => {
    const tenant = await backend.createTenant();
    const invite = await backend.createInvite({ email: tenant.email });
    expect(await readEmailAfterDeletion(tenant, invite)).toBe(tenant.email);
  });
});
