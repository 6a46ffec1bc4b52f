import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { expectText, findControl, pressControl } from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { createTestServices, restartApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

// The phone is in Chicago, where this instant is 23:30 on January 10.
const AFTER_MIDNIGHT = Date.parse('2031-01-11T05:30Z');
const VISIT_TIME = Date.parse('2031-01-28T15:00Z');

let tenant;

beforeEach(async () => {
  tenant = await manager.createTenant({ property: { timeZone: 'America/New_York' } });
});

test('a visit shows the property’s time and its zone', async () => {
  await manager.advanceRequest(await manager.addRequest(tenant), 'scheduled', VISIT_TIME);
  await openHome(tenant);
  await pressControl('Kitchen sink is leaking');
  await expectText('Visit Tue, Jan 28 at 10:00 AM EST');
});

test('the property’s time is known after an offline restart', async () => {
  await manager.advanceRequest(await manager.addRequest(tenant), 'scheduled', VISIT_TIME);
  await openHome(tenant);
  await expectText(/10:00 AM EST$/);
  setConnected(false);
  await restartApp();
  await expectText(/^Offline/, /10:00 AM EST$/);
});

test('a visit names the phone’s zone until the property’s offsets arrive', async () => {
  await manager.advanceRequest(await manager.addRequest(tenant), 'scheduled', VISIT_TIME);
  phone.blockedRequests = /getUtcOffsets/;
  await openHome(tenant);
  await expectText(/9:00 AM GMT-6$/);
  phone.blockedRequests = null;
  await expectText(/10:00 AM EST$/);
});

test('a charge is overdue from midnight at the property', async () => {
  await manager.addCharge(tenant, { dueDate: '2031-01-10' });
  await openHome(tenant);
  await restartApp(() => ({ ...createTestServices(), getCurrentTime: () => AFTER_MIDNIGHT }));
  await pressControl(/^Pay(,|$)/);
  await expectText('Overdue by 1 day');
});

test('a payment starts on the property’s date', async () => {
  await manager.updateRecord(`payments/${tenant.tenancyId}`, {
    tenancyId: tenant.tenancyId,
    items: [{ chargeId: 'rent', label: 'Rent', amountCents: 100 }],
    totalCents: 100,
    currency: 'USD',
    method: TEST_CREDIT_CARD,
    status: 'processing',
    createdAt: AFTER_MIDNIGHT,
  });
  await openHome(tenant);
  await pressControl(/^Pay(,|$)/);
  expect(await findControl(/^Rent, Processing Jan 11/)).toBeOnTheScreen();
});
