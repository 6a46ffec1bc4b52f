import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { sortByCreation } from '../../dev/manager/lookups';
import { LOOPBACK_HOST } from '../../dev/profiles';
import { createApi } from '../../src/services/api';
import { createDatabase } from '../../src/services/database';
import { createLocalStore } from '../../src/services/localStore';
import { createOutboxStore } from '../../src/stores/outbox/outboxStore';
import { createUserStorage } from '../../src/stores/userStorage';
import { createBackend } from '../support/backend';
import { createFaultInjector, testFaultSchedules } from '../support/faults';
import { createMemoryStorage } from '../support/memoryStorage';
import { startSession } from '../support/sessions';

// Reads and writes go through the app's database module to the emulator, under the rules. Photo files are in memory.

const REQUEST_FIELDS = {
  category: 'plumbing',
  title: 'Leak',
  description: 'Drips from the pipe',
  entryAllowed: false,
  preferredTime: null,
  isUrgent: false,
  previousRequestId: null,
};

let backend;
let tenant;
let app;
let database;

beforeEach(async () => {
  setLogLevel('silent');
  backend = createBackend();
  tenant = await startSession(await backend.createTenant());
  const { projectId, ports } = backend.profile;
  app = initializeApp({ projectId }, projectId);
  connectFirestoreEmulator(getFirestore(app), LOOPBACK_HOST, ports.firestore, {
    mockUserToken: { user_id: tenant.uid, auth_time: tenant.token.auth_time },
  });
  database = createDatabase(getFirestore(app));
});

afterEach(() => deleteApp(app));

const getFileUrl = (id) => `media://tenants/${tenant.uid}/photos/${id}.jpg`;
const createAttachment = (id) => ({ id, fileName: id, mimeType: 'image/jpeg', width: 4, height: 3 });

/** Queues a request with two photos, a message with one photo and a message with none. */
async function createScenario() {
  const faults = createFaultInjector();
  const asyncStorage = faults.wrapObject(createMemoryStorage());
  const filesOnPhone = new Set(['a', 'b', 'c']);
  const uploadedUrls = new Set();
  const api = createApi({ database: faults.wrapObject(database) }, () => {});
  const userFiles = faults.wrapObject({
    async uploadAttachment({ id }) {
      if (!filesOnPhone.has(id)) throw new Error(`File ${id} is not on the device`);
      uploadedUrls.add(getFileUrl(id));
      return getFileUrl(id);
    },
    removeAttachment: async ({ id }) => filesOnPhone.delete(id),
  });

  async function launchOutbox() {
    const localStore = createLocalStore(asyncStorage);
    await localStore.load();
    return createOutboxStore({
      uid: tenant.uid,
      services: { getCurrentTime: () => 0, mediaStore: { remove: async (url) => uploadedUrls.delete(url) } },
      api,
      reportError() {},
      storage: createUserStorage(localStore, tenant.uid, 'outbox'),
      userFiles,
      isOnline: () => true,
    });
  }

  const [requestId, firstId, secondId] = [randomUUID(), randomUUID(), randomUUID()];
  const createItem = (kind, id, fields, attachmentIds) => ({
    kind,
    id,
    requestId,
    tenancyId: tenant.tenancyId,
    fields,
    attachments: attachmentIds.map(createAttachment),
  });
  const firstOutbox = await launchOutbox();
  await firstOutbox.enqueueItem(createItem('request', requestId, REQUEST_FIELDS, ['a', 'b']));
  await firstOutbox.enqueueItem(createItem('message', firstId, { body: 'First' }, ['c']));
  await firstOutbox.enqueueItem(createItem('message', secondId, { body: 'Second' }, []));

  /** Runs one launch until the outbox is idle. `performAction` runs while it sends. */
  async function runLaunch(performAction) {
    const outbox = await launchOutbox();
    const [, actionResult] = await Promise.allSettled([outbox.start(), performAction?.(outbox)]);
    await outbox.flushQueues().finally(outbox.stop);
    return actionResult.value;
  }

  async function interruptLaunches(stepIndexes) {
    const interruptions = [];
    for (const stepIndex of stepIndexes) interruptions.push(await faults.interruptAt(stepIndex, runLaunch));
    return interruptions;
  }

  /** Resolves to the photos of the stored request and its stored messages, and the items left in the outbox. */
  async function readResult() {
    const [request] = await backend.listRecords('maintenanceRequests', { clientDraftId: requestId });
    const messages = sortByCreation(await backend.listRecords(`maintenanceRequests/${requestId}/messages`));
    const describePhoto = (url) => (uploadedUrls.has(url) ? url : `missing ${url}`);
    return {
      requestPhotos: request?.photos.map(({ fileUrl }) => describePhoto(fileUrl)),
      messages: messages.map(({ body, photoUrl }) => [body, photoUrl && describePhoto(photoUrl)]),
      items: (await launchOutbox()).getState().items,
    };
  }

  return { requestId, firstId, runLaunch, interruptLaunches, readResult };
}

const getCompleteResult = () => ({
  requestPhotos: ['a', 'b'].map(getFileUrl),
  messages: [
    ['First', getFileUrl('c')],
    ['Second', null],
  ],
  items: [],
});

describe('a request and its messages arrive in order, with every photo, after', () => {
  testFaultSchedules({
    maxStepIndex: 48,
    async runSchedule(stepIndexes) {
      const { runLaunch, interruptLaunches, readResult } = await createScenario();
      const interruptions = await interruptLaunches(stepIndexes);
      await runLaunch();
      expect(await readResult()).toEqual(getCompleteResult());
      return interruptions;
    },
  });
});

describe.each([
  ['request', 'requestId', () => ({ requestPhotos: undefined, messages: [], items: [] })],
  ['message', 'firstId', () => ({ ...getCompleteResult(), messages: [['Second', null]] })],
])(
  'a discarded %s is on the server exactly if the outcome is sent, after',
  (kind, idKey, getDiscardedResult) => {
    testFaultSchedules({
      maxStepIndex: 48,
      async runSchedule(stepIndexes) {
        const scenario = await createScenario();
        const interruptions = await scenario.interruptLaunches(stepIndexes);
        const outcome = await scenario.runLaunch((outbox) => outbox.discardItem(scenario[idKey]));
        const expectedResults = { sent: getCompleteResult(), discarded: getDiscardedResult() };
        expect(await scenario.readResult()).toEqual(expectedResults[outcome]);
        return interruptions;
      },
    });
  },
);

test('a discard during the write reports that the request was sent', async () => {
  const { requestId, runLaunch, readResult } = await createScenario();
  const outcome = await runLaunch(async (outbox) => {
    await new Promise((resolve) => outbox.subscribe(({ items }) => items[0]?.isWriteAttempted && resolve()));
    return outbox.discardItem(requestId);
  });
  expect([outcome, await readResult()]).toEqual(['sent', getCompleteResult()]);
});

test('the rules refuse a repair in an ended tenancy, and the reason survives a restart', async () => {
  const { runLaunch, readResult } = await createScenario();
  await backend.updateRecord(`tenancies/${tenant.tenancyId}`, { status: 'ended' });
  await runLaunch();
  expect((await readResult()).items[0]).toMatchObject({
    refusalCode: 'tenancy-ended',
    isWriteAttempted: false,
  });
});
