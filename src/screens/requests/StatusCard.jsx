import { formatHomeName } from '../../../functions/domain/homeName';
import { Banner, Button, Card, Text } from '../../components/ui';
import { useApi, useServices, useTenancy } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHomeClock } from '../../hooks/useClock';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUnit } from '../../hooks/useProperty';
import { showToast } from '../../services/toasts';
import { describeRequestStatus, getVisitTime } from '../../utils/requestPresentation';
import { StatusTimeline } from './StatusTimeline';

const VISIT_DURATION_MS = 60 * 60 * 1000;

const CANCEL_PROMPT = {
  title: 'Cancel this request?',
  message: 'Your manager will see that it’s no longer needed.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep it',
};

function VisitBanner({ title, visitTime }) {
  const { calendar } = useServices();
  const clock = useHomeClock();
  const unit = useUnit().data;
  const addToCalendarAction = useAction(() =>
    calendar.addEvent({
      title: `Repair visit: ${title}`,
      location: unit ? formatHomeName(unit) : '',
      startDate: new Date(visitTime),
      endDate: new Date(visitTime + VISIT_DURATION_MS),
    }),
  );
  return (
    <Banner
      tone="info"
      icon="calendar-outline"
      title={clock.formatVisitTime(visitTime)}
      actionLabel="Add to calendar"
      onPress={addToCalendarAction.run}
    />
  );
}

export function StatusCard({ request }) {
  const api = useApi();
  const askConfirmation = useConfirm();
  const isActive = useTenancy().status === 'active';
  const isOffline = useIsOffline();
  const status = describeRequestStatus(request.status);
  const visitTime = getVisitTime(request);
  useAnnouncement(`Status: ${status.label}`);

  const cancelAction = useAction(async () => {
    if (!(await askConfirmation(CANCEL_PROMPT))) return;
    await api.cancelRequest(request.id);
    showToast('Request cancelled');
  });

  return (
    <Card>
      <StatusTimeline request={request} />
      {visitTime && <VisitBanner title={request.title} visitTime={visitTime} />}
      <Text color="textSecondary">{status.nextStep}</Text>
      {isActive && request.status === 'reported' && (
        <Button
          label={isOffline ? 'Connect to cancel' : 'Cancel request'}
          variant="outline"
          isDisabled={isOffline}
          isBusy={cancelAction.isPending}
          onPress={cancelAction.run}
        />
      )}
    </Card>
  );
}
