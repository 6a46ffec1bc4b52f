import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { addCalendarDays, toCalendarDate } from '../../functions/domain/calendarDate';
import { expectNoText, expectText, findControl, pressControl, queryControl } from '../support/app/controls';
import { openHome, openHomeWithCharges, PAY_TAB } from '../support/app/flows';
import { createTestServices, restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';

const RENT = { label: 'March rent' };
const WATER = { kind: 'other', label: 'Water', amountCents: 4850 };
const CREDIT = { kind: 'other', label: 'Repair credit', amountCents: -30_000 };

const getDateIn = (dayCount) => addCalendarDays(toCalendarDate(Date.now()), dayCount);

const restartOnDate = (date) =>
  restartApp(() => ({ ...createTestServices(), getCurrentTime: () => Date.parse(`${date}T18:00Z`) }));

describe('with overdue, partly paid, due and upcoming charges', () => {
  let tenant;

  beforeEach(async () => {
    tenant = await openHomeWithCharges([
      { ...WATER, dueDate: '2030-12-20' },
      { label: 'January rent', dueDate: '2031-01-01', paidCents: 50_000, status: 'partially_paid' },
      { kind: 'other', label: 'Parking', amountCents: 7500, dueDate: '2031-01-15' },
      { label: 'February rent', dueDate: '2031-02-01' },
    ]);
    await restartOnDate('2031-01-11');
  });

  test('Home and Pay show the same balance, without the upcoming rent', async () => {
    await expectText('$823.50', '$748.50 overdue', 'Water · 22 days overdue', 'Pay $823.50');
    await pressControl(PAY_TAB);
    await expectText('Upcoming', '$823.50', 'Pay $823.50');
    expect(await findControl('February rent')).not.toBeChecked();
  });

  test('paying the rent leaves the rest marked overdue and the next rent outside the balance', async () => {
    await manager.updateRecord(`charges/${tenant.chargeIds[1]}`, { paidCents: 120_000, status: 'paid' });
    await expectText('Pay $123.50', '$48.50 overdue', 'Next rent · Sat, Feb 1', /not in your balance$/);
  });
});

describe('credit', () => {
  test('lowers the amount on Home, Pay and Review', async () => {
    await openHomeWithCharges([RENT, CREDIT], { methods: [TEST_BANK_ACCOUNT] });
    await expectText('−$300.00', 'Pay $900.00');
    await pressControl(PAY_TAB);
    await expectText('Applied to this payment');
    await pressControl('Pay $900.00');
    await pressControl('Checking ••6789');
    await expectText('Repair credit', '−$300.00', 'Confirm $900.00');
  });

  test('is used once, and the surcharge is on what the card pays', async () => {
    const tenant = await openHomeWithCharges([RENT, CREDIT], { methods: [TEST_CREDIT_CARD] });
    await pressControl('Pay $900.00');
    await pressControl('Confirm $926.40');
    await expectText('Payment received', 'Repair credit', 'Reference');
    await pressControl('Done');
    await manager.addCharge(tenant, WATER);
    await expectText('Pay $48.50');
  });

  test('is subtracted in the warning on Delete account', async () => {
    await openHomeWithCharges([RENT, CREDIT]);
    await pressControl('Account');
    await pressControl('Delete account');
    await expectText(/^You have \$900\.00 unpaid/);
  });

  test('keeps a charge that it covers from being overdue', async () => {
    await openHomeWithCharges([{ ...WATER, dueDate: getDateIn(-5) }, CREDIT]);
    await pressControl(PAY_TAB);
    await expectText('Covered by your credit', '$251.50 of credit goes to your next charges');
    await expectNoText(/overdue/i);
  });
});

test('checks that the landlord records are in history while online payments are off', async () => {
  const { tenancyId, chargeIds } = await openHomeWithCharges([RENT], {
    paymentSettings: { onlineEnabled: false },
  });
  await pressControl(PAY_TAB);
  for (const count of [1, 2, 3]) {
    await manager.updateRecord(`charges/${chargeIds[0]}`, {
      paidCents: count * 30_000,
      status: 'partially_paid',
    });
    await waitForRecords('payments', { tenancyId }, count);
  }
  await pressControl(/^March rent, .*recorded by your landlord, \$300\.00$/);
  await expectText('Date on record', /^Your landlord recorded this payment/);
  await expectNoText(/receipt|surcharge/i);
});

describe('the next rent', () => {
  test('can be paid early once it is billed', async () => {
    await openHomeWithCharges([{ ...RENT, dueDate: getDateIn(20) }], { methods: [TEST_BANK_ACCOUNT] });
    await expectText('Nothing is due yet');
    await pressControl('Pay $1,200.00 early');
    await expectText('March rent', 'Confirm $1,200.00');
  });

  test.each([
    ['a changed due day', '2031-02-01', 5, 'Next rent · Wed, Mar 5'],
    ['an early bill', '2031-01-29', 1, 'Next rent · Sat, Mar 1'],
  ])('skips the paid month after %s', async (name, dueDate, dueDay, expected) => {
    const { tenancyId } = await openHomeWithCharges([{ dueDate, status: 'paid', paidCents: 120_000 }]);
    await manager.updateRecord(`tenancies/${tenancyId}`, { dueDay });
    await restartOnDate('2031-01-30');
    await expectText(expected, 'Estimate');
  });
});

test('autopay counts rent without a kind once', async () => {
  const tenant = await manager.createTenant();
  const methodId = await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await manager.enableAutopay(tenant, { methodId, maxAmountCents: 140_000 });
  const [{ nextRunDate }] = await manager.listRecords('autopays', { tenancyId: tenant.tenancyId });
  await manager.addCharge(tenant, { kind: null, dueDate: nextRunDate });
  await openHome(tenant);
  await expectText(/^\$1,200\.00 on /);
});

describe('invalid money data', () => {
  test('a partly paid charge with no amount asks for the remainder and cannot be paid', async () => {
    await openHomeWithCharges([{ ...RENT, status: 'partially_paid' }]);
    await expectText(/^March rent .* Ask your landlord for the remainder\.$/);
    await pressControl(PAY_TAB);
    await expectText('Rent statement', /^March rent .* Ask your landlord for the remainder\.$/);
    await expectNoText(/^Nothing (is )?due/);
    expect(queryControl(/^Pay \$/)).toBeNull();
  });

  test('invalid charges are named while a valid one is paid', async () => {
    await openHomeWithCharges(
      [
        WATER,
        { label: 'Gas', dueDate: '12/01/2027' },
        { label: 'Storage', amountCents: '50000' },
        { label: 'Keys', paidCents: -20_000 },
      ],
      { methods: [TEST_BANK_ACCOUNT] },
    );
    await expectText(
      /Gas has no valid due date/,
      /Storage has no valid amount/,
      /Keys has no valid amount paid/,
    );
    await pressControl('Pay $48.50');
    await pressControl('Confirm $48.50');
    await expectText('Payment on its way');
  });

  test.each([
    ['currency', ({ tenancyId }) => `tenancies/${tenancyId}`, { currency: 'dollars' }, /no valid currency/],
    [
      'time zone',
      ({ propertyId }) => `properties/${propertyId}`,
      { timeZone: 'America/New York' },
      /time zone isn’t valid/,
    ],
    ['unit', ({ tenancyId }) => `tenancies/${tenancyId}`, { unitId: 'deleted' }, /isn’t linked to a home/],
    ['property', ({ unitId }) => `units/${unitId}`, { propertyId: null }, /isn’t linked to a property/],
  ])('an invalid %s is named and removes the Pay button', async (name, getPath, fields, expected) => {
    const tenant = await openHomeWithCharges([RENT]);
    await pressControl(PAY_TAB);
    await manager.updateRecord(getPath(tenant), fields);
    await expectText(expected);
    await expectNoText(/^Pay [$\d]|accept online payments/);
  });
});

test('charges with any Firestore id are paid', async () => {
  const { tenancyId } = await openHomeWithCharges([], { methods: [TEST_CREDIT_CARD] });
  for (const id of ['rent:2027-03', '-NxAb3', 'INV 1001']) {
    await manager.updateRecord(`charges/${id}`, {
      tenancyId,
      label: id,
      amountCents: 40_000,
      dueDate: getDateIn(0),
      status: 'open',
    });
  }
  await pressControl('Pay $1,200.00');
  await pressControl('Confirm $1,235.10');
  await expectText('Payment received');
});

test('of 101 charges the oldest 100 are selected, and the limit is named', async () => {
  const oldFees = Array.from({ length: 100 }, () => ({ ...WATER, amountCents: 100, dueDate: getDateIn(-5) }));
  await openHomeWithCharges([...oldFees, WATER]);
  await expectText('$148.50', 'Pay $100.00', '98 more', /^One payment covers up to 100 charges/);
});
