import { randomUUID } from 'node:crypto';
import { REPORT_LIMITS, selectComparedReports } from '../../functions/domain/conditionReports';
import { DAILY_LIMITS } from '../../functions/domain/dailyLimits';
import { createBackend, getRefusalCode } from '../support/backend';
import { deleteAccount } from '../support/personalData';

const START_TIME = new Date('2027-02-20T15:00Z');

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend({ now: START_TIME });
  tenant = await backend.createTenant();
});

const createList = (length, createEntry) => Array.from({ length }, () => createEntry());

function createPhoto(fields) {
  const id = randomUUID();
  return {
    id,
    fileUrl: `media://tenants/${tenant.uid}/photos/${id}.jpg`,
    width: 2048,
    height: 1536,
    ...fields,
  };
}

const createEntry = (fields) => ({ id: randomUUID(), name: 'Entry', ...fields });
const createItem = (fields) => createEntry({ condition: 'good', note: '', photos: [], ...fields });
const createRoom = (fields) => createEntry({ items: [createItem()], ...fields });
const createMeter = (fields) => createEntry({ reading: '41208', photos: [], ...fields });
const createKey = (fields) => createEntry({ count: 2, ...fields });
const createItemFields = (fields) => ({ rooms: [createRoom({ items: [createItem(fields)] })] });

const createInput = (fields) => ({
  reportId: randomUUID(),
  tenancyId: tenant.tenancyId,
  kind: 'move_in',
  ...createItemFields({ condition: 'damaged', note: 'Burn mark', photos: [createPhoto()] }),
  meters: [createMeter({ photos: [createPhoto()] })],
  keys: [createKey()],
  ...fields,
});

const sendReport = (fields, caller = tenant) =>
  getRefusalCode(backend.callFunction(caller, 'createConditionReport', createInput(fields)));
const listReports = () => backend.listRecords('conditionReports');

test('a report is stored with the server’s time, not the caller’s', async () => {
  const { reportId, ...content } = createInput();
  await sendReport({ reportId, ...content, createdAt: 1 });
  const [{ createdAt, ...report }] = await listReports();
  expect(report).toEqual({ id: reportId, ...content });
  expect(createdAt.toDate()).toEqual(START_TIME);
});

test('a repeated id succeeds and changes nothing', async () => {
  const reportId = randomUUID();
  const readUpdateTime = async () =>
    (await backend.firestore.doc(`conditionReports/${reportId}`).get()).updateTime;
  await sendReport({ reportId });
  const updateTime = await readUpdateTime();
  expect(await sendReport({ reportId, kind: 'move_out' })).toBe('accepted');
  expect(await readUpdateTime()).toEqual(updateTime);
});

test('concurrent calls with one id both succeed and store one report', async () => {
  const input = createInput();
  expect(await Promise.all([sendReport(input), sendReport(input)])).toEqual(['accepted', 'accepted']);
  expect(await listReports()).toHaveLength(1);
});

test('the id of another tenancy’s report is refused', async () => {
  const reportId = await backend.addConditionReport(await backend.createTenant());
  expect(await sendReport({ reportId })).toBe('forbidden');
});

test('another tenant’s tenancy is refused', async () => {
  expect(await sendReport({ tenancyId: (await backend.createTenant()).tenancyId })).toBe('forbidden');
});

test.each(['move_in', 'move_out'])('an ended tenancy accepts a %s report', async (kind) => {
  await backend.updateRecord(`tenancies/${tenant.tenancyId}`, { status: 'ended' });
  await sendReport({ kind });
  expect(await listReports()).toMatchObject([{ kind }]);
});

test.each([
  ['another tenant’s area', () => 'media://tenants/other/photos/photo.jpg'],
  ['the insurance area', (uid) => `media://tenants/${uid}/insurance/photo.jpg`],
  ['a parent directory', (uid) => `media://tenants/${uid}/photos/../../other/photos/photo.jpg`],
  ['another scheme', (uid) => `file://tenants/${uid}/photos/photo.jpg`],
])('a photo in %s is refused on an item and on a meter', async (description, getFileUrl) => {
  const photos = [createPhoto(), createPhoto({ fileUrl: getFileUrl(tenant.uid) })];
  expect(await sendReport(createItemFields({ photos }))).toBe('invalid-input');
  expect(await sendReport({ meters: [createMeter({ photos })] })).toBe('invalid-input');
});

