import { createElement } from 'react';
import { JPEG_BYTES } from '../../files';
import { createBitmap, phone } from '../phone';

// A source image here is its size as JSON, or `JPEG_BYTES`. tests/browser checks real decoding.

const JPEG_SIZE = { width: 1536, height: 2048 };

export const Image = (props) => createElement('ExpoImage', props);

Image.loadAsync = async (uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) => {
  const bytes = phone.files.get(uri);
  const { width, height } = bytes.equals(JPEG_BYTES) ? JPEG_SIZE : JSON.parse(bytes);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  phone.imageDiskCacheUris.push(uri);
  return createBitmap({ width: Math.round(width * scale), height: Math.round(height * scale) });
};

Image.clearDiskCache = async () => {
  phone.imageDiskCacheUris = [];
};
