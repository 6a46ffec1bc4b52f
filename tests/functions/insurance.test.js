import { randomUUID } from 'node:crypto';
import { getInsurancePath, toFileUrl } from '../../functions/domain/media';
import { createBackend, getRefusalCode } from '../support/backend';
import { OVERSIZED_PDF_BYTES, PDF_BYTES } from '../support/files';

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend({ now: '2027-03-01T15:00Z' });
  tenant = await backend.createTenant();
});

async function savePolicy({ bytes = PDF_BYTES, uploadId = randomUUID(), ...fields } = {}) {
  await backend.mediaStore.upload({ bytes }, getInsurancePath(tenant.uid, uploadId));
  const policy = {
    insurer: 'Harbor Mutual',
    policyNumber: 'HM-1',
    startDate: '2026-06-01',
    expiryDate: '2027-06-01',
    ...fields,
  };
  return getRefusalCode(
    backend.callFunction(tenant, 'saveInsurancePolicy', { tenancyId: tenant.tenancyId, uploadId, ...policy }),
  );
}

const readPolicy = () => backend.readRecord(`insurancePolicies/${tenant.tenancyId}`);
const listArchivedFlags = async () =>
  (await backend.listRecords('documents')).map(({ isArchived }) => isArchived).sort();

async function runReminders(...times) {
  for (const time of times) await backend.runJobAt('sendInsuranceReminders', time);
}

test('concurrent uploads leave one current policy and archive the other', async () => {
  await Promise.all([savePolicy(), savePolicy()]);
  expect(await listArchivedFlags()).toEqual([false, true]);
});

test('a repeated save does not archive its own file', async () => {
  const uploadId = randomUUID();
  await savePolicy({ uploadId });
  await savePolicy({ uploadId });
  expect(await listArchivedFlags()).toEqual([false]);
});

test.each([
  ['file-type-unsupported', { bytes: Buffer.from('my policy') }],
  ['file-too-large', { bytes: OVERSIZED_PDF_BYTES }],
  ['invalid-input', { expiryDate: '2026-06-01' }],
  ['invalid-input', { expiryDate: '2027-02-30' }],
])('a replacement refused with %s keeps the old policy', async (expectedCode, fields) => {
  await savePolicy();
  expect(await savePolicy({ policyNumber: 'HM-2', ...fields })).toBe(expectedCode);
  expect(await readPolicy()).toMatchObject({ policyNumber: 'HM-1' });
});

test('removing a policy deletes its record, its document and its file', async () => {
  const uploadId = randomUUID();
  await savePolicy({ uploadId });
  await backend.callFunction(tenant, 'removeInsurancePolicy', {
    tenancyId: tenant.tenancyId,
    documentId: (await readPolicy()).documentId,
  });
  expect(await readPolicy()).toBeNull();
  expect(await backend.listRecords('documents')).toEqual([]);
  expect(await backend.mediaStore.read(toFileUrl(getInsurancePath(tenant.uid, uploadId)))).toBeNull();
});

test('reminders go out at 30 and 7 days, once each', async () => {
  await savePolicy();
  await runReminders(
    '2027-05-01T15:00Z',
    '2027-05-02T15:00Z',
    '2027-05-03T15:00Z',
    '2027-05-25T15:00Z',
    '2027-05-26T15:00Z',
  );
  expect((await backend.readInbox(tenant, /insurance/)).map(({ title }) => title)).toEqual([
    'Your renters insurance expires in 30 days',
    'Your renters insurance expires in 7 days',
  ]);
});

test('days are counted by the property’s date, not UTC', async () => {
  await savePolicy();
  await runReminders('2027-05-02T02:00Z');
  expect((await readPolicy()).remindersSent).toEqual([]);
});

test('a policy uploaded with 5 days left gets only the 7-day reminder', async () => {
  await savePolicy({ expiryDate: '2027-03-06' });
  await runReminders('2027-03-01T15:15Z', '2027-03-02T15:00Z');
  expect((await readPolicy()).remindersSent).toEqual([7]);
});

test('a run that missed the 30-day mark sends only the nearest reminder', async () => {
  await savePolicy();
  await runReminders('2027-03-01T15:15Z', '2027-05-28T15:00Z');
  expect(await backend.readInbox(tenant, /insurance/)).toHaveLength(1);
});
