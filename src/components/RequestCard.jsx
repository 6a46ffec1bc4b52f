import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatMessageBody } from '../../functions/domain/messageEvents';
import { CLOSED_REQUEST_STATUSES, REQUEST_STAGES } from '../../functions/domain/requests';
import { t } from '../../functions/domain/translation';
import { useStyles } from '../context/AppearanceContext';
import { useHomeClock, useNow } from '../hooks/useClock';
import { useDelivery, useOutboxItems } from '../hooks/useOutbox';
import { useRequestState } from '../hooks/useRequestState';
import { useUnreadCount } from '../hooks/useUnread';
import { RADII } from '../theme/tokens';
import { describeRequestActivity, describeRequestIcon } from '../utils/requestPresentation';
import { Card, CountBadge, describeRow, Row, RowContent, Text } from './ui';
import { withLanguageUpdates } from './withLanguageUpdates';

function StageBar({ status }) {
  const styles = useStyles(buildStyles);
  const stageIndex = REQUEST_STAGES.indexOf(status);
  return (
    <Row gap="xs">
      {REQUEST_STAGES.map((stage, index) => (
        <View key={stage} style={[styles.stage, index <= stageIndex && styles.reachedStage]} />
      ))}
    </Row>
  );
}

function describePreview({ lastMessage }, unsentCount, unreadCount) {
  if (unsentCount > 0) return { prefix: t('Unsent'), text: t('{{count}} messages', { count: unsentCount }) };
  if (lastMessage) {
    return {
      prefix: lastMessage.senderRole === 'tenant' ? t('You') : t('Manager'),
      text: formatMessageBody(lastMessage),
    };
  }
  return unreadCount > 0 ? { prefix: t('New'), text: t('The status changed') } : null;
}

export const RequestCard = withLanguageUpdates(function RequestCard({ request }) {
  const navigation = useNavigation();
  const now = useNow();
  const clock = useHomeClock();
  const delivery = useDelivery(request.id);
  const badge = useRequestState(request);
  const unreadCount = useUnreadCount(({ path }) => path === `requests/${request.id}`);
  const unsentCount = useOutboxItems(
    (item) => item.kind === 'message' && item.requestId === request.id,
  ).length;
  const { icon, tone } = describeRequestIcon(request);
  const isClosed = CLOSED_REQUEST_STATUSES.includes(request.status);
  const activity = request.isQueued ? delivery.detail : describeRequestActivity(request, now, clock);
  const content = {
    title: request.title,
    subtitle: [request.isQuestion && t('Question'), request.isUrgent && !isClosed && t('Urgent'), activity]
      .filter(Boolean)
      .join(' · '),
    subtitleTone: request.isQueued && (delivery.needsAttention || request.isUrgent) ? 'danger' : undefined,
    badge,
  };
  const preview =
    (!isClosed || unreadCount + unsentCount > 0) && describePreview(request, unsentCount, unreadCount);
  return (
    <Card
      label={
        unreadCount > 0
          ? t('{{summary}}, {{count}} unread', { summary: describeRow(content), count: unreadCount })
          : describeRow(content)
      }
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    >
      <RowContent icon={icon} tone={tone} {...content} />
      {!request.isQueued && !request.isQuestion && !isClosed && <StageBar status={request.status} />}
      {preview && (
        <Row isSpread>
          <Text variant="secondary" color="text" numberOfLines={1}>
            <Text variant="secondary" color="text" isBold>
              {preview.prefix}:
            </Text>{' '}
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      )}
    </Card>
  );
});

const buildStyles = (colors) => ({
  stage: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  reachedStage: { backgroundColor: colors.accent },
});
