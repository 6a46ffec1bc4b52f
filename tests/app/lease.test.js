import { randomUUID } from 'node:crypto';
import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import {
  expectNoText,
  expectText,
  findControl,
  findNativeView,
  pressControl,
  queryControl,
  waitUntil,
} from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { restartApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { CACHE_DIRECTORY, phone, setConnected } from '../support/app/phone';
import { PDF_BYTES } from '../support/files';

const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const SAVED_TEXT = 'PDF · saved on this phone';
const REVISED_BYTES = Buffer.concat([PDF_BYTES, Buffer.from('revision 2')]);

const updateTenancy = ({ tenancyId }, fields) => manager.updateRecord(`tenancies/${tenancyId}`, fields);
const listFiles = (directoryName) =>
  [...phone.files]
    .filter(([uri]) => uri.includes(`/${directoryName}/`))
    .map(([, bytes]) => Buffer.from(bytes));
const hasOnlyFile = (directoryName, bytes) =>
  listFiles(directoryName).length === 1 && listFiles(directoryName)[0].equals(bytes);

async function openSavedLease() {
  const tenant = await manager.createTenant();
  const documentId = await manager.shareDocument(tenant, { title: 'Signed agreement', bytes: PDF_BYTES });
  await updateTenancy(tenant, {
    leaseDocumentId: documentId,
    endDate: '2099-07-31',
    noticeDays: 60,
    depositCents: 180_000,
  });
  await openHome(tenant);
  await pressControl('Your lease');
  await expectText(SAVED_TEXT);
  return { ...tenant, documentId };
}

async function openSharedDocument(fields) {
  const tenant = await manager.createTenant();
  const documentId = await manager.shareDocument(tenant, {
    title: 'House rules',
    bytes: PDF_BYTES,
    ...fields,
  });
  await openHome(tenant);
  await pressControl('Documents');
  await pressControl('House rules');
  await findControl('Share');
  return documentId;
}

test('Your lease shows the terms that the console supplies', async () => {
  await openSavedLease();
  await expectText('Ends Jul 31, 2099', '$1,200.00', '$1,800.00', 'By Jun 1, 2099');
});

describe('the lease document', () => {
  test('is saved without being marked as opened', async () => {
    const { documentId } = await openSavedLease();
    expect(await manager.readRecord(`documents/${documentId}`)).not.toHaveProperty('openedAt');
  });

  test('opens offline after the system has purged the cache directory', async () => {
    await openSavedLease();
    setConnected(false);
    [...phone.files.keys()]
      .filter((uri) => uri.startsWith(CACHE_DIRECTORY))
      .forEach((uri) => phone.files.delete(uri));
    await restartApp();
    await pressControl('Documents');
    await pressControl(/^Signed agreement, PDF · saved/);
    expect(await findControl('Share')).toBeOnTheScreen();
  });

  test('is replaced on the phone when its file changes', async () => {
    const { documentId } = await openSavedLease();
    await manager.replaceDocumentFile(documentId, { bytes: REVISED_BYTES, mimeType: 'application/pdf' });
    await waitUntil('the revised pinned file', () => hasOnlyFile('pinned', REVISED_BYTES));
  });

  test('leaves the phone when it is deleted', async () => {
    const { documentId } = await openSavedLease();
    await manager.deleteRecord(`documents/${documentId}`);
    await waitUntil('no pinned file', () => listFiles('pinned').length === 0);
    expect(queryControl('Signed agreement')).toBeNull();
  });

  test('is absent when the tenancy names a document of another tenant', async () => {
    const tenant = await openSavedLease();
    const otherTenant = await manager.createTenant();
    const leaseDocumentId = await manager.shareDocument(otherTenant, {
      title: 'Other lease',
      bytes: PDF_BYTES,
    });
    await updateTenancy(tenant, { leaseDocumentId });
    await expectNoText('Signed agreement');
    await waitUntil('no pinned file', () => listFiles('pinned').length === 0);
    expect(queryControl('Other lease')).toBeNull();
    await expectText('Ends Jul 31, 2099');
  });
});

test('a DOCX is shared with its extension', async () => {
  await openSharedDocument({ bytes: Buffer.from('PK'), mimeType: DOCX_MIME_TYPE });
  await pressControl('Share');
  const { name } = await waitUntil('a shared file', () => phone.sharedFiles[0]);
  expect(name).toBe('House rules.docx');
});

test('an open document loads the file that replaced it at the same URL', async () => {
  const documentId = await openSharedDocument();
  await manager.replaceDocumentFile(documentId, { bytes: REVISED_BYTES, mimeType: 'application/pdf' });
  await waitUntil('the revised download', () => hasOnlyFile('downloads', REVISED_BYTES));
});

test('a deleted unread document leaves no badge', async () => {
  const documentId = await manager.shareDocument(await openHome(), { title: 'Notice', bytes: PDF_BYTES });
  await findControl('Inbox, 1 unread');
  await manager.deleteRecord(`documents/${documentId}`);
  expect(await findControl(/^Inbox$/)).toBeOnTheScreen();
});

test('a receipt links to its payment, which shows the same reference', async () => {
  const tenant = await manager.createTenant();
  const chargeId = await manager.addCharge(tenant, { label: 'March rent' });
  const methodId = await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  const paymentId = randomUUID();
  const input = {
    paymentId,
    tenancyId: tenant.tenancyId,
    chargeIds: [chargeId],
    methodId,
    expectedTotalCents: 123_510,
  };
  const { intentId } = await manager.callFunction(tenant, 'createPaymentIntent', input);
  await manager.paymentGateway.confirm(intentId);
  await manager.callFunction(tenant, 'confirmPayment', { paymentId });
  await openHome(tenant);
  await pressControl('Documents');
  await pressControl(/^March rent, Receipt/);
  expect((await findNativeView('WebView')).props.source.html).toContain(intentId);
  await pressControl('View payment');
  await expectText(intentId);
});
