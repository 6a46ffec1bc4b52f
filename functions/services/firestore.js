import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { hasRecordSchema, parseRecord } from '../domain/records.js';
import { InvalidRecordError } from './invalidRecords.js';
import { waitForAll } from './promises.js';
import { isKnownTimeZone } from './timeZone.js';

// A page's records are read together, or written as one batch.
const PAGE_SIZE = 200;
const WORKER_COUNT = 200;

/** Returns the parsed record, or null. A private collection has no schema, and keeps its Firestore types. */
export function toRecord(snapshot) {
  if (!snapshot.exists) return null;
  const collectionName = snapshot.ref.parent.id;
  const data = { ...snapshot.data(), id: snapshot.id };
  if (collectionName === 'properties' && !isKnownTimeZone(data.timeZone)) data.timeZone = null;
  return hasRecordSchema(collectionName) ? parseRecord(collectionName, data) : data;
}

/** Returns the document's record, or null. Reads inside `transaction` if one is given. */
export async function readDocument(reference, transaction) {
  return toRecord(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Follows a reference field. A malformed one has parsed to an empty `id`, which names no document. */
export async function readDocumentById(collection, id, transaction) {
  return id ? readDocument(collection.doc(id), transaction) : null;
}

export async function readQuery(query, transaction) {
  return (await (transaction ? transaction.get(query) : query.get())).docs.map(toRecord);
}

/** Resolves to one record, or null, for each of `ids`. */
export async function readDocuments(collection, ids, transaction) {
  if (ids.length === 0) return [];
  return (await (transaction ?? collection.firestore).getAll(...ids.map((id) => collection.doc(id)))).map(
    toRecord,
  );
}

/** Applies `changes` only if each of `expectedFields` still has its value, so that a newer write is not overwritten. */
export function updateIfUnchanged(reference, expectedFields, changes) {
  return reference.firestore.runTransaction(async (transaction) => {
    const record = await readDocument(reference, transaction);
    const isUnchanged = Object.entries(expectedFields).every(([name, value]) => record?.[name] === value);
    if (isUnchanged) transaction.update(reference, changes);
  });
}

/** Yields the query's document snapshots one page at a time. */
export async function* readPages(query) {
  let page = (await query.limit(PAGE_SIZE).get()).docs;
  while (page.length > 0) {
    yield page;
    page = (await query.startAfter(page.at(-1)).limit(PAGE_SIZE).get()).docs;
  }
}

async function* readSnapshots(query) {
  for await (const page of readPages(query)) yield* page;
}

async function writeInBatches(query, addWrite) {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of page) addWrite(batch, ref);
    await batch.commit();
  }
}

export const updateResults = (query, changes) =>
  writeInBatches(query, (batch, reference) => batch.update(reference, changes));
export const deleteResults = (query) => writeInBatches(query, (batch, reference) => batch.delete(reference));

/**
 * Calls `processRecord(record, snapshot)` for every result. A failure is logged and does not stop the others.
 * It is rethrown at the end unless it is an InvalidRecordError, which a retry cannot fix.
 */
export async function processQuery(query, processRecord) {
  const errors = [];
  const processSnapshot = async (snapshot) => {
    try {
      await processRecord(toRecord(snapshot), snapshot);
    } catch (error) {
      logger.error(`Processing ${snapshot.ref.path} failed`, error);
      if (!(error instanceof InvalidRecordError)) errors.push(error);
    }
  };
  // The workers share one iterator, so a slow record occupies only its own worker.
  const snapshots = readSnapshots(query);
  const runWorker = async () => {
    for await (const snapshot of snapshots) await processSnapshot(snapshot);
  };
  await waitForAll(Array.from({ length: WORKER_COUNT }, runWorker));
  if (errors.length > 0) throw new AggregateError(errors, `Processing failed for ${errors.length} documents`);
}

/**
 * Processes each document whose timestamp `fieldName` has passed, including those that an earlier run missed.
 * A document that invalid data blocks stays due, so the first run after the correction processes it. Its
 * `blockedReasons` holds the error that was logged, so that later runs do not log it again.
 */
export function processDueRecords(context, { collectionName, fieldName }, processRecord) {
  const query = context.firestore
    .collection(collectionName)
    .where(fieldName, '<=', context.getCurrentTime())
    .orderBy(fieldName);
  const reasonPath = `blockedReasons.${fieldName}`;
  return processQuery(query, async (record, snapshot) => {
    const loggedReason = snapshot.get(reasonPath);
    try {
      await processRecord(record);
      if (loggedReason) await snapshot.ref.update(reasonPath, FieldValue.delete());
    } catch (error) {
      if (error instanceof InvalidRecordError) {
        if (error.message === loggedReason) return;
        await snapshot.ref.update(reasonPath, error.message);
      }
      throw error;
    }
  });
}
