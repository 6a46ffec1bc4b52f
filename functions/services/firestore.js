import * as logger from 'firebase-functions/logger';

// A page's records are processed concurrently, or written as one batch.
const PAGE_SIZE = 200;

export const toRecord = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);

/** Returns the document's fields and id, or null. Reads inside `transaction` if one is given. */
export async function readDocument(reference, transaction) {
  return toRecord(await (transaction ? transaction.get(reference) : reference.get()));
}

export async function readQuery(query, transaction) {
  return (await (transaction ? transaction.get(query) : query.get())).docs.map(toRecord);
}

/** Resolves to one record, or null, for each of `ids`. */
export async function readDocuments(collection, ids, transaction) {
  if (ids.length === 0) return [];
  return (await transaction.getAll(...ids.map((id) => collection.doc(id)))).map(toRecord);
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
async function* readPages(query) {
  let page = (await query.limit(PAGE_SIZE).get()).docs;
  while (page.length > 0) {
    yield page;
    page = (await query.startAfter(page.at(-1)).limit(PAGE_SIZE).get()).docs;
  }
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

/** Calls `processRecord` for every result. A failure does not stop the others; it is logged and rethrown at the end. */
export async function processQuery(query, processRecord) {
  const errors = [];
  const processSnapshot = async (snapshot) => {
    try {
      await processRecord(toRecord(snapshot));
    } catch (error) {
      logger.error(`Processing ${snapshot.ref.path} failed`, error);
      errors.push(error);
    }
  };
  for await (const page of readPages(query)) await Promise.all(page.map(processSnapshot));
  if (errors.length > 0) throw new AggregateError(errors, `Processing failed for ${errors.length} documents`);
}

/** Processes each document whose timestamp `fieldName` has passed, including those that an earlier run missed. */
export function processDueRecords(context, { collectionName, fieldName }, processRecord) {
  const query = context.firestore
    .collection(collectionName)
    .where(fieldName, '<=', context.getCurrentTime())
    .orderBy(fieldName);
  return processQuery(query, processRecord);
}
