import { t } from '../../functions/domain/translation';
import { Button, Sheet, Text } from './ui';

/** `recordShare` is the result of `useRecordShare`. */
export function MissingPhotosSheet({ recordShare }) {
  const { missingPhotoCount, startShare, shareIncompleteRecord, closePrompt } = recordShare;
  const title = t('{{count}} photos didn’t download', { count: missingPhotoCount });
  const shareLabel = t('Share without {{count}} photos', { count: missingPhotoCount });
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
