import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail';
import { Badge, Row, Text, Touchable } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { useHomeClock, useNow } from '../../hooks/useClock';
import { SPACING } from '../../theme/tokens';
import { formatDay } from '../../utils/dates';
import { Bubble } from './Bubble';
import { QueuedMessage } from './QueuedMessage';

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
});
