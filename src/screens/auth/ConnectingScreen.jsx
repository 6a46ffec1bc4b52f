import { BrandScreen } from '../../components/BrandScreen';
import { Button } from '../../components/ui';
import { useAppStores } from '../../context/AppContext';

/** Shown between sign-in and the first sight of a home. */
export default function ConnectingScreen({ hasFailed }) {
  const { session } = useAppStores();
  return (
    <BrandScreen
      title={hasFailed ? 'We can’t reach Porchlight' : 'Opening your home'}
      message={
        hasFailed
          ? 'You’re signed in. We’ll finish as soon as you’re connected.'
          : 'This only takes a moment.'
      }
    >
      <Button
        label={hasFailed ? 'Try again' : 'Connecting'}
        variant="accent"
        isBusy={!hasFailed}
        onPress={session.retryPendingOperations}
      />
      <Button label="Sign out" variant="brandOutline" onPress={() => session.signOut('interrupted')} />
    </BrandScreen>
  );
}
