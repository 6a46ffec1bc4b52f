import { AppError } from '../../functions/domain/errors';
import {
  createPhotoEmbedder,
  MAX_CONCURRENT_PHOTOS,
  MAX_TOTAL_PHOTO_CHARACTERS,
} from '../../src/services/printPhotos';

const createFileUrls = (count) => Array.from({ length: count }, (_, index) => `media://photo-${index}`);

function embedPhotos(fileUrls, readScaledPhoto, signal = new AbortController().signal) {
  return createPhotoEmbedder({ readScaledPhoto }, () => {})(fileUrls, { signal });
}

test('150 detailed photos are scaled to fit the page’s limit', async () => {
  const readScaledPhoto = async (_, { maxEdgePixels }) => 'A'.repeat(maxEdgePixels ** 2 / 2);
  const { photoDataUris, missingPhotoCount } = await embedPhotos(createFileUrls(150), readScaledPhoto);
  expect(missingPhotoCount).toBe(0);
  expect(Object.values(photoDataUris).join('').length).toBeLessThan(MAX_TOTAL_PHOTO_CHARACTERS);
});

test('the number of concurrent downloads is bounded', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  await embedPhotos(createFileUrls(20), async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await Promise.resolve();
    activeCount -= 1;
    return 'A';
  });
  expect(maxActiveCount).toBe(MAX_CONCURRENT_PHOTOS);
});

test('a failed download is counted, and the other photos are embedded', async () => {
  const result = await embedPhotos(createFileUrls(2), async (fileUrl) => {
    if (fileUrl === 'media://photo-0') throw new AppError('download-failed', 'Status 500');
    return 'A';
  });
  expect(result).toEqual({
    photoDataUris: { 'media://photo-1': 'data:image/jpeg;base64,A' },
    missingPhotoCount: 1,
  });
});

test('no download starts after the signal has aborted', async () => {
  const controller = new AbortController();
  const readScaledPhoto = jest.fn(async () => 'A');
  const result = embedPhotos(createFileUrls(20), readScaledPhoto, controller.signal);
  controller.abort();
  await result;
  expect(readScaledPhoto).toHaveBeenCalledTimes(MAX_CONCURRENT_PHOTOS);
});

test('a full disk is an error and not a missing photo', async () => {
  const readScaledPhoto = () => Promise.reject(new AppError('storage-full', 'ENOSPC'));
  await expect(embedPhotos(createFileUrls(1), readScaledPhoto)).rejects.toMatchObject({
    code: 'storage-full',
  });
});

test('each photo of a full page is encoded once if it has ordinary detail', async () => {
  const readScaledPhoto = jest.fn(async (_, { maxEdgePixels }) => 'A'.repeat(maxEdgePixels ** 2 / 6));
  await embedPhotos(createFileUrls(150), readScaledPhoto);
  expect(readScaledPhoto).toHaveBeenCalledTimes(150);
});
