import { AppError } from '../../../functions/domain/errors';
import { isBug, isConnectionFailure } from '../../utils/errors';

/** The actions that replace this phone's credentials or end its account. */
export function createSecurityActions({ authentication }, api, session) {
  /** Checks `password` first, so that a mistyped one consumes no `code`. Neither check alters the session. */
  async function confirmIdentity(password, code) {
    const operations = await authentication.confirmPassword(password);
    const customToken = code && (await api.verifyTwoFactorCode(code)).customToken;
    return { ...operations, customToken };
  }

  /** If the response is lost, a sign-in with `newPassword` shows whether the update was applied. */
  async function applyNewPassword(updatePassword, newPassword) {
    try {
      await updatePassword(newPassword);
    } catch (error) {
      if (!isConnectionFailure(error)) throw error;
      await authentication.confirmPassword(newPassword).catch(() => {
        throw new AppError('password-change-unconfirmed', `updatePassword failed with ${error.code}`);
      });
    }
  }

  /** A password change revokes every session, so this phone starts a new one. `customToken` has the two-factor claim. */
  async function renewSession({ email, password, customToken }) {
    try {
      await (customToken
        ? authentication.signInWithToken(customToken)
        : authentication.signIn({ email, password }));
    } catch (error) {
      if (isBug(error)) throw error;
      throw new AppError(
        'session-not-renewed',
        `Sign-in after the password change failed with ${error.code}`,
      );
    }
  }

  return {
    changePassword: ({ currentPassword, newPassword, code }) =>
      session.changeCredentials(async () => {
        const { uid, email } = session.getState().user;
        const { updatePassword, customToken } = await confirmIdentity(currentPassword, code);
        await applyNewPassword(updatePassword, newPassword);
        // The tenant may have signed out while the update was in flight.
        if (session.getState().user?.uid !== uid) return;
        await renewSession({ email, password: newPassword, customToken });
        // The server ends the older sessions at the first callable after the change. If this call fails, `api`
        // reports it and the next callable from any phone has the same effect.
        await api.getAccessState().catch(() => {});
      }),

    /** The address changes only when the link sent to `email` is opened. */
    async requestEmailChange({ email, currentPassword, code }) {
      const { sendEmailChangeLink } = await confirmIdentity(currentPassword, code);
      await sendEmailChangeLink(email);
    },

    deleteAccount: () =>
      session.changeCredentials(async () => {
        try {
          await api.deleteAccount();
        } catch (error) {
          // The response may have been lost after the deletion began.
          const { state } = await api.getAccessState();
          if (state !== 'closed') throw error;
        }
        await session.signOut('deleted');
      }),
  };
}
