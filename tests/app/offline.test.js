import { screen, waitFor } from '@testing-library/react-native';
import { sortByCreation } from '../../dev/manager/lookups';
import { expectNoText, expectText, findControl, pressControl } from '../support/app/controls';
import {
  fillRequest,
  openHome,
  openThread,
  sendMessage,
  sendRequest,
  submitSignIn,
  waitForHome,
} from '../support/app/flows';
import { createTestServices, launchApp, quitApp, restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { createPickerResult, moveDocumentDirectory, phone, setConnected } from '../support/app/phone';
import { startSession } from '../support/sessions';

const listRequests = ({ tenancyId }) => manager.listRecords('maintenanceRequests', { tenancyId });

test('check 4: a request written offline exists exactly once after reconnecting', async () => {
  const tenant = await openHome();
  setConnected(false);
  await sendRequest();
  await expectText('Not sent yet');
  setConnected(true);
  await findControl('Cancel request');
  expect(await listRequests(tenant)).toHaveLength(1);
});

test('an offline request keeps both photos when the app is killed and its directory moves', async () => {
  const { tenancyId } = await openHome();
  setConnected(false);
  await sendRequest({ photoCount: 2 });
  await quitApp();
  moveDocumentDirectory();
  launchApp();
  await expectText('Not sent yet');
  setConnected(true);
  const [{ photos }] = await waitForRecords('maintenanceRequests', { tenancyId });
  expect(
    await Promise.all(photos.map(async ({ fileUrl }) => Boolean(await manager.mediaStore.read(fileUrl)))),
  ).toEqual([true, true]);
});

test('a retry after a lost acknowledgement leaves one request, still acknowledged', async () => {
  const tenant = await openHome();
  await restartApp(() => {
    const services = createTestServices();
    const createRequest = (...parameters) =>
      services.database.createRequest(...parameters).then(() => new Promise(() => {}));
    return { ...services, database: { ...services.database, createRequest } };
  });
  await sendRequest();
  const [request] = await waitForRecords('maintenanceRequests', { tenancyId: tenant.tenancyId });
  await manager.advanceRequest(request.id, 'acknowledged');
  await restartApp();
  await pressControl('Kitchen sink is leaking');
  await sendMessage('Thank you');
  // The message is queued behind the request, so its arrival shows that the retry has finished.
  await expectText(/· Sent$/);
  expect(await listRequests(tenant)).toMatchObject([{ status: 'acknowledged' }]);
});

test('a message sent offline arrives once when the app reconnects and restarts at once', async () => {
  const { requestId } = await openThread();
  setConnected(false);
  await sendMessage('It is getting worse');
  setConnected(true);
  await restartApp();
  await pressControl('Kitchen sink is leaking');
  await expectText(/· Sent$/);
  expect(await manager.listRecords(`maintenanceRequests/${requestId}/messages`)).toHaveLength(1);
});

test('with a connection but no Firestore, a request says Not sent yet and can be retried', async () => {
  await openHome();
  phone.blockedRequests = /google\.firestore/;
  await restartApp();
  await sendRequest();
  await expectText('Not sent yet');
  expect(await findControl('Try again')).not.toBeBusy();
});

test('a request whose photo failed on a weak signal sends by itself when the server answers again', async () => {
  const { tenancyId } = await openHome();
  phone.blockedRequests = /google\.firestore|uploadMedia/;
  await restartApp();
  await sendRequest({ photoCount: 1 });
  await findControl('Retry photo 1');
  await expectText(/^Sends when you’re online/);
  phone.blockedRequests = null;
  expect(await waitForRecords('maintenanceRequests', { tenancyId })).toHaveLength(1);
});

test('messages written under an unsent request follow it in order', async () => {
  const { tenancyId } = await openHome();
  setConnected(false);
  await sendRequest();
  await sendMessage('First');
  await sendMessage('Second');
  setConnected(true);
  const [request] = await waitForRecords('maintenanceRequests', { tenancyId });
  const messages = await waitForRecords(`maintenanceRequests/${request.id}/messages`, {}, 2);
  expect(sortByCreation(messages).map(({ body }) => body)).toEqual(['First', 'Second']);
});

test('an urgent request that is still unsent offers the call', async () => {
  await openHome();
  setConnected(false);
  await fillRequest();
  await pressControl('Urgent');
  await pressControl('Send request');
  await pressControl(/hasn’t reached your manager/);
  expect(phone.openedUrls).toEqual(['tel:3125550199']);
});

test('a discarded request leaves the list', async () => {
  await openHome();
  setConnected(false);
  await sendRequest();
  await pressControl('Discard');
  await pressControl('Discard request');
  await expectText('No open requests');
});

test('an opened thread is readable after an offline restart', async () => {
  const { requestId } = await openThread();
  await manager.sendMessage(requestId, 'We come on Tuesday.');
  await expectText('We come on Tuesday.');
  setConnected(false);
  await restartApp();
  await pressControl('Kitchen sink is leaking');
  await expectText('We come on Tuesday.', /^Offline/);
});

test('reaching the end of a full page offline keeps the list', async () => {
  const { uid } = await openHome();
  for (let index = 0; index < 12; index += 1) {
    await manager.updateRecord(`notifications/${uid}-${index}`, {
      tenantId: uid,
      title: 'Notice',
      readAt: null,
      createdAt: index,
    });
  }
  await findControl('Inbox, 12 unread');
  setConnected(false);
  await pressControl('Inbox');
  await expectText('Notice', /^Offline/);
});

describe('a photo that cannot upload', () => {
  let tenant;

  beforeEach(async () => {
    tenant = await openHome();
    phone.blockedRequests = /uploadMedia/;
    await sendRequest({ photoCount: 1 });
    await findControl('Retry photo 1');
  });

  test('gets three tries', () => {
    expect(phone.requestedUrls.filter((url) => url.endsWith('uploadMedia'))).toHaveLength(3);
  });

  test('holds back its request', async () => {
    expect(await listRequests(tenant)).toEqual([]);
  });

  test.each([
    ['Retry photo 1', 1],
    ['Remove photo 1', 0],
  ])('%j sends the request', async (controlName, photoCount) => {
    phone.blockedRequests = null;
    await pressControl(controlName);
    await expectNoText('Not sent yet');
    expect((await listRequests(tenant))[0].photos).toHaveLength(photoCount);
  });

  test('does not hold up another request', async () => {
    await pressControl('Back');
    await sendRequest({ title: 'Second request' });
    expect(await waitForRecords('maintenanceRequests', { tenancyId: tenant.tenancyId })).toMatchObject([
      { title: 'Second request' },
    ]);
  });
});

describe('an unfinished form', () => {
  test('survives the app being killed', async () => {
    await openHome();
    await fillRequest({ title: 'Half written', photoCount: 1 });
    await restartApp();
    await pressControl('New request');
    await expectText('Photos · 1 of 6');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half written');
  });

  test('reopens with its photo after the app is killed behind the camera', async () => {
    await openHome();
    await fillRequest({ title: 'Half written' });
    let isCameraOpen = false;
    phone.pickerResult = { then: () => (isCameraOpen = true) };
    await pressControl('Add photos');
    await pressControl('Take a photo');
    await waitFor(() => expect(isCameraOpen).toBe(true));
    phone.pendingPickerResult = createPickerResult(1);
    await restartApp();
    await expectText('Photos · 1 of 6');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half written');
  });
});

test('a forced sign-out keeps the outbox for the tenant’s return', async () => {
  const tenant = await openHome();
  setConnected(false);
  await sendRequest();
  await manager.callFunction(await startSession(tenant), 'signOutOtherPhones');
  setConnected(true);
  await expectText(/^This phone was signed out/);
  await submitSignIn(tenant);
  await waitForHome();
  expect(await waitForRecords('maintenanceRequests', { tenancyId: tenant.tenancyId })).toHaveLength(1);
});
