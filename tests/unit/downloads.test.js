import { AppError } from '../../functions/domain/errors';
import { createDownloads, MAX_DOWNLOAD_BYTES, STALL_TIMEOUT_MS } from '../../src/services/downloads';

const toFileUrl = (name) => `media://tenants/u1/shared/${name}`;

/** A phone whose files are a map of URI to size, and whose transfers the test drives. It has no space for a copy. */
function createPhone() {
  const byteCounts = new Map();
  const storedValues = new Map();
  const transfers = [];
  const cache = {
    getUri: async (name) => (byteCounts.has(name) ? name : null),
    remove: async (name) => byteCounts.delete(name),
    async copy(sourceUri, name) {
      byteCounts.set(name, 1);
      throw new AppError('storage-full');
    },
    listFiles: async () =>
      [...byteCounts].map(([name, byteCount]) => ({ baseName: name.split('/').at(-1), byteCount })),
    download: (url, name, options) =>
      new Promise((resolve) => {
        transfers.push({ ...options, finish: (byteCount) => resolve(byteCounts.set(name, byteCount)) });
      }),
  };
  const openDownloads = () =>
    createDownloads({
      uid: 'u1',
      files: {
        cache,
        documents: { listFiles: async () => [], removeDirectory: async () => {} },
        inspect: async (uri) => ({ byteCount: byteCounts.get(uri) }),
      },
      mediaStore: { getUrl: async (path) => path },
      storage: { list: () => [...storedValues], set: async (key, value) => storedValues.set(key, value) },
      reportError: console.error,
    });
  return { byteCounts, transfers, openDownloads };
}

let phone;
let downloads;
beforeEach(() => {
  jest.useFakeTimers();
  phone = createPhone();
  downloads = phone.openDownloads();
});
afterEach(() => jest.useRealTimers());

/** `outcome` resolves to the local URI or to the error. */
async function startDownload(name) {
  const outcome = downloads.getLocalUri(toFileUrl(name)).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, transfer: phone.transfers.at(-1) };
}

async function downloadFile(name, byteCount) {
  const { outcome, transfer } = await startDownload(name);
  transfer.finish(byteCount);
  return outcome;
}

test('a stalled download times out and is aborted', async () => {
  const { outcome, transfer } = await startDownload('lease');
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(await outcome).toMatchObject({ code: 'timeout' });
  expect(transfer.signal.aborted).toBe(true);
});

test('an uploaded file that does not fit on the disk is skipped, with no partial copy', async () => {
  await downloads.addFile(toFileUrl('photo'), 'photo.jpg');
  expect(phone.byteCounts.size).toBe(0);
});

test('a download that timed out can be repeated', async () => {
  await startDownload('lease');
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(await downloadFile('lease', 1)).toMatch(/^users\/u1\/downloads\//);
});

test('a slow download of unknown size is not cut while it progresses', async () => {
  const { transfer } = await startDownload('lease');
  for (const bytesWritten of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    transfer.onProgress({ bytesWritten, totalBytes: -1 });
  }
  expect(transfer.signal.aborted).toBe(false);
});

test('stopping aborts a transfer', async () => {
  const { transfer } = await startDownload('lease');
  downloads.stop();
  expect(transfer.signal.aborted).toBe(true);
});

test('the least recently used file is evicted beyond the cap, also after a restart', async () => {
  const byteCount = MAX_DOWNLOAD_BYTES / 2;
  const leaseUri = await downloadFile('lease', byteCount);
  await downloadFile('notice', byteCount);
  await downloads.getLocalUri(toFileUrl('lease'));
  downloads = phone.openDownloads();
  const photoUri = await downloadFile('photo', byteCount);
  expect([...phone.byteCounts.keys()]).toEqual([leaseUri, photoUri]);
});

test('a file that the system purged downloads again', async () => {
  const uri = await downloadFile('lease', 1);
  phone.byteCounts.clear();
  await downloadFile('lease', 1);
  expect([...phone.byteCounts.keys()]).toEqual([uri]);
});
