import { addCalendarDays, toCalendarDate } from '../../../functions/domain/calendarDate.js';
import { TEST_CARDS, TEST_CREDIT_CARD } from '../../fakes/testCards.js';

const getDateIn = (dayCount) => addCalendarDays(toCalendarDate(Date.now()), dayCount);

export async function capturePaying({ app, captureState, maya }) {
  await app.signIn(maya);
  await app.openTab('Pay');
  await app.pressControl(/Returned/);
  await captureState('payment-detail-returned');
  await app.pressControl('Back');
  await app.pressControl(/^Parking, Processing/);
  await captureState('payment-detail-processing');
  await app.pressControl('Back');
  await captureState('pay-history', { scrollToText: 'History' });
  await app.pressControl('Water');
  await app.pressControl('Pay $1,220.00');
  await captureState('payment-methods');
  await app.pressControl('Options for Checking ••6789');
  await captureState('payment-method-options');
  await app.pressControl('Remove');
  await captureState('payment-method-remove');
  await app.pressControl('Keep it');
  await app.pressControl('Visa ••4242');
  await captureState('review-card');
  await app.pressControl('Confirm $1,255.68');
  await app.waitForText('Payment received');
  await captureState('result-paid');
  await app.pressControl('Done');
  await app.pressControl('Pay $48.50');
  await app.pressControl('Checking ••6789');
  await captureState('review-bank');
  await app.pressControl('Confirm $48.50');
  await app.waitForText('Payment on its way');
  await captureState('result-processing');
}

export async function capturePartPayment({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await manager.updateRecord(`paymentSettings/${tenant.propertyId}`, { partPaymentsEnabled: true });
  await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  const charges = [
    { kind: 'other', label: 'Water', amountCents: 4850, dueDate: getDateIn(-2) },
    { label: 'Rent', dueDate: getDateIn(5) },
    { kind: 'other', label: 'Repair credit', amountCents: -10_000 },
    { kind: 'other', label: 'Parking', amountCents: 7500, dueDate: getDateIn(21) },
  ];
  for (const charge of charges) await manager.addCharge(tenant, charge);
  await app.signIn(tenant);
  await app.waitForText('Pay $1,148.50');
  await captureState('home-credit');
  await app.openTab('Pay');
  await captureState('pay-credit', { scrollToText: 'Repair credit' });
  await app.pressControl('Pay $1,148.50');
  await app.pressControl('Visa ••4242');
  await captureState('review-credit');
  await app.pressControl('Pay part of this');
  await app.fillFields({ 'Amount to pay': '1.100' });
  await captureState('review-part-ambiguous');
  await app.fillFields({ 'Amount to pay': '500' });
  await captureState('review-part', { scrollToText: 'Repair credit' });
  await app.pressControl('Confirm $514.80');
  await app.waitForText('Payment received');
  await captureState('result-part', { scrollToText: 'Total' });
}

export async function captureBalanceStates({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const rentId = await manager.addCharge(tenant, { dueDate: getDateIn(21) });
  await app.signIn(tenant);
  await app.waitForText('Nothing is due yet');
  await captureState('home-rent-upcoming');
  for (const label of ['Water', 'Gas', 'Parking', 'Storage', 'Key replacement']) {
    await manager.addCharge(tenant, { kind: 'other', label, amountCents: 2500, dueDate: getDateIn(-3) });
  }
  await app.waitForText('2 more');
  await captureState('home-many-charges');
  await manager.addCharge(tenant, { kind: 'other', label: 'Late fee', status: 'partially_paid' });
  await app.waitForText(/for the remainder/);
  await captureState('home-invalid-charge');
  await manager.updateRecord(`properties/${tenant.propertyId}`, { timeZone: 'America/New York' });
  await app.openTab('Pay');
  await app.waitForText(/time zone isn’t valid/);
  await captureState('pay-invalid-zone');
  await manager.updateRecord(`properties/${tenant.propertyId}`, { timeZone: 'America/Chicago' });
  await manager.updateRecord(`charges/${rentId}`, {
    paidCents: 50_000,
    status: 'partially_paid',
    paidMethod: 'Check',
  });
  await app.waitForText(/recorded by your landlord/);
  await captureState('pay-history-recorded', { scrollToText: 'History' });
  await app.pressControl(/recorded by your landlord/);
  await captureState('payment-detail-recorded');
}

export async function capturePaymentProblems({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const chargeId = await manager.addCharge(tenant);
  await app.signIn(tenant);
  await app.pressControl('Pay $1,200.00');
  await captureState('payment-methods-empty');
  await app.pressControl('Add a card');
  await app.fillFields({ 'Card number': TEST_CARDS.declined, Expiry: '08/29', 'Security code': '123' });
  await captureState('gateway-card-sheet');
  await app.pressControl('Save card');
  await app.waitForText('Confirm $1,235.10');
  await manager.updateRecord(`charges/${chargeId}`, { amountCents: 125_000 });
  await app.waitForText(/^The total changed/);
  await captureState('review-total-changed');
  await app.pressControl(/^Confirm/);
  await app.waitForText('Payment didn’t go through');
  await captureState('result-failed');
  await app.pressControl('Try another method');
  await app.pressControl('Visa ••0002');
  await app.page.route('**/tenant-*Payment*', (route) => route.abort());
  await app.pressControl(/^Confirm/);
  await app.waitForText('Checking your payment');
  await captureState('result-unknown');
  await app.page.unrouteAll();
  await app.waitForText('Nothing was charged');
  await captureState('result-not-started');
}
