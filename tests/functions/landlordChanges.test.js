import { isRentCharge } from '../../functions/domain/charges';
import { createBackend } from '../support/backend';
import { PDF_BYTES } from '../support/files';

let backend;
let payer;

beforeEach(async () => {
  backend = createBackend();
  payer = await backend.createPayer();
  await backend.deliverTriggers();
});

const readCharge = () => backend.readRecord(`charges/${payer.chargeId}`);
const updateCharge = (fields) => backend.updateRecord(`charges/${payer.chargeId}`, fields);
const updateTenancy = (fields) => backend.updateRecord(`tenancies/${payer.tenancyId}`, fields);
const updateSettings = (fields) => backend.updateRecord(`paymentSettings/${payer.propertyId}`, fields);

/** Writes each of `updates` to the charge, and resolves to their events, undelivered. */
async function collectChargeEvents(...updates) {
  const events = [];
  for (const fields of updates) {
    await updateCharge(fields);
    events.push(...(await backend.collectEvents()));
  }
  return events;
}

async function applyChargeUpdates(...updates) {
  for (const fields of updates) {
    await updateCharge(fields);
    await backend.deliverTriggers();
  }
}

async function listEntries() {
  await backend.deliverTriggers();
  const entries = await backend.listRecords('payments', { source: 'landlord' });
  return entries.toSorted((left, right) => left.totalCents - right.totalCents);
}

const listEntryCents = async () => (await listEntries()).map(({ totalCents }) => totalCents);

/** Resolves to the inbox rows that `applyChange` adds. */
async function collectNotifications(applyChange) {
  const knownIds = (await backend.readInbox(payer)).map(({ id }) => id);
  await applyChange();
  return (await backend.readInbox(payer)).filter(({ id }) => !knownIds.includes(id));
}

async function payOnline() {
  const paymentId = await backend.payCharge(payer);
  await backend.applyPaymentOutcome(paymentId, 'settle');
  await backend.deliverTriggers();
  return paymentId;
}

describe('a recorded payment', () => {
  const THREE_CHECKS = [
    { paidCents: 30_000, status: 'partially_paid' },
    { paidCents: 70_000 },
    { paidCents: 120_000, status: 'paid' },
  ];

  test('has one entry and one notification, whatever the order and repetition of events', async () => {
    const events = await collectChargeEvents(...THREE_CHECKS);
    const rows = await collectNotifications(() => backend.deliverEvents([...events.toReversed(), ...events]));
    expect(await listEntryCents()).toEqual([30_000, 40_000, 50_000]);
    expect(rows.map(({ title }) => title)).toEqual(Array(3).fill('Payment recorded: March rent'));
  });

  test('has the console’s date and method, and no receipt', async () => {
    await backend.recordPayment(payer.chargeId, { paidDate: '2027-02-18', paidMethod: 'Check' });
    const [entry] = await listEntries();
    expect(entry).toMatchObject({
      paidDate: '2027-02-18',
      isPaidDateEstimated: false,
      method: { brand: 'Check' },
    });
    expect(entry.createdAt.toDate()).toEqual(new Date('2027-02-18T17:00Z'));
    expect(await backend.listRecords('documents')).toEqual([]);
  });

  test('does not take the date of an earlier one', async () => {
    await applyChargeUpdates({ ...THREE_CHECKS[0], paidDate: '2027-02-10' }, THREE_CHECKS[1]);
    expect((await listEntries())[1]).toMatchObject({ paidDate: '2027-02-20', isPaidDateEstimated: true });
  });

  test('keeps a date that an earlier one also has', async () => {
    await applyChargeUpdates(
      ...THREE_CHECKS.slice(0, 2).map((fields) => ({ ...fields, paidDate: '2027-02-10' })),
    );
    expect(await listEntries()).toMatchObject(
      Array(2).fill({ paidDate: '2027-02-10', isPaidDateEstimated: false }),
    );
  });

  test('is re-dated by a write of paidDate alone, with one notification', async () => {
    await applyChargeUpdates(THREE_CHECKS[0], THREE_CHECKS[1]);
    const events = await collectChargeEvents({ paidDate: '2027-02-10' });
    const rows = await collectNotifications(() => backend.deliverEvents([...events, ...events]));
    expect(rows).toMatchObject([{ title: 'Payment date updated: March rent' }]);
    expect(await listEntries()).toMatchObject([
      { paidDate: '2027-02-20' },
      { paidDate: '2027-02-10', isPaidDateEstimated: false },
    ]);
  });

  test('that is taken back has a negative entry', async () => {
    await applyChargeUpdates({ status: 'paid' }, { status: 'open' });
    expect(await listEntryCents()).toEqual([-120_000, 120_000]);
  });

  test('is counted once when the charge passes through an invalid state', async () => {
    const events = await collectChargeEvents(THREE_CHECKS[0], { paidCents: '70000' }, THREE_CHECKS[1]);
    await backend.deliverEvents([...events, ...events]);
    expect(await listEntryCents()).toEqual([30_000, 40_000]);
  });

  test('is counted once when the correction’s event arrives first', async () => {
    const events = await collectChargeEvents(THREE_CHECKS[0], { paidCents: '70000' }, THREE_CHECKS[1]);
    await backend.deliverEvents(events.toReversed());
    expect(await listEntryCents()).toEqual([70_000]);
  });
});

