import { createAuthentication } from './authentication';
import { callFunction } from './callables';
import { createDatabase } from './database';
import { readHistory } from './history';

/** Returns the services that talk to Firebase. */
export function createBackendServices({ auth, confirmationAuth, firestore, firestoreLite, functions }) {
  return {
    authentication: createAuthentication(auth, confirmationAuth),
    database: createDatabase(firestore, firestoreLite),
    readHistory: (query) => readHistory(firestoreLite, query),
    callFunction: (name, input) => callFunction(functions, name, input),
  };
}
