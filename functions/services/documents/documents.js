import { AppError } from '../../domain/errors.js';
import { readDocument } from '../firestore.js';
import { readOwnTenancy, readTenancy } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';

export async function markDocumentOpened(context, caller, { documentId }) {
  const reference = context.firestore.doc(`documents/${documentId}`);
  const document = await readDocument(reference);
  if (!document) throw new AppError('forbidden', `Document ${documentId} does not belong to the caller`);
  await readOwnTenancy(context, caller, document.tenancyId);
  if (!document.openedAt) await reference.update({ openedAt: context.getCurrentTime() });
}

export async function handleDocumentChange(context, { before, after, id, time }) {
  if (before?.fileUrl === after.fileUrl || after.kind !== 'shared') return;
  const tenancy = await readTenancy(context, after.tenancyId);
  await notifyTenancy(context, tenancy, {
    id: before ? `document-${after.id}-${id}` : `document-${after.id}`,
    kind: 'documents',
    title: `Your landlord ${before ? 'updated' : 'shared'} a document`,
    body: after.title,
    path: `documents/${after.id}`,
    createdAt: time,
  });
}
