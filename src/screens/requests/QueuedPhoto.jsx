import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { Thumbnail } from '../../components/Thumbnail';
import { Button, Column, Icon, ProgressBar, Text, Touchable } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useStyles } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';

/** `number` is the photo's 1-based position, or undefined for a message's only photo. */
function getPhotoLabels(number) {
  if (number === undefined) {
    return {
      progress: t('Uploading message photo'),
      retry: t('Retry message photo'),
      remove: t('Remove message photo'),
    };
  }
  return {
    progress: t('Uploading photo {{number}}', { number }),
    retry: t('Retry photo {{number}}', { number }),
    remove: t('Remove photo {{number}}', { number }),
  };
}

/** A photo in the outbox: its upload progress, or Retry and Remove once its attempts are used up. */
export function QueuedPhoto({ itemId, requestId, attachment, number }) {
  const styles = useStyles(buildStyles);
  const { outbox } = useTenantStores();
  const upload = useStore(outbox, ({ uploads }) => uploads[attachment.id]);
  const labels = getPhotoLabels(number);
  return (
    <Column gap="xs">
      <Thumbnail photo={attachment}>
        {upload?.progress !== undefined && (
          <ProgressBar label={labels.progress} fraction={upload.progress} style={styles.progress} />
        )}
        {upload?.errorCode && (
          <Touchable label={labels.retry} onPress={() => outbox.retryQueue(requestId)} style={styles.retry}>
            <Icon name="refresh" tone="danger" />
            <Text variant="caption" tone="danger" isBold>
              {t('Retry')}
            </Text>
          </Touchable>
        )}
      </Thumbnail>
      {upload?.errorCode && (
        <Button
          label={t('Remove')}
          aria-label={labels.remove}
          variant="plainDanger"
          onPress={() => outbox.removeAttachment(itemId, attachment)}
        />
      )}
    </Column>
  );
}

const buildStyles = (colors) => ({
  progress: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  retry: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.94,
    backgroundColor: colors.tones.danger.fill,
  },
});
