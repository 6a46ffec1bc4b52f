import { calculateBalance } from '../../functions/domain/balance';
import { forecastAutopay } from '../../src/utils/autopayForecast';
import { describeLateDay, listAutopayNotices, listConsentNotices } from '../../src/utils/autopayNotices';
import {
  describeAutopayRow,
  describeDebitCard,
  describeDebitForCharge,
} from '../../src/utils/autopayPresentation';
import { createCharge, createTenancy } from '../support/charges';

const rent = createCharge('Rent', '2027-03-01', { kind: 'rent' });
const water = createCharge('Water', '2027-02-15', { kind: 'other', amountCents: 4850 });
const credit = createCharge('Credit', '2027-02-15', { kind: 'other', amountCents: -10_000 });
const paidRent = createCharge('February rent', '2027-02-01', { kind: 'rent', status: 'paid' });
const BANK = { kind: 'bank', brand: 'Checking', last4: '6789' };
const CARD = { kind: 'card', brand: 'Visa', last4: '4242', funding: 'credit' };

const normalizeSpaces = (value) => JSON.parse(JSON.stringify(value).replaceAll('\u00A0', ' '));

function createState(
  charges,
  { today = '2027-02-20', paymentMethod = BANK, onlineEnabled = true, ...fields } = {},
) {
  const autopay = {
    enabled: true,
    nextRunDate: '2027-03-01',
    dayOfMonth: null,
    maxAmountCents: null,
    skippedMonth: null,
    excludedChargeIds: [],
    ...fields,
  };
  const paymentSettings = { onlineEnabled, cardSurchargePercent: 2.9, cardSurchargeFixedCents: 30 };
  const input = { tenancy: createTenancy(), today, autopay, charges, paymentMethod, paymentSettings };
  const balance = calculateBalance(charges, today);
  return { autopay, forecast: forecastAutopay(input), balance, paymentMethod, today, currency: 'USD' };
}

const listNotices = (...parameters) => normalizeSpaces(listAutopayNotices(createState(...parameters)));
const createLastRun = (outcome) => ({ outcome, runDate: '2027-02-15', chargeIds: ['Water'] });

describe('the forecast', () => {
  test.each([
    ['billed rent', [water, rent], 124_850, undefined],
    ['rent without a kind', [water, createCharge('March rent', '2027-03-01')], 124_850, undefined],
    ['credit', [rent, credit], 110_000, undefined],
    ['rent that is not billed yet', [water], 4850, 124_850],
  ])('counts %s once', (name, charges, debitCents, estimateCents) => {
    const { forecast } = createState(charges);
    expect([forecast.debitCents, forecast.estimate?.debitCents]).toEqual([debitCents, estimateCents]);
  });

  test('its card lists items that add up to the debit, and marks the late one', () => {
    const { forecast } = createState([water, rent], { paymentMethod: CARD });
    expect(normalizeSpaces(describeDebitCard(forecast, 'USD'))).toMatchObject({
      amount: '$1,285.01',
      parts: [
        { label: 'Water · 14 days late', amount: '$48.50' },
        { label: 'Rent', amount: '$1,200.00' },
        { label: 'Surcharge', amount: '$36.51' },
      ],
    });
  });

  test('its card keeps unbilled rent out of the amount', () => {
    expect(describeDebitCard(createState([water]).forecast, 'USD')).toMatchObject({
      amount: '$48.50',
      footnote: { label: 'Estimate with Mar 1 rent', amount: '$1,248.50' },
    });
  });

  test.each([
    [{}, 'Autopay will take $1,248.50 on Mon, Mar 1, including this charge.'],
    [{ excludedChargeIds: ['Water'] }, 'Autopay will take $1,200.00 on Mon, Mar 1, without this charge.'],
    [{ skippedMonth: '2027-03' }, 'Autopay will take nothing on Mon, Mar 1, because you skipped it.'],
  ])('with %j a charge’s screen says %j', (fields, expected) => {
    const { forecast } = createState([water, rent], fields);
    expect(normalizeSpaces(describeDebitForCharge(forecast, 'Water', 'USD'))).toBe(expected);
  });
});

