import { BarcodeDetector, prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { files } from './files';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewWebView } from './PreviewWebView';

const PERMISSION_KEY = 'preview-notification-permission';

const noop = async () => {};

function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

const createTextUri = (text, type) => URL.createObjectURL(new Blob([text], { type }));

const connectivity = {
  // navigator.onLine is false on a machine with no internet, although the emulators are reachable.
  subscribe(listener) {
    const controller = new AbortController();
    listener({ isOnline: true });
    window.addEventListener('online', () => listener({ isOnline: true }), controller);
    window.addEventListener('offline', () => listener({ isOnline: false }), controller);
    return () => controller.abort();
  },
};

const locales = {
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  subscribe(listener) {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
  },
};

const notifications = {
  configure: noop,
  dismissAll: noop,
  scheduleOutboxReminder: noop,
  cancelOutboxReminder: noop,
  takeLaunchNotification: () => null,
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'requestable',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  onOpen: () => noop,
};

/** A browser cannot write a PDF without a print dialog, so a shared record downloads as its HTML page. */
const sharing = {
  printToPdf: async (html) => createTextUri(html, 'text/html'),
  async shareFile({ uri, fileName }) {
    const { type } = await (await fetch(uri)).blob();
    downloadFile(uri, type === 'text/html' ? fileName.replace(/\.pdf$/, '.html') : fileName);
  },
  shareText: async (text) => downloadFile(createTextUri(text, 'text/plain'), 'Porchlight.txt'),
  copyText: (text) => navigator.clipboard.writeText(text),
};

const qrCodes = {
  async scanImage(uri) {
    const image = await (await fetch(uri)).blob();
    const barcodes = await new BarcodeDetector({ formats: ['qr_code'] }).detect(image);
    return barcodes.map(({ rawValue }) => rawValue);
  },
};

/** Returns browser stand-ins for the device services that do not work in one. */
export function createPreviewServices() {
  // The QR scanner would otherwise fetch its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: (fileName) => `/${fileName}` } });
  return {
    files,
    backgroundTask: { define: noop, setRegistered: noop },
    connectivity,
    locales,
    notifications,
    qrCodes,
    sharing,
    calendar: {
      addEvent: async (event) =>
        downloadFile(createTextUri(JSON.stringify(event), 'application/json'), 'event.json'),
    },
    haptics: { playTap: noop, playSuccess: noop },
    links: {
      openUrl: async (url) => window.open(url),
      openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
      onOpen: () => noop,
    },
    loadPdfViewerPage: () =>
      files.readText(Asset.fromModule(require('../../assets/generated/pdfViewer.html')).uri),
    setColorScheme: noop,
    DatePicker: PreviewDatePicker,
    WebView: PreviewWebView,
  };
}
