import {
  TEST_BANK_ACCOUNT,
  TEST_CARDS,
  TEST_CREDIT_CARD,
  TEST_DECLINED_CARD,
} from '../../dev/fakes/testCards';
import { expectText, fillFields, pressControl, queryControl } from '../support/app/controls';
import { openHome, openHomeWithCharges, PAY_TAB } from '../support/app/flows';
import { manager } from '../support/app/manager';

const openHomeAsPayer = (methods) => openHomeWithCharges([{ label: 'March rent' }], { methods });

async function openPaymentMethods() {
  await pressControl(PAY_TAB);
  await pressControl('Payment methods');
}

async function addCard(number) {
  await pressControl('Add a card');
  await fillFields({ 'Card number': number, Expiry: '08/61', 'Security code': '123' });
  await pressControl('Save card');
}

test('removing a method names each home whose autopay uses it', async () => {
  const birch = await manager.createTenant({ unit: { label: 'Apt 7A', addressLine: '9 Birch Road' } });
  const { uid, email, password } = birch;
  const alder = await manager.createTenant({ user: { uid, email, password } });
  const methodId = await manager.addPaymentMethod(birch, TEST_BANK_ACCOUNT);
  for (const home of [birch, alder]) await manager.enableAutopay(home, { methodId });
  await openHome(alder);
  await openPaymentMethods();
  await pressControl('Options for Checking ••6789');
  await pressControl('Remove');
  await expectText(/^Autopay for Apt 7A, 9 Birch Road uses/, /^Autopay for Apt 4B, 218 Alder Street uses/);
});

test('a new card shows the expiry that was entered', async () => {
  await openHomeAsPayer([]);
  await openPaymentMethods();
  await addCard(TEST_CARDS.credit);
  await expectText('Expires 08/61');
});

test('Review marks an expired card', async () => {
  await openHomeAsPayer([{ ...TEST_CREDIT_CARD, expiryMonth: '2020-01' }]);
  await pressControl('Pay $1,200.00');
  await expectText('Expired 01/20');
});

test('a second method added in one checkout opens Review too', async () => {
  await openHomeAsPayer([]);
  await pressControl('Pay $1,200.00');
  await addCard(TEST_CARDS.credit);
  await expectText('Confirm $1,235.10');
  await pressControl('Change payment method');
  await addCard(TEST_CARDS.debit);
  await expectText('Debit card', 'Confirm $1,200.00');
});

test('with ten methods, adding another is disabled and says why', async () => {
  await openHomeAsPayer(Array(10).fill(TEST_BANK_ACCOUNT));
  await openPaymentMethods();
  await expectText('You can save up to 10 payment methods. Remove one first.');
  expect(queryControl('Add a card')).toBeDisabled();
  expect(queryControl('Add a bank account')).toBeDisabled();
});

test('a default card that was declined says so on the next Review', async () => {
  await openHomeAsPayer([TEST_DECLINED_CARD]);
  await pressControl('Pay $1,200.00');
  await pressControl('Confirm $1,235.10');
  await pressControl('Done');
  await pressControl('Pay $1,200.00');
  await expectText('Confirm $1,235.10', 'Last time: Your card was declined.');
});
