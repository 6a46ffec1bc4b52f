import { FieldPath } from 'firebase-admin/firestore';
import { readDocument, readPages } from './firestore.js';

/** Calls the idempotent `migrateRecord(id)` for each document, and resumes after the last page that it finished. */
export async function runMigration({ firestore }, { name, collectionName }, migrateRecord) {
  const reference = firestore.doc(`migrations/${name}`);
  const progress = await readDocument(reference);
  if (progress?.isFinished) return;
  const query = firestore.collection(collectionName).orderBy(FieldPath.documentId()).select();
  for await (const page of readPages(progress ? query.startAfter(progress.lastId) : query)) {
    await Promise.all(page.map(({ id }) => migrateRecord(id)));
    await reference.set({ isFinished: false, lastId: page.at(-1).id });
  }
  await reference.set({ isFinished: true });
}
