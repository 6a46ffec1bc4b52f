import { getMediaPrefix } from '../../functions/domain/media';
import {
  expectNoText,
  expectText,
  findControl,
  pressControl,
  queryControl,
  waitUntil,
} from '../support/app/controls';
import { openHome, openThread } from '../support/app/flows';
import { manager, waitForRecords } from '../support/app/manager';
import { holdRequests, phone, setConnected } from '../support/app/phone';
import { JPEG_BYTES } from '../support/files';

const MEDIA_REQUESTS = /fakeProviders\/media/;
const DUPLICATE_MESSAGE = 'You’ve already reported this. Add any news here.';

const waitForSharedFile = () => waitUntil('a shared file', () => phone.sharedFiles[0]);

const addFollowUp = (tenant, fields) =>
  manager.addRequest(tenant, {
    title: 'Sink leaks again',
    description: 'The new washer gave way.',
    previousRequestId: tenant.requestId,
    ...fields,
  });

/** Opens a request with two photos that are not on the phone. */
async function openRequestWithPhotos() {
  const tenant = await manager.createTenant();
  const photos = [];
  for (const id of ['first', 'second']) {
    const path = `${getMediaPrefix(tenant.uid, 'photos')}${id}.jpg`;
    const { url } = await manager.mediaStore.upload({ bytes: JPEG_BYTES }, path);
    photos.push({ id, fileUrl: url, width: 1536, height: 2048 });
  }
  await manager.addRequest(tenant, { photos });
  await openHome(tenant);
  await pressControl('Kitchen sink is leaking');
}

describe('history', () => {
  test('the original and its follow-up link to each other', async () => {
    await addFollowUp(await openThread({ status: 'resolved', createdAt: Date.UTC(2024, 2, 5, 18) }));
    await pressControl(/^Follow-up, .*, Reported$/);
    await expectText('The new washer gave way.');
    await findControl('Original request, Mar 5, 2024, Resolved');
  });

  test('several follow-ups of one request list each other', async () => {
    const tenant = await openThread({ status: 'resolved' });
    await addFollowUp(tenant, { status: 'cancelled' });
    await addFollowUp(tenant);
    await pressControl(/^Follow-up 2, /);
    await findControl(/^Original request, /);
    await findControl(/^Follow-up 1, .*, Cancelled$/);
  });

  test('a follow-up says that the original was removed', async () => {
    const tenant = await openThread({ status: 'resolved' });
    await addFollowUp(tenant);
    await pressControl(/^Follow-up, /);
    await findControl(/^Original request, /);
    await manager.firestore.doc(`maintenanceRequests/${tenant.requestId}`).delete();
    await expectText('Your manager removed an earlier request for this repair.');
    expect(queryControl(/^Original request, /)).toBeNull();
  });
});

describe('Still not fixed', () => {
  test('opens a follow-up that another phone filed', async () => {
    await addFollowUp(await openThread({ status: 'resolved' }));
    await findControl(/^Follow-up, /);
    await pressControl('Still not fixed');
    await expectText(DUPLICATE_MESSAGE, 'The new washer gave way.');
  });

  test('opens a queued follow-up', async () => {
    await openThread({ status: 'resolved' });
    setConnected(false);
    await pressControl('Still not fixed');
    await pressControl('Send request');
    await findControl(/^Original request, /);
    await pressControl('Back');
    await findControl(/^Follow-up, .*, Not sent yet$/);
    await pressControl('Still not fixed');
    await expectText(DUPLICATE_MESSAGE, /^The problem is still there/);
    expect(queryControl('Send request')).toBeNull();
  });

  test('files a new follow-up after a cancelled one', async () => {
    const tenant = await openThread({ status: 'resolved' });
    await addFollowUp(tenant, { status: 'cancelled' });
    await findControl(/^Follow-up, .*, Cancelled$/);
    await pressControl('Still not fixed');
    await pressControl('Send request');
    await waitForRecords('maintenanceRequests', { previousRequestId: tenant.requestId, status: 'reported' });
  });

  test('links a new follow-up to the newest resolved request', async () => {
    const followUpId = await addFollowUp(await openThread({ status: 'resolved' }), { status: 'resolved' });
    await findControl(/^Follow-up, /);
    await pressControl('Still not fixed');
    await pressControl('Send request');
    await waitForRecords('maintenanceRequests', { previousRequestId: followUpId });
  });

  test('the form leads to a follow-up that arrives while it is open', async () => {
    const tenant = await openThread({ status: 'resolved' });
    await pressControl('Still not fixed');
    await findControl('Send request');
    await addFollowUp(tenant);
    await pressControl(/already has an open request/);
    await expectText('The new washer gave way.');
  });
});

describe('record', () => {
  test.each([
    ['the original', []],
    ['the follow-up', [/^Follow-up, /]],
  ])('sharing from %s gives the whole chain in order', async (_, controlNames) => {
    const tenant = await openThread({ status: 'resolved' });
    await manager.sendMessage(tenant.requestId, 'Washer replaced');
    await manager.sendMessage(await addFollowUp(tenant), 'Pipe ordered');
    await manager.addRequest(tenant, { title: 'Unrelated repair' });
    for (const controlName of controlNames) await pressControl(controlName);
    await pressControl('Share repair record');
    const { name, text } = await waitForSharedFile();
    expect(name).toMatch(/Kitchen sink is leaking/);
    expect(text).toMatch(/Drips from the pipe.*Washer replaced.*The new washer gave way.*Pipe ordered/s);
    expect(text).not.toContain('Unrelated repair');
  });

  test('a question has no repair fields', async () => {
    await openThread({ isQuestion: true, category: 'other' });
    await pressControl('Share question record');
    const { text } = await waitForSharedFile();
    expect(text).toContain('<h1>Question record</h1>');
    expect(text).not.toMatch(/Permission to enter|Category|Time open/);
  });

  describe('when photo downloads fail', () => {
    beforeEach(async () => {
      phone.blockedRequests = MEDIA_REQUESTS;
      await openRequestWithPhotos();
      await pressControl('Share repair record');
      await expectText('2 photos didn’t download');
    });

    test('closing the prompt shares nothing', async () => {
      await pressControl('Close');
      await expectNoText('2 photos didn’t download');
      expect(phone.sharedFiles).toEqual([]);
    });

    test('Try again shares the photos, scaled for print', async () => {
      phone.blockedRequests = null;
      await pressControl('Try again');
      expect((await waitForSharedFile()).text.match(/<img /g)).toHaveLength(2);
      expect(new Set(phone.bitmaps.map(({ height }) => height))).toEqual(new Set([1024]));
    });

    test('a record without them says how many are missing', async () => {
      await pressControl('Share without 2 photos');
      expect((await waitForSharedFile()).text).toContain('2 photos could not be retrieved.');
    });
  });

  test('an export is dropped when the tenant leaves the screen', async () => {
    const tenant = await openThread();
    await manager.addRequest(tenant, { title: 'Door sticks' });
    const releaseRequests = holdRequests(/runQuery/);
    await pressControl('Share repair record');
    await pressControl('Back');
    await pressControl('Door sticks');
    releaseRequests();
    await pressControl('Share repair record');
    await waitUntil('the second record', () =>
      phone.sharedFiles.some(({ name }) => name.includes('Door sticks')),
    );
    expect(phone.sharedFiles).toHaveLength(1);
  });
});
