import { unconfiguredProviders } from '../../functions/providers';
import { createBackend, getRefusalCode } from '../support/backend';
import { deleteAccount } from '../support/personalData';

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend({ wrapProviders: () => unconfiguredProviders });
  tenant = await backend.createTenant();
});

test.each([
  ['registerDeviceToken', { token: 'token', platform: 'ios' }],
  ['addPaymentMethod', { providerRef: 'reference' }],
])('with no provider, %s is refused', async (name, input) => {
  expect(await getRefusalCode(backend.callFunction(tenant, name, input))).toBe('provider-not-configured');
});

test('with no provider, the inbox still works', async () => {
  await backend.addCharge(tenant);
  expect(await backend.readInbox(tenant, /^New charge/)).toHaveLength(1);
});

test('with no provider, deletion still completes', async () => {
  await deleteAccount(backend, tenant);
  expect(await backend.readRecord(`accounts/${tenant.uid}`)).toMatchObject({ status: 'deleted' });
});
