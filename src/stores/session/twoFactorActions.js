/** The actions that give this phone a token with the two-factor claim. */
export function createTwoFactorActions({ authentication }, api, session) {
  return {
    async verifyTwoFactorCode(code) {
      const { customToken } = await api.verifyTwoFactorCode(code);
      await authentication.signInWithToken(customToken);
      await session.requestAccessCheck();
    },

    /** Resolves to the recovery codes. */
    enableTwoFactor: (code) =>
      session.changeCredentials(async () => {
        const { customToken, recoveryCodes } = await api.confirmTwoFactorSetup(code);
        await authentication.signInWithToken(customToken);
        return recoveryCodes;
      }),
  };
}
