import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../functions/domain/region';

export function createFirebase({ config, persistence, appName }) {
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
