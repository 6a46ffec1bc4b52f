import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { Thumbnail } from '../../components/Thumbnail';
import { Button, Column, Icon, ProgressBar, Text, Touchable } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useStyles } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';

/** A photo in the outbox: its upload progress, or Retry and Remove once its attempts are used up. */
export function QueuedPhoto({ itemId, requestId, attachment, name }) {
  const styles = useStyles(buildStyles);
  const { outbox } = useTenantStores();
  const upload = useStore(outbox, ({ uploads }) => uploads[attachment.id]);
  return (
    <Column gap="xs">
      <Thumbnail photo={attachment}>
        {upload?.progress !== undefined && (
          <ProgressBar label={`Uploading ${name}`} fraction={upload.progress} style={styles.progress} />
        )}
        {upload?.errorCode && (
          <Touchable
            label={`Retry ${name}`}
            onPress={() => outbox.retryQueue(requestId)}
            style={styles.retry}
          >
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
          aria-label={`Remove ${name}`}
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
