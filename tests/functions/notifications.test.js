import { createBackend } from '../support/backend';
import { PDF_BYTES } from '../support/files';

let backend;
let tenant;
let token;

beforeEach(async () => {
  backend = createBackend();
  tenant = await backend.createTenant();
  token = await backend.registerDevice(tenant);
  await backend.collectEvents();
});

async function listPushTitles(deviceToken = token) {
  await backend.deliverTriggers();
  return (await backend.pushService.listPushes(deviceToken)).map(({ title }) => title);
}

test.each([
  ['New charge: Rent', () => backend.addCharge(tenant)],
  [
    'Your landlord shared a document',
    () => backend.shareDocument(tenant, { title: 'Lease', bytes: PDF_BYTES }),
  ],
  [
    'Your landlord’s contact details changed',
    () => backend.updateRecord(`landlordContacts/${tenant.propertyId}`, { phone: '555 0100' }),
  ],
])('%j is pushed', async (title, applyChange) => {
  await applyChange();
  expect(await listPushTitles()).toEqual([title]);
});

describe('with payment notifications switched off', () => {
  beforeEach(async () => {
    await backend.updateRecord(`tenants/${tenant.uid}`, { notificationPreferences: { payments: false } });
    await backend.addCharge(tenant);
  });

  test('nothing is pushed', async () => expect(await listPushTitles()).toEqual([]));

  test('the inbox still gets the row', async () => expect(await backend.readInbox(tenant)).toHaveLength(1));
});

test('a tenant who joins after a contact change is not told about it', async () => {
  await backend.updateRecord(`landlordContacts/${tenant.propertyId}`, { phone: '555 0100' });
  const newTenant = await backend.createTenant({ propertyId: tenant.propertyId });
  expect(await backend.readInbox(newTenant)).toEqual([]);
});

test('a dead token is removed', async () => {
  await backend.pushService.invalidateToken(token);
  await backend.addCharge(tenant);
  await backend.deliverTriggers();
  expect(await backend.listRecords('deviceTokens')).toEqual([]);
});

test('a token that a second tenant registers gets none of the first tenant’s pushes', async () => {
  await backend.registerDevice(await backend.createTenant(), token);
  await backend.collectEvents();
  await backend.addCharge(tenant);
  expect(await listPushTitles()).toEqual([]);
});

test('with 2FA on, only a phone that has passed the code step gets pushes', async () => {
  const verifiedToken = await backend.registerDevice({
    ...tenant,
    ...(await backend.enableTwoFactor(tenant)),
  });
  await backend.collectEvents();
  await backend.addCharge(tenant);
  expect(await listPushTitles(token)).toEqual(['Two-factor authentication was turned on']);
  expect(await listPushTitles(verifiedToken)).toEqual(['New charge: Rent']);
});

test('a push that the provider failed to send goes out when the trigger is retried', async () => {
  jest.spyOn(backend.pushService, 'send').mockRejectedValueOnce(new Error('Provider outage'));
  await backend.addCharge(tenant);
  const events = await backend.collectEvents();
  await expect(backend.deliverEvents(events)).rejects.toThrow('Provider outage');
  await backend.deliverEvents(events);
  expect(await listPushTitles()).toEqual(['New charge: Rent']);
});
