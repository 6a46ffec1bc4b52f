// Android's AsyncStorage holds 6 MB in all, and a character takes up to 3 bytes.
const MAX_TOTAL_CHARACTERS = 1_000_000;
// Every stored record is parsed at launch.
const MAX_ENTRY_COUNT = 1000;
const MAX_ROWS_PER_PAGED_RESULT = 50;

const sizesByValue = new WeakMap();

function measureEntry([key, value]) {
  if (!sizesByValue.has(value)) sizesByValue.set(value, JSON.stringify(value).length);
  return key.length + sizesByValue.get(value);
}

/** Drops `limit`, because the next launch starts from the first page. */
function truncateResult({ recordPaths, limit, hasMore, updatedAt }) {
  const keptPaths = limit ? recordPaths.slice(0, MAX_ROWS_PER_PAGED_RESULT) : recordPaths;
  return { recordPaths: keptPaths, hasMore: hasMore || keptPaths.length < recordPaths.length, updatedAt };
}

/**
 * Returns the part of the cache that fits on disk. In order of priority: watched results, records whose
 * file is on the phone, other results from the most recently updated, and other records from the newest.
 *
 * @param {import('./cacheState').CacheState} state
 * @returns {import('./cacheState').CacheState}
 */
export function selectRetainedState({ records, results }, { isWatched, hasDownload }) {
  const retained = { records: new Map(), results: new Map() };
  let characterCount = 0;

  /** Adds all of the entries or none, so that a result is never kept without its records. */
  function retainEntries(recordPaths, resultEntries = []) {
    const recordEntries = recordPaths
      .filter((recordPath) => !retained.records.has(recordPath))
      .map((recordPath) => [recordPath, records.get(recordPath)]);
    const entries = [...recordEntries, ...resultEntries];
    const size = entries.reduce((total, entry) => total + measureEntry(entry), 0);
    const entryCount = retained.records.size + retained.results.size + entries.length;
    if (characterCount + size > MAX_TOTAL_CHARACTERS || entryCount > MAX_ENTRY_COUNT) return;
    characterCount += size;
    recordEntries.forEach((entry) => retained.records.set(...entry));
    resultEntries.forEach((entry) => retained.results.set(...entry));
  }

  function retainResult([key, result]) {
    const truncatedResult = truncateResult(result);
    retainEntries(truncatedResult.recordPaths, [[key, truncatedResult]]);
  }

  const retainRecord = ([recordPath]) => retainEntries([recordPath]);
  const sortByNewest = (entries, field) =>
    entries.sort(([, left], [, right]) => (right[field] ?? 0) - (left[field] ?? 0));

  const resultEntries = sortByNewest([...results], 'updatedAt');
  const recordEntries = sortByNewest([...records], 'createdAt');
  resultEntries.filter(([key]) => isWatched(key)).forEach(retainResult);
  recordEntries.filter(([, record]) => hasDownload(record)).forEach(retainRecord);
  resultEntries.filter(([key]) => !isWatched(key)).forEach(retainResult);
  recordEntries.forEach(retainRecord);
  return retained;
}
