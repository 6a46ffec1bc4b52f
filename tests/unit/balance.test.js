import { calculateBalance, findNextRent } from '../../functions/domain/balance';
import { formatMoney, parseMoney } from '../../functions/domain/money';
import { allocatePayment, quotePayment } from '../../functions/domain/paymentQuote';
import { createCharge, createTenancy } from '../support/charges';

const TODAY = '2027-01-11';

const rent = createCharge('rent', '2027-01-01');
const water = createCharge('water', '2026-12-20', { amountCents: 4850 });
const credit = createCharge('credit', '2027-01-05', { amountCents: -30_000 });

const getBalance = (...charges) => calculateBalance(charges, TODAY);
const listAmounts = ({ items }) => items.map(({ chargeId, amountCents }) => [chargeId, amountCents]);

describe('balance', () => {
  test('due is what is overdue or due within 7 days, and the rest is upcoming', () => {
    const balance = getBalance(
      water,
      { ...rent, paidCents: 50_000, status: 'partially_paid' },
      createCharge('parking', '2027-01-18', { amountCents: 7500 }),
      createCharge('storage', '2027-01-19'),
    );
    expect(balance).toMatchObject({ balanceDueCents: 82_350, overdueCents: 74_850, upcomingCents: 120_000 });
  });

  test.each([
    ['a negative charge', credit],
    ['an overpayment', createCharge('december', '2026-12-01', { paidCents: 150_000, status: 'paid' })],
  ])('%s is credit', (name, charge) => {
    expect(getBalance(rent, charge)).toMatchObject({ creditCents: 30_000, balanceDueCents: 90_000 });
  });

  test.each([
    ['was used', { creditUsedCents: 30_000 }],
    ['the landlord closed', { status: 'paid' }],
    ['a payment has reserved', { reservations: [{ paymentId: 'other', amountCents: -30_000 }] }],
  ])('credit that %s is not available', (name, fields) => {
    expect(getBalance(rent, { ...credit, ...fields }).creditCents).toBe(0);
  });

  test('credit that is lowered after its use is owed again', () => {
    const loweredCredit = { ...credit, amountCents: -20_000, creditUsedCents: 30_000, status: 'paid' };
    expect(getBalance(loweredCredit).balanceDueCents).toBe(10_000);
  });

  test('a part payment in progress leaves the remainder due', () => {
    const reservations = [{ paymentId: 'part', amountCents: 50_000 }];
    expect(getBalance({ ...rent, reservations })).toMatchObject({
      processingCents: 50_000,
      dueCents: 70_000,
    });
  });

  test('a charge that is lowered below its reservation gives no credit before the payment settles', () => {
    const reservations = [{ paymentId: 'bank', amountCents: 120_000 }];
    expect(getBalance({ ...rent, amountCents: 100_000, reservations }).creditCents).toBe(0);
  });

  test.each([
    { status: 'partially_paid' },
    { dueDate: '12/01/2027' },
    { amountCents: '50000' },
    { paidCents: '20000' },
    { paidCents: -20_000 },
    { amountCents: -500, paidCents: 500 },
  ])('a charge with %j is invalid and in no total', (fields) => {
    expect(getBalance(water, createCharge('broken', TODAY, fields))).toMatchObject({
      invalidCharges: [{ id: 'broken' }],
      balanceDueCents: 4850,
    });
  });
});

describe('next rent', () => {
  const getNextRent = (charges, terms) =>
    findNextRent({ tenancy: createTenancy(terms), balance: getBalance(...charges), charges, today: TODAY });

  test('is the oldest unpaid rent, also without a kind', () => {
    expect(getNextRent([createCharge('february', '2027-02-01'), water, rent]).charge).toBe(rent);
  });

  test.each([
    ['2027-02-01', 1, '2027-03-01'],
    ['2027-02-01', 5, '2027-03-05'],
    ['2027-01-29', 1, '2027-03-01'],
    ['2027-03-03', 1, '2027-04-01'],
    ['2027-02-03', 28, '2027-02-28'],
    ['2026-11-01', 1, '2027-02-01'],
  ])('after rent due %s is paid, with due day %d, is an estimate for %s', (dueDate, dueDay, expected) => {
    expect(getNextRent([createCharge('paid', dueDate, { status: 'paid' })], { dueDay })).toEqual({
      dueDate: expected,
      amountCents: 120_000,
      charge: null,
    });
  });

  test('is not estimated for an ended tenancy', () => {
    expect(getNextRent([], { status: 'ended' })).toBeNull();
  });
});

describe('payment', () => {
  const balance = getBalance(rent, water, credit);

  test('a part payment and the credit go to the oldest charge first', () => {
    expect(
      listAmounts(allocatePayment({ balance, chargeIds: ['rent', 'water'], partCents: 10_000 })),
    ).toEqual([
      ['water', 4850],
      ['rent', 35_150],
      ['credit', -30_000],
    ]);
  });

  test('there is nothing to pay when credit covers the selection', () => {
    expect(allocatePayment({ balance, chargeIds: ['water'] })).toEqual({
      items: [],
      owedCents: 0,
      baseCents: 0,
    });
  });

  test('the surcharge is on what the card pays', () => {
    const paymentSettings = { cardSurchargePercent: 2.9, cardSurchargeFixedCents: 30 };
    const quote = quotePayment({
      balance,
      chargeIds: ['rent'],
      paymentMethod: { kind: 'card' },
      paymentSettings,
    });
    expect(quote).toMatchObject({ baseCents: 90_000, surchargeCents: 2640, totalCents: 92_640 });
  });
});

test.each(['HUF', 'IDR', 'COP'])('%s has the two minor digits of ISO 4217', (currency) => {
  expect(formatMoney(120_000, currency)).toMatch(/1,200\.00$/);
  expect(parseMoney('1,200', currency)).toBe(120_000);
});