test('an online payment and its return add no entry of the landlord’s', async () => {
  await backend.applyPaymentOutcome(await payOnline(), 'return');
  expect(await listEntries()).toEqual([]);
});

test('a return that the landlord had already entered is owed once', async () => {
  const paymentId = await payOnline();
  await applyChargeUpdates({ paidCents: 0, status: 'open' });
  await backend.applyPaymentOutcome(paymentId, 'return');
  expect(await listEntryCents()).toEqual([-120_000, 120_000]);
  expect(await readCharge()).toMatchObject({ status: 'open', paidCents: 0 });
});

test.each([
  ['2027-01-01', '2027-01-01'],
  ['2027-04-01', '2027-02-20'],
])('a charge that is created paid and due %s has a silent entry dated %s', async (dueDate, paidDate) => {
  expect(await collectNotifications(() => backend.addCharge(payer, { dueDate, status: 'paid' }))).toEqual([]);
  expect(await listEntries()).toMatchObject([{ totalCents: 120_000, paidDate, isPaidDateEstimated: true }]);
});

test('a new charge is stamped with its creation time', async () => {
  expect((await readCharge()).createdAt.toDate()).toEqual(backend.getCurrentTime());
});

test('deleting an overpaid charge leaves one credit and one notification', async () => {
  await applyChargeUpdates({ paidCents: 130_000, status: 'paid' });
  const rows = await collectNotifications(async () => {
    await backend.deleteRecord(`charges/${payer.chargeId}`);
    const events = await backend.collectEvents();
    await backend.deliverEvents([...events, ...events]);
  });
  expect(rows).toMatchObject([{ body: expect.stringContaining('$100.00 you overpaid stays as credit') }]);
  expect(await backend.listRecords('charges')).toMatchObject([
    { label: 'Overpayment of March rent', amountCents: -10_000, status: 'open' },
  ]);
});

test('a charge keeps the amount of its due date, whatever the order of later edits’ events', async () => {
  await applyChargeUpdates({ dueDate: '2027-02-01' });
  const events = await collectChargeEvents({ amountCents: 125_000 }, { amountCents: 130_000 });
  await backend.deliverEvents([...events.toReversed(), ...events]);
  expect((await readCharge()).amountWhenDue).toMatchObject({ amountCents: 120_000, dueDate: '2027-02-01' });
});

test('rent without a kind stays rent when the rent changes', async () => {
  await applyChargeUpdates({ kind: null });
  const rows = await collectNotifications(() => updateTenancy({ rentAmountCents: 125_000 }));
  expect(rows).toMatchObject([{ title: 'Your rent changed' }]);
  expect(isRentCharge(await readCharge(), { rentAmountCents: 125_000 })).toBe(true);
});

