import { useNavigation } from '@react-navigation/native';
import { Banner } from './ui';

export function EmergencyBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      title="Gas, fire or flooding?"
      actionLabel="Get help now"
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
