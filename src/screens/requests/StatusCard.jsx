import { useNavigation } from '@react-navigation/native';
import { CLOSED_REQUEST_STATUSES, getVisitTime } from '../../../functions/domain/requests';
import { t } from '../../../functions/domain/translation';
import { Badge, Button, Card, Column, Row, Text } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHomeClock } from '../../hooks/useClock';
import { describeRequestStatus } from '../../utils/requestPresentation';
import { CancelRequestButton } from './CancelRequestButton';
import { StatusTimeline } from './StatusTimeline';
import { VisitActions } from './VisitActions';

function formatEntryDetails({ entryAllowed, preferredTime }) {
  return [entryAllowed ? t('OK to enter') : t('Only when I’m home'), preferredTime]
    .filter(Boolean)
    .join(' · ');
}

export function StatusCard({ request }) {
  const navigation = useNavigation();
  const clock = useHomeClock();
  const isActive = useTenancy().status === 'active';
  const isOpen = !CLOSED_REQUEST_STATUSES.includes(request.status);
  const status = describeRequestStatus(request.status);
  const visitTime = getVisitTime(request);
  useAnnouncement(t('Status: {{status}}', { status: status.label }));

  return (
    <Card>
      <StatusTimeline request={request} />
      <Row>
        <Column gap="xs" isFlexible>
          <Text variant={visitTime ? 'strong' : 'body'}>
            {visitTime ? t('Visit {{time}}', { time: clock.formatVisitTime(visitTime) }) : status.nextStep}
          </Text>
          <Row gap="sm" isWrapping>
            {request.isUrgent && <Badge label={t('Urgent')} tone="danger" />}
            <Text variant="secondary">{formatEntryDetails(request)}</Text>
          </Row>
        </Column>
        {isActive && isOpen && (
          <Button
            label={t('Edit')}
            aria-label={t('Edit request')}
            variant="plain"
            onPress={() => navigation.navigate('EditRequest', { requestId: request.id })}
          />
        )}
      </Row>
      {visitTime && <VisitActions request={request} />}
      <CancelRequestButton request={request} />
    </Card>
  );
}
