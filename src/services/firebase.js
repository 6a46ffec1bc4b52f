import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../functions/domain/region';

export function createFirebase({ config, persistence, appName }) {
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // An app has one signed-in user, so a second app checks passwords without replacing that user's token.
    confirmationAuth: initializeAuth(initializeApp(config, `${app.name}-confirmation`), {
      persistence: inMemoryPersistence,
    }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
