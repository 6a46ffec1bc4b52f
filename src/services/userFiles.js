import { AppError } from '../../functions/domain/errors';
import {
  MAX_PHOTO_BYTES,
  validateInsuranceFile,
  validateInsuranceFileSize,
} from '../../functions/domain/media';
import { getFileExtension, toFileName } from '../utils/fileName';
import { getLegacyDownloadDirectory } from './downloads';
import { getPinnedDirectory } from './pinnedFiles';
import { applyTimeout } from './timeout';

const PDF_MIME_TYPE = 'application/pdf';
const UPLOAD_TIMEOUT_MS = 180_000;

/** Returns a rejection handler that rethrows with `code`, unless the error is already an `AppError`. */
const rethrowAs = (code) => (error) => {
  throw error instanceof AppError ? error : new AppError(code, error.message);
};

/**
 * Manages one user's files on the phone: attachments not yet sent, downloads and exports. `downloads` comes
 * from `createDownloads`, and is not needed to remove files.
 */
export function createUserFiles({ files, pickers, mediaStore, sharing, createId }, uid, downloads) {
  const rootDirectory = `users/${uid}`;
  const exportDirectory = `${rootDirectory}/exports`;

  /** Picker files are in a cache that the system may purge, so an attachment moves to the document directory. */
  async function storeAttachment(sourceUri, fields) {
    const id = createId();
    const fileName = `${rootDirectory}/attachments/${id}.${getFileExtension(fields.mimeType)}`;
    await files.documents.move(sourceUri, fileName);
    return { id, fileName, ...fields };
  }

  async function shareAs({ uri, title, mimeType, transferFile, signal }) {
    const fileName = toFileName(title, getFileExtension(mimeType));
    const name = `${exportDirectory}/${fileName}`;
    await transferFile(uri, name);
    const exportUri = await files.cache.getUri(name);
    if (!signal?.aborted) await sharing.shareFile({ uri: exportUri, mimeType, fileName });
  }

  return {
    async importPhoto(sourceUri) {
      const { uri, width, height } = await pickers
        .encodePhoto(sourceUri)
        .catch(rethrowAs('photo-unreadable'));
      const { byteCount } = await files.inspect(uri);
      if (byteCount > MAX_PHOTO_BYTES) throw new AppError('photo-too-large', `byteCount is ${byteCount}`);
      return storeAttachment(uri, { mimeType: 'image/jpeg', width, height });
    },

    /** `uri` belongs to another app, so it is copied and never moved. `size` is undefined if unknown. */
    async importPolicyFile({ uri, name, size }) {
      validateInsuranceFileSize(size);
      const copyName = `${rootDirectory}/imports/${createId()}`;
      try {
        await files.cache.copy(uri, copyName).catch(rethrowAs('file-unreadable'));
        const copyUri = await files.cache.getUri(copyName);
        const mimeType = validateInsuranceFile(await files.inspect(copyUri));
        return await storeAttachment(copyUri, { mimeType, displayName: name });
      } finally {
        await files.cache.remove(copyName);
      }
    },

    getAttachmentUri: (attachment) => files.documents.getUri(attachment.fileName),

    removeAttachment: (attachment) => files.documents.remove(attachment.fileName),

    /** Uploads to `path` and keeps a copy as that file's download, so it opens at once and offline. */
    async uploadAttachment(attachment, path, onProgress) {
      const uri = await files.documents.getUri(attachment.fileName);
      if (!uri) throw new AppError('file-missing', `Attachment ${attachment.id} is not on the device`);
      const upload = mediaStore.upload({ uri, mimeType: attachment.mimeType }, path, { onProgress });
      const { url } = await applyTimeout(upload, UPLOAD_TIMEOUT_MS).catch((error) => {
        throw error.code === 'provider-not-configured' ? error : new AppError('upload-failed', error.message);
      });
      await downloads.addFile(url, uri);
      return url;
    },

    getLocalUri: (downloadKey, onProgress) => downloads.getLocalUri(downloadKey, onProgress),

    /** Resolves to a stored photo as a base64 JPEG. `options` are those of `pickers.encodePhoto`. */
    async readScaledPhoto(fileUrl, options) {
      const { uri } = await pickers
        .encodePhoto(await downloads.getLocalUri(fileUrl), options)
        .catch(rethrowAs('photo-unreadable'));
      // The encoder writes outside the user's directory, where the file would outlast sign-out.
      const name = `${exportDirectory}/${createId()}.jpg`;
      await files.cache.move(uri, name);
      try {
        return await files.readBase64(await files.cache.getUri(name));
      } finally {
        await files.cache.remove(name);
      }
    },

    shareFile: (file) => shareAs({ ...file, transferFile: files.cache.copy }),

    /** Shares nothing if `signal` aborts while the page is printed. */
    async shareHtmlAsPdf({ html, title, signal }) {
      await shareAs({
        uri: await sharing.printToPdf(html),
        title,
        mimeType: PDF_MIME_TYPE,
        transferFile: files.cache.move,
        signal,
      });
    },

    /** The receiving app may read an export after the share sheet has closed, so exports stay until next launch. */
    removeExports: () => files.cache.removeDirectory(exportDirectory),

    async removeCache() {
      await files.cache.removeDirectory(rootDirectory);
      await files.documents.removeDirectory(getLegacyDownloadDirectory(uid));
      await files.documents.removeDirectory(getPinnedDirectory(uid));
    },

    async removeAll() {
      await files.cache.removeDirectory(rootDirectory);
      await files.documents.removeDirectory(rootDirectory);
    },
  };
}
