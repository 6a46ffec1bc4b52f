import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { Button, EmptyView, Screen } from '../../components/ui';
import { useApi, useAppStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfile } from '../../hooks/useProfile';
import { RecoveryCodes } from './RecoveryCodes';
import { TwoFactorSettings } from './TwoFactorSettings';
import { TwoFactorSetup } from './TwoFactorSetup';

const getLeavePrompt = () => ({
  title: t('Have you saved your codes?'),
  message: t('They won’t be shown again. Without them, losing your phone locks you out.'),
  confirmLabel: t('Leave anyway'),
  cancelLabel: t('Go back to them'),
});

export default function TwoFactorScreen() {
  const { twoFactor } = useAppStores();
  const api = useApi();
  const isEnabled = useProfile().data?.twoFactorEnabled;
  const isOffline = useIsOffline();
  const [setup, setSetup] = useState(null);
  const [recoveryCodes, setRecoveryCodes] = useState(null);
  const leaveScreen = useLeaveGuard(recoveryCodes !== null, getLeavePrompt());
  const startSetupAction = useAction(async () => setSetup(await api.startTwoFactorSetup()));
  const title = t('Two-factor authentication');

  if (recoveryCodes) return <RecoveryCodes codes={recoveryCodes} onDone={leaveScreen} />;
  if (setup) {
    return (
      <Screen title={title}>
        <TwoFactorSetup
          {...setup}
          onConfirm={async (code) => setRecoveryCodes(await twoFactor.enableTwoFactor(code))}
        />
      </Screen>
    );
  }
  if (isEnabled) return <TwoFactorSettings title={title} onCodesIssued={setRecoveryCodes} />;
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={isOffline ? t('Connect to change this') : t('Set up')}
          isDisabled={isOffline}
          isBusy={startSetupAction.isPending}
          onPress={startSetupAction.run}
        />
      }
    >
      <EmptyView
        icon="key-outline"
        title={t('Add a second lock')}
        message={t(
          'Signing in will also need a code from an authenticator app, so a stolen password can’t open your records or move your money.',
        )}
      />
    </Screen>
  );
}
