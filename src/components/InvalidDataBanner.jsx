import { t } from '../../functions/domain/translation';
import { getInvalidDataTitle } from '../utils/invalidDataMessages';
import { Banner } from './ui';

const MAX_MESSAGE_COUNT = 4;

/** Shows the result of `useInvalidData`, and renders nothing if all data is valid. */
export function InvalidDataBanner({ messages, isPaymentBlocked }) {
  if (messages.length === 0) return null;
  const hiddenCount = messages.length - MAX_MESSAGE_COUNT;
  const paragraphs = [
    ...messages.slice(0, MAX_MESSAGE_COUNT),
    hiddenCount > 0 && t('And {{hiddenCount}} more.', { hiddenCount }),
    isPaymentBlocked && t('You can’t pay in the app until this is fixed.'),
  ];
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={getInvalidDataTitle()}
      message={paragraphs.filter(Boolean).join('\n')}
    />
  );
}
