import { parseRecord } from '../../functions/domain/records';
import { createLocalStore } from '../../src/services/localStore';
import { createDraftStore } from '../../src/stores/draftStore';
import { createOutboxStore } from '../../src/stores/outbox/outboxStore';
import { createUserStorage } from '../../src/stores/userStorage';
import { createMemoryStorage } from '../support/memoryStorage';

// These two values are format version 1, exactly as a phone stores them. Every later release must open them.
const STORED_REQUEST =
  '{"version":1,"value":{"kind":"request","id":"r1","requestId":"r1","tenancyId":"t1","createdAt":1,"fields":{"category":"pest","title":"Ants","description":"Ants by the window","preferredTime":null,"entryAllowed":true,"isUrgent":false,"previousRequestId":null},"attachments":[{"id":"p1","fileName":"users/u1/attachments/p1.jpg","mimeType":"image/jpeg","width":4,"height":3}]}}';
const STORED_DRAFT = '{"version":1,"value":{"id":"d1","fields":{"title":"Leak"},"attachments":[]}}';

async function openStorage(area, entries = {}, options = {}) {
  const asyncStorage = createMemoryStorage(
    Object.entries(entries).map(([key, value]) => [`porchlight:user:u1:${key}`, value]),
    options,
  );
  const localStore = createLocalStore(asyncStorage);
  await localStore.load();
  return createUserStorage(localStore, 'u1', area);
}

const openOutbox = async (entries, options) =>
  createOutboxStore({
    storage: await openStorage('outbox', entries, options),
    services: { getCurrentTime: () => 2 },
  });

const newMessage = {
  kind: 'message',
  id: 'm1',
  requestId: 'r1',
  tenancyId: 't1',
  fields: { body: 'Hello' },
  attachments: [],
};

test('a version 1 outbox item opens whole', async () => {
  expect((await openOutbox({ 'outbox:r1': STORED_REQUEST })).getState().items).toEqual([
    JSON.parse(STORED_REQUEST).value,
  ]);
});

test('a version 1 draft opens whole', async () => {
  const drafts = createDraftStore({
    storage: await openStorage('drafts', { 'drafts:form': STORED_DRAFT }),
    queuedIds: [],
  });
  expect(drafts.getDraft('form')).toEqual(JSON.parse(STORED_DRAFT).value);
});

test('a draft that reached the outbox just before a crash is not offered again', async () => {
  const drafts = createDraftStore({
    storage: await openStorage('drafts', { 'drafts:form': STORED_DRAFT }),
    queuedIds: ['d1'],
  });
  expect(drafts.countDrafts()).toBe(0);
});

test('a damaged outbox item is reported, and the others are kept', async () => {
  const outbox = await openOutbox({ 'outbox:r0': '{"version":1,"val', 'outbox:r1': STORED_REQUEST });
  expect(outbox.getState()).toMatchObject({ items: [{ id: 'r1' }], unreadableIds: ['r0'] });
});

test('a full store evicts its cache for an unsent item', async () => {
  const outbox = await openOutbox({ 'cache:list': 'x'.repeat(1000) }, { capacity: 1000 });
  await outbox.enqueueItem(newMessage);
  expect(outbox.getState().items).toHaveLength(1);
});

test('a store that is still full refuses the item, so that the form keeps it', async () => {
  const outbox = await openOutbox({}, { capacity: 10 });
  await expect(outbox.enqueueItem(newMessage)).rejects.toMatchObject({ code: 'storage-full' });
});

test('a malformed display field falls back, and a malformed amount or date does not', () => {
  const record = parseRecord('charges', {
    id: 'c1',
    label: { en: 'Rent' },
    amountCents: '1200',
    dueDate: '03/01/2027',
  });
  expect(record).toMatchObject({ label: 'Charge', amountCents: null, dueDate: null });
});