test.each([
  ['too-many-rooms', () => ({ rooms: createList(31, createRoom) })],
  // The default input's meter has the 151st photo.
  ['too-many-photos', () => createItemFields({ photos: createList(150, createPhoto) })],
  [
    'too-many-items',
    () => ({ rooms: [createRoom({ items: createList(REPORT_LIMITS.itemCountPerRoom + 1, createItem) })] }),
  ],
  ['too-many-meters', () => ({ meters: createList(REPORT_LIMITS.meterCount + 1, createMeter) })],
  ['too-many-keys', () => ({ keys: createList(REPORT_LIMITS.keyCount + 1, createKey) })],
])('one entry over the limit gives %s and stores nothing', async (expectedCode, createFields) => {
  expect(await sendReport(createFields())).toBe(expectedCode);
  expect(await listReports()).toEqual([]);
});

test.each([
  ['an unknown condition', () => createItemFields({ condition: 'perfect' })],
  ['a blank name', () => createItemFields({ name: ' ' })],
  ['a note over the limit', () => createItemFields({ note: 'x'.repeat(REPORT_LIMITS.noteLength + 1) })],
  ['a duplicate room id', () => ({ rooms: [createRoom({ id: 'hall' }), createRoom({ id: 'hall' })] })],
  ['a negative key count', () => ({ keys: [createKey({ count: -1 })] })],
])('%s is refused', async (description, createFields) => {
  expect(await sendReport(createFields())).toBe('invalid-input');
});

test('a report at every limit, in 4-byte characters, is stored', async () => {
  const createText = (length) => '🏠'.repeat(length);
  const createLongId = () => randomUUID().padEnd(64, '0');
  const createLongFields = (fields) => ({
    id: createLongId(),
    name: createText(REPORT_LIMITS.nameLength),
    ...fields,
  });
  const createFullItem = () =>
    createItem(createLongFields({ condition: 'damaged', note: createText(REPORT_LIMITS.noteLength) }));
  const rooms = createList(REPORT_LIMITS.roomCount, () =>
    createLongFields({ items: createList(REPORT_LIMITS.itemCountPerRoom, createFullItem) }),
  );
  rooms[0].items[0].photos = createList(REPORT_LIMITS.photoCount, () => createPhoto({ id: createLongId() }));
  const meters = createList(REPORT_LIMITS.meterCount, () =>
    createMeter(createLongFields({ reading: createText(REPORT_LIMITS.readingLength) })),
  );
  const keys = createList(REPORT_LIMITS.keyCount, () => createKey(createLongFields()));
  expect(await sendReport({ rooms, meters, keys })).toBe('accepted');
  // JSON is larger than Firestore's encoding of the same strings.
  expect(Buffer.byteLength(JSON.stringify(await listReports()))).toBeLessThan(1024 * 1024);
});

describe('at the daily limit', () => {
  let reportIds;

  beforeEach(async () => {
    reportIds = createList(DAILY_LIMITS.reports.maxCount, randomUUID);
    for (const reportId of reportIds) await sendReport({ reportId });
  });

  test('another report is refused', async () => {
    expect(await sendReport()).toBe('report-limit-reached');
    expect(await listReports()).toHaveLength(reportIds.length);
  });

  test('a repeat still succeeds', async () => {
    expect(await sendReport({ reportId: reportIds.at(-1) })).toBe('accepted');
  });
});

test('account deletion removes the reports of every home and keeps another tenant’s', async () => {
  const formerHome = await backend.createTenant({ user: { uid: tenant.uid, email: tenant.email } });
  await backend.updateRecord(`tenancies/${formerHome.tenancyId}`, { tenantId: null, status: 'invited' });
  await backend.addConditionReport(tenant);
  await backend.addConditionReport(formerHome);
  const otherReportId = await backend.addConditionReport(await backend.createTenant());
  await deleteAccount(backend, tenant);
  expect(await listReports()).toMatchObject([{ id: otherReportId }]);
});

test('a repeated dismissal of the suggestion stores the tenancy once', async () => {
  const { uid, tenancyId } = tenant;
  await backend.callFunction(tenant, 'dismissReportSuggestion', { tenancyId });
  await backend.callFunction(tenant, 'dismissReportSuggestion', { tenancyId });
  expect(await backend.readRecord(`tenants/${uid}`)).toMatchObject({
    dismissedReportTenancyIds: [tenancyId],
  });
});

test('the comparison uses the earliest move-in and the latest move-out', () => {
  const reports = [
    ['move_in', 2],
    ['move_out', 4],
    ['move_in', 1],
    ['move_out', 3],
  ].map(([kind, createdAt]) => ({ kind, createdAt }));
  expect(selectComparedReports(reports)).toMatchObject({
    moveIn: { createdAt: 1 },
    moveOut: { createdAt: 4 },
  });
});
