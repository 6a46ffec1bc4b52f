import { formatFailureReason } from '../../functions/domain/failureReasons';
import { t } from '../../functions/domain/translation';

const getResults = () => ({
  succeeded: {
    icon: 'checkmark',
    tone: 'success',
    title: t('Payment received'),
    message: t('Thank you. Your receipt is saved in Documents.'),
  },
  processing: {
    icon: 'time-outline',
    tone: 'info',
    title: t('Payment on its way'),
    message: t('We’ll tell you when it clears, and this amount can’t be paid twice in the meantime.'),
  },
  failed: {
    icon: 'close',
    tone: 'danger',
    title: t('Payment didn’t go through'),
    message: t('Your charges are still open.'),
  },
  refunded: {
    icon: 'arrow-undo-outline',
    tone: 'warning',
    title: t('Payment refunded'),
    message: t('Your charges are open again.'),
  },
  refused: { icon: 'close', tone: 'danger', title: t('Your payment wasn’t made') },
  'not-started': {
    icon: 'close',
    tone: 'neutral',
    title: t('Nothing was charged'),
    message: t('The connection dropped before your payment started. It’s safe to pay again.'),
  },
  submitting: {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: t('Sending your payment'),
    message: t('This is taking longer than usual. Please don’t pay again: the result will appear here.'),
  },
  unknown: {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: t('Checking your payment'),
    message: t(
      'We haven’t heard back yet. Please don’t pay again: we’ll keep checking, and you’ll never be charged twice.',
    ),
  },
});

/** Says how long a payment takes to clear, where that is known. */
export const describeClearingTime = (payment) =>
  payment?.method.kind === 'bank' ? t('Bank payments take a few days to clear.') : null;

/** Returns the status of a checkout, and its words. The payment's own record decides once it has left `pending`. */
export function describeCheckoutResult(payment, checkout) {
  const results = getResults();
  const status = [payment?.status, checkout?.outcome].find((candidate) => candidate in results) ?? 'unknown';
  const sentences = [
    formatFailureReason(payment?.failureReason ?? checkout?.failureReason),
    status === 'processing' && describeClearingTime(payment),
    results[status].message,
  ];
  return { ...results[status], status, message: sentences.filter(Boolean).join(' ') };
}
