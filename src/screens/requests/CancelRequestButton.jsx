import { Button, ErrorBanner } from '../../components/ui';
import { useApi, useTenancy } from '../../context/AppContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../services/toasts';
import { SPACING } from '../../theme/tokens';
import { useRequestChange } from './useRequestChange';

const REPAIR_TEXTS = {
  label: 'Cancel request',
  offlineLabel: 'Connect to cancel',
  result: 'Request cancelled',
  prompt: {
    title: 'Cancel this request?',
    message: 'Your manager will see that it’s no longer needed.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
  },
};

const QUESTION_TEXTS = {
  label: 'Withdraw question',
  offlineLabel: 'Connect to withdraw',
  result: 'Question withdrawn',
  prompt: {
    title: 'Withdraw this question?',
    message: 'Your manager will see that you no longer need an answer.',
    confirmLabel: 'Yes, withdraw it',
    cancelLabel: 'Keep it',
  },
  errorMessages: {
    'invalid-transition':
      'Your manager has just picked this up, so it wasn’t withdrawn. Send them a message instead.',
  },
};

/** Shows the button while `request` is reported. Mount it in every status, because a refusal follows a status change. */
export function CancelRequestButton({ request }) {
  const api = useApi();
  const askConfirmation = useConfirm();
  const isActive = useTenancy().status === 'active';
  const isOffline = useIsOffline();
  const texts = request.isQuestion ? QUESTION_TEXTS : REPAIR_TEXTS;
  const cancelAction = useRequestChange(request, {
    sendChange: () => api.cancelRequest(request.id),
    isApplied: ({ status }) => status === 'cancelled',
    onApplied: () => showToast(texts.result),
    messages: texts.errorMessages,
  });

  async function confirmCancellation() {
    if (await askConfirmation(texts.prompt)) await cancelAction.run();
  }

  return (
    <>
      <ErrorBanner message={cancelAction.errorMessage} />
      {(isActive || request.isQuestion) && request.status === 'reported' && (
        <Button
          label={isOffline ? texts.offlineLabel : texts.label}
          variant="plainDanger"
          isDisabled={isOffline}
          isBusy={cancelAction.isPending}
          onPress={confirmCancellation}
          style={{ alignSelf: 'flex-start', marginVertical: -SPACING.sm }}
        />
      )}
    </>
  );
}
