import { scanFromURLAsync } from 'expo-camera';
import { AppError } from '../../../functions/domain/errors';

export const qrCodes = {
  /** Resolves to the content of each QR code in the image at `uri`. Needs no camera permission. */
  async scanImage(uri) {
    try {
      return (await scanFromURLAsync(uri, ['qr'])).map(({ data }) => data);
    } catch (error) {
      throw new AppError('photo-unreadable', error.message);
    }
  },
};
