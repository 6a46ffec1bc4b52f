const PAYMENT_STATUSES_BY_INTENT_STATUS = {
  'requires-confirmation': 'pending',
  'requires-verification': 'pending',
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
