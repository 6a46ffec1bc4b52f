const PAYMENT_STATUSES_BY_INTENT_STATUS = {
  'requires-confirmation': 'pending',
  processing: 'processing',
  succeeded: 'succeeded',
  failed: 'failed',
  cancelled: 'failed',
  returned: 'failed',
  refunded: 'refunded',
};

const ALLOWED_TRANSITIONS = {
  pending: ['processing', 'succeeded', 'failed', 'refunded'],
  processing: ['succeeded', 'failed', 'refunded'],
  succeeded: ['failed', 'refunded'],
  failed: [],
  refunded: [],
};

/** Returns the status that a provider reading moves the payment to, or null if the reading is stale or repeated. */
export function getNextPaymentStatus(paymentStatus, intentStatus) {
  const nextStatus = PAYMENT_STATUSES_BY_INTENT_STATUS[intentStatus];
  return ALLOWED_TRANSITIONS[paymentStatus].includes(nextStatus) ? nextStatus : null;
}

/**
 * Returns the charge's `paidCents` and `status` after `deltaCents` is paid (positive) or reversed (negative).
 * A payment covers a charge's whole remainder, which determines the result if `amountCents` or `paidCents`
 * became invalid after the reservation.
 */
export function applyPaidCents({ amountCents, paidCents: storedPaidCents }, deltaCents) {
  const previousPaidCents = storedPaidCents ?? Math.max(0, (amountCents ?? 0) - Math.max(0, deltaCents));
  const paidCents = Math.max(0, previousPaidCents + deltaCents);
  const isPaid = amountCents === null ? deltaCents > 0 : paidCents >= amountCents;
  if (isPaid) return { paidCents, status: 'paid' };
  return { paidCents, status: paidCents > 0 ? 'partially_paid' : 'open' };
}
