import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { getMonth } from '../../../../functions/domain/autopayPlan';
import { t } from '../../../../functions/domain/translation';
import { AutopayNotices } from '../../../components/AutopayNotices';
import { InvalidDataBanner } from '../../../components/InvalidDataBanner';
import { StaleBanner } from '../../../components/QueryStates';
import { Banner, Button, Screen, SectionHeading, Sheet, Text } from '../../../components/ui';
import { useServices, useTenancy } from '../../../context/AppContext';
import { useAutopayState } from '../../../hooks/useAutopayState';
import { useInvalidData } from '../../../hooks/useInvalidData';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { showToast } from '../../../services/toasts';
import { describeLateDay, listAutopayNotices } from '../../../utils/autopayNotices';
import { AutopayConsent } from './AutopayConsent';
import { AutopaySettings } from './AutopaySettings';
import { AutopayToggle } from './AutopayToggle';
import { NextDebitCard } from './NextDebitCard';
import { SkipControl } from './SkipControl';

/** `initialSetting` names the setting whose sheet starts open. */
export function AutopayForm({ result, methods, initialSetting = null }) {
  const state = useAutopayState();
  const { autopay, forecast, today } = state;
  const { haptics } = useServices();
  const { dueDay } = useTenancy();
  const invalidData = useInvalidData();
  const isOffline = useIsOffline();
  const [edits, setEdits] = useState({});
  const [openSetting, setOpenSetting] = useState(initialSetting);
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
  const lateDayNotice = describeLateDay({ dayOfMonth: settings.dayOfMonth, dueDay, today });
  const canSkip = forecast && !hasChanges && autopay.skippedMonth !== getMonth(forecast.runDate);
  useLeaveGuard(hasChanges);

  function handleSaved() {
    setIsConsentOpen(false);
    setEdits({});
    haptics.playSuccess();
    showToast(t('Autopay saved'));
  }

  const reviewButton = isEnabled && hasChanges && (
    <Button
      label={t('Review changes')}
      isDisabled={isOffline || invalidData.isPaymentBlocked}
      onPress={() => setIsConsentOpen(true)}
    />
  );
  return (
    <Screen title={t('Autopay')} footer={reviewButton}>
      <StaleBanner result={result} />
      {invalidData.isPaymentBlocked && <InvalidDataBanner {...invalidData} />}
      <AutopayToggle
        isEnabled={isEnabled}
        onRequestTurnOn={() => setIsConsentOpen(true)}
        onTurnedOff={() => setEdits({})}
      />
      {forecast && <NextDebitCard title={t('Next payment')} forecast={forecast} />}
      <AutopayNotices notices={listAutopayNotices(state)} state={state} onEditSetting={setOpenSetting} />
      {canSkip && <SkipControl runDate={forecast.runDate} />}
      <SectionHeading title={t('Settings')} />
      <AutopaySettings
        settings={settings}
        methods={methods}
        openSetting={openSetting}
        onOpenSetting={setOpenSetting}
        onChange={(changes) => setEdits({ ...edits, ...changes })}
      />
      {lateDayNotice && <Banner {...lateDayNotice} />}
      <Text variant="secondary" isCentered>
        {t('We’ll tell you the amount 3 days ahead, and sooner if it changes.')}
      </Text>
      <Sheet isOpen={isConsentOpen} title={t('Review autopay')} onClose={() => setIsConsentOpen(false)}>
        <AutopayConsent settings={settings} isEnabled={isEnabled} onSaved={handleSaved} />
      </Sheet>
    </Screen>
  );
}
