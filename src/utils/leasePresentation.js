import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import {
  countDaysBetween,
  formatDate,
  formatDayCount,
  formatFullDate,
} from '../../functions/domain/calendarDate';
import { getNoticeDeadline } from '../../functions/domain/lease';
import { formatMoney } from '../../functions/domain/money';
import { t } from '../../functions/domain/translation';
import { formatShortDate } from './dates';

const NOTICE_HIGHLIGHT_DAYS = 14;

function formatTimeLeft(endDate, today) {
  const monthCount = differenceInMonths(parseISO(endDate), parseISO(today));
  if (monthCount >= 2) return t('{{count}} months left', { count: monthCount });
  return endDate === today
    ? t('Last day')
    : t('{{count}} days left', { count: countDaysBetween(today, endDate) });
}

/** Returns the lease card's `headline`, its `details`, and the elapsed `fraction` while a fixed term runs. */
export function describeLeaseTerm({ status, startDate, endDate }, today) {
  const formatDetail = (date, formatText) => (date ? [formatText(formatFullDate(date))] : []);
  if (status === 'ended') {
    // `endDate` is the agreed end of the term, which may not be the day on which the tenancy ended.
    const details = [
      ...formatDetail(startDate, (date) => t('Lease start: {{date}}', { date })),
      ...formatDetail(endDate, (date) => t('Lease end: {{date}}', { date })),
    ];
    return { headline: t('This tenancy has ended'), details };
  }
  if (startDate && today < startDate) {
    return {
      headline: t('Starts {{date}}', { date: formatFullDate(startDate) }),
      details: formatDetail(endDate, (date) => t('Ends {{date}}', { date })),
    };
  }
  const startDetails = formatDetail(startDate, (date) => t('Since {{date}}', { date }));
  if (!endDate) return { headline: startDetails[0] ?? t('Your current home'), details: [] };
  if (today > endDate) {
    return {
      headline: t('Term ended {{date}}', { date: formatFullDate(endDate) }),
      details: [...startDetails, t('Your tenancy is still active')],
    };
  }
  const hasDuration = startDate && startDate < endDate;
  return {
    headline: t('Ends {{date}}', { date: formatFullDate(endDate) }),
    details: [...startDetails, formatTimeLeft(endDate, today)],
    fraction: hasDuration
      ? countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate)
      : undefined,
  };
}

export function summarizeLease(tenancy, today) {
  if (tenancy.status === 'ended') return t('Past terms and your move-out report');
  const deadline = getNoticeDeadline(tenancy);
  const isDeadlineNear =
    deadline && today <= deadline && countDaysBetween(today, deadline) <= NOTICE_HIGHLIGHT_DAYS;
  return isDeadlineNear
    ? t('Moving out? Give notice by {{date}}', { date: formatShortDate(deadline, today) })
    : describeLeaseTerm(tenancy, today).headline;
}

function describeRent({ rentAmountCents, currency, dueDay }) {
  const dueText = dueDay && t('Due on the {{day}}', { day: formatDate(new Date(2000, 0, dueDay), t('do')) });
  if (rentAmountCents === null || !currency) return dueText && { title: t('Rent'), subtitle: dueText };
  return { title: t('Rent'), subtitle: dueText, amount: formatMoney(rentAmountCents, currency) };
}

/** The app does not know whether the deposit of an ended tenancy was returned. */
function describeDeposit({ depositCents, currency, status }) {
  if (!depositCents || !currency) return null;
  return {
    title: status === 'ended' ? t('Deposit') : t('Deposit held'),
    amount: formatMoney(depositCents, currency),
  };
}

function describeNotice(tenancy, today) {
  if (!tenancy.noticeDays || tenancy.status === 'ended') return null;
  const title = t('Notice to leave');
  const period = formatDayCount(tenancy.noticeDays);
  const deadline = getNoticeDeadline(tenancy);
  if (!deadline || today > tenancy.endDate) return { title, amount: period };
  const date = formatShortDate(deadline, today);
  if (today > deadline) return { title, subtitle: t('The last day was {{date}}', { date }), amount: period };
  return { title, subtitle: period, amount: today === deadline ? t('By today') : t('By {{date}}', { date }) };
}

/** Returns the props of one row for each term that the tenancy has. */
export const listLeaseTerms = (tenancy, today) =>
  [describeRent(tenancy), describeDeposit(tenancy), describeNotice(tenancy, today)].filter(Boolean);
