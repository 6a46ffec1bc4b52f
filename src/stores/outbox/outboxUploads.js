import pLimit from 'p-limit';
import { getMediaPrefix } from '../../../functions/domain/media';

const UPLOAD_ATTEMPT_COUNT = 3;
// The limit is per item, so that an item with many attachments does not delay another queue.
const MAX_CONCURRENT_UPLOADS = 3;

/**
 * Uploads the attachments of outbox items. `setUpload(attachmentId, upload)` receives `{ progress }`, then
 * `{ errorCode }` after the last failed attempt, or else undefined.
 */
export function createOutboxUploads({
  uid,
  userFiles,
  reportError,
  canSend,
  findItem,
  updateItem,
  setUpload,
}) {
  /** `{ limit, promises }` by item id, where `promises` holds each unfinished upload by attachment id. */
  const batches = new Map();

  async function uploadAttachment(itemId, attachment) {
    const path = `${getMediaPrefix(uid, 'photos')}${attachment.id}.jpg`;
    const reportProgress = (progress) => setUpload(attachment.id, { progress });
    let errorCode;
    for (let attempt = 0; attempt < UPLOAD_ATTEMPT_COUNT && canSend() && findItem(itemId); attempt += 1) {
      try {
        reportProgress(0);
        const fileUrl = await userFiles.uploadAttachment(attachment, path, reportProgress);
        await updateItem(itemId, ({ attachments }) => ({
          attachments: attachments.map((other) =>
            other.id === attachment.id ? { ...other, fileUrl } : other,
          ),
        }));
        return setUpload(attachment.id, undefined);
      } catch (error) {
        reportError(error);
        errorCode = error.code ?? 'upload-failed';
      }
    }
    setUpload(attachment.id, canSend() && errorCode ? { errorCode } : undefined);
  }

  /** Adds each attachment that is neither uploaded nor in flight to the item's batch, if one is running. */
  function scheduleMissingUploads({ id: itemId, attachments }) {
    if (!batches.has(itemId)) return;
    const { limit, promises } = batches.get(itemId);
    for (const attachment of attachments.filter(({ id, fileUrl }) => !fileUrl && !promises.has(id))) {
      setUpload(attachment.id, { progress: 0 });
      const promise = limit(uploadAttachment, itemId, attachment).then(() => promises.delete(attachment.id));
      promises.set(attachment.id, promise);
    }
  }

  return {
    scheduleMissingUploads,

    /** Resolves once no upload of `item` is in flight, including those added meanwhile. Never rejects. */
    async uploadAttachments(item) {
      const promises = new Map();
      batches.set(item.id, { limit: pLimit(MAX_CONCURRENT_UPLOADS), promises });
      scheduleMissingUploads(item);
      while (promises.size > 0) await Promise.all(promises.values());
      batches.delete(item.id);
    },
  };
}
