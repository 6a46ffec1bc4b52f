import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { formatDate, toCalendarDate } from '../../functions/domain/calendarDate';
import { t } from '../../functions/domain/translation';

/** @typedef {{value: string, label: string, period: ?import('./ledger').Period}} PeriodOption */

export const DEFAULT_PERIOD_VALUE = 'recent';

const getYear = (date) => Number(date.slice(0, 4));

/** @returns {PeriodOption[]} The past 12 months, each year back to the first record, and the whole tenancy. */
export function listPeriodOptions({ tenancy, charges, today }) {
  const dates = [today, tenancy.startDate, ...charges.map(({ dueDate }) => dueDate)].filter(Boolean);
  const yearCount = getYear(today) - Math.min(...dates.map(getYear)) + 1;
  const years = Array.from({ length: yearCount }, (value, index) => String(getYear(today) - index));
  const recentStartDate = toCalendarDate(startOfMonth(subMonths(parseISO(today), 11)));
  return [
    {
      value: DEFAULT_PERIOD_VALUE,
      label: t('Past 12 months'),
      period: { startDate: recentStartDate, endDate: today },
    },
    ...years.map((year) => ({
      value: year,
      label: year,
      period: { startDate: `${year}-01-01`, endDate: `${year}-12-31` },
    })),
    { value: 'whole', label: t('Whole tenancy'), period: null },
  ];
}

/** Returns each month of `period` as `YYYY-MM`. */
export const listPeriodMonths = ({ startDate, endDate }) =>
  eachMonthOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map((month) =>
    format(month, 'yyyy-MM'),
  );

export const formatMonthYear = (month) => formatDate(parseISO(month), t('MMMM yyyy'));

export const formatMonthInitial = (month) => formatDate(parseISO(month), t('MMMMM'));
