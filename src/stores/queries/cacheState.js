import { dequal } from 'dequal/lite';

// Pure functions over the cache: one copy of each record, and for each query the paths that it returned.

/**
 * @typedef {object} QueryResult The server's last answer to a query.
 * @property {string[]} recordPaths In the query's order. Empty for a document that does not exist.
 * @property {number} [limit] The limit that produced the result.
 * @property {boolean} hasMore Whether more records may follow the last one.
 * @property {number} updatedAt
 *
 * @typedef {object} CacheState
 * @property {Map<string, object>} records By Firestore path.
 * @property {Map<string, QueryResult>} results By query key.
 */

const FILTER_OPERATORS = {
  '==': (value, operand) => value === operand,
  '!=': (value, operand) => value !== operand,
  '<': (value, operand) => value < operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operand) => operand.includes(value),
  'not-in': (value, operand) => !operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
};

export const getCollectionPath = (recordPath) => recordPath.slice(0, recordPath.lastIndexOf('/'));

const getRecordPath = (query, record) => (query.documentId ? query.key : `${query.path}/${record.id}`);

const matchesFilters = (record, { filters }) =>
  filters.every(([field, operator, operand]) => FILTER_OPERATORS[operator](record[field], operand));

function compareValues(left, right) {
  if (left === right) return 0;
  return left === null || (right !== null && left < right) ? -1 : 1;
}

/** Orders as Firestore does: null first, and ties by id in the same direction. */
function createComparator({ order: [field, direction] = ['id', 'asc'] }) {
  const sign = direction === 'desc' ? -1 : 1;
  return (left, right) =>
    sign * (compareValues(left[field], right[field]) || compareValues(left.id, right.id));
}

// Selectors run on every state change, so each version of `records` is grouped by collection only once.
const collectionsByRecords = new WeakMap();

function groupByCollection(records) {
  const collections = new Map();
  for (const [recordPath, record] of records) {
    const collectionPath = getCollectionPath(recordPath);
    if (!collections.has(collectionPath)) collections.set(collectionPath, []);
    collections.get(collectionPath).push(record);
  }
  return collections;
}

function findMatchingRecords(records, query) {
  if (!collectionsByRecords.has(records)) collectionsByRecords.set(records, groupByCollection(records));
  const collection = collectionsByRecords.get(records).get(query.path) ?? [];
  return collection.filter((record) => matchesFilters(record, query));
}

/** Returns every cached record that matches the list `query`, in its order and regardless of its limit. */
export const listMatchingRecords = (records, query) =>
  findMatchingRecords(records, query).sort(createComparator(query));

/** Returns the paths of cached records that belong in `result` by their cached fields, and are not in it. */
function findMissingPaths(records, query, result, lastRow) {
  const returnedPaths = new Set(result.recordPaths);
  const compareRecords = createComparator(query);
  return findMatchingRecords(records, query)
    .filter((record) => !result.hasMore || compareRecords(record, lastRow) < 0)
    .map((record) => getRecordPath(query, record))
    .filter((recordPath) => !returnedPaths.has(recordPath));
}

function removeRecords({ records, results }, recordPaths) {
  if (recordPaths.length === 0) return { records, results };
  const removedPaths = new Set(recordPaths);
  const isKept = (path) => !removedPaths.has(path);
  return {
    records: new Map([...records].filter(([recordPath]) => isKept(recordPath))),
    // A document query's key is its path. Its result is dropped, since the record may still exist.
    results: new Map(
      [...results]
        .filter(([key]) => isKept(key))
        .map(([key, result]) => [key, { ...result, recordPaths: result.recordPaths.filter(isKept) }]),
    ),
  };
}

/** Keeps the identity of unchanged records, so that memoized rows do not render again. */
function mergeRecords(records, entries) {
  const changedEntries = entries.filter(([recordPath, record]) => !dequal(records.get(recordPath), record));
  return changedEntries.length > 0 ? new Map([...records, ...changedEntries]) : records;
}

/**
 * Merges a server snapshot. A cached record that is missing from the range that a list covers was deleted or
 * no longer matches. It is removed unless a query in `liveKeys` holds it, whose own snapshot then decides.
 *
 * @param {CacheState} state
 * @returns {CacheState}
 */
export function applySnapshot(state, { query, data, rowCount, updatedAt, liveKeys = [] }) {
  const rows = query.documentId ? [data].filter(Boolean) : data;
  const entries = rows.map((record) => [getRecordPath(query, record), record]);
  const result = {
    recordPaths: entries.map(([recordPath]) => recordPath),
    limit: query.limit,
    hasMore: Boolean(query.limit) && (rowCount ?? rows.length) >= query.limit,
    updatedAt,
  };

  function findStalePaths() {
    if (query.documentId) return data ? [] : [query.key];
    const isHeldByLiveQuery = (recordPath) =>
      liveKeys.some((key) => key !== query.key && state.results.get(key)?.recordPaths.includes(recordPath));
    return findMissingPaths(state.records, query, result, rows.at(-1)).filter(
      (recordPath) => !isHeldByLiveQuery(recordPath),
    );
  }

  const { records, results } = removeRecords(state, findStalePaths());
  return { records: mergeRecords(records, entries), results: new Map(results).set(query.key, result) };
}
