import { getMonth } from '../../functions/domain/autopayPlan';
import { getNextMonthlyDate } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { t } from '../../functions/domain/translation';
import { formatDaysLate, formatLineLabels, formatRunDate } from './autopayPresentation';
import { describeCardExpiry, formatMethodName } from './paymentPresentation';

/**
 * @typedef {object} AutopayNotice
 * @property {string} tone
 * @property {string} icon
 * @property {string} title Unique within a list.
 * @property {string} message
 * @property {{type: 'pay', label: string, chargeIds: string[]}
 *   | {type: 'undo-skip', label: string}
 *   | {type: 'edit', label: string, setting: 'limit' | 'method'}} [action]
 */

const RAISE_LIMIT = { type: 'edit', label: 'Raise limit', setting: 'limit' };
const CHANGE_METHOD = { type: 'edit', label: 'Change method', setting: 'method' };
const UNDO_SKIP = { type: 'undo-skip', label: 'Undo skip' };

// The outcomes that leave a run's charges unpaid. `event` completes "The payment on <date> …".
const UNPAID_OUTCOMES = {
  failed: { tone: 'danger', title: 'Autopay didn’t go through', event: 'failed' },
  missed: { tone: 'danger', title: 'Autopay didn’t run', event: 'was missed, so nothing was taken' },
  'over-limit': { tone: 'danger', title: 'Autopay took nothing', event: 'was above your limit' },
  cancelled: { tone: 'warning', title: 'Autopay took nothing', event: 'was cancelled before it was taken' },
  refunded: { tone: 'warning', title: 'Autopay was refunded', event: 'was refunded' },
  paused: { tone: 'warning', title: 'Autopay took nothing', event: 'fell while online payments were off' },
  skipped: { tone: 'warning', title: 'Autopay took nothing', event: 'was skipped' },
};

export const PAUSED_NOTICE = {
  tone: 'warning',
  icon: 'pause-circle-outline',
  title: 'Autopay is paused',
  message: 'Your landlord turned off online payments. Pay them directly until it resumes.',
};

const listChargeIds = (lines) => lines.map(({ charge }) => charge.id);
const createPayAction = (lines) => ({ type: 'pay', label: t('Pay now'), chargeIds: listChargeIds(lines) });
const formatSubject = (lines) => `${formatLineLabels(lines)} ${lines.length === 1 ? 'is' : 'are'}`;
const formatPronoun = (lines) => (lines.length === 1 ? 'this' : 'these');

function listLastRunLines({ autopay, balance }) {
  if (!balance || !UNPAID_OUTCOMES[autopay.lastRun?.outcome]) return [];
  return [...balance.due, ...balance.upcoming].filter(
    ({ charge, uncoveredCents }) => uncoveredCents > 0 && autopay.lastRun.chargeIds.includes(charge.id),
  );
}

function describeLastRun({ outcome, runDate }, lines) {
  const { tone, title, event } = UNPAID_OUTCOMES[outcome];
  return {
    tone,
    icon: 'alert-circle-outline',
    title,
    message: `The payment on ${formatRunDate(runDate)} ${event}. ${formatSubject(lines)} still due.`,
    action: createPayAction(lines),
  };
}

/** Describes a card that is expired on `date`, or returns null. */
function describeExpiredCard(paymentMethod, date, today) {
  if (describeCardExpiry(paymentMethod, date)?.tone !== 'danger') return null;
  const isExpired = describeCardExpiry(paymentMethod, today).tone === 'danger';
  return {
    tone: isExpired ? 'danger' : 'warning',
    icon: 'card-outline',
    title: isExpired ? t('Your autopay card has expired') : t('Your autopay card expires too soon'),
    message: `${formatMethodName(paymentMethod)} won’t be valid for the payment on ${formatRunDate(date)}.`,
    action: CHANGE_METHOD,
  };
}

function describeExpiringCard(paymentMethod, today) {
  if (describeCardExpiry(paymentMethod, today)?.tone !== 'warning') return null;
  return {
    tone: 'info',
    icon: 'card-outline',
    title: t('Your autopay card expires soon'),
    message: `${formatMethodName(paymentMethod)} works for the next payment. Choose another method for later ones.`,
    action: CHANGE_METHOD,
  };
}

function describeLimit({ runDate, blocker, quote, estimate }, currency) {
  const notice = { tone: 'warning', icon: 'hand-left-outline', action: RAISE_LIMIT };
  const date = formatRunDate(runDate);
  if (blocker === 'over-limit') {
    return {
      ...notice,
      title: t('Autopay is over your limit'),
      message: `The total is ${formatMoney(quote.totalCents, currency)}, so nothing will be taken on ${date}.`,
    };
  }
  if (estimate?.blocker !== 'over-limit') return null;
  return {
    ...notice,
    title: t('Rent will go over your limit'),
    message: `We expect about ${formatMoney(estimate.quote.totalCents, currency)}, so nothing would be taken on ${date}.`,
  };
}

