import { t } from '../../../functions/domain/translation';
import { MissingPhotosSheet } from '../../components/MissingPhotosSheet';
import { Button } from '../../components/ui';

/** `recordShare` is the result of `useRecordShare`. */
export function ShareFooter({ recordShare }) {
  return (
    <>
      <Button
        label={t('Share as PDF')}
        icon="share-outline"
        isBusy={recordShare.isPending}
        onPress={recordShare.startShare}
      />
      <MissingPhotosSheet recordShare={recordShare} />
    </>
  );
}
