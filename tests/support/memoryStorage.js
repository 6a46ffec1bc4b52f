/** The part of AsyncStorage that the local store uses, holding at most `capacity` characters. */
export function createMemoryStorage(entries = [], { capacity = Infinity } = {}) {
  const values = new Map(entries);
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async setItem(key, value) {
      if ([...values.values(), value].join('').length > capacity) throw new Error('database or disk is full');
      values.set(key, value);
    },
  };
}
