import { Directory, File, Paths } from 'expo-file-system';
import { FILE_HEADER_BYTES } from '../../../functions/domain/media';

// A `name` is relative to the document directory, whose absolute path changes when iOS updates the app.

const getFile = (name) => new File(Paths.document, name);

function prepareDestination(name) {
  const file = getFile(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files = {
  /** Resolves to null if the file does not exist. */
  getUri: async (name) => (getFile(name).exists ? getFile(name).uri : null),

  copy: (sourceUri, name) => new File(sourceUri).copy(prepareDestination(name), { overwrite: true }),

  move: (sourceUri, name) => new File(sourceUri).move(prepareDestination(name), { overwrite: true }),

  async download(url, name, onProgress) {
    // Android writes straight to the destination, so a dropped connection would leave a truncated file there.
    const partialFile = await File.downloadFileAsync(url, prepareDestination(`${name}.partial`), {
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => totalBytes > 0 && onProgress(bytesWritten / totalBytes),
    });
    await partialFile.move(getFile(name), { overwrite: true });
  },

  async remove(name) {
    if (getFile(name).exists) getFile(name).delete();
  },

  async removeDirectory(name) {
    const directory = new Directory(Paths.document, name);
    if (directory.exists) directory.delete();
  },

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
