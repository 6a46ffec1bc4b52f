import { addCalendarDays, countDaysBetween, formatWeekdayDate } from '../../domain/calendarDate.js';
import { formatMoney } from '../../domain/money.js';
import { formatPaymentMethod } from '../../domain/payments.js';
import { readBalanceCharges } from '../charges/chargeQueries.js';
import { processDueRecords, updateIfUnchanged } from '../firestore.js';
import {
  readHome,
  readPaymentSettings,
  readTenancy,
  requireBillableHome,
  requireCurrency,
} from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { CHANGED_AMOUNT_NOTICE_DAYS, REGULAR_NOTICE_DAYS } from './autopayFields.js';
import { quoteNextDebit } from './autopayRuns.js';

const DISABLED_SENTENCES = {
  'method-removed': 'Its payment method was removed. Pay from the Pay tab, or set up autopay again.',
  'tenancy-ended': 'Your tenancy has ended, so no more payments will be taken.',
};

/**
 * Announces the next debit: 3 days ahead, and up to 10 days ahead if the amount differs from the last debit.
 * The notification id contains the amount, so each new amount is announced once.
 */
export async function sendAutopayNotice(context, home, autopay) {
  requireBillableHome(home);
  const { tenancy, property } = home;
  const daysAhead = countDaysBetween(
    getZonedDate(context.getCurrentTime(), property.timeZone),
    autopay.nextRunDate,
  );
  if (daysAhead < 0 || daysAhead > CHANGED_AMOUNT_NOTICE_DAYS) return;
  const paymentSettings = await readPaymentSettings(context, property.id);
  const balanceCharges = await readBalanceCharges(context, tenancy.id);
  const { quote, method, isOverLimit } = await quoteNextDebit(context, {
    autopay,
    paymentSettings,
    balanceCharges,
  });
  const isRegularNotice = daysAhead <= REGULAR_NOTICE_DAYS;
  const previousCents = autopay.lastDebitCents ?? autopay.consent.baseCents + autopay.consent.surchargeCents;
  if (quote.totalCents === 0 || (!isRegularNotice && quote.totalCents === previousCents)) return;

  const amount = formatMoney(quote.totalCents, tenancy.currency);
  const date = formatWeekdayDate(autopay.nextRunDate);
  await notifyTenancy(context, tenancy, {
    id: `autopay-${tenancy.id}-${autopay.nextRunDate}-${isRegularNotice ? 'notice' : 'changed'}-${quote.totalCents}`,
    kind: 'payments',
    title: isRegularNotice ? 'Autopay is coming up' : 'Your autopay amount is different this time',
    body: isOverLimit
      ? `${amount} is above your limit, so nothing will be taken on ${date}. Raise the limit or pay it yourself.`
      : `We’ll take ${amount} from ${formatPaymentMethod(method)} on ${date}.`,
    path: 'autopay',
  });
}

async function sendScheduledNotice(context, autopay) {
  const home = await readHome(context, autopay.id);
  await sendAutopayNotice(context, home, autopay);
  const noticeDate = addCalendarDays(autopay.nextRunDate, -REGULAR_NOTICE_DAYS);
  const regularNoticeAt = getReminderInstant(noticeDate, home.property.timeZone);
  await updateIfUnchanged(
    context.firestore.doc(`autopays/${autopay.id}`),
    { nextRunDate: autopay.nextRunDate },
    { nextNoticeAt: regularNoticeAt > context.getCurrentTime() ? regularNoticeAt : null },
  );
}

export function sendAutopayNotices(context) {
  return processDueRecords(context, { collectionName: 'autopays', fieldName: 'nextNoticeAt' }, (autopay) =>
    sendScheduledNotice(context, autopay),
  );
}

function describeStateChange(before, after) {
  if (before.enabled && !after.enabled) {
    const body = DISABLED_SENTENCES[after.disabledReason];
    return body && { title: 'Autopay is off', body };
  }
  if (!before.isPaused && after.isPaused) {
    return {
      title: 'Autopay is paused',
      body: 'Your landlord turned off online payments. Nothing will be taken, so ask them how to pay.',
    };
  }
  if (before.isPaused && !after.isPaused) {
    return {
      title: 'Autopay is back on',
      body: `Your next payment is on ${formatWeekdayDate(after.nextRunDate)}.`,
    };
  }
  return null;
}

function describeOverLimitRun({ lastRun, maxAmountCents }, currency) {
  return {
    title: 'Autopay took nothing this time',
    body: `${formatMoney(lastRun.totalCents, currency)} was above your ${formatMoney(maxAmountCents, currency)} limit. Pay it from the Pay tab.`,
  };
}

export async function handleAutopayChange(context, { before, after, id, time }) {
  if (!before) return;
  const stateDescription = describeStateChange(before, after);
  const isNewOverLimitRun = after.lastRun?.isOverLimit && after.lastRun.runDate !== before.lastRun?.runDate;
  if (!stateDescription && !isNewOverLimitRun) return;
  const tenancy = await readTenancy(context, after.id);
  const description = stateDescription ?? describeOverLimitRun(after, requireCurrency(tenancy));
  await notifyTenancy(context, tenancy, {
    id: `autopay-${after.id}-${id}`,
    kind: 'payments',
    ...description,
    path: 'autopay',
    createdAt: time,
  });
}
