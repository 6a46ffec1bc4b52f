import { createHash } from 'node:crypto';

/** Derives a document id from a value that may be long or contain slashes. */
export const hashValue = (value) => createHash('sha256').update(value).digest('hex');
