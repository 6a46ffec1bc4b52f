import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup } from './ui';

export function RentStatementRow() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title="Rent statement"
        subtitle="Every charge and payment"
        onPress={() => navigation.navigate('RentStatement')}
      />
    </RowGroup>
  );
}
