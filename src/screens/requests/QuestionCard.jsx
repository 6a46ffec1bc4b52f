import { Button, Card, RowContent } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../services/toasts';
import { describeRequestIcon, describeRequestState } from '../../utils/requestPresentation';

const WITHDRAW_PROMPT = {
  title: 'Withdraw this question?',
  message: 'Your manager will see that you no longer need an answer.',
  confirmLabel: 'Yes, withdraw it',
  cancelLabel: 'Keep it',
};

const WITHDRAW_ERROR_MESSAGES = {
  'invalid-transition':
    'Your manager has just picked this up, so it wasn’t withdrawn. Send them a message instead.',
};

export function QuestionCard({ request }) {
  const api = useApi();
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const { label, nextStep } = describeRequestState(request);
  useAnnouncement(`Status: ${label}`);

  const withdrawAction = useAction(
    async () => {
      if (!(await askConfirmation(WITHDRAW_PROMPT))) return;
      await api.cancelRequest(request.id);
      showToast('Question withdrawn');
    },
    { messages: WITHDRAW_ERROR_MESSAGES },
  );

  return (
    <Card>
      <RowContent {...describeRequestIcon(request)} title={request.title} subtitle={nextStep} />
      {request.status === 'reported' && (
        <Button
          label={isOffline ? 'Connect to withdraw' : 'Withdraw question'}
          variant="plain"
          isDisabled={isOffline}
          isBusy={withdrawAction.isPending}
          onPress={withdrawAction.run}
        />
      )}
    </Card>
  );
}
