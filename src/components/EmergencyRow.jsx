import { useNavigation } from '@react-navigation/native';
import { t } from '../../functions/domain/translation';
import { ListRow } from './ui';

export function EmergencyRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="medkit-outline"
      title={t('Emergency')}
      subtitle={t('Gas, fire or flooding? Get help now')}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
