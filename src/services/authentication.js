import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';
import { AppError } from '../../functions/domain/errors';
import { getLanguage } from '../../functions/domain/translation';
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

// In a request that carries no password, these two codes describe the new address.
const EMAIL_CHANGE_ERROR_CODES = {
  ...ERROR_CODES,
  'auth/invalid-email': 'invalid-email',
  'auth/invalid-new-email': 'invalid-email',
};

async function runAuthRequest(promise, errorCodes = ERROR_CODES) {
  try {
    return await applyTimeout(promise);
  } catch (error) {
    throw errorCodes[error.code] ? new AppError(errorCodes[error.code], error.message) : error;
  }
}

export function createAuthentication(auth, confirmationAuth) {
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
      auth.languageCode = getLanguage();
      try {
        await runAuthRequest(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // An unknown address reads as success, so the screen does not reveal who has an account.
        if (error.code !== 'wrong-credentials') throw error;
      }
    },

    /**
     * Checks the signed-in user's `password`, and resolves to the operations that need a recent sign-in. It uses
     * `confirmationAuth`, because reauthenticating would change the session's `auth_time` and drop its two-factor claim.
     */
    async confirmPassword(password) {
      const { user } = await runAuthRequest(
        signInWithEmailAndPassword(confirmationAuth, auth.currentUser.email, password),
      );
      // `user` keeps its own tokens, so they live only as long as the returned operations.
      await signOut(confirmationAuth);
      return {
        updatePassword: (newPassword) => runAuthRequest(updatePassword(user, newPassword)),
        sendEmailChangeLink: (newEmail) => {
          confirmationAuth.languageCode = getLanguage();
          return runAuthRequest(verifyBeforeUpdateEmail(user, newEmail), EMAIL_CHANGE_ERROR_CODES);
        },
      };
    },
  };
}
