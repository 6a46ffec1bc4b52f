import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail';
import { Badge, Button, Row, Text, Touchable } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useStyles } from '../../context/AppearanceContext';
import { useHomeClock, useNow } from '../../hooks/useClock';
import { useConfirm } from '../../hooks/useConfirm';
import { useDelivery } from '../../hooks/useOutbox';
import { RADII, SPACING } from '../../theme/tokens';
import { formatDay } from '../../utils/dates';
import { QueuedPhoto } from './QueuedPhoto';
import { useUploadProblem } from './useUploadProblem';

const DISCARD_PROMPT = {
  title: 'Discard this message?',
  message: 'Your manager hasn’t seen it.',
  confirmLabel: 'Discard message',
  cancelLabel: 'Keep it',
};

function DayDivider({ record }) {
  const styles = useStyles(buildStyles);
  return (
    <Row style={styles.day}>
      <View style={styles.rule} />
      <Text variant="caption" color="textSecondary">
        {formatDay(record.createdAt, useNow(), useHomeClock())}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

function SystemMessage({ record }) {
  return (
    <Badge
      label={`${useHomeClock().formatTime(record.createdAt)} · ${record.body}`}
      style={useStyles(buildStyles).system}
    />
  );
}

function Bubble({ isOwn, body, photo, caption, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {photo}
        {body ? (
          <Text selectable color={isOwn ? 'onBrand' : 'text'}>
            {body}
          </Text>
        ) : null}
      </View>
      <Text variant="secondary">{caption}</Text>
      {children}
    </View>
  );
}

function ConfirmedMessage({ record, hasReceipt }) {
  const navigation = useNavigation();
  const isOwn = record.senderRole === 'tenant';
  const time = useHomeClock().formatTime(record.createdAt);
  const ownCaption = hasReceipt ? `${time} · ${record.readAt ? 'Seen' : 'Sent'}` : time;
  const photo = { fileUrl: record.photoUrl };
  const photoButton = record.photoUrl && (
    <Touchable
      label="Open photo"
      onPress={() => navigation.navigate('PhotoViewer', { photos: [photo], index: 0 })}
    >
      <Thumbnail photo={photo} width={200} height={150} />
    </Touchable>
  );
  return (
    <Bubble
      isOwn={isOwn}
      body={record.body}
      photo={photoButton}
      caption={isOwn ? ownCaption : `Manager · ${time}`}
    />
  );
}

function QueuedMessage({ record }) {
  const { outbox } = useTenantStores();
  const askConfirmation = useConfirm();
  const { isSending, detail } = useDelivery(record.id);
  const uploadProblem = useUploadProblem(record.attachments);
  const [attachment] = record.attachments;
  return (
    <Bubble
      isOwn
      body={record.fields.body}
      caption={isSending ? 'Sending…' : `Not sent yet · ${uploadProblem ?? detail}`}
    >
      {attachment && (
        <QueuedPhoto
          itemId={record.id}
          requestId={record.requestId}
          attachment={attachment}
          name="message photo"
        />
      )}
      {!isSending && (
        <Row gap="xl">
          <Button
            label="Retry"
            aria-label="Retry message"
            variant="plain"
            onPress={() => outbox.retryQueue(record.requestId)}
          />
          <Button
            label="Discard"
            aria-label="Discard this message"
            variant="plainDanger"
            onPress={async () => (await askConfirmation(DISCARD_PROMPT)) && outbox.discardItem(record.id)}
          />
        </Row>
      )}
    </Bubble>
  );
}

const ROW_COMPONENTS = {
  day: DayDivider,
  system: SystemMessage,
  tenant: ConfirmedMessage,
  manager: ConfirmedMessage,
  queued: QueuedMessage,
};

export const ThreadRow = memo(function ThreadRow({ type, record, hasReceipt }) {
  const RowComponent = ROW_COMPONENTS[type];
  return <RowComponent record={record} hasReceipt={hasReceipt} />;
});

const buildStyles = (colors) => ({
  day: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  system: { alignSelf: 'center', marginBottom: SPACING.md },
  message: { alignItems: 'flex-start', gap: SPACING.xs, paddingBottom: SPACING.md },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.large,
  },
  ownBubble: { borderBottomRightRadius: SPACING.xs, backgroundColor: colors.brand },
  otherBubble: {
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
