import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { getMediaPrefix } from '../../functions/domain/media';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  pressControl,
  waitUntil,
} from '../support/app/controls';
import { openHome, openThread, submitSignIn, waitForHome } from '../support/app/flows';
import { createTestServices, launchApp, restartApp, waitForSync } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';
import { PDF_BYTES } from '../support/files';

const MEDIA_REQUESTS = /fakeProviders\/media/;

const listDownloadUris = () => [...phone.files.keys()].filter((uri) => uri.includes('/downloads/'));

/** Launches the app with `watchQuery(database, query, listener)` in place of the database's own, and signs in. */
async function signInWithListeners(tenant, watchQuery, serviceOverrides) {
  const { database, ...services } = createTestServices();
  launchApp({
    ...services,
    ...serviceOverrides,
    database: { ...database, watchQuery: (query, listener) => watchQuery(database, query, listener) },
  });
  await submitSignIn(tenant);
}

async function createTenantWithLease({ noticeCount = 0 } = {}) {
  const tenant = await manager.createTenant();
  const leaseId = await manager.shareDocument(tenant, { title: 'Lease', bytes: PDF_BYTES });
  for (const title of Array(noticeCount).fill('Notice')) {
    await manager.shareDocument(tenant, { title, bytes: PDF_BYTES });
  }
  return { ...tenant, leaseId };
}

async function openLease() {
  await pressControl(/^Lease, Shared/);
  await findControl('Share');
}

async function searchDocuments(text) {
  await pressControl('Documents');
  await fillFields({ 'Search documents': text });
}

async function goOffline() {
  setConnected(false);
  await expectText(/^Offline/);
}

test('a visit that was rescheduled after its detail closed has the new time offline', async () => {
  const { requestId } = await openThread();
  await manager.advanceRequest(requestId, 'scheduled', Date.UTC(2031, 0, 28, 16));
  await findControl(/Add to calendar/);
  await pressControl('Back');
  const visitTime = Date.UTC(2031, 1, 4, 16);
  await manager.advanceRequest(requestId, 'scheduled', visitTime);
  await expectText(/Feb 4/);
  await goOffline();
  await pressControl('Kitchen sink is leaking');
  await pressControl(/Add to calendar/);
  const event = await waitUntil('a calendar event', () => phone.calendarEvents[0]);
  expect(event.startDate).toEqual(new Date(visitTime));
});

describe('documents', () => {
  test('a downloaded lease beyond the first page opens offline after an online restart', async () => {
    await openHome(await createTenantWithLease({ noticeCount: 13 }));
    await searchDocuments('lease');
    await openLease();
    await restartApp();
    await waitForHome();
    setConnected(false);
    await restartApp();
    await searchDocuments('lease');
    await pressControl(/^Lease, Shared/);
    expect(await findControl('Share')).toBeOnTheScreen();
  });

  test('offline, a filter that was empty lists a document that All received since', async () => {
    const tenant = await openHome();
    await pressControl('Documents');
    await pressControl('Shared');
    await expectText('Nothing shared yet');
    await pressControl('All');
    await manager.shareDocument(tenant, { title: 'Lease', bytes: PDF_BYTES });
    await expectText('Lease');
    await goOffline();
    await pressControl('Shared');
    expect(await findControl(/^Lease, Shared/)).toBeOnTheScreen();
  });

  test('a removed document leaves every filter, and its file leaves the phone', async () => {
    const tenant = await openHome(await createTenantWithLease());
    await pressControl('Documents');
    await pressControl('Shared');
    await openLease();
    await pressControl('Back');
    await expectNoText('New');
    await pressControl('All');
    await manager.firestore.doc(`documents/${tenant.leaseId}`).delete();
    await expectText('No documents yet');
    await goOffline();
    await pressControl('Shared');
    await expectText('Nothing shared yet');
    expect(listDownloadUris()).toEqual([]);
  });

  test('the listener returns to one page when a search ends', async () => {
    const limits = [];
    await signInWithListeners(await createTenantWithLease(), (database, query, listener) => {
      if (query.collectionName === 'documents' && query.filters.length === 1) limits.push(query.limit);
      return database.watchQuery(query, listener);
    });
    await waitForHome();
    await searchDocuments('lease');
    await waitForSync();
    await fillFields({ 'Search documents': '' });
    await waitUntil('a third listener', () => limits.length === 3);
    expect(limits).toEqual([12, 10_000, 12]);
  });
});

describe('downloads', () => {
  test('a download is stored outside the directory that is backed up', async () => {
    await openHome(await createTenantWithLease());
    await pressControl('Documents');
    await openLease();
    expect([...phone.files.keys()].filter((uri) => uri.startsWith(phone.documentDirectory))).toEqual([]);
    expect(listDownloadUris()).toHaveLength(1);
  });

  test('a failed download is repeated by Retry', async () => {
    await openHome(await createTenantWithLease());
    phone.blockedRequests = MEDIA_REQUESTS;
    await pressControl('Documents');
    await pressControl(/^Lease, Shared/);
    await expectText('This didn’t download');
    phone.blockedRequests = null;
    await pressControl('Retry');
    expect(await findControl('Share')).toBeOnTheScreen();
  });

  test('a document that was opened offline downloads on reconnection', async () => {
    await openHome(await createTenantWithLease());
    await goOffline();
    await pressControl('Documents');
    await pressControl(/^Lease, Shared/);
    await expectText(/^Open this once/);
    setConnected(true);
    expect(await findControl('Share')).toBeOnTheScreen();
  });

  test('a photo stays on screen when the connection drops', async () => {
    const { uid, requestId } = await openThread();
    const { url } = await manager.mediaStore.upload(
      { bytes: PDF_BYTES },
      `${getMediaPrefix(uid, 'shared')}photo`,
    );
    await manager.sendMessage(requestId, '', { photoUrl: url });
    const queryPhoto = () =>
      screen.UNSAFE_queryAllByType(Image).find(({ props }) => props.source.uri?.includes('/downloads/'));
    const photo = await waitUntil('the photo', queryPhoto);
    await goOffline();
    expect(queryPhoto() === photo).toBe(true);
  });
});

test('a missing index is reported once and is not blamed on the connection', async () => {
  const reportError = jest.fn();
  const error = Object.assign(new Error('The query requires an index'), { code: 'failed-precondition' });

  function watchQuery(database, query, listener) {
    if (query.collectionName !== 'documents') return database.watchQuery(query, listener);
    const timer = setTimeout(() => listener.onError(error));
    return () => clearTimeout(timer);
  }

  await signInWithListeners(await manager.createTenant(), watchQuery, {
    crashReporter: { setUser() {}, reportError },
  });
  await pressControl('Documents');
  await expectText(/^Something went wrong on our side/);
  expect(reportError.mock.calls).toEqual([[error]]);
});

test('offline, a filter with no documents agrees with a complete All', async () => {
  const tenant = await manager.createTenant();
  await manager.shareDocument(tenant, { title: 'Lease', bytes: PDF_BYTES });
  await openHome(tenant);
  setConnected(false);
  await pressControl('Documents');
  await pressControl('Receipts');
  await expectText('No receipts yet');
});
