import { randomUUID } from 'node:crypto';
import {
  TEST_BANK_ACCOUNT,
  TEST_CREDIT_CARD,
  TEST_DECLINED_CARD,
  TEST_VERIFICATION_CARD,
} from '../../dev/fakes/testCards';
import { createBackend, getRefusalCode } from '../support/backend';
import { createMinimalPaymentGateway } from '../support/minimalPaymentGateway';

const RUN_TIME = '2027-03-01T11:00Z';

let backend;

beforeEach(() => {
  backend = createBackend();
});

const createBackendWithGateway = (wrapGateway) =>
  createBackend({
    wrapProviders: (providers) => ({ ...providers, paymentGateway: wrapGateway(providers.paymentGateway) }),
  });

const readCharge = ({ chargeId }) => backend.readRecord(`charges/${chargeId}`);
const listPayments = () => backend.listRecords('payments');

async function expectFailedPayment(payer, failureReason) {
  expect(await listPayments()).toMatchObject([{ status: 'failed', failureReason }]);
  expect(await readCharge(payer)).toMatchObject({ status: 'open', activePaymentId: null });
}

async function createAutopayer(method) {
  const payer = await backend.createPayer(method);
  await backend.enableAutopay(payer, { methodId: payer.methodId });
  await backend.deliverTriggers();
  await backend.runJobAt('sendAutopayNotices', '2027-02-26T15:00Z');
  return payer;
}

async function detachAtProvider({ methodId }) {
  const { providerRef } = await backend.readRecord(`paymentMethods/${methodId}`);
  await backend.paymentGateway.detachMethod(providerRef);
}

