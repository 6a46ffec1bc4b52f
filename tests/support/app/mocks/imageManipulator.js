import { JPEG_BYTES } from '../../files';
import { addCacheFile, phone } from '../phone';

// A source image here is its size as JSON. tests/browser checks real encoding.

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(uri) {
    let size = JSON.parse(phone.files.get(uri));
    return {
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      },
      renderAsync: async () => ({
        ...size,
        saveAsync: async () => ({ uri: addCacheFile(JPEG_BYTES), ...size }),
        release() {},
      }),
      release() {},
    };
  },
};
