/** @returns {import('../../../src/services/providers').MediaStore} */
export function createFakeMediaStore({ baseUrl, sendAction }, { files }) {
  return {
    upload: async ({ uri }, path, { onProgress } = {}) =>
      sendAction('uploadMedia', { path, base64: await files.readBase64(uri) }, onProgress),
    remove: (url) => sendAction('removeMedia', { url }),
    getUrl: async (path) => `${baseUrl}/media?path=${encodeURIComponent(path)}`,
  };
}
