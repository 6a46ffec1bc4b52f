import { calculateBalance } from '../../functions/domain/balance';
import { parseRecord } from '../../functions/domain/records';
import { renderRentStatement } from '../../src/printing/rentStatement';
import { createClock } from '../../src/utils/homeClock';
import { buildLedger } from '../../src/utils/ledger';
import { createCharge, createTenancy } from '../support/charges';

const today = '2027-01-11';
const tenancy = createTenancy();
const clock = createClock([{ startsAt: 0, offsetMinutes: -360, name: 'CST' }]);
const PAID = { status: 'paid', paidCents: 120_000 };
const RETURNED = { status: 'failed', reversedAt: 2, reversedDate: '2027-01-09' };
const PROCESSING = { status: 'processing', paidAt: null, paidDate: null };
const RECORDED = { source: 'landlord', method: { kind: 'landlord' } };
const ESTIMATED = { ...RECORDED, isPaidDateEstimated: true };

/** Returns a payment that was started and cleared on `date`. */
function createPayment(date, centsByChargeId = { rent: 120_000 }, fields = {}) {
  const instant = Date.parse(`${date}T18:00:00Z`);
  return parseRecord('payments', {
    id: date,
    recordedDate: date,
    items: Object.entries(centsByChargeId).map(([chargeId, amountCents]) => ({
      chargeId,
      label: chargeId,
      amountCents,
    })),
    status: 'succeeded',
    createdAt: instant,
    paidAt: instant,
    paidDate: date,
    ...fields,
  });
}

const createRent = (fields) => createCharge('rent', '2027-01-01', fields);
const createCredit = (cents, fields) =>
  createCharge('credit', '2026-12-20', { amountCents: -cents, ...fields });
const createLedger = (charges, payments = [], period = null) =>
  buildLedger({ tenancy, charges, payments, today, clock, period });
const listBalances = ({ entries }) => entries.map(({ kind, balanceCents }) => [kind, balanceCents]);

describe('entries', () => {
  test('it closes at the balance due, without an upcoming charge', () => {
    const charges = [
      createRent({ status: 'partially_paid', paidCents: 50_000 }),
      createCharge('water', '2026-12-20', { amountCents: 4850 }),
      createCharge('parking', '2027-01-15', { amountCents: 7500 }),
      createCharge('february', '2027-02-01'),
    ];
    expect(createLedger(charges)).toMatchObject({
      closingCents: calculateBalance(charges, today).balanceDueCents,
      listedChargeIds: ['rent', 'water', 'parking'],
    });
  });

  test('a credit lowers what was charged, even if it is dated in the future', () => {
    expect(createLedger([createRent(), createCredit(30_000, { dueDate: '2027-03-01' })])).toMatchObject({
      chargedCents: 90_000,
      paidCents: 0,
      closingCents: 90_000,
    });
  });

  test('a credit that a payment used is counted once', () => {
    const charges = [createRent(PAID), createCredit(30_000, { status: 'paid', creditUsedCents: 30_000 })];
    const ledger = createLedger(charges, [createPayment('2027-01-01', { rent: 120_000, credit: -30_000 })]);
    expect(ledger).toMatchObject({ chargedCents: 90_000, paidCents: 90_000, closingCents: 0 });
  });

  test('a credit that the landlord closed is not a negative payment', () => {
    const payment = createPayment('2027-01-02', { credit: -5000 }, RECORDED);
    expect(createLedger([createCredit(5000, { status: 'paid' })], [payment])).toMatchObject({
      paidCents: 0,
      closingCents: 0,
    });
  });

  test('rent that is paid early is listed before its payment', () => {
    const ledger = createLedger(
      [createRent({ ...PAID, dueDate: '2027-02-01' })],
      [createPayment('2027-01-05')],
    );
    expect(listBalances(ledger)).toEqual([
      ['charge', 120_000],
      ['payment', 0],
    ]);
  });

  test('a returned payment leaves the charge owed, without its surcharge', () => {
    const ledger = createLedger(
      [createRent()],
      [createPayment('2027-01-01', undefined, { ...RETURNED, surchargeCents: 3510 })],
    );
    expect(ledger).toMatchObject({ chargedCents: 120_000, paidCents: 0, closingCents: 120_000 });
    expect(ledger.entries).toHaveLength(5);
  });

  test.each(['processing', 'failed'])('a %s payment is shown and not counted', (status) => {
    const ledger = createLedger(
      [createRent()],
      [createPayment('2027-01-02', undefined, { ...PROCESSING, status })],
    );
    expect(listBalances(ledger)).toEqual([
      ['charge', 120_000],
      ['uncounted', 120_000],
    ]);
  });

  test.each([
    [{ status: 'paid' }, 0],
    [{ status: 'paid', paidCents: 130_000 }, -10_000],
  ])('what no payment explains in %j is one undated entry', (fields, closingCents) => {
    expect(listBalances(createLedger([createRent(fields)]))).toEqual([
      ['charge', 120_000],
      ['undated', closingCents],
    ]);
  });

  test.each([
    ['paid', 0],
    ['partially_paid', 5000],
  ])('an amount raised on a %s charge is not a payment', (status, closingCents) => {
    const ledger = createLedger(
      [createRent({ ...PAID, status, amountCents: 125_000 })],
      [createPayment('2027-01-01')],
    );
    expect(ledger).toMatchObject({ paidCents: 120_000, closingCents });
  });

  test('a removed charge stands at what was paid toward it', () => {
    expect(listBalances(createLedger([], [createPayment('2027-01-01')]))).toEqual([
      ['removedCharge', 120_000],
      ['payment', 0],
    ]);
  });

  test('the overpayment of a removed charge is not billed in any period', () => {
    const credit = createCredit(10_000, { dueDate: '2027-01-01', overpaidChargeId: 'rent' });
    const period = { startDate: '2026-01-01', endDate: '2026-12-31' };
    expect(createLedger([credit], [createPayment('2026-12-28', { rent: 130_000 })], period)).toMatchObject({
      chargedCents: 120_000,
      closingCents: -10_000,
    });
  });

  test('rent that is not due yet is listed before its processing payment', () => {
    const ledger = createLedger(
      [createRent({ dueDate: '2027-02-01' })],
      [createPayment('2027-01-05', undefined, PROCESSING)],
    );
    expect(listBalances(ledger)).toEqual([
      ['charge', 120_000],
      ['uncounted', 120_000],
    ]);
  });

  test('an invalid charge is named and adds nothing to the balance', () => {
    const ledger = createLedger(
      [createRent({ amountCents: '120000' })],
      [createPayment('2027-01-01', { rent: 500 })],
    );
    expect(ledger).toMatchObject({ closingCents: 0, listedChargeIds: [], invalidCharges: [{ id: 'rent' }] });
  });

  test('a period opens with the earlier balance and leaves out later entries', () => {
    const charges = ['2025-12-01', '2026-06-01', '2027-01-01'].map((date) => createCharge(date, date));
    expect(createLedger(charges, [], { startDate: '2026-01-01', endDate: '2026-12-31' })).toMatchObject({
      openingCents: 120_000,
      entries: [{ date: '2026-06-01' }],
      closingCents: 240_000,
      rentMonths: [{ month: '2026-06' }],
    });
  });

  test('a period that ends today includes a charge that is due this week', () => {
    const period = { startDate: '2026-02-01', endDate: today };
    expect(createLedger([createRent({ dueDate: '2027-01-16' })], [], period).closingCents).toBe(120_000);
  });
});

