import { CodeEntry } from '../../components/CodeEntry';
import { Button, Column, IconTile, Screen, Text } from '../../components/ui';
import { useAppStores, useSession } from '../../context/AppContext';

export default function CodeStepScreen() {
  const { session, security } = useAppStores();
  const email = useSession((state) => state.user?.email);
  return (
    <Screen isRoot title="One more step" subtitle={email}>
      <IconTile name="key-outline" size={56} />
      <Column gap="xs">
        <Text variant="title">Enter your code</Text>
        <Text color="textSecondary">
          Open your authenticator app and enter the 6 digits it shows for Porchlight.
        </Text>
      </Column>
      <CodeEntry onSubmit={security.passCodeStep} />
      <Button label="Sign out" variant="plain" onPress={session.signOut} />
    </Screen>
  );
}
