import { FieldValue } from 'firebase-admin/firestore';
import { createBackend } from '../support/backend';
import { loadServerData, VERSION_1_FIXTURE } from '../support/version1Fixture';

// Today's functions on the documents of format version 1. See tests/fixtures/version1/README.md.

const SKIPPED_RUN = '2027-02-01T11:00Z';
const NEXT_RUN = '2027-03-01T11:00Z';

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend({ now: '2027-01-11T15:00Z' });
  tenant = await loadServerData(backend, VERSION_1_FIXTURE);
  // Version 1 has already handled the triggers of these documents, so their events are discarded.
  await backend.collectEvents();
});

const readCharge = (name) => backend.readRecord(`charges/${tenant.chargeIds[name]}`);
const readPayment = (name) => backend.readRecord(`payments/${tenant.paymentIds[name]}`);

/** Runs autopay at each of `times`, and resolves to the amounts that those runs debited. */
async function collectAutopayDebits(times) {
  const storedDebitCount = backend.listDebits().length;
  for (const time of times) await backend.runJobAt('runAutopay', time);
  return backend.listDebits().slice(storedDebitCount);
}

describe('payments', () => {
  test('the processing payment settles and pays its charge', async () => {
    await backend.applyPaymentOutcome(tenant.paymentIds.processing, 'settle');
    expect(await readPayment('processing')).toMatchObject({ status: 'succeeded' });
    expect(await readCharge('processing')).toMatchObject({ status: 'paid', paidCents: 120_000 });
  });

  test('the processing payment gets a receipt when it settles', async () => {
    const paymentId = tenant.paymentIds.processing;
    await backend.applyPaymentOutcome(paymentId, 'settle');
    await backend.deliverTriggers();
    expect(await backend.listRecords('documents', { paymentId })).toMatchObject([{ kind: 'receipt' }]);
  });

  test('reconciliation settles the payment of unknown outcome without another debit', async () => {
    const storedDebits = backend.listDebits();
    await backend.runJobAt('reconcilePayments', '2027-01-11T15:00Z');
    expect(await readPayment('unknownOutcome')).toMatchObject({ status: 'succeeded' });
    expect(backend.listDebits()).toEqual(storedDebits);
  });

  test('a refund of the card payment reopens its charge', async () => {
    await backend.applyPaymentOutcome(tenant.paymentIds.succeeded, 'refund');
    expect(await readCharge('paidOnline')).toMatchObject({ status: 'open', paidCents: 0 });
  });
});

describe('the migration', () => {
  async function runMigration() {
    await backend.runJob('migrateCharges');
    await backend.deliverTriggers();
    const entries = await backend.listRecords('payments', { source: 'landlord' });
    return entries.toSorted((left, right) => left.totalCents - right.totalCents);
  }

  test('adds an estimated entry for each amount that no payment explains', async () => {
    expect(await runMigration()).toMatchObject([
      { totalCents: 4000, paidDate: '2027-01-08', isPaidDateEstimated: true },
      { totalCents: 95_000, paidDate: '2026-10-01', isPaidDateEstimated: true },
      { totalCents: 120_000, paidDate: '2026-11-01', isPaidDateEstimated: true },
    ]);
  });

  test('sends no notification', async () => {
    const storedRows = await backend.readInbox(tenant);
    await runMigration();
    expect(await backend.readInbox(tenant)).toEqual(storedRows);
  });

  test('adds nothing when it repeats a page', async () => {
    const entries = await runMigration();
    await backend.deleteRecord('migrations/chargeLedger');
    expect(await runMigration()).toEqual(entries);
  });

  test('resumes after its cursor', async () => {
    await backend.updateRecord('migrations/chargeLedger', { lastId: tenant.chargeIds.partlyPaid });
    expect(await runMigration()).toMatchObject([{ totalCents: 95_000 }]);
  });

  test('flags an overpaid charge', async () => {
    await backend.updateRecord(`charges/${tenant.chargeIds.markedPaid}`, { paidCents: 130_000 });
    await backend.collectEvents();
    await backend.runJob('migrateCharges');
    expect(await readCharge('markedPaid')).toMatchObject({ isUnreconciled: true });
  });
});

describe('autopay', () => {
  test('the skipped run takes nothing', async () => {
    expect(await collectAutopayDebits([SKIPPED_RUN])).toEqual([]);
  });

  test('the run after the skip takes what is unpaid, once', async () => {
    // February rent, the returned parking charge and the remainder of the key replacement.
    expect(await collectAutopayDebits([SKIPPED_RUN, NEXT_RUN, '2027-03-01T11:15Z'])).toEqual([
      120_000 + 7500 + 6000,
    ]);
  });

  test('the skip can be undone', async () => {
    const input = { tenancyId: tenant.tenancyId, runDate: '2027-02-01', isSkipped: false };
    await backend.callFunction(tenant, 'setAutopaySkipped', input);
    expect(await collectAutopayDebits([SKIPPED_RUN])).toEqual([133_500]);
  });

  test('the skipped run takes nothing after the migration', async () => {
    await backend.runJob('migrateAutopays');
    expect(await collectAutopayDebits([SKIPPED_RUN])).toEqual([]);
  });

  test('a run that has had no notice is announced', async () => {
    await collectAutopayDebits([NEXT_RUN]);
    expect(await backend.readInbox(tenant, /^Autopay is coming up/)).toMatchObject([
      { body: expect.stringContaining('$1,335.00') },
    ]);
  });

  test('the migration schedules a paused autopay', async () => {
    const path = `autopays/${tenant.tenancyId}`;
    const { propertyId } = await backend.readRecord(path);
    await backend.updateRecord(`paymentSettings/${propertyId}`, { onlineEnabled: false });
    await backend.updateRecord(path, {
      isPaused: true,
      nextRunDate: null,
      nextRunAt: null,
      nextNoticeAt: null,
      skippedRunDate: FieldValue.delete(),
    });
    await backend.runJob('migrateAutopays');
    expect(await backend.readRecord(path)).toMatchObject({ isPaused: true, nextRunDate: '2027-02-01' });
  });

  test('the stored limit stops a larger debit', async () => {
    await backend.addCharge(tenant, { label: 'March rent', dueDate: '2027-03-01' });
    expect(await collectAutopayDebits([NEXT_RUN])).toEqual([]);
  });
});

describe('reminders', () => {
  test('the next autopay run is announced with its amount', async () => {
    await backend.runJob('migrateAutopays');
    await backend.runJobAt('runAutopay', SKIPPED_RUN);
    await backend.runJobAt('sendAutopayNotices', '2027-02-26T15:00Z');
    expect(await backend.readInbox(tenant, /^Autopay is coming up/)).toMatchObject([
      { body: expect.stringContaining('$1,335.00') },
    ]);
  });

  test('with autopay off, the unpaid rent gets one reminder', async () => {
    await backend.callFunction(tenant, 'disableAutopay', { tenancyId: tenant.tenancyId });
    await backend.runJobAt('sendRentReminders', '2027-01-29T15:00Z');
    await backend.runJobAt('sendRentReminders', '2027-01-30T15:00Z');
    expect(await backend.readInbox(tenant, /^February rent is due soon/)).toHaveLength(1);
  });

  test('the policy gets one reminder 30 days before it expires', async () => {
    await backend.runJobAt('sendInsuranceReminders', '2027-05-31T15:00Z');
    await backend.runJobAt('sendInsuranceReminders', '2027-06-01T15:00Z');
    expect(await backend.readInbox(tenant, /insurance expires/)).toMatchObject([
      { title: expect.stringContaining('30 days') },
    ]);
  });
});
