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

  test('later events add nothing to the inbox', async () => {
    await backend.addCharge(tenant);
    expect(await backend.readInbox(tenant)).toEqual([]);
  });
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