describe('on-time months', () => {
  const payRent = (date, fields) => createPayment(date, undefined, fields);
  const payPart = (date, cents, fields) => createPayment(date, { rent: cents }, fields);

  test('rent that is raised after it was paid on time stays on time', () => {
    const amountWhenDue = { amountCents: 120_000, dueDate: '2027-01-01' };
    const rent = createRent({
      ...PAID,
      status: 'partially_paid',
      kind: 'rent',
      amountCents: 125_000,
      amountWhenDue,
    });
    expect(createLedger([rent], [payRent('2027-01-01')]).rentMonths).toMatchObject([{ status: 'onTime' }]);
  });

  test.each([
    [
      'started on the due date and cleared later',
      'onTime',
      [payRent('2027-01-01', { paidDate: '2027-01-05' })],
    ],
    [
      'started on the property’s due date, after midnight UTC',
      'onTime',
      [payRent('2027-01-02', { createdAt: Date.parse('2027-01-02T03:00:00Z') })],
    ],
    ['started a day after the due date', 'late', [payRent('2027-01-02')]],
    ['returned and paid again later', 'late', [payRent('2027-01-01', RETURNED), payRent('2027-01-10')]],
    [
      'completed by a later part payment',
      'late',
      [payPart('2027-01-01', 70_000), payPart('2027-01-03', 50_000)],
    ],
    ['overpaid later', 'onTime', [payRent('2027-01-01'), payPart('2027-01-03', 100, RECORDED)]],
    [
      'recorded, corrected and paid later',
      'late',
      [payRent('2026-12-30', RECORDED), payPart('2027-01-02', -120_000, RECORDED), payRent('2027-01-04')],
    ],
    ['recorded without a date on the due date', 'onTime', [payRent('2027-01-01', ESTIMATED)]],
    ['recorded without a date after the due date', 'unknown', [payRent('2027-01-04', ESTIMATED)]],
    [
      'imported with its due date',
      'unknown',
      [payRent('2027-01-01', { ...ESTIMATED, recordedDate: '2027-01-10' })],
    ],
    ['paid with no payment to explain it', 'unknown', []],
    [
      'settled by credit alone',
      'unknown',
      [createPayment('2027-01-05', { rent: 120_000, water: 4850, credit: -120_000 })],
    ],
  ])('rent %s is %s', (description, status, payments) => {
    expect(createLedger([createRent(PAID)], payments).rentMonths).toEqual([{ month: '2027-01', status }]);
  });

  test.each([
    ['past its due date', 'late', [createRent()]],
    ['due today', 'pending', [createRent({ dueDate: today })]],
    ['processing', 'pending', [createRent({ reservations: [{ paymentId: 'p', amountCents: 120_000 }] })]],
    ['covered by credit', 'unknown', [createRent(), createCredit(120_000)]],
    ['billed in the month before', 'late', [createRent({ dueDate: '2026-12-29' })]],
    ['billed twice', 'late', [createRent(), createCharge('second', '2027-01-02', PAID)]],
  ])('unpaid rent that is %s is one %s month', (description, status, charges) => {
    expect(createLedger(charges).rentMonths).toEqual([{ month: '2027-01', status }]);
  });
});

test('the printed statement keeps markup in a label as text', () => {
  const ledger = createLedger([createRent({ label: '<b>Rent</b>' })]);
  const html = renderRentStatement({
    ledger,
    periodOption: { period: null },
    tenancy,
    parties: {},
    today,
  });
  expect(html).toContain('&lt;b&gt;Rent&lt;/b&gt;');
});
