import { Linter } from 'eslint';
import {
  CATALOGUES,
  DEFAULT_LANGUAGE,
  formatList,
  getLanguage,
  t,
  withLanguage,
} from '../../functions/domain/translation';
import { TEXT_RESTRICTIONS } from '../../scripts/textRules';
import { listSourceTexts } from '../support/sourceTexts';

const sourceTexts = listSourceTexts();

const listPlaceholders = (text) => [...new Set(text.match(/(?<=\{\{)\w+(?=\}\})/g))].sort();

/** A catalogue needs each text, unless it is the source's own, and the singular form of each plural. */
function listExpectedEntries(language) {
  return sourceTexts.flatMap(({ key, text, isPlural }) => [
    ...(language === DEFAULT_LANGUAGE ? [] : [{ key, text }]),
    ...(isPlural ? [{ key: `${key}_one`, text, isSingular: true }] : []),
  ]);
}

describe.each(Object.entries(CATALOGUES))('the %s catalogue', (language, { messages }) => {
  const expectedEntries = listExpectedEntries(language);

  test('has no missing entry', () => {
    expect(expectedEntries.map(({ key }) => key).filter((key) => !messages[key])).toEqual([]);
  });

  test('has no unused entry', () => {
    const expectedKeys = new Set(expectedEntries.map(({ key }) => key));
    const isUsed = (key) => expectedKeys.has(key.replace(/_(zero|two|few|many)$/, '_one'));
    expect(Object.keys(messages).filter((key) => !isUsed(key))).toEqual([]);
  });

  test('has the placeholders of the source in each entry', () => {
    // A singular form may spell out its count.
    const describePlaceholders = (text, isSingular) =>
      String(listPlaceholders(text).filter((name) => !isSingular || name !== 'count'));
    const mismatches = expectedEntries.filter(
      ({ key, text, isSingular }) =>
        describePlaceholders(messages[key] ?? text, isSingular) !== describePlaceholders(text, isSingular),
    );
    expect(mismatches).toEqual([]);
  });
});

test('each call passes a value for each of its placeholders', () => {
  const incompleteCalls = sourceTexts.filter(({ text, valueNames }) =>
    listPlaceholders(text).some((name) => !valueNames.includes(name)),
  );
  expect(incompleteCalls).toEqual([]);
});

test.each([
  ['en', 1, '1 day'],
  ['en', 2, '2 days'],
  ['es', 1, '1 día'],
  ['es', 0, '0 días'],
])('in %s, a count of %i reads "%s"', (language, count, expectedText) => {
  expect(withLanguage(language, () => t('{{count}} days', { count }))).toBe(expectedText);
});

test.each(['{{date}}', '$t(Today)', '<b>$&</b>'])('the typed text %s is inserted unchanged', (name) => {
  expect(t('{{name}} on {{date}}', { name, date: 'Monday' })).toBe(`${name} on Monday`);
});

test('a list follows the language', () => {
  expect(withLanguage('es', () => formatList(['Agua', 'Gas', 'Internet']))).toBe('Agua, Gas e Internet');
});

test('an unknown language reads as English', () => {
  expect(withLanguage('constructor', getLanguage)).toBe('en');
});

test('the language is restored after a text throws', () => {
  expect(() => withLanguage('es', () => JSON.parse(''))).toThrow();
  expect(getLanguage()).toBe('en');
});

describe('lint', () => {
  const countProblems = (code) =>
    new Linter().verify(code, {
      languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
      rules: { 'no-restricted-syntax': ['error', ...TEXT_RESTRICTIONS] },
    }).length;

  test.each([
    '() => <Text>Paid</Text>',
    '() => <Button label="Pay" />',
    '() => `${count} days`',
    '() => renderMarkup`<h2>Photos</h2>`',
    '() => t(label)',
    'const TITLE = t("Pay")',
  ])('refuses %s', (code) => {
    expect(countProblems(code)).toBe(1);
  });

  test.each(['() => <Text>{t("Paid")}</Text>', '() => new Error("Missing record")'])('accepts %s', (code) => {
    expect(countProblems(code)).toBe(0);
  });
});
