import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../../functions/domain/errors';
import { MAX_PHOTO_EDGE_PIXELS } from '../../../functions/domain/media';
import { runFileWrite } from './storageErrors';

const JPEG_QUALITY = 0.8;

const listAssetUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/** `deniedCode` is the error code for a missing permission. */
async function launchPhotoPicker(launchPicker, deniedCode) {
  try {
    return listAssetUris(await runFileWrite(launchPicker));
  } catch (error) {
    if (/PERMISSION/.test(error.code)) throw new AppError(deniedCode, error.message);
    if (/FAILED_TO_READ/.test(error.code)) throw new AppError('photo-unreadable', error.message);
    if (/MISSING_ACTIVITY_TO_HANDLE_INTENT/.test(error.code)) {
      throw new AppError('camera-unavailable', error.message);
    }
    throw error;
  }
}

function fitToMaxEdge({ width, height }, maxEdgePixels) {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

async function saveJpeg(context, quality) {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    image.release();
  }
}

export const pickers = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError('camera-denied', 'Camera permission is denied');
    return launchPhotoPicker(() => launchCameraAsync({ mediaTypes: 'images' }), 'camera-denied');
  },

  /** The system picker normally needs no permission; a device policy can still refuse it. */
  choosePhotos(selectionLimit) {
    const options = { mediaTypes: 'images', allowsMultipleSelection: selectionLimit > 1, selectionLimit };
    return launchPhotoPicker(() => launchImageLibraryAsync(options), 'library-denied');
  },

  /** Resolves to the photos that were taken or chosen just before Android killed the app. */
  getPendingPhotos: async () => listAssetUris(await getPendingResultAsync()),

  /**
   * Resolves to `{ uri, name, size }`, or null if cancelled. Any type can be chosen, because a file is judged by
   * its content. The caller copies the file, since Expo Go on Android may not read the picker's own copy.
   */
  async chooseFile() {
    try {
      return (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0] ?? null;
    } catch (error) {
      throw /FAILED_TO_READ|INVALID_FILE/.test(error.code)
        ? new AppError('file-unreadable', error.message)
        : error;
    }
  },

  /** Decoding applies the EXIF orientation, and re-encoding drops every tag, location included. */
  async encodePhoto(uri, { maxEdgePixels = MAX_PHOTO_EDGE_PIXELS, quality = JPEG_QUALITY } = {}) {
    // expo-image scales while it decodes. ImageManipulator would hold all 200 MB of a 50-megapixel photo.
    const source = await Image.loadAsync(uri, { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels });
    let context;
    try {
      const size = fitToMaxEdge(source, maxEdgePixels);
      context = ImageManipulator.manipulate(source);
      context.resize(size);
      // JPEG has no alpha channel. `extent` paints a background, and the library has it only on the web.
      context.extent?.({ ...size, backgroundColor: 'white' });
      return await runFileWrite(() => saveJpeg(context, quality));
    } finally {
      context?.release();
      source.release();
      // `loadAsync` always writes to the disk cache, which would keep the photo after sign-out.
      await Image.clearDiskCache();
    }
  },
};
