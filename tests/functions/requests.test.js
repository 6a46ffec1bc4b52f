import { createBackend, getRefusalCode } from '../support/backend';

const VISIT_TIME = Date.parse('2027-02-25T15:00Z');

let backend;
let tenant;
let requestId;

beforeEach(async () => {
  backend = createBackend();
  tenant = await backend.createTenant();
  requestId = await backend.addRequest(tenant);
  await backend.collectEvents();
});

const setStatus = (caller, status) =>
  getRefusalCode(backend.callFunction(caller, 'updateRequestStatus', { requestId, status }));
const readRequest = () => backend.readRecord(`maintenanceRequests/${requestId}`);

async function listMessages() {
  const { docs } = await backend.firestore
    .collection(`maintenanceRequests/${requestId}/messages`)
    .orderBy('createdAt')
    .get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

describe('status changes', () => {
  test('the tenant cannot move a request forward', async () => {
    expect(await setStatus(tenant, 'resolved')).toBe('invalid-transition');
  });

  test('the tenant cannot cancel once it is acknowledged', async () => {
    await backend.advanceRequest(requestId, 'acknowledged');
    expect(await setStatus(tenant, 'cancelled')).toBe('invalid-transition');
  });

  test('the manager cannot move a request back', async () => {
    await backend.advanceRequest(requestId, 'in_progress');
    expect(await setStatus(await backend.signInManager(tenant), 'acknowledged')).toBe('invalid-transition');
  });

  test('another property’s manager is refused', async () => {
    expect(await setStatus(await backend.signInManager(await backend.createTenant()), 'acknowledged')).toBe(
      'forbidden',
    );
  });

  test('scheduling needs a visit time', async () => {
    expect(await setStatus(await backend.signInManager(tenant), 'scheduled')).toBe('invalid-input');
  });

  test('of a simultaneous cancel and acknowledgement one wins', async () => {
    const results = await Promise.all([
      setStatus(tenant, 'cancelled'),
      setStatus(await backend.signInManager(tenant), 'acknowledged'),
    ]);
    const expectedResults = {
      cancelled: ['accepted', 'invalid-transition'],
      acknowledged: ['invalid-transition', 'accepted'],
    };
    expect(results).toEqual(expectedResults[(await readRequest()).status]);
  });

  test('a new visit time is announced in the property’s time zone', async () => {
    await backend.advanceRequest(requestId, 'scheduled', VISIT_TIME - 86_400_000);
    await backend.deliverTriggers();
    await backend.advanceRequest(requestId, 'scheduled', VISIT_TIME);
    expect((await backend.readInbox(tenant)).at(-1).body).toBe('Rescheduled for Thu, Feb 25 at 10:00 AM.');
  });
});

describe('three status triggers, delivered in reverse and then again', () => {
  let token;

  beforeEach(async () => {
    token = await backend.registerDevice(tenant);
    const events = [];
    for (const status of ['acknowledged', 'scheduled', 'resolved']) {
      await backend.advanceRequest(requestId, status, VISIT_TIME);
      events.unshift(...(await backend.collectEvents()));
    }
    await backend.deliverEvents([...events, ...events]);
  });

  test('leave one message per change, in order', async () => {
    expect((await listMessages()).map(({ body }) => body)).toEqual([
      'Received',
      'Scheduled for Thu, Feb 25 at 10:00 AM',
      'Resolved',
    ]);
  });

  test('leave one inbox row per change, in order', async () => {
    expect((await backend.readInbox(tenant)).map(({ body }) => body)).toEqual([
      'Your manager has received your request.',
      'Scheduled for Thu, Feb 25 at 10:00 AM.',
      'Your manager marked this as fixed.',
    ]);
  });

  test('send one push per change', async () => {
    expect(await backend.pushService.listPushes(token)).toHaveLength(3);
  });
});

describe('messages', () => {
  test('the preview is the newest message, whatever order the triggers run in', async () => {
    await backend.sendMessage(requestId, 'First');
    const [firstEvent] = await backend.collectEvents();
    await backend.sendMessage(requestId, 'Second');
    await backend.deliverEvents([...(await backend.collectEvents()), firstEvent]);
    expect((await readRequest()).lastMessage.body).toBe('Second');
  });

  test('the tenant is not notified of their own message', async () => {
    await backend.sendMessage(requestId, 'Hello', { senderRole: 'tenant' });
    expect(await backend.readInbox(tenant)).toEqual([]);
  });

  test('reading by id marks only the other party’s messages among those ids', async () => {
    await backend.sendMessage(requestId, 'From the tenant', { senderRole: 'tenant' });
    await backend.sendMessage(requestId, 'On screen');
    await backend.sendMessage(requestId, 'Out of view');
    const [ownMessage, seenMessage] = await listMessages();
    const messageIds = [ownMessage.id, seenMessage.id, 'deleted'];
    await backend.callFunction(tenant, 'markThreadRead', { requestId, messageIds });
    expect((await listMessages()).map(({ readAt }) => readAt !== null)).toEqual([false, true, false]);
  });

  test('reading a thread marks only the other party’s messages', async () => {
    await backend.sendMessage(requestId, 'From the tenant', { senderRole: 'tenant' });
    await backend.sendMessage(requestId, 'From the manager');
    await backend.callFunction(tenant, 'markThreadRead', { requestId });
    expect((await listMessages()).map(({ readAt }) => readAt !== null)).toEqual([false, true]);
  });
});