describe('notices', () => {
  test('a run that pays everything on time has none', () => {
    expect(listNotices([rent])).toEqual([]);
  });

  test.each([
    ['Autopay skips Mon, Mar 1', 'Undo skip', [rent], { skippedMonth: '2027-03' }],
    ['Autopay is over your limit', 'Raise limit', [rent], { maxAmountCents: 100_000 }],
    ['Rent will go over your limit', 'Raise limit', [], { maxAmountCents: 100_000 }],
    ['Autopay won’t pay this until Mon, Mar 1', 'Pay now', [water, rent], {}],
    ['Autopay will pay this late', 'Pay now', [water, rent], { today: '2027-02-10' }],
    ['Autopay won’t pay this', 'Pay now', [water, rent], { excludedChargeIds: ['Water'] }],
    [
      'Your autopay card has expired',
      'Change method',
      [rent],
      { paymentMethod: { ...CARD, expiryMonth: '2027-01' } },
    ],
    [
      'Your autopay card expires too soon',
      'Change method',
      [rent],
      { paymentMethod: { ...CARD, expiryMonth: '2027-02' } },
    ],
    [
      'Your autopay card expires soon',
      'Change method',
      [],
      { paymentMethod: { ...CARD, expiryMonth: '2027-02' }, nextRunDate: '2027-02-25' },
    ],
  ])('"%s" offers %s', (title, label, charges, fields) => {
    expect(listNotices(charges, fields)).toMatchObject([{ title, action: { label } }]);
  });

  test.each(['failed', 'missed', 'over-limit', 'cancelled', 'paused', 'skipped'])(
    'a last run with the outcome %s is the one notice for its unpaid charge',
    (outcome) => {
      expect(listNotices([water, rent], { lastRun: createLastRun(outcome) })).toMatchObject([
        {
          message: expect.stringMatching(/Mon, Feb 15 .* Water is still due\.$/),
          action: { chargeIds: ['Water'] },
        },
      ]);
    },
  );

  test('the last run has no notice once its charges are paid', () => {
    expect(listNotices([rent], { lastRun: createLastRun('failed') })).toEqual([]);
  });

  test('a failed run comes before a skip, and only it is red', () => {
    const notices = listNotices([water, rent], { lastRun: createLastRun('failed'), skippedMonth: '2027-03' });
    expect(notices.map(({ tone }) => tone)).toEqual(['danger', 'info']);
  });

  test('a skip can be undone while autopay is paused', () => {
    expect(listNotices([rent], { onlineEnabled: false, skippedMonth: '2027-03' })).toMatchObject([
      { title: 'Autopay is paused' },
      { action: { label: 'Undo skip' } },
    ]);
  });

  test('an autopay without a run date is on, with no notice', () => {
    const state = { autopay: { enabled: true, dayOfMonth: null, nextRunDate: null }, forecast: null };
    expect(listAutopayNotices(state)).toEqual([]);
    expect(describeAutopayRow(state)).toMatchObject({ subtitle: 'On the due date', badge: { label: 'On' } });
  });
});

describe('consent', () => {
  test.each([
    ['billed', [rent], 'Rent is due today.'],
    ['unbilled', [paidRent], 'Mar 1 rent is due today.'],
  ])('after the run time on the due day, it names the %s rent', (name, charges, message) => {
    const state = createState(charges, { today: '2027-03-01', nextRunDate: '2027-04-01' });
    expect(normalizeSpaces(listConsentNotices(state, 1))).toMatchObject([
      { title: 'Autopay won’t pay this until Thu, Apr 1', message },
    ]);
  });

  test.each([
    [5, 'Rent due Mon, Mar 1 would be paid Fri, Mar 5, 4 days late.'],
    [28, 'Rent due Mon, Mar 1 would be paid Sun, Mar 28, 27 days late.'],
    [1, null],
    [null, null],
  ])('day %s gives the warning %j', (dayOfMonth, expected) => {
    const notice = describeLateDay({ dayOfMonth, dueDay: 1, today: '2027-02-20' });
    expect(normalizeSpaces(notice?.message ?? null)).toBe(expected);
  });
});
