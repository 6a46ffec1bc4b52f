import { renderReceipt } from '../../functions/services/payments/receiptPage';
import { renderRepairRecord } from '../../src/printing/repairRecord';
import { PHONE_CLOCK as clock } from '../../src/utils/homeClock';
import { buildLedger } from '../../src/utils/ledger';

const parties = {
  tenantName: '山田 花子',
  landlordName: 'Alder',
  unitLabel: '4B',
  addressLine: '218 Alder Street',
};

const createCharge = (id, dueDate, fields) => ({
  id,
  label: id,
  dueDate,
  amountCents: 1000,
  paidCents: 0,
  status: 'open',
  ...fields,
});

const createPayment = (chargeId, fields) => ({
  items: [{ chargeId, label: chargeId, amountCents: 1000 }],
  method: { kind: 'card', brand: 'Visa', last4: '4242' },
  currency: 'USD',
  surchargeCents: 59,
  totalCents: 1059,
  status: 'succeeded',
  createdAt: Date.UTC(2027, 0, 2, 18),
  paidAt: 1,
  paidDate: '2027-01-02',
  ...fields,
});

describe('receipt', () => {
  test('markup in a label stays text', () => {
    const html = renderReceipt({ payment: createPayment('<b>Rent</b> & "fees"'), parties });
    expect(html).toContain('&lt;b&gt;Rent&lt;/b&gt; &amp; &quot;fees&quot;');
  });

  test('the surcharge is itemised', () => {
    expect(renderReceipt({ payment: createPayment('Rent'), parties })).toMatch(/Card surcharge.*\$0\.59/);
  });

  test('a name in another script is unchanged', () => {
    expect(renderReceipt({ payment: createPayment('Rent'), parties })).toContain('山田 花子');
  });
});

describe('ledger', () => {
  const getClosingCents = (charges, payments) =>
    buildLedger({ charges, payments, year: null, clock }).closingCents;

  test('a card payment with a surcharge clears its charge', () => {
    expect(
      getClosingCents(
        [createCharge('rent', '2027-01-01', { status: 'paid', paidCents: 1000 })],
        [createPayment('rent')],
      ),
    ).toBe(0);
  });

  test('a returned payment leaves the charge owed, without the surcharge', () => {
    const payment = createPayment('rent', { status: 'failed', reversedAt: 2, reversedDate: '2027-01-09' });
    expect(getClosingCents([createCharge('rent', '2027-01-01')], [payment])).toBe(1000);
  });

  test('a processing payment is not counted', () => {
    expect(
      getClosingCents(
        [createCharge('rent', '2027-01-01')],
        [createPayment('rent', { status: 'processing', paidAt: null })],
      ),
    ).toBe(1000);
  });

  test('a charge that the landlord marked paid is not owed', () => {
    expect(getClosingCents([createCharge('rent', '2027-01-01', { status: 'paid' })], [])).toBe(0);
  });

  test('a year opens with the balance of earlier years and leaves out later ones', () => {
    const charges = ['2025-12-01', '2026-06-01', '2027-01-01'].map((date) => createCharge(date, date));
    expect(buildLedger({ charges, payments: [], year: 2026, clock })).toMatchObject({
      openingCents: 1000,
      entries: [{ label: '2026-06-01' }],
      closingCents: 2000,
    });
  });
});

describe('repair record', () => {
  const request = {
    title: 'Leak',
    description: 'Drips',
    photos: [],
    status: 'resolved',
    createdAt: Date.UTC(2027, 0, 1, 18),
    statusTimes: { resolved: Date.UTC(2027, 0, 10, 18) },
  };
  const renderRecord = (fields) =>
    renderRepairRecord({
      request: { ...request, ...fields },
      messages: [],
      photoDataUris: {},
      parties,
      clock,
      now: Date.UTC(2027, 1, 1, 18),
    });

  test('a resolved request counts the days until it was resolved', () => {
    expect(renderRecord()).toContain('9 days');
  });

  test('an open request counts the days until today', () => {
    expect(renderRecord({ status: 'scheduled' })).toContain('31 days, still open');
  });

  test('a photo that could not be retrieved is mentioned', () => {
    expect(renderRecord({ photos: [{ fileUrl: 'media://gone' }] })).toContain('could not be retrieved');
  });
});
