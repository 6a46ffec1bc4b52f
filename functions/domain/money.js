import BigNumber from 'bignumber.js';
import currencies from 'currency-codes/data.js';
import { getCatalogue } from './translation.js';

const UNKNOWN_CURRENCY_DIGITS = 2;

// Intl follows cash usage instead, and gives HUF, IDR and COP no minor unit.
const DIGITS_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const isKnownCurrency = (currency) => DIGITS_BY_CURRENCY.has(currency);

const formatterCache = new Map();

// Constructing Intl.NumberFormat costs far more than formatting, most of all on Hermes.
function getCurrencyFormatter(currency) {
  const { intlLocale } = getCatalogue();
  const cacheKey = `${intlLocale}:${currency}`;
  if (!formatterCache.has(cacheKey)) {
    const fractionDigits = DIGITS_BY_CURRENCY.get(currency) ?? UNKNOWN_CURRENCY_DIGITS;
    const numberFormat = new Intl.NumberFormat(intlLocale, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatterCache.set(cacheKey, { numberFormat, fractionDigits });
  }
  return formatterCache.get(cacheKey);
}

/** Formats an integer count of the currency's ISO 4217 minor unit. A null `currency` gives no symbol. */
export function formatMoney(cents, currency) {
  const { numberFormat, fractionDigits } = getCurrencyFormatter(currency);
  // `|| 0` turns a negated zero into zero, and the hyphen becomes a minus sign.
  return numberFormat.format(cents / 10 ** fractionDigits || 0).replace('-', '−');
}

// A separator before exactly three digits groups thousands; before one or two final digits it is the decimal mark.
const AMOUNT_PATTERN =
  /^(\d+|(?=[.,]\d)|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:\.\d{3})+(?=,))(?:[.,](\d{0,2}))?$/;

// A space between digits groups thousands. Elsewhere, as in `1400 50`, it may stand for a decimal mark.
const AMBIGUOUS_SPACE_PATTERN = /\d\s+(?!\d{3}(?!\d))\d/;

/** Parses a typed amount such as `1,400`, `$1400.00` or `1.400,50` to minor units. Returns null if it is ambiguous. */
export function parseMoney(input, currency) {
  if (AMBIGUOUS_SPACE_PATTERN.test(input)) return null;
  const currencyMark = `(?:${currency}\\$?|[A-Z]{0,2}[$€£¥₱₹])`;
  const match = AMOUNT_PATTERN.exec(
    input.replace(/\s/g, '').replace(new RegExp(`^${currencyMark}|${currencyMark}$`, 'gi'), ''),
  );
  if (!match) return null;
  const amount = new BigNumber(`${match[1].replace(/[.,]/g, '') || '0'}.${match[2] || '0'}`);
  const cents = amount.shiftedBy(getCurrencyFormatter(currency).fractionDigits).toNumber();
  return Number.isSafeInteger(cents) ? cents : null;
}

export const sumCents = (amounts) => amounts.reduce((total, cents) => total + cents, 0);
