import { createElement } from 'react';
import { createBitmap, phone } from '../phone';

// A source image here is its size as JSON. tests/browser checks real decoding.

export const Image = (props) => createElement('ExpoImage', props);

Image.loadAsync = async (uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) => {
  const { width, height } = JSON.parse(phone.files.get(uri));
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  phone.imageDiskCacheUris.push(uri);
  return createBitmap({ width: Math.round(width * scale), height: Math.round(height * scale) });
};

Image.clearDiskCache = async () => {
  phone.imageDiskCacheUris = [];
};
