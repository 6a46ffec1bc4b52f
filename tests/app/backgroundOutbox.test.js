import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult } from 'expo-background-task';
import { AppState } from 'react-native';
import { defineOutboxTask } from '../../src/stores/outbox/outboxTask';
import { expectText, findControl, pressControl, waitUntil } from '../support/app/controls';
import { openHome, openThread, sendMessage, sendRequest } from '../support/app/flows';
import { createTestServices, launchApp, quitApp, restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import {
  createNotificationResponse,
  holdRequests,
  phone,
  setConnected,
  setNetworkType,
} from '../support/app/phone';

const listRequests = ({ tenancyId }) => manager.listRecords('maintenanceRequests', { tenancyId });
const listOutboxKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(':outbox:'));
const listReminders = () => [
  ...phone.scheduledNotifications.values(),
  ...phone.presentedNotifications.values(),
];
const waitForReminder = () => waitUntil('a reminder', () => listReminders()[0]);
const waitForNoReminder = () => waitUntil('no reminder', () => listReminders().length === 0);
const waitForTaskCount = (count) => waitUntil(`${count} tasks`, () => phone.registeredTasks.size === count);

/** Does what an entry does at module scope. */
function evaluateEntry() {
  const services = createTestServices();
  defineOutboxTask(services);
  return services;
}

function runRegisteredTask() {
  const [taskName] = phone.registeredTasks;
  return phone.taskExecutors.get(taskName)();
}

function presentScheduledNotifications() {
  phone.presentedNotifications = phone.scheduledNotifications;
  phone.scheduledNotifications = new Map();
}

async function queueRequestOffline(options) {
  const tenant = await manager.createTenant();
  await openHome(tenant);
  setConnected(false);
  await sendRequest(options);
  return tenant;
}

async function leaveApp() {
  phone.emit('app-state', 'background');
  return waitForReminder();
}

beforeEach(() => {
  phone.notificationPermission = { granted: true };
  AppState.currentState = 'active';
});

describe('after the app is killed with a request queued', () => {
  let tenant;
  let services;

  beforeEach(async () => {
    tenant = await queueRequestOffline({ photoCount: 1 });
    await leaveApp();
    presentScheduledNotifications();
    await quitApp();
  });

  async function launchHeadless() {
    services = evaluateEntry();
    jest.spyOn(services.database, 'watchQuery');
    return runRegisteredTask();
  }

  test('a headless launch sends it once with no listener, and removes the reminder and the task', async () => {
    setConnected(true);
    expect(await launchHeadless()).toBe(BackgroundTaskResult.Success);
    expect(await listRequests(tenant)).toMatchObject([{ photos: [{ fileUrl: expect.any(String) }] }]);
    expect(services.database.watchQuery).not.toHaveBeenCalled();
    expect([await listOutboxKeys(), listReminders(), [...phone.registeredTasks]]).toEqual([[], [], []]);
  });

  test('an offline run keeps the item, the task and the sign-in, and repeats no reminder', async () => {
    await launchHeadless();
    expect([listReminders().length, phone.scheduledCount, phone.registeredTasks.size]).toEqual([1, 1, 1]);
    await restartApp();
    await expectText('Not sent yet');
  });

  test('a failed upload changes the reminder to a failure', async () => {
    setConnected(true);
    phone.failingRequests = /uploadMedia/;
    await launchHeadless();
    expect(listReminders()).toMatchObject([{ title: 'Your request couldn’t be sent' }]);
  });

  test('the reminder is in the language of the phone', async () => {
    setConnected(true);
    phone.failingRequests = /uploadMedia/;
    phone.languageCodes = ['es'];
    await launchHeadless();
    expect(listReminders()).toMatchObject([{ title: 'No se pudo enviar su solicitud' }]);
  });

  test('without Firebase credentials the item stays and the reminder reports a failure', async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('firebase:authUser')));
    setConnected(true);
    await launchHeadless();
    expect(await listOutboxKeys()).toHaveLength(1);
    expect(listReminders()).toMatchObject([{ title: 'Your request couldn’t be sent' }]);
  });

  test('opening the app during a headless run sends the request once', async () => {
    setConnected(true);
    phone.requestedUrls = [];
    const releaseUploads = holdRequests(/uploadMedia/);
    const taskResult = launchHeadless();
    await waitUntil('an upload', () => phone.requestedUrls.some((url) => /uploadMedia/.test(url)));
    launchApp(services);
    await pressControl(/Kitchen sink is leaking/);
    releaseUploads();
    await taskResult;
    await findControl('Cancel request');
    expect(await listRequests(tenant)).toHaveLength(1);
  });

  test('a React tree mounted in the background opens no listener until the app is opened', async () => {
    setConnected(true);
    AppState.currentState = 'background';
    const taskResult = launchHeadless();
    launchApp(services);
    await taskResult;
    expect(await listRequests(tenant)).toHaveLength(1);
    expect(services.database.watchQuery).not.toHaveBeenCalled();
    phone.emit('app-state', 'active');
    await expectText('Your landlord');
  });

  test('tapping the reminder opens the unsent request and removes the reminder', async () => {
    phone.launchNotification = createNotificationResponse(listReminders()[0].data);
    launchApp();
    expect(await findControl('Message your manager')).toBeOnTheScreen();
    await waitForNoReminder();
  });
});

