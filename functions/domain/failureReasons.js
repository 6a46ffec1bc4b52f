import { DEFAULT_LANGUAGE, t, withLanguage } from './translation.js';

const REASON_FORMATTERS = {
  notCompleted: () => t('The payment was not completed.'),
  notConfigured: () => t('Payments are not available yet.'),
  notPlanned: () =>
    t('Autopay cancelled this payment because it was delayed, or your charges or settings changed.'),
  notVerified: () => t('The check that your bank asked for wasn’t completed.'),
  autopayCannotVerify: () =>
    t(
      'Your bank asked you to approve this payment, and autopay can’t do that for you. Pay it from the Pay tab.',
    ),
};

/** The English sentences that the server stores in a payment's `failureReason` and `cancellationReason`. */
export const FAILURE_REASONS = Object.fromEntries(
  Object.entries(REASON_FORMATTERS).map(([name, formatReason]) => [
    name,
    withLanguage(DEFAULT_LANGUAGE, formatReason),
  ]),
);

/** Translates a stored `reason`. Any other value, such as a payment provider's sentence, is returned unchanged. */
export function formatFailureReason(reason) {
  const name = Object.keys(FAILURE_REASONS).find((key) => FAILURE_REASONS[key] === reason);
  return name ? REASON_FORMATTERS[name]() : reason;
}
