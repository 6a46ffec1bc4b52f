import { httpsCallable } from 'firebase/functions';
import { AppError } from '../../functions/domain/errors';
import { applyTimeout } from './timeout';

const CALL_TIMEOUT_MS = 30_000;

const ERROR_CODES = {
  'functions/cancelled': 'unavailable',
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'unavailable',
  'functions/unauthenticated': 'not-signed-in',
  'functions/unavailable': 'unavailable',
  timeout: 'timeout',
};

// The SDK reports both a 500 and a request with no response as `internal`. Only the HTTP status at the end of
// its message differs.
const NO_RESPONSE_SUFFIX = '[0]';

function getErrorCode({ code, details, message }) {
  return details?.code ?? (message.endsWith(NO_RESPONSE_SUFFIX) ? 'unavailable' : ERROR_CODES[code]);
}

/** Calls a function of the `tenant` group. Rejects with an AppError, or with a plain Error for a server defect. */
export async function callFunction(functions, name, input) {
  try {
    const sendRequest = httpsCallable(functions, `tenant-${name}`, { timeout: CALL_TIMEOUT_MS });
    // The SDK's timeout starts only after the ID token refresh, which can itself stall.
    return (await applyTimeout(sendRequest(input), CALL_TIMEOUT_MS)).data;
  } catch (error) {
    const code = getErrorCode(error);
    // eslint-disable-next-line no-restricted-syntax -- An error's message is for developers.
    const message = `Callable ${name} failed: ${error.message}`;
    throw code ? new AppError(code, message, error.details) : new Error(message, { cause: error });
  }
}
