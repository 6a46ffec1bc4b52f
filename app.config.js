import { CATALOGUES, withLanguage } from './functions/domain/translation.js';
import { getPermissionTexts } from './scripts/permissionTexts.js';

const LANGUAGES = Object.keys(CATALOGUES);

/** Adds each catalogue's language to `config`, the content of app.json. */
export default ({ config }) => ({
  ...config,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: withLanguage(language, getPermissionTexts) }]),
  ),
  plugins: [...config.plugins, ['expo-localization', { supportedLocales: LANGUAGES }]],
});
