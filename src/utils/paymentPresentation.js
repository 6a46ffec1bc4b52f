import { formatMonthDay } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { getReversal } from '../../functions/domain/payments';
import { describeDueDate } from './dates';

const PROCESSING = { label: 'Processing', icon: 'time-outline', tone: 'info' };

const PAYMENT_STATES = {
  pending: PROCESSING,
  processing: PROCESSING,
  succeeded: { label: 'Paid', icon: 'checkmark', tone: 'success' },
  failed: { label: 'Failed', icon: 'close', tone: 'danger' },
  returned: { label: 'Returned', icon: 'arrow-undo-outline', tone: 'danger' },
  refunded: { label: 'Refunded', icon: 'arrow-undo-outline', tone: 'warning' },
};

const FUNDING_LABELS = { credit: 'Credit card', debit: 'Debit card', prepaid: 'Prepaid card' };

export const getPaymentState = (payment) =>
  PAYMENT_STATES[getReversal(payment) ?? payment.status] ?? PROCESSING;

export const getMethodIcon = (method) => (method.kind === 'bank' ? 'business-outline' : 'card-outline');

export const getMethodTypeLabel = (method) =>
  method.kind === 'bank' ? 'Bank account' : (FUNDING_LABELS[method.funding] ?? 'Card');

export function describeSurcharge(surchargeCents, currency) {
  return surchargeCents > 0 ? `${formatMoney(surchargeCents, currency)} surcharge` : 'no surcharge';
}

export function describeSurchargeRate({ cardSurchargePercent, cardSurchargeFixedCents }, currency) {
  const parts = [
    cardSurchargePercent > 0 && `${cardSurchargePercent}%`,
    cardSurchargeFixedCents > 0 && formatMoney(cardSurchargeFixedCents, currency),
  ];
  return parts.filter(Boolean).join(' + ');
}

export function describeCharge(charge, currency, today) {
  if (charge.activePaymentId) return { detail: 'Payment processing', tone: 'info' };
  if (!charge.dueDate) return { detail: 'No due date' };
  const { label, isOverdue } = describeDueDate(charge.dueDate, today);
  const dueText = isOverdue || charge.dueDate === today ? label : `Due ${formatMonthDay(charge.dueDate)}`;
  const paidText = charge.paidCents > 0 ? ` · ${formatMoney(charge.paidCents, currency)} already paid` : '';
  return { detail: `${dueText}${paidText}`, tone: isOverdue ? 'danger' : undefined };
}
