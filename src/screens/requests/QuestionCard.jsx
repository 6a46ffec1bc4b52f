import { t } from '../../../functions/domain/translation';
import { Card, RowContent } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeRequestIcon, describeRequestState } from '../../utils/requestPresentation';
import { CancelRequestButton } from './CancelRequestButton';

export function QuestionCard({ request }) {
  const { label, nextStep } = describeRequestState(request);
  useAnnouncement(t('Status: {{status}}', { status: label }));

  return (
    <Card>
      <RowContent {...describeRequestIcon(request)} title={request.title} subtitle={nextStep} />
      <CancelRequestButton request={request} />
    </Card>
  );
}
