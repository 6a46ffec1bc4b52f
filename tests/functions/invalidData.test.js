import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createBackend, getRefusalCode } from '../support/backend';
import { PDF_BYTES } from '../support/files';

const MARCH_RUN = '2027-03-01T11:00Z';

let backend;
let payer;

beforeEach(async () => {
  backend = createBackend();
  payer = await backend.createPayer();
  await deliverSetupTriggers();
});

async function deliverSetupTriggers() {
  await backend.deliverTriggers();
  logger.error.mockClear();
}

const updateTenancy = (fields) => backend.updateRecord(`tenancies/${payer.tenancyId}`, fields);
const setTimeZone = (timeZone) => backend.updateRecord(`properties/${payer.propertyId}`, { timeZone });
const enableAutopay = () => backend.enableAutopay(payer, { methodId: payer.methodId });
const readAutopay = () => backend.readRecord(`autopays/${payer.tenancyId}`);

/** Each entry is a description, and a function that returns the document's path and the fields to overwrite. */
const INVALID_HOMES = [
  ['an invalid currency', () => [`tenancies/${payer.tenancyId}`, { currency: 'US$' }]],
  ['an unknown time zone', () => [`properties/${payer.propertyId}`, { timeZone: 'America/Gotham' }]],
  ['a misspelled time zone', () => [`properties/${payer.propertyId}`, { timeZone: 'America/New York' }]],
  ['a missing unit', () => [`tenancies/${payer.tenancyId}`, { unitId: 'missing' }]],
  ['a missing property', () => [`units/${payer.unitId}`, { propertyId: 'missing' }]],
];

/** Writes the invalid fields and resolves to a function that restores the document. */
async function corruptRecord(path, fields) {
  const original = (await backend.firestore.doc(path).get()).data();
  await backend.updateRecord(path, fields);
  await deliverSetupTriggers();
  return async function restoreRecord() {
    await backend.firestore.doc(path).set(original);
    await backend.deliverTriggers();
  };
}

