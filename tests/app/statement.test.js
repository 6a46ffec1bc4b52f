import { addCalendarDays, formatMonthDay, toCalendarDate } from '../../functions/domain/calendarDate';
import { expectNoText, expectText, findControl, pressControl, waitUntil } from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

const getRelativeDate = (dayCount) => addCalendarDays(toCalendarDate(new Date()), dayCount);

async function openStatement() {
  await pressControl('Documents');
  await pressControl('Rent statement');
}

/** Signs in as a new tenant who has `charges`. Resolves to the tenant with their `chargeIds`. */
async function openHomeWithCharges(charges, tenantFields) {
  const tenant = await manager.createTenant(tenantFields);
  const chargeIds = [];
  for (const charge of charges) chargeIds.push(await manager.addCharge(tenant, charge));
  return { ...(await openHome(tenant)), chargeIds };
}

async function shareStatement() {
  await pressControl('Share as PDF');
  return waitUntil('a shared file', () => phone.sharedFiles[0]);
}

test('the statement closes at the balance due on Home', async () => {
  await openHomeWithCharges([
    { kind: 'utility', amountCents: 4850, dueDate: getRelativeDate(-22) },
    { dueDate: getRelativeDate(-10), status: 'partially_paid', paidCents: 50_000 },
    { kind: 'fee', amountCents: 7500, dueDate: getRelativeDate(4) },
    { dueDate: getRelativeDate(21) },
  ]);
  await findControl('Pay $823.50');
  await openStatement();
  expect(await findControl('Closing balance: $823.50')).toBeOnTheScreen();
});

test('a credit that the landlord adds lowers the open statement', async () => {
  const tenant = await openHomeWithCharges([{}]);
  await openStatement();
  await findControl('Closing balance: $1,200.00');
  await manager.addCharge(tenant, { kind: 'credit', label: 'Repair credit', amountCents: -30_000 });
  expect(await findControl('Closing balance: $900.00')).toBeOnTheScreen();
});

test('three checks are three dated entries, and the last decides whether the rent was on time', async () => {
  const { chargeIds, tenancyId } = await openHomeWithCharges([{ dueDate: getRelativeDate(-20) }]);
  await openStatement();
  const paidDates = [-25, -22, -20].map(getRelativeDate);
  for (const [index, paidDate] of paidDates.entries()) {
    await manager.recordPayment(chargeIds[0], { amountCents: 40_000, paidDate, paidMethod: 'Check' });
    await waitForRecords('payments', { tenancyId }, index + 1);
  }
  await expectText(...paidDates.map((date) => `${formatMonthDay(date)} · Recorded by landlord`));
  expect(await findControl('Rent on time: 1 of 1')).toBeOnTheScreen();
});

test('an overpayment is a negative balance', async () => {
  await openHomeWithCharges([{ status: 'paid', paidCents: 130_000 }]);
  await openStatement();
  expect(await findControl('Closing balance: −$100.00')).toBeOnTheScreen();
});

test('raising a paid charge adds to what was charged and not to what was paid', async () => {
  const { chargeIds } = await openHomeWithCharges([{ status: 'paid', paidCents: 120_000 }]);
  await openStatement();
  await findControl('Paid: $1,200.00');
  await manager.updateRecord(`charges/${chargeIds[0]}`, { amountCents: 125_000 });
  await findControl('Charged: $1,250.00');
  expect(await findControl('Paid: $1,200.00')).toBeOnTheScreen();
});

test('rent that is paid early is listed with its charge', async () => {
  const { chargeIds } = await openHomeWithCharges([{ label: 'Next rent', dueDate: getRelativeDate(20) }]);
  await manager.recordPayment(chargeIds[0], { paidMethod: 'Check' });
  await openStatement();
  await findControl(/^Paid by check, .*balance \$0\.00$/);
  expect(await findControl('Charged: $1,200.00')).toBeOnTheScreen();
});

test('imported rent is left out of the on-time count, and the statement says so', async () => {
  await openHomeWithCharges([{ dueDate: getRelativeDate(-60), status: 'paid' }]);
  await openStatement();
  await expectText(/^1 month left out of this count/, 'None counted');
});

test('a row opens its charge', async () => {
  await openHomeWithCharges([{ label: 'March rent' }]);
  await openStatement();
  await pressControl(/^March rent, .*balance/);
  await expectText('Left to pay');
});

test('the PDF of the whole tenancy has charges that no screen has loaded, and the landlord’s contact', async () => {
  const oldCharge = { label: 'First rent', dueDate: '2019-01-01', status: 'paid' };
  await openHomeWithCharges([oldCharge, {}], { property: { contact: { email: 'office@birch.example' } } });
  await openStatement();
  await pressControl('Whole tenancy');
  await findControl('Charged: $2,400.00');
  expect(await shareStatement()).toMatchObject({
    name: 'Rent statement - whole tenancy.pdf',
    text: expect.stringMatching(/office@birch\.example.*\$2,400\.00.*First rent/s),
  });
});

test('a statement that cannot be read says so, and Retry loads it', async () => {
  await openHome();
  phone.blockedRequests = /runQuery/;
  await openStatement();
  await expectText('This didn’t load');
  phone.blockedRequests = null;
  await pressControl('Retry');
  await expectText('Nothing in this period');
});

test('a statement that is opened offline loads when the connection returns', async () => {
  await openHomeWithCharges([{}]);
  setConnected(false);
  await openStatement();
  await expectText(/^Your statement needs your full history/);
  setConnected(true);
  await findControl('Closing balance: $1,200.00');
  await expectNoText(/^Your statement needs your full history/);
});
