import { parseRecord } from '../../functions/domain/records';

const MAX_CACHED_ROWS = 50;
const MAX_ENTRY_COUNT = 150;
// Android's AsyncStorage holds 6 MB in all, and a character takes up to 3 bytes.
const MAX_TOTAL_CHARACTERS = 1_000_000;

function parseStoredEntry({ collectionName, data, updatedAt }) {
  const parseCachedRecord = (record) => parseRecord(collectionName, record);
  return {
    collectionName,
    updatedAt: Number(updatedAt) || 0,
    data: Array.isArray(data) ? data.map(parseCachedRecord) : data && parseCachedRecord(data),
  };
}

/** Persists the first rows of each query result, and evicts the oldest results that are not in use. */
export function createQueryCache({ storage, isKeyInUse }) {
  // In order of last write.
  const sizesByKey = new Map();

  function evictOldestEntries() {
    let totalSize = [...sizesByKey.values()].reduce((total, size) => total + size, 0);
    for (const [key, size] of sizesByKey) {
      if (sizesByKey.size <= MAX_ENTRY_COUNT && totalSize <= MAX_TOTAL_CHARACTERS) return;
      if (isKeyInUse(key)) continue;
      sizesByKey.delete(key);
      totalSize -= size;
      storage.remove(key);
    }
  }

  return {
    readEntries() {
      const entries = storage.list().flatMap(([key, value]) => {
        try {
          return [[key, parseStoredEntry(value)]];
        } catch {
          // A damaged entry reads as not cached, and the next server snapshot replaces it.
          return [];
        }
      });
      entries.sort(([, left], [, right]) => left.updatedAt - right.updatedAt);
      for (const [key, entry] of entries) sizesByKey.set(key, JSON.stringify(entry).length);
      return Object.fromEntries(entries);
    },

    async writeEntry(key, { collectionName, data, updatedAt }) {
      const cachedData = Array.isArray(data) ? data.slice(0, MAX_CACHED_ROWS) : data;
      // A full disk costs only the offline copy: the screen already has the data.
      const size = await storage.set(key, { collectionName, data: cachedData, updatedAt }).catch(() => 0);
      sizesByKey.delete(key);
      sizesByKey.set(key, size);
      evictOldestEntries();
    },
  };
}
