import { useState } from 'react';
import { CodeEntry } from '../../components/CodeEntry';
import { Button, EmptyView, Screen, Sheet, Text } from '../../components/ui';
import { useApi, useAppStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProfile } from '../../hooks/useProfile';
import { showToast } from '../../services/toasts';
import { RecoveryCodes } from './RecoveryCodes';
import { TwoFactorSetup } from './TwoFactorSetup';

const TITLE = 'Two-factor authentication';

export default function TwoFactorScreen() {
  const { twoFactor } = useAppStores();
  const api = useApi();
  const isEnabled = useProfile().data?.twoFactorEnabled;
  const isOffline = useIsOffline();
  const [setup, setSetup] = useState(null);
  const [recoveryCodes, setRecoveryCodes] = useState(null);
  const [isDisableSheetOpen, setIsDisableSheetOpen] = useState(false);
  const startSetupAction = useAction(async () => setSetup(await api.startTwoFactorSetup()));

  async function disableTwoFactor(code) {
    await api.disableTwoFactor(code);
    setIsDisableSheetOpen(false);
    showToast('Two-factor authentication turned off');
  }

  if (recoveryCodes) return <RecoveryCodes codes={recoveryCodes} />;
  if (setup) {
    return (
      <Screen title={TITLE}>
        <TwoFactorSetup
          {...setup}
          onConfirm={async (code) => setRecoveryCodes(await twoFactor.enableTwoFactor(code))}
        />
      </Screen>
    );
  }

  const button = isEnabled
    ? { label: 'Turn off', variant: 'outline', onPress: () => setIsDisableSheetOpen(true) }
    : { label: 'Set up', isBusy: startSetupAction.isPending, onPress: startSetupAction.run };
  return (
    <Screen
      title={TITLE}
      footer={
        <Button {...button} {...(isOffline && { label: 'Connect to change this', isDisabled: true })} />
      }
    >
      {isEnabled ? (
        <EmptyView
          icon="shield-checkmark-outline"
          tone="success"
          title="Your account is protected"
          message="Signing in needs your password and a code from your authenticator app. For new recovery codes, turn this off and set it up again."
        />
      ) : (
        <EmptyView
          icon="key-outline"
          title="Add a second lock"
          message="Signing in will also need a code from an authenticator app, so a stolen password can’t open your records or move your money."
        />
      )}
      <Sheet
        isOpen={isDisableSheetOpen}
        title="Turn off two-factor"
        onClose={() => setIsDisableSheetOpen(false)}
      >
        <Text color="textSecondary">Enter the 6 digits from your authenticator app.</Text>
        <CodeEntry onSubmit={disableTwoFactor} />
      </Sheet>
    </Screen>
  );
}
