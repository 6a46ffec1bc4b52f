import * as v from 'valibot';
import { createLocalStore } from '../../src/services/localStore';
import { createOutboxStore } from '../../src/stores/outbox/outboxStore';
import { createUserStorage } from '../../src/stores/userStorage';
import { createMemoryStorage } from '../support/memoryStorage';

const NOTE = { kind: 'note', id: 'first', tenancyId: 'home', fields: {}, attachments: [] };

async function createOutboxWithNote(writeItem) {
  const outbox = createOutboxStore({
    services: { getCurrentTime: () => 0 },
    storage: createUserStorage(createLocalStore(createMemoryStorage()), 'uid', 'outbox'),
    isOnline: () => true,
    reportError() {},
    kinds: {
      note: { schema: v.object({}), getQueueId: ({ id }) => id, isOnServer: async () => false, writeItem },
    },
  });
  await outbox.enqueueItem(NOTE);
  return outbox;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an item of a new kind is sent through its definition', async () => {
  const writtenItems = [];
  const outbox = await createOutboxWithNote(async (item) => writtenItems.push(item));
  await outbox.start();
  expect(writtenItems).toMatchObject([NOTE]);
});

test.each([
  ['a connection failure', { code: 'unavailable' }, 1],
  ['a bug', new TypeError('undefined is not a function'), 0],
])('after %s the count of scheduled retries is as expected', async (name, error, expected) => {
  const outbox = await createOutboxWithNote(() => Promise.reject(error));
  await outbox.start();
  expect(jest.getTimerCount()).toBe(expected);
});
