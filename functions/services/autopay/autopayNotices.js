import { randomUUID } from 'node:crypto';
import { CHANGE_NOTICE_DAYS, REGULAR_NOTICE_DAYS } from '../../domain/autopayPlan.js';
import { addCalendarDays, countDaysBetween, formatWeekdayDate } from '../../domain/calendarDate.js';
import { formatMoney } from '../../domain/money.js';
import { formatPaymentMethod } from '../../domain/payments.js';
import { queueNotification } from '../notifications/queuedNotifications.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { isRunMissed } from './autopaySchedule.js';

export const NOTICE_TITLES = {
  regular: 'Autopay is coming up',
  amount: 'Your autopay amount changed',
  date: 'Your autopay date changed',
  paused: 'Autopay is paused',
  resumed: 'Autopay is back on',
};

/** Returns the part of `plan` whose change needs a new notice. */
export const getPlanTerms = ({ debitCents, blocker }, { currency }) => ({
  debitCents,
  currency,
  isOverLimit: blocker === 'over-limit',
});

const hasSameTerms = (left, right) =>
  left.debitCents === right?.debitCents &&
  left.currency === right.currency &&
  left.isOverLimit === right.isOverLimit;

const getNoticeAt = (runDate, dayCount, timeZone) =>
  getReminderInstant(addCalendarDays(runDate, -dayCount), timeZone);

export const listNoticeTimes = (runDate, timeZone) =>
  [CHANGE_NOTICE_DAYS, REGULAR_NOTICE_DAYS].map((dayCount) => getNoticeAt(runDate, dayCount, timeZone));

/** Returns the title of the notice that the new `plan` of the stored `autopay` needs at `now`, or null. */
export function selectNoticeTitle({ autopay, plan, home, now }) {
  const { timeZone } = home.property;
  const today = getZonedDate(now, timeZone);
  if (isRunMissed(plan.runDate, today)) return null;
  const isPaused = plan.blocker === 'paused';
  if (isPaused !== autopay.isPaused) return isPaused ? NOTICE_TITLES.paused : NOTICE_TITLES.resumed;
  if (isPaused) return null;
  if (plan.runDate !== autopay.nextRunDate) return NOTICE_TITLES.date;
  if (countDaysBetween(today, plan.runDate) > CHANGE_NOTICE_DAYS) return null;

  const { lastNotice } = autopay;
  const terms = getPlanTerms(plan, home.tenancy);
  const isAnnounced = lastNotice?.runDate === plan.runDate;
  if (isAnnounced && !hasSameTerms(terms, lastNotice)) return NOTICE_TITLES.amount;

  const hasAmount = terms.debitCents > 0 || terms.isOverLimit;
  const regularNoticeAt = getNoticeAt(plan.runDate, REGULAR_NOTICE_DAYS, timeZone);
  if (hasAmount && now >= regularNoticeAt) {
    return isAnnounced && lastNotice.createdAt >= regularNoticeAt.getTime() ? null : NOTICE_TITLES.regular;
  }
  if (isAnnounced) return null;
  const isUsualAmount = hasSameTerms(terms, lastNotice);
  const hasChanged = autopay.plan && !hasSameTerms(terms, autopay.plan);
  if (hasChanged) return isUsualAmount ? NOTICE_TITLES.regular : NOTICE_TITLES.amount;
  return hasAmount && lastNotice && !isUsualAmount ? NOTICE_TITLES.amount : null;
}

function describePlan({ plan, home, paymentMethod }, debitDate) {
  const amount = formatMoney(plan.quote.totalCents, home.tenancy.currency);
  const date = formatWeekdayDate(debitDate);
  const expiryText = plan.isCardExpired ? ' That card won’t be valid by then, so choose another method.' : '';
  switch (plan.blocker) {
    case 'paused':
      return 'Your landlord turned off online payments. Nothing will be taken, so ask them how to pay.';
    case 'skipped':
      return `You skipped this payment, so nothing will be taken on ${date}.`;
    case 'over-limit':
      return `${amount} is above your limit, so nothing will be taken on ${date}. Raise the limit or pay it yourself.`;
    default:
      return plan.debitCents > 0
        ? `We’ll take ${amount} from ${formatPaymentMethod(paymentMethod)} on ${date}.${expiryText}`
        : `As things stand, nothing will be taken on ${date}.`;
  }
}

/** Writes the inbox row for `plan`, and returns the `lastNotice` that the same transaction has to store. */
export function announcePlan(context, transaction, { title, ...inputs }) {
  const { plan, home } = inputs;
  const now = context.getCurrentTime();
  const notificationId = `autopay-${randomUUID()}`;
  // A delayed run debits today.
  const debitDate = [plan.runDate, getZonedDate(now, home.property.timeZone)].sort().at(-1);
  queueNotification(context, transaction, {
    id: notificationId,
    tenantId: home.tenancy.tenantId,
    tenancyId: home.tenancy.id,
    kind: 'payments',
    title,
    body: describePlan(inputs, debitDate),
    path: 'autopay',
  });
  return { notificationId, runDate: plan.runDate, ...getPlanTerms(plan, home.tenancy), createdAt: now };
}
