import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { createBackend, getRefusalCode } from '../support/backend';

const MARCH_RUN = '2027-03-01T11:00Z';

let backend;
let payer;

beforeEach(async () => {
  backend = createBackend();
  payer = await backend.createPayer();
  await backend.deliverTriggers();
});

const readCharge = (chargeId = payer.chargeId) => backend.readRecord(`charges/${chargeId}`);
const updateCharge = (fields, chargeId = payer.chargeId) =>
  backend.updateRecord(`charges/${chargeId}`, fields);
const addCredit = (amountCents, dueDate = '2027-02-20') =>
  backend.addCharge(payer, { kind: 'other', label: 'Repair credit', amountCents, dueDate });

async function payAndSettle(overrides) {
  const paymentId = await backend.payCharge(payer, overrides);
  await backend.applyPaymentOutcome(paymentId, 'settle');
  return paymentId;
}

async function readReceiptHtml(paymentId) {
  await backend.deliverTriggers();
  const [{ fileUrl }] = await backend.listRecords('documents', { paymentId });
  return Buffer.from(await backend.mediaStore.read(fileUrl)).toString();
}

describe('a $300.00 credit', () => {
  let creditId;

  beforeEach(async () => {
    creditId = await addCredit(-30_000, '2027-04-15');
  });

  test('lowers a payment to $900.00 and is used up', async () => {
    await payAndSettle({ expectedTotalCents: 90_000 });
    expect(await readCharge()).toMatchObject({ status: 'paid', paidCents: 120_000 });
    expect(await readCharge(creditId)).toMatchObject({ status: 'paid', creditUsedCents: 30_000 });
  });

  test('lowers the autopay debit to $900.00', async () => {
    await backend.enableAutopay(payer, { methodId: payer.methodId });
    await backend.runJobAt('runAutopay', MARCH_RUN);
    expect(backend.listDebits()).toEqual([90_000]);
  });

  test('lowers the card surcharge', async () => {
    const methodId = await backend.addPaymentMethod(payer, TEST_CREDIT_CARD);
    await backend.payCharge(payer, { methodId, expectedTotalCents: 92_640 });
    expect(backend.listDebits()).toEqual([92_640]);
  });

  test('lowers the amount in the reminder', async () => {
    await backend.runJobAt('sendRentReminders', '2027-02-26T15:00Z');
    expect(await backend.readInbox(payer, /due soon/)).toMatchObject([
      { body: '$900.00 is due Mon, Mar 1.' },
    ]);
  });

  test('is not used by a second payment while the first is processing', async () => {
    const chargeId = await backend.addCharge(payer, { amountCents: 50_000 });
    await backend.payCharge(payer, { expectedTotalCents: 90_000 });
    await backend.payCharge(payer, { chargeIds: [chargeId], expectedTotalCents: 50_000 });
    expect(backend.listDebits()).toEqual([90_000, 50_000]);
  });

  test('is restored when the bank returns the payment', async () => {
    await backend.applyPaymentOutcome(await payAndSettle({ expectedTotalCents: 90_000 }), 'return');
    expect(await readCharge(creditId)).toMatchObject({
      status: 'open',
      creditUsedCents: 0,
      reservations: [],
    });
  });

  test('is listed on the receipt', async () => {
    const html = await readReceiptHtml(await payAndSettle({ expectedTotalCents: 90_000 }));
    expect(html).toMatch(/Repair credit.*−\$300\.00/);
  });

  test('that is cut after use leaves a difference that can be paid', async () => {
    await payAndSettle({ expectedTotalCents: 90_000 });
    await backend.deliverTriggers();
    await updateCharge({ amountCents: -20_000 }, creditId);
    await backend.deliverTriggers();
    await payAndSettle({ chargeIds: [creditId], expectedTotalCents: 10_000 });
    expect(await readCharge(creditId)).toMatchObject({
      status: 'paid',
      paidCents: 0,
      creditUsedCents: 20_000,
    });
  });
});

describe('a credit that covers the rent', () => {
  beforeEach(() => addCredit(-120_000));

  test('leaves nothing to pay', async () => {
    expect(await getRefusalCode(backend.startPayment(payer))).toBe('charge-unavailable');
  });

  test('leaves autopay nothing to debit', async () => {
    await backend.enableAutopay(payer, { methodId: payer.methodId });
    await backend.runJobAt('runAutopay', MARCH_RUN);
    expect(backend.listDebits()).toEqual([]);
  });

  test('stops the reminders', async () => {
    await backend.runJobAt('sendRentReminders', '2027-02-26T15:00Z');
    await backend.runJobAt('sendRentReminders', '2027-03-02T15:00Z');
    expect(await backend.readInbox(payer, /due soon|overdue/)).toEqual([]);
  });
});

test('an overpayment of $100.00 is credit toward the next autopay debit', async () => {
  await updateCharge({ paidCents: 130_000, status: 'paid' });
  await backend.addCharge(payer, { dueDate: '2027-03-01' });
  await backend.enableAutopay(payer, { methodId: payer.methodId });
  await backend.deliverTriggers();
  await backend.runJobAt('runAutopay', MARCH_RUN);
  expect(backend.listDebits()).toEqual([110_000]);
});

