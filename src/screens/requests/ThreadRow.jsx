import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatMessageBody } from '../../../functions/domain/messageEvents';
import { t } from '../../../functions/domain/translation';
import { Thumbnail } from '../../components/Thumbnail';
import { Text, Touchable } from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useHomeClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/tokens';
import { Bubble } from './Bubble';
import { QueuedMessage } from './QueuedMessage';
import { DayDivider, UnreadDivider } from './ThreadDividers';

function SystemMessage({ record }) {
  return (
    <Text variant="secondary" isCentered style={styles.system}>
      {`${useHomeClock().formatTime(record.createdAt)} · ${formatMessageBody(record)}`}
    </Text>
  );
}

function ConfirmedMessage({ record, hasReceipt }) {
  const navigation = useNavigation();
  const isOwn = record.senderRole === 'tenant';
  const time = useHomeClock().formatTime(record.createdAt);
  const receipt = record.readAt ? t('Seen', { context: 'message' }) : t('Sent', { context: 'message' });
  const ownCaption = hasReceipt ? `${time} · ${receipt}` : time;
  const photo = { fileUrl: record.photoUrl };
  const photoButton = record.photoUrl && (
    <Touchable
      label={t('Open photo')}
      onPress={() => navigation.navigate('PhotoViewer', { photos: [photo], index: 0 })}
    >
      <Thumbnail photo={photo} width={200} height={150} />
    </Touchable>
  );
  return (
    <Bubble
      isOwn={isOwn}
      body={formatMessageBody(record)}
      photo={photoButton}
      caption={isOwn ? ownCaption : `${t('Manager')} · ${time}`}
    />
  );
}

const ROW_COMPONENTS = {
  day: DayDivider,
  unread: UnreadDivider,
  system: SystemMessage,
  tenant: ConfirmedMessage,
  manager: ConfirmedMessage,
  queued: QueuedMessage,
};

export const ThreadRow = withLanguageUpdates(function ThreadRow({ type, record, hasReceipt }) {
  const RowComponent = ROW_COMPONENTS[type];
  return <RowComponent record={record} hasReceipt={hasReceipt} />;
});

const styles = StyleSheet.create({ system: { paddingBottom: SPACING.md } });
