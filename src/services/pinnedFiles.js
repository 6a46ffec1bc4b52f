import { v5 as deriveUuid } from 'uuid';

export const getPinnedDirectory = (uid) => `users/${uid}/pinned`;

const getBaseName = (downloadKey) => deriveUuid(downloadKey, deriveUuid.URL);

/** Keeps copies of downloads in the document directory, where neither eviction nor the system removes them. */
export function createPinnedFiles({ files, uid, downloads }) {
  const directory = getPinnedDirectory(uid);
  const getName = (downloadKey) => `${directory}/${getBaseName(downloadKey)}`;
  const getUri = (downloadKey) => files.documents.getUri(getName(downloadKey));

  return {
    /** Resolves to null unless the file is pinned. */
    getUri,

    /** Downloads the file if necessary. Writes nothing once `signal` has aborted. */
    async pinFile(downloadKey, signal) {
      if ((await getUri(downloadKey)) || signal.aborted) return;
      const uri = await downloads.getLocalUri(downloadKey);
      if (signal.aborted) return;
      // An interrupted copy must not leave a truncated file under the final name.
      const partialName = `${getName(downloadKey)}.partial`;
      await files.documents.copy(uri, partialName);
      await files.documents.move(await files.documents.getUri(partialName), getName(downloadKey));
    },

    async removeFilesExcept(downloadKeys) {
      const retainedNames = downloadKeys.map(getBaseName);
      for (const { baseName } of await files.documents.listFiles(directory)) {
        if (!retainedNames.includes(baseName)) await files.documents.remove(`${directory}/${baseName}`);
      }
    },
  };
}
