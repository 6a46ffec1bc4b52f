import pTimeout from 'p-timeout';
import { AppError } from '../../functions/domain/errors';
import { REQUEST_TIMEOUT_MS } from '../config/constants';

/** Rejects with `timeout`. The operation is not cancelled and may still succeed. */
export function applyTimeout(promise, milliseconds = REQUEST_TIMEOUT_MS) {
  return pTimeout(promise, {
    milliseconds,
    message: new AppError('timeout', `No response in ${milliseconds} ms`),
  });
}
