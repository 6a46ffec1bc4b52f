import { addCalendarDays, toCalendarDate } from '../../../functions/domain/calendarDate.js';

export async function captureLease({ app, captureState, maya }) {
  await app.signIn(maya);
  await app.pressControl('Your lease');
  await app.waitForText('PDF · saved on this phone');
  await captureState('lease');
  await app.pressControl('Back');
  await app.openTab('Documents');
  await captureState('documents-pinned');
  await app.pressControl(/Receipt · .*\$1,235\.10/);
  await app.waitForText('View payment');
  await captureState('viewer-payment-link');
}

export async function captureLeaseStates({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const updateTenancy = (fields) => manager.updateRecord(`tenancies/${tenant.tenancyId}`, fields);
  await app.signIn(tenant);
  await app.pressControl('Your lease');
  await captureState('lease-minimal');
  const endDate = addCalendarDays(toCalendarDate(manager.getCurrentTime()), 20);
  await updateTenancy({ endDate, noticeDays: 60, depositCents: 180_000 });
  await app.waitForText(/^The last day was/);
  await captureState('lease-notice-passed');
  await updateTenancy({ status: 'ended' });
  await app.waitForText(/^Lease end:/);
  await captureState('lease-ended');
}
