import { createLocalStore } from '../../src/services/localStore';
import { createOutboxStore } from '../../src/stores/outbox/outboxStore';
import { createUserStorage } from '../../src/stores/userStorage';
import { createFaultInjector, testFaultSchedules } from '../support/faults';
import { createMemoryStorage } from '../support/memoryStorage';

// The server here is a map with create-once writes. tests/app covers the same store against Firestore.

const createAttachment = (id) => ({ id, fileName: id, mimeType: 'image/jpeg' });
const createMessage = (id, attachments) => ({
  kind: 'message',
  id,
  requestId: 'leak',
  tenancyId: 'home',
  fields: { body: id },
  attachments,
});

const ITEMS = [
  {
    kind: 'request',
    id: 'leak',
    requestId: 'leak',
    tenancyId: 'home',
    fields: { title: 'Leak', description: 'Drips' },
    attachments: ['a', 'b'].map(createAttachment),
  },
  createMessage('first', [createAttachment('c')]),
  createMessage('second', []),
];

function createScenario() {
  const faults = createFaultInjector();
  const asyncStorage = faults.wrapObject(createMemoryStorage());
  const filesOnPhone = new Set(['a', 'b', 'c']);
  const documents = new Map();
  const createOnce = async (id, fields) => documents.set(id, documents.get(id) ?? fields);
  const api = faults.wrapObject({ createRequest: createOnce, createMessage: createOnce });
  const userFiles = faults.wrapObject({
    uploadAttachment: async ({ id }) =>
      filesOnPhone.has(id) ? `media://${id}` : Promise.reject(new Error(`File ${id} is gone`)),
    removeAttachment: async ({ id }) => filesOnPhone.delete(id),
  });

  async function launchOutbox() {
    const localStore = createLocalStore(asyncStorage);
    await localStore.load();
    const storage = createUserStorage(localStore, 'uid', 'outbox');
    return createOutboxStore({
      uid: 'uid',
      services: { getCurrentTime: () => 0 },
      api,
      reportError() {},
      storage,
      userFiles,
      isOnline: () => true,
    });
  }
  return { faults, documents, launchOutbox };
}

describe('a request and its messages arrive in order, with every photo, after', () => {
  testFaultSchedules({
    maxStepIndex: 34,
    async runSchedule(stepIndexes) {
      const { faults, documents, launchOutbox } = createScenario();
      const firstOutbox = await launchOutbox();
      for (const item of ITEMS) await firstOutbox.enqueueItem(item);
      async function launchAndSend() {
        const outbox = await launchOutbox();
        await outbox.start().finally(outbox.stop);
      }

      const interruptions = [];
      for (const stepIndex of stepIndexes) {
        interruptions.push(await faults.interruptAt(stepIndex, launchAndSend));
      }
      await launchAndSend();

      expect([...documents]).toMatchObject([
        ['leak', { photos: [{ fileUrl: 'media://a' }, { fileUrl: 'media://b' }] }],
        ['first', { photoUrl: 'media://c' }],
        ['second', { photoUrl: null }],
      ]);
      expect((await launchOutbox()).getState().items).toEqual([]);
      return interruptions;
    },
  });
});
