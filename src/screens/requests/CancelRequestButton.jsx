import { t } from '../../../functions/domain/translation';
import { Button, ErrorBanner } from '../../components/ui';
import { useApi, useTenancy } from '../../context/AppContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../services/toasts';
import { SPACING } from '../../theme/tokens';
import { useRequestChange } from './useRequestChange';

const getRepairTexts = () => ({
  label: t('Cancel request'),
  offlineLabel: t('Connect to cancel'),
  result: t('Request cancelled'),
  prompt: {
    title: t('Cancel this request?'),
    message: t('Your manager will see that it’s no longer needed.'),
    confirmLabel: t('Yes, cancel it'),
    cancelLabel: t('Keep it'),
  },
});

const getQuestionTexts = () => ({
  label: t('Withdraw question'),
  offlineLabel: t('Connect to withdraw'),
  result: t('Question withdrawn'),
  prompt: {
    title: t('Withdraw this question?'),
    message: t('Your manager will see that you no longer need an answer.'),
    confirmLabel: t('Yes, withdraw it'),
    cancelLabel: t('Keep it'),
  },
  errorMessages: {
    'invalid-transition': t(
      'Your manager has just picked this up, so it wasn’t withdrawn. Send them a message instead.',
    ),
  },
});

/** Shows the button while `request` is reported. Mount it in every status, because a refusal follows a status change. */
export function CancelRequestButton({ request }) {
  const api = useApi();
  const askConfirmation = useConfirm();
  const isActive = useTenancy().status === 'active';
  const isOffline = useIsOffline();
  const texts = request.isQuestion ? getQuestionTexts() : getRepairTexts();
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
