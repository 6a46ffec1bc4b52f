import { isExpiredOn } from '../../functions/domain/autopayPlan';
import { addCalendarDays } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { formatPaymentMethod, getReversal, isRecordedPayment } from '../../functions/domain/payments';
import { t } from '../../functions/domain/translation';
import { describeDueDate, formatShortDate } from './dates';
import { preventLineBreaks } from './lineBreaks';

const PROCESSING = { label: 'Processing', icon: 'time-outline', tone: 'info' };

const PAYMENT_STATES = {
  pending: PROCESSING,
  processing: PROCESSING,
  succeeded: { label: 'Paid', icon: 'checkmark', tone: 'success' },
  failed: { label: 'Failed', icon: 'close', tone: 'danger' },
  returned: { label: 'Returned', icon: 'arrow-undo-outline', tone: 'danger' },
  refunded: { label: 'Refunded', icon: 'arrow-undo-outline', tone: 'warning' },
};

const ADJUSTMENT = { label: 'Adjusted', icon: 'swap-vertical', tone: 'neutral' };

const EXPIRY_WARNING_DAYS = 30;

const FUNDING_LABELS = { credit: 'Credit card', debit: 'Debit card', prepaid: 'Prepaid card' };

/** True for a landlord's entry that takes back an earlier one or closes a credit. */
export const isAdjustment = (payment) => isRecordedPayment(payment) && payment.totalCents < 0;

export function getPaymentState(payment) {
  if (isAdjustment(payment)) return ADJUSTMENT;
  return PAYMENT_STATES[getReversal(payment) ?? payment.status] ?? PROCESSING;
}

export const formatMethodName = (method) => preventLineBreaks(formatPaymentMethod(method));

/** Returns the subtitle of a history row. `startDate` is the property's date of `createdAt`. */
export function describePayment(payment, { startDate, today }) {
  const date = preventLineBreaks(
    formatShortDate(payment.reversedDate ?? payment.paidDate ?? startDate, today),
  );
  if (!isRecordedPayment(payment)) {
    return `${getPaymentState(payment).label} ${date} · ${formatMethodName(payment.method)}`;
  }
  if (isAdjustment(payment)) return `${date} · adjusted by your landlord`;
  const dateText = payment.isPaidDateEstimated ? date : `Paid ${date}`;
  return [dateText, payment.method.brand, t('recorded by your landlord')].filter(Boolean).join(' · ');
}

export const getMethodIcon = (method) => (method.kind === 'bank' ? 'business-outline' : 'card-outline');

export const getMethodTypeLabel = (method) =>
  method.kind === 'bank' ? t('Bank account') : (FUNDING_LABELS[method.funding] ?? t('Card'));

/**
 * Returns `{ label, tone }`, or null if the method has no known expiry. The tone is
 * `neutral` until the last 30 days.
 */
export function describeCardExpiry({ expiryMonth }, today) {
  if (!expiryMonth) return null;
  const monthText = `${expiryMonth.slice(5)}/${expiryMonth.slice(2, 4)}`;
  if (isExpiredOn({ expiryMonth }, today)) return { label: `Expired ${monthText}`, tone: 'danger' };
  return isExpiredOn({ expiryMonth }, addCalendarDays(today, EXPIRY_WARNING_DAYS))
    ? { label: `Expires soon, ${monthText}`, tone: 'warning' }
    : { label: `Expires ${monthText}`, tone: 'neutral' };
}

/** Returns `{ label, tone }` if the method's last payment among `payments`, which are newest first, was declined. */
export function describeLastDecline(method, payments) {
  const payment = payments.find(({ methodId }) => methodId === method.id);
  const isDeclined = payment?.status === 'failed' && payment.isDeclined && !payment.paidAt;
  return isDeclined ? { label: `Last time: ${payment.failureReason}`, tone: 'danger' } : null;
}

export function describeSurcharge(surchargeCents, currency) {
  return surchargeCents > 0 ? `${formatMoney(surchargeCents, currency)} surcharge` : t('no surcharge');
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
    charge.dueDate <= today ? label : `Due ${preventLineBreaks(formatShortDate(charge.dueDate, today))}`;
  const paidText = charge.paidCents > 0 ? ` · ${formatMoney(charge.paidCents, currency)} already paid` : '';
  return { subtitle: `${dueText}${paidText}`, subtitleTone: isOverdue ? 'danger' : undefined };
}
