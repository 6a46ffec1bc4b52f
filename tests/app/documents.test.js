import { fireEvent, screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import { Platform } from 'react-native';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  findNativeView,
  pressControl,
  waitUntil,
} from '../support/app/controls';
import { openHome, openThread } from '../support/app/flows';
import { restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { holdRequests, phone, setConnected } from '../support/app/phone';
import { chooseFile, fillPolicy } from '../support/app/policyFlows';
import { OVERSIZED_PDF_BYTES, PDF_BYTES } from '../support/files';

/** Resolves once the document has downloaded. */
async function openSharedDocument(fields) {
  const tenant = await manager.createTenant();
  await manager.shareDocument(tenant, { title: 'Lease', bytes: PDF_BYTES, ...fields });
  await openHome(tenant);
  await pressControl('Documents');
  await pressControl(fields?.kind === 'receipt' ? /^Lease, Receipt/ : /^Lease, .*New$/);
  await findControl('Share');
}

/** Resolves to the last WebView whose process ended. */
async function endWebViewProcess(repeatCount = 1) {
  const eventName = Platform.select({ ios: 'contentProcessDidTerminate', android: 'renderProcessGone' });
  let webView;
  for (let index = 0; index < repeatCount; index += 1) {
    webView = await findNativeView('WebView');
    fireEvent(webView, eventName, { nativeEvent: {} });
  }
  return webView;
}

const waitForSharedFile = () => waitUntil('a shared file', () => phone.sharedFiles[0]);

describe('insurance', () => {
  test('check 10: a PDF that expires in 30 days gets the 30-day reminder once', async () => {
    const { uid, tenancyId } = await openHome();
    await fillPolicy({ daysLeft: 30 });
    await pressControl('Save policy');
    await expectText('30 days left');
    await manager.runJob('sendInsuranceReminders');
    await manager.runJob('sendInsuranceReminders');
    expect(await manager.listRecords('notifications', { tenantId: uid, kind: 'insurance' })).toHaveLength(1);
    expect(await manager.readRecord(`insurancePolicies/${tenancyId}`)).toMatchObject({ remindersSent: [30] });
  });

  test.each(['POLICY.PDF', 'my policy 2027'])('a PDF named %j is accepted by content', async (fileName) => {
    const { tenancyId } = await openHome();
    await fillPolicy({ fileName });
    await pressControl('Save policy');
    expect(await waitForRecords('documents', { tenancyId })).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  test.each([
    [/^That file isn’t a PDF/, Buffer.from('my policy')],
    [/^That file is over 15 MB/, OVERSIZED_PDF_BYTES],
  ])('a bad file is refused with %p', async (message, bytes) => {
    await openHome();
    await pressControl('Renters insurance');
    await pressControl('Add policy');
    await chooseFile('policy.pdf', bytes);
    await expectText(message);
  });

  test('an expiry before the start is refused', async () => {
    await openHome();
    await fillPolicy({ daysLeft: -200 });
    await pressControl('Save policy');
    await expectText('Choose an expiry date after the start date.');
  });

  describe('a save that ends after the form was left', () => {
    let releaseRequests;

    beforeEach(async () => {
      await openHome();
      await fillPolicy();
      releaseRequests = holdRequests(/saveInsurancePolicy/);
      await pressControl('Save policy');
      await pressControl('Back');
    });

    test('leaves New Request open', async () => {
      await pressControl('Back');
      await pressControl('New request');
      releaseRequests();
      await expectText('Policy saved');
      expect(await findControl('Send request')).toBeOnTheScreen();
    });

    test('keeps what was typed since', async () => {
      await pressControl('Add policy');
      await fillFields({ 'Policy number': 'HM-2' });
      releaseRequests();
      await expectText('Policy saved');
      await pressControl('Back');
      await pressControl('Replace policy');
      expect(await findControl('Policy number')).toHaveDisplayValue('HM-2');
    });
  });

  test('a failed upload keeps the typed fields and can be repeated', async () => {
    await openHome();
    await fillPolicy();
    phone.blockedRequests = /uploadMedia/;
    await pressControl('Save policy');
    await expectText(/^That didn’t upload/);
    phone.blockedRequests = null;
    await pressControl('Save policy');
    await expectText('Active', 'HM-204817');
  });
});

describe('viewer', () => {
  test('opening a shared document clears its New mark', async () => {
    await openSharedDocument();
    await pressControl('Back');
    await expectNoText('New');
  });

  test('an opened document opens again offline', async () => {
    await openSharedDocument();
    setConnected(false);
    await restartApp();
    await pressControl('Documents');
    await pressControl('Lease');
    expect(await findControl('Share')).toBeOnTheScreen();
    expect(await findNativeView('WebView')).toBeTruthy();
  });

  test('the PDF viewer starts before the download has finished', async () => {
    await manager.shareDocument(await openHome(), { title: 'Lease', bytes: PDF_BYTES });
    phone.stalledRequests = /fakeProviders\/media/;
    await pressControl('Documents');
    await pressControl('Lease');
    await findNativeView('WebView');
    expect(screen.getByLabelText('Downloading')).toBeOnTheScreen();
  });

  test('the WebView refuses to navigate', async () => {
    await openSharedDocument();
    expect(
      (await findNativeView('WebView')).props.onShouldStartLoadWithRequest({ url: 'https://example.com' }),
    ).toBe(false);
  });

  test('a password-protected PDF says so and can still be shared', async () => {
    await openSharedDocument();
    fireEvent(await findNativeView('WebView'), 'message', {
      nativeEvent: { data: '{"type":"password-required","isIncorrect":false}' },
    });
    await expectText('This PDF is password-protected');
    await pressControl('Share');
    expect(await waitForSharedFile()).toMatchObject({ name: 'Lease.pdf', mimeType: 'application/pdf' });
  });

  test('a receipt is not shared if the tenant leaves while it is printed', async () => {
    const bytes = Buffer.from('<p>Paid</p>');
    await openSharedDocument({ kind: 'receipt', totalCents: 120_000, mimeType: 'text/html', bytes });
    const { printToFileAsync } = Print;
    let finishPrinting;
    const printSpy = jest.spyOn(Print, 'printToFileAsync').mockImplementationOnce(async (options) => {
      await new Promise((resolve) => (finishPrinting = resolve));
      return printToFileAsync(options);
    });
    await pressControl('Share');
    await pressControl('Back');
    finishPrinting();
    printSpy.mockRestore();
    await pressControl(/^Lease, Receipt/);
    await pressControl('Share');
    await waitForSharedFile();
    expect(phone.sharedFiles).toHaveLength(1);
  });

  test('the Back button stays mounted when the viewer reports a problem', async () => {
    await openSharedDocument();
    const backButton = await findControl('Back');
    fireEvent(await findNativeView('WebView'), 'message', {
      nativeEvent: { data: '{"type":"error","reason":"damaged"}' },
    });
    await expectText('This file is damaged');
    expect(backButton).toBeOnTheScreen();
  });

  describe.each([
    ['PDF', {}],
    [
      'receipt',
      { kind: 'receipt', totalCents: 120_000, mimeType: 'text/html', bytes: Buffer.from('<p>Paid</p>') },
    ],
  ])('when the WebView process of a %s ends', (name, fields) => {
    beforeEach(() => openSharedDocument(fields));

    test('a new WebView replaces the blank one', async () => {
      const endedWebView = await endWebViewProcess();
      expect(endedWebView).not.toBeOnTheScreen();
      expect(await findNativeView('WebView')).toBeOnTheScreen();
    });

    test('the third end stops the reloads and offers Share', async () => {
      await endWebViewProcess(3);
      await expectText('This document keeps closing');
      expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
      await pressControl('Share');
      expect((await waitForSharedFile()).name).toMatch(/Lease\.pdf$/);
    });

    test('Retry opens a viewer that recovers again', async () => {
      await endWebViewProcess(3);
      await pressControl('Retry');
      await endWebViewProcess();
      expect(await findNativeView('WebView')).toBeOnTheScreen();
    });
  });

  test('an unsupported file says so and offers Share', async () => {
    await openSharedDocument({ bytes: Buffer.from('a,b'), mimeType: 'text/csv' });
    await expectText('This kind of file can’t be shown here');
    expect(await findControl('Share')).toBeOnTheScreen();
  });
});

test('search finds a document beyond the loaded page', async () => {
  const tenant = await manager.createTenant();
  for (const title of ['Lease', ...Array(13).fill('Notice')]) {
    await manager.shareDocument(tenant, { title, bytes: PDF_BYTES });
  }
  await openHome(tenant);
  await pressControl('Documents');
  await fillFields({ 'Search documents': ' LEASE' });
  await expectText('Lease');
  expect(screen.queryByText('Notice')).toBeNull();
});

describe('records', () => {
  test('a record that cannot be read from the server says so', async () => {
    await openThread();
    phone.blockedRequests = /runQuery/;
    await pressControl('Share repair record');
    await expectText(/^We couldn’t reach Porchlight/);
  });

  test('the repair record holds the description and the thread', async () => {
    const { requestId } = await openThread();
    await manager.sendMessage(requestId, 'Use <no> tools & wait');
    await expectText('Use <no> tools & wait');
    await pressControl('Share repair record');
    expect((await waitForSharedFile()).text).toMatch(/Drips from the pipe.*Use &lt;no&gt; tools &amp; wait/s);
  });
});
