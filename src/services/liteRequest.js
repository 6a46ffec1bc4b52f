import { AppError } from '../../functions/domain/errors';
import { applyTimeout } from './timeout';

/** Applies the timeout to a Firestore Lite request. Lite reports one that got no HTTP response as `unknown`. */
export function runLiteRequest(promise) {
  return applyTimeout(promise).catch((error) => {
    throw error.code === 'unknown' ? new AppError('unavailable', error.message) : error;
  });
}
