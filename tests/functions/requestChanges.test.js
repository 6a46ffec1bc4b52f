import { randomUUID } from 'node:crypto';
import { createBackend, getRefusalCode } from '../support/backend';

// Thursday 10:00 in the property's zone, America/New_York.
const VISIT_TIME = Date.parse('2027-02-25T15:00Z');
const LATER_VISIT_TIME = Date.parse('2027-02-26T15:00Z');

let backend;
let tenant;
let requestId;

beforeEach(async () => {
  backend = createBackend();
  tenant = await backend.createTenant();
  requestId = await backend.addRequest(tenant);
  await backend.collectEvents();
});

const callAsTenant = (name, input) =>
  getRefusalCode(backend.callFunction(tenant, name, { requestId, changeId: randomUUID(), ...input }));
const changeRequest = (changes, input) => callAsTenant('changeRequest', { changes, ...input });
const declineVisit = (input) =>
  callAsTenant('declineVisit', { scheduledFor: VISIT_TIME, availableTimes: 'Friday', ...input });
const scheduleVisit = (time = VISIT_TIME) => backend.advanceRequest(requestId, 'scheduled', time);
const readRequest = () => backend.readRecord(`maintenanceRequests/${requestId}`);
const endTenancy = () => backend.firestore.doc(`tenancies/${tenant.tenancyId}`).update({ status: 'ended' });

async function listMessageBodies(senderRole = 'tenant') {
  const messages = await backend.listRecords(`maintenanceRequests/${requestId}/messages`, { senderRole });
  return messages.map(({ body }) => body);
}

describe('a change', () => {
  test('of three fields is stored with one tenant message', async () => {
    const changes = { entryAllowed: false, isUrgent: true, preferredTime: 'After 3' };
    await changeRequest(changes);
    expect(await readRequest()).toMatchObject(changes);
    expect(await listMessageBodies()).toEqual([
      'This is now urgent.\nPlease enter only when I’m home.\nMy preferred time is now: After 3',
    ]);
  });

  test('becomes the request’s last message', async () => {
    await changeRequest({ isUrgent: true });
    await backend.deliverTriggers();
    expect((await readRequest()).lastMessage).toMatchObject({
      senderRole: 'tenant',
      body: 'This is now urgent.',
    });
  });

  test('that is repeated does not undo a later change', async () => {
    const changeId = randomUUID();
    await changeRequest({ isUrgent: true }, { changeId });
    await changeRequest({ isUrgent: false });
    await changeRequest({ isUrgent: true }, { changeId });
    expect((await readRequest()).isUrgent).toBe(false);
    expect(await listMessageBodies()).toHaveLength(2);
  });

  test('to the stored values adds no message', async () => {
    await changeRequest({ entryAllowed: true, preferredTime: ' ' });
    expect(await listMessageBodies()).toEqual([]);
  });

  test('counts once towards the daily message limit', async () => {
    await changeRequest({ isUrgent: true });
    await backend.deliverTriggers();
    expect((await backend.readRecord(`creationLogs/${tenant.uid}-messages`)).creations).toHaveLength(1);
  });

  test('is refused at the daily message limit', async () => {
    await backend.firestore
      .doc(`accounts/${tenant.uid}`)
      .update({ 'blockedUntil.messages': new Date(VISIT_TIME) });
    expect(await changeRequest({ isUrgent: true })).toBe('message-limit-reached');
  });

  test('of another field is refused', async () => {
    expect(await changeRequest({ isUrgent: true, status: 'resolved' })).toBe('invalid-input');
  });

  test('of a resolved request is refused', async () => {
    await backend.advanceRequest(requestId, 'resolved');
    expect(await changeRequest({ isUrgent: true })).toBe('request-closed');
  });

  test('of a question is refused', async () => {
    requestId = await backend.addRequest(tenant, { isQuestion: true });
    expect(await changeRequest({ isUrgent: true })).toBe('invalid-input');
  });

  test('after the tenancy has ended is refused', async () => {
    await endTenancy();
    expect(await changeRequest({ isUrgent: true })).toBe('tenancy-ended');
  });
});

