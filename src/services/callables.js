import { httpsCallable } from 'firebase/functions';
import { AppError } from '../../functions/domain/errors';
import { applyTimeout } from './timeout';

const CALL_TIMEOUT_MS = 30_000;

/** Calls a function of the `tenant` group. Rejects with the server's typed code, or with `outcome-unknown`. */
export async function callFunction(functions, name, input) {
  try {
    const sendRequest = httpsCallable(functions, `tenant-${name}`, { timeout: CALL_TIMEOUT_MS });
    // The SDK's timeout starts only after the ID token refresh, which can itself stall.
    return (await applyTimeout(sendRequest(input), CALL_TIMEOUT_MS)).data;
  } catch (error) {
    throw new AppError(error.details?.code ?? 'outcome-unknown', `${name}: ${error.message}`, error.details);
  }
}
