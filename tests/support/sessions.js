const getEpochSeconds = () => Math.floor(Date.now() / 1000);

/** Firebase Auth records sign-ins and revocations in whole seconds of the system clock, which a test cannot set. */
export async function waitForNextSecond() {
  const startSeconds = getEpochSeconds();
  while (getEpochSeconds() === startSeconds) {
    await new Promise((resolve) => setTimeout(resolve, 1000 - (Date.now() % 1000)));
  }
}

/** Returns `user` as a caller with a fixed `auth_time`, in a later second than any earlier event. */
export async function startSession(user) {
  await waitForNextSecond();
  return { ...user, token: { ...user.token, auth_time: getEpochSeconds() } };
}
