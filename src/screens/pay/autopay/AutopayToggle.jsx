import { t } from '../../../../functions/domain/translation';
import { ErrorBanner, RowGroup, SwitchRow } from '../../../components/ui';
import { useApi, useTenancy } from '../../../context/AppContext';
import { useAutopayChange } from '../../../hooks/useAutopayChange';
import { useConfirm } from '../../../hooks/useConfirm';
import { useIsOffline } from '../../../hooks/useIsOffline';

const getTurnOffPrompt = () => ({
  title: t('Turn off autopay?'),
  message: t('You’ll pay each month yourself. We’ll remind you 3 days before rent is due.'),
  confirmLabel: t('Turn off'),
  cancelLabel: t('Keep it on', { context: 'autopay' }),
});

/** The one on/off control. Turning on needs consent, which `onRequestTurnOn` opens. */
export function AutopayToggle({ isEnabled, onRequestTurnOn, onTurnedOff }) {
  const api = useApi();
  const tenancyId = useTenancy().id;
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const turnOffAction = useAutopayChange({
    sendChange: () => api.disableAutopay(tenancyId),
    isApplied: ({ enabled }) => !enabled,
    onApplied: onTurnedOff,
  });

  async function turnOff() {
    if (await askConfirmation(getTurnOffPrompt())) turnOffAction.run();
  }

  const hint = !isEnabled && t('You’ll see the first payment before you agree.');
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={isEnabled ? t('Autopay is on') : t('Autopay is off')}
          subtitle={isOffline ? t('You need a connection to change autopay.') : hint}
          value={isEnabled}
          isDisabled={isOffline}
          isBusy={turnOffAction.isPending}
          onChange={isEnabled ? turnOff : onRequestTurnOn}
        />
      </RowGroup>
      <ErrorBanner message={turnOffAction.errorMessage} />
    </>
  );
}
