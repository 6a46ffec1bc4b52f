import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { expectText, fillFields, pressControl, queryControl } from '../support/app/controls';
import { openHomeWithCharges, PAY_TAB } from '../support/app/flows';
import { manager } from '../support/app/manager';

const CHARGES = [
  { kind: 'other', label: 'Water', amountCents: 4850, dueDate: '2020-01-01' },
  { label: 'March rent' },
];

async function openPayer(methods = [TEST_CREDIT_CARD, TEST_BANK_ACCOUNT]) {
  const tenant = await openHomeWithCharges(CHARGES, { methods });
  await manager.updateRecord(`paymentSettings/${tenant.propertyId}`, { partPaymentsEnabled: true });
  return tenant;
}

async function typePartAmount(text) {
  await pressControl('Pay part of this');
  await fillFields({ 'Amount to pay': text });
}

async function reviewPartPayment(text, methods) {
  const tenant = await openPayer(methods);
  await pressControl('Pay $1,248.50');
  await typePartAmount(text);
  return tenant;
}

test('Review offers no part payment by default', async () => {
  await openHomeWithCharges(CHARGES, { methods: [TEST_BANK_ACCOUNT] });
  await pressControl('Pay $1,248.50');
  await expectText('Confirm $1,248.50');
  expect(queryControl('Pay part of this')).toBeNull();
});

test('a part goes to the oldest charge first, and Home shows the remainder that Review named', async () => {
  const { tenancyId } = await reviewPartPayment('500');
  await expectText('$48.50', '$451.50', 'Left after this payment', '$748.50');
  await pressControl('Confirm $514.80');
  await expectText('Payment received');
  await pressControl('Done');
  await expectText('Pay $748.50');
  expect(await manager.listRecords('payments', { tenancyId })).toMatchObject([
    { totalCents: 51_480, items: [{ amountCents: 4850 }, { amountCents: 45_150 }] },
  ]);
});

test('the typed amount survives a change of method', async () => {
  await openPayer();
  await pressControl(PAY_TAB);
  await pressControl('Pay $1,248.50');
  await pressControl('Visa ••4242');
  await typePartAmount('500');
  await pressControl('Change payment method');
  await pressControl(/^Checking ••6789, \$500\.00/);
  await expectText('Confirm $500.00');
});

test('the typed amount survives a declined card', async () => {
  await reviewPartPayment('500', [TEST_DECLINED_CARD, TEST_BANK_ACCOUNT]);
  await pressControl('Confirm $514.80');
  await pressControl('Try another method');
  await pressControl('Checking ••6789');
  await expectText('Confirm $500.00');
});

test('an amount that is refused names the cause and cannot be confirmed', async () => {
  await reviewPartPayment('2000');
  await expectText('That’s more than the $1,248.50 you owe on these charges.');
  expect(queryControl('Enter an amount')).toBeDisabled();
});

test('a balance that changes during Review is announced', async () => {
  const { chargeIds } = await reviewPartPayment('500');
  await manager.updateRecord(`charges/${chargeIds[1]}`, { amountCents: 125_000 });
  await expectText(/^What you owe changed from \$1,248\.50/, '$798.50', 'Confirm $514.80');
});

test('turning part payments off during Review does not switch to the full amount', async () => {
  const { propertyId } = await reviewPartPayment('500');
  await manager.updateRecord(`paymentSettings/${propertyId}`, { partPaymentsEnabled: false });
  await expectText(/^Your landlord doesn’t accept part payments/);
  expect(queryControl('Enter an amount')).toBeDisabled();
});
