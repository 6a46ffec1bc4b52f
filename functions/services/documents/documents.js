import { AppError } from '../../domain/errors.js';
import { readDocument } from '../firestore.js';
import { readOwnHome } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';

export async function markDocumentOpened(context, caller, { documentId }) {
  const reference = context.firestore.doc(`documents/${documentId}`);
  const document = await readDocument(reference);
  if (!document) throw new AppError('forbidden', `Document ${documentId} does not belong to the caller`);
  await readOwnHome(context, caller, document.tenancyId);
  if (!document.openedAt) await reference.update({ openedAt: context.getCurrentTime() });
}

export async function handleDocumentChange(context, { before, after, time }) {
  if (before || after.kind !== 'shared') return;
  const tenancy = await readDocument(context.firestore.doc(`tenancies/${after.tenancyId}`));
  if (!tenancy) return;
  await notifyTenancy(context, tenancy, {
    id: `document-${after.id}`,
    kind: 'documents',
    title: 'Your landlord shared a document',
    body: String(after.title ?? 'Open it in Documents.'),
    path: `documents/${after.id}`,
    createdAt: time,
  });
}