describe('a part payment', () => {
  const createPart = (amountCents, expectedOwedCents = 120_000) => ({
    part: { amountCents, expectedOwedCents },
    expectedTotalCents: amountCents,
  });

  test('is refused by default', async () => {
    expect(await getRefusalCode(backend.startPayment(payer, createPart(50_000)))).toBe('part-payments-off');
  });

  describe('with the setting on', () => {
    beforeEach(() =>
      backend.updateRecord(`paymentSettings/${payer.propertyId}`, { partPaymentsEnabled: true }),
    );

    test('goes to the oldest charge first', async () => {
      const waterId = await backend.addCharge(payer, { amountCents: 4850, dueDate: '2027-02-10' });
      await payAndSettle({ chargeIds: [payer.chargeId, waterId], ...createPart(50_000, 124_850) });
      expect(await readCharge(waterId)).toMatchObject({ status: 'paid' });
      expect(await readCharge()).toMatchObject({ status: 'partially_paid', paidCents: 45_150 });
    });

    test('is refused when a second phone repeats it', async () => {
      await backend.payCharge(payer, createPart(50_000));
      expect(await getRefusalCode(backend.startPayment(payer, createPart(50_000)))).toBe('amount-changed');
    });

    test.each([0, 120_001])('of %d cents is refused', async (amountCents) => {
      expect(await getRefusalCode(backend.startPayment(payer, createPart(amountCents)))).toBe(
        'invalid-input',
      );
    });

    test('that fails releases only its own reservation', async () => {
      const failedId = await backend.payCharge(payer, createPart(50_000));
      const paymentId = await backend.payCharge(payer, { expectedTotalCents: 70_000 });
      await backend.applyPaymentOutcome(failedId, 'fail');
      expect(await readCharge()).toMatchObject({
        activePaymentId: paymentId,
        reservations: [{ paymentId, amountCents: 70_000 }],
      });
    });

    test('has a receipt that says what is left', async () => {
      expect(await readReceiptHtml(await payAndSettle(createPart(50_000)))).toMatch(/Left to pay.*\$700\.00/);
    });
  });
});

describe('an overdue reminder', () => {
  const runReminders = async (time) => {
    await backend.deliverTriggers();
    await backend.runJobAt('sendRentReminders', time);
    return backend.readInbox(payer, /overdue/);
  };

  test('waits while a payment is processing, and is sent after it fails', async () => {
    const paymentId = await backend.payCharge(payer);
    expect(await runReminders('2027-03-02T15:00Z')).toEqual([]);
    await backend.applyPaymentOutcome(paymentId, 'fail');
    expect(await runReminders('2027-03-03T15:00Z')).toHaveLength(1);
  });

  test('is sent for a charge that a return reopens', async () => {
    const paymentId = await payAndSettle();
    await runReminders('2027-03-02T15:00Z');
    await backend.applyPaymentOutcome(paymentId, 'return');
    expect(await runReminders('2027-03-03T15:00Z')).toHaveLength(1);
  });
});

test.each(['rent:2027-03', '-NxAb3', 'INV 1001'])('a charge with the id %j can be paid', async (chargeId) => {
  const { tenancyId } = payer;
  await updateCharge({ tenancyId, amountCents: 120_000, dueDate: '2027-03-01', status: 'open' }, chargeId);
  await payAndSettle({ chargeIds: [chargeId] });
  expect(await readCharge(chargeId)).toMatchObject({ status: 'paid' });
});

test('a payment of 101 charges is refused for its count', async () => {
  const chargeIds = Array.from({ length: 101 }, (value, index) => `charge-${index}`);
  expect(await getRefusalCode(backend.startPayment(payer, { chargeIds }))).toBe('too-many-charges');
});

describe.each([
  { status: 'partially_paid' },
  { dueDate: '12/01/2027' },
  { amountCents: '50000' },
  { paidCents: '20000' },
  { paidCents: -20_000 },
])('a charge with %j', (fields) => {
  beforeEach(async () => {
    await updateCharge(fields);
    await backend.deliverTriggers();
  });

  test('cannot be paid', async () => {
    expect(await getRefusalCode(backend.startPayment(payer))).toBe('charge-unavailable');
  });

  test('is left out of autopay, which takes the valid charge', async () => {
    await backend.addCharge(payer, { amountCents: 4850 });
    await backend.enableAutopay(payer, { methodId: payer.methodId });
    await backend.runJobAt('runAutopay', MARCH_RUN);
    expect(backend.listDebits()).toEqual([4850]);
  });

  test('is flagged, and the tenant is told once', async () => {
    expect(await readCharge()).toMatchObject({ ...fields, isUnreconciled: true });
    expect(await backend.readInbox(payer, /needs to fix March rent/)).toHaveLength(1);
  });
});

test('a confirmed payment that stored an unknown time zone settles', async () => {
  const { paymentId, intentId } = await backend.startPayment(payer);
  await backend.paymentGateway.confirm(intentId);
  await backend.updateRecord(`payments/${paymentId}`, { timeZone: 'America/New York' });
  await backend.applyPaymentOutcome(paymentId, 'settle');
  expect(await readCharge()).toMatchObject({ status: 'paid' });
});

test('a payment settles after its charge is deleted', async () => {
  const paymentId = await backend.payCharge(payer);
  await backend.deleteRecord(`charges/${payer.chargeId}`);
  await backend.applyPaymentOutcome(paymentId, 'settle');
  expect(await backend.readRecord(`payments/${paymentId}`)).toMatchObject({ status: 'succeeded' });
});
