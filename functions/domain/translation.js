import i18next from 'i18next';
import en from './catalogues/en.js';
import es from './catalogues/es.js';

// The key of a message is its English text, so a text that a catalogue lacks stays in English.

export const CATALOGUES = { en, es };

/** The language of the source text, and of everything that the server stores for the manager console. */
export const DEFAULT_LANGUAGE = 'en';

export const isLanguage = (value) => Object.keys(CATALOGUES).includes(value);

const translator = i18next.createInstance({
  resources: Object.fromEntries(
    Object.entries(CATALOGUES).map(([language, { messages }]) => [language, { translation: messages }]),
  ),
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  // React and `renderMarkup` escape the result.
  interpolation: { escapeValue: false },
});
translator.init();

let currentLanguage = DEFAULT_LANGUAGE;

export const getLanguage = () => currentLanguage;

export const getCatalogue = () => CATALOGUES[currentLanguage];

/** For the app, which has one reader. An unknown `language` means the default. */
export function setLanguage(language) {
  currentLanguage = isLanguage(language) ? language : DEFAULT_LANGUAGE;
}

/** For the server, which has many readers at once. `createText` must be synchronous. */
export function withLanguage(language, createText) {
  const previousLanguage = currentLanguage;
  setLanguage(language);
  try {
    return createText();
  } finally {
    currentLanguage = previousLanguage;
  }
}

/**
 * Translates `text`, a string literal, and fills each `{{name}}` from `values`. `values.count` selects the plural
 * form, and `values.context` tells apart two meanings of one English text.
 */
export const t = (text, values = {}) =>
  translator.t(text, { lng: currentLanguage, count: values.count, context: values.context, replace: values });

const joinListItems = (first, second) => t('{{first}}, {{second}}', { first, second, context: 'list' });

/**
 * Joins `items` as in "a, b, and c", or with `type` set to `disjunction` as in "a, b, or c". CLDR's patterns are in
 * the catalogue, because Hermes has no Intl.ListFormat.
 */
export function formatList(items, type = 'conjunction') {
  if (items.length < 2) return items[0] ?? '';
  const start = items.slice(0, -1).reduce(joinListItems);
  const last = items.at(-1);
  const text = joinLastItem({ items, start, last, type });
  return getCatalogue().correctList?.(text, last) ?? text;
}

function joinLastItem({ items, start, last, type }) {
  if (type === 'disjunction') {
    return items.length === 2
      ? t('{{start}} or {{last}}', { start, last, context: 'list' })
      : t('{{start}}, or {{last}}', { start, last, context: 'list' });
  }
  return items.length === 2
    ? t('{{start}} and {{last}}', { start, last, context: 'list' })
    : t('{{start}}, and {{last}}', { start, last, context: 'list' });
}
