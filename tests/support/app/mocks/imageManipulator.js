import { JPEG_BYTES } from '../../files';
import { addCacheFile, createBitmap } from '../phone';

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source) {
    let size = { width: source.width, height: source.height };
    return Object.assign(createBitmap(size), {
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      },
      renderAsync: async () =>
        Object.assign(createBitmap(size), {
          saveAsync: async () => ({ uri: addCacheFile(JPEG_BYTES), ...size }),
        }),
    });
  },
};
