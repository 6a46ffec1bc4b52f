import { screen } from '@testing-library/react-native';
import {
  TEST_BANK_ACCOUNT,
  TEST_CARDS,
  TEST_CREDIT_CARD,
  TEST_DECLINED_CARD,
} from '../../dev/fakes/testCards';
import {
  expectText,
  fillFields,
  findControl,
  findNativeView,
  pressControl,
  queryControl,
} from '../support/app/controls';
import { openHomeWithCharges, PAY_TAB } from '../support/app/flows';
import { manager } from '../support/app/manager';
import { setConnected } from '../support/app/phone';

/** Signs in as a tenant who owes $1,200.00 today. The first of `methods` is the default. */
const openHomeAsPayer = (methods, property) =>
  openHomeWithCharges([{ label: 'March rent' }], { methods, ...property });

test('check 7: with online payments off the Pay tab shows the notice and no Pay button', async () => {
  await openHomeAsPayer([], { paymentSettings: { onlineEnabled: false } });
  await pressControl(PAY_TAB);
  await expectText("Your landlord doesn't accept online payments", 'March rent');
  expect(screen.queryByLabelText(/^Pay \$/, { includeHiddenElements: true })).toBeNull();
});

test('check 8: Review shows a $35.10 surcharge for the card and $0 for the bank', async () => {
  await openHomeAsPayer([TEST_CREDIT_CARD, TEST_BANK_ACCOUNT]);
  await pressControl(PAY_TAB);
  await pressControl('Pay $1,200.00');
  await pressControl('Visa ••4242');
  await expectText('$35.10', 'Confirm $1,235.10');
  await pressControl('Change payment method');
  await pressControl('Checking ••6789');
  await expectText('$0.00', 'Confirm $1,200.00');
});

test('check 9: after two taps from Home, Documents lists a receipt linked to the payment', async () => {
  const { tenancyId } = await openHomeAsPayer([TEST_CREDIT_CARD]);
  await pressControl('Pay $1,200.00');
  await pressControl('Confirm $1,235.10');
  await expectText('Payment received');
  await pressControl('Done');
  await pressControl('Documents');
  await pressControl(/^March rent, Receipt/);
  const [payment] = await manager.listRecords('payments', { tenancyId });
  expect((await findNativeView('WebView')).props.source.html).toContain(payment.providerIntentId);
  expect(await manager.listRecords('documents', { tenancyId })).toMatchObject([{ paymentId: payment.id }]);
});

test('a new debit card goes straight to Review with no surcharge', async () => {
  await openHomeAsPayer([]);
  await pressControl('Pay $1,200.00');
  await pressControl('Add a card');
  await fillFields({ 'Card number': TEST_CARDS.debit, Expiry: '08/31', 'Security code': '123' });
  await pressControl('Save card');
  await expectText('Debit card', 'Confirm $1,200.00');
});

test('only the selected charges are paid', async () => {
  const payer = await openHomeAsPayer([TEST_BANK_ACCOUNT]);
  await manager.addCharge(payer, { kind: 'other', label: 'Water', amountCents: 4850 });
  await pressControl(PAY_TAB);
  await pressControl('March rent');
  await pressControl('Pay $48.50');
  await pressControl('Checking ••6789');
  await pressControl('Confirm $48.50');
  await expectText('Payment on its way');
  await pressControl('Done');
  await expectText('$48.50 is processing');
});

test('a declined card shows the reason and offers another method', async () => {
  await openHomeAsPayer([TEST_DECLINED_CARD, TEST_BANK_ACCOUNT]);
  await pressControl('Pay $1,200.00');
  await pressControl('Confirm $1,235.10');
  await expectText('Your card was declined. Your charges are still open.');
  await pressControl('Try another method');
  await pressControl('Checking ••6789');
  await expectText('Confirm $1,200.00');
});

test('a change while Review is open shows the new total and charges nothing', async () => {
  const { propertyId, tenancyId } = await openHomeAsPayer([TEST_CREDIT_CARD]);
  await pressControl('Pay $1,200.00');
  await findControl('Confirm $1,235.10');
  await manager.updateRecord(`paymentSettings/${propertyId}`, { cardSurchargePercent: 3 });
  await expectText(/^The total changed from \$1,235\.10/, 'Confirm $1,236.30');
  expect(await manager.listRecords('payments', { tenancyId })).toEqual([]);
});

test('offline, paying is disabled and says why', async () => {
  await openHomeAsPayer([TEST_CREDIT_CARD]);
  setConnected(false);
  await expectText('You need a connection to pay.');
  expect(queryControl('Pay $1,200.00')).toBeDisabled();
});