test('the task sends through a suspended app that missed the connectivity event', async () => {
  const tenant = await openHome();
  await restartApp(evaluateEntry);
  setConnected(false);
  await sendRequest();
  await leaveApp();
  phone.isConnected = true;
  await runRegisteredTask();
  expect(await listRequests(tenant)).toHaveLength(1);
  expect(listReminders()).toEqual([]);
  await findControl('Cancel request');
});

test('the reminder counts the waiting items, contains none of their text, and is cancelled on return', async () => {
  const { uid, tenancyId } = await queueRequestOffline();
  await sendMessage('The key is under the mat');
  expect(await leaveApp()).toEqual({
    title: '2 things you wrote are waiting to send',
    body: 'Saved on this phone. Porchlight will try again, or you can open it once you’re online.',
    data: { tenantId: uid, tenancyId, path: expect.stringMatching(/^requests\/[\w-]+$/) },
  });
  phone.emit('app-state', 'active');
  await waitForNoReminder();
});

test('a message that the server refuses in the background reports a failure and unregisters the task', async () => {
  const { requestId } = await openThread();
  setConnected(false);
  await sendMessage('It is getting worse');
  await leaveApp();
  await manager.deleteRecord(`maintenanceRequests/${requestId}`);
  setConnected(true);
  await waitForTaskCount(0);
  expect(listReminders()).toMatchObject([
    { title: 'Your message couldn’t be sent', data: { path: `requests/${requestId}` } },
  ]);
});

test('signing out removes the reminder and the task', async () => {
  await queueRequestOffline();
  await pressControl('Back');
  await pressControl('Account');
  await pressControl('Sign out');
  await leaveApp();
  await pressControl('Sign out and discard');
  await waitForTaskCount(0);
  expect(listReminders()).toEqual([]);
});

test('without notification permission the task sends and nothing is scheduled', async () => {
  phone.notificationPermission = { granted: false, canAskAgain: true };
  const tenant = await queueRequestOffline();
  phone.emit('app-state', 'background');
  await quitApp();
  setConnected(true);
  evaluateEntry();
  await runRegisteredTask();
  expect(await listRequests(tenant)).toHaveLength(1);
  expect([phone.scheduledCount, phone.notificationPermission.granted]).toEqual([0, false]);
});

test('where background tasks are restricted, only the reminder is scheduled', async () => {
  phone.isBackgroundRestricted = true;
  await queueRequestOffline();
  expect(await leaveApp()).toMatchObject({ title: 'Your request is waiting to send' });
  expect(phone.registeredTasks.size).toBe(0);
});

test('a change from Wi-Fi to cellular retries an upload that has no retry timer', async () => {
  const { tenancyId } = await openHome();
  phone.blockedRequests = /uploadMedia/;
  await sendRequest({ photoCount: 1 });
  await findControl('Retry photo 1');
  phone.blockedRequests = null;
  setNetworkType('cellular');
  expect(await waitForRecords('maintenanceRequests', { tenancyId })).toHaveLength(1);
});

test('a change from Wi-Fi to cellular replaces a Firestore connection that never answers', async () => {
  const tenant = await openHome();
  await quitApp();
  await manager.addRequest(tenant);
  Object.assign(phone, { stalledRequests: /google\.firestore/, requestedUrls: [] });
  launchApp();
  await waitUntil('a stream', () => phone.requestedUrls.some((url) => phone.stalledRequests.test(url)));
  phone.stalledRequests = null;
  setNetworkType('cellular');
  await expectText('Kitchen sink is leaking');
});
