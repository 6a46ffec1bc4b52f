import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { createScannedPdf } from '../../dev/seed/pdfs.js';
import { getViewerTexts } from '../../src/pdfViewer/viewerTexts.js';
import { ENCRYPTED_PDF_PASSWORD, readEncryptedPdf } from '../fixtures/encryptedPdf/index.js';
import { test } from '../support/webview/fixtures.js';

const VIEWER_HTML = readFileSync(new URL('../../assets/generated/pdfViewer.html', import.meta.url), 'utf8');

async function createTextPdf(pageCount) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf.addPage().drawText(`Clause ${pageNumber}`, { x: 64, y: 700, size: 48 });
  }
  return Buffer.from(await pdf.save());
}

// The next four functions run in the page.

function installBridge() {
  window.appMessages = [];
  window.ReactNativeWebView = { postMessage: (data) => window.appMessages.push(JSON.parse(data)) };
}

/** Deletes the APIs that pdf.js refers to and that WebKit added after iOS 16.4. */
function deleteRecentApis() {
  const mapMethodNames = ['getOrInsert', 'getOrInsertComputed'];
  const propertiesByOwner = [
    [window, ['Iterator', 'Float16Array', 'ImageDecoder']],
    [Promise, ['withResolvers', 'try']],
    [AbortSignal, ['any']],
    [URL, ['parse']],
    [Math, ['sumPrecise']],
    [Map.prototype, mapMethodNames],
    [WeakMap.prototype, mapMethodNames],
    [Set.prototype, ['union', 'intersection', 'difference', 'isSubsetOf']],
    [ArrayBuffer.prototype, ['transfer', 'transferToFixedLength', 'detached']],
    [Uint8Array, ['fromBase64']],
    [Uint8Array.prototype, ['toBase64', 'toHex']],
    [Response.prototype, ['bytes']],
    [Blob.prototype, ['bytes']],
    [ReadableStream.prototype, ['values', Symbol.asyncIterator]],
    [
      window.Iterator.prototype,
      ['drop', 'every', 'filter', 'find', 'flatMap', 'forEach', 'map', 'reduce', 'some', 'take', 'toArray'],
    ],
  ];
  for (const [owner, names] of propertiesByOwner) names.forEach((name) => delete owner[name]);
}

/** Makes pdf.js's `methodName` throw for one page, because pdf.js repairs or skips most damage in a file. */
function injectPageFault({ pageNumber, methodName }) {
  const { getDocument } = window.pdfjsLib;
  const throwFault = () => {
    throw new Error(`Injected fault in ${methodName} of page ${pageNumber}`);
  };
  async function openFaultyDocument(options) {
    const pdf = await getDocument(options).promise;
    const getFaultyPage = async () =>
      methodName === 'getPage'
        ? throwFault()
        : Object.assign(await pdf.getPage(pageNumber), { [methodName]: throwFault });
    return {
      numPages: pdf.numPages,
      getPage: (number) => (number === pageNumber ? getFaultyPage() : pdf.getPage(number)),
    };
  }
  window.pdfjsLib = { getDocument: (options) => ({ promise: openFaultyDocument(options) }) };
}

function inspectPage(pageNumber) {
  const element = document.querySelectorAll('section')[pageNumber - 1];
  element?.scrollIntoView();
  const canvas = element?.querySelector('canvas');
  const pixels = canvas?.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data ?? [];
  const hasDrawing = pixels.some(
    (value, index) => index % 4 === 0 && value < 220 && pixels[index + 3] === 255,
  );
  return { hasDrawing, text: element?.textContent };
}

const readMessages = (webView) => webView.runScript(() => window.appMessages);

const sendMessage = (webView, message) =>
  webView.runScript(
    (data) => window.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(message),
  );