describe.each(INVALID_HOMES)('a home with %s', (description, getCorruption) => {
  test('refuses a payment before reserving anything', async () => {
    await corruptRecord(...getCorruption());
    expect(await getRefusalCode(backend.startPayment(payer))).toBe('landlord-data-invalid');
    expect(await backend.listRecords('payments')).toEqual([]);
  });

  test('is logged once by autopay, and is not debited', async () => {
    await enableAutopay();
    await corruptRecord(...getCorruption());
    await backend.runJobAt('runAutopay', MARCH_RUN);
    await backend.deliverTriggers();
    await backend.runJobAt('runAutopay', '2027-03-01T11:15Z');
    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(backend.listDebits()).toEqual([]);
  });

  test('is debited by autopay after the correction', async () => {
    await enableAutopay();
    const restoreRecord = await corruptRecord(...getCorruption());
    await backend.runJobAt('runAutopay', MARCH_RUN);
    backend.setTime('2027-03-01T15:00Z');
    await restoreRecord();
    await backend.runJobAt('runAutopay', '2027-03-01T15:15Z');
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('gets the reminder for a charge that was added before the correction', async () => {
    const restoreRecord = await corruptRecord(...getCorruption());
    await backend.addCharge(payer, { label: 'Water', dueDate: '2027-02-25' });
    await backend.deliverTriggers();
    await backend.runJobAt('sendRentReminders', '2027-02-22T15:00Z');
    await restoreRecord();
    await backend.runJobAt('sendRentReminders', '2027-02-22T15:15Z');
    expect(await backend.readInbox(payer, /^Water is due soon/)).toHaveLength(1);
  });

  test('lets the tenant cancel a repair', async () => {
    const requestId = await backend.addRequest(payer);
    await corruptRecord(...getCorruption());
    await backend.callFunction(payer, 'updateRequestStatus', { requestId, status: 'cancelled' });
    expect(await backend.readInbox(payer, /sink/)).toMatchObject([{ body: 'This request was cancelled.' }]);
  });

  test('lets the tenant turn autopay off', async () => {
    await enableAutopay();
    await corruptRecord(...getCorruption());
    await backend.callFunction(payer, 'disableAutopay', { tenancyId: payer.tenancyId });
    expect((await readAutopay()).enabled).toBe(false);
  });

  test('gets the receipt of a payment that was already processing', async () => {
    const paymentId = await backend.payCharge(payer);
    await corruptRecord(...getCorruption());
    await backend.applyPaymentOutcome(paymentId, 'settle');
    await backend.deliverTriggers();
    expect(await backend.listRecords('documents', { paymentId })).toHaveLength(1);
  });
});

describe('a trigger logs once and succeeds for', () => {
  async function countLoggedErrors() {
    await backend.deliverTriggers();
    return logger.error.mock.calls.length;
  }

  test.each([{ currency: 'US$' }, { currency: FieldValue.delete() }, { dueDay: 31 }])(
    'a tenancy with %j',
    async (fields) => {
      await updateTenancy(fields);
      expect(await countLoggedErrors()).toBe(1);
    },
  );

  describe.each(['', 'tenancies/a', 'deleted'])('a tenancyId of %j in', (tenancyId) => {
    test('a charge', async () => {
      await backend.addCharge({ tenancyId });
      expect(await countLoggedErrors()).toBe(1);
    });

    test('a shared document', async () => {
      await backend.shareDocument({ ...payer, tenancyId }, { title: 'Lease', bytes: PDF_BYTES });
      expect(await countLoggedErrors()).toBe(1);
    });

    test('a request whose status changes', async () => {
      const requestId = await backend.addRequest({ tenancyId });
      await deliverSetupTriggers();
      await backend.updateRecord(`maintenanceRequests/${requestId}`, { status: 'resolved' });
      expect(await countLoggedErrors()).toBe(1);
    });

    test('a request that gets a message', async () => {
      await backend.sendMessage(await backend.addRequest({ tenancyId }), 'Hello');
      expect(await countLoggedErrors()).toBe(1);
    });
  });

  test('a request that is deleted after its status changes', async () => {
    const requestId = await backend.addRequest(payer);
    await deliverSetupTriggers();
    await backend.advanceRequest(requestId, 'resolved');
    const events = await backend.collectEvents();
    await backend.deleteRecord(`maintenanceRequests/${requestId}`);
    await backend.deliverEvents(events);
    expect(await countLoggedErrors()).toBe(1);
  });

  test('a message of a deleted request', async () => {
    await backend.sendMessage('deleted', 'Hello');
    expect(await countLoggedErrors()).toBe(1);
  });

  test('payment settings that apply to a deleted unit’s autopay', async () => {
    await enableAutopay();
    await backend.deleteRecord(`units/${payer.unitId}`);
    await deliverSetupTriggers();
    await backend.updateRecord(`paymentSettings/${payer.propertyId}`, { onlineEnabled: false });
    expect(await countLoggedErrors()).toBe(1);
  });
});

describe('a charge whose paidCents is a string', () => {
  const corruptCharge = () => corruptRecord(`charges/${payer.chargeId}`, { paidCents: '500' });

  test('cannot be paid', async () => {
    await corruptCharge();
    expect(await getRefusalCode(backend.startPayment(payer))).toBe('charge-unavailable');
  });

  test('is left out of autopay', async () => {
    await enableAutopay();
    await backend.addCharge(payer, { amountCents: 4850 });
    await corruptCharge();
    await backend.runJobAt('runAutopay', MARCH_RUN);
    expect(backend.listDebits()).toEqual([4850]);
  });

  describe('when a payment that had reserved it settles', () => {
    const readCharge = () => backend.readRecord(`charges/${payer.chargeId}`);

    beforeEach(async () => {
      const paymentId = await backend.payCharge(payer);
      await corruptCharge();
      await backend.applyPaymentOutcome(paymentId, 'settle');
      await backend.deliverTriggers();
    });

    test('keeps the landlord’s value', async () => {
      expect(await readCharge()).toMatchObject({ paidCents: '500' });
    });

    test('gets the payment on top of the corrected value', async () => {
      await backend.updateRecord(`charges/${payer.chargeId}`, { paidCents: 500 });
      await backend.deliverTriggers();
      expect(await readCharge()).toMatchObject({ status: 'paid', paidCents: 120_500, activePaymentId: null });
      expect(await backend.listRecords('payments', { source: 'landlord' })).toMatchObject([
        { totalCents: 500 },
      ]);
    });
  });
});

test('a visit at a property with an unknown time zone is announced without a time', async () => {
  const requestId = await backend.addRequest(payer);
  await setTimeZone('America/Gotham');
  await deliverSetupTriggers();
  await backend.advanceRequest(requestId, 'scheduled', Date.parse('2027-02-25T15:00Z'));
  expect(await backend.readInbox(payer, /sink/)).toMatchObject([{ body: 'Scheduled.' }]);
});

test('a paused autopay that could not resume does so when the time zone is corrected', async () => {
  await enableAutopay();
  await backend.updateRecord(`paymentSettings/${payer.propertyId}`, { onlineEnabled: false });
  await backend.deliverTriggers();
  await setTimeZone('America/Gotham');
  await backend.updateRecord(`paymentSettings/${payer.propertyId}`, { onlineEnabled: true });
  await backend.deliverTriggers();
  await setTimeZone('America/New_York');
  await backend.deliverTriggers();
  expect(await readAutopay()).toMatchObject({ isPaused: false, nextRunDate: '2027-03-01' });
});

test('a mistyped tenancy status delays autopay and does not turn it off', async () => {
  await enableAutopay();
  const restoreRecord = await corruptRecord(`tenancies/${payer.tenancyId}`, { status: 'Active' });
  await backend.runJobAt('runAutopay', MARCH_RUN);
  expect(backend.listDebits()).toEqual([]);
  await restoreRecord();
  await backend.runJobAt('runAutopay', '2027-03-01T11:15Z');
  expect(backend.listDebits()).toEqual([120_000]);
});

test('another tenant is not told that a home’s data is invalid', async () => {
  await backend.deleteRecord(`units/${payer.unitId}`);
  const otherTenant = await backend.createTenant();
  expect(await getRefusalCode(backend.startPayment({ ...payer, uid: otherTenant.uid }))).toBe('forbidden');
});
