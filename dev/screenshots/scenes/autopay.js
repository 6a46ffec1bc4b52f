import {
  addCalendarDays,
  getNextMonthlyDate,
  toCalendarDate,
} from '../../../functions/domain/calendarDate.js';
import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD } from '../../fakes/testCards.js';

const getDateIn = (dayCount) => addCalendarDays(toCalendarDate(Date.now()), dayCount);
const LATE_FEE = { kind: 'fee', label: 'Late fee', amountCents: 5000, dueDate: getDateIn(-3) };

export async function captureAutopaySetup({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await app.signIn(tenant);
  await app.openTab('Pay');
  await app.pressControl('Autopay');
  await captureState('autopay-no-method');
  await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await app.waitForText('Day of the month');
  await captureState('autopay-off');
  await app.pressControl('Day of the month');
  await captureState('autopay-day-sheet');
  await app.pressControl('5');
  await app.pressControl('Never take more than');
  await app.fillFields({ Limit: '99999999999' });
  await app.pressControl('Use this limit');
  await captureState('autopay-limit-sheet');
  await app.fillFields({ Limit: '1,400' });
  await app.pressControl('Use this limit');
  await app.pressControl('Autopay is off');
  await app.waitForText(/^First payment/);
  await captureState('autopay-consent');
  await app.pressControl('Agree and turn on');
  await app.pressControl('Autopay saved');
  await captureState('autopay-on');
  await app.pressControl('Skip the next payment');
  await app.pressControl('Skip this payment');
  await app.waitForText('Undo skip');
  await captureState('autopay-skipped');
  await manager.updateRecord(`paymentSettings/${tenant.propertyId}`, { onlineEnabled: false });
  await app.waitForText('Autopay is paused');
  await captureState('autopay-paused');
  await app.pressControl('Back');
  await captureState('autopay-paused-pay');
}

export async function captureAutopayNotices({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const autopayPath = `autopays/${tenant.tenancyId}`;
  const methodId = await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  await manager.addCharge(tenant, { dueDate: getNextMonthlyDate(getDateIn(1), 1) });
  const feeId = await manager.addCharge(tenant, LATE_FEE);
  await manager.enableAutopay(tenant, { methodId });
  await app.signIn(tenant);
  await app.waitForText('Pay now');
  await captureState('autopay-home-late', { scrollToText: 'Pay now' });

  await manager.updateRecord(autopayPath, { maxAmountCents: 100_000 });
  await app.waitForText('Raise limit');
  await captureState('autopay-home-over-limit', { scrollToText: 'Raise limit' });

  const lastRun = {
    runDate: LATE_FEE.dueDate,
    outcome: 'failed',
    totalCents: 5175,
    chargeIds: [feeId],
    paymentId: null,
  };
  await manager.updateRecord(autopayPath, { maxAmountCents: null, lastRun });
  await app.waitForText('Autopay didn’t go through');
  await captureState('autopay-home-failed', { scrollToText: 'Pay now' });

  await manager.updateRecord(autopayPath, { lastRun: null });
  await app.pressControl('Autopay');
  await app.waitForText('Surcharge');
  await captureState('autopay-plan');
  await app.pressControl('Back');

  await app.openTab('Pay');
  await app.pressControl('Details of Late fee');
  await app.pressControl('Leave out of autopay');
  await app.waitForText(/without this charge/);
  await captureState('autopay-charge-excluded', { scrollToText: 'It stays due until you pay it' });
  await app.pressControl('Back');

  await manager.updateRecord(`paymentMethods/${methodId}`, { expiryMonth: getDateIn(-31).slice(0, 7) });
  await app.pressControl('Autopay');
  await app.waitForText('Change method');
  await captureState('autopay-card-expired');
}
