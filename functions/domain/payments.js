import { formatChargeLabel } from './chargeLabels.js';
import { formatList, t } from './translation.js';

/** Returns `returned` or `refunded` for a payment that succeeded and was then reversed, otherwise null. */
export function getReversal(payment) {
  if (!payment.reversedAt) return null;
  return payment.status === 'refunded' ? 'refunded' : 'returned';
}

/** True for an entry that mirrors the landlord's books. It has no receipt, and a correction has a negative total. */
export const isRecordedPayment = (payment) => payment.source === 'landlord';

export const getReceiptId = (paymentId) => `receipt-${paymentId}`;

export function formatPaymentMethod({ kind, brand, last4 }) {
  if (kind === 'landlord') return brand ?? t('Paid to your landlord');
  return `${brand ?? (kind === 'bank' ? t('Bank account') : t('Card'))} ••${last4}`;
}

/** Summarizes the labels of charges or payment items in one line. Credit is named only if there is nothing else. */
export function formatChargeLabels(items) {
  const chargeItems = items.filter(({ amountCents }) => amountCents > 0);
  const labels = (chargeItems.length > 0 ? chargeItems : items).map(formatChargeLabel);
  return labels.length <= 2
    ? formatList(labels)
    : t('{{label}} and {{otherCount}} more', { label: labels[0], otherCount: labels.length - 1 });
}
