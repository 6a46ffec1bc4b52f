import { useNavigation } from '@react-navigation/native';
import { t } from '../../functions/domain/translation';
import { ListRow, RowGroup } from './ui';

export function RentStatementRow() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title={t('Rent statement')}
        subtitle={t('Every charge and payment')}
        onPress={() => navigation.navigate('RentStatement')}
      />
    </RowGroup>
  );
}
