import { createBackend } from '../support/backend';
import { PDF_BYTES } from '../support/files';
import { deleteAccount } from '../support/personalData';

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend({ now: '2027-03-01T15:00Z' });
  tenant = await backend.createTenant();
});

describe('the notice reminder', () => {
  // The deadline is June 1, and 09:00 in New York on May 18 is 13:00 UTC.
  const LEASE = { endDate: '2027-07-31', noticeDays: 60 };
  const updateTenancy = (fields) => backend.updateRecord(`tenancies/${tenant.tenancyId}`, fields);

  async function listTitlesAt(time) {
    await backend.deliverTriggers();
    await backend.runJobAt('sendLeaseReminders', time);
    return (await backend.readInbox(tenant, /Give notice/)).map(({ title }) => title);
  }

  beforeEach(() => updateTenancy(LEASE));

  test('comes once, at 09:00 in the property’s zone two weeks before the deadline', async () => {
    expect(await listTitlesAt('2027-05-18T12:45Z')).toEqual([]);
    expect(await listTitlesAt('2027-05-18T13:00Z')).toEqual(['Moving out? Give notice by Jun 1, 2027']);
    expect(await listTitlesAt('2027-05-19T13:00Z')).toHaveLength(1);
  });

  test.each([
    ['2027-06-02T03:45Z', 1],
    ['2027-06-02T04:00Z', 0],
  ])('a first run at %s sends %i', async (time, expectedCount) => {
    expect(await listTitlesAt(time)).toHaveLength(expectedCount);
  });

  test('a new end date gets its own reminder, and a restored one no second', async () => {
    await listTitlesAt('2027-05-18T13:00Z');
    await updateTenancy({ endDate: '2027-08-02' });
    expect(await listTitlesAt('2027-05-20T13:00Z')).toHaveLength(2);
    await updateTenancy(LEASE);
    expect(await listTitlesAt('2027-05-21T13:00Z')).toHaveLength(2);
  });

  test.each([{ status: 'ended' }, { noticeDays: '60' }, { noticeDays: -1 }, { endDate: '31/07/2027' }])(
    'is not sent after the change %j',
    async (fields) => {
      await backend.deliverTriggers();
      await updateTenancy(fields);
      expect(await listTitlesAt('2027-05-18T13:00Z')).toEqual([]);
    },
  );

  test('is scheduled by the migration for a lease that was written before the deploy', async () => {
    await backend.deliverTriggers();
    await backend.deleteRecord(`leaseReminders/${tenant.tenancyId}`);
    await backend.runJob('migrateLeaseReminders');
    expect(await listTitlesAt('2027-05-18T13:00Z')).toHaveLength(1);
  });

  test('is not stored for a deleted account', async () => {
    await backend.deliverTriggers();
    await deleteAccount(backend, tenant);
    expect(await listTitlesAt('2027-05-18T13:00Z')).toEqual([]);
  });

  test('reaches a tenant who joins after it was due', async () => {
    backend.setTime('2027-05-18T13:00Z');
    const invite = await backend.createInvite({ terms: LEASE });
    await listTitlesAt('2027-05-20T13:00Z');
    tenant = { ...invite, ...(await backend.createUser(invite.email)) };
    await backend.callFunction(tenant, 'redeemInvite', { code: invite.code, fullName: 'Sam Lee' });
    expect(await listTitlesAt('2027-05-20T13:15Z')).toHaveLength(1);
  });
});

describe('a shared document', () => {
  let documentId;
  const readVersion = async () => (await backend.readRecord(`documents/${documentId}`)).fileVersion;
  const listTitles = async () => (await backend.readInbox(tenant, /document/)).map(({ title }) => title);

  beforeEach(async () => {
    documentId = await backend.shareDocument(tenant, { title: 'House rules', bytes: PDF_BYTES });
  });

  test('replaced at the same URL gets a file version and one notification', async () => {
    await listTitles();
    await backend.replaceDocumentFile(documentId, { bytes: PDF_BYTES, mimeType: 'application/pdf' });
    expect(await listTitles()).toEqual([
      'Your landlord shared a document',
      'Your landlord updated a document',
    ]);
    expect(await readVersion()).toBeGreaterThan(0);
  });

  test('gets a file version from a console write to a field that no schema names', async () => {
    await listTitles();
    await backend.updateRecord(`documents/${documentId}`, { byteCount: 12 });
    expect(await listTitles()).toHaveLength(1);
    expect(await readVersion()).toBeGreaterThan(0);
  });

  test('gets no file version and no notification from being opened', async () => {
    await listTitles();
    await backend.callFunction(tenant, 'markDocumentOpened', { documentId });
    expect(await listTitles()).toHaveLength(1);
    expect(await readVersion()).toBeUndefined();
  });

  test('takes its inbox row with it when it is deleted', async () => {
    expect(await listTitles()).toHaveLength(1);
    await backend.deleteRecord(`documents/${documentId}`);
    expect(await listTitles()).toEqual([]);
  });
});
