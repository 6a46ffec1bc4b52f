import { CodeEntry } from '../../components/CodeEntry';
import { Intro } from '../../components/Intro';
import { Button, Screen } from '../../components/ui';
import { useAppStores, useSession } from '../../context/AppContext';

export default function CodeStepScreen() {
  const { session, twoFactor } = useAppStores();
  const email = useSession((state) => state.user?.email);
  return (
    <Screen isRoot title="One more step" subtitle={email}>
      <Intro
        icon="key-outline"
        title="Enter your code"
        message="Your authenticator app shows 6 digits for Porchlight."
      />
      <CodeEntry onSubmit={twoFactor.verifyTwoFactorCode} />
      <Button label="Sign out" variant="plain" onPress={session.signOut} />
    </Screen>
  );
}
