import { withLanguage } from '../../functions/domain/translation';
import { parseAmountField } from '../../src/utils/amountField';

test.each(['1400.50', '1400,50', '1,400.50', '1.400,50'])('%j is parsed to the same cents', (text) => {
  expect(parseAmountField(text, 'USD')).toEqual({ cents: 140_050, error: null });
});

test('an empty field has no amount and no error', () => {
  expect(parseAmountField(' ', 'USD')).toEqual({ cents: null, error: null });
});

test.each([
  ['en', /more than one way/],
  ['es', /más de una forma/],
])('an ambiguous decimal mark is refused with its cause in %s', (language, expected) => {
  expect(withLanguage(language, () => parseAmountField('1.400', 'USD'))).toEqual({
    cents: null,
    error: expect.stringMatching(expected),
  });
});
