import { Directory, File, Paths } from 'expo-file-system';
import { FILE_HEADER_BYTES } from '../../../functions/domain/media';
import { runFileWrite } from './storageErrors';

/** A `name` is relative to `Paths[rootName]`, whose absolute path changes when iOS updates the app. */
function createFileArea(rootName) {
  const getFile = (name) => new File(Paths[rootName], name);
  const getDirectory = (name) => new Directory(Paths[rootName], name);

  function prepareDestination(name) {
    const file = getFile(name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  async function remove(name) {
    if (getFile(name).exists) getFile(name).delete();
  }

  return {
    remove,

    /** Resolves to null if the file does not exist. */
    getUri: async (name) => (getFile(name).exists ? getFile(name).uri : null),

    copy: (sourceUri, name) =>
      runFileWrite(() => new File(sourceUri).copy(prepareDestination(name), { overwrite: true })),

    move: (sourceUri, name) =>
      runFileWrite(() => new File(sourceUri).move(prepareDestination(name), { overwrite: true })),

    writeBase64: (base64, name) =>
      runFileWrite(() => prepareDestination(name).write(base64, { encoding: 'base64' })),

    /** `onProgress` receives `{ bytesWritten, totalBytes }`, and `totalBytes` is not positive when unknown. */
    async download(url, name, { signal, onProgress }) {
      // Android writes straight to the destination, so a dropped connection would leave a truncated file there.
      const partialName = `${name}.partial`;
      const options = { idempotent: true, signal, onProgress };
      try {
        const partialFile = await runFileWrite(() =>
          File.downloadFileAsync(url, prepareDestination(partialName), options),
        );
        await partialFile.move(getFile(name), { overwrite: true });
      } finally {
        await remove(partialName);
      }
    },

    /** Resolves to `{ baseName, byteCount }` for each file directly inside the directory. */
    async listFiles(name) {
      const entries = getDirectory(name).exists ? getDirectory(name).list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({ baseName: file.name, byteCount: file.size }));
    },

    async removeDirectory(name) {
      if (getDirectory(name).exists) getDirectory(name).delete();
    },
  };
}

export const files = {
  /** Backed up, and never purged by the system. */
  documents: createFileArea('document'),

  /** Not backed up. The system may purge it when storage is low. */
  cache: createFileArea('cache'),

  readBase64: (uri) => new File(uri).base64(),

  readText: (uri) => new File(uri).text(),

  /** Resolves to the file's size and leading bytes, without reading the rest. */
  async inspect(uri) {
    const file = new File(uri);
    const handle = file.open();
    try {
      return { byteCount: file.size, header: handle.readBytes(Math.min(file.size, FILE_HEADER_BYTES)) };
    } finally {
      handle.close();
    }
  },
};
