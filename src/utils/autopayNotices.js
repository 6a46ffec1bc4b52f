import { getMonth } from '../../functions/domain/autopayPlan';
import { getNextMonthlyDate } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { t } from '../../functions/domain/translation';
import { formatDelay, formatLineLabels, formatRunDate } from './autopayPresentation';
import { describeCardExpiry, formatMethodName } from './paymentPresentation';

/**
 * @typedef {object} AutopayNotice
 * @property {string} tone
 * @property {string} icon
 * @property {string} title Unique within a list.
 * @property {string} message
 * @property {boolean} [isPauseNotice]
 * @property {{type: 'pay', label: string, chargeIds: string[]}
 *   | {type: 'undo-skip', label: string}
 *   | {type: 'edit', label: string, setting: 'limit' | 'method'}} [action]
 */

// The outcomes that leave a run's charges unpaid.
const UNPAID_OUTCOMES = {
  failed: (date) => ({
    tone: 'danger',
    title: t('Autopay didn’t go through'),
    summary: t('The payment on {{date}} failed.', { date }),
  }),
  missed: (date) => ({
    tone: 'danger',
    title: t('Autopay didn’t run'),
    summary: t('The payment on {{date}} was missed, so nothing was taken.', { date }),
  }),
  'over-limit': (date) => ({
    tone: 'danger',
    title: t('Autopay took nothing'),
    summary: t('The payment on {{date}} was above your limit.', { date }),
  }),
  cancelled: (date) => ({
    tone: 'warning',
    title: t('Autopay took nothing'),
    summary: t('The payment on {{date}} was cancelled before it was taken.', { date }),
  }),
  refunded: (date) => ({
    tone: 'warning',
    title: t('Autopay was refunded'),
    summary: t('The payment on {{date}} was refunded.', { date }),
  }),
  paused: (date) => ({
    tone: 'warning',
    title: t('Autopay took nothing'),
    summary: t('The payment on {{date}} fell while online payments were off.', { date }),
  }),
  skipped: (date) => ({
    tone: 'warning',
    title: t('Autopay took nothing'),
    summary: t('The payment on {{date}} was skipped.', { date }),
  }),
};

const describePause = () => ({
  isPauseNotice: true,
  tone: 'warning',
  icon: 'pause-circle-outline',
  title: t('Autopay is paused'),
  message: t('Your landlord turned off online payments. Pay them directly until it resumes.'),
});

const listChargeIds = (lines) => lines.map(({ charge }) => charge.id);
const createPayAction = (lines) => ({ type: 'pay', label: t('Pay now'), chargeIds: listChargeIds(lines) });
const createMethodAction = () => ({ type: 'edit', label: t('Change method'), setting: 'method' });

function listLastRunLines({ autopay, balance }) {
  if (!balance || !UNPAID_OUTCOMES[autopay.lastRun?.outcome]) return [];
  return [...balance.due, ...balance.upcoming].filter(
    ({ charge, uncoveredCents }) => uncoveredCents > 0 && autopay.lastRun.chargeIds.includes(charge.id),
  );
}

function describeLastRun({ outcome, runDate }, lines) {
  const { tone, title, summary } = UNPAID_OUTCOMES[outcome](formatRunDate(runDate));
  const reminder = t('{{charges}} are still due.', { charges: formatLineLabels(lines), count: lines.length });
  return {
    tone,
    icon: 'alert-circle-outline',
    title,
    message: `${summary} ${reminder}`,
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
    message: t('{{method}} won’t be valid for the payment on {{date}}.', {
      method: formatMethodName(paymentMethod),
      date: formatRunDate(date),
    }),
    action: createMethodAction(),
  };
}

function describeExpiringCard(paymentMethod, today) {
  if (describeCardExpiry(paymentMethod, today)?.tone !== 'warning') return null;
  return {
    tone: 'info',
    icon: 'card-outline',
    title: t('Your autopay card expires soon'),
    message: t('{{method}} works for the next payment. Choose another method for later ones.', {
      method: formatMethodName(paymentMethod),
    }),
    action: createMethodAction(),
  };
}

function describeLimit({ runDate, blocker, quote, estimate }, currency) {
  const notice = {
    tone: 'warning',
    icon: 'hand-left-outline',
    action: { type: 'edit', label: t('Raise limit'), setting: 'limit' },
  };
  const date = formatRunDate(runDate);
  if (blocker === 'over-limit') {
    return {
      ...notice,
      title: t('Autopay is over your limit'),
      message: t('The total is {{amount}}, so nothing will be taken on {{date}}.', {
        amount: formatMoney(quote.totalCents, currency),
        date,
      }),
    };
  }
  if (estimate?.blocker !== 'over-limit') return null;
  return {
    ...notice,
    title: t('Rent will go over your limit'),
    message: t('We expect about {{amount}}, so nothing would be taken on {{date}}.', {
      amount: formatMoney(estimate.quote.totalCents, currency),
      date,
    }),
  };
}

const formatUnpaidReminder = (lines) =>
  t('{{charges}} are still yours to pay.', { charges: formatLineLabels(lines), count: lines.length });

function describeSkip({ runDate, unpaidLines }, skippedMonth) {
  if (skippedMonth !== getMonth(runDate)) return null;
  return {
    tone: 'info',
    icon: 'play-skip-forward-outline',
    title: t('Autopay skips {{date}}', { date: formatRunDate(runDate) }),
    message:
      unpaidLines.length > 0 ? formatUnpaidReminder(unpaidLines) : t('Your rent is still yours to pay.'),
    action: { type: 'undo-skip', label: t('Undo skip') },
  };
}

function describeLateLines(lines, runDate, today) {
  if (lines.length === 0) return null;
  const notice = { tone: 'warning', icon: 'time-outline', action: createPayAction(lines) };
  const { dueDate } = lines[0].charge;
  const date = formatRunDate(runDate);
  const charges = formatLineLabels(lines);
  const count = lines.length;
  if (dueDate <= today && runDate > today) {
    const singleChargeMessage =
      dueDate < today
        ? t('{{charges}} is overdue.', { charges })
        : t('{{charges}} is due today.', { charges });
    return {
      ...notice,
      title: t('Autopay won’t pay these until {{date}}', { date, count }),
      message: count > 1 ? t('{{charges}} are due before then.', { charges }) : singleChargeMessage,
    };
  }
  return {
    ...notice,
    title: t('Autopay will pay these late', { count }),
    message: t('{{charges}} would be paid {{date}}, up to {{delay}} late.', {
      charges,
      date,
      delay: formatDelay(dueDate, runDate),
      count,
    }),
  };
}

/** Credit goes to the oldest charge, so an exclusion can leave another charge unpaid in its place. */
function describeUnpaidLines(lines, excludedChargeIds) {
  if (lines.length === 0) return null;
  const isExcluded = lines.every(({ charge }) => excludedChargeIds.includes(charge.id));
  return {
    tone: 'info',
    icon: 'remove-circle-outline',
    title: t('Autopay won’t pay these', { count: lines.length }),
    message: isExcluded
      ? t('{{charges}} are left out, and still yours to pay.', {
          charges: formatLineLabels(lines),
          count: lines.length,
        })
      : formatUnpaidReminder(lines),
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
  if (blocker === 'paused') return [describePause(), skipNotice].filter(Boolean);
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
  return isPaused ? [...notices, describePause()] : notices;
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
    message: t('Rent due {{dueDate}} would be paid {{payDate}}, {{delay}} late.', {
      dueDate: formatRunDate(dueDate),
      payDate: formatRunDate(payDate),
      delay: formatDelay(dueDate, payDate),
    }),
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
