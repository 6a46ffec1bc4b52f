import { drawPhoto } from '../seed/photos.js';

export const createPhotoFile = async (name) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await drawPhoto(name),
});
