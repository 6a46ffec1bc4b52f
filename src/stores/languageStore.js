// i18next selects plurals with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_LANGUAGE, isLanguage, setLanguage } from '../../functions/domain/translation';

const CHOICE_KEY = 'language';

/** @typedef {ReturnType<typeof createLanguageStore>} LanguageStore */

/**
 * Holds the `language` in effect, and applies it to `t`. `chosenLanguage` is null while it follows the phone.
 * `unsentChoice` is `{ uid }` until a choice made on this phone is on the profile. Its `uid` is null before sign-in.
 */
export function createLanguageStore({ services, localStore, reportError }) {
  const store = createStore(() => ({ language: DEFAULT_LANGUAGE, chosenLanguage: null, unsentChoice: null }));

  function applyChoice({ chosenLanguage, unsentChoice = null }) {
    const languages = [chosenLanguage, ...services.locales.getLanguageCodes(), DEFAULT_LANGUAGE];
    const language = languages.find(isLanguage);
    setLanguage(language);
    store.setState({
      language,
      chosenLanguage: isLanguage(chosenLanguage) ? chosenLanguage : null,
      unsentChoice,
    });
  }

  function saveChoice(choice) {
    applyChoice(choice);
    localStore.set(CHOICE_KEY, choice).catch(reportError);
  }

  return {
    ...store,
    /** Call after `localStore` has loaded. */
    restoreChoice: () => applyChoice(localStore.get(CHOICE_KEY) ?? {}),
    chooseLanguage: (chosenLanguage, uid) => saveChoice({ chosenLanguage, unsentChoice: { uid } }),
    acceptProfileChoice: (chosenLanguage) => saveChoice({ chosenLanguage, unsentChoice: null }),
    subscribeToPhone: () => services.locales.subscribe(() => applyChoice(store.getState())),
  };
}
