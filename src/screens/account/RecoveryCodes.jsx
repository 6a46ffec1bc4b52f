import { useEffect } from 'react';
import { t } from '../../../functions/domain/translation';
import { Banner, Button, Card, Row, Screen, Text } from '../../components/ui';
import { useAppStores, useServices } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../services/toasts';

export function RecoveryCodes({ codes, isRoot, onDone }) {
  const { sharing } = useServices();
  const { twoFactor, reportError } = useAppStores();
  const text = [t('Porchlight recovery codes'), ...codes].join('\n');
  const shareAction = useAction(() => sharing.shareText(text));
  const copyAction = useAction(async () => {
    await sharing.copyText(text);
    showToast(t('Codes copied'));
  });

  useEffect(() => {
    twoFactor.markCodesSeen().catch(reportError);
  }, [twoFactor, reportError]);

  return (
    <Screen
      isRoot={isRoot}
      title={t('Recovery codes')}
      footer={<Button label={t('I’ve saved them')} onPress={onDone} />}
    >
      <Banner tone="success" icon="shield-checkmark-outline" title={t('Two-factor authentication is on')} />
      <Text color="textSecondary">
        {t(
          'If you lose your phone, each of these codes signs you in once. Keep them somewhere safe: they won’t be shown again.',
        )}
      </Text>
      <Card>
        {codes.map((code) => (
          <Text key={code} variant="amount" selectable isCentered style={{ letterSpacing: 1.5 }}>
            {code}
          </Text>
        ))}
      </Card>
      <Row isWrapping>
        <Button
          label={t('Copy')}
          icon="copy-outline"
          variant="outline"
          onPress={copyAction.run}
          style={{ flexGrow: 1 }}
        />
        <Button
          label={t('Share')}
          icon="share-outline"
          variant="outline"
          onPress={shareAction.run}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Screen>
  );
}
