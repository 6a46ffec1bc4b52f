import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import { toFileUrl, toMediaPath } from '../../../functions/domain/media.js';

const FAULTS_ID = 'media-faults';

/**
 * Keeps files under `directory`.
 *
 * @returns {import('../../../functions/providers.js').ServerMediaStore}
 */
export function createFakeMediaStore(store, directory) {
  function toDiskPath(path) {
    const diskPath = resolve(directory, path);
    if (!diskPath.startsWith(directory + sep)) throw new Error(`path ${path} is outside the media directory`);
    return diskPath;
  }

  return {
    async upload({ bytes }, path) {
      await mkdir(dirname(toDiskPath(path)), { recursive: true });
      await writeFile(toDiskPath(path), bytes);
      return { url: toFileUrl(path) };
    },
    async read(url) {
      const diskPath = toDiskPath(toMediaPath(url));
      return existsSync(diskPath) ? readFile(diskPath) : null;
    },
    remove: (url) => rm(toDiskPath(toMediaPath(url)), { force: true }),
    removeAll: (pathPrefix) => rm(toDiskPath(pathPrefix), { force: true, recursive: true }),

    // The methods below make the app's uploads fail on demand, and are not part of the interface.

    failNextUploads: (count) => store.update(FAULTS_ID, () => ({ remainingCount: count })),

    async consumeFault() {
      if (!((await store.get(FAULTS_ID))?.remainingCount > 0)) return false;
      return (
        (await store.update(FAULTS_ID, (faults) => ({ remainingCount: faults.remainingCount - 1 })))
          .remainingCount >= 0
      );
    },
  };
}
