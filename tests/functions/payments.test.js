import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { createBackend, getRefusalCode } from '../support/backend';

let backend;

beforeEach(() => {
  backend = createBackend();
});

const readCharge = ({ chargeId }) => backend.readRecord(`charges/${chargeId}`);
const readStatus = async (paymentId) => (await backend.readRecord(`payments/${paymentId}`)).status;

async function listReceipts() {
  await backend.deliverTriggers();
  return backend.listRecords('documents', { kind: 'receipt' });
}

describe('paying', () => {
  test('a card payment debits the total and settles the charge', async () => {
    const payer = await backend.createPayer(TEST_CREDIT_CARD);
    await backend.payCharge(payer);
    expect(backend.listDebits()).toEqual([123_510]);
    expect(await readCharge(payer)).toMatchObject({ status: 'paid' });
  });

  test('a partly paid charge bills its remainder', async () => {
    const payer = await backend.createPayer();
    await backend.updateRecord(`charges/${payer.chargeId}`, { status: 'partially_paid', paidCents: 50_000 });
    await backend.payCharge(payer, { expectedTotalCents: 70_000 });
    expect(backend.listDebits()).toEqual([70_000]);
  });

  test('a declined card leaves the charge open', async () => {
    const payer = await backend.createPayer(TEST_DECLINED_CARD);
    await backend.payCharge(payer);
    expect(await readCharge(payer)).toMatchObject({ status: 'open', activePaymentId: null });
  });

  test('a processing payment has no receipt', async () => {
    await backend.payCharge(await backend.createPayer());
    expect(await listReceipts()).toEqual([]);
  });

  test('a processing charge cannot be paid again', async () => {
    const payer = await backend.createPayer();
    await backend.payCharge(payer);
    expect(await getRefusalCode(backend.payCharge(payer))).toBe('charge-unavailable');
  });

  test.each([
    ['online-payments-off', ({ propertyId }) => `paymentSettings/${propertyId}`, { onlineEnabled: false }],
    ['amount-changed', ({ propertyId }) => `paymentSettings/${propertyId}`, { cardSurchargePercent: 3 }],
    ['amount-changed', ({ chargeId }) => `charges/${chargeId}`, { amountCents: 125_000 }],
  ])('the server answers %s after a manager’s change', async (expectedCode, getPath, changes) => {
    const payer = await backend.createPayer(TEST_CREDIT_CARD);
    await backend.updateRecord(getPath(payer), changes);
    expect(await getRefusalCode(backend.payCharge(payer))).toBe(expectedCode);
    expect(backend.listDebits()).toEqual([]);
  });

  test('confirming again after a lost response makes one debit and one receipt', async () => {
    const payer = await backend.createPayer(TEST_CREDIT_CARD);
    const { paymentId, intentId } = await backend.startPayment(payer);
    await backend.paymentGateway.confirm(intentId);
    await backend.payCharge(payer, { paymentId });
    expect(backend.listDebits()).toEqual([123_510]);
    expect(await listReceipts()).toMatchObject([{ paymentId }]);
  });

  test('confirmPayment does not settle an intent that the provider has not confirmed', async () => {
    const payer = await backend.createPayer(TEST_CREDIT_CARD);
    const { paymentId } = await backend.startPayment(payer);
    expect(await backend.callFunction(payer, 'confirmPayment', { paymentId })).toMatchObject({
      status: 'failed',
    });
  });

  test('20 concurrent confirmations racing autopay make one debit', async () => {
    const payer = await backend.createPayer();
    await backend.enableAutopay(payer, { methodId: payer.methodId });
    const attempts = Array.from({ length: 20 }, () => getRefusalCode(backend.payCharge(payer)));
    await Promise.all([...attempts, backend.runJobAt('runAutopay', '2027-03-01T11:00Z')]);
    expect(backend.listDebits()).toEqual([120_000]);
  });
});

