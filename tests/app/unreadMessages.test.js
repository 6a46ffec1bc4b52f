import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { expectNoText, expectText, findControl, pressControl, queryControl } from '../support/app/controls';
import { openHome, openThread } from '../support/app/flows';
import { restartApp, waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

// The simulated list is 900 points high and each row 100, so it shows 9 rows.

const TITLE = 'Kitchen sink is leaking';
const START_TIME = Date.UTC(2026, 0, 5, 18);

const getMessagesPath = ({ requestId }) => `maintenanceRequests/${requestId}/messages`;
const readMessage = (thread, id) => manager.readRecord(`${getMessagesPath(thread)}/${id}`);
const waitUntilRead = (path) =>
  waitFor(async () => expect((await manager.readRecord(path))?.readAt).toBeTruthy());
const waitUntilMessageRead = (thread, id) => waitUntilRead(`${getMessagesPath(thread)}/${id}`);
const getRowPath = ({ requestId }, messageId) => `notifications/message-${requestId}-${messageId}`;

/** Creates messages `m0`, `m1`, and so on. Those in `unreadIndexes` are the manager's, and the rest the system's. */
async function createThread(messageCount, unreadIndexes = []) {
  const tenant = await manager.createTenant();
  const thread = { ...tenant, requestId: await manager.addRequest(tenant) };
  const batch = manager.firestore.batch();
  for (let index = 0; index < messageCount; index += 1) {
    batch.create(manager.firestore.doc(`${getMessagesPath(thread)}/m${index}`), {
      senderRole: unreadIndexes.includes(index) ? 'manager' : 'system',
      body: `Update ${index}`,
      createdAt: manager.createDate(START_TIME + index * 1000),
      readAt: null,
    });
  }
  await batch.commit();
  await waitForRecords('notifications', { tenantId: tenant.uid, kind: 'messages' }, unreadIndexes.length);
  return thread;
}

async function openCreatedThread(thread) {
  await openHome(thread);
  await waitForSync();
  await pressControl(TITLE);
}

function scrollThread(offset) {
  fireEvent.scroll(screen.getAllByText(/Update \d+$/)[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('opening a thread', () => {
  test('shows the report as its first message', async () => {
    await openThread({ description: 'Drips whenever the tap runs.' });
    await expectText('Drips whenever the tap runs.');
  });

  test('shows and reads an unread message that many status changes follow', async () => {
    const thread = await createThread(28, [14]);
    await openCreatedThread(thread);
    await expectText('1 new', 'Update 14');
    await waitUntilMessageRead(thread, 'm14');
    await waitUntilRead(getRowPath(thread, 'm14'));
  });

  test('leaves a message below the screen unread, with its inbox row', async () => {
    const thread = await createThread(28, [2, 25]);
    await openCreatedThread(thread);
    await expectText('2 new', '1 new message');
    await waitUntilMessageRead(thread, 'm2');
    expect((await readMessage(thread, 'm25')).readAt).toBeNull();
    expect((await manager.readRecord(getRowPath(thread, 'm25'))).readAt).toBeNull();
  });

  test('starts at an unread message that is older than the first page', async () => {
    const thread = await createThread(100, [5]);
    await openCreatedThread(thread);
    await expectText('1 new', 'Update 5', /· Update 6$/);
    await waitUntilMessageRead(thread, 'm5');
  });

  test('loads the messages before an old unread one on request', async () => {
    await openCreatedThread(await createThread(50, [1]));
    await expectText('1 new');
    await pressControl('Show earlier messages');
    await expectText(/· Update 0$/, 'No earlier messages');
  });

  test('marks nothing if it is uncached and the phone is offline', async () => {
    await openHome(await createThread(1, [0]));
    await findControl('Inbox, 1 unread');
    setConnected(false);
    await pressControl(TITLE);
    await expectText('Messages will load when you’re online.');
    await pressControl('Back');
    await findControl('Inbox, 1 unread');
  });

  test('clears the badge of a message that the manager deleted', async () => {
    const thread = await createThread(1, [0]);
    await manager.firestore.doc(`${getMessagesPath(thread)}/m0`).delete();
    await openCreatedThread(thread);
    await waitUntilRead(getRowPath(thread, 'm0'));
  });
});

describe('an open thread', () => {
  test('reads a message that arrived out of view only after the tenant goes to it', async () => {
    const thread = await createThread(20);
    await openCreatedThread(thread);
    await expectText(/· Update 0$/);
    await waitForSync();
    scrollThread(40);
    const messageId = await manager.sendMessage(thread.requestId, 'Leave the water off.');
    await findControl('1 new message');
    expect((await readMessage(thread, messageId)).readAt).toBeNull();
    // The native scroll view answers scrollTo with a scroll event, which its mock does not.
    ScrollView.prototype.scrollTo.mockImplementationOnce(({ y }) => scrollThread(y));
    await pressControl('1 new message');
    await waitUntilMessageRead(thread, messageId);
    await expectNoText('1 new message');
  });

  test('reads a message that arrived in the background only in the foreground', async () => {
    const thread = await openThread();
    act(() => void phone.emit('app-state', 'background'));
    const messageId = await manager.sendMessage(thread.requestId, 'Leave the water off.');
    await expectText('Leave the water off.');
    await waitForRecords('notifications', { tenantId: thread.uid, kind: 'messages', readAt: null });
    expect((await readMessage(thread, messageId)).readAt).toBeNull();
    act(() => void phone.emit('app-state', 'active'));
    await waitUntilMessageRead(thread, messageId);
  });

  test('sends the receipt of a message read offline after the tenant has left and restarted', async () => {
    const thread = await openThread();
    act(() => void phone.emit('app-state', 'background'));
    const messageId = await manager.sendMessage(thread.requestId, 'Leave the water off.');
    await expectText('Leave the water off.');
    act(() => setConnected(false));
    act(() => void phone.emit('app-state', 'active'));
    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).join()).toContain(':message-receipts:'),
    );
    await pressControl('Back');
    await restartApp();
    await findControl(/^Inbox/);
    act(() => setConnected(true));
    await waitUntilMessageRead(thread, messageId);
  });

  test('reads a status change while the status card is on screen', async () => {
    const { requestId, uid } = await openThread();
    await manager.advanceRequest(requestId, 'acknowledged');
    const [row] = await waitForRecords('notifications', { tenantId: uid, kind: 'repairs' });
    await waitUntilRead(`notifications/${row.id}`);
  });

  test('keeps the oldest message of a full page when another arrives', async () => {
    const thread = await createThread(30);
    await openCreatedThread(thread);
    await expectText(/· Update 0$/);
    await waitForSync();
    await manager.sendMessage(thread.requestId, 'Leave the water off.');
    await expectText('1 new message', /· Update 0$/);
  });
});

describe('Mark all as read', () => {
  async function addRows({ uid }, rowCount, firstIndex = 0) {
    const batch = manager.firestore.batch();
    for (let index = firstIndex; index < firstIndex + rowCount; index += 1) {
      batch.create(manager.firestore.doc(`notifications/${uid}-${index}`), {
        tenantId: uid,
        title: `Notice ${index}`,
        readAt: null,
        createdAt: manager.createDate(START_TIME + index * 1000),
      });
    }
    await batch.commit();
  }

  async function openInbox(rowCount) {
    const tenant = await manager.createTenant();
    await addRows(tenant, rowCount);
    await openHome(tenant);
    await waitForSync();
    await pressControl('Inbox');
    await expectText('New');
    return tenant;
  }

  const waitForUnreadRows = ({ uid }, rowCount) =>
    waitForRecords('notifications', { tenantId: uid, readAt: null }, rowCount);

  test.each([70, 700])('covers %i rows', async (rowCount) => {
    const tenant = await openInbox(rowCount);
    await pressControl('Mark all as read');
    expect(screen.queryByText('New')).toBeNull();
    await waitForUnreadRows(tenant, 0);
  });

  test('applies at once offline, survives a restart, and leaves a later row unread', async () => {
    const tenant = await openInbox(70);
    act(() => setConnected(false));
    await pressControl('Mark all as read');
    expect(queryControl('Mark all as read')).toBeNull();
    await expectNoText('New');
    await restartApp();
    await findControl(/^Inbox$/);
    await addRows(tenant, 1, 70);
    act(() => setConnected(true));
    expect(await waitForUnreadRows(tenant, 1)).toMatchObject([{ title: 'Notice 70' }]);
    await findControl('Inbox, 1 unread');
  });
});