async function openPdf(webView, bytes, { pageNumber = 1, setupScripts = [], fault } = {}) {
  const setupSource = [installBridge, ...setupScripts].map((script) => `(${script})();`).join('');
  await webView.loadHtml(VIEWER_HTML.replace('<head>', `<head><script>${setupSource}</script>`));
  await expect.poll(() => readMessages(webView)).toEqual([{ type: 'ready' }]);
  if (fault) await webView.runScript(injectPageFault, fault);
  await sendMessage(webView, { type: 'chunk', base64: bytes.toString('base64') });
  await sendMessage(webView, { type: 'open', pageNumber, texts: getViewerTexts() });
}

const expectPage = (webView, pageNumber, expected) =>
  expect.poll(() => webView.runScript(inspectPage, pageNumber)).toMatchObject(expected);

async function expectNoError(webView) {
  expect((await readMessages(webView)).filter(({ type }) => type === 'error')).toEqual([]);
}

test('a 60-page PDF draws its pages and extracts their text', async ({ webView }) => {
  await openPdf(webView, await createTextPdf(60));
  for (const pageNumber of [1, 30, 60]) {
    await expectPage(webView, pageNumber, { hasDrawing: true, text: `Clause ${pageNumber}` });
  }
  await expectNoError(webView);
});

test('a scanned PDF draws its images', async ({ webView }) => {
  await openPdf(webView, await createScannedPdf(2));
  await expectPage(webView, 2, { hasDrawing: true });
  await expectNoError(webView);
});

test('a PDF shows without the APIs that iOS 16.4 lacks', async ({ webView }) => {
  await openPdf(webView, await createTextPdf(1), { setupScripts: [deleteRecentApis] });
  await expectPage(webView, 1, { hasDrawing: true, text: 'Clause 1' });
});

test('a PDF opens at the requested page', async ({ webView }) => {
  await openPdf(webView, await createTextPdf(60), { pageNumber: 41 });
  await expect
    .poll(() => readMessages(webView))
    .toEqual([{ type: 'ready' }, { type: 'position', pageNumber: 41, pageCount: 60 }]);
});

test('a damaged file is reported to the app', async ({ webView }) => {
  await openPdf(webView, Buffer.from('%PDF-1.7\ntruncated'));
  await expect.poll(() => readMessages(webView)).toContainEqual({ type: 'error', reason: 'damaged' });
});

for (const algorithm of ['AES-128', 'AES-256']) {
  test(`a PDF encrypted with ${algorithm} refuses a wrong password and opens with the correct one`, async ({
    webView,
  }) => {
    const expectLastMessage = (expected) =>
      expect.poll(async () => (await readMessages(webView)).at(-1)).toEqual(expected);
    await openPdf(webView, readEncryptedPdf(algorithm), { setupScripts: [deleteRecentApis] });
    await expectLastMessage({ type: 'password-required', isIncorrect: false });
    await sendMessage(webView, { type: 'password', password: 'incorrect' });
    await expectLastMessage({ type: 'password-required', isIncorrect: true });
    await sendMessage(webView, { type: 'password', password: ENCRYPTED_PDF_PASSWORD });
    await expectPage(webView, 1, { hasDrawing: true, text: 'Clause 1' });
    await expectNoError(webView);
  });
}

for (const fault of [
  { pageNumber: 1, methodName: 'getPage' },
  { pageNumber: 2, methodName: 'render' },
]) {
  test(`page ${fault.pageNumber} says that it failed in ${fault.methodName}, and the other pages show`, async ({
    webView,
  }) => {
    await openPdf(webView, await createTextPdf(3), { fault });
    await expectPage(webView, fault.pageNumber, {
      text: expect.stringContaining(`Page ${fault.pageNumber} can’t be shown`),
    });
    await expectPage(webView, 3, { hasDrawing: true, text: 'Clause 3' });
    await expectNoError(webView);
  });
}

test('a page whose text cannot be extracted is still drawn', async ({ webView }) => {
  await openPdf(webView, await createTextPdf(1), {
    fault: { pageNumber: 1, methodName: 'streamTextContent' },
  });
  await expectPage(webView, 1, { hasDrawing: true, text: 'The text of this page can’t be read aloud.' });
  await expectNoError(webView);
});
