import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { CodeEntry } from '../../components/CodeEntry';
import { Button, EmptyView, Screen, Sheet, Text } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../services/toasts';
import { RecoveryCodeStatus } from './RecoveryCodeStatus';

export function TwoFactorSettings({ title, onCodesIssued }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function disableTwoFactor(code) {
    await api.disableTwoFactor(code);
    setIsSheetOpen(false);
    showToast(t('Two-factor authentication turned off'));
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={isOffline ? t('Connect to change this') : t('Turn off')}
          variant="outline"
          isDisabled={isOffline}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <EmptyView
        icon="shield-checkmark-outline"
        tone="success"
        title={t('Your account is protected')}
        message={t('Signing in needs your password and a code from your authenticator app.')}
      />
      <RecoveryCodeStatus onCodesIssued={onCodesIssued} />
      <Sheet isOpen={isSheetOpen} title={t('Turn off two-factor')} onClose={() => setIsSheetOpen(false)}>
        <Text color="textSecondary">
          {t('Enter the 6 digits from your authenticator app. Your other phones will be signed out.')}
        </Text>
        <CodeEntry onSubmit={disableTwoFactor} />
      </Sheet>
    </Screen>
  );
}
