import { AppError } from '../../domain/errors.js';
import { t } from '../../domain/translation.js';
import { processQuery, readDocument } from '../firestore.js';
import { readOwnTenancy, readTenancy } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';

export async function markDocumentOpened(context, caller, { documentId }) {
  const reference = context.firestore.doc(`documents/${documentId}`);
  const document = await readDocument(reference);
  if (!document) throw new AppError('forbidden', `Document ${documentId} does not belong to the caller`);
  await readOwnTenancy(context, caller, document.tenancyId);
  if (!document.openedAt) await reference.update({ openedAt: context.getCurrentTime() });
}

const findDocument = ({ firestore }, documentId, transaction) =>
  readDocument(firestore.doc(`documents/${documentId}`), transaction);

/** Deletes the inbox rows of a document that no longer exists, or that belongs to another tenancy. */
async function deleteOrphanedNotifications(context, documentId) {
  const document = await findDocument(context, documentId);
  const query = context.firestore.collection('notifications').where('path', '==', `documents/${documentId}`);
  await processQuery(query, async (notification, snapshot) => {
    if (notification.tenancyId !== document?.tenancyId) await snapshot.ref.delete();
  });
}

/** Makes phones download the file again. `fileVersion` only increases, so a repeated trigger changes nothing. */
function advanceFileVersion(context, documentId, fileVersion) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const document = await findDocument(context, documentId, transaction);
    if (document && document.fileVersion < fileVersion) {
      transaction.update(firestore.doc(`documents/${documentId}`), { fileVersion });
    }
  });
}

async function announceDocument(context, { before, after, id, time }) {
  if (!(await findDocument(context, after.id))) return;
  await notifyTenancy(context, await readTenancy(context, after.tenancyId), {
    id: before ? `document-${after.id}-${id}` : `document-${after.id}`,
    kind: 'documents',
    createText: () => ({
      title: before ? t('Your landlord updated a document') : t('Your landlord shared a document'),
      body: after.title,
    }),
    path: `documents/${after.id}`,
    createdAt: time,
  });
}

/** The server writes only `openedAt` and `fileVersion` on a shared document. */
const isServerWrite = ({ before, after }) =>
  Boolean(before) &&
  (after.fileVersion > before.fileVersion || (!before.openedAt && Boolean(after.openedAt)));

export async function handleDocumentChange(context, change) {
  const { before, after, time } = change;
  if (after.kind !== 'shared') return;
  const hasSameUrl = before?.fileUrl === after.fileUrl;
  if (hasSameUrl && isServerWrite(change)) return;
  // Any console write may accompany new content at the same `fileUrl`.
  if (hasSameUrl) await advanceFileVersion(context, after.id, time.toMillis());
  if (!hasSameUrl || after.updatedAt > before.updatedAt) await announceDocument(context, change);
  // The document may have been deleted or moved before its row was written.
  await deleteOrphanedNotifications(context, after.id);
}

export const handleDocumentDeletion = (context, { before }) =>
  deleteOrphanedNotifications(context, before.id);
