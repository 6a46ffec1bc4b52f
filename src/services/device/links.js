import * as Linking from 'expo-linking';

export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  /** Calls `handler` with each URL that opens the app, including the one that launched it. */
  onOpen(handler) {
    Linking.getInitialURL().then((url) => url && handler(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
    return () => subscription.remove();
  },
};
