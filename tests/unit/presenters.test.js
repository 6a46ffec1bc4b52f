import { calculateBalance, findNextRent } from '../../functions/domain/balance';
import { toCalendarDate } from '../../functions/domain/calendarDate';
import { ERROR_STATUSES } from '../../functions/domain/errors';
import { parseRecord } from '../../functions/domain/records';
import { describeHomeBalance, listPreselectedChargeIds } from '../../src/utils/balancePresentation';
import { ERROR_MESSAGES } from '../../src/utils/errorMessages';
import { PHONE_CLOCK } from '../../src/utils/homeClock';
import { getInsuranceStatus } from '../../src/utils/insuranceStatus';
import { describePayment } from '../../src/utils/paymentPresentation';
import { parsePartAmount } from '../../src/utils/paymentReview';
import { buildThreadRows } from '../../src/utils/threadRows';

const tenancy = {
  status: 'active',
  dueDay: 1,
  rentAmountCents: 120_000,
  currency: 'USD',
  startDate: '2026-01-01',
  invalidFields: [],
};
const rent = {
  id: 'rent',
  kind: 'rent',
  label: 'March rent',
  amountCents: 120_000,
  dueDate: '2027-03-01',
  status: 'open',
};
const water = { id: 'water', label: 'Water', amountCents: 4850, dueDate: '2027-02-10', status: 'open' };

const credit = { ...water, id: 'credit', label: 'Repair credit', amountCents: -10_000 };

function createBalance(records, today = '2027-02-24') {
  const charges = records.map((record) => parseRecord('charges', { tenancyId: 'home', ...record }));
  const balance = calculateBalance(charges, today);
  return { ...balance, charges, nextRent: findNextRent({ tenancy, balance, charges, today }) };
}

const normalizeSpaces = (value) => JSON.parse(JSON.stringify(value).replaceAll('\u00A0', ' '));

describe('Home’s card', () => {
  const describeCard = (charges, today = '2027-02-24') =>
    normalizeSpaces(describeHomeBalance(createBalance(charges, today), 'USD', today));

  test('at 21:30 on the due date in the phone’s zone, rent is due today', () => {
    const { parts, badge } = describeCard([rent], toCalendarDate(new Date(2027, 2, 1, 21, 30)));
    expect(parts).toEqual([{ label: 'Next rent · Mon, Mar 1 · due today', amount: '$1,200.00' }]);
    expect(badge).toBeUndefined();
  });

  test('an overdue charge is named and included in the balance', () => {
    expect(describeCard([water, rent])).toMatchObject({
      amount: '$1,248.50',
      badge: { label: '$48.50 overdue' },
      parts: [{ label: 'Next rent · Mon, Mar 1' }, { label: 'Water · 14 days overdue' }],
    });
  });

  test('an estimated rent is labelled and left out of the balance', () => {
    expect(describeCard([water])).toMatchObject({
      amount: '$48.50',
      footnote: { amount: '$1,200.00', detail: 'Estimate, not in your balance' },
    });
  });

  test('after rent is paid early, the next rent is the following month’s', () => {
    expect(describeCard([{ ...rent, status: 'paid' }]).caption).toBe('Next rent · Thu, Apr 1');
  });

  test('a processing charge is stated and left out of the payment', () => {
    const charges = [{ ...rent, activePaymentId: 'payment' }];
    expect(describeCard(charges).notes).toContain('$1,200.00 is processing');
    expect(listPreselectedChargeIds(createBalance(charges))).toEqual([]);
  });

  test('paying rent early leaves a due charge its credit', () => {
    expect(listPreselectedChargeIds(createBalance([water, rent, credit], '2027-02-12'))).toEqual([
      'water',
      'rent',
    ]);
  });
});

test.each([
  ['0', /above zero/],
  ['-5', /above zero/],
  ['1,200.01', /more than the \$1,200\.00/],
  ['1.100', /more than one way/],
  ['1,2,3', /more than one way/],
  ['half', /isn’t a number/],
  ['5x0', /isn’t a number/],
])('the part payment %j is refused with its cause', (text, expected) => {
  expect(parsePartAmount(text, { owedCents: 120_000, currency: 'USD' })).toEqual({
    partCents: null,
    error: expect.stringMatching(expected),
  });
});

test.each([
  [{}, 'Paid Feb 9 · Check · recorded by your landlord'],
  [{ isPaidDateEstimated: true }, 'Feb 9 · Check · recorded by your landlord'],
  [{ totalCents: -100 }, 'Feb 9 · adjusted by your landlord'],
])('a recorded payment with %j reads %j', (fields, expected) => {
  const payment = {
    source: 'landlord',
    totalCents: 100,
    paidDate: '2027-02-09',
    method: { kind: 'landlord', brand: 'Check' },
    ...fields,
  };
  expect(normalizeSpaces(describePayment(payment, { today: '2027-02-24' }))).toBe(expected);
});

test.each([
  ['2026-03-01', 'Starts Apr 1', 'info'],
  ['2026-06-01', 'Active', 'success'],
  ['2027-03-10', '21 days left', 'warning'],
  ['2027-03-31', 'Ends today', 'warning'],
  ['2027-04-01', 'Expired', 'danger'],
])('on %s the insurance chip reads %j', (today, label, tone) => {
  expect(getInsuranceStatus({ startDate: '2026-04-01', expiryDate: '2027-03-31' }, today)).toMatchObject({
    label,
    tone,
  });
});

test('a message that is both confirmed and still queued appears once', () => {
  const rows = buildThreadRows(
    [{ id: 'message', senderRole: 'tenant', createdAt: 1 }],
    [{ id: 'message', createdAt: 1 }],
    PHONE_CLOCK,
  );
  expect(rows.map(({ type }) => type)).toEqual(['tenant']);
});

test('every server error code has a message for the tenant', () => {
  expect(Object.keys(ERROR_STATUSES).filter((code) => !ERROR_MESSAGES[code])).toEqual([]);
});
