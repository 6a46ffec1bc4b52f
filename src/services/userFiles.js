import { v5 as deriveUuid } from 'uuid';
import { AppError } from '../../functions/domain/errors';
import {
  FILE_EXTENSIONS,
  MAX_PHOTO_BYTES,
  toMediaPath,
  validateInsuranceFile,
} from '../../functions/domain/media';
import { toFileName } from '../utils/fileName';
import { applyTimeout } from './timeout';

const PDF_MIME_TYPE = 'application/pdf';
const UPLOAD_TIMEOUT_MS = 180_000;

/** Manages one user's files on the phone: attachments not yet sent, downloads and exports. */
export function createUserFiles({ files, pickers, mediaStore, sharing, createId }, uid) {
  const rootDirectory = `users/${uid}`;
  const getDownloadName = (fileUrl) => `${rootDirectory}/cache/${deriveUuid(fileUrl, deriveUuid.URL)}`;
  const downloadsInFlight = new Map();

  /** Picker files are in a cache that the system may purge, so an attachment moves to the document directory. */
  async function storeAttachment(sourceUri, fields) {
    const id = createId();
    const fileName = `${rootDirectory}/attachments/${id}.${FILE_EXTENSIONS[fields.mimeType]}`;
    await files.move(sourceUri, fileName);
    return { id, fileName, ...fields };
  }

  async function downloadFile(fileUrl, onProgress) {
    const name = getDownloadName(fileUrl);
    if (!(await files.getUri(name))) {
      await files.download(await mediaStore.getUrl(toMediaPath(fileUrl)), name, onProgress);
    }
    return files.getUri(name);
  }

  async function shareAs({ uri, title, mimeType, transferFile }) {
    const fileName = toFileName(title, FILE_EXTENSIONS[mimeType]);
    const name = `${rootDirectory}/cache/exports/${fileName}`;
    await transferFile(uri, name);
    await sharing.shareFile({ uri: await files.getUri(name), mimeType, fileName });
  }

  return {
    async importPhoto(sourceUri) {
      const { uri, width, height } = await pickers.encodePhoto(sourceUri).catch((error) => {
        throw new AppError('photo-unreadable', error.message);
      });
      const { byteCount } = await files.inspect(uri);
      if (byteCount > MAX_PHOTO_BYTES) throw new AppError('photo-too-large', `byteCount is ${byteCount}`);
      return storeAttachment(uri, { mimeType: 'image/jpeg', width, height });
    },

    async importPolicyFile({ uri, name }) {
      const mimeType = validateInsuranceFile(await files.inspect(uri));
      return storeAttachment(uri, { mimeType, displayName: name });
    },

    getAttachmentUri: (attachment) => files.getUri(attachment.fileName),

    removeAttachment: (attachment) => files.remove(attachment.fileName),

    /** Uploads to `path` and keeps a copy as that file's download, so it opens at once and offline. */
    async uploadAttachment(attachment, path, onProgress) {
      const uri = await files.getUri(attachment.fileName);
      if (!uri) throw new AppError('file-missing', `Attachment ${attachment.id} is not on the device`);
      const upload = mediaStore.upload({ uri, mimeType: attachment.mimeType }, path, { onProgress });
      const { url } = await applyTimeout(upload, UPLOAD_TIMEOUT_MS).catch((error) => {
        throw error.code === 'provider-not-configured' ? error : new AppError('upload-failed', error.message);
      });
      await files.copy(uri, getDownloadName(url));
      return url;
    },

    /** Resolves to a local URI, downloading the file only the first time. */
    getLocalUri(fileUrl, onProgress = () => {}) {
      if (!downloadsInFlight.has(fileUrl)) {
        downloadsInFlight.set(
          fileUrl,
          downloadFile(fileUrl, onProgress).finally(() => downloadsInFlight.delete(fileUrl)),
        );
      }
      return downloadsInFlight.get(fileUrl);
    },

    shareFile: (file) => shareAs({ ...file, transferFile: files.copy }),

    async shareHtmlAsPdf({ html, title }) {
      await shareAs({
        uri: await sharing.printToPdf(html),
        title,
        mimeType: PDF_MIME_TYPE,
        transferFile: files.move,
      });
    },

    removeCache: () => files.removeDirectory(`${rootDirectory}/cache`),
    removeAll: () => files.removeDirectory(rootDirectory),
  };
}
