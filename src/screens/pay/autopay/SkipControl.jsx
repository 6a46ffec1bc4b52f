import { formatWeekdayDate } from '../../../../functions/domain/calendarDate';
import { Banner, Button } from '../../../components/ui';
import { useApi } from '../../../context/AppContext';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useClock';
import { useConfirm } from '../../../hooks/useConfirm';
import { useIsOffline } from '../../../hooks/useIsOffline';

export function SkipControl({ autopay }) {
  const api = useApi();
  const askConfirmation = useConfirm();
  const today = useToday();
  const isOffline = useIsOffline();
  const { id: tenancyId, nextRunDate, skippedRunDate } = autopay;
  const updateAction = useAction((runDate, isSkipped) =>
    api.setAutopaySkipped({ tenancyId, runDate, isSkipped }),
  );

  async function skipPayment() {
    const isConfirmed = await askConfirmation({
      title: `Skip ${formatWeekdayDate(nextRunDate)}?`,
      message:
        'Nothing will be taken that day. Your rent is still due, and anything left unpaid goes into the next autopay.',
      confirmLabel: 'Skip this payment',
      isDestructive: false,
    });
    if (isConfirmed) updateAction.run(nextRunDate, true);
  }

  if (skippedRunDate >= today) {
    return (
      <Banner
        tone="info"
        icon="play-skip-forward-outline"
        title={`${formatWeekdayDate(skippedRunDate)} is skipped`}
        message="Your rent is still due."
        actionLabel="Undo skip"
        isBusy={updateAction.isPending}
        onPress={() => updateAction.run(skippedRunDate, false)}
      />
    );
  }
  return (
    <Button
      label="Skip the next payment"
      variant="outline"
      isDisabled={isOffline}
      isBusy={updateAction.isPending}
      onPress={skipPayment}
    />
  );
}
