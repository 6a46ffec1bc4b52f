import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { getCatalogue, t } from './translation.js';

// A calendar date is a `YYYY-MM-DD` string, so string comparison is chronological.

export const toCalendarDate = (instant) => format(instant, 'yyyy-MM-dd');

export const isCalendarDate = (value) => /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));

export const addCalendarDays = (date, dayCount) => toCalendarDate(addDays(parseISO(date), dayCount));

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the first date on or after `date` that falls on `dayOfMonth` (1–28). */
export function getNextMonthlyDate(date, dayOfMonth) {
  const candidate = setDate(parseISO(date), dayOfMonth);
  return toCalendarDate(toCalendarDate(candidate) >= date ? candidate : addMonths(candidate, 1));
}

/** `pattern` is a date-fns pattern from the catalogue, because the order of its fields depends on the language. */
export const formatDate = (instant, pattern) =>
  format(instant, pattern, { locale: getCatalogue().dateLocale });

export const formatMonthDay = (date) => formatDate(parseISO(date), t('MMM d'));
export const formatWeekdayDate = (date) => formatDate(parseISO(date), t('EEE, MMM d'));
export const formatFullDate = (date) => formatDate(parseISO(date), t('MMM d, yyyy'));
export const formatVisitTime = (instant) => formatDate(instant, t("EEE, MMM d 'at' h:mm a"));
export const formatDayCount = (count) => t('{{count}} days', { count });
