import { FILE_HEADER_BYTES } from '../../functions/domain/media';

// The Cache API stands in for the phone's directories, and object URLs for file URIs.

const toCacheKey = (name) => `/${name.split('/').map(encodeURIComponent).join('/')}`;
const readBlob = async (uri) => (await fetch(uri)).blob();

function createFileArea(cacheName) {
  const openCache = () => caches.open(cacheName);

  async function storeResponse(url, name, { signal, onProgress } = {}) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
    const totalBytes = Number(response.headers.get('Content-Length'));
    let bytesWritten = 0;
    const progressStream = new TransformStream({
      transform(chunk, controller) {
        bytesWritten += chunk.length;
        onProgress?.({ bytesWritten, totalBytes });
        controller.enqueue(chunk);
      },
    });
    const headers = { 'Content-Type': response.headers.get('Content-Type') ?? '' };
    const blob = await new Response(response.body.pipeThrough(progressStream), { headers }).blob();
    await (await openCache()).put(toCacheKey(name), new Response(blob));
  }

  async function listRequests(directoryName) {
    const requests = await (await openCache()).keys();
    return requests.filter(({ url }) => new URL(url).pathname.startsWith(`${toCacheKey(directoryName)}/`));
  }

  return {
    async getUri(name) {
      const response = await (await openCache()).match(toCacheKey(name));
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    copy: storeResponse,
    move: storeResponse,
    download: storeResponse,
    remove: async (name) => (await openCache()).delete(toCacheKey(name)),

    async listFiles(name) {
      const cache = await openCache();
      const describeFile = async (request) => ({
        baseName: decodeURIComponent(request.url.split('/').at(-1)),
        byteCount: (await (await cache.match(request)).blob()).size,
      });
      return Promise.all((await listRequests(name)).map(describeFile));
    },

    async removeDirectory(name) {
      const cache = await openCache();
      await Promise.all((await listRequests(name)).map((request) => cache.delete(request)));
    },
  };
}

export const files = {
  documents: createFileArea('porchlight-documents'),
  cache: createFileArea('porchlight-cache'),

  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(uri));
    await new Promise((resolve) => (reader.onload = resolve));
    return reader.result.split(',').at(-1);
  },

  readText: async (uri) => (await readBlob(uri)).text(),

  async inspect(uri) {
    const blob = await readBlob(uri);
    return {
      byteCount: blob.size,
      header: new Uint8Array(await blob.slice(0, FILE_HEADER_BYTES).arrayBuffer()),
    };
  },
};
