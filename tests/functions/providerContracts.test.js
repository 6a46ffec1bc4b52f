import { createFakeProviders } from '../../dev/fakes/server/providers';
import { createMemoryRecordStore } from '../../dev/fakes/server/recordStores';
import { TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { unconfiguredProviders } from '../../functions/providers';
import {
  describeMediaStoreContract,
  describePaymentGatewayContract,
  describePushServiceContract,
} from '../support/providerContracts';

const { paymentGateway, mediaStore, pushService } = createFakeProviders(
  createMemoryRecordStore(),
  'contract-test',
);

describePaymentGatewayContract('fake', {
  paymentGateway,
  createCard: () => paymentGateway.createMethod(TEST_CREDIT_CARD),
  createDeclinedCard: () => paymentGateway.createMethod(TEST_DECLINED_CARD),
});

describeMediaStoreContract('fake', { mediaStore });

describePushServiceContract('fake', {
  pushService,
  createDevice: async () => ({ token: 'live', platform: 'ios' }),
  createDeadDevice: async () =>
    pushService.invalidateToken('dead').then(() => ({ token: 'dead', platform: 'ios' })),
});

test('an unconfigured provider never reports success', async () => {
  for (const callProvider of Object.values(unconfiguredProviders).flatMap(Object.values)) {
    await expect(callProvider()).rejects.toMatchObject({ code: 'provider-not-configured' });
  }
});
