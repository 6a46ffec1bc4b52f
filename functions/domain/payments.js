/** Returns `returned` or `refunded` for a payment that succeeded and was then reversed, otherwise null. */
export function getReversal(payment) {
  if (!payment.reversedAt) return null;
  return payment.status === 'refunded' ? 'refunded' : 'returned';
}

export const getReceiptId = (paymentId) => `receipt-${paymentId}`;

export function formatPaymentMethod({ kind, brand, last4 }) {
  return `${brand ?? (kind === 'bank' ? 'Bank account' : 'Card')} ••${last4}`;
}

/** Summarizes the labels of charges or payment items in one line. */
export function formatChargeLabels(items) {
  const labels = items.map((item) => item.label);
  return labels.length <= 2 ? labels.join(' and ') : `${labels[0]} and ${labels.length - 1} more`;
}
