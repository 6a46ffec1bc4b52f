import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

export const locales = {
  /** Returns the phone's languages in order of preference, without regions. */
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),

  /** Calls `listener` whenever they may have changed. iOS restarts the app on a change, and Android does not. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
