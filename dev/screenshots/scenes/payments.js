import { TEST_BANK_ACCOUNT, TEST_CARDS } from '../../fakes/testCards.js';

export async function capturePaying({ app, captureState, maya }) {
  await app.signIn(maya);
  await app.openTab('Pay');
  await app.press(/Returned/);
  await captureState('payment-detail-returned');
  await app.press('Back');
  await app.press(/^Parking, Processing/);
  await captureState('payment-detail-processing');
  await app.press('Back');
  await captureState('pay-history', { scrollToText: 'History' });
  await app.press('Water');
  await app.press('Pay $1,200.00');
  await captureState('payment-methods');
  await app.press('Options for Checking ••6789');
  await captureState('payment-method-options');
  await app.press('Remove');
  await captureState('payment-method-remove');
  await app.press('Keep it');
  await app.press('Visa ••4242');
  await captureState('review-card');
  await app.press('Confirm $1,235.10');
  await app.waitForText('Payment received');
  await captureState('result-paid');
  await app.press('Done');
  await app.press('Water');
  await app.press('Pay $48.50');
  await app.press('Checking ••6789');
  await captureState('review-bank');
  await app.press('Confirm $48.50');
  await app.waitForText('Payment on its way');
  await captureState('result-processing');
}

export async function capturePaymentProblems({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const chargeId = await manager.addCharge(tenant);
  await app.signIn(tenant);
  await app.press('Pay $1,200.00');
  await captureState('payment-methods-empty');
  await app.press('Add a card');
  await app.fill({ 'Card number': TEST_CARDS.declined, Expiry: '08/29', 'Security code': '123' });
  await captureState('gateway-card-sheet');
  await app.press('Save card');
  await app.waitForText('Confirm $1,235.10');
  await manager.updateRecord(`charges/${chargeId}`, { amountCents: 125_000 });
  await app.waitForText(/^The total changed/);
  await captureState('review-total-changed');
  await app.press(/^Confirm/);
  await app.waitForText('Payment didn’t go through');
  await captureState('result-failed');
  await app.press('Try another method');
  await app.press('Visa ••0002');
  await app.page.route('**/tenant-*Payment*', (route) => route.abort());
  await app.press(/^Confirm/);
  await app.waitForText('Checking your payment');
  await captureState('result-unknown');
  await app.page.unrouteAll();
  await app.press('Check again');
  await app.waitForText('Nothing was charged');
  await captureState('result-not-started');
}

export async function captureAutopay({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await app.signIn(tenant);
  await app.openTab('Pay');
  await app.press('Autopay');
  await captureState('autopay-no-method');
  await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await app.waitForText('Day of the month');
  await captureState('autopay-off');
  await app.press('Day of the month');
  await captureState('autopay-day-sheet');
  await app.press('5');
  await app.press('Never take more than');
  await app.fill({ Limit: '1,400' });
  await captureState('autopay-limit-sheet');
  await app.press('Use this limit');
  await app.press('Review and turn on');
  await app.waitForText('First payment');
  await captureState('autopay-consent');
  await app.press('Agree and turn on');
  await app.press('Autopay saved');
  await captureState('autopay-on');
  await app.press('Skip the next payment');
  await app.press('Skip this payment');
  await app.waitForText('Undo skip');
  await captureState('autopay-skipped', { scrollToText: 'Undo skip' });
  await manager.updateRecord(`paymentSettings/${tenant.propertyId}`, { onlineEnabled: false });
  await app.waitForText('Autopay is paused');
  await captureState('autopay-paused');
}
