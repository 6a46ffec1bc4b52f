import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { parseRecord } from '../../../functions/domain/records';
import { applySnapshot, getCollectionPath } from './cacheState';

const RECORD_PREFIX = 'record:';
const RESULT_PREFIX = 'result:';

const resultSchema = v.object({
  recordPaths: v.array(v.string()),
  hasMore: v.boolean(),
  updatedAt: v.number(),
});

/** A damaged entry reads as not cached, and the next write removes it. */
function parseEntries(entries, parseEntry) {
  return entries.flatMap(([name, value]) => {
    try {
      return [parseEntry(name, value)];
    } catch {
      return [];
    }
  });
}

const selectEntries = (entries, prefix) =>
  entries
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, value]) => [name.slice(prefix.length), value]);

function parseRecordEntry(recordPath, value) {
  return [recordPath, parseRecord(getCollectionPath(recordPath).split('/').at(-1), value)];
}

/** Release 1.0.1 stored each query's rows under its key. Returns such an entry as a snapshot. */
function parseLegacyEntry(key, { collectionName, data, updatedAt }) {
  const parseRow = (record) => parseRecord(collectionName, record);
  v.assert(v.number(), updatedAt);
  if (!Array.isArray(data)) {
    return { query: { key, documentId: key.split('/').at(-1) }, data: data && parseRow(data), updatedAt };
  }
  const separatorIndex = key.indexOf('?');
  const [filters, order] = JSON.parse(key.slice(separatorIndex + 1));
  // The limit was not stored, so an ordered result is taken to be one full page.
  const page = order && { order, limit: data.length };
  const query = { key, path: key.slice(0, separatorIndex), filters, ...page };
  return { query, data: data.map(parseRow), updatedAt };
}

/** @returns {import('./cacheState').CacheState} */
export function readCache(storage) {
  const entries = storage.list();
  const records = new Map(parseEntries(selectEntries(entries, RECORD_PREFIX), parseRecordEntry));
  // A result that has lost a record reads as never loaded, because a shorter list would be wrong.
  const isIntact = ([, result]) =>
    v.is(resultSchema, result) && result.recordPaths.every((recordPath) => records.has(recordPath));
  const results = new Map(selectEntries(entries, RESULT_PREFIX).filter(isIntact));
  const legacyEntries = entries.filter(
    ([name]) => !name.startsWith(RECORD_PREFIX) && !name.startsWith(RESULT_PREFIX),
  );
  return parseEntries(legacyEntries, parseLegacyEntry)
    .sort((left, right) => left.updatedAt - right.updatedAt)
    .reduce(applySnapshot, { records, results });
}

/** Makes `storage` hold exactly `state`, and writes only the entries that differ. */
export function writeCache(storage, { records, results }) {
  const storedValues = new Map(storage.list());
  const values = new Map([
    ...[...records].map(([recordPath, record]) => [RECORD_PREFIX + recordPath, record]),
    ...[...results].map(([key, result]) => [RESULT_PREFIX + key, result]),
  ]);
  const removals = [...storedValues.keys()].filter((name) => !values.has(name)).map(storage.remove);
  const writes = [...values]
    .filter(([name, value]) => !dequal(storedValues.get(name), value))
    // A full disk costs only the offline copy. The outdated value is removed so that it is never shown.
    .map(([name, value]) => storage.set(name, value).catch(() => storage.remove(name)));
  return Promise.all([...removals, ...writes]);
}
