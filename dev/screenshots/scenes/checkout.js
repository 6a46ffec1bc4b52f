import { toCalendarDate } from '../../../functions/domain/calendarDate.js';
import { LIMITS } from '../../../functions/domain/schemas.js';
import { describeTestCard, TEST_BANK_ACCOUNT, TEST_CARDS } from '../../fakes/testCards.js';

export async function captureSlowCheckout({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await manager.addCharge(tenant);
  await manager.addPaymentMethod(tenant, describeTestCard(TEST_CARDS.verification, '2031-08'));
  await app.signIn(tenant);
  await app.pressControl('Pay $1,200.00');
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  await app.page.route('**/confirmIntent', (route) => released.then(() => route.continue()));
  await app.pressControl(/^Confirm/);
  await app.waitForText('Leave this screen');
  await captureState('review-slow');
  await app.pressControl('Leave this screen');
  await app.waitForText('Please don’t pay again yet.');
  await captureState('home-payment-unknown', { scrollToText: 'See its status' });
  releaseRequest();
  await app.waitForText('Approve payment');
  await captureState('gateway-verification-sheet');
  await app.pressControl('Don’t approve');
  await app.waitForText('See the result');
  await captureState('home-payment-result', { scrollToText: 'See the result' });
}

export async function captureCheckoutMethods({ app, captureState, manager }) {
  const otherHome = await manager.createTenant({ unit: { label: 'Apt 7A', addressLine: '9 Birch Road' } });
  const { uid, email, password } = otherHome;
  const tenant = await manager.createTenant({ user: { uid, email, password } });
  const currentMonth = toCalendarDate(Date.now()).slice(0, 7);
  await manager.addCharge(tenant);
  await manager.addPaymentMethod(tenant, describeTestCard(TEST_CARDS.declined, '2031-08'));
  await manager.addPaymentMethod(tenant, describeTestCard(TEST_CARDS.debit, currentMonth));
  await manager.addPaymentMethod(tenant, describeTestCard(TEST_CARDS.prepaid, '2024-01'));
  const methodId = await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await manager.enableAutopay(otherHome, { methodId });
  await app.signIn(tenant);
  await app.pressControl('Pay $1,200.00');
  await app.pressControl(/^Confirm/);
  await app.pressControl('Try another method');
  await app.waitForText(/^Last time/);
  await captureState('payment-methods-notes');
  await app.pressControl('Visa ••0002');
  await app.waitForText('Paying with');
  await captureState('review-declined-card', { scrollToText: 'Last time' });
  await app.pressControl('Change payment method');
  await app.pressControl('Options for Checking ••6789');
  await app.pressControl('Remove');
  await app.waitForText(/^Autopay for/);
  await captureState('payment-method-remove-autopay');
  await app.pressControl('Keep it');
  const savedMethods = await manager.listRecords('paymentMethods', { tenantId: uid });
  for (let count = savedMethods.length; count < LIMITS.paymentMethodCount; count += 1) {
    await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  }
  await app.waitForText(/^You can save up to/);
  await captureState('payment-methods-limit', { scrollToText: 'You can save up to' });
}
