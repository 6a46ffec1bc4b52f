import fc from 'fast-check';
import { TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { sumCents } from '../../functions/domain/money';
import { createBackend } from '../support/backend';

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'pay',
      'pay',
      'loseResponse',
      'abandon',
      'settle',
      'settle',
      'fail',
      'return',
      'refund',
      'sendEvent',
      'sendEvent',
    ),
    chargeIndex: fc.nat(1),
    methodIndex: fc.nat(3),
    paymentIndex: fc.nat(2),
  }),
  { minLength: 8, maxLength: 20 },
);

async function createScenario() {
  const backend = createBackend();
  const payer = await backend.createPayer();
  const chargeIds = [payer.chargeId, await backend.addCharge(payer)];
  const bank = { methodId: payer.methodId, expectedTotalCents: 120_000 };
  const addCard = async (card) => ({
    methodId: await backend.addPaymentMethod(payer, card),
    expectedTotalCents: 123_510,
  });
  const methods = [bank, bank, await addCard(TEST_CREDIT_CARD), await addCard(TEST_DECLINED_CARD)];

  async function runStep({ action, chargeIndex, methodIndex, paymentIndex }) {
    const input = { chargeIds: [chargeIds[chargeIndex]], ...methods[methodIndex] };
    const paymentId = backend.listIntents().at(-1 - paymentIndex)?.idempotencyKey ?? 'none';
    if (action === 'pay') await backend.payCharge(payer, input);
    else if (action === 'abandon') await backend.startPayment(payer, input);
    else if (action === 'loseResponse') {
      await backend.paymentGateway.confirm((await backend.startPayment(payer, input)).intentId);
    } else if (action === 'sendEvent') await backend.sendPaymentEvent(paymentId);
    else await backend.paymentGateway.applyOutcome(paymentId, action);
  }
  return { backend, runStep };
}

function ignoreUnavailableCharge(error) {
  if (error.details?.code !== 'charge-unavailable') throw error;
}

test('after any sequence of events, the provider’s ledger equals the stored one once reconciled', async () => {
  const property = fc.asyncProperty(steps, async (sequence) => {
    const { backend, runStep } = await createScenario();
    for (const step of sequence) await runStep(step).catch(ignoreUnavailableCharge);
    await backend.runJobAt('reconcilePayments', '2027-03-10T00:00Z');

    for (const status of ['succeeded', 'processing']) {
      const providerEntries = backend
        .listIntents()
        .filter((intent) => intent.status === status)
        .map((intent) => [intent.idempotencyKey, intent.amountCents]);
      const storedEntries = (await backend.listRecords('payments', { status })).map((payment) => [
        payment.id,
        payment.totalCents,
      ]);
      expect(Object.fromEntries(storedEntries)).toEqual(Object.fromEntries(providerEntries));
    }
    const payments = await backend.listRecords('payments', { status: 'succeeded' });
    for (const charge of await backend.listRecords('charges')) {
      const paidCents = sumCents(
        payments.filter(({ chargeIds }) => chargeIds.includes(charge.id)).map(({ baseCents }) => baseCents),
      );
      expect(charge.paidCents ?? 0).toBe(paidCents);
      expect(paidCents).toBeLessThanOrEqual(charge.amountCents);
    }
  });
  await fc.assert(property, { seed: 20270301, numRuns: 20, endOnFailure: true });
});
