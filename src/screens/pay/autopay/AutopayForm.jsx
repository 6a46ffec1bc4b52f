import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { StaleBanner } from '../../../components/QueryStates';
import {
  Banner,
  Button,
  RowGroup,
  Screen,
  SectionHeading,
  Sheet,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useApi, useServices, useTenancy } from '../../../context/AppContext';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useClock';
import { useConfirm } from '../../../hooks/useConfirm';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { showToast } from '../../../services/toasts';
import { describeLateness } from '../../../utils/autopayPresentation';
import { AutopayConsent } from './AutopayConsent';
import { AutopaySettings } from './AutopaySettings';
import { NextDebitCard } from './NextDebitCard';
import { SkipControl } from './SkipControl';

const TURN_OFF_PROMPT = {
  title: 'Turn off autopay?',
  message: 'You’ll pay each month yourself. We’ll remind you 3 days before rent is due.',
  confirmLabel: 'Turn off',
  cancelLabel: 'Keep it on',
};

export function AutopayForm({ result, methods }) {
  const autopay = result.data;
  const { haptics } = useServices();
  const api = useApi();
  const { id: tenancyId, dueDay } = useTenancy();
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const [edits, setEdits] = useState({});
  const [isConsentOpen, setIsConsentOpen] = useState(false);

  const isEnabled = Boolean(autopay?.enabled);
  const findMethodId = (methodId) => methods.find(({ id }) => id === methodId)?.id;
  const savedSettings = {
    methodId:
      findMethodId(autopay?.methodId) ?? (methods.find((method) => method.isDefault) ?? methods[0]).id,
    dayOfMonth: autopay?.dayOfMonth ?? null,
    maxAmountCents: autopay?.maxAmountCents ?? null,
  };
  const settings = {
    ...savedSettings,
    ...edits,
    methodId: findMethodId(edits.methodId) ?? savedSettings.methodId,
  };
  const hasChanges = !dequal(settings, savedSettings);
  const latenessWarning = describeLateness({ dayOfMonth: settings.dayOfMonth, dueDay, today: useToday() });
  useLeaveGuard(hasChanges);

  const turnOffAction = useAction(async () => {
    if (!(await askConfirmation(TURN_OFF_PROMPT))) return;
    await api.disableAutopay(tenancyId);
    setEdits({});
  });

  function handleSaved() {
    setIsConsentOpen(false);
    setEdits({});
    haptics.playSuccess();
    showToast('Autopay saved');
  }

  const reviewButton = (!isEnabled || hasChanges) && (
    <Button
      label={isEnabled ? 'Review changes' : 'Review and turn on'}
      isDisabled={isOffline}
      onPress={() => setIsConsentOpen(true)}
    />
  );
  return (
    <Screen title="Autopay" footer={reviewButton}>
      <StaleBanner result={result} />
      {isEnabled && <NextDebitCard autopay={autopay} />}
      <RowGroup>
        <SwitchRow
          title={isEnabled ? 'Autopay is on' : 'Autopay is off'}
          subtitle={!isEnabled && 'You’ll see the first payment before you agree.'}
          value={isEnabled}
          isDisabled={isOffline}
          isBusy={turnOffAction.isPending}
          onChange={(isOn) => (isOn ? setIsConsentOpen(true) : turnOffAction.run())}
        />
      </RowGroup>
      <SectionHeading title="Settings" />
      <AutopaySettings
        settings={settings}
        methods={methods}
        onChange={(changes) => setEdits({ ...edits, ...changes })}
      />
      {latenessWarning && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title="This day pays rent late"
          message={latenessWarning}
        />
      )}
      {autopay?.nextRunDate && !hasChanges && <SkipControl autopay={autopay} />}
      <Text variant="secondary" isCentered>
        We’ll tell you the amount 3 days ahead, and sooner if it changes.
      </Text>
      <Sheet isOpen={isConsentOpen} title="Review autopay" onClose={() => setIsConsentOpen(false)}>
        <AutopayConsent
          settings={settings}
          isEnabled={isEnabled}
          warning={latenessWarning}
          onSaved={handleSaved}
        />
      </Sheet>
    </Screen>
  );
}
