import { createFakeProviders } from '../../dev/fakes/server/providers';
import { createMemoryRecordStore } from '../../dev/fakes/server/recordStores';
import { unconfiguredProviders } from '../../functions/providers';
import { CREDIT_CARD, DECLINED_CARD } from '../support/backend';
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
  createCard: () => paymentGateway.createMethod(CREDIT_CARD),
  createDeclinedCard: () => paymentGateway.createMethod(DECLINED_CARD),
});

describeMediaStoreContract('fake', { mediaStore });

describePushServiceContract('fake', {
  pushService,
  createDevice: async () => ({ token: 'live', platform: 'ios' }),
  createDeadDevice: async () =>
    pushService.invalidateToken('dead').then(() => ({ token: 'dead', platform: 'ios' })),
});

test('an unconfigured provider never reports success', async () => {
  for (const operation of Object.values(unconfiguredProviders).flatMap(Object.values)) {
    await expect(operation()).rejects.toMatchObject({ code: 'provider-not-configured' });
  }
});
