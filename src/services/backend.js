import { createAuthentication } from './authentication';
import { callFunction } from './callables';
import { createDatabase } from './database';

/** Returns the three services that talk to Firebase. */
export function createBackendServices({ auth, firestore, functions }) {
  return {
    authentication: createAuthentication(auth),
    database: createDatabase(firestore),
    callFunction: (name, input) => callFunction(functions, name, input),
  };
}
