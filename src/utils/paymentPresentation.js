import { isExpiredOn } from '../../functions/domain/autopayPlan';
import { addCalendarDays } from '../../functions/domain/calendarDate';
import { formatFailureReason } from '../../functions/domain/failureReasons';
import { formatMoney } from '../../functions/domain/money';
import { formatPaymentMethod, getReversal, isRecordedPayment } from '../../functions/domain/payments';
import { t } from '../../functions/domain/translation';
import { describeDueDate, formatShortDate } from './dates';
import { preventLineBreaks } from './lineBreaks';

const PAYMENT_STATES = {
  processing: () => ({ label: t('Processing'), icon: 'time-outline', tone: 'info' }),
  succeeded: () => ({ label: t('Paid'), icon: 'checkmark', tone: 'success' }),
  failed: () => ({ label: t('Failed', { context: 'payment' }), icon: 'close', tone: 'danger' }),
  returned: () => ({ label: t('Returned'), icon: 'arrow-undo-outline', tone: 'danger' }),
  refunded: () => ({ label: t('Refunded'), icon: 'arrow-undo-outline', tone: 'warning' }),
};

const DATED_STATES = {
  processing: (date) => t('Processing {{date}}', { date }),
  succeeded: (date) => t('Paid {{date}}', { date }),
  failed: (date) => t('Failed {{date}}', { date }),
  returned: (date) => t('Returned {{date}}', { date }),
  refunded: (date) => t('Refunded {{date}}', { date }),
};

const PAYMENT_TITLES = {
  processing: () => ({
    title: t('Payment processing'),
    titleWithCredit: t('Payment processing, with your credit'),
  }),
  succeeded: () => ({ title: t('Payment'), titleWithCredit: t('Payment, with your credit') }),
  failed: () => ({ title: t('Payment failed'), titleWithCredit: t('Payment failed, with your credit') }),
  returned: () => ({
    title: t('Payment returned'),
    titleWithCredit: t('Payment returned, with your credit'),
  }),
  refunded: () => ({
    title: t('Payment refunded'),
    titleWithCredit: t('Payment refunded, with your credit'),
  }),
};

const EXPIRY_WARNING_DAYS = 30;

const getFundingLabels = () => ({
  credit: t('Credit card'),
  debit: t('Debit card'),
  prepaid: t('Prepaid card'),
});

/** True for a landlord's entry that takes back an earlier one or closes a credit. */
export const isAdjustment = (payment) => isRecordedPayment(payment) && payment.totalCents < 0;

/** A `pending` or unknown status shows as `processing`. */
function getStateKey(payment) {
  const status = getReversal(payment) ?? payment.status;
  return status in PAYMENT_STATES ? status : 'processing';
}

export function getPaymentState(payment) {
  if (isAdjustment(payment)) return { label: t('Adjusted'), icon: 'swap-vertical', tone: 'neutral' };
  return PAYMENT_STATES[getStateKey(payment)]();
}

/** Returns `{ title, titleWithCredit }` for a ledger row of an online payment. */
export const getPaymentTitles = (payment) => PAYMENT_TITLES[getStateKey(payment)]();

export const formatMethodName = (method) => preventLineBreaks(formatPaymentMethod(method));

/** Returns the subtitle of a history row. `startDate` is the property's date of `createdAt`. */
export function describePayment(payment, { startDate, today }) {
  const date = preventLineBreaks(
    formatShortDate(payment.reversedDate ?? payment.paidDate ?? startDate, today),
  );
  if (!isRecordedPayment(payment)) {
    return `${DATED_STATES[getStateKey(payment)](date)} · ${formatMethodName(payment.method)}`;
  }
  if (isAdjustment(payment)) return `${date} · ${t('adjusted by your landlord')}`;
  const dateText = payment.isPaidDateEstimated ? date : t('Paid {{date}}', { date });
  return [dateText, payment.method.brand, t('recorded by your landlord')].filter(Boolean).join(' · ');
}

export const getMethodIcon = (method) => (method.kind === 'bank' ? 'business-outline' : 'card-outline');

export const getMethodTypeLabel = (method) =>
  method.kind === 'bank' ? t('Bank account') : (getFundingLabels()[method.funding] ?? t('Card'));

/**
 * Returns `{ label, tone }`, or null if the method has no known expiry. The tone is
 * `neutral` until the last 30 days.
 */
export function describeCardExpiry({ expiryMonth }, today) {
  if (!expiryMonth) return null;
  const monthText = `${expiryMonth.slice(5)}/${expiryMonth.slice(2, 4)}`;
  if (isExpiredOn({ expiryMonth }, today)) {
    return { label: t('Expired {{month}}', { month: monthText }), tone: 'danger' };
  }
  return isExpiredOn({ expiryMonth }, addCalendarDays(today, EXPIRY_WARNING_DAYS))
    ? { label: t('Expires soon, {{month}}', { month: monthText }), tone: 'warning' }
    : { label: t('Expires {{month}}', { month: monthText }), tone: 'neutral' };
}

/** Returns `{ label, tone }` if the method's last payment among `payments`, which are newest first, was declined. */
export function describeLastDecline(method, payments) {
  const payment = payments.find(({ methodId }) => methodId === method.id);
  const isDeclined = payment?.status === 'failed' && payment.isDeclined && !payment.paidAt;
  return isDeclined
    ? {
        label: t('Last time: {{reason}}', { reason: formatFailureReason(payment.failureReason) }),
        tone: 'danger',
      }
    : null;
}

export function describeSurcharge(surchargeCents, currency) {
  return surchargeCents > 0
    ? t('{{amount}} surcharge', { amount: formatMoney(surchargeCents, currency) })
    : t('no surcharge');
}

export function describeSurchargeRate({ cardSurchargePercent, cardSurchargeFixedCents }, currency) {
  const parts = [
    cardSurchargePercent > 0 && `${cardSurchargePercent}%`,
    cardSurchargeFixedCents > 0 && formatMoney(cardSurchargeFixedCents, currency),
  ];
  return parts.filter(Boolean).join(' + ');
}

/** Returns the subtitle of a due or upcoming charge. One that credit covers is never overdue. */
export function describeChargeLine({ charge, isCovered, currency, today }) {
  if (isCovered) return { subtitle: t('Covered by your credit'), subtitleTone: 'success' };
  const { label, isOverdue } = describeDueDate(charge.dueDate, today);
  const dueText =
    charge.dueDate <= today
      ? label
      : t('Due {{date}}', { date: preventLineBreaks(formatShortDate(charge.dueDate, today)) });
  const paidText =
    charge.paidCents > 0 && t('{{amount}} already paid', { amount: formatMoney(charge.paidCents, currency) });
  return {
    subtitle: [dueText, paidText].filter(Boolean).join(' · '),
    subtitleTone: isOverdue ? 'danger' : undefined,
  };
}
