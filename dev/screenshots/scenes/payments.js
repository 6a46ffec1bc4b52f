import { TEST_BANK_ACCOUNT, TEST_CARDS } from '../../fakes/testCards.js';

export async function capturePaying({ app, capture, maya }) {
  await app.signIn(maya);
  await app.openTab('Pay');
  await app.press(/Returned/);
  await capture('payment-detail-returned');
  await app.press('Back');
  await app.press(/^Parking, Processing/);
  await capture('payment-detail-processing');
  await app.press('Back');
  await capture('pay-history', { scrollToText: 'History' });
  await app.press('Water');
  await app.press('Pay $1,200.00');
  await capture('payment-methods');
  await app.press('Options for Checking ••6789');
  await capture('payment-method-options');
  await app.press('Remove');
  await capture('payment-method-remove');
  await app.press('Keep it');
  await app.press('Visa ••4242');
  await capture('review-card');
  await app.press('Confirm $1,235.10');
  await app.waitForText('Payment received');
  await capture('result-paid');
  await app.press('Done');
  await app.press('Water');
  await app.press('Pay $48.50');
  await app.press('Checking ••6789');
  await capture('review-bank');
  await app.press('Confirm $48.50');
  await app.waitForText('Payment on its way');
  await capture('result-processing');
}

export async function capturePaymentProblems({ app, capture, manager }) {
  const tenant = await manager.createTenant();
  const chargeId = await manager.addCharge(tenant);
  await app.signIn(tenant);
  await app.press('Pay $1,200.00');
  await capture('payment-methods-empty');
  await app.press('Add a card');
  await app.fill({ 'Card number': TEST_CARDS.declined, Expiry: '08/29', 'Security code': '123' });
  await capture('gateway-card-sheet');
  await app.press('Save card');
  await app.waitForText('Confirm $1,235.10');
  await manager.updateRecord(`charges/${chargeId}`, { amountCents: 125_000 });
  await app.waitForText(/^The total changed/);
  await capture('review-total-changed');
  await app.press(/^Confirm/);
  await app.waitForText('Payment didn’t go through');
  await capture('result-failed');
  await app.press('Try another method');
  await app.press('Visa ••0002');
  await app.page.route('**/tenant-*Payment*', (route) => route.abort());
  await app.press(/^Confirm/);
  await app.waitForText('Checking your payment');
  await capture('result-unknown');
  await app.page.unrouteAll();
  await app.press('Check again');
  await app.waitForText('Nothing was charged');
  await capture('result-not-started');
}

export async function captureAutopay({ app, capture, manager }) {
  const tenant = await manager.createTenant();
  await app.signIn(tenant);
  await app.openTab('Pay');
  await app.press('Autopay');
  await capture('autopay-no-method');
  await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await app.waitForText('Day of the month');
  await capture('autopay-off');
  await app.press('Day of the month');
  await capture('autopay-day-sheet');
  await app.press('5');
  await app.press('Never take more than');
  await app.fill({ Limit: '1,400' });
  await capture('autopay-limit-sheet');
  await app.press('Use this limit');
  await app.press('Review and turn on');
  await app.waitForText('First payment');
  await capture('autopay-consent');
  await app.press('Agree and turn on');
  await app.press('Autopay saved');
  await capture('autopay-on');
  await app.press('Skip the next payment');
  await app.press('Skip this payment');
  await app.waitForText('Undo skip');
  await capture('autopay-skipped', { scrollToText: 'Undo skip' });
  await manager.updateRecord(`paymentSettings/${tenant.propertyId}`, { onlineEnabled: false });
  await app.waitForText('Autopay is paused');
  await capture('autopay-paused');
}
