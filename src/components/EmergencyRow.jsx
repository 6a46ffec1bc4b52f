import { useNavigation } from '@react-navigation/native';
import { ListRow } from './ui';

export function EmergencyRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="medkit-outline"
      title="Emergency"
      subtitle="Gas, fire or flooding? Get help now"
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