describe('declining a visit', () => {
  beforeEach(() => scheduleVisit());

  test('names the visit, and keeps the status and the visit time', async () => {
    const { scheduledFor } = await readRequest();
    await declineVisit();
    expect(await readRequest()).toMatchObject({ status: 'scheduled', scheduledFor });
    expect(await listMessageBodies()).toEqual([
      'I can’t make the visit on Thu, Feb 25 at 10:00 AM.\nTimes that suit me: Friday',
    ]);
  });

  test('that has moved is refused', async () => {
    await scheduleVisit(LATER_VISIT_TIME);
    expect(await declineVisit()).toBe('visit-changed');
  });

  test('is accepted as a repeat after the visit has moved', async () => {
    const changeId = randomUUID();
    await declineVisit({ changeId });
    await scheduleVisit(LATER_VISIT_TIME);
    expect(await declineVisit({ changeId })).toBe('accepted');
    expect((await readRequest()).declinedVisit).toBeNull();
  });
});

describe('the visit reminder', () => {
  beforeEach(() => scheduleVisit());

  async function listRemindersAfter(...runTimes) {
    for (const time of runTimes) await backend.runJobAt('sendVisitReminders', time);
    const rows = await backend.readInbox(tenant, /^Your visit/);
    return rows.map(({ title, body }) => `${title}. ${body}`);
  }

  test('is not sent before 09:00 on the day before', async () => {
    expect(await listRemindersAfter('2027-02-24T13:45Z')).toEqual([]);
  });

  test('is sent once', async () => {
    expect(await listRemindersAfter('2027-02-24T14:00Z', '2027-02-24T14:15Z', '2027-02-25T14:00Z')).toEqual([
      'Your visit is tomorrow. Kitchen sink is leaking: Thu, Feb 25 at 10:00 AM',
    ]);
  });

  test.each([
    ['2027-02-25T04:45Z', 'tomorrow'],
    ['2027-02-25T05:00Z', 'today'],
  ])('that is delayed until %s says %s', async (time, expectedDay) => {
    expect(await listRemindersAfter(time)).toEqual([
      expect.stringContaining(`Your visit is ${expectedDay}.`),
    ]);
  });

  test('is not sent after the visit', async () => {
    expect(await listRemindersAfter('2027-02-25T15:00Z')).toEqual([]);
  });

  test('is sent again for a new visit time', async () => {
    await listRemindersAfter('2027-02-24T14:00Z');
    await scheduleVisit(LATER_VISIT_TIME);
    expect(await listRemindersAfter('2027-02-25T14:00Z')).toHaveLength(2);
  });

  test.each([
    ['the visit was moved', () => scheduleVisit(LATER_VISIT_TIME)],
    ['the visit was declined', () => declineVisit()],
    ['the request was resolved', () => backend.advanceRequest(requestId, 'resolved')],
    ['the tenancy has ended', endTenancy],
  ])('is not sent if %s', async (_, applyChange) => {
    await applyChange();
    expect(await listRemindersAfter('2027-02-24T14:00Z')).toEqual([]);
  });
});

describe('a cancellation', () => {
  test('by the tenant sends a push, and its inbox row is read', async () => {
    const token = await backend.registerDevice(tenant);
    await callAsTenant('updateRequestStatus', { status: 'cancelled' });
    expect(await backend.readInbox(tenant)).toMatchObject([{ readAt: expect.anything() }]);
    expect(await backend.pushService.listPushes(token)).toHaveLength(1);
  });

  test('that the console writes leaves an unread inbox row', async () => {
    await backend.firestore.doc(`maintenanceRequests/${requestId}`).update({ status: 'cancelled' });
    expect(await backend.readInbox(tenant)).toMatchObject([{ readAt: null }]);
  });
});

test('a resolved question is announced as closed, not as fixed', async () => {
  requestId = await backend.addRequest(tenant, { isQuestion: true });
  await backend.collectEvents();
  await backend.advanceRequest(requestId, 'resolved');
  expect(await backend.readInbox(tenant)).toMatchObject([
    { body: 'Your manager closed your question. You can still reply.' },
  ]);
  expect(await listMessageBodies('system')).toEqual(['Closed']);
});
