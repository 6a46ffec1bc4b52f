import { toCalendarDate } from '../../functions/domain/calendarDate';
import { ERROR_STATUSES } from '../../functions/domain/errors';
import { describeLateness, estimateDebit } from '../../src/utils/autopayPresentation';
import { ERROR_MESSAGES } from '../../src/utils/errorMessages';
import { PHONE_CLOCK } from '../../src/utils/homeClock';
import { getInsuranceStatus } from '../../src/utils/insuranceStatus';
import { summarizeRent } from '../../src/utils/rentSummary';
import { buildThreadRows } from '../../src/utils/threadRows';

const tenancy = {
  status: 'active',
  dueDay: 1,
  rentAmountCents: 120_000,
  currency: 'USD',
  startDate: '2026-01-01',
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

describe('Home’s rent card', () => {
  const summarizeCharges = (charges, today = '2027-02-24') =>
    summarizeRent({ tenancy, charges, latestRent: rent, today });

  test('at 21:30 on the due date in the phone’s zone, rent is due today', () => {
    const today = toCalendarDate(new Date(2027, 2, 1, 21, 30));
    expect(summarizeCharges([rent], today)).toMatchObject({
      caption: 'Next rent · Mon, Mar 1',
      badge: { label: 'Due today' },
    });
  });

  test('an overdue charge is named and included in the payment', () => {
    expect(summarizeCharges([water, rent])).toMatchObject({
      notes: ['Also overdue: Water, $48.50'],
      dueCharges: [water, rent],
    });
  });

  test('after rent is paid early, the next rent is the following month’s', () => {
    expect(summarizeCharges([]).caption).toBe('Next rent · Thu, Apr 1');
  });

  test('a processing charge is left out of the payment', () => {
    expect(summarizeCharges([{ ...rent, activePaymentId: 'payment' }])).toMatchObject({
      dueCharges: [],
      notes: ['$1,200.00 is processing'],
    });
  });
});

describe('autopay', () => {
  test.each([
    [5, 'Rent due Mon, Mar 1 would be paid Fri, Mar 5, 4 days late.'],
    [28, 'Rent due Mon, Mar 1 would be paid Sun, Mar 28, 27 days late.'],
    [1, null],
    [null, null],
  ])('day %s gives the warning %j', (dayOfMonth, expected) => {
    expect(describeLateness({ dayOfMonth, dueDay: 1, today: '2027-02-20' })).toBe(expected);
  });

  test.each([
    ['billed', [water, rent], rent, false],
    ['not billed yet', [water], undefined, true],
  ])('rent that is %s counts once in the next debit', (name, charges, latestRent, isEstimate) => {
    const inputs = {
      tenancy,
      charges,
      latestRent,
      runDate: '2027-03-01',
      today: '2027-02-20',
      paymentMethod: { kind: 'bank' },
      maxAmountCents: null,
    };
    expect(estimateDebit(inputs)).toMatchObject({ totalCents: 124_850, isEstimate });
  });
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
  expect(rows.map(({ type }) => type)).toEqual(['day', 'tenant']);
});

test('every server error code has a message for the tenant', () => {
  expect(Object.keys(ERROR_STATUSES).filter((code) => !ERROR_MESSAGES[code])).toEqual([]);
});
