import { randomUUID } from 'node:crypto';
import { CHANGE_NOTICE_DAYS, REGULAR_NOTICE_DAYS } from '../../domain/autopayPlan.js';
import { addCalendarDays, countDaysBetween, formatWeekdayDate } from '../../domain/calendarDate.js';
import { formatMoney } from '../../domain/money.js';
import { formatPaymentMethod } from '../../domain/payments.js';
import { t } from '../../domain/translation.js';
import { queueNotification } from '../notifications/queuedNotifications.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { isRunMissed } from './autopaySchedule.js';

const NOTICE_TITLES = {
  regular: () => t('Autopay is coming up'),
  amount: () => t('Your autopay amount changed'),
  date: () => t('Your autopay date changed'),
  paused: () => t('Autopay is paused'),
  resumed: () => t('Autopay is back on'),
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

/** Returns the type of the notice that the new `plan` of the stored `autopay` needs at `now`, or null. */
export function selectNoticeType({ autopay, plan, home, now }) {
  const { timeZone } = home.property;
  const today = getZonedDate(now, timeZone);
  if (isRunMissed(plan.runDate, today)) return null;
  const isPaused = plan.blocker === 'paused';
  if (isPaused !== autopay.isPaused) return isPaused ? 'paused' : 'resumed';
  if (isPaused) return null;
  if (plan.runDate !== autopay.nextRunDate) return 'date';
  if (countDaysBetween(today, plan.runDate) > CHANGE_NOTICE_DAYS) return null;

  const { lastNotice } = autopay;
  const terms = getPlanTerms(plan, home.tenancy);
  const isAnnounced = lastNotice?.runDate === plan.runDate;
  if (isAnnounced && !hasSameTerms(terms, lastNotice)) return 'amount';

  const hasAmount = terms.debitCents > 0 || terms.isOverLimit;
  const regularNoticeAt = getNoticeAt(plan.runDate, REGULAR_NOTICE_DAYS, timeZone);
  if (hasAmount && now >= regularNoticeAt) {
    return isAnnounced && lastNotice.createdAt >= regularNoticeAt.getTime() ? null : 'regular';
  }
  if (isAnnounced) return null;
  const isUsualAmount = hasSameTerms(terms, lastNotice);
  const hasChanged = autopay.plan && !hasSameTerms(terms, autopay.plan);
  if (hasChanged) return isUsualAmount ? 'regular' : 'amount';
  return hasAmount && lastNotice && !isUsualAmount ? 'amount' : null;
}

function describePlan({ plan, home, paymentMethod }, debitDate) {
  const amount = formatMoney(plan.quote.totalCents, home.tenancy.currency);
  const date = formatWeekdayDate(debitDate);
  switch (plan.blocker) {
    case 'paused':
      return t('Your landlord turned off online payments. Nothing will be taken, so ask them how to pay.');
    case 'skipped':
      return t('You skipped this payment, so nothing will be taken on {{date}}.', { date });
    case 'over-limit':
      return t(
        '{{amount}} is above your limit, so nothing will be taken on {{date}}. Raise the limit or pay it yourself.',
        { amount, date },
      );
    default:
      return plan.debitCents > 0
        ? [
            t('We’ll take {{amount}} from {{method}} on {{date}}.', {
              amount,
              method: formatPaymentMethod(paymentMethod),
              date,
            }),
            plan.isCardExpired && t('That card won’t be valid by then, so choose another method.'),
          ]
            .filter(Boolean)
            .join(' ')
        : t('As things stand, nothing will be taken on {{date}}.', { date });
  }
}

/** Writes the inbox row for `plan`, and returns the `lastNotice` that the same transaction has to store. */
export async function announcePlan(context, transaction, { noticeType, ...inputs }) {
  const { plan, home } = inputs;
  const now = context.getCurrentTime();
  const notificationId = `autopay-${randomUUID()}`;
  // A delayed run debits today.
  const debitDate = [plan.runDate, getZonedDate(now, home.property.timeZone)].sort().at(-1);
  await queueNotification(context, transaction, {
    id: notificationId,
    tenantId: home.tenancy.tenantId,
    tenancyId: home.tenancy.id,
    kind: 'payments',
    createText: () => ({ title: NOTICE_TITLES[noticeType](), body: describePlan(inputs, debitDate) }),
    path: 'autopay',
  });
  return { notificationId, runDate: plan.runDate, ...getPlanTerms(plan, home.tenancy), createdAt: now };
}
