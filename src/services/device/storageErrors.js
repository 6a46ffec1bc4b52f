import { AppError } from '../../../functions/domain/errors';

// The native modules have no error code for a full disk. These are Android's and iOS's messages for it.
const DISK_FULL_PATTERN = /ENOSPC|No space left|enough space|out of space/i;

/** Resolves to the result of `writeFile`, and rejects with `storage-full` if the disk is full. */
export async function runFileWrite(writeFile) {
  try {
    return await writeFile();
  } catch (error) {
    throw DISK_FULL_PATTERN.test(error.message) ? new AppError('storage-full', error.message) : error;
  }
}
