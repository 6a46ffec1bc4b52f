import { AppError } from '../../functions/domain/errors';

// Every error is one of three kinds: a connection failure, a refusal or a bug.

const CONNECTION_CODES = ['offline', 'timeout', 'unavailable', 'deadline-exceeded'];

/** The operation got no answer, so its outcome is unknown and repeating it later can succeed. */
export const isConnectionFailure = (error) => CONNECTION_CODES.includes(error?.code);

/** The operation definitely did not happen, and `error.code` says why. Firestore's rules refuse with their own code. */
export const isRefusal = (error) =>
  !isConnectionFailure(error) && (error instanceof AppError || error?.code === 'permission-denied');

/** The outcome is unknown, and the cause is a defect in the app, the functions or their deployment. */
export const isBug = (error) => !isConnectionFailure(error) && !isRefusal(error);
