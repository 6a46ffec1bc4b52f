import { HttpsError, onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { AppError, ERROR_STATUSES } from '../domain/errors.js';
import { HTTP_OPTIONS } from './options.js';

function parseInput(schema, data) {
  const result = v.safeParse(schema, data ?? {});
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new AppError(
    'invalid-input',
    `Argument ${v.getDotPath(issue) ?? 'data'} fails the ${issue.type} rule`,
  );
}

// Google's front end appends the peer address to X-Forwarded-For; earlier entries come from the client.
function getClientAddress(rawRequest) {
  return (rawRequest.headers['x-forwarded-for'] ?? '').split(',').at(-1).trim();
}

/** Authorizes, validates, calls `runService(context, caller, input)`, and turns an AppError into a typed refusal. */
export function createCallable(context, { authorizeCaller, schema = v.object({}), runService }) {
  return onCall(HTTP_OPTIONS, async ({ auth, data, rawRequest }) => {
    try {
      const caller = {
        uid: auth?.uid,
        token: auth?.token,
        address: getClientAddress(rawRequest),
        ...(await authorizeCaller(context, auth)),
      };
      return (await runService(context, caller, parseInput(schema, data))) ?? {};
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError(ERROR_STATUSES[error.code], error.message, { ...error.details, code: error.code });
    }
  });
}
