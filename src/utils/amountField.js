import { parseMoney } from '../../functions/domain/money';
import { t } from '../../functions/domain/translation';

// Digits and separators, with an optional currency mark.
const NUMERIC_PATTERN = /^(?:[a-z]{0,2}[^\w\s]\s?)?\d[\d\s.,]*\W?$/i;

/** Parses a typed positive amount with either decimal mark. `cents` is null if `text` is empty or has an `error`. */
export function parseAmountField(text, currency) {
  const trimmedText = text.trim();
  const refuseAmount = (error) => ({ cents: null, error });
  if (!trimmedText) return refuseAmount(null);
  const cents = parseMoney(trimmedText, currency);
  if (cents === 0 || /^\D?[-−]\D?\d/.test(trimmedText)) {
    return refuseAmount(t('Enter an amount above zero.'));
  }
  if (cents !== null) return { cents, error: null };
  return refuseAmount(
    NUMERIC_PATTERN.test(trimmedText)
      ? t('That amount can be read in more than one way. Write it like 1400 or 1400.50.')
      : t('That isn’t a number. Use digits, like 500 or 500.50.'),
  );
}
