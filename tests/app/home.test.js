import { screen, waitFor } from '@testing-library/react-native';
import { expectText, findControl, pressControl } from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { createTestServices, launchApp, quitApp, restartApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

test('a tenant with nothing yet sees the empty states', async () => {
  await openHome(await manager.createTenant({ property: { contact: null } }));
  await expectText('No open requests', 'Contact details not provided yet', 'None on file');
});

test('Call and Email open the phone’s own apps', async () => {
  await openHome();
  await pressControl('Call (312) 555-0142');
  await pressControl('Email');
  expect(phone.openedUrls).toEqual(['tel:3125550142', 'mailto:office@alder.example']);
});

test('emergency help calls the landlord’s emergency line or emergency services', async () => {
  await openHome();
  await pressControl(/Get help now/);
  await pressControl('Call (312) 555-0199');
  await pressControl('Call 911');
  expect(phone.openedUrls).toEqual(['tel:3125550199', 'tel:911']);
});

test('contact text without a number or an address is shown with no button', async () => {
  const contact = { name: 'Al', phone: 'Call the super', email: 'Use the portal' };
  await openHome(await manager.createTenant({ property: { contact } }));
  await expectText(/Call the super/);
  expect(screen.queryByRole('button', { name: /^(Call|Email)/ })).toBeNull();
});

test('a device with no dialler shows the number', async () => {
  await openHome();
  phone.nativeErrors.openURL = new Error('Unable to open URL');
  await pressControl('Call (312) 555-0142');
  await expectText('This device can’t place the call. The number is (312) 555-0142.');
});

describe('a returning tenant with $1,200 due', () => {
  beforeEach(async () => {
    const tenant = await manager.createTenant();
    await manager.addCharge(tenant);
    await openHome(tenant);
    await quitApp();
  });

  test('a cold start offline shows the cached amount marked Offline', async () => {
    setConnected(false);
    launchApp();
    await expectText('Pay $1,200.00', /^Offline/);
  });

  test('Home fills while every request, Firebase Auth’s included, is unanswered', async () => {
    phone.stalledRequests = /./;
    launchApp();
    await expectText('Pay $1,200.00', 'Alder Property Group');
  });

  test('a tab that was never opened works offline', async () => {
    setConnected(false);
    launchApp();
    await pressControl(/^Pay(,|$)/);
    await expectText('Balance due', 'You need a connection to pay.');
  });
});

test('malformed manager documents leave every tab usable', async () => {
  const tenant = await manager.createTenant();
  await manager.updateRecord(`landlordContacts/${tenant.propertyId}`, {
    name: { first: 'Al' },
    phone: 5550100,
  });
  await manager.updateRecord(`tenancies/${tenant.tenancyId}`, {
    dueDay: 31,
    currency: 'dollars',
    startDate: 'soon',
  });
  await manager.addCharge(tenant, { label: null, amountCents: '12', dueDate: 7 });
  await manager.addRequest(tenant, {
    status: 'waiting_for_parts',
    category: 'roof',
    photos: 'none',
    scheduledFor: 'Tuesday',
  });
  await manager.updateRecord(`documents/${tenant.uid}`, { tenancyId: tenant.tenancyId, createdAt: 'today' });
  await openHome(tenant);
  await pressControl('Pay');
  await pressControl('Documents');
  await pressControl('Document');
  await pressControl('Back');
  await pressControl('Requests');
  await pressControl('Kitchen sink is leaking');
  await expectText(/^Your manager updated this request/);
});

test('a render error shows the recovery screen and is reported', async () => {
  await openHome();
  const reportError = jest.fn();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  // An object with no prototype cannot be converted to text.
  await restartApp(() => ({
    ...createTestServices(),
    appVersion: Object.create(null),
    crashReporter: { setUser() {}, reportError },
  }));
  await pressControl('Account');
  await findControl('Reopen Porchlight');
  await waitFor(() => expect(reportError).toHaveBeenCalledTimes(1));
  consoleError.mockRestore();
});
