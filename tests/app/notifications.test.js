import { NOTIFICATION_KINDS } from '../../functions/domain/notificationKinds';
import { expectNoText, expectText, findControl, pressControl, queryControl } from '../support/app/controls';
import { openHome, openThread, submitSignIn, waitForHome } from '../support/app/flows';
import { createTestServices, launchApp, restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { createNotificationResponse, phone, tapNotification } from '../support/app/phone';

test('check 5: scheduling a request sends a push, and the thread shows the message and the status', async () => {
  const { uid, requestId } = await openThread();
  await pressControl(/Turn on notifications$/);
  await pressControl('Back');
  await waitForRecords('deviceTokens', { tenantId: uid });
  await manager.advanceRequest(requestId, 'scheduled', Date.UTC(2031, 0, 28, 16));
  await pressControl(/^Kitchen sink is leaking\. Scheduled for Tue, Jan 28 at 10:00 AM/);
  await expectText(/· Scheduled for Tue, Jan 28 at 10:00 AM$/, /^Visit Tue, Jan 28/);
});

test('every notification kind has an Android channel before permission is asked', async () => {
  await openHome();
  expect(phone.channels).toEqual([...Object.keys(NOTIFICATION_KINDS), 'outbox']);
});

test('the device registers, with no error report, when creating a channel rejects', async () => {
  phone.channelError = new Error('setNotificationChannelAsync has been rejected');
  const { uid } = await openHome();
  phone.notificationPermission = { granted: true };
  const reportError = jest.fn();
  await restartApp(() => ({ ...createTestServices(), crashReporter: { setUser() {}, reportError } }));
  await waitForRecords('deviceTokens', { tenantId: uid });
  expect(reportError).not.toHaveBeenCalled();
});

test('a tapped notification opens its screen from a cold start', async () => {
  const { uid, tenancyId, requestId } = await openThread();
  phone.launchNotification = createNotificationResponse({
    tenantId: uid,
    tenancyId,
    path: `requests/${requestId}`,
  });
  await restartApp();
  expect(await findControl('Cancel request')).toBeOnTheScreen();
});

test('a tap that launches a signed-out app opens its screen after sign-in', async () => {
  const tenant = await manager.createTenant();
  const path = `requests/${await manager.addRequest(tenant)}`;
  const data = { tenantId: tenant.uid, tenancyId: tenant.tenancyId, path };
  phone.launchNotification = createNotificationResponse(data);
  launchApp();
  await submitSignIn(tenant);
  expect(await findControl('Cancel request')).toBeOnTheScreen();
});

test('a tap that launches the app switches to the notification’s home', async () => {
  const { uid, email, password } = await openHome();
  const otherHome = await manager.createTenant({ user: { uid, email, password }, unit: { label: 'Apt 7A' } });
  const path = `requests/${await manager.addRequest(otherHome)}`;
  phone.launchNotification = createNotificationResponse({
    tenantId: uid,
    tenancyId: otherHome.tenancyId,
    path,
  });
  await restartApp();
  await findControl('Cancel request');
  await pressControl('Back');
  expect(await findControl(/^Switch home, Apt 7A/)).toBeOnTheScreen();
});

test('a tap that the system delivers again on the next launch opens nothing', async () => {
  const { uid, tenancyId, requestId } = await openThread();
  const response = createNotificationResponse({ tenantId: uid, tenancyId, path: `requests/${requestId}` });
  phone.launchNotification = response;
  await restartApp();
  await findControl('Cancel request');
  phone.launchNotification = response;
  await restartApp();
  await waitForHome();
  expect(queryControl('Cancel request')).toBeNull();
});

test('a notification for another tenant opens nothing', async () => {
  const { uid } = await openHome();
  tapNotification({ tenantId: 'someone-else', path: 'insurance' });
  await pressControl('Account');
  tapNotification({ tenantId: uid, path: 'autopay' });
  await pressControl('Back');
  await expectText('Profile, security and alerts');
});

describe('with permission denied', () => {
  beforeEach(() => {
    phone.notificationPermission = { granted: false, canAskAgain: false };
  });

  test('a manager’s message badges the tab until it is opened from the inbox', async () => {
    const { requestId } = await openThread();
    await pressControl('Back');
    await pressControl('Home');
    await manager.sendMessage(requestId, 'We come on Tuesday.');
    await findControl('Requests, 1 unread');
    await pressControl('Inbox, 1 unread');
    await pressControl(/Manager: We come on Tuesday.*New$/);
    await pressControl('Back');
    await pressControl('Back');
    expect(await findControl(/^Requests$/)).toBeOnTheScreen();
  });

  test('Account links to settings, and rechecks on return', async () => {
    await openHome();
    await pressControl('Account');
    await pressControl(/^Notifications are off.*Open Settings$/);
    expect(phone.openedUrls).toEqual(['settings']);
    phone.notificationPermission = { granted: true };
    phone.emit('app-state', 'active');
    await expectNoText('Notifications are off');
  });
});

test('signing out unregisters the device', async () => {
  phone.notificationPermission = { granted: true };
  const { uid } = await openHome();
  await waitForRecords('deviceTokens', { tenantId: uid });
  await pressControl('Account');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await waitForRecords('deviceTokens', { tenantId: uid }, 0);
});