describe('editing the amount of a paid charge', () => {
  beforeEach(() => applyChargeUpdates({ status: 'paid' }));

  test('upward leaves the difference due and invents no payment', async () => {
    const rows = await collectNotifications(() => updateCharge({ amountCents: 125_000 }));
    expect(rows).toMatchObject([{ body: '$50.00 is due Mon, Mar 1.' }]);
    expect(await readCharge()).toMatchObject({ status: 'partially_paid', paidCents: 120_000 });
    expect(await listEntryCents()).toEqual([120_000]);
  });

  test('downward leaves credit', async () => {
    await applyChargeUpdates({ amountCents: 100_000 });
    expect(await readCharge()).toMatchObject({ status: 'paid', paidCents: 120_000, isUnreconciled: true });
    expect(await listEntryCents()).toEqual([120_000]);
  });

  test('twice keeps what was paid, whatever the order and repetition of events', async () => {
    const events = await collectChargeEvents({ amountCents: 125_000 }, { amountCents: 130_000 });
    await backend.deliverEvents([...events.toReversed(), ...events]);
    expect(await readCharge()).toMatchObject({ status: 'partially_paid', paidCents: 120_000 });
    expect(await listEntryCents()).toEqual([120_000]);
  });

  test('through an invalid amount invents no payment', async () => {
    await applyChargeUpdates({ amountCents: '125000' }, { amountCents: 125_000 });
    expect(await readCharge()).toMatchObject({ status: 'partially_paid', paidCents: 120_000 });
    expect(await listEntryCents()).toEqual([120_000]);
  });
});

describe('one notification is sent for', () => {
  test.each([
    ['New credit: Refund', () => backend.addCharge(payer, { label: 'Refund', amountCents: -5000 })],
    ['Charge updated: March rent', () => updateCharge({ dueDate: '2027-03-05' })],
    ['Charge removed: March rent', () => backend.deleteRecord(`charges/${payer.chargeId}`)],
    ['Your rent changed', () => updateTenancy({ rentAmountCents: 125_000 })],
    ['Your rent’s due day changed', () => updateTenancy({ dueDay: 5 })],
    ['The card surcharge changed', () => updateSettings({ cardSurchargePercent: 3 })],
    ['Part payments are on', () => updateSettings({ partPaymentsEnabled: true })],
    ['Online payments are off', () => updateSettings({ onlineEnabled: false })],
  ])('%j', async (title, applyChange) => {
    expect(await collectNotifications(applyChange)).toMatchObject([{ title }]);
  });

  test('an invalid credit, which is not deducted', async () => {
    const addCredit = () => backend.addCharge(payer, { amountCents: -5000, dueDate: 'soon' });
    expect(await collectNotifications(addCredit)).toMatchObject([
      { body: expect.stringContaining('isn’t being deducted') },
    ]);
  });

  test('a deleted charge, with what had been paid toward it', async () => {
    await applyChargeUpdates({ paidCents: 50_000, status: 'partially_paid' });
    expect(await collectNotifications(() => backend.deleteRecord(`charges/${payer.chargeId}`))).toMatchObject(
      [{ body: expect.stringContaining('You had paid $500.00') }],
    );
  });

  test('online payments that are turned off under an autopay', async () => {
    await backend.enableAutopay(payer, { methodId: payer.methodId });
    expect(await collectNotifications(() => updateSettings({ onlineEnabled: false }))).toMatchObject([
      { title: 'Autopay is paused' },
    ]);
  });

  test('a shared document whose file is replaced', async () => {
    const documentId = await backend.shareDocument(payer, { title: 'Lease', bytes: PDF_BYTES });
    const replaceFile = () => backend.updateRecord(`documents/${documentId}`, { fileUrl: 'media://lease-2' });
    expect(await collectNotifications(replaceFile)).toMatchObject([
      { title: 'Your landlord updated a document' },
    ]);
  });
});