describe('a refusal', () => {
  test('of an amount under the minimum fails the payment with its reason', async () => {
    const payer = await backend.createPayer();
    await backend.updateRecord(`charges/${payer.chargeId}`, { amountCents: 49 });
    await backend.startPayment(payer, { expectedTotalCents: 49 });
    await expectFailedPayment(payer, 'The smallest online payment is $0.50.');
  });

  test('of a detached method fails autopay’s debit with its reason', async () => {
    const payer = await createAutopayer();
    await detachAtProvider(payer);
    await backend.runJobAt('runAutopay', RUN_TIME);
    await expectFailedPayment(payer, 'That payment method was removed.');
  });

  test('of the confirmation cancels the intent and fails the payment with its reason', async () => {
    backend = createBackendWithGateway((gateway) => ({
      ...gateway,
      confirm: async () => ({ refusalReason: 'The mandate was revoked.' }),
    }));
    const payer = await createAutopayer();
    await backend.runJobAt('runAutopay', RUN_TIME);
    await expectFailedPayment(payer, 'The mandate was revoked.');
    expect(backend.listIntents()).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('a verification step', () => {
  test('cancels autopay’s debit and tells the tenant why', async () => {
    const payer = await createAutopayer(TEST_VERIFICATION_CARD);
    await backend.runJobAt('runAutopay', RUN_TIME);
    await expectFailedPayment(payer, expect.stringContaining('autopay can’t'));
    expect(backend.listIntents()).toMatchObject([{ status: 'cancelled' }]);
    expect(await backend.readInbox(payer, /go through/)).toMatchObject([
      { body: expect.stringContaining('Your bank asked you to approve') },
    ]);
  });

  test('that the tenant has open is not cancelled by its webhook', async () => {
    const payer = await backend.createPayer(TEST_VERIFICATION_CARD);
    const { paymentId, intentId, clientToken } = await backend.startPayment(payer);
    await backend.paymentGateway.confirmWithToken(intentId, clientToken);
    await backend.sendPaymentEvent(paymentId);
    await backend.paymentGateway.completeVerification(intentId);
    await backend.sendPaymentEvent(paymentId);
    expect(await readCharge(payer)).toMatchObject({ status: 'paid' });
  });
});

describe('a declined intent', () => {
  test('cannot succeed after its charges are released', async () => {
    const payer = await backend.createPayer(TEST_DECLINED_CARD);
    await backend.paymentGateway.applyOutcome(await backend.payCharge(payer), 'recover');
    await expectFailedPayment(payer, 'Your card was declined.');
    expect(backend.listDebits()).toEqual([]);
  });

  test('that succeeds just before the cancellation pays its charges', async () => {
    const paymentId = randomUUID();
    backend = createBackendWithGateway((gateway) => ({
      ...gateway,
      cancel: (intentId) => gateway.applyOutcome(paymentId, 'recover').then(() => gateway.cancel(intentId)),
    }));
    const payer = await backend.createPayer(TEST_DECLINED_CARD);
    await backend.payCharge(payer, { paymentId });
    expect(await listPayments()).toMatchObject([{ status: 'succeeded', failureReason: null }]);
    expect(await readCharge(payer)).toMatchObject({ status: 'paid' });
  });

  test('keeps its charges reserved while the cancellation fails', async () => {
    const payer = await backend.createPayer(TEST_DECLINED_CARD);
    await backend.paymentGateway.setFault('cancel', 'fail');
    await expect(backend.payCharge(payer)).rejects.toThrow('fake gateway failed');
    expect(await getRefusalCode(backend.startPayment(payer))).toBe('charge-unavailable');
  });

  test('keeps its reason when the cancellation’s response is lost', async () => {
    const payer = await backend.createPayer(TEST_DECLINED_CARD);
    await backend.paymentGateway.setFault('cancel', 'lose-response');
    await expect(backend.payCharge(payer)).rejects.toThrow('lost the response');
    await backend.runJobAt('reconcilePayments', '2027-02-20T15:15Z');
    await expectFailedPayment(payer, 'Your card was declined.');
  });
});

describe('the client token', () => {
  test('is in no stored record', async () => {
    const payer = await backend.createPayer(TEST_CREDIT_CARD);
    const { clientToken } = await backend.startPayment(payer);
    const collections = await backend.firestore.listCollections();
    const records = await Promise.all(collections.map(({ id }) => backend.listRecords(id)));
    expect(JSON.stringify(records)).not.toContain(clientToken);
  });

  test('is returned again by a repeated request', async () => {
    const payer = await backend.createPayer(TEST_CREDIT_CARD);
    const { paymentId, clientToken } = await backend.startPayment(payer);
    expect(await backend.startPayment(payer, { paymentId })).toMatchObject({ clientToken });
  });
});

test('a dispute whose event names only the intent returns the payment', async () => {
  const payer = await backend.createPayer();
  const paymentId = await backend.payCharge(payer);
  await backend.applyPaymentOutcome(paymentId, 'settle');
  await backend.applyPaymentOutcome(paymentId, 'dispute');
  await expectFailedPayment(payer, 'The account had insufficient funds.');
  expect(await backend.readInbox(payer, /returned/)).toHaveLength(1);
});

test.each([{}, { idempotencyKey: 'unknown' }, { idempotencyKey: 'invoices/7' }, { intentId: 'pi_unknown' }])(
  'the signed but irrelevant event %j is accepted',
  async (event) => {
    expect(await backend.sendProviderEvent(event)).toBe(204);
  },
);

test('a provider call that hangs times out, and reconciliation releases the charge', async () => {
  backend = createBackend({ providerTimeoutMs: 200 });
  const payer = await backend.createPayer();
  await backend.paymentGateway.setFault('createIntent', 'hang');
  await expect(backend.startPayment(payer)).rejects.toThrow('paymentGateway.createIntent gave no response');
  await backend.runJobAt('reconcilePayments', '2027-02-20T15:15Z');
  await expectFailedPayment(payer, 'The payment was not completed.');
});

test('a request that arrives after its payment was reported as not started leaves no record', async () => {
  const payer = await backend.createPayer();
  const paymentId = randomUUID();
  expect(await backend.callFunction(payer, 'confirmPayment', { paymentId })).toEqual({
    status: 'not-started',
  });
  expect(await getRefusalCode(backend.startPayment(payer, { paymentId }))).toBe('payment-abandoned');
  expect(await listPayments()).toEqual([]);
});

test('a card’s expiry is stored with the method', async () => {
  const { methodId } = await backend.createPayer({ ...TEST_CREDIT_CARD, expiryMonth: '2029-08' });
  expect(await backend.readRecord(`paymentMethods/${methodId}`)).toMatchObject({ expiryMonth: '2029-08' });
});

describe('an adapter with none of the optional parts', () => {
  beforeEach(() => {
    backend = createBackendWithGateway(createMinimalPaymentGateway);
  });

  test('takes a card payment', async () => {
    const payer = await backend.createPayer(TEST_CREDIT_CARD);
    await backend.payCharge(payer);
    expect(await readCharge(payer)).toMatchObject({ status: 'paid' });
  });

  test('fails a declined payment with its reason', async () => {
    const payer = await backend.createPayer(TEST_DECLINED_CARD);
    await backend.payCharge(payer);
    await expectFailedPayment(payer, 'Your card was declined.');
  });

  test('takes an autopay debit that settles and is returned', async () => {
    const payer = await createAutopayer(TEST_BANK_ACCOUNT);
    await backend.runJobAt('runAutopay', RUN_TIME);
    const [{ id }] = await listPayments();
    await backend.applyPaymentOutcome(id, 'settle');
    await backend.applyPaymentOutcome(id, 'return');
    await expectFailedPayment(payer, 'The account had insufficient funds.');
  });
});
