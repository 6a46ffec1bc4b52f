import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../../functions/domain/errors';
import { MAX_PHOTO_EDGE_PIXELS } from '../../../functions/domain/media';

const JPEG_QUALITY = 0.8;

const listAssetUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

export const pickers = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError('camera-denied', 'Camera permission is denied');
    return listAssetUris(await launchCameraAsync({ mediaTypes: 'images' }));
  },

  /** The system picker normally needs no permission; a device policy can still refuse it. */
  async choosePhotos(selectionLimit) {
    try {
      const options = { mediaTypes: 'images', allowsMultipleSelection: selectionLimit > 1, selectionLimit };
      return listAssetUris(await launchImageLibraryAsync(options));
    } catch (error) {
      throw /PERMISSION/.test(error.code) ? new AppError('library-denied', error.message) : error;
    }
  },

  /** Resolves to the photos that were taken or chosen just before Android killed the app. */
  getPendingPhotos: async () => listAssetUris(await getPendingResultAsync()),

  /** Any type can be chosen, because a file is judged by its content and not by its name. */
  chooseFile: async () => (await getDocumentAsync({ type: '*/*' })).assets?.[0] ?? null,

  /** Decoding applies the EXIF orientation, and re-encoding drops every tag, location included. */
  async encodePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE_PIXELS) {
      context.resize({ [image.width >= image.height ? 'width' : 'height']: MAX_PHOTO_EDGE_PIXELS });
      image.release();
      image = await context.renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return result;
  },
};
