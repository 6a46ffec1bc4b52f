import { AppError } from '../../functions/domain/errors';

/** Scopes the local store to one uid and one `area`, such as `cache`, `downloads` or `outbox`. */
export function createUserStorage(localStore, uid, area) {
  const prefix = `${getUserPrefix(uid)}${area}:`;
  return {
    list: () => localStore.list(prefix),
    set: (name, value) => localStore.set(prefix + name, value),
    remove: (name) => localStore.remove(prefix + name),

    /** Stores what must not be lost. If the store is full, the cache is evicted to make room. */
    async setDurably(name, value) {
      try {
        await localStore.set(prefix + name, value);
      } catch {
        await removeCachedQueries(localStore, uid);
        await localStore.set(prefix + name, value).catch((error) => {
          throw new AppError('storage-full', error.message);
        });
      }
    },
  };
}

const getUserPrefix = (uid) => `user:${uid}:`;

export const removeCachedQueries = (localStore, uid) =>
  Promise.all(['cache', 'downloads'].map((area) => localStore.removeAll(`${getUserPrefix(uid)}${area}:`)));

export const removeUserValues = (localStore, uid) => localStore.removeAll(getUserPrefix(uid));
