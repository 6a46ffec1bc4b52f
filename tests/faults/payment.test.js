import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { AppError } from '../../functions/domain/errors';
import { createApi } from '../../src/services/api';
import { createLocalStore } from '../../src/services/localStore';
import { createCheckoutStore } from '../../src/stores/checkoutStore';
import { createUserStorage } from '../../src/stores/userStorage';
import { testFaultSchedules } from '../support/faults';
import { createFaultyBackend } from '../support/faultyBackend';
import { createMemoryStorage } from '../support/memoryStorage';

/** Starts the app's checkout store from what is on the phone, as a launch does. */
async function launchCheckout(backend, payer, asyncStorage) {
  const localStore = createLocalStore(asyncStorage);
  await localStore.load();
  const callFunction = (name, input) =>
    backend
      .callFunction(payer, name, input)
      .catch((error) => Promise.reject(new AppError(error.details?.code ?? 'unavailable')));
  const checkout = createCheckoutStore({
    services: {
      createId: () => crypto.randomUUID(),
      paymentGateway: backend.faults.wrapObject({ confirm: backend.paymentGateway.confirmWithToken }),
    },
    storage: createUserStorage(localStore, payer.uid, 'payments'),
    api: createApi({ callFunction }, () => {}),
    reportError() {},
  });
  await checkout.checkUnknownPayments();
  return checkout;
}

describe('a tenant who pays again after every restart is debited once, with one receipt, after', () => {
  testFaultSchedules({
    maxStepIndex: 16,
    async runSchedule(stepIndexes) {
      const backend = createFaultyBackend();
      const payer = await backend.createPayer(TEST_CREDIT_CARD);
      const asyncStorage = backend.faults.wrapObject(createMemoryStorage());
      const input = {
        tenancyId: payer.tenancyId,
        chargeIds: [payer.chargeId],
        methodId: payer.methodId,
        expectedTotalCents: payer.totalCents,
      };
      const payRent = async () => (await launchCheckout(backend, payer, asyncStorage)).submitPayment(input);

      const interruptions = [];
      for (const stepIndex of stepIndexes) {
        interruptions.push(await backend.faults.interruptAt(stepIndex, payRent));
      }
      await backend.faults.interruptAt(Infinity, payRent);
      await backend.deliverTriggers();

      expect(backend.listDebits()).toEqual([123_510]);
      expect(await backend.readRecord(`charges/${payer.chargeId}`)).toMatchObject({
        status: 'paid',
        paidCents: 120_000,
        activePaymentId: null,
      });
      expect(await backend.listRecords('documents')).toHaveLength(1);
      return interruptions;
    },
  });
});
