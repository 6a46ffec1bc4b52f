import { getMediaPrefix } from '../../functions/domain/media';
import {
  expectNoText,
  expectText,
  findControl,
  pressControl,
  queryControl,
  waitUntil,
} from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { manager } from '../support/app/manager';
import { phone } from '../support/app/phone';
import { JPEG_BYTES } from '../support/files';

const MEDIA_REQUESTS = /fakeProviders\/media/;

const waitForSharedFile = () => waitUntil('a shared file', () => phone.sharedFiles[0]);
const openLink = (path) => phone.emit('url', { url: `porchlight://${path}` });
const isPhotoRequested = (id) => phone.requestedUrls.some((url) => url.includes(`${id}.jpg`));

const createItem = (name, condition, fields) => ({
  id: name,
  name,
  condition,
  note: '',
  photos: [],
  ...fields,
});
const createRoom = (name, items) => ({ id: name, name, items });

function uploadPhotos(tenant, ids) {
  return Promise.all(
    ids.map(async (id) => {
      const path = `${getMediaPrefix(tenant.uid, 'photos')}${id}.jpg`;
      const { url } = await manager.mediaStore.upload({ bytes: JPEG_BYTES }, path);
      return { id, fileUrl: url, width: 1536, height: 2048 };
    }),
  );
}

async function addMoveIn(tenant, photoIds = []) {
  const photos = await uploadPhotos(tenant, photoIds);
  return manager.addConditionReport(tenant, {
    createdAt: manager.createDate(Date.UTC(2024, 7, 2, 18)),
    rooms: [
      createRoom('Kitchen', [
        createItem('Countertop', 'damaged', { note: 'Burn mark by the stove', photos }),
        createItem('Floor', 'good'),
      ]),
      createRoom('Hall', [createItem('Door', 'good')]),
    ],
    meters: [{ id: 'gas', name: 'Gas', reading: '0412', photos: [] }],
    keys: [{ id: 'front', name: 'Front door', count: 2 }],
  });
}

async function addMoveOut(tenant) {
  const photos = await uploadPhotos(tenant, ['tile']);
  return manager.addConditionReport(tenant, {
    kind: 'move_out',
    createdAt: manager.createDate(Date.UTC(2025, 6, 31, 18)),
    rooms: [
      createRoom('Kitchen', [
        createItem('Countertop', 'damaged'),
        createItem('Floor', 'damaged', { note: 'One cracked tile', photos }),
      ]),
    ],
    meters: [{ id: 'gas', name: 'Gas', reading: '0977', photos: [] }],
    keys: [{ id: 'front', name: 'Front door', count: 1 }],
  });
}

async function openReport(photoIds) {
  const tenant = await manager.createTenant();
  const reportId = await addMoveIn(tenant, photoIds);
  await openHome(tenant);
  openLink(`reports/${reportId}`);
  await expectText('Burn mark by the stove');
}

async function openComparison() {
  const tenant = await manager.createTenant();
  await Promise.all([
    addMoveIn(tenant, ['burn']),
    addMoveOut(tenant),
    manager.addRequest(tenant, { title: 'Oven is cold', status: 'resolved' }),
    manager.addRequest(tenant, { title: 'Can I get a cat?', status: 'resolved', isQuestion: true }),
  ]);
  await openHome(tenant);
  openLink('comparison');
  await expectText('One cracked tile');
}

describe('report', () => {
  test('shows the server’s date and what the tenant recorded', async () => {
    await openReport();
    await expectText(/^Dated Aug 2, 2024 at /, 'Damaged', 'Reading: 0412', '2 keys');
  });

  test('a photo without a thumbnail downloads only in the viewer', async () => {
    await openReport(['first', 'second', 'third', 'fourth']);
    await waitUntil('the third thumbnail', () => isPhotoRequested('third'));
    expect(isPhotoRequested('fourth')).toBe(false);
    await pressControl('Countertop, open photo 3 of 4');
    await pressControl('Next photo');
    await waitUntil('the fourth photo', () => isPhotoRequested('fourth'));
  });

  test('shares as a PDF with its date and every photo', async () => {
    await openReport(['first', 'second', 'third', 'fourth']);
    await pressControl('Share as PDF');
    const { name, text } = await waitForSharedFile();
    expect(name).toBe('Move-in report - 2024-08-02.pdf');
    expect(text).toMatch(/Aug 2, 2024 at .*Burn mark by the stove/s);
    expect(text.match(/<img /g)).toHaveLength(4);
  });

  test('asks before it shares without a photo', async () => {
    phone.blockedRequests = MEDIA_REQUESTS;
    await openReport(['first']);
    await pressControl('Share as PDF');
    await findControl('Try again');
    expect(phone.sharedFiles).toEqual([]);
    await pressControl('Share without 1 photo');
    expect((await waitForSharedFile()).text).toContain('1 photo could not be retrieved.');
  });

  test('a link to an unknown report says that it is missing', async () => {
    await openHome();
    openLink('reports/unknown');
    await expectText('This report isn’t here');
  });
});

describe('comparison', () => {
  test('shows both dates and a badge for each item of the first room', async () => {
    await openComparison();
    await expectText('Aug 2, 2024', 'Jul 31, 2025', 'Noted at move-in', 'Changed');
  });

  test('a chip shows a room that only one report has', async () => {
    await openComparison();
    await pressControl('Hall');
    await expectText('This room is only in the move-in report.', 'Not in this report');
    await expectNoText('One cracked tile');
  });

  test('lists repairs and omits questions', async () => {
    await openComparison();
    await findControl(/^Oven is cold, Reported /);
    expect(queryControl(/^Can I get a cat\?, Reported /)).toBeNull();
  });

  test('shares as a PDF with every room, both reports’ photos and the repairs', async () => {
    await openComparison();
    await pressControl('Share as PDF');
    const { text } = await waitForSharedFile();
    expect(text).toMatch(/Kitchen.*Hall.*0412.*0977.*2 keys.*1 key.*Oven is cold/s);
    expect(text).not.toContain('Can I get a cat?');
    expect(text.match(/<img /g)).toHaveLength(2);
  });

  test('is empty until the move-out report arrives', async () => {
    const tenant = await manager.createTenant();
    await addMoveIn(tenant);
    await openHome(tenant);
    openLink('comparison');
    await expectText('Nothing to compare yet');
    await addMoveOut(tenant);
    await expectText('One cracked tile', 'No repairs were reported through Porchlight.');
  });
});
