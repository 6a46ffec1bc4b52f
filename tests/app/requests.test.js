import { screen, waitFor } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  pressControl,
  queryControl,
} from '../support/app/controls';
import { fillRequest, openHome, openThread, sendMessage, sendRequest } from '../support/app/flows';
import { manager, waitForRecords } from '../support/app/manager';
import { createPickerResult, phone } from '../support/app/phone';

test('check 3: a request with 2 photos is listed as reported, with both photos', async () => {
  await openHome();
  await sendRequest({ photoCount: 2 });
  await pressControl('Back');
  await pressControl('Requests');
  await pressControl(/^Kitchen sink is leaking, .*Reported$/);
  await findControl('Open photo 2 of 2');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType('ExpoImage').length).toBe(2));
});

test('a large photo is stored at 2048 pixels on its long edge', async () => {
  const { tenancyId } = await openHome();
  await sendRequest({ photoCount: 1 });
  expect(await waitForRecords('maintenanceRequests', { tenancyId })).toMatchObject([
    { photos: [{ width: 1536, height: 2048 }] },
  ]);
});

test('no more than six photos are attached', async () => {
  await openHome();
  phone.pickerResult = createPickerResult(8);
  await pressControl('New request');
  await pressControl('Add photos');
  await pressControl('Choose from library');
  await expectText('Photos · 6 of 6');
  expect(queryControl('Add photos')).toBeNull();
});

test('an empty form names each problem', async () => {
  await openHome();
  await pressControl('New request');
  await pressControl('Send request');
  await expectText(
    'Choose what needs fixing.',
    'Give it a title of at least 3 characters.',
    'Describe the problem in at least 10 characters.',
  );
});

test('a denied camera explains itself and links to settings', async () => {
  await openHome();
  phone.isCameraGranted = false;
  await pressControl('New request');
  await pressControl('Add photos');
  await pressControl('Take a photo');
  await pressControl(/can’t use your camera.*Open Settings/);
  expect(phone.openedUrls).toEqual(['settings']);
});

test('check 6: cancelling a reported request sets it to cancelled and removes the button', async () => {
  await openThread();
  await pressControl('Cancel request');
  await pressControl('Yes, cancel it');
  await expectText('This request was cancelled, so no one will visit.');
  expect(queryControl('Cancel request')).toBeNull();
});

test('a tenant whose cancel loses to the manager is told so', async () => {
  const { requestId } = await openThread();
  await pressControl('Cancel request');
  await manager.advanceRequest(requestId, 'acknowledged');
  await pressControl('Yes, cancel it');
  await expectText(/^Your manager has just picked this up/);
});

test('a request that the manager deletes just after it was sent is not shown as unsent', async () => {
  const { tenancyId } = await openHome();
  await sendRequest();
  await findControl('Cancel request');
  const [request] = await manager.listRecords('maintenanceRequests', { tenancyId });
  await manager.firestore.doc(`maintenanceRequests/${request.id}`).delete();
  await expectText('This request isn’t here');
});

test('a visit can be added to the calendar', async () => {
  const { requestId } = await openThread();
  const visitTime = Date.UTC(2031, 0, 28, 16);
  await manager.advanceRequest(requestId, 'scheduled', visitTime);
  await pressControl(/Add to calendar/);
  await waitFor(() =>
    expect(phone.calendarEvents).toMatchObject([
      { startDate: new Date(visitTime), location: 'Apt 4B, 218 Alder Street' },
    ]),
  );
});

test('Still not fixed sends a prefilled follow-up that links to the original', async () => {
  const { requestId } = await openThread({ status: 'resolved' });
  await pressControl('Still not fixed');
  await pressControl('Send request');
  expect(await waitForRecords('maintenanceRequests', { previousRequestId: requestId })).toMatchObject([
    { title: 'Still not fixed: Kitchen sink is leaking' },
  ]);
});

test('discarding a draft starts the next request empty', async () => {
  await openHome();
  await fillRequest({ photoCount: 1 });
  await pressControl('Discard this draft');
  await pressControl('Discard draft');
  await pressControl('New request');
  expect(await findControl('Title')).toHaveDisplayValue('');
});

describe('thread', () => {
  test('a message goes from Sent to Seen', async () => {
    const { requestId } = await openThread();
    await sendMessage('Is there any news?');
    await expectText(/· Sent$/);
    await manager.markThreadRead(requestId);
    await expectText(/· Seen$/);
  });

  test('a manager’s message appears and is marked as read', async () => {
    const { requestId } = await openThread();
    await manager.sendMessage(requestId, 'The plumber will call first.');
    await expectText('The plumber will call first.');
    await waitForRecords(`maintenanceRequests/${requestId}/messages`, { readAt: null }, 0);
  });

  test('a message can be just a photo', async () => {
    const { requestId, uid } = await openThread();
    phone.pickerResult = createPickerResult(1);
    await pressControl('Attach a photo');
    await pressControl('Take a photo');
    await pressControl('Send message');
    const [message] = await waitForRecords(`maintenanceRequests/${requestId}/messages`);
    expect(message.photoUrl).toMatch(`media://tenants/${uid}/photos/`);
  });

  test('a message over the limit is refused and kept', async () => {
    await openThread();
    await fillFields({ 'Message your manager': 'a'.repeat(2001) });
    await expectText('Keep this to 2000 characters. You have 2001.');
    expect(queryControl('Send message')).toBeDisabled();
  });

  test('earlier messages load on request', async () => {
    const tenant = await manager.createTenant();
    const requestId = await manager.addRequest(tenant);
    for (let index = 0; index < 31; index += 1) {
      await manager.sendMessage(requestId, `Update ${index}`, { senderRole: 'system' });
    }
    await openHome(tenant);
    await pressControl('Kitchen sink is leaking');
    await pressControl('Show earlier messages');
    await expectText(/· Update 0$/);
    await expectNoText('Show earlier messages');
  });
});
