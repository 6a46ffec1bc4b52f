import { t } from '../../functions/domain/translation';
import { Button, Sheet, Text } from './ui';

function describeMissingPhotos(photoCount) {
  return photoCount === 1
    ? { title: t('1 photo didn’t download'), shareLabel: t('Share without 1 photo') }
    : { title: `${photoCount} photos didn’t download`, shareLabel: `Share without ${photoCount} photos` };
}

/** `recordShare` is the result of `useRecordShare`. */
export function MissingPhotosSheet({ recordShare }) {
  const { missingPhotoCount, startShare, shareIncompleteRecord, closePrompt } = recordShare;
  const { title, shareLabel } = describeMissingPhotos(missingPhotoCount);
  return (
    <Sheet isOpen={missingPhotoCount > 0} title={title} onClose={closePrompt}>
      <Text color="textSecondary">
        {t(
          'Check your connection and try again. If you share now, the record says where a photo is missing.',
        )}
      </Text>
      <Button label={t('Try again')} icon="refresh" onPress={startShare} />
      <Button label={shareLabel} variant="outline" onPress={shareIncompleteRecord} />
    </Sheet>
  );
}
