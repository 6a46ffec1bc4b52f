import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { AppError } from '../../functions/domain/errors';
import { applyTimeout } from './timeout';

const ERROR_CODES = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/invalid-email': 'wrong-credentials',
  'auth/user-disabled': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'rate-limited',
  'auth/network-request-failed': 'offline',
};

async function runAuthRequest(promise) {
  try {
    await applyTimeout(promise);
  } catch (error) {
    throw ERROR_CODES[error.code] ? new AppError(ERROR_CODES[error.code], error.message) : error;
  }
}

export function createAuthentication(auth) {
  return {
    // onAuthStateChanged does not fire after signInWithCustomToken for the same uid.
    subscribe: (listener) =>
      onIdTokenChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),
    signIn: ({ email, password }) => runAuthRequest(signInWithEmailAndPassword(auth, email, password)),
    createAccount: ({ email, password }) =>
      runAuthRequest(createUserWithEmailAndPassword(auth, email, password)),
    signInWithToken: (customToken) => runAuthRequest(signInWithCustomToken(auth, customToken)),
    signOut: () => signOut(auth),

    async sendPasswordReset(email) {
      try {
        await runAuthRequest(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // An unknown address reads as success, so the screen does not reveal who has an account.
        if (error.code !== 'wrong-credentials') throw error;
      }
    },

    async changePassword({ currentPassword, newPassword }) {
      const user = auth.currentUser;
      await runAuthRequest(
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, currentPassword)),
      );
      await runAuthRequest(updatePassword(user, newPassword));
    },
  };
}
