import { FILE_HEADER_BYTES } from '../../functions/domain/media';

// The Cache API stands in for the phone's document directory, and object URLs for file URIs.

const openCache = () => caches.open('porchlight-files');
const toCacheKey = (name) => `/${name.split('/').map(encodeURIComponent).join('/')}`;
const readBlob = async (uri) => (await fetch(uri)).blob();

async function storeResponse(url, name) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
  await (await openCache()).put(toCacheKey(name), new Response(await response.blob()));
}

export const files = {
  async getUri(name) {
    const response = await (await openCache()).match(toCacheKey(name));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  copy: storeResponse,
  move: storeResponse,
  download: storeResponse,
  remove: async (name) => (await openCache()).delete(toCacheKey(name)),

  async removeDirectory(name) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) =>
      new URL(url).pathname.startsWith(`${toCacheKey(name)}/`),
    );
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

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
