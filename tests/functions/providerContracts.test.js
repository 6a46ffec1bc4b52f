import { FAKE_WEBHOOK_SIGNATURE } from '../../dev/fakes/server/paymentGateway';
import { createFakeProviders } from '../../dev/fakes/server/providers';
import { createMemoryRecordStore } from '../../dev/fakes/server/recordStores';
import { TEST_CREDIT_CARD, TEST_DECLINED_CARD, TEST_VERIFICATION_CARD } from '../../dev/fakes/testCards';
import { applyProviderTimeouts, unconfiguredProviders } from '../../functions/providers';
import { createMinimalPaymentGateway } from '../support/minimalPaymentGateway';
import {
  describeMediaStoreContract,
  describePaymentGatewayContract,
  describePushServiceContract,
} from '../support/providerContracts';

const { paymentGateway, mediaStore, pushService } = createFakeProviders(
  createMemoryRecordStore(),
  'contract-test',
);

const cardFactories = {
  createCard: () => paymentGateway.createMethod({ ...TEST_CREDIT_CARD, expiryMonth: '2029-08' }),
  createDeclinedCard: () => paymentGateway.createMethod(TEST_DECLINED_CARD),
};

describePaymentGatewayContract('fake', {
  paymentGateway,
  ...cardFactories,
  refusedAmountCents: 49,
  refusesDetachedMethods: true,
  hasClientTokens: true,
  hasCardExpiry: true,
  createVerificationCard: () => paymentGateway.createMethod(TEST_VERIFICATION_CARD),
  retryDeclinedIntent: ({ input }) => paymentGateway.applyOutcome(input.idempotencyKey, 'recover'),
  disputeIntent: ({ input }) => paymentGateway.applyOutcome(input.idempotencyKey, 'dispute'),
  createIrrelevantRequest: () => ({ headers: { 'x-signature': FAKE_WEBHOOK_SIGNATURE }, body: {} }),
});

describePaymentGatewayContract('minimal', {
  paymentGateway: createMinimalPaymentGateway(paymentGateway),
  ...cardFactories,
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

test.each(
  Object.entries(unconfiguredProviders).flatMap(([providerName, provider]) =>
    Object.keys(provider).map((methodName) => [providerName, methodName]),
  ),
)('%s.%s times out if it hangs', async (providerName, methodName) => {
  const providers = applyProviderTimeouts(
    { [providerName]: { [methodName]: () => new Promise(() => {}) } },
    1,
  );
  await expect(providers[providerName][methodName]()).rejects.toMatchObject({ name: 'TimeoutError' });
});
