import { screen, waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, fillFields, findControl, pressControl } from '../support/app/controls';
import {
  fillRequest,
  openHome,
  openThread,
  sendMessage,
  sendRequest,
  submitSignIn,
  waitForHome,
} from '../support/app/flows';
import { createTestServices, launchApp, restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { addCacheFile, createPickerResult, phone, setConnected } from '../support/app/phone';

const ALREADY_SENT_TEXT = 'It had already been sent, so it wasn’t discarded.';

/** Signs in as a new tenant, with the services that `getOverrides(services)` replaces. */
async function openHomeWith(getOverrides) {
  const tenant = await manager.createTenant();
  const services = createTestServices();
  launchApp({ ...services, ...getOverrides(services) });
  await submitSignIn(tenant);
  await waitForHome();
  return tenant;
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

/** Opens the library and dismisses the sheet. The picker returns when the returned function is called. */
async function startImport(controlName) {
  const { promise, resolve } = createDeferred();
  phone.pickerResult = promise;
  await pressControl(controlName);
  await pressControl('Choose from library');
  await pressControl('Close');
  await expectText('Preparing photos…');
  return resolve;
}

function createResultWithUnreadablePhoto() {
  const { assets } = createPickerResult(3);
  return { assets: [assets[0], { uri: addCacheFile('not an image') }, ...assets.slice(1)] };
}

describe('Discard', () => {
  test('says that the request was sent if the signal returned behind the dialog', async () => {
    const { tenancyId } = await openHome();
    setConnected(false);
    await sendRequest();
    await pressControl('Discard');
    setConnected(true);
    await waitForRecords('maintenanceRequests', { tenancyId });
    await pressControl('Discard request');
    await expectText(ALREADY_SENT_TEXT);
  });

  test('says offline, after a restart, that an unanswered write may have been sent', async () => {
    // The write does not reach the server, whose snapshot could confirm it before the signal drops.
    const createRequest = jest.fn(() => new Promise(() => {}));
    await openHomeWith(({ database }) => ({ database: { ...database, createRequest } }));
    await sendRequest();
    await waitFor(() => expect(createRequest).toHaveBeenCalled());
    setConnected(false);
    await restartApp();
    await pressControl('Kitchen sink is leaking');
    await expectText(/^It may have arrived/);
    await pressControl('Discard');
    await pressControl('Discard request');
    await expectText('It may already have been sent');
  });
});

describe('photos that are still being prepared', () => {
  test('are sent with the request', async () => {
    const { tenancyId } = await openHome();
    await fillRequest();
    const finishImport = await startImport('Add photos');
    await pressControl('Send request');
    finishImport(createPickerResult(6));
    expect((await waitForRecords('maintenanceRequests', { tenancyId }))[0].photos).toHaveLength(6);
  });

  test('are sent with the message', async () => {
    const { requestId } = await openThread();
    await fillFields({ 'Message your manager': 'Here it is' });
    const finishImport = await startImport('Attach a photo');
    await pressControl('Send message');
    finishImport(createPickerResult(1));
    const [{ photoUrl }] = await waitForRecords(`maintenanceRequests/${requestId}/messages`, {});
    expect(photoUrl).toMatch(/^media:/);
  });

  test('keep the form open if one is unreadable, with the others attached and that one named', async () => {
    await openHome();
    await fillRequest();
    const finishImport = await startImport('Add photos');
    await pressControl('Send request');
    finishImport(createResultWithUnreadablePhoto());
    await expectText(/^Photo 2 of the 4 you chose couldn’t be read/, 'Photos · 3 of 6');
    expect(await findControl('Send request')).not.toBeBusy();
  });
});

describe('a failed photo', () => {
  test('is retried while another photo uploads', async () => {
    const paths = [];
    const state = { isFailing: true, uploadedCount: 0 };
    await openHomeWith(({ mediaStore }) => ({
      mediaStore: {
        ...mediaStore,
        async upload(file, path, options) {
          paths.push(path);
          if (path !== paths[0]) await new Promise(() => {});
          if (state.isFailing) throw new Error('Upload failed');
          const result = await mediaStore.upload(file, path, options);
          state.uploadedCount += 1;
          return result;
        },
      },
    }));
    await sendRequest({ photoCount: 2 });
    await findControl(/^Retry photo/);
    state.isFailing = false;
    await pressControl(/^Retry photo/);
    await waitFor(() => expect(state.uploadedCount).toBe(1));
  });

  test('is named as the reason that a later message waits', async () => {
    await openHome();
    phone.blockedRequests = /uploadMedia/;
    await sendRequest({ photoCount: 1 });
    await sendMessage('Any news?');
    await expectText('Not sent yet · Waiting for a photo');
  });
});

describe('a repair whose tenancy ended before it was sent', () => {
  async function sendRefusedRequest() {
    const { tenancyId } = await openHome();
    setConnected(false);
    await sendRequest();
    await manager.updateRecord(`tenancies/${tenancyId}`, { status: 'ended' });
    setConnected(true);
    await expectText(/^This tenancy has ended, so repairs can’t be reported/);
  }

  test('says Not sent in the header and on the card', async () => {
    await sendRefusedRequest();
    expect(screen.getAllByText('Not sent')).toHaveLength(2);
  });

  test('is listed once on the Requests tab', async () => {
    await sendRefusedRequest();
    await pressControl('Back');
    await pressControl('Requests');
    await expectText('No open requests');
    expect(screen.getAllByText(/^Kitchen sink is leaking/)).toHaveLength(1);
  });
});

describe('the Requests tab', () => {
  test('shows a repair whose tenancy ended with its reason, and copies its text', async () => {
    const copyText = jest.fn();
    const { tenancyId } = await openHomeWith(({ sharing }) => ({ sharing: { ...sharing, copyText } }));
    setConnected(false);
    await sendRequest({ photoCount: 1 });
    await pressControl('Back');
    await pressControl('Requests');
    await manager.updateRecord(`tenancies/${tenancyId}`, { status: 'ended' });
    setConnected(true);
    await expectText('This tenancy has ended, so repairs can’t be reported');
    await pressControl('Copy text');
    expect(copyText).toHaveBeenCalledWith(
      'Kitchen sink is leaking\nDrips from the pipe whenever the tap runs.',
    );
  });

  test('shows the messages of a deleted request, also after an offline restart, until they are discarded', async () => {
    const { requestId } = await openThread();
    setConnected(false);
    await sendMessage('First');
    await sendMessage('Second');
    await pressControl('Back');
    await manager.deleteRecord(`maintenanceRequests/${requestId}`);
    setConnected(true);
    await findControl('Copy text');
    setConnected(false);
    await restartApp();
    await pressControl('Requests');
    await expectText('The request that this belongs to was removed', /^First\s+Second$/);
    await pressControl('Discard what wasn’t sent');
    await pressControl('Discard it');
    await expectNoText(/Second/);
  });
});
