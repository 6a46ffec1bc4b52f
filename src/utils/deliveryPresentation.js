import { t } from '../../functions/domain/translation';
import { ERROR_MESSAGES } from './errorMessages';

const describeProblem = (detail) => ({ detail, needsAttention: true });
const describeRefusal = (detail) => ({ ...describeProblem(detail), label: t('Not sent') });

const getPresentations = () => ({
  sending: { detail: t('Sending now') },
  offline: { detail: t('Sends when you’re online') },
  waiting: { detail: t('We’ll keep trying') },
  unconfirmed: {
    label: t('Not confirmed yet'),
    detail: t('It may have arrived. We’ll check when you’re online'),
  },
  'behind-photo': { detail: t('Waiting for a photo') },
  'behind-item': { detail: t('Waiting for what you wrote before it') },
  'upload-failed': describeProblem(t('A photo didn’t upload')),
  'file-missing': describeProblem(t('A photo is no longer on this phone. Remove it to send the rest')),
  'provider-not-configured': describeProblem(
    t('Photo uploads aren’t available yet. Remove the photos to send the rest'),
  ),
  'storage-full': describeProblem(t('Your phone is out of storage. Free some space and try again')),
  'request-limit-reached': describeProblem(ERROR_MESSAGES['request-limit-reached']()),
  'message-limit-reached': describeProblem(ERROR_MESSAGES['message-limit-reached']()),
  'report-limit-reached': describeProblem(ERROR_MESSAGES['report-limit-reached']()),
  failed: describeProblem(t('Something went wrong on our side')),
  'tenancy-ended': describeRefusal(t('This tenancy has ended, so repairs can’t be reported')),
  'request-deleted': describeRefusal(t('The request that this belongs to was removed')),
  refused: describeRefusal(t('Porchlight couldn’t accept this')),
});

/** Describes an outbox item from the result of `selectDeliveryStatus`. */
export const describeDelivery = (status) => ({
  label: t('Not sent yet'),
  needsAttention: false,
  ...getPresentations()[status],
});
