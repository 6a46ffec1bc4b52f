import { InvalidArgumentError } from 'commander';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { isCalendarDate } from '../../functions/domain/calendarDate.js';
import { parseMoney } from '../../functions/domain/money.js';

// Parsers for command-line values. Each refuses a bad value with the form that it expects.

function requireValid(value, isAccepted, expectation) {
  if (!isAccepted) throw new InvalidArgumentError(`Expected ${expectation}.`);
  return value;
}

export function parseAmount(text) {
  const cents = parseMoney(text, 'USD');
  return requireValid(cents, cents !== null, 'an amount such as 1200 or 48.50');
}

export const parseSignedAmount = (text) =>
  text.startsWith('-') ? -parseAmount(text.slice(1)) : parseAmount(text);

export const parseDate = (text) => requireValid(text, isCalendarDate(text), 'a date such as 2027-03-01');

export const parseTime = (text) =>
  requireValid(
    parseISO(text),
    isValid(parseISO(text)),
    'a time such as 2027-03-01T10:00 or 2027-03-01T15:00Z',
  );

export const parseCount = (text) => requireValid(Number(text), /^\d+$/.test(text), 'a whole number');

export function parsePercent(text) {
  const percent = Number(text.replace(/%$/, ''));
  return requireValid(percent, percent >= 0 && percent <= 5, 'a percentage from 0 to 5');
}

/** Drops the fields of options that were not given. */
export const omitUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
