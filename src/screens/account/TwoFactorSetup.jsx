import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { t } from '../../../functions/domain/translation';
import { CodeEntry } from '../../components/CodeEntry';
import { Banner, Button, Card, SectionHeading, Text } from '../../components/ui';
import { useServices } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { showToast } from '../../services/toasts';
import { RADII, SPACING } from '../../theme/tokens';

export function TwoFactorSetup({ secret, uri, isSecretReplaced, onConfirm }) {
  const colors = useColors();
  const { sharing } = useServices();
  const { openUrl } = useOpenUrl();

  async function copyKey() {
    await sharing.copyText(secret);
    showToast(t('Key copied'));
  }

  return (
    <>
      {isSecretReplaced && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('This is a new key')}
          message={t(
            'The key from an earlier set-up no longer works. If your authenticator already lists Porchlight, replace that entry.',
          )}
        />
      )}
      <SectionHeading title={t('1. Add Porchlight to your authenticator')} />
      <Card>
        <Button
          label={t('Open in authenticator')}
          icon="open-outline"
          variant="outline"
          onPress={() => openUrl(uri, t('No authenticator app was found. Install one, or copy the key.'))}
        />
        <Text variant="secondary" isCentered>
          {t('Or scan this with another device, or enter the key.')}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('QR code for your authenticator app')}
          style={{
            alignSelf: 'center',
            padding: SPACING.md,
            borderRadius: RADII.tile,
            backgroundColor: colors.paper,
          }}
        >
          <QRCode value={uri} size={148} color={colors.backdrop} backgroundColor={colors.paper} />
        </View>
        <Text variant="amount" selectable isCentered>
          {secret.match(/.{1,4}/g).join(' ')}
        </Text>
        <Button label={t('Copy key')} icon="copy-outline" variant="plain" onPress={copyKey} />
      </Card>
      <SectionHeading title={t('2. Enter the code it shows')} />
      <CodeEntry onSubmit={onConfirm} allowsRecoveryCode={false} />
    </>
  );
}
