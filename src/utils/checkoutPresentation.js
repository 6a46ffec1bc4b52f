import { t } from '../../functions/domain/translation';

const RESULTS = {
  succeeded: {
    icon: 'checkmark',
    tone: 'success',
    title: 'Payment received',
    message: 'Thank you. Your receipt is saved in Documents.',
  },
  processing: {
    icon: 'time-outline',
    tone: 'info',
    title: 'Payment on its way',
    message: 'We’ll tell you when it clears, and this amount can’t be paid twice in the meantime.',
  },
  failed: {
    icon: 'close',
    tone: 'danger',
    title: 'Payment didn’t go through',
    message: 'Your charges are still open.',
  },
  refunded: {
    icon: 'arrow-undo-outline',
    tone: 'warning',
    title: 'Payment refunded',
    message: 'Your charges are open again.',
  },
  refused: { icon: 'close', tone: 'danger', title: 'Your payment wasn’t made' },
  'not-started': {
    icon: 'close',
    tone: 'neutral',
    title: 'Nothing was charged',
    message: 'The connection dropped before your payment started. It’s safe to pay again.',
  },
  submitting: {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: 'Sending your payment',
    message: 'This is taking longer than usual. Please don’t pay again: the result will appear here.',
  },
  unknown: {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: 'Checking your payment',
    message:
      'We haven’t heard back yet. Please don’t pay again: we’ll keep checking, and you’ll never be charged twice.',
  },
};

/** Says how long a payment takes to clear, where that is known. */
export const describeClearingTime = (payment) =>
  payment?.method.kind === 'bank' ? t('Bank payments take a few days to clear.') : null;

/** Returns the status of a checkout, and its words. The payment's own record decides once it has left `pending`. */
export function describeCheckoutResult(payment, checkout) {
  const status = [payment?.status, checkout?.outcome].find((candidate) => candidate in RESULTS) ?? 'unknown';
  const sentences = [
    payment?.failureReason ?? checkout?.failureReason,
    status === 'processing' && describeClearingTime(payment),
    RESULTS[status].message,
  ];
  return { ...RESULTS[status], status, message: sentences.filter(Boolean).join(' ') };
}
