// Runs inside the WebView, after pdf.js. `npm run generate` inlines it into the viewer page.
//
// From the app: { type: 'chunk', base64 }, { type: 'open', pageNumber, texts }, { type: 'zoom', zoom },
// { type: 'password', password }.
// To the app: { type: 'ready' }, { type: 'position', pageNumber, pageCount }, { type: 'error', reason },
// { type: 'password-required', isIncorrect }.

// iOS refuses a canvas of more than about 16 million pixels, and memory runs out well before that.
const MAX_CANVAS_PIXELS = 8_000_000;
// Pinch zoom enlarges the rendered canvas, so pages are drawn with detail to spare.
const OVERSAMPLING = 1.5;
const LETTER_PAGE_SIZE = { width: 612, height: 792 };

const container = document.querySelector('main');
const chunks = [];
let pdf = null;
let texts = null;
let submitPassword = null;
let reportedPageNumber = null;
let renderQueue = Promise.resolve();

const postToApp = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

const getPageNumber = (element) => Number(element.dataset.pageNumber);
const isNearViewport = (element) => element.dataset.isNear === 'true';

// A loop, because Uint8Array.from with a callback is many times slower on a large file.
function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Serves pdf.js its image decoders from the page, which has no network. */
class InlineDataFactory {
  async fetch({ filename }) {
    const element = document.getElementById(filename);
    if (!element) throw new Error(`${filename} is not bundled`);
    return decodeBase64(element.textContent);
  }
}

/** Reads the stream itself, because `getTextContent` needs an async-iterable ReadableStream, which WebKit lacks. */
async function extractText(page) {
  const items = [];
  await page
    .streamTextContent()
    .pipeTo(new WritableStream({ write: (chunk) => void items.push(...chunk.items) }));
  return items.map((item) => item.str).join(' ');
}

async function renderPage(element) {
  const page = await pdf.getPage(getPageNumber(element));
  const { width, height } = page.getViewport({ scale: 1 });
  element.style.aspectRatio = `${width} / ${height}`;
  const scale = Math.min(
    (element.clientWidth * devicePixelRatio * OVERSAMPLING) / width,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
  );
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  if (isNearViewport(element)) element.replaceChildren(canvas);
  // A screen reader reads the canvas's fallback content.
  canvas.textContent = await extractText(page).catch(() => texts.unreadableText);
  // Releases the page's decoded images, which pdf.js would otherwise keep.
  page.cleanup();
}

function showPageError(element) {
  const message = document.createElement('p');
  message.textContent = texts.pageError.replace('{{pageNumber}}', getPageNumber(element));
  element.replaceChildren(message);
}

const reportError = () => postToApp({ type: 'error', reason: 'damaged' });

function requestPassword(updatePassword, reason) {
  submitPassword = updatePassword;
  const isIncorrect = reason === globalThis.pdfjsLib.PasswordResponses.INCORRECT_PASSWORD;
  postToApp({ type: 'password-required', isIncorrect });
}

/** pdf.js shares one thread here, so pages render in turn: the first appears sooner, and one scrolled past is skipped. */
function enqueueRender(element) {
  renderQueue = renderQueue
    .then(() => isNearViewport(element) && renderPage(element))
    .catch(() => showPageError(element));
}

// Only pages near the screen keep a canvas, so memory does not grow with the page count.
const renderObserver = new IntersectionObserver(
  (entries) => {
    for (const { target, isIntersecting } of entries) {
      target.dataset.isNear = isIntersecting;
      if (isIntersecting) enqueueRender(target);
      else target.replaceChildren();
    }
  },
  { root: document, rootMargin: '100%' },
);

function reportPosition() {
  const scrollRange = document.documentElement.scrollHeight - innerHeight;
  // The reading line moves down the screen as the document scrolls, so the first and last pages are both reached.
  const readingLine = scrollRange > 0 ? (scrollY / scrollRange) * innerHeight : 0;
  const pages = [...container.children];
  const element = pages.find((page) => page.getBoundingClientRect().bottom >= readingLine) ?? pages.at(-1);
  if (getPageNumber(element) === reportedPageNumber) return;
  reportedPageNumber = getPageNumber(element);
  postToApp({ type: 'position', pageNumber: reportedPageNumber, pageCount: pdf.numPages });
}

/** Puts the reading line of `reportPosition` in the middle of the page. */
function scrollToPage(pageNumber) {
  scrollTo(0, ((pageNumber - 0.5) / pdf.numPages) * (document.documentElement.scrollHeight - innerHeight));
}

async function openDocument({ pageNumber: initialPageNumber, texts: translatedTexts }) {
  texts = translatedTexts;
  const data = await new Blob(chunks.splice(0)).arrayBuffer();
  const loadingTask = globalThis.pdfjsLib.getDocument({
    data,
    BinaryDataFactory: InlineDataFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
  });
  loadingTask.onPassword = requestPassword;
  pdf = await loadingTask.promise;
  // Each page has this size until it is rendered.
  const { width, height } = await pdf.getPage(1).then(
    (page) => page.getViewport({ scale: 1 }),
    () => LETTER_PAGE_SIZE,
  );
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const element = container.appendChild(document.createElement('section'));
    element.dataset.pageNumber = pageNumber;
    element.style.aspectRatio = `${width} / ${height}`;
    renderObserver.observe(element);
  }
  if (initialPageNumber > 1) scrollToPage(initialPageNumber);
  addEventListener('scroll', reportPosition, { passive: true });
  reportPosition();
}

function applyZoom(zoom) {
  const scrollFraction = scrollY / document.documentElement.scrollHeight;
  container.style.width = `${zoom * 100}%`;
  scrollTo((container.clientWidth - innerWidth) / 2, scrollFraction * document.documentElement.scrollHeight);
  [...container.children].filter(isNearViewport).forEach(enqueueRender);
}

function handleMessage({ data }) {
  const message = JSON.parse(data);
  if (message.type === 'chunk') chunks.push(decodeBase64(message.base64));
  if (message.type === 'open') openDocument(message).catch(reportError);
  if (message.type === 'password') submitPassword(message.password);
  if (message.type === 'zoom') applyZoom(message.zoom);
}

// iOS dispatches the app's messages on the window and Android on the document. Capturing receives both.
addEventListener('message', handleMessage, true);
postToApp({ type: 'ready' });
