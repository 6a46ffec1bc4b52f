import { t } from '../../../../functions/domain/translation';
import { Button, ErrorBanner } from '../../../components/ui';
import { useAutopaySkip } from '../../../hooks/useAutopaySkip';
import { useConfirm } from '../../../hooks/useConfirm';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatRunDate } from '../../../utils/autopayPresentation';

/** Offers to skip the run on `runDate`. Undo belongs to the notice that a skipped run has. */
export function SkipControl({ runDate }) {
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const skipAction = useAutopaySkip();

  async function skipPayment() {
    const isConfirmed = await askConfirmation({
      title: t('Skip {{date}}?', { date: formatRunDate(runDate) }),
      message: t(
        'Nothing will be taken that month. Your rent is still due, and anything left unpaid goes into the next autopay.',
      ),
      confirmLabel: t('Skip this payment'),
      isDestructive: false,
    });
    if (isConfirmed) skipAction.run({ runDate, isSkipped: true });
  }

  return (
    <>
      <Button
        label={t('Skip the next payment')}
        variant="outline"
        isDisabled={isOffline}
        isBusy={skipAction.isPending}
        onPress={skipPayment}
      />
      <ErrorBanner message={skipAction.errorMessage} />
    </>
  );
}
