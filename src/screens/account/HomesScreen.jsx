import { t } from '../../../functions/domain/translation';
import { HomeList } from '../../components/HomeList';
import { Button, Screen, Text } from '../../components/ui';

export default function HomesScreen({ navigation }) {
  return (
    <Screen
      title={t('Your homes')}
      footer={
        <Button label={t('Join another home')} icon="add" onPress={() => navigation.navigate('ScanInvite')} />
      }
    >
      <HomeList />
      <Text variant="secondary">
        {t(
          'Moving? Join your new home with its invite. The receipts, documents and repairs from your old one stay here.',
        )}
      </Text>
    </Screen>
  );
}
