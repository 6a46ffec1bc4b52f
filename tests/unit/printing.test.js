import { renderReceipt } from '../../functions/services/payments/receiptPage';
import { renderRepairRecord } from '../../src/printing/repairRecord';
import { PHONE_CLOCK as clock } from '../../src/utils/homeClock';

const parties = {
  tenantName: '山田 花子',
  landlordName: 'Alder',
  unitLabel: '4B',
  addressLine: '218 Alder Street',
};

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
      chain: [{ ...request, messages: [], ...fields }],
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
