import { HomeList } from '../../components/HomeList';
import { Button, Screen, Text } from '../../components/ui';

export default function HomesScreen({ navigation }) {
  return (
    <Screen
      title="Your homes"
      footer={
        <Button label="Join another home" icon="add" onPress={() => navigation.navigate('ScanInvite')} />
      }
    >
      <HomeList />
      <Text variant="secondary">
        Moving? Join your new home with its invite. The receipts, documents and repairs from your old one stay
        here.
      </Text>
    </Screen>
  );
}
