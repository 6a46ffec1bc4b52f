const KEY_PREFIX = 'porchlight:';
const FORMAT_VERSION = 1;

function parseEntry(serialized) {
  try {
    const { version, value } = JSON.parse(serialized);
    return version === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Loads every stored value once, then serves reads from memory. Each value has its own key, so damage to
 * one leaves the others whole. An unreadable value is listed as `undefined` and stays on disk.
 */
export function createLocalStore(asyncStorage) {
  const values = new Map();
  const listKeys = (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix));

  async function removeKeys(keys) {
    keys.forEach((key) => values.delete(key));
    if (keys.length > 0) await asyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
  }

  return {
    async load() {
      const keys = (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      for (const [key, serialized] of await asyncStorage.multiGet(keys)) {
        values.set(key.slice(KEY_PREFIX.length), parseEntry(serialized));
      }
    },
    get: (key) => values.get(key),
    /** Returns `[name, value]` pairs, where `name` is the part of the key after `prefix`. */
    list: (prefix) => listKeys(prefix).map((key) => [key.slice(prefix.length), values.get(key)]),
    async set(key, value) {
      const serialized = JSON.stringify({ version: FORMAT_VERSION, value });
      values.set(key, value);
      await asyncStorage.setItem(KEY_PREFIX + key, serialized);
    },
    remove: (key) => removeKeys([key]),
    removeAll: (prefix) => removeKeys(listKeys(prefix)),
  };
}