describe('a processing bank payment', () => {
  let payer;
  let paymentId;

  beforeEach(async () => {
    payer = await backend.createPayer();
    paymentId = await backend.payCharge(payer);
  });

  async function settleThenReverse(outcome) {
    backend.setTime('2027-03-04T15:00Z');
    await backend.applyPaymentOutcome(paymentId, 'settle');
    await backend.deliverTriggers();
    backend.setTime('2027-03-09T15:00Z');
    await backend.applyPaymentOutcome(paymentId, outcome);
    await backend.sendPaymentEvent(paymentId);
  }

  test.each([
    ['settle', 'Payment received'],
    ['fail', 'Payment didn’t go through'],
  ])('notifies the tenant when the provider reports %s', async (outcome, title) => {
    await backend.applyPaymentOutcome(paymentId, outcome);
    expect(await backend.readInbox(payer, /^Payment/)).toMatchObject([{ title }]);
  });

  test.each(['return', 'refund'])('a %s reopens the charge', async (outcome) => {
    await settleThenReverse(outcome);
    expect(await readCharge(payer)).toMatchObject({ status: 'open', paidCents: 0 });
  });

  test('a return marks the one receipt', async () => {
    await settleThenReverse('return');
    const receipts = await listReceipts();
    expect(receipts).toMatchObject([{ reversal: 'returned' }]);
    expect(String(await backend.mediaStore.read(receipts[0].fileUrl))).toContain(
      'Returned by the bank on Mar 9, 2027',
    );
  });

  test('a return sends one notification', async () => {
    await settleThenReverse('return');
    expect(await backend.readInbox(payer, /returned/)).toHaveLength(1);
  });

  test('a success trigger that runs after the return leaves the receipt marked', async () => {
    await backend.applyPaymentOutcome(paymentId, 'settle');
    const lateEvents = await backend.collectEvents();
    await backend.applyPaymentOutcome(paymentId, 'return');
    await backend.deliverTriggers();
    await backend.deliverEvents(lateEvents);
    expect(await listReceipts()).toMatchObject([{ reversal: 'returned' }]);
  });

  test('an event with a bad signature is refused', async () => {
    expect(await backend.sendPaymentEvent(paymentId, 'forged')).toBe(400);
  });

  test('reconciliation settles it when its event never arrives', async () => {
    await backend.paymentGateway.applyOutcome(paymentId, 'settle');
    await backend.runJobAt('reconcilePayments', '2027-02-24T00:00Z');
    expect(await readStatus(paymentId)).toBe('succeeded');
  });
});

test.each([
  ['2027-02-20T15:14Z', 'pending'],
  ['2027-02-20T15:15Z', 'failed'],
])('a payment started at 15:00 and never confirmed is, at %s, %s', async (time, expected) => {
  const { paymentId } = await backend.startPayment(await backend.createPayer());
  await backend.runJobAt('reconcilePayments', time);
  expect(await readStatus(paymentId)).toBe(expected);
});

describe('payment methods', () => {
  const listDefaultIds = async () =>
    (await backend.listRecords('paymentMethods', { isDefault: true })).map(({ id }) => id);

  test('choosing a default replaces the earlier one', async () => {
    const payer = await backend.createPayer();
    const methodId = await backend.addPaymentMethod(payer, TEST_CREDIT_CARD);
    await backend.callFunction(payer, 'setDefaultPaymentMethod', { methodId });
    expect(await listDefaultIds()).toEqual([methodId]);
  });

  test('removing the default promotes another', async () => {
    const payer = await backend.createPayer();
    const cardId = await backend.addPaymentMethod(payer, TEST_CREDIT_CARD);
    await backend.callFunction(payer, 'removePaymentMethod', { methodId: payer.methodId });
    expect(await listDefaultIds()).toEqual([cardId]);
  });

  test('an eleventh method is refused', async () => {
    const tenant = await backend.createTenant();
    for (let index = 0; index < 10; index += 1) await backend.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
    expect(await getRefusalCode(backend.addPaymentMethod(tenant, TEST_BANK_ACCOUNT))).toBe(
      'too-many-methods',
    );
  });
});
