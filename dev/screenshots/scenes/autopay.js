import { TEST_BANK_ACCOUNT } from '../../fakes/testCards.js';

export async function captureAutopay({ app, captureState, manager }) {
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
  await app.fillFields({ Limit: '1,400' });
  await captureState('autopay-limit-sheet');
  await app.pressControl('Use this limit');
  await app.pressControl('Review and turn on');
  await app.waitForText('First payment');
  await captureState('autopay-consent');
  await app.pressControl('Agree and turn on');
  await app.pressControl('Autopay saved');
  await captureState('autopay-on');
  await app.pressControl('Skip the next payment');
  await app.pressControl('Skip this payment');
  await app.waitForText('Undo skip');
  await captureState('autopay-skipped', { scrollToText: 'Undo skip' });
  await manager.updateRecord(`paymentSettings/${tenant.propertyId}`, { onlineEnabled: false });
  await app.waitForText('Autopay is paused');
  await captureState('autopay-paused');
}
