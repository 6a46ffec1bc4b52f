// A session is identified by its token's `auth_time`. Every time in this module is in epoch seconds.

const toEpochSeconds = (dateText) => (dateText ? Math.floor(Date.parse(dateText) / 1000) : 0);

/** Mirrors `isSessionValid` in firestore.rules. An unknown `authTime` is valid until the first revocation. */
export function isSessionValid({ sessionsValidAfter = 0, keptAuthTime }, authTime = 0) {
  return authTime >= sessionsValidAfter || authTime === keptAuthTime;
}

/** `session` is a token's claims or a device token's record. */
export function hasPassedTwoFactor({ twoFactorEnrollmentId }, session) {
  return !twoFactorEnrollmentId || session.twoFactorEnrollmentId === twoFactorEnrollmentId;
}

/**
 * Returns `{ email, validAfter, createdAt }` from Firebase Auth, or null for a deleted user. Auth advances
 * `validAfter` when the password or email changes.
 */
export async function readCredentials({ auth }, uid) {
  try {
    const { email = null, tokensValidAfterTime, metadata } = await auth.getUser(uid);
    return {
      email,
      validAfter: toEpochSeconds(tokensValidAfterTime),
      createdAt: toEpochSeconds(metadata.creationTime),
    };
  } catch (error) {
    if (error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

/** The fields with which a new account starts, so that only later changes of `credentials` are reported. */
export const createSessionFields = (credentials) => ({
  credentials,
  sessionsValidAfter: credentials.validAfter,
});

/** Returns the fields that bring `account` up to date with `credentials`, or null if it is current. */
export function getCredentialChanges(account, credentials) {
  const { email, validAfter, createdAt } = credentials;
  const recorded = account.credentials ?? { email, validAfter: createdAt };
  const isEmailChanged = email !== recorded.email && validAfter >= recorded.validAfter;
  if (!isEmailChanged && validAfter <= recorded.validAfter) {
    return account.credentials ? null : { credentials };
  }
  return {
    credentials,
    sessionsValidAfter: Math.max(account.sessionsValidAfter ?? 0, validAfter),
    keptAuthTime: account.keptAuthTime >= validAfter ? account.keptAuthTime : null,
    sessionsEndedBy: isEmailChanged ? 'email-changed' : 'password-changed',
  };
}
