export const MAX_CONCURRENT_PHOTOS = 4;
// The print WebView holds the whole page in memory. This leaves 5 MB of a 25 MB page for its text.
export const MAX_TOTAL_PHOTO_CHARACTERS = 20_000_000;
// A photo prints at most 70 mm high, where the first size gives over 270 dpi.
const EDGE_PIXEL_STEPS = [1024, 768, 512, 384, 256, 128];
const JPEG_QUALITY = 0.6;
// An estimate of a detailed photo's data URI length, divided by the square of its longer edge.
const CHARACTERS_PER_SQUARED_EDGE = 0.2;

/** Omits the steps that are unlikely to fit in `maxCharacters`, so that most photos are encoded once. */
function listEdgeSteps(maxCharacters) {
  const steps = EDGE_PIXEL_STEPS.filter((edge) => edge ** 2 * CHARACTERS_PER_SQUARED_EDGE <= maxCharacters);
  return steps.length > 0 ? steps : EDGE_PIXEL_STEPS.slice(-1);
}

/** Returns `embedPhotos`, which turns stored photos into data URIs for a printed page. */
export function createPhotoEmbedder(userFiles, reportError) {
  /** Resolves to the first step that fits in `maxCharacters`, or else to the smallest. */
  async function readDataUri(fileUrl, maxCharacters) {
    let dataUri;
    for (const maxEdgePixels of listEdgeSteps(maxCharacters)) {
      const base64 = await userFiles.readScaledPhoto(fileUrl, { maxEdgePixels, quality: JPEG_QUALITY });
      dataUri = `data:image/jpeg;base64,${base64}`;
      if (dataUri.length <= maxCharacters) break;
    }
    return dataUri;
  }

  /**
   * `fileUrls` has one entry for each photo on the page. Resolves to `photoDataUris`, by file URL, and to
   * `missingPhotoCount`, the number of entries without one. No download starts after `signal` has aborted.
   */
  return async function embedPhotos(fileUrls, { signal }) {
    const maxCharacters = MAX_TOTAL_PHOTO_CHARACTERS / fileUrls.length;
    const pendingUrls = [...new Set(fileUrls)];
    const photoDataUris = {};

    async function runWorker() {
      while (pendingUrls.length > 0 && !signal.aborted) {
        const fileUrl = pendingUrls.shift();
        try {
          photoDataUris[fileUrl] = await readDataUri(fileUrl, maxCharacters);
        } catch (error) {
          if (error.code === 'storage-full') throw error;
          reportError(error);
        }
      }
    }

    await Promise.all(Array.from({ length: MAX_CONCURRENT_PHOTOS }, runWorker));
    return { photoDataUris, missingPhotoCount: fileUrls.filter((fileUrl) => !photoDataUris[fileUrl]).length };
  };
}
