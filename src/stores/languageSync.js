import { DEFAULT_LANGUAGE, isLanguage } from '../../functions/domain/translation';
import { getDocumentQuery } from '../services/queries';

/**
 * Keeps the language store and the profile of `uid` in step. A choice is written once, and every other phone adopts
 * it. The phone's own language is written once per launch or change, never in response to another phone's write.
 */
export function createLanguageSync({ uid, api, queries, languageStore }) {
  const profileQuery = getDocumentQuery('tenants', uid);
  let stopFunctions = [];
  let sentChoice = null;
  let reportedLanguage = null;

  function getLiveProfile() {
    const { listeners, records } = queries.getState();
    return listeners[profileQuery.key]?.status === 'live' ? records.get(`tenants/${uid}`) : null;
  }

  function getUnsentChoice() {
    const { unsentChoice } = languageStore.getState();
    return unsentChoice && (unsentChoice.uid ?? uid) === uid ? unsentChoice : null;
  }

  /** `api` reports a failure, and the next `start` writes again. */
  const writeProfile = (changes) =>
    api.setProfileLanguage(uid, changes).then(
      () => true,
      () => false,
    );

  async function sendChoice() {
    const { language, chosenLanguage } = languageStore.getState();
    const choice = getUnsentChoice();
    if (!choice || choice === sentChoice) return;
    // Binds a choice made before sign-in to this tenant, so that it never reaches another profile.
    if (!choice.uid) return languageStore.chooseLanguage(chosenLanguage, uid);
    sentChoice = choice;
    reportedLanguage = language;
    const isStored = await writeProfile({ language, chosenLanguage });
    if (isStored && getUnsentChoice() === choice) languageStore.acceptProfileChoice(chosenLanguage);
  }

  function reportPhoneLanguage() {
    const profile = getLiveProfile();
    const { language } = languageStore.getState();
    if (!profile || getUnsentChoice() || language === reportedLanguage) return;
    reportedLanguage = language;
    if (!profile.chosenLanguage && language !== (profile.language ?? DEFAULT_LANGUAGE)) {
      writeProfile({ language });
    }
  }

  function adoptProfileChoice() {
    const profile = getLiveProfile();
    if (!profile || getUnsentChoice()) return;
    const profileChoice = isLanguage(profile.chosenLanguage) ? profile.chosenLanguage : null;
    if (profileChoice !== languageStore.getState().chosenLanguage) {
      languageStore.acceptProfileChoice(profileChoice);
      if (reportedLanguage) reportedLanguage = languageStore.getState().language;
    }
    if (!reportedLanguage) reportPhoneLanguage();
  }

  function stop() {
    stopFunctions.splice(0).forEach((stopSubscription) => stopSubscription());
  }

  return {
    stop,
    reportPhoneLanguage,
    start() {
      stop();
      sentChoice = null;
      reportedLanguage = null;
      stopFunctions = [
        queries.watchQuery(profileQuery),
        queries.subscribe(adoptProfileChoice),
        languageStore.subscribe(sendChoice),
      ];
      sendChoice();
    },
  };
}
