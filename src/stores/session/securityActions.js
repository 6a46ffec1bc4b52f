/** The actions that replace this phone's credentials or end its account. */
export function createSecurityActions({ authentication }, api, session) {
  const requestSessionToken = async (code) => (await api.verifyTwoFactorCode(code)).customToken;

  return {
    /** Reauthenticating drops the two-factor claim, so with 2FA on `code` is first exchanged for a token that has it. */
    changePassword: ({ code, ...passwords }) =>
      session.changeCredentials(async () => {
        const customToken = code && (await requestSessionToken(code));
        try {
          await authentication.changePassword(passwords);
        } finally {
          if (customToken) await authentication.signInWithToken(customToken);
        }
      }),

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