function describeSkip({ runDate, unpaidLines }, skippedMonth) {
  if (skippedMonth !== getMonth(runDate)) return null;
  return {
    tone: 'info',
    icon: 'play-skip-forward-outline',
    title: `Autopay skips ${formatRunDate(runDate)}`,
    message: `${unpaidLines.length > 0 ? formatSubject(unpaidLines) : 'Your rent is'} still yours to pay.`,
    action: UNDO_SKIP,
  };
}

function describeLateLines(lines, runDate, today) {
  if (lines.length === 0) return null;
  const notice = { tone: 'warning', icon: 'time-outline', action: createPayAction(lines) };
  const { dueDate } = lines[0].charge;
  const date = formatRunDate(runDate);
  const pronoun = formatPronoun(lines);
  if (dueDate <= today && runDate > today) {
    const timing = dueDate < today ? 'overdue' : t('due today');
    return {
      ...notice,
      title: `Autopay won’t pay ${pronoun} until ${date}`,
      message: `${formatSubject(lines)} ${lines.length === 1 ? timing : 'due before then'}.`,
    };
  }
  return {
    ...notice,
    title: `Autopay will pay ${pronoun} late`,
    message: `${formatLineLabels(lines)} would be paid ${date}, ${lines.length > 1 ? 'up to ' : ''}${formatDaysLate(dueDate, runDate)}.`,
  };
}

/** Credit goes to the oldest charge, so an exclusion can leave another charge unpaid in its place. */
function describeUnpaidLines(lines, excludedChargeIds) {
  if (lines.length === 0) return null;
  const isExcluded = lines.every(({ charge }) => excludedChargeIds.includes(charge.id));
  return {
    tone: 'info',
    icon: 'remove-circle-outline',
    title: `Autopay won’t pay ${formatPronoun(lines)}`,
    message: `${formatSubject(lines)} ${isExcluded ? 'left out, and ' : ''}still yours to pay.`,
    action: createPayAction(lines),
  };
}

/**
 * Lists what the tenant should know about the next run, most urgent first. The charges in `reportedChargeIds`
 * already have a notice. @returns {AutopayNotice[]}
 */
function listForecastNotices({ autopay, forecast, paymentMethod, today, currency }, reportedChargeIds = []) {
  const { runDate, blocker, lateLines, unpaidLines } = forecast;
  const skipNotice = describeSkip(forecast, autopay.skippedMonth);
  if (blocker === 'paused') return [PAUSED_NOTICE, skipNotice].filter(Boolean);
  const omitReported = (lines) => lines.filter(({ charge }) => !reportedChargeIds.includes(charge.id));
  const expiredCardNotice = describeExpiredCard(paymentMethod, runDate, today);
  return [
    expiredCardNotice,
    describeLimit(forecast, currency),
    skipNotice,
    describeLateLines(omitReported(lateLines), runDate, today),
    !blocker && describeUnpaidLines(omitReported(unpaidLines), autopay.excludedChargeIds),
    !expiredCardNotice && describeExpiringCard(paymentMethod, today),
  ].filter(Boolean);
}

/**
 * Lists the last run's unpaid result, then the notices of the next run.
 *
 * @param {import('../hooks/useAutopayState').AutopayState} state
 * @returns {AutopayNotice[]}
 */
export function listAutopayNotices(state) {
  const { autopay, forecast, isPaused } = state;
  if (!autopay) return [];
  const lines = listLastRunLines(state);
  const notices = lines.length > 0 ? [describeLastRun(autopay.lastRun, lines)] : [];
  if (forecast) return [...notices, ...listForecastNotices(state, listChargeIds(lines))];
  return isPaused ? [...notices, PAUSED_NOTICE] : notices;
}

/** Autopay takes only charges that are already due, so any day other than the due day pays rent late. */
export function describeLateDay({ dayOfMonth, dueDay, today }) {
  if (dayOfMonth === null || dayOfMonth === dueDay) return null;
  const dueDate = getNextMonthlyDate(today, dueDay);
  const payDate = getNextMonthlyDate(dueDate, dayOfMonth);
  return {
    tone: 'warning',
    icon: 'warning-outline',
    title: t('This day pays rent late'),
    message: `Rent due ${formatRunDate(dueDate)} would be paid ${formatRunDate(payDate)}, ${formatDaysLate(dueDate, payDate)}.`,
  };
}

/** Lists what the tenant agrees to, including late rent that is not billed yet. @returns {AutopayNotice[]} */
export function listConsentNotices(state, dueDay) {
  const { autopay, forecast, today } = state;
  const lateDayNotice = describeLateDay({ dayOfMonth: autopay.dayOfMonth, dueDay, today });
  // `lateDayNotice` already covers the rent that is not billed yet.
  const { lateLines } = forecast.estimate?.debitCents > 0 && !lateDayNotice ? forecast.estimate : forecast;
  const notices = listForecastNotices({ ...state, forecast: { ...forecast, lateLines } });
  return lateDayNotice ? [...notices, lateDayNotice] : notices;
}
