/** Returns the arguments of `npx`, and the environment, that start Metro for the dev entry. */
export function getMetroCommand({ isLan, port }) {
  return {
    metroArguments: ['expo', 'start', 'dev', '--go', isLan ? '--lan' : '--localhost', '--port', String(port)],
    // An iPhone's Expo Go needs the CLI's signed-in user, which offline mode does not load. Headless mode skips a
    // DevTools download, but hides the QR code.
    env: isLan ? {} : { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  };
}
