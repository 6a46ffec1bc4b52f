import * as v from 'valibot';
import { renderPage } from '../../functions/domain/printing/layout';
import { parseRecord } from '../../functions/domain/records';
import { fullNameSchema } from '../../functions/domain/schemas';
import { withLanguage } from '../../functions/domain/translation';
import { formatTimeAgo } from '../../src/utils/dates';
import { ERROR_MESSAGES } from '../../src/utils/errorMessages';
import { PHONE_CLOCK } from '../../src/utils/homeClock';

const NOW = Date.parse('2027-01-13T18:00Z');

test.each([
  ['2027-01-13T17:59Z', '1 minute ago', 'hace 1 minuto'],
  ['2027-01-13T16:00Z', '2 hours ago', 'hace 2 horas'],
  ['2027-01-12T18:00Z', 'yesterday', 'ayer'],
  ['2027-01-03T18:00Z', 'Jan 3', 'el 3 ene'],
])('the time since %s reads "%s" and "%s"', (instant, expectedEnglish, expectedSpanish) => {
  const formatInstant = () => formatTimeAgo(Date.parse(instant), NOW, PHONE_CLOCK);
  expect(withLanguage('en', formatInstant)).toBe(expectedEnglish);
  expect(withLanguage('es', formatInstant)).toBe(expectedSpanish);
});

test('a printed page declares its language and numbers its pages in it', () => {
  const html = withLanguage('es', () => renderPage({ title: 'Recibo', facts: [] }));
  expect(html).toContain('<html lang="es">');
  expect(html).toContain('content: "Página " counter(page) " de " counter(pages)');
});

test('the fallback of a record follows the language', () => {
  expect(withLanguage('es', () => parseRecord('units', { id: 'unit' })).label).toBe('Su vivienda');
});

test('a schema at module scope follows the language', () => {
  const { issues } = withLanguage('es', () => v.safeParse(fullNameSchema, ''));
  expect(issues[0].message).toBe('Escriba su nombre.');
});

test('every error code has a Spanish message', () => {
  const isUntranslated = (getMessage) => withLanguage('es', getMessage) === withLanguage('en', getMessage);
  expect(Object.keys(ERROR_MESSAGES).filter((code) => isUntranslated(ERROR_MESSAGES[code]))).toEqual([]);
});
