import * as logger from 'firebase-functions/logger';
import { processDueRecords } from '../firestore.js';
import { hashValue } from '../hashing.js';

export const getFileRemovalReference = (firestore, fileUrl) =>
  firestore.doc(`fileRemovals/${hashValue(fileUrl)}`);

/** Records that MediaStore still holds a file whose record `transaction` deletes. */
export function queueFileRemoval({ firestore, getCurrentTime }, transaction, fileUrl) {
  transaction.set(getFileRemovalReference(firestore, fileUrl), { fileUrl, nextRemovalAt: getCurrentTime() });
}

async function removeFile({ firestore, mediaStore }, fileUrl) {
  await mediaStore.remove(fileUrl);
  await getFileRemovalReference(firestore, fileUrl).delete();
}

/** Never rejects: after a failure the removal stays queued for `retryFileRemovals`. */
export function attemptFileRemoval(context, fileUrl) {
  return removeFile(context, fileUrl).catch((error) => logger.error(`Removing ${fileUrl} failed`, error));
}

export function retryFileRemovals(context) {
  return processDueRecords(
    context,
    { collectionName: 'fileRemovals', fieldName: 'nextRemovalAt' },
    ({ fileUrl }) => removeFile(context, fileUrl),
  );
}
