import { t } from '../../functions/domain/translation';
import { ERROR_MESSAGES } from './errorMessages';

const DEFAULTS = { label: 'Not sent yet', needsAttention: false };

const describeProblem = (detail) => ({ detail, needsAttention: true });
const describeRefusal = (detail) => ({ ...describeProblem(detail), label: t('Not sent') });

const PRESENTATIONS = {
  sending: { detail: 'Sending now' },
  offline: { detail: 'Sends when you’re online' },
  waiting: { detail: 'We’ll keep trying' },
  unconfirmed: { label: 'Not confirmed yet', detail: 'It may have arrived. We’ll check when you’re online' },
  'behind-photo': { detail: 'Waiting for a photo' },
  'behind-item': { detail: 'Waiting for what you wrote before it' },
  'upload-failed': describeProblem('A photo didn’t upload'),
  'file-missing': describeProblem('A photo is no longer on this phone. Remove it to send the rest'),
  'provider-not-configured': describeProblem(
    'Photo uploads aren’t available yet. Remove the photos to send the rest',
  ),
  'storage-full': describeProblem('Your phone is out of storage. Free some space and try again'),
  'request-limit-reached': describeProblem(ERROR_MESSAGES['request-limit-reached']()),
  'message-limit-reached': describeProblem(ERROR_MESSAGES['message-limit-reached']()),
  'report-limit-reached': describeProblem(ERROR_MESSAGES['report-limit-reached']()),
  failed: describeProblem('Something went wrong on our side'),
  'tenancy-ended': describeRefusal('This tenancy has ended, so repairs can’t be reported'),
  'request-deleted': describeRefusal('The request that this belongs to was removed'),
  refused: describeRefusal('Porchlight couldn’t accept this'),
};

/** Describes an outbox item from the result of `selectDeliveryStatus`. */
export const describeDelivery = (status) => ({ ...DEFAULTS, ...PRESENTATIONS[status] });
