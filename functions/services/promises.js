import { InvalidRecordError } from './invalidRecords.js';

/**
 * Waits for every promise, so that one failure does not cut the others short. Then throws a failure, by preference
 * one that a retry can fix.
 */
export async function waitForAll(promises) {
  const results = await Promise.allSettled(promises);
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) throw errors.find((error) => !(error instanceof InvalidRecordError)) ?? errors[0];
}
